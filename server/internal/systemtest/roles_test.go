package systemtest

import (
	"fmt"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
	"kilopost/internal/store/storetest"
)

func TestReadingsWrittenByPlainSQLAppearWithDerivedValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := startInstance(t, f.serverURL)

	execSQL(t, storetest.OpenConnection(t, f.writerURL), `
		INSERT INTO points (id, layer, name, road_no, province_code, lat, lng) VALUES
			('counter', 'traffic', 'Counter', 'อย.4005', 'TH-14', 14.3, 100.5),
			('station', 'air', 'Station', 'อย.4005', 'TH-14', 14.3, 100.5),
			('sign', 'vms', 'Sign', 'อย.4005', 'TH-14', 14.3, 100.5);
		INSERT INTO traffic_readings (point_id, hour_start, total, usual_peak_total)
			VALUES ('counter', date_trunc('hour', now()) - interval '2 hours', 950, 1000);
		INSERT INTO air_readings (point_id, measured_at, pm25, station_name, source) VALUES ('station', now(), 18.5, 'Ayutthaya', 'Air4Thai');
		INSERT INTO sign_readings (point_id, checked_at, working) VALUES ('sign', now(), false);
		INSERT INTO flood_readings (point_id, read_at, level, water_cm) VALUES ('gauge', now(), 'flooded', 42)`)

	server.waitForBody(t, "/points?ids=counter", "", `"trafficLevel":"heavy"`)
	server.waitForBody(t, "/points?ids=station", "", `"aqi":69`)
	server.waitForBody(t, "/points?ids=sign", "", `"status":"fault"`)
	server.waitForBody(t, "/points?ids=gauge", "", `"trend":"rising"`)
}

func TestTimeWithoutAnOffsetFromTheWriterRoleIsBangkokTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := startInstance(t, f.serverURL)

	execSQL(t, storetest.OpenConnection(t, f.writerURL), "UPDATE flood_readings SET read_at = '2025-03-10 05:30'")

	readAt := decodeBody[contract.FloodDetail](t, server.get("/flood/gauge", "")).ReadAt
	require.Equal(t, time.Date(2025, 3, 9, 22, 30, 0, 0, time.UTC), readAt)
}

func TestCameraOutageWrittenByPlainSQLReachesStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := startInstance(t, f.serverURL)
	session := server.logIn(t)
	stream := server.openEventStream(t, session.AccessToken)
	require.Empty(t, decodeBody[[]contract.CameraAlert](t, server.get("/alerts", session.AccessToken)))

	execSQL(t, storetest.OpenConnection(t, f.writerURL), "UPDATE cameras SET online = false")

	stream.waitForChange(t, contract.ChangeKindCameras)
	alerts := decodeBody[[]contract.CameraAlert](t, server.get("/alerts", session.AccessToken))
	require.Len(t, alerts, 1)
	require.NotNil(t, alerts[0].OfflineSince)
}

func TestServerRoleCanWriteNoTableButItsOwn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := storetest.OpenConnection(t, f.serverURL)
	firstColumnsByTable := storetest.QueryValue[map[string]string](t, f.database, `
		SELECT json_object_agg(tablename, attname)
		FROM pg_tables JOIN pg_attribute ON attrelid = tablename::regclass AND attnum = 1
		WHERE schemaname = 'public'
			AND tablename NOT IN ('sessions', 'traffic_baselines', 'traffic_baseline_invalidations', 'device_status_writes')`)
	require.Contains(t, firstColumnsByTable, "accounts")

	for table, column := range firstColumnsByTable {
		statements := []string{
			fmt.Sprintf("INSERT INTO %s DEFAULT VALUES", table),
			fmt.Sprintf("UPDATE %s SET %s = DEFAULT", table, column),
			fmt.Sprintf("DELETE FROM %s", table),
			fmt.Sprintf("TRUNCATE %s CASCADE", table),
			fmt.Sprintf("DROP TABLE %s CASCADE", table),
		}
		for _, statement := range statements {
			_, err := server.Exec(t.Context(), statement)
			var refusal *pgconn.PgError
			require.ErrorAs(t, err, &refusal, statement)
			require.Equal(t, pgerrcode.InsufficientPrivilege, refusal.Code, statement)
		}
	}
}
