package store_test

import (
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func TestReadCatalogIgnoresWritesCommittedMeanwhile(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	err := store.ReadCatalog(t.Context(), database.Pool, func(queries *store.Queries) error {
		_, err := queries.ListPoints(t.Context())
		require.NoError(t, err)
		database.Exec(t, "DELETE FROM roads")

		roads, err := queries.ListRoads(t.Context())
		require.Len(t, roads, 1)
		return err
	})

	require.NoError(t, err)
}

func TestReadCatalogBlocksTruncateOfTablesNotYetRead(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)

	err := store.ReadCatalog(t.Context(), database.Pool, func(*store.Queries) error {
		for _, table := range []string{"roads", "traffic_readings", "flood_readings", "air_readings", "sign_readings"} {
			requireRejected(t, database.Pool, "SET LOCAL lock_timeout = '10ms'; TRUNCATE "+table, pgerrcode.LockNotAvailable)
		}
		return nil
	})

	require.NoError(t, err)
}

func TestReadCatalogTimesOutWhileWriterHoldsLock(t *testing.T) {
	t.Parallel()
	database := newPopulatedDatabase(t)
	beginTransaction(t, database, "TRUNCATE flood_readings")

	err := store.ReadCatalog(t.Context(), database.Pool, func(*store.Queries) error { return nil })

	require.ErrorContains(t, err, pgerrcode.LockNotAvailable)
}

func TestRunJobSkipsJobThatIsAlreadyRunning(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	runCount := 0

	err := store.RunJob(t.Context(), database.Pool, "job", func(*store.Queries) error {
		runCount++
		return store.RunJob(t.Context(), database.Pool, "job", func(*store.Queries) error {
			runCount++
			return nil
		})
	})

	require.NoError(t, err)
	require.Equal(t, 1, runCount)
}
