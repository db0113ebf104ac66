package catalog

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

func newLoadedCatalog(t *testing.T) (*Catalog, *storetest.Database) {
	t.Helper()
	database := storetest.NewDatabase(t)
	database.Exec(t, `
		INSERT INTO roads (road_no, name) VALUES ('อย.4005', 'Road');
		INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
		VALUES ('point', 'vms', 'Point', 'อย.4005', 'TH-14', 14.4, 100.5)`)
	loaded := New(database.Pool, time.Now)
	require.NoError(t, loaded.Reload(t.Context()))
	return loaded, database
}

func TestReloadKeepsInventoryWhenOnlyReadingsChange(t *testing.T) {
	t.Parallel()
	loaded, database := newLoadedCatalog(t)
	previous := loaded.GetSnapshot()

	database.Exec(t, "INSERT INTO sign_readings VALUES ('point', now(), true)")
	require.NoError(t, loaded.Reload(t.Context()))

	require.Same(t, previous.inventory, loaded.GetSnapshot().inventory)
}

func TestReloadRebuildsInventoryAfterAnyWriteToIt(t *testing.T) {
	t.Parallel()
	loaded, database := newLoadedCatalog(t)

	for _, sql := range []string{
		"UPDATE points SET name = 'Renamed'",
		"UPDATE roads SET name = 'Renamed'",
		"UPDATE provinces SET lat = 14 WHERE code = 'TH-14'",
		"TRUNCATE roads; INSERT INTO roads (road_no, name) VALUES ('อย.4005', 'Reloaded')",
		"DELETE FROM points",
	} {
		previous := loaded.GetSnapshot()
		database.Exec(t, sql)
		require.NoError(t, loaded.Reload(t.Context()))
		require.NotSame(t, previous.inventory, loaded.GetSnapshot().inventory, sql)
	}
}

func TestReloadLeavesEarlierSnapshotUnchanged(t *testing.T) {
	t.Parallel()
	loaded, database := newLoadedCatalog(t)
	previous := loaded.GetSnapshot()

	database.Exec(t, "INSERT INTO sign_readings VALUES ('point', now(), false)")
	require.NoError(t, loaded.Reload(t.Context()))

	encoded, _ := previous.FindPointJSON("point")
	require.Contains(t, string(encoded), `"status":"unknown"`)
}

func TestFailedReloadKeepsSnapshot(t *testing.T) {
	t.Parallel()
	loaded, database := newLoadedCatalog(t)
	previous := loaded.GetSnapshot()

	database.Exec(t, "DROP TABLE sign_readings")

	require.Error(t, loaded.Reload(t.Context()))
	require.Same(t, previous, loaded.GetSnapshot())
}
