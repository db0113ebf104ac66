package store_test

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

const waitTimeout = 20 * time.Second

// insertRowsSQL writes at least one row to each of the authority's tables.
const insertRowsSQL = `
INSERT INTO roads (road_no, name) VALUES ('อย.4005', 'Bang Ban');
INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
SELECT layer, layer, layer, 'อย.4005', 'TH-14', 14.4, 100.5 FROM unnest('{traffic,flood,air,vms}'::text[]) AS layer;
INSERT INTO traffic_readings (point_id, hour_start, total) VALUES ('traffic', '2025-01-01 08:00+07', 950);
INSERT INTO flood_readings (point_id, read_at, level) VALUES ('flood', '2025-01-01 08:00', 'flooded');
INSERT INTO air_readings VALUES ('air', '2025-01-01 08:00+07', 18.5, 'Station', 'Air4Thai');
INSERT INTO sign_readings VALUES ('vms', '2025-01-01 08:00+07', true);
INSERT INTO sites (id, system_type, name, road_no, province_code, area_code, lat, lng)
VALUES ('site', 'cctv', 'Site', 'อย.4005', 'TH-14', 'A1', 14.4, 100.5);
INSERT INTO equipment VALUES ('equipment', 'site', 'router', 'online', '2025-01-01 08:00+07');
INSERT INTO cameras (id, site_id, name, online) VALUES ('camera', 'site', 'Camera', true);
INSERT INTO camera_alerts (id, camera_id, opened_at, severity) VALUES ('alert', 'camera', '2025-01-01 08:00+07', 3);
INSERT INTO site_stats VALUES ('site', 'vehicleCount', '2025-01-01 08:00+07', 10);
INSERT INTO accounts (id, username, display_name, password_hash) VALUES ('account', 'user', 'User', '$2b$04$' || repeat('a', 53));
`

var authorityTables = []string{
	"roads", "points", "traffic_readings", "flood_readings", "air_readings", "sign_readings",
	"sites", "equipment", "cameras", "camera_alerts", "site_stats", "accounts",
}

func newPopulatedDatabase(t *testing.T) *storetest.Database {
	t.Helper()
	database := storetest.NewDatabase(t)
	database.Exec(t, insertRowsSQL)
	return database
}

// beginTransaction runs sql in a transaction that stays open.
func beginTransaction(t *testing.T, database *storetest.Database, sql string) pgx.Tx {
	t.Helper()
	transaction, err := storetest.OpenConnection(t, database.URL).Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), sql)
	require.NoError(t, err)
	return transaction
}

type executor interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
}

func requireRejected(t *testing.T, db executor, sql, expectedCode string) {
	t.Helper()
	_, err := db.Exec(t.Context(), sql)
	var databaseErr *pgconn.PgError
	require.ErrorAs(t, err, &databaseErr, sql)
	require.Equal(t, expectedCode, databaseErr.Code, "%s: %s", sql, databaseErr.Message)
}

func listValues(t *testing.T, database *storetest.Database, sql string, arguments ...any) []string {
	t.Helper()
	return storetest.QueryValue[[]string](t, database, "SELECT ARRAY("+sql+")", arguments...)
}
