package store_test

import (
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

// The API tests run as the server's role, which shows that its grants are sufficient.

func TestWriterRoleMaintainsEveryAuthorityTable(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	writer := storetest.OpenConnection(t, storetest.NewRoleURL(t, database, storetest.WriterRole))

	_, err := writer.Exec(t.Context(), insertRowsSQL+`
		UPDATE cameras SET online = false;
		DELETE FROM cameras;
		DELETE FROM traffic_readings;
		TRUNCATE `+strings.Join(authorityTables, ", "))

	require.NoError(t, err)
}

func TestWriterRoleReadsTimeWithoutOffsetAsThaiTime(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	writer := storetest.OpenConnection(t, storetest.NewRoleURL(t, database, storetest.WriterRole))

	_, err := writer.Exec(t.Context(), insertRowsSQL)

	require.NoError(t, err)
	readAt := storetest.QueryValue[time.Time](t, database, "SELECT read_at FROM flood_readings")
	require.Equal(t, time.Date(2025, 1, 1, 1, 0, 0, 0, time.UTC), readAt)
}

func TestWriterRoleCannotReadServerTables(t *testing.T) {
	t.Parallel()
	writer := storetest.OpenConnection(t, storetest.NewRoleURL(t, storetest.NewDatabase(t), storetest.WriterRole))

	for _, table := range []string{"sessions", "traffic_baselines", "traffic_baseline_invalidations", "device_status_writes"} {
		requireRejected(t, writer, "TABLE "+table, pgerrcode.InsufficientPrivilege)
	}
}

func TestServerRoleCanWriteOnlyItsOwnTables(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	role := storetest.OpenConnection(t, storetest.NewRoleURL(t, database, storetest.ServerRole)).Config().User

	writableTables := listValues(t, database, `
		SELECT relname::text FROM pg_class
		WHERE relnamespace = 'public'::regnamespace AND has_table_privilege($1, oid, 'INSERT, UPDATE, DELETE, TRUNCATE, TRIGGER')`, role)

	require.ElementsMatch(t, []string{"sessions", "traffic_baselines", "traffic_baseline_invalidations", "device_status_writes"}, writableTables)
}
