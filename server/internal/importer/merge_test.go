package importer

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func TestSummaryCountsAddedChangedAndUnchangedRows(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points", "flood")
	summary := database.requireImport(t, Options{Dataset: "flood"},
		floodHeader+"flood-1,flooded,2024-10-21 14:30,40\nflood-2,normal,2024-10-01 09:05,\nflood-2,watch,2024-10-22,3")
	require.Equal(t, Summary{Added: 1, Changed: 1, Unchanged: 1}, summary)
}

func TestAbsentOptionalColumnKeepsStoredValue(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "roads")
	database.requireImport(t, Options{Dataset: "roads"}, "roadNo,name\nอย.4005,ชื่อใหม่")
	require.Equal(t, []string{"ชื่อใหม่|Highway junction - Ban Pho"}, database.listValues(t, "name || '|' || name_en", "roads"))
}

func TestBlankOptionalCellClearsStoredValue(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "roads")
	database.requireImport(t, Options{Dataset: "roads"}, "roadNo,name,nameEn\nอย.4005,ชื่อใหม่,")
	require.Empty(t, database.listValues(t, "name_en", "roads"))
}

func TestVehicleTypeColumnsMergeLikeOtherOptionalColumns(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points", "traffic")
	database.requireImport(t, Options{Dataset: "traffic"}, "pointId,hourStart,total,type:car,type:Tuk-tuk\ntraffic-1,2024-10-21 07:00,760,,10")
	require.Equal(t, []string{`{"Tuk-tuk": 10, "motorcycle": 750}`}, database.listValues(t, "by_type", "(SELECT * FROM traffic_readings WHERE total = 760) AS reading"))
}

func TestIdenticalRepeatedRowsCountOnce(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, Options{Dataset: "traffic"},
		"pointId,hourStart,total\n"+strings.Repeat("traffic-1,2024-10-21 07:00,1513\n", 3))
	require.Equal(t, Summary{Added: 1, Repeated: 2}, summary)
	require.Equal(t, []string{"1513"}, database.listValues(t, "total", "traffic_readings"))
}

func TestRoadKeepsItsFirstName(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	database.requireImport(t, Options{Dataset: "roads"}, "roadNo,name\nอย.4005,first\nอย 4005,second")
	require.Equal(t, []string{"first"}, database.listValues(t, "name", "roads"))
}

func TestCameraWhoseOfflineSinceTheTriggerSetsCountsAsUnchanged(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites", "cameras")
	summary := database.requireImport(t, Options{Dataset: "cameras"},
		"id,siteId,name,online,offlineSince\ncamera-1,site-1,ขาเข้า,yes,2024-10-01\ncamera-2,site-1,ขาออก,no,")
	require.Equal(t, Summary{Unchanged: 2}, summary)
}

func TestUnchangedDeviceImportReachesWriteLog(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites", "equipment")
	database.Exec(t, "DELETE FROM device_status_writes")
	database.requireImport(t, Options{Dataset: "equipment"}, readFixture(t, "equipment"))
	require.Positive(t, database.countRows(t, "device_status_writes"))
}

func TestAccountsCanSwapUsernames(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "accounts")
	database.requireImport(t, Options{Dataset: "accounts"},
		accountHeader+"user-1,clerk,A,"+passwordHash+",staff\nuser-2,engineer,B,"+passwordHash+",")
	require.Equal(t, []string{"user-1|clerk", "user-2|engineer"}, database.listValues(t, "id || '|' || username", "accounts"))
}

func TestSharedUsernameNamesItsOwner(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "accounts")
	_, err := database.runImport(t, Options{Dataset: "accounts"},
		accountHeader+"user-3,CLERK,A,"+passwordHash+",\nuser-4,new,B,"+passwordHash+",\nuser-5,New,C,"+passwordHash+",")
	require.ErrorContains(t, err, `line 2, column username, value "CLERK": is already the username of stored account user-2`)
	require.ErrorContains(t, err, `line 4, column username, value "New": is already the username of line 3`)
}

func TestDryRunCountsButWritesNothing(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "roads")
	summary := database.requireImport(t, Options{Dataset: "roads", DryRun: true, Replace: true}, "roadNo,name\nนบ.1001,A")
	require.Equal(t, Summary{Added: 1, Removed: 2}, summary)
	require.Equal(t, []string{"ส.013", "อย.4005"}, database.listValues(t, "road_no", "roads"))
}

func TestImportInterruptedAfterItsUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "roads")
	storedNames := database.listValues(t, "name", "roads")
	// The import's INSERT, which follows its UPDATE, waits for this uncommitted row.
	blocker, err := database.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = blocker.Rollback(context.Background()) }()
	_, err = blocker.Exec(t.Context(), "INSERT INTO roads (road_no, name) VALUES ('นบ.1001', 'blocker')")
	require.NoError(t, err)

	ctx, interrupt := context.WithCancel(t.Context())
	defer interrupt()
	var group errgroup.Group
	group.Go(func() error {
		_, err := Import(ctx, database.Pool, newSource("roadNo,name\nอย.4005,renamed\nนบ.1001,new"), Options{Dataset: "roads"})
		return err
	})
	database.WaitForBlockedQuery(t)
	interrupt()

	require.ErrorIs(t, group.Wait(), context.Canceled)
	require.NoError(t, blocker.Rollback(t.Context()))
	require.Equal(t, storedNames, database.listValues(t, "name", "roads"))
}

func TestImportHoldsLockAndIdleTimeoutWhileItWrites(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	database.Exec(t, `
		CREATE FUNCTION record_session() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			NEW.name := current_setting('idle_in_transaction_session_timeout') || '|'
				|| (SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid());
			RETURN NEW;
		END $$;
		CREATE TRIGGER record_session BEFORE INSERT ON roads FOR EACH ROW EXECUTE FUNCTION record_session()`)
	database.requireImport(t, Options{Dataset: "roads"}, "roadNo,name\nอย.4005,A")
	require.Equal(t, []string{"1min|1"}, database.listValues(t, "name", "roads"))
}

func TestConcurrentImportsInOppositeOrdersAllSucceed(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	firstHalf, secondHalf := buildRows(2000, "อย.%d,A"), buildRows(2000, "นบ.%d,A")

	var group errgroup.Group
	summaries := make([]Summary, 2)
	for index, rows := range []string{firstHalf + secondHalf, secondHalf + firstHalf} {
		group.Go(func() (err error) {
			summaries[index], err = database.runImport(t, Options{Dataset: "roads"}, "roadNo,name\n"+rows)
			return err
		})
	}
	require.NoError(t, group.Wait())
	require.ElementsMatch(t, []Summary{{Added: 4000}, {Unchanged: 4000}}, summaries)
}
