// Package store connects to PostgreSQL, migrates its schema and holds the queries that sqlc generates from queries/.
package store

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// ChangeChannel is the notification channel of the schema's triggers. A payload is "table:area" or "table:*".
const ChangeChannel = "kilopost_changes"

const (
	defaultConnectTimeout = 3 * time.Second
	defaultPingTimeout    = time.Second
	defaultMaxConnections = 8
)

// ParseConfig parses a connection string and applies the settings that every connection needs.
func ParseConfig(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message quotes the connection string, and cannot always find the password to redact it.
		return nil, errors.New("DATABASE_URL must be a PostgreSQL connection string such as postgres://user:password@host/database")
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	if config.PingTimeout == 0 {
		config.PingTimeout = defaultPingTimeout
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	parameters := config.ConnConfig.RuntimeParams
	if parameters["application_name"] == "" {
		parameters["application_name"] = "kilopost"
	}
	parameters["client_encoding"] = "UTF8"
	config.AfterConnect = configureConnection
	return config, nil
}

// NewPool returns a pool that connects on first use.
func NewPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return pool, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Times are scanned in UTC, so that response bodies and ETags do not depend on the host's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// The pool calls this function without a deadline.
	ctx, cancel := context.WithTimeout(ctx, connection.Config().ConnectTimeout)
	defer cancel()
	// Compiling a query takes longer than running any query of this server.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}
