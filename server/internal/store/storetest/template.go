package storetest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/store"
	"kilopost/migrations"
)

// Every test process holds this advisory lock in shared mode, so an exclusive holder knows that no other is running.
const processLockKey = "hashtext('" + namePrefix + "')"

// Databases come first, because a role cannot be dropped while it has grants in one.
const listCleanupStatementsSQL = `
	SELECT statement FROM (
		SELECT 1, format('DROP DATABASE %I WITH (FORCE)', datname) FROM pg_database
		WHERE starts_with(datname, $1) AND datname <> $2 AND pg_has_role(datdba, 'USAGE')
		UNION ALL
		SELECT 2, format('DROP ROLE %I', rolname) FROM pg_roles WHERE starts_with(rolname, $1) AND pg_has_role(oid, 'MEMBER')
	) AS cleanup (step, statement) ORDER BY step`

// processLockConnection stays open until the process exits.
var processLockConnection *pgx.Conn

// prepareTemplate takes the process lock, and returns the name of the template for the current migrations.
var prepareTemplate = sync.OnceValues(func() (name string, err error) {
	ctx := context.Background()
	if processLockConnection, err = connectToServer(ctx); err != nil {
		return "", err
	}
	if name, err = buildTemplateName(processLockConnection.Config().User); err != nil {
		return "", err
	}
	if err := dropOrphans(ctx, processLockConnection, name); err != nil {
		return "", fmt.Errorf("drop the databases and roles of earlier test runs: %w", err)
	}
	if _, err := processLockConnection.Exec(ctx, "SELECT pg_advisory_lock_shared("+processLockKey+")"); err != nil {
		return "", err
	}
	return name, createTemplateIfAbsent(ctx, name)
})

// dropOrphans drops the templates of other migrations, and what an interrupted run did not clean up. It does nothing
// while another test process is running.
func dropOrphans(ctx context.Context, connection *pgx.Conn, templateName string) error {
	var isOnlyProcess bool
	err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock("+processLockKey+")").Scan(&isOnlyProcess)
	if err != nil || !isOnlyProcess {
		return err
	}
	// If this fails, the connection is lost, and the lock with it.
	defer func() { _, _ = connection.Exec(ctx, "SELECT pg_advisory_unlock("+processLockKey+")") }()

	rows, _ := connection.Query(ctx, listCleanupStatementsSQL, namePrefix, templateName) // CollectRows returns the error.
	statements, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}

// createTemplateIfAbsent migrates under a temporary name, so that an interrupted run leaves no incomplete template.
func createTemplateIfAbsent(ctx context.Context, name string) error {
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}

	temporaryName := generateName()
	temporaryURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, fmt.Sprintf(createDatabaseSQL, temporaryName, emptyTemplateName)); err != nil {
		return err
	}
	if err := store.Migrate(temporaryURL); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name))
	return err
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
	return fmt.Sprintf("%stemplate_%x", namePrefix, hash.Sum(nil)[:6]), nil
}
