package importer

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// repeated_rows has each staged row whose key an earlier row has. column_index and the two values are those of the
// first column in which the two rows differ, and are NULL for identical rows.
const findRepeatsSQL = `
	CREATE TEMPORARY TABLE repeated_rows ON COMMIT DROP AS
	SELECT later.row_index, later.line, repeated.first_index, earlier.line AS first_line, difference.*
	FROM (SELECT %[1]s, min(row_index) AS first_index FROM staged_rows GROUP BY %[1]s HAVING count(*) > 1) AS repeated
	JOIN staged_rows AS later USING (%[1]s)
	JOIN staged_rows AS earlier ON earlier.row_index = repeated.first_index
	LEFT JOIN LATERAL (
		SELECT * FROM (VALUES %[2]s) AS pair (column_index, value, first_value)
		WHERE value IS DISTINCT FROM first_value ORDER BY column_index LIMIT 1
	) AS difference ON true
	WHERE later.row_index <> repeated.first_index`

const listConflictsSQL = `
	SELECT line, first_line, column_index, coalesce(value, ''), coalesce(first_value, '')
	FROM repeated_rows WHERE column_index IS NOT NULL ORDER BY row_index LIMIT $1`

// Nothing tells which of two conflicting rows is right, so every row of their key is dropped.
const deleteConflictsSQL = `
	DELETE FROM staged_rows WHERE row_index IN (
		SELECT unnest(ARRAY[row_index, first_index]) FROM repeated_rows
		WHERE first_index IN (SELECT first_index FROM repeated_rows WHERE column_index IS NOT NULL)
	)`

const deleteRepeatsSQL = `DELETE FROM staged_rows WHERE row_index IN (SELECT row_index FROM repeated_rows)`

// dropRepeatedRows leaves at most one staged row per key, and records an error for each conflict.
func (j *job) dropRepeatedRows(ctx context.Context) error {
	var pairs []string
	for index, target := range j.storedColumns {
		if !target.isKey {
			pairs = append(pairs, fmt.Sprintf("(%d, later.%[2]s::text, earlier.%[2]s::text)", index, target.sqlName))
		}
	}
	result, err := j.transaction.Exec(ctx,
		fmt.Sprintf(findRepeatsSQL, strings.Join(j.listKeyNames(), ", "), strings.Join(pairs, ", ")))
	if err != nil || result.RowsAffected() == 0 {
		return err
	}
	if _, err := j.transaction.Exec(ctx, `ANALYZE repeated_rows`); err != nil {
		return err
	}
	if !j.dataset.keepsFirstRow {
		if err := j.reportConflicts(ctx); err != nil {
			return err
		}
		if result, err = j.transaction.Exec(ctx, deleteConflictsSQL); err != nil {
			return err
		}
		j.summary.Invalid += result.RowsAffected()
		j.stagedCount -= result.RowsAffected()
	}
	if result, err = j.transaction.Exec(ctx, deleteRepeatsSQL); err != nil {
		return err
	}
	j.summary.Repeated = result.RowsAffected()
	j.stagedCount -= result.RowsAffected()
	return nil
}

func (j *job) reportConflicts(ctx context.Context) error {
	rows, err := j.transaction.Query(ctx, listConflictsSQL, maxReportedErrors+1)
	if err != nil {
		return err
	}
	var keyNames []string
	for _, target := range j.storedColumns {
		if target.isKey {
			keyNames = append(keyNames, target.name)
		}
	}
	var line, firstLine, columnIndex int
	var value, firstValue string
	_, err = pgx.ForEachRow(rows, []any{&line, &firstLine, &columnIndex, &value, &firstValue}, func() error {
		target := j.storedColumns[columnIndex]
		j.addCellError(line, target, value, fmt.Sprintf("conflicts with %s, which has the same %s but the value %s",
			j.formatLine(firstLine), strings.Join(keyNames, " and "), quoteValue(target, firstValue)))
		return nil
	})
	return err
}
