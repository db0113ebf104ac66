// Package storetest gives each test its own PostgreSQL database.
//
// The server is the one that DATABASE_URL names, or the local one through its socket. A test fails when that server
// is unreachable. Migrated databases are copied from a template, which is kept between runs. Anything else that a run
// leaves behind, the next run drops.
package storetest

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
)

const (
	namePrefix        = "kilopost_gotest_"
	emptyTemplateName = "template0"
	createDatabaseSQL = "CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'"
	setupAdvice       = "start PostgreSQL, or set DATABASE_URL to a role that may create databases and roles"
	maxPoolSize       = 4
)

// databaseSlots limits the databases of one process. go test runs as many tests at once as there are processors, which
// on a large machine would exceed PostgreSQL's default of 100 connections. A test must hold one database at a time.
var databaseSlots = make(chan struct{}, 3)

// Database is a temporary database, dropped when its test ends.
type Database struct {
	Name string
	URL  string
	Pool *pgxpool.Pool
}

// NewDatabase creates a database with every migration applied.
func NewDatabase(t testing.TB) *Database {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err, setupAdvice)
	return createDatabase(t, templateName)
}

// NewEmptyDatabase creates a database without a schema.
func NewEmptyDatabase(t testing.TB) *Database {
	t.Helper()
	_, err := prepareTemplate()
	require.NoError(t, err, setupAdvice)
	return createDatabase(t, emptyTemplateName)
}

// Exec runs SQL that must succeed. Without arguments, sql may hold several statements.
func (d *Database) Exec(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	_, err := d.Pool.Exec(context.Background(), sql, arguments...)
	require.NoError(t, err)
}

// QueryValue returns the single value that sql selects.
func QueryValue[T any](t testing.TB, database *Database, sql string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, database.Pool.QueryRow(context.Background(), sql, arguments...).Scan(&value))
	return value
}

// WaitForBlockedQuery waits until a query in the database is waiting for a lock.
func (d *Database) WaitForBlockedQuery(t testing.TB) {
	t.Helper()
	require.Eventually(t, func() bool {
		var isBlocked bool
		err := d.Pool.QueryRow(t.Context(), `SELECT EXISTS (
			SELECT FROM pg_stat_activity WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0
		)`).Scan(&isBlocked)
		return err == nil && isBlocked
	}, time.Minute, 20*time.Millisecond)
}

// OpenConnection returns a connection with PostgreSQL's defaults for its role, like the web system's.
func OpenConnection(t testing.TB, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// generateName returns a unique name for a database or a role.
func generateName() string {
	return namePrefix + strings.ToLower(rand.Text()[:12])
}

func createDatabase(t testing.TB, templateName string) *Database {
	t.Helper()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })
	name := generateName()
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	require.NoError(t, execOnServer(fmt.Sprintf(createDatabaseSQL, name, templateName)))
	t.Cleanup(func() {
		require.NoError(t, execOnServer(fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", name)))
	})

	config, err := store.ParseConfig(databaseURL)
	require.NoError(t, err)
	config.MaxConns = maxPoolSize
	pool, err := pgxpool.NewWithConfig(context.Background(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return &Database{Name: name, URL: databaseURL, Pool: pool}
}

func execOnServer(sql string) error {
	ctx := context.Background()
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	return err
}

func connectToServer(ctx context.Context) (*pgx.Conn, error) {
	serverURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	config, err := store.ParseConfig(serverURL)
	if err != nil {
		return nil, err
	}
	config.ConnConfig.ConnectTimeout = 30 * time.Second
	return pgx.ConnectConfig(ctx, config.ConnConfig)
}

func buildDatabaseURL(databaseName string) (string, error) {
	serverURL := os.Getenv("DATABASE_URL")
	if serverURL == "" {
		return "postgres:///" + databaseName, nil
	}
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Scheme == "" {
		return "", fmt.Errorf("DATABASE_URL must be a postgres:// URL to create database %s", databaseName)
	}
	parsed.Path = "/" + databaseName
	query := parsed.Query()
	query.Del("dbname")
	parsed.RawQuery = query.Encode()
	return parsed.String(), nil
}
