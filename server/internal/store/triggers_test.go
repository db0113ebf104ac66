package store_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

// collectNotifications runs sql and returns the payloads that it sends.
func collectNotifications(t *testing.T, database *storetest.Database, sql string) []string {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	listener := storetest.OpenConnection(t, database.URL)
	defer listener.Close(ctx)
	_, err := listener.Exec(ctx, "LISTEN "+store.ChangeChannel)
	require.NoError(t, err)

	database.Exec(t, sql)
	database.Exec(t, "NOTIFY "+store.ChangeChannel+", 'end'")

	var payloads []string
	for {
		notification, err := listener.WaitForNotification(ctx)
		require.NoError(t, err)
		if notification.Payload == "end" {
			return payloads
		}
		payloads = append(payloads, notification.Payload)
	}
}

func getOfflineSince(t *testing.T, database *storetest.Database) *time.Time {
	t.Helper()
	return storetest.QueryValue[*time.Time](t, database, "SELECT offline_since FROM cameras")
}

func TestWriteNotifiesTableAndArea(t *testing.T) {
	t.Parallel()

	require.Equal(t, []string{
		"roads:*", "points:*", "traffic_readings:*", "flood_readings:*", "air_readings:*", "sign_readings:*",
		"sites:A1", "equipment:A1", "cameras:A1", "camera_alerts:A1", "site_stats:A1", "accounts:*",
	}, collectNotifications(t, storetest.NewDatabase(t), insertRowsSQL))
}

func TestTruncateNotifiesEveryArea(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)

	for _, table := range authorityTables {
		require.Contains(t, collectNotifications(t, database, "TRUNCATE "+table+" CASCADE"), table+":*")
	}
}

func TestMovingSiteNotifiesBothAreas(t *testing.T) {
	t.Parallel()

	payloads := collectNotifications(t, newPopulatedDatabase(t), "UPDATE sites SET area_code = 'A2'")

	require.ElementsMatch(t, []string{"sites:A1", "sites:A2"}, payloads)
}

func TestDeletingCameraNotifiesItsAlerts(t *testing.T) {
	t.Parallel()

	payloads := collectNotifications(t, newPopulatedDatabase(t), "DELETE FROM cameras")

	require.ElementsMatch(t, []string{"cameras:A1", "camera_alerts:*"}, payloads)
}

func TestBulkWriteSendsOneNotification(t *testing.T) {
	t.Parallel()

	payloads := collectNotifications(t, newPopulatedDatabase(t),
		"INSERT INTO equipment SELECT 'e' || n, 'site', 'router', 'online', now() FROM generate_series(1, 5000) AS n")

	require.Equal(t, []string{"equipment:A1"}, payloads)
}

func TestSecurityDefinerFunctionsFixSearchPathAndAreNotPublic(t *testing.T) {
	t.Parallel()

	settings := listValues(t, storetest.NewDatabase(t), `
		SELECT DISTINCT concat(proconfig[1], '; public: ', has_function_privilege('public', oid, 'EXECUTE'))
		FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef`)

	require.Equal(t, []string{"search_path=pg_catalog, public, pg_temp; public: f"}, settings)
}

func TestCameraGoingOfflineGetsOfflineSince(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	database.Exec(t, "UPDATE cameras SET online = false")

	require.WithinDuration(t, time.Now(), *getOfflineSince(t, database), time.Minute)
}

func TestRepeatedOfflineReportKeepsOfflineSince(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	database.Exec(t, "UPDATE cameras SET online = false, offline_since = '2025-01-01 00:00Z'")

	database.Exec(t, "UPDATE cameras SET online = false, offline_since = NULL")

	require.Equal(t, time.Date(2025, 1, 1, 0, 0, 0, 0, time.UTC), *getOfflineSince(t, database))
}

func TestOnlineCameraHasNoOfflineSince(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	database.Exec(t, "UPDATE cameras SET offline_since = now()")

	require.Nil(t, getOfflineSince(t, database))
}

func TestCameraInsertedOfflineHasUnknownOfflineSince(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	database.Exec(t, "DELETE FROM cameras; INSERT INTO cameras (id, site_id, name, online) VALUES ('camera', 'site', 'Camera', false)")

	require.Nil(t, getOfflineSince(t, database))
}

func TestUnchangedDeviceWriteIsLogged(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	database.Exec(t, "DELETE FROM device_status_writes")

	database.Exec(t, "UPDATE equipment SET status = status; UPDATE cameras SET online = online")

	require.Equal(t, 2, storetest.QueryValue[int](t, database, "SELECT count(*) FROM device_status_writes"))
}

func TestPruneDeviceStatusWritesKeepsNewest(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	newest := storetest.QueryValue[time.Time](t, database, "SELECT max(written_at) FROM device_status_writes")

	require.NoError(t, store.New(database.Pool).PruneDeviceStatusWrites(t.Context()))

	require.Equal(t, newest, storetest.QueryValue[time.Time](t, database, "SELECT min(written_at) FROM device_status_writes"))
}
