// Command kilopost runs the Kilopost API server, migrates its database and imports data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"kilopost/internal/store"
)

const usage = `Usage: kilopost <command> [flags]

Commands:
  migrate   Create or upgrade the database schema.
  serve     Run the API server.
  import    Load a dataset from a CSV, XLSX or Air4Thai file.

Flags:
  --help      Show this text, or a command's help when given after it.
  --version   Show the version.

Every command reads DATABASE_URL from the environment.
`

// version is set by a release build, with -ldflags "-X main.version=1.2.3".
var version string

func main() {
	ctx, stopNotifying := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stopNotifying)
	if err := runCommand(ctx, os.Args[1:], os.Stdout); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "kilopost:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 {
		return errors.New("a command is required: migrate, serve or import; see `kilopost --help`")
	}
	switch command := arguments[0]; command {
	case "migrate":
		return runMigrate(arguments[1:], output)
	case "serve":
		return runServe(ctx, arguments[1:], output)
	case "import":
		return runImport(ctx, arguments[1:])
	case "--help", "-help", "-h", "help":
		_, err := io.WriteString(output, usage)
		return err
	case "--version", "-version", "version":
		_, err := fmt.Fprintf(output, "kilopost %s (schema %d)\n", getVersion(), store.GetLatestSchemaVersion())
		return err
	default:
		return fmt.Errorf("command must be migrate, serve or import, got %q; see `kilopost --help`", command)
	}
}

// parseCommandFlags parses the flags of a command without positional arguments. After printing help, it returns
// flag.ErrHelp.
func parseCommandFlags(flags *flag.FlagSet, arguments []string, help string, output io.Writer) error {
	flags.SetOutput(io.Discard)
	switch err := flags.Parse(arguments); {
	case errors.Is(err, flag.ErrHelp):
		fmt.Fprint(output, help)
		return err
	case err != nil:
		return fmt.Errorf("%w; see `kilopost %s --help`", err, flags.Name())
	case flags.NArg() > 0:
		return fmt.Errorf("%s takes no arguments, got %q", flags.Name(), flags.Arg(0))
	default:
		return nil
	}
}

func getVersion() string {
	if version != "" {
		return version
	}
	if info, ok := debug.ReadBuildInfo(); ok && info.Main.Version != "" && info.Main.Version != "(devel)" {
		return info.Main.Version
	}
	return "development"
}
