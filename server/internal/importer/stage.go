package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/importer/cell"
	"kilopost/internal/importer/tabular"
	"kilopost/internal/search"
)

const progressRowInterval = 10_000

var errBlankCell = errors.New("must not be blank")

// stageRows copies the valid rows into the temporary table staged_rows, and records an error for each other row.
// A staged row has a unique row_index, its line, and the stored columns.
func (j *job) stageRows(ctx context.Context) error {
	state, err := j.loadParseContext(ctx)
	if err != nil {
		return fmt.Errorf("read the database (has `kilopost migrate` run?): %w", err)
	}
	if j.input.prepare != nil {
		if err := j.input.prepare(ctx, j.transaction); err != nil {
			return err
		}
	}
	j.storedColumns = slices.DeleteFunc(slices.Clone(j.input.columns), func(target column) bool { return target.vehicleType != "" })
	if len(j.storedColumns) < len(j.input.columns) {
		j.storedColumns = append(j.storedColumns, byTypeColumn)
	}
	names := listSQLNames(j.storedColumns)
	_, err = j.transaction.Exec(ctx, fmt.Sprintf(
		`CREATE TEMPORARY TABLE staged_rows ON COMMIT DROP AS SELECT 0 AS row_index, 0 AS line, %s FROM %s WITH NO DATA`,
		strings.Join(names, ", "), j.dataset.table))
	if err != nil {
		return fmt.Errorf("create the staging table: %w", err)
	}

	// An error returned to CopyFrom would come back as the text of a database error, so it is kept aside.
	var readErr error
	_, err = j.transaction.CopyFrom(ctx, pgx.Identifier{"staged_rows"}, append([]string{"row_index", "line"}, names...),
		pgx.CopyFromFunc(func() (values []any, _ error) {
			values, readErr = j.readValidRow(ctx, state)
			return values, nil
		}))
	if readErr != nil {
		return readErr
	}
	if err != nil {
		return fmt.Errorf("copy the rows to the database: %w", err)
	}
	// Autovacuum does not analyze temporary tables.
	if _, err := j.transaction.Exec(ctx, `ANALYZE staged_rows`); err != nil {
		return fmt.Errorf("analyze the staging table: %w", err)
	}
	return nil
}

// readValidRow returns the next row of staged_rows, or nil at the end of the input.
func (j *job) readValidRow(ctx context.Context, state *parseContext) ([]any, error) {
	for ctx.Err() == nil {
		if j.summary.RowErrors.IsTruncated && !j.options.SkipInvalid {
			return nil, j.summary.RowErrors
		}
		if rowCount := j.stagedCount + j.summary.Invalid; rowCount%progressRowInterval == 0 {
			j.options.ReportProgress(fmt.Sprintf("Reading: %d rows", rowCount))
		}
		row, err := j.input.readRow()
		if errors.Is(err, io.EOF) {
			return nil, nil
		}
		if rowError, isRowError := errors.AsType[*tabular.RowError](err); isRowError {
			j.summary.RowErrors.addError(rowError.Line, rowError.Error())
			j.summary.Invalid++
			continue
		}
		if err != nil {
			return nil, j.appendToRowErrors(err)
		}
		values, isValid, err := j.parseRow(state, row)
		if err != nil {
			return nil, err
		}
		if isValid {
			j.stagedCount++
			return values, nil
		}
		j.summary.Invalid++
	}
	return nil, ctx.Err()
}

// parseRow records an error for each invalid cell. It returns an error when the rest of the file cannot be read.
func (j *job) parseRow(state *parseContext, row tabular.Row) (values []any, isValid bool, err error) {
	state.cells = row.Cells
	values = append(make([]any, 0, 2+len(j.storedColumns)), j.stagedCount, row.Line)
	byType := map[string]any{}
	isValid = true
	for index, target := range j.input.columns {
		value, err := parseCell(state, target, row.Cells[index])
		if err != nil {
			if orderError, isOrderError := errors.AsType[*dateOrderError](err); isOrderError {
				return nil, false, j.appendToRowErrors(orderError)
			}
			j.addCellError(row.Line, target, row.Cells[index], err.Error())
			// Skipping these rows would load only the dates that read the same in both orders.
			if errors.Is(err, cell.ErrAmbiguousDate) {
				return nil, false, j.summary.RowErrors
			}
			isValid = false
		}
		if target.vehicleType != "" {
			byType[target.vehicleType] = value
		} else {
			values = append(values, value)
		}
	}
	if len(byType) > 0 {
		values = append(values, byType)
	}
	return values, isValid, nil
}

func parseCell(state *parseContext, target column, text string) (any, error) {
	switch {
	case text != "":
		return target.parse(state, text)
	case target.isOptional:
		return target.blankValue, nil
	}
	return nil, errBlankCell
}

// appendToRowErrors reports the row errors found so far together with the error that ends the reading.
func (j *job) appendToRowErrors(err error) error {
	if len(j.summary.RowErrors.Errors) == 0 {
		return err
	}
	return errors.Join(j.summary.RowErrors, err)
}

func (j *job) loadParseContext(ctx context.Context) (*parseContext, error) {
	state := &parseContext{
		timeParser:    j.input.timeParser,
		timeCache:     map[string]time.Time{},
		provinceCodes: map[string]string{},
		columns:       j.input.columns,
	}
	if err := j.transaction.QueryRow(ctx, `SELECT clock_timestamp()`).Scan(&state.now); err != nil {
		return nil, err
	}
	codesByName, err := j.queryMap(ctx, `SELECT unnest(ARRAY[code, right(code, 2), name, name_en]), code FROM provinces`)
	if err != nil {
		return nil, err
	}
	for name, code := range codesByName {
		state.provinceCodes[search.NormalizeProvince(name)] = code
	}
	if j.dataset.parentQuery != "" {
		state.parentLayers, err = j.queryMap(ctx, j.dataset.parentQuery)
	}
	return state, err
}

// queryMap runs a query that selects a key and a value.
func (j *job) queryMap(ctx context.Context, query string) (map[string]string, error) {
	rows, err := j.transaction.Query(ctx, query)
	if err != nil {
		return nil, err
	}
	result := map[string]string{}
	var key, value string
	_, err = pgx.ForEachRow(rows, []any{&key, &value}, func() error {
		result[key] = value
		return nil
	})
	return result, err
}

func listSQLNames(columns []column) []string {
	names := make([]string, len(columns))
	for index, target := range columns {
		names[index] = target.sqlName
	}
	return names
}
