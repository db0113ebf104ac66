package main

import (
	"flag"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func TestHelpListsCommands(t *testing.T) {
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"--help"}, &output))

	require.Regexp(t, `(?s)migrate.*serve.*import`, output.String())
}

func TestCommandHelpNeedsNoSettings(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	for _, command := range []string{"migrate", "serve"} {
		var output strings.Builder

		require.ErrorIs(t, runCommand(t.Context(), []string{command, "--help"}, &output), flag.ErrHelp)

		require.Contains(t, output.String(), "Usage: kilopost "+command)
	}
}

func TestVersionNamesBuildAndSchema(t *testing.T) {
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"--version"}, &output))

	require.Regexp(t, `^kilopost \S+ \(schema \d+\)\n$`, output.String())
}

func TestInvalidCommandLineNamesArgument(t *testing.T) {
	for expectedMessage, arguments := range map[string][]string{
		"a command is required": nil,
		`got "start"`:           {"start"},
		`got "down"`:            {"migrate", "down"},
		"-port":                 {"serve", "--port=80"},
	} {
		require.ErrorContains(t, runCommand(t.Context(), arguments, io.Discard), expectedMessage)
	}
}

func TestMigrateCommandCreatesSchema(t *testing.T) {
	database := storetest.NewEmptyDatabase(t)
	t.Setenv("DATABASE_URL", database.URL)

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, io.Discard))

	require.NoError(t, store.CheckSchemaVersion(t.Context(), database.Pool))
}
