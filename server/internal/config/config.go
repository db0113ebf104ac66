// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"strings"
	"time"
)

const (
	defaultListenAddress = "127.0.0.1:8080"
	minTokenSecretBytes  = 32
)

// Server holds the settings of `kilopost serve`.
type Server struct {
	DatabaseURL    string
	TokenSecret    []byte
	ListenAddress  string
	MetricsAddress string
	// TrustedProxies holds CIDR prefixes.
	TrustedProxies    []string
	CORSOrigins       []string
	MediaAllowedHosts []string
	LogLevel          slog.Level
	ShutdownDelay     time.Duration
}

// LoadDatabaseURL returns DATABASE_URL, which has no default.
func LoadDatabaseURL(getenv func(string) string) (string, error) {
	databaseURL := getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL must be set, for example to postgres://user:password@host/kilopost")
	}
	return databaseURL, nil
}

// LoadServer returns the settings, or an error that lists every invalid one.
func LoadServer(getenv func(string) string) (Server, error) {
	settings := Server{
		TokenSecret:       []byte(getenv("TOKEN_SECRET")),
		ListenAddress:     getenv("LISTEN_ADDRESS"),
		MetricsAddress:    getenv("METRICS_ADDRESS"),
		CORSOrigins:       splitList(getenv("CORS_ORIGINS")),
		MediaAllowedHosts: splitList(getenv("MEDIA_ALLOWED_HOSTS")),
	}
	if settings.ListenAddress == "" {
		settings.ListenAddress = defaultListenAddress
	}
	var databaseErr, proxiesErr, levelErr, delayErr error
	settings.DatabaseURL, databaseErr = LoadDatabaseURL(getenv)
	settings.TrustedProxies, proxiesErr = parseTrustedProxies(splitList(getenv("TRUSTED_PROXIES")))
	settings.LogLevel, levelErr = parseLogLevel(getenv("LOG_LEVEL"))
	settings.ShutdownDelay, delayErr = parseShutdownDelay(getenv("SHUTDOWN_DELAY"))
	return settings, errors.Join(
		databaseErr,
		validateTokenSecret(settings.TokenSecret),
		validateAddress("LISTEN_ADDRESS", settings.ListenAddress),
		validateAddress("METRICS_ADDRESS", settings.MetricsAddress),
		proxiesErr,
		validateOrigins(settings.CORSOrigins),
		validateMediaHosts(settings.MediaAllowedHosts),
		levelErr,
		delayErr,
	)
}

func splitList(value string) []string {
	return strings.Fields(strings.ReplaceAll(value, ",", " "))
}

func validateTokenSecret(secret []byte) error {
	if len(secret) < minTokenSecretBytes {
		return fmt.Errorf("TOKEN_SECRET must have at least %d bytes, got %d", minTokenSecretBytes, len(secret))
	}
	return nil
}

func validateAddress(variable, address string) error {
	if _, _, err := net.SplitHostPort(address); address != "" && err != nil {
		return fmt.Errorf("%s must be host:port, got %q", variable, address)
	}
	return nil
}

func parseTrustedProxies(entries []string) ([]string, error) {
	var prefixes []string
	for _, entry := range entries {
		if address, err := netip.ParseAddr(entry); err == nil {
			address = address.Unmap()
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		if _, err := netip.ParsePrefix(entry); err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR prefixes, got %q", entry)
		}
		prefixes = append(prefixes, entry)
	}
	return prefixes, nil
}

func validateOrigins(origins []string) error {
	for _, origin := range origins {
		parsed, err := url.Parse(origin)
		if origin != "*" && (err != nil || parsed.Host == "" || origin != parsed.Scheme+"://"+parsed.Host) {
			return fmt.Errorf("CORS_ORIGINS must list origins such as https://example.org, got %q", origin)
		}
	}
	return nil
}

func validateMediaHosts(hosts []string) error {
	for _, host := range hosts {
		if strings.ContainsAny(host, "/@*") {
			return errors.New("MEDIA_ALLOWED_HOSTS must list host or host:port entries, without a scheme, user, path or wildcard")
		}
	}
	return nil
}

func parseLogLevel(name string) (slog.Level, error) {
	var level slog.Level
	if name != "" && level.UnmarshalText([]byte(name)) != nil {
		return level, fmt.Errorf("LOG_LEVEL must be debug, info, warn or error, got %q", name)
	}
	return level, nil
}

func parseShutdownDelay(text string) (time.Duration, error) {
	delay, err := time.ParseDuration(text)
	if text != "" && (err != nil || delay < 0) {
		return 0, fmt.Errorf("SHUTDOWN_DELAY must be a duration such as 5s, got %q", text)
	}
	return delay, nil
}
