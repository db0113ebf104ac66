package store_test

import (
	"fmt"
	"io/fs"
	"regexp"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
	"kilopost/migrations"
)

func buildMigrations(scripts ...string) fstest.MapFS {
	files := fstest.MapFS{}
	for index, script := range scripts {
		files[fmt.Sprintf("%04d_test.up.sql", index+1)] = &fstest.MapFile{Data: []byte(script)}
	}
	return files
}

// The migration library skips a misnamed file without an error.
func TestMigrationFilesAreNumberedConsecutively(t *testing.T) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	require.Len(t, fileNames, store.GetLatestSchemaVersion())
	for index, fileName := range fileNames {
		require.Regexp(t, regexp.MustCompile(fmt.Sprintf(`^%04d_[a-z_]+\.up\.sql$`, index+1)), fileName)
	}
}

func TestMigrateLoadsAllProvinces(t *testing.T) {
	t.Parallel()
	database := storetest.NewEmptyDatabase(t)

	require.NoError(t, store.Migrate(database.URL))

	require.Equal(t, 77, storetest.QueryValue[int](t, database, "SELECT count(*) FROM provinces"))
}

func TestMigrateAcceptsCurrentSchema(t *testing.T) {
	t.Parallel()

	require.NoError(t, store.Migrate(storetest.NewDatabase(t).URL))
}

func TestMigrateReportsSchemaOfNewerBinary(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.Exec(t, "UPDATE schema_migrations SET version = version + 1")

	require.ErrorContains(t, store.Migrate(database.URL), "database schema is newer than version")
}

func TestFailedMigrationIsRolledBackAndCanBeRetried(t *testing.T) {
	t.Parallel()
	database := storetest.NewEmptyDatabase(t)
	const firstScript, secondScript = "CREATE TABLE first ();", "CREATE TABLE second ();"

	err := store.ApplyMigrations(database.URL, buildMigrations(firstScript, secondScript+"SELECT 1 / 0;"))

	require.ErrorContains(t, err, "migration 2 failed and was rolled back")
	require.NoError(t, store.ApplyMigrations(database.URL, buildMigrations(firstScript, secondScript)))
	require.Equal(t, 0, storetest.QueryValue[int](t, database, "SELECT count(*) FROM second"))
}

func TestMigrationsRunWithLockTimeout(t *testing.T) {
	t.Parallel()
	database := storetest.NewEmptyDatabase(t)

	err := store.ApplyMigrations(database.URL, buildMigrations("CREATE TABLE setting AS SELECT current_setting('lock_timeout')"))

	require.NoError(t, err)
	require.Equal(t, "5s", storetest.QueryValue[string](t, database, "TABLE setting"))
}

func TestForceSchemaVersionClearsInterruptedMigration(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.Exec(t, "UPDATE schema_migrations SET dirty = true")
	require.ErrorContains(t, store.Migrate(database.URL), "--force-version")

	require.NoError(t, store.ForceSchemaVersion(database.URL, store.GetLatestSchemaVersion()))

	require.NoError(t, store.Migrate(database.URL))
}

func TestCheckSchemaVersionRefusesSchemaThatIsBehind(t *testing.T) {
	t.Parallel()
	for name, sql := range map[string]string{
		"older version": "UPDATE schema_migrations SET version = version - 1",
		"dirty version": "UPDATE schema_migrations SET dirty = true",
		"no version":    "DELETE FROM schema_migrations",
		"no table":      "DROP TABLE schema_migrations",
	} {
		t.Run(name, func(t *testing.T) {
			database := storetest.NewDatabase(t)
			database.Exec(t, sql)

			require.ErrorIs(t, store.CheckSchemaVersion(t.Context(), database.Pool), store.ErrSchemaBehind)
		})
	}
}

func TestCheckSchemaVersionSucceedsWhileNewerMigrationRuns(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	const lockSQL = "SELECT pg_advisory_xact_lock(1);"
	blocker := beginTransaction(t, database, lockSQL)
	scripts := append(make([]string, store.GetLatestSchemaVersion()), lockSQL)
	migrationResult := make(chan error, 1)
	go func() { migrationResult <- store.ApplyMigrations(database.URL, buildMigrations(scripts...)) }()
	database.WaitForBlockedQuery(t)

	require.NoError(t, store.CheckSchemaVersion(t.Context(), database.Pool))

	require.NoError(t, blocker.Commit(t.Context()))
	require.NoError(t, <-migrationResult)
}
