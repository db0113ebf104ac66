package main

import (
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/config"
	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func buildServeSettings(databaseURL string) config.Server {
	return config.Server{DatabaseURL: databaseURL, TokenSecret: []byte(strings.Repeat("s", 32)), ListenAddress: "127.0.0.1:0"}
}

func TestServeRefusesSchemaThatIsBehind(t *testing.T) {
	settings := buildServeSettings(storetest.NewEmptyDatabase(t).URL)

	require.ErrorIs(t, serveAPI(t.Context(), settings, slog.New(slog.DiscardHandler)), store.ErrSchemaBehind)
}

func TestServeRefusesUnknownDatabase(t *testing.T) {
	database := storetest.NewEmptyDatabase(t)
	settings := buildServeSettings(strings.Replace(database.URL, database.Name, database.Name+"_absent", 1))

	require.ErrorContains(t, serveAPI(t.Context(), settings, slog.New(slog.DiscardHandler)), database.Name+"_absent")
}

func TestServeChecksSchemaOnceDatabaseIsReachable(t *testing.T) {
	proxy := storetest.NewProxy(t, storetest.NewEmptyDatabase(t))
	proxy.Disconnect()
	time.AfterFunc(schemaRetryInterval/2, proxy.Restore)

	require.ErrorIs(t, serveAPI(t.Context(), buildServeSettings(proxy.URL), slog.New(slog.DiscardHandler)), store.ErrSchemaBehind)
}
