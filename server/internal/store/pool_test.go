package store_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func TestPoolStopsConnectingOverSilentLink(t *testing.T) {
	t.Parallel()
	proxy := storetest.NewProxy(t, storetest.NewEmptyDatabase(t))
	proxy.DropPackets()
	pool, err := store.NewPool(t.Context(), proxy.URL)
	require.NoError(t, err)
	defer pool.Close()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	require.Error(t, pool.Ping(ctx))
	require.NoError(t, ctx.Err())
}

func TestParseConfigKeepsPasswordOutOfError(t *testing.T) {
	_, err := store.ParseConfig("postgres://user:hunter2#@host:port/database")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "hunter2")
}
