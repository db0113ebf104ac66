package config

import (
	"log/slog"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var validSecret = strings.Repeat("s", 32)

func loadWith(overrides map[string]string) (Server, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///kilopost", "TOKEN_SECRET": validSecret}
	maps.Copy(environment, overrides)
	return LoadServer(func(name string) string { return environment[name] })
}

func TestLoadServerAppliesDefaults(t *testing.T) {
	settings, err := loadWith(nil)

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	require.Equal(t, slog.LevelInfo, settings.LogLevel)
	require.Zero(t, settings.ShutdownDelay)
	require.Empty(t, settings.MetricsAddress)
	require.Empty(t, settings.TrustedProxies)
	require.Empty(t, settings.CORSOrigins)
	require.Empty(t, settings.MediaAllowedHosts)
}

func TestLoadServerNamesInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_URL":        "",
		"TOKEN_SECRET":        validSecret[1:],
		"LISTEN_ADDRESS":      "8080",
		"METRICS_ADDRESS":     "localhost",
		"TRUSTED_PROXIES":     "proxy.example",
		"CORS_ORIGINS":        "https://example.org/",
		"MEDIA_ALLOWED_HOSTS": "https://cdn.example",
		"LOG_LEVEL":           "verbose",
		"SHUTDOWN_DELAY":      "5",
	}
	for name, value := range invalidValues {
		_, err := loadWith(map[string]string{name: value})
		require.ErrorContains(t, err, name)
	}
}

func TestLoadServerKeepsSecretOutOfError(t *testing.T) {
	_, err := loadWith(map[string]string{"TOKEN_SECRET": "hunter2"})

	require.EqualError(t, err, "TOKEN_SECRET must have at least 32 bytes, got 7")
}

func TestLoadServerConvertsProxyAddressesToPrefixes(t *testing.T) {
	settings, err := loadWith(map[string]string{"TRUSTED_PROXIES": "127.0.0.1, ::1,10.0.0.0/8"})

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.1/32", "::1/128", "10.0.0.0/8"}, settings.TrustedProxies)
}
