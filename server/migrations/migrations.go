// Package migrations embeds the database schema.
//
// A file is named NNNN_title.up.sql. PostgreSQL runs each file as one implicit transaction, so a file must not
// contain BEGIN, COMMIT or a statement that cannot run in a transaction.
package migrations

import "embed"

// Files holds the migration files.
//
//go:embed *.sql
var Files embed.FS
