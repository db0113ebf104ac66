package store

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"kilopost/migrations"
)

// A migration that waits for a lock blocks every later query on that table, so it gives up early.
const defaultMigrationLockTimeout = "5s"

// ErrSchemaBehind means that the database lacks migrations that this binary needs.
var ErrSchemaBehind = errors.New("database schema is behind")

// Migrate applies the pending migrations.
func Migrate(databaseURL string) error {
	return applyMigrations(databaseURL, migrations.Files)
}

// ForceSchemaVersion records version as the last applied migration and clears the dirty flag. It runs no migration.
func ForceSchemaVersion(databaseURL string, version int) error {
	if latest := GetLatestSchemaVersion(); version < 0 || version > latest {
		return fmt.Errorf("schema version must be between 0 and %d, got %d", latest, version)
	}
	return runMigrator(databaseURL, migrations.Files, func(migrator *migrate.Migrate) error {
		return forceVersion(migrator, version)
	})
}

// GetLatestSchemaVersion returns the version of the newest embedded migration.
func GetLatestSchemaVersion() int {
	fileNames, _ := fs.Glob(migrations.Files, "*.up.sql") // Glob fails only on a malformed pattern.
	latest := 0
	for _, fileName := range fileNames {
		if migration, err := source.Parse(fileName); err == nil {
			latest = max(latest, int(migration.Version))
		}
	}
	return latest
}

// CheckSchemaVersion returns ErrSchemaBehind unless every embedded migration is applied. A newer schema is accepted,
// so that instances can be upgraded one at a time. It reads the version table directly, because the migration
// library's own check waits for the migration lock.
func CheckSchemaVersion(ctx context.Context, db DBTX) error {
	var version int
	var isDirty bool
	err := db.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) && !hasErrorCode(err, pgerrcode.UndefinedTable) {
		return fmt.Errorf("read schema version: %w", err)
	}
	if isDirty {
		version--
	}
	if latest := GetLatestSchemaVersion(); version < latest {
		return fmt.Errorf("%w: version is %d, expected %d; run `kilopost migrate`", ErrSchemaBehind, version, latest)
	}
	return nil
}

func applyMigrations(databaseURL string, files fs.FS) error {
	return runMigrator(databaseURL, files, func(migrator *migrate.Migrate) error {
		err := migrator.Up()
		if err == nil || errors.Is(err, migrate.ErrNoChange) {
			return nil
		}
		if dirty, ok := errors.AsType[migrate.ErrDirty](err); ok {
			return fmt.Errorf("migration %d was interrupted; run `kilopost migrate --force-version %d` if its changes are absent, "+
				"or `--force-version %d` if they are present", dirty.Version, dirty.Version-1, dirty.Version)
		}
		// The library looks for the file of the stored version.
		if errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("database schema is newer than version %d, the latest that this binary has", GetLatestSchemaVersion())
		}
		return recoverFailedMigration(migrator, err)
	})
}

// recoverFailedMigration clears the dirty flag when PostgreSQL reported the failure, which means that it rolled the
// migration back. It returns the error to report.
func recoverFailedMigration(migrator *migrate.Migrate, migrationErr error) error {
	failure, ok := errors.AsType[database.Error](migrationErr)
	if !ok {
		return fmt.Errorf("migrate: %w", migrationErr)
	}
	cause, isRolledBack := errors.AsType[*pgconn.PgError](failure.OrigErr)
	version, isDirty, err := migrator.Version()
	if !isRolledBack || err != nil || !isDirty {
		return fmt.Errorf("migrate: %w", failure.OrigErr)
	}
	return errors.Join(
		fmt.Errorf("migration %d failed and was rolled back: %w", version, cause),
		forceVersion(migrator, int(version)-1),
	)
}

func forceVersion(migrator *migrate.Migrate, version int) error {
	if version == 0 {
		return migrator.Force(database.NilVersion)
	}
	return migrator.Force(version)
}

func runMigrator(databaseURL string, files fs.FS, action func(*migrate.Migrate) error) error {
	config, err := ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	if config.ConnConfig.RuntimeParams["lock_timeout"] == "" {
		config.ConnConfig.RuntimeParams["lock_timeout"] = defaultMigrationLockTimeout
	}
	// The SECURITY DEFINER functions look for the tables in this schema.
	config.ConnConfig.RuntimeParams["search_path"] = "public"
	db := stdlib.OpenDB(*config.ConnConfig)
	defer db.Close()

	var encoding string
	if err := db.QueryRow("SHOW server_encoding").Scan(&encoding); err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	if encoding != "UTF8" {
		return fmt.Errorf("database encoding must be UTF8, got %s", encoding)
	}
	sourceDriver, err := iofs.New(files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	databaseDriver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open schema_migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "pgx5", databaseDriver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	defer migrator.Close()
	return action(migrator)
}
