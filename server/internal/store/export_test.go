package store

// ApplyMigrations lets tests run migrations other than the embedded ones.
var ApplyMigrations = applyMigrations
