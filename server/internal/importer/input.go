package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/importer/cell"
	"kilopost/internal/importer/tabular"
)

// input is an open file of either format.
type input struct {
	// columns are those that the file has, in the order of a row's cells.
	columns    []column
	timeParser cell.TimeParser
	// prepare, when set, runs in the import's transaction before the first readRow.
	prepare func(context.Context, pgx.Tx) error
	// readRow has the contract of tabular.Table.Next.
	readRow func() (tabular.Row, error)
	close   func() error
}

func openTable(ctx context.Context, source tabular.Source, target dataset, options Options, summary *Summary) (input, error) {
	layout := target.buildLayout(options.ColumnMappings)
	table, err := tabular.Open(source, layout)
	if err != nil {
		return input{}, err
	}
	columns, err := target.selectColumns(table.Columns)
	if err != nil {
		return input{}, errors.Join(err, table.Close())
	}
	summary.IgnoredHeaders = table.ListIgnoredHeaders()

	// Only a file with day/month dates needs the second pass.
	resolveOrder := sync.OnceValues(func() (cell.DateOrder, error) {
		if options.DateOrder != cell.UnknownOrder {
			return options.DateOrder, nil
		}
		options.ReportProgress("Finding the order of day and month")
		return detectDateOrder(ctx, source, layout, columns)
	})
	return input{
		columns:    columns,
		timeParser: cell.TimeParser{ResolveOrder: resolveOrder, IsWorkbook: table.IsWorkbook, Uses1904Epoch: table.Uses1904Epoch},
		readRow:    table.Next,
		close:      table.Close,
	}, nil
}

// selectColumns returns the columns with the given names, among which any vehicle types come last.
func (d dataset) selectColumns(names []string) ([]column, error) {
	var columns []column
	for _, name := range names {
		if index := findColumnIndex(d.columns, name); index >= 0 {
			columns = append(columns, d.columns[index])
		}
	}
	vehicleTypeColumns, err := newVehicleTypeColumns(names[len(columns):])
	return append(columns, vehicleTypeColumns...), err
}

func findColumnIndex(columns []column, name string) int {
	return slices.IndexFunc(columns, func(target column) bool { return target.name == name })
}

// detectDateOrder reads the whole file again for dates that only one order fits, such as 31/01/2026.
func detectDateOrder(ctx context.Context, source tabular.Source, layout tabular.Layout, columns []column) (cell.DateOrder, error) {
	table, err := tabular.Open(source, layout)
	if err != nil {
		return cell.UnknownOrder, &dateOrderError{err}
	}
	order, err := scanDateOrder(ctx, table, columns)
	if err = errors.Join(err, table.Close()); err != nil {
		return cell.UnknownOrder, &dateOrderError{err}
	}
	return order, nil
}

func scanDateOrder(ctx context.Context, table *tabular.Table, columns []column) (cell.DateOrder, error) {
	fileOrder, evidence := cell.UnknownOrder, ""
	for ctx.Err() == nil {
		row, err := table.Next()
		if _, isRowError := errors.AsType[*tabular.RowError](err); isRowError {
			continue
		}
		if errors.Is(err, io.EOF) {
			return fileOrder, nil
		}
		if err != nil {
			return cell.UnknownOrder, err
		}
		for index, target := range columns {
			if !target.isTime {
				continue
			}
			order := cell.DetectDateOrder(row.Cells[index])
			if order == cell.UnknownOrder || order == fileOrder {
				continue
			}
			location := fmt.Sprintf("line %d, column %s, value %s is %s",
				row.Line, target.name, quoteValue(target, row.Cells[index]), order)
			if fileOrder != cell.UnknownOrder {
				return cell.UnknownOrder, fmt.Errorf("%s, but %s; correct the file, or pass --date-order dmy or --date-order mdy",
					evidence, location)
			}
			fileOrder, evidence = order, location
		}
	}
	return cell.UnknownOrder, ctx.Err()
}

// dateOrderError concerns the whole file, although it surfaces while one cell is parsed.
type dateOrderError struct {
	cause error
}

func (e *dateOrderError) Error() string {
	return e.cause.Error()
}

func (e *dateOrderError) Unwrap() error {
	return e.cause
}
