package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// maxUnguardedRemovals is the number of rows that --replace may remove whatever share of their group they are.
const maxUnguardedRemovals = 10

// Every name in these statements comes from the dataset definitions, never from the file.
const (
	updateChangedSQL = `
		UPDATE %[1]s AS stored SET (%[2]s) = ROW(%[3]s) FROM staged_rows AS staged
		WHERE %[4]s AND ROW(%[5]s) IS DISTINCT FROM ROW(%[3]s)`
	insertNewSQL = `INSERT INTO %s (%s) SELECT %s FROM staged_rows AS staged ON CONFLICT (%s) DO NOTHING`

	findMassRemovalsSQL = `
		SELECT %[2]s AS scope, count(*) - count(staged.row_index), count(*)
		FROM %[1]s AS stored LEFT JOIN staged_rows AS staged ON %[3]s WHERE %[4]s GROUP BY 1
		HAVING count(*) - count(staged.row_index) > greatest($1, count(*) / 2) ORDER BY 1`
)

// mergeRows updates the stored rows that differ, then inserts the new ones. It leaves unchanged rows unwritten, and
// does not name the columns that the file lacks, so they keep their values.
func (j *job) mergeRows(ctx context.Context) error {
	var insertValues, updateNames, updateValues, storedValues []string
	addUpdate := func(name, value string) {
		updateNames = append(updateNames, name)
		updateValues = append(updateValues, value)
		storedValues = append(storedValues, "stored."+name)
	}
	for _, target := range j.storedColumns {
		insertValues = append(insertValues, cmp.Or(target.insertSQL, "staged."+target.sqlName))
		if !target.isKey {
			addUpdate(target.sqlName, cmp.Or(target.updateSQL, "staged."+target.sqlName))
		}
	}
	if j.dataset.scopeColumn != "" {
		addUpdate("removed_at", "NULL::timestamptz")
	}

	changed, err := j.transaction.Exec(ctx, fmt.Sprintf(updateChangedSQL, j.dataset.table,
		strings.Join(updateNames, ", "), strings.Join(updateValues, ", "), j.buildKeyCondition(), strings.Join(storedValues, ", ")))
	if err != nil {
		return fmt.Errorf("update %s: %w", j.dataset.table, err)
	}
	added, err := j.transaction.Exec(ctx, fmt.Sprintf(insertNewSQL, j.dataset.table,
		strings.Join(listSQLNames(j.storedColumns), ", "), strings.Join(insertValues, ", "), strings.Join(j.listKeyNames(), ", ")))
	if err != nil {
		return fmt.Errorf("insert into %s: %w", j.dataset.table, err)
	}
	j.summary.Changed = changed.RowsAffected()
	j.summary.Added = added.RowsAffected()
	j.summary.Unchanged = j.stagedCount - j.summary.Changed - j.summary.Added
	return nil
}

// removeAbsentRows removes the stored rows, within the file's scope, whose keys the file lacks.
func (j *job) removeAbsentRows(ctx context.Context) error {
	if j.stagedCount == 0 {
		return errors.New("--replace refuses a file without rows")
	}
	statement := fmt.Sprintf("DELETE FROM %s AS stored", j.dataset.table)
	scopeLabel, scopeCondition := "'the table'::text", "true"
	if name := j.dataset.scopeColumn; name != "" {
		statement = fmt.Sprintf("UPDATE %s AS stored SET removed_at = now()", j.dataset.table)
		scopeLabel = fmt.Sprintf("'%s ' || stored.%s", strings.ReplaceAll(name, "_", " "), name)
		scopeCondition = fmt.Sprintf("stored.removed_at IS NULL AND stored.%[1]s IN (SELECT %[1]s FROM staged_rows)", name)
	}
	if !j.options.Force && !j.dataset.allowsMassRemoval {
		if err := j.refuseMassRemoval(ctx, scopeLabel, scopeCondition); err != nil {
			return err
		}
	}
	removed, err := j.transaction.Exec(ctx, fmt.Sprintf("%s WHERE %s AND NOT EXISTS (SELECT FROM staged_rows AS staged WHERE %s)",
		statement, scopeCondition, j.buildKeyCondition()))
	if err != nil {
		return fmt.Errorf("remove rows from %s: %w", j.dataset.table, err)
	}
	j.summary.Removed = removed.RowsAffected()
	return nil
}

func (j *job) refuseMassRemoval(ctx context.Context, scopeLabel, scopeCondition string) error {
	rows, err := j.transaction.Query(ctx,
		fmt.Sprintf(findMassRemovalsSQL, j.dataset.table, scopeLabel, j.buildKeyCondition(), scopeCondition), maxUnguardedRemovals)
	if err != nil {
		return fmt.Errorf("count the rows to remove: %w", err)
	}
	var refusals []error
	var scope string
	var removalCount, storedCount int64
	_, err = pgx.ForEachRow(rows, []any{&scope, &removalCount, &storedCount}, func() error {
		refusals = append(refusals, fmt.Errorf("--replace would remove %d of the %d rows of %s; pass --force if the file is complete",
			removalCount, storedCount, scope))
		return nil
	})
	if err != nil {
		return fmt.Errorf("count the rows to remove: %w", err)
	}
	return errors.Join(refusals...)
}

func (j *job) listKeyNames() []string {
	var names []string
	for _, target := range j.storedColumns {
		if target.isKey {
			names = append(names, target.sqlName)
		}
	}
	return names
}

func (j *job) buildKeyCondition() string {
	var conditions []string
	for _, name := range j.listKeyNames() {
		conditions = append(conditions, fmt.Sprintf("stored.%[1]s = staged.%[1]s", name))
	}
	return strings.Join(conditions, " AND ")
}
