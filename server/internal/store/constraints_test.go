package store_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/stretchr/testify/require"

	"kilopost/internal/search"
	"kilopost/internal/store/storetest"
)

// listColumns returns "table column" for each column of dataType in the authority's tables.
func listColumns(t *testing.T, database *storetest.Database, dataType string) []string {
	t.Helper()
	return listValues(t, database, `
		SELECT table_name || ' ' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name = ANY($1) AND data_type = $2`,
		append([]string{"provinces"}, authorityTables...), dataType)
}

func buildUpdate(tableAndColumn, value string) string {
	table, column, _ := strings.Cut(tableAndColumn, " ")
	return fmt.Sprintf("UPDATE %s SET %s = %s", table, column, value)
}

func TestPointOrSiteWithHistoryCannotBeDeleted(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	database.Exec(t, "DELETE FROM equipment; DELETE FROM cameras")

	for _, id := range []string{"traffic", "flood", "air", "vms"} {
		requireRejected(t, database.Pool, "DELETE FROM points WHERE id = '"+id+"'", pgerrcode.ForeignKeyViolation)
	}
	requireRejected(t, database.Pool, "DELETE FROM sites", pgerrcode.ForeignKeyViolation)
}

func TestNoColumnIsSinglePrecision(t *testing.T) {
	t.Parallel()

	require.Empty(t, listColumns(t, storetest.NewDatabase(t), "real"))
}

func TestEveryFloatColumnIsBounded(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	columns := listColumns(t, database, "double precision")
	require.NotEmpty(t, columns)

	for _, column := range columns {
		for _, value := range []string{"'NaN'", "'Infinity'", "'-Infinity'"} {
			requireRejected(t, database.Pool, buildUpdate(column, value), pgerrcode.CheckViolation)
		}
	}
}

func TestEveryTimeColumnIsBoundedWithoutTriggers(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	for _, table := range authorityTables {
		database.Exec(t, "ALTER TABLE "+table+" DISABLE TRIGGER USER")
	}
	columns := listColumns(t, database, "timestamp with time zone")
	require.NotEmpty(t, columns)

	for _, column := range columns {
		for _, value := range []string{"'infinity'", "'-infinity'", "'20270-01-01 00:00+07'", "'1970-01-01 00:00+07'"} {
			requireRejected(t, database.Pool, buildUpdate(column, value), pgerrcode.CheckViolation)
		}
	}
}

func TestFutureTimeIsRejected(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	database.Exec(t, "UPDATE cameras SET online = false")

	for _, column := range listColumns(t, database, "timestamp with time zone") {
		if !strings.HasSuffix(column, " removed_at") {
			update := buildUpdate(column, "date_trunc('hour', now(), 'UTC') + interval '2 hours'")
			requireRejected(t, database.Pool, update, pgerrcode.CheckViolation)
		}
	}
}

func TestReadingMayBeTenMinutesAhead(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	database.Exec(t, "INSERT INTO sign_readings VALUES ('vms', now() + interval '10 minutes', true)")
	requireRejected(t, database.Pool, "INSERT INTO sign_readings VALUES ('vms', now() + interval '11 minutes', true)", pgerrcode.CheckViolation)
}

// A restore loads rows before it creates triggers.
func TestFutureReadingLoadsWithoutTriggers(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	database.Exec(t, `
		ALTER TABLE sign_readings DISABLE TRIGGER USER;
		INSERT INTO sign_readings VALUES ('vms', now() + interval '1 day', true)`)

	require.Equal(t, 2, storetest.QueryValue[int](t, database, "SELECT count(*) FROM sign_readings"))
}

func TestInvalidValueIsRejected(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	for _, sql := range []string{
		"UPDATE equipment SET id = 'a,b'",
		"UPDATE equipment SET id = 'a/b'",
		"UPDATE equipment SET id = '..'",
		"UPDATE points SET layer = 'rain'",
		"UPDATE points SET name = ' '",
		"UPDATE points SET lat = lng, lng = lat",
		"UPDATE points SET road_no = 'อย 4005'",
		"UPDATE points SET road_no = 'อย.๔๐๐๕'",
		"UPDATE sites SET area_code = '*'",
		"UPDATE cameras SET stream_url = 'rtsp://camera.example/live'",
		"UPDATE accounts SET password_hash = 'plain text'",
		"UPDATE accounts SET area_codes = '{A1,NULL}'",
		"UPDATE flood_readings SET point_id = 'air'",
		"UPDATE traffic_readings SET total = -1",
		"UPDATE traffic_readings SET hour_start = '2025-01-01 08:30+07'",
		`UPDATE traffic_readings SET by_type = '[]'`,
		`UPDATE traffic_readings SET by_type = 'null'`,
		`UPDATE traffic_readings SET by_type = '{"car": "5"}'`,
		`UPDATE traffic_readings SET by_type = '{"car": [5]}'`,
		`UPDATE traffic_readings SET by_type = '{"car": null}'`,
		`UPDATE traffic_readings SET by_type = '{"car": -5}'`,
		`UPDATE traffic_readings SET by_type = '{"car": 5.5}'`,
	} {
		requireRejected(t, database.Pool, sql, pgerrcode.CheckViolation)
	}
}

func TestRoadNumberIsValidOnlyInCanonicalForm(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)

	for _, roadNo := range []string{"อย.4005", "อย4005", "อย. 4005", "อ.ย.4005", "ส.013", "๔๐๐๕", "4005", "AH 12", " AH 12"} {
		isCanonical := search.CanonicalizeRoadNumber(roadNo) == roadNo
		require.Equal(t, isCanonical, storetest.QueryValue[bool](t, database, "SELECT is_valid_road_no($1)", roadNo), roadNo)
	}
}
