// Package storetest gives each test its own PostgreSQL database.
//
// The server is the one that DATABASE_URL names, or the local one through its socket. A test fails when that server
// is unreachable. Migrated databases are copied from a template, which is kept between runs.
package storetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/migrations"
)

const maxPoolSize = 4

// Database is a temporary database, dropped when its test ends.
type Database struct {
	Name string
	URL  string
	Pool *pgxpool.Pool
}

// NewDatabase creates a database with every migration applied.
func NewDatabase(t testing.TB) *Database {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL to a role that may create databases and roles")
	return createDatabase(t, templateName)
}

// NewEmptyDatabase creates a database without a schema.
func NewEmptyDatabase(t testing.TB) *Database {
	t.Helper()
	return createDatabase(t, "template0")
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

// NewName returns a unique name for a database or a role.
func NewName() string {
	return "kilopost_test_" + strings.ToLower(rand.Text()[:12])
}

func createDatabase(t testing.TB, templateName string) *Database {
	t.Helper()
	name := NewName()
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	require.NoError(t, execOnServer(fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'", name, templateName)))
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

// getTemplateName creates the template for the current migrations, unless another test process already has.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	connection, err := connectToServer(ctx)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)

	name, err := buildTemplateName(connection.Config().User)
	if err != nil {
		return "", err
	}
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(name)
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no incomplete template.
func createTemplate(name string) error {
	temporaryName := NewName()
	temporaryURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if err := execOnServer(fmt.Sprintf("CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'", temporaryName)); err != nil {
		return err
	}
	if err := store.Migrate(temporaryURL); err != nil {
		_ = execOnServer("DROP DATABASE " + temporaryName) // The migration error is the one to report.
		return err
	}
	return execOnServer(fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name))
}

func buildTemplateName(owner string) (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(owner))
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("kilopost_template_%x", hash.Sum(nil)[:6]), nil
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
