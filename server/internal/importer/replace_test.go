package importer

import (
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	floodPointFormat    = "f%d,flood,A,อย.1,TH-14,14.3,100.5"
	lightingPointFormat = "l%d,lighting,A,อย.1,TH-14,14.3,100.5"
	removedIDSQL        = "CASE WHEN removed_at IS NOT NULL THEN id END"
	secondFloodPointCSV = pointHeader + "flood-2,flood,ท่อลอดวัดใหม่,นบ.1001,TH-12,13.837,100.4132"
)

func TestReplaceRemovesOnlyPointsOfLayersInFile(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, Options{Dataset: "points", Replace: true}, secondFloodPointCSV)
	require.Equal(t, Summary{Unchanged: 1, Removed: 1}, summary)
	require.Equal(t, []string{"flood-1"}, database.listValues(t, removedIDSQL, "points"))
}

func TestReplaceRemovesOnlySitesOfSystemTypesInFile(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites")
	database.requireImport(t, Options{Dataset: "sites", Replace: true},
		"id,systemType,name,roadNo,province,areaCode,lat,lng\nsite-3,cctv,A,อย.1,TH-14,A1,14.3,100.5")
	require.Equal(t, []string{"site-1"}, database.listValues(t, removedIDSQL, "sites"))
}

func TestReplaceKeepsReadingsOfRemovedPoint(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points", "flood")
	database.requireImport(t, Options{Dataset: "points", Replace: true}, secondFloodPointCSV)
	require.Equal(t, []string{"flood-1", "flood-2"}, database.listValues(t, "point_id", "flood_readings"))
}

func TestImportRestoresRemovedPoint(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	database.requireImport(t, Options{Dataset: "points", Replace: true}, secondFloodPointCSV)
	summary := database.requireImport(t, Options{Dataset: "points"}, readFixture(t, "points"))
	require.EqualValues(t, 1, summary.Changed)
	require.Empty(t, database.listValues(t, removedIDSQL, "points"))
}

func TestReplaceDeletesAbsentAccountAndFreesItsUsername(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "accounts")
	database.requireImport(t, Options{Dataset: "accounts", Replace: true}, accountHeader+"user-3,engineer,A,"+passwordHash+",staff")
	require.Equal(t, []string{"user-3"}, database.listValues(t, "id", "accounts"))
}

func TestReplaceDeletesAbsentCameraWithItsAlerts(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites", "cameras", "alerts")
	database.requireImport(t, Options{Dataset: "cameras", Replace: true}, cameraHeader+"camera-1,site-1,A,yes,,")
	require.Equal(t, []string{"camera-1"}, database.listValues(t, "id", "cameras"))
	require.Zero(t, database.countRows(t, "camera_alerts"))
}

func TestReplaceRefusesFileWithoutRowsEvenWithForce(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "roads")
	_, err := database.runImport(t, Options{Dataset: "roads", Replace: true, Force: true}, "roadNo,name\n")
	require.EqualError(t, err, "--replace refuses a file without rows")
}

func TestReplaceNeedsForceAboveTenRowsAndHalf(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	for _, testCase := range []struct {
		storedCount, keptCount int
		needsForce             bool
	}{{11, 1, false}, {12, 1, true}, {22, 11, false}, {23, 11, true}} {
		database.requireImport(t, Options{Dataset: "roads"}, "roadNo,name\n"+buildRows(testCase.storedCount, "อย.%d,A"))
		_, err := database.runImport(t, Options{Dataset: "roads", Replace: true}, "roadNo,name\n"+buildRows(testCase.keptCount, "อย.%d,A"))
		require.Equal(t, testCase.needsForce, err != nil, "%+v: %v", testCase, err)
	}
}

func TestReplaceGuardsEachLayerAgainstMislabelledRow(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	lightingRows := buildRows(100, lightingPointFormat)
	database.requireImport(t, Options{Dataset: "points"}, pointHeader+lightingRows+buildRows(12, floodPointFormat))

	_, err := database.runImport(t, Options{Dataset: "points", Replace: true}, pointHeader+lightingRows+"l101,flood,A,อย.1,TH-14,14.3,100.5")
	require.EqualError(t, err, "--replace would remove 12 of the 12 rows of layer flood; pass --force if the file is complete")
	require.Empty(t, database.listValues(t, removedIDSQL, "points"))
}

func TestForceAllowsMassRemoval(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	database.requireImport(t, Options{Dataset: "points"}, pointHeader+buildRows(20, floodPointFormat))
	summary := database.requireImport(t, Options{Dataset: "points", Replace: true, Force: true}, pointHeader+buildRows(1, floodPointFormat))
	require.EqualValues(t, 19, summary.Removed)
}

func TestReplaceOfAlertsNeedsNoForce(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites", "cameras")
	database.requireImport(t, Options{Dataset: "alerts"}, readFixture(t, "alerts")+buildRows(40, "storm-%d,camera-2,2024-10-21,2,no"))
	summary := database.requireImport(t, Options{Dataset: "alerts", Replace: true}, readFixture(t, "alerts"))
	require.EqualValues(t, 40, summary.Removed)
}
