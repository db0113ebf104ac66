package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"

	"golang.org/x/term"

	"kilopost/internal/config"
	"kilopost/internal/importer"
	"kilopost/internal/importer/cell"
	"kilopost/internal/importer/tabular"
	"kilopost/internal/store"
)

const importUsage = `Usage: kilopost import [flags] <dataset> <file>

Loads a CSV or XLSX file, or standard input for "-", into the database that DATABASE_URL names.
Rows are added or updated by key, in one transaction: a failed import changes nothing.

Flags:
  --dry-run                 Validate and count, but write nothing.
  --skip-invalid            Load the valid rows of a readings file, and report the rest.
  --replace                 Also remove the stored rows that the file lacks. For points and sites,
                            only rows of the layers or system types in the file.
  --force                   Let --replace remove more than 10 rows and more than half of a group.
  --column <column>=<header>[+<header>]
                            Read a column from another header, or join several. Repeatable.
  --date-order dmy|mdy      The order of day and month in dates such as 01/02/2026.
  --encoding windows-874    Read legacy Thai text. The default is utf-8.

Datasets and their columns, with the optional ones in brackets:
`

// clearLineSequence returns the cursor to the start of a terminal's line and erases the line.
const clearLineSequence = "\r\x1b[K"

// importCommand is a parsed command line.
type importCommand struct {
	options  importer.Options
	encoding tabular.Encoding
	path     string
}

// importConsole is the process's side of an import.
type importConsole struct {
	stdin          io.Reader
	stdout, stderr io.Writer
	isTerminal     bool
	getenv         func(string) string
}

func runImport(ctx context.Context, arguments []string) error {
	return executeImport(ctx, arguments, importConsole{
		stdin:      os.Stdin,
		stdout:     os.Stdout,
		stderr:     os.Stderr,
		isTerminal: term.IsTerminal(int(os.Stderr.Fd())),
		getenv:     os.Getenv,
	})
}

func executeImport(ctx context.Context, arguments []string, console importConsole) error {
	command, err := parseImportArguments(arguments)
	if errors.Is(err, flag.ErrHelp) {
		_, err := fmt.Fprintln(console.stdout, importUsage+"  "+strings.Join(importer.DescribeDatasets(), "\n  "))
		return err
	}
	if err != nil {
		return fmt.Errorf("%w\nsee kilopost import --help", err)
	}
	databaseURL, err := config.LoadDatabaseURL(console.getenv)
	if err != nil {
		return err
	}
	summary, err := command.importFile(ctx, databaseURL, console)
	if err != nil && ctx.Err() != nil {
		return fmt.Errorf("the %s import was interrupted; nothing was written", command.options.Dataset)
	}
	if err != nil {
		return fmt.Errorf("cannot import %s from %s:\n%w", command.options.Dataset, command.describeInput(), err)
	}
	return command.printSummary(summary, console)
}

func parseImportArguments(arguments []string) (importCommand, error) {
	command := importCommand{options: importer.Options{ColumnMappings: map[string][]string{}}}
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.BoolVar(&command.options.DryRun, "dry-run", false, "")
	flags.BoolVar(&command.options.SkipInvalid, "skip-invalid", false, "")
	flags.BoolVar(&command.options.Replace, "replace", false, "")
	flags.BoolVar(&command.options.Force, "force", false, "")
	flags.Func("column", "", command.addColumnMapping)
	flags.Func("date-order", "", command.setDateOrder)
	flags.Func("encoding", "", func(name string) (err error) {
		command.encoding, err = tabular.ParseEncoding(name)
		return err
	})
	if err := flags.Parse(arguments); err != nil {
		return importCommand{}, err
	}
	for _, argument := range flags.Args() {
		if strings.HasPrefix(argument, "-") && argument != "-" {
			return importCommand{}, fmt.Errorf("flags must come before the dataset, got %s after it", argument)
		}
	}
	if flags.NArg() != 2 {
		return importCommand{}, fmt.Errorf("import takes 2 arguments, <dataset> and <file>, got %d", flags.NArg())
	}
	command.options.Dataset, command.path = flags.Arg(0), flags.Arg(1)
	return command, command.options.Validate()
}

func (c *importCommand) addColumnMapping(mapping string) error {
	column, joinedHeaders, _ := strings.Cut(mapping, "=")
	headers := strings.Split(joinedHeaders, "+")
	if column == "" || slices.ContainsFunc(headers, func(header string) bool { return cell.FoldName(header) == "" }) {
		return errors.New("must be <column>=<header> or <column>=<header>+<header>")
	}
	if _, isMapped := c.options.ColumnMappings[column]; isMapped {
		return fmt.Errorf("column %s is mapped twice", column)
	}
	c.options.ColumnMappings[column] = headers
	return nil
}

func (c *importCommand) setDateOrder(name string) error {
	order := cell.DateOrder(strings.ToLower(name))
	if order != cell.DayFirst && order != cell.MonthFirst {
		return errors.New("must be dmy or mdy")
	}
	c.options.DateOrder = order
	return nil
}

func (c *importCommand) describeInput() string {
	if c.path == "-" {
		return "standard input"
	}
	return c.path
}

func (c *importCommand) importFile(ctx context.Context, databaseURL string, console importConsole) (importer.Summary, error) {
	if console.isTerminal {
		// Progress is cosmetic, so a failed write is ignored.
		c.options.ReportProgress = func(status string) { _, _ = io.WriteString(console.stderr, clearLineSequence+status) }
		defer c.options.ReportProgress("")
	}
	pool, err := store.NewPool(ctx, databaseURL)
	if err != nil {
		return importer.Summary{}, err
	}
	defer pool.Close()
	file, err := openImportFile(ctx, c.path, console.stdin)
	if err != nil {
		return importer.Summary{}, err
	}
	defer file.release()
	return importer.Import(ctx, pool, tabular.Source{Content: file.content, Size: file.size, Encoding: c.encoding}, c.options)
}

func (c *importCommand) printSummary(summary importer.Summary, console importConsole) error {
	if len(summary.RowErrors.Errors) > 0 {
		if _, err := fmt.Fprintln(console.stderr, summary.RowErrors.Error()); err != nil {
			return err
		}
	}
	text := fmt.Sprintf("%s: %s", c.options.Dataset, summary)
	if c.options.DryRun {
		text += " (dry run: nothing was written)"
		if len(summary.IgnoredHeaders) > 0 {
			text += fmt.Sprintf("\nignored headers: %q", summary.IgnoredHeaders)
		}
	}
	_, err := fmt.Fprintln(console.stdout, text)
	return err
}
