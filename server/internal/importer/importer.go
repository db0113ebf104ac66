// Package importer loads the web system's exports into PostgreSQL.
//
// An import is one transaction. Rows are validated as they stream into a temporary table, so memory does not grow
// with the file. PostgreSQL then finds repeated keys and merges the rest into the dataset's table.
package importer

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kilopost/internal/importer/cell"
	"kilopost/internal/importer/tabular"
)

// The advisory lock runs imports one at a time; two that overlap would deadlock. The timeout releases it when a
// client stalls. The time zone is for the times that errors quote.
const transactionSetupSQL = `
	SET LOCAL idle_in_transaction_session_timeout = '60s';
	SET LOCAL timezone = 'Asia/Bangkok';
	SET LOCAL work_mem = '64MB';
	SELECT pg_advisory_xact_lock(hashtext('kilopost_import'))`

// Options holds the dataset and the flags of `kilopost import`.
type Options struct {
	Dataset     string
	DryRun      bool
	SkipInvalid bool
	Replace     bool
	Force       bool
	DateOrder   cell.DateOrder
	// ColumnMappings gives a column another header, or several to join.
	ColumnMappings map[string][]string
	// ReportProgress, when set, receives a line of text at each step. Its calls never overlap.
	ReportProgress func(status string)
}

// Summary counts the rows of an import.
type Summary struct {
	Added     int64
	Changed   int64
	Unchanged int64
	Removed   int64
	// Repeated counts rows whose key an earlier row has.
	Repeated int64
	// Invalid counts the rows that SkipInvalid left out. RowErrors describes the first of them.
	Invalid   int64
	RowErrors RowErrors
	// UnmatchedStations and MissingValues count the skipped stations of an Air4Thai response.
	UnmatchedStations int64
	MissingValues     int64
	IgnoredHeaders    []string
}

// String lists the added, changed and unchanged rows, then each other count that is not zero.
func (s Summary) String() string {
	parts := []string{fmt.Sprintf("%d added, %d changed, %d unchanged", s.Added, s.Changed, s.Unchanged)}
	appendCount := func(count int64, label string) {
		if count > 0 {
			parts = append(parts, fmt.Sprintf("%d %s", count, label))
		}
	}
	appendCount(s.Removed, "removed")
	appendCount(s.Repeated, "repeated")
	appendCount(s.Invalid, "invalid and skipped")
	appendCount(s.UnmatchedStations, "without an air point")
	appendCount(s.MissingValues, "without a PM2.5 value")
	return strings.Join(parts, ", ")
}

// Validate refuses an unknown dataset, and flags that do not apply to the dataset.
func (o Options) Validate() error {
	target, err := findDataset(o.Dataset)
	switch {
	case err != nil:
		return err
	case o.Replace && target.isReadings:
		return fmt.Errorf("--replace does not apply to %s: an import never removes readings", o.Dataset)
	case o.SkipInvalid && !target.isReadings:
		return fmt.Errorf("--skip-invalid applies to readings only, got dataset %s", o.Dataset)
	case o.Force && !o.Replace:
		return errors.New("--force applies only with --replace")
	case len(o.ColumnMappings) > 0 && o.Dataset == air4ThaiDatasetName:
		return fmt.Errorf("--column does not apply to %s, which is JSON", o.Dataset)
	}
	return nil
}

// Import loads source into the dataset's table, completely or not at all. Invalid rows give a RowErrors.
func Import(ctx context.Context, pool *pgxpool.Pool, source tabular.Source, options Options) (summary Summary, err error) {
	if err := options.Validate(); err != nil {
		return Summary{}, err
	}
	importJob, err := newJob(ctx, source, options)
	if err != nil {
		return Summary{}, err
	}
	defer func() { err = errors.Join(err, importJob.input.close()) }()

	importJob.transaction, err = pool.BeginTx(ctx, pgx.TxOptions{IsoLevel: pgx.ReadCommitted})
	if err != nil {
		return Summary{}, fmt.Errorf("connect to the database: %w", err)
	}
	// After a commit this does nothing, and if it fails the connection closes, which also rolls back.
	defer func() { _ = importJob.transaction.Rollback(ctx) }()

	if err := importJob.run(ctx); err != nil {
		return Summary{}, err
	}
	if options.DryRun {
		return importJob.summary, nil
	}
	// Cancelling a commit would leave its outcome unknown.
	if err := importJob.transaction.Commit(context.WithoutCancel(ctx)); err != nil {
		return Summary{}, fmt.Errorf("commit the import: %w", err)
	}
	return importJob.summary, nil
}

// job is the state of one import.
type job struct {
	options     Options
	dataset     dataset
	input       input
	transaction pgx.Tx
	// storedColumns are the table's columns that the file supplies.
	storedColumns []column
	stagedCount   int64
	summary       Summary
}

func newJob(ctx context.Context, source tabular.Source, options Options) (*job, error) {
	target, err := findDataset(options.Dataset)
	if err != nil {
		return nil, err
	}
	if options.ReportProgress == nil {
		options.ReportProgress = func(string) {}
	}
	importJob := &job{options: options, dataset: target}
	options.ReportProgress("Opening the file")
	if target.name == air4ThaiDatasetName {
		importJob.input, err = openAir4Thai(source, &importJob.summary)
	} else {
		importJob.input, err = openTable(ctx, source, target, options, &importJob.summary)
	}
	return importJob, err
}

func (j *job) run(ctx context.Context) error {
	j.options.ReportProgress("Waiting for other imports")
	if _, err := j.transaction.Exec(ctx, transactionSetupSQL); err != nil {
		return fmt.Errorf("take the import lock: %w", err)
	}
	if err := j.stageRows(ctx); err != nil {
		return err
	}
	j.options.ReportProgress(fmt.Sprintf("Checking %d rows for repeated keys", j.stagedCount))
	if err := j.dropRepeatedRows(ctx); err != nil {
		return fmt.Errorf("check for repeated keys: %w", err)
	}
	if j.dataset.prepareMerge != nil {
		if err := j.dataset.prepareMerge(ctx, j); err != nil {
			return err
		}
	}
	// A file without one valid row fails even under SkipInvalid, so that a scheduler notices a changed format.
	if len(j.summary.RowErrors.Errors) > 0 && (!j.options.SkipInvalid || j.stagedCount == 0) {
		return j.summary.RowErrors
	}
	j.options.ReportProgress(fmt.Sprintf("Writing %d rows", j.stagedCount))
	if j.options.Replace {
		if err := j.removeAbsentRows(ctx); err != nil {
			return err
		}
	}
	return j.mergeRows(ctx)
}
