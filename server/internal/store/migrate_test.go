package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

func TestMigrateLoadsAllProvinces(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)

	require.Equal(t, 77, storetest.QueryValue[int](t, database, "SELECT count(*) FROM provinces"))
}
