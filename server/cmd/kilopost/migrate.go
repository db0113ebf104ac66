package main

import (
	"flag"
	"fmt"
	"io"
	"os"
	"strconv"

	"kilopost/internal/config"
	"kilopost/internal/store"
)

const migrateHelp = `Usage: kilopost migrate [--force-version N]

Applies the pending migrations to the database that DATABASE_URL names. A migration that fails is rolled back, and
the command can be run again.

Flags:
  --force-version N   First record N as the last applied migration. Use it only when an interrupted run asks for it.
`

func runMigrate(arguments []string, output io.Writer) error {
	var forcedVersion *int
	flags := flag.NewFlagSet("migrate", flag.ContinueOnError)
	flags.Func("force-version", "", func(text string) error {
		value, err := strconv.Atoi(text)
		forcedVersion = &value
		return err
	})
	if err := parseCommandFlags(flags, arguments, migrateHelp, output); err != nil {
		return err
	}
	databaseURL, err := config.LoadDatabaseURL(os.Getenv)
	if err != nil {
		return err
	}
	if forcedVersion != nil {
		if err := store.ForceSchemaVersion(databaseURL, *forcedVersion); err != nil {
			return err
		}
	}
	if err := store.Migrate(databaseURL); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "schema is at version %d\n", store.GetLatestSchemaVersion())
	return err
}
