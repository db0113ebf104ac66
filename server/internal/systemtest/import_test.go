package systemtest

import (
	"fmt"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
	"kilopost/internal/store/storetest"
)

const (
	importedRowCount = 500
	pointsDigestSQL  = "SELECT md5(string_agg(points::text, '' ORDER BY id)) FROM points"
)

// buildCSV formats rowFormat with the index of each row.
func buildCSV(header, rowFormat string, rowCount int) string {
	lines := []string{header}
	for index := range rowCount {
		lines = append(lines, fmt.Sprintf(rowFormat, index))
	}
	return strings.Join(lines, "\n")
}

func buildPointsCSV(name string, rowCount int) string {
	return buildCSV("id,layer,name,roadNo,province,lat,lng", "p%04d,signal,"+name+",อย.4005,TH-14,14.3,100.5", rowCount)
}

func TestInterruptedImportChangesNothing(t *testing.T) {
	t.Parallel()
	for _, signal := range []syscall.Signal{syscall.SIGKILL, syscall.SIGTERM} {
		t.Run(signal.String(), func(t *testing.T) {
			f := newFixture(t)
			require.Zero(t, startImport(t, f.writerURL, "points", buildPointsCSV("before", importedRowCount)).waitForExit(t))
			expectedDigest := storetest.QueryValue[string](t, f.database, pointsDigestSQL)
			// The import updates the existing rows, then blocks on inserting this uncommitted key.
			blocker := storetest.OpenConnection(t, f.writerURL)
			execSQL(t, blocker, `BEGIN; INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
				VALUES ('p0999', 'signal', 'blocker', 'อย.4005', 'TH-14', 14.3, 100.5)`)
			interrupted := startImport(t, f.writerURL, "points", buildPointsCSV("after", 2*importedRowCount))
			f.database.WaitForBlockedQuery(t)

			require.NoError(t, interrupted.command.Process.Signal(signal))

			require.NotZero(t, interrupted.waitForExit(t))
			// The table lock is granted once the import's transaction has ended.
			execSQL(t, blocker, "ROLLBACK; BEGIN; LOCK TABLE points IN SHARE MODE; COMMIT")
			require.Equal(t, expectedDigest, storetest.QueryValue[string](t, f.database, pointsDigestSQL))
			require.Zero(t, startImport(t, f.writerURL, "points", buildPointsCSV("after", 2*importedRowCount)).waitForExit(t))
		})
	}
}

// readDuringImports imports versions 1 to 3 of a dataset, and reads until each appears. listVersions returns the
// version of every row that a reader sees, and all of them must be equal on every read.
func readDuringImports(t *testing.T, importVersion func(version string) *process, listVersions func() []string) {
	t.Helper()
	var visibleVersion string
	for _, version := range []string{"v1", "v2", "v3"} {
		running := importVersion(version)
		for deadline := time.Now().Add(waitTimeout); visibleVersion != version; {
			require.True(t, time.Now().Before(deadline), "version %s did not appear", version)
			versions := listVersions()
			if len(versions) > 0 {
				visibleVersion = versions[0]
			}
			// The list is empty only until the first import.
			if visibleVersion != "" {
				require.Equal(t, slices.Repeat([]string{visibleVersion}, importedRowCount), versions)
			}
		}
		require.Zero(t, running.waitForExit(t))
	}
}

func TestPublicReadersNeverSeeHalfOfAnImport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := startInstance(t, f.serverURL)

	readDuringImports(t,
		func(version string) *process {
			return startImport(t, f.writerURL, "points", buildPointsCSV(version, importedRowCount), "--replace")
		},
		func() (versions []string) {
			for _, point := range decodeBody[[]contract.Point](t, server.get("/points?layer=signal", "")) {
				versions = append(versions, point.Name)
			}
			return versions
		})
}

func TestStaffReadersNeverSeeHalfOfAnImport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.database.Exec(t, "DELETE FROM equipment")
	server := startInstance(t, f.serverURL)
	session := server.logIn(t)

	readDuringImports(t,
		func(version string) *process {
			// Each version has other ids, so the import deletes every row and inserts as many.
			rowFormat := version + "-%d,site," + version + ",online,2025-01-01 08:00"
			content := buildCSV("id,siteId,kind,status,lastChangeAt", rowFormat, importedRowCount)
			return startImport(t, f.writerURL, "equipment", content, "--replace", "--force")
		},
		func() (versions []string) {
			for _, equipment := range decodeBody[contract.SiteDetail](t, server.get("/sites/site", session.AccessToken)).Equipment {
				versions = append(versions, equipment.Kind)
			}
			return versions
		})
}
