package importer

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

var usernameColumn = column{name: "username", sqlName: "username", parse: newTextParser(254)}

// A username's owner is an earlier row of the file or, unless --replace ($1) removes it, an account that the file lacks.
const listUsernameConflictsSQL = `
	SELECT staged.line, staged.username, 'line ' || other.line
	FROM staged_rows AS staged
	JOIN (SELECT lower(username) AS username, min(line) AS line FROM staged_rows GROUP BY 1) AS other
		ON other.username = lower(staged.username) AND other.line < staged.line
	UNION ALL
	SELECT staged.line, staged.username, 'stored account ' || stored.id
	FROM staged_rows AS staged JOIN accounts AS stored ON lower(stored.username) = lower(staged.username)
	WHERE NOT $1 AND stored.id NOT IN (SELECT id FROM staged_rows)
	ORDER BY 1 LIMIT $2`

// The unique index is checked row by row, so a name that passes from one account to another must be freed first.
const releaseUsernamesSQL = `
	UPDATE accounts AS stored SET username = gen_random_uuid()::text FROM staged_rows AS staged
	WHERE stored.id = staged.id AND lower(stored.username) <> lower(staged.username)`

// prepareUsernames records an error for each username that two accounts would share, and frees those that change.
func prepareUsernames(ctx context.Context, j *job) error {
	rows, err := j.transaction.Query(ctx, listUsernameConflictsSQL, j.options.Replace, maxReportedErrors+1)
	if err != nil {
		return fmt.Errorf("check the usernames: %w", err)
	}
	var line int
	var username, owner string
	_, err = pgx.ForEachRow(rows, []any{&line, &username, &owner}, func() error {
		j.addCellError(line, usernameColumn, username, "is already the username of "+owner+", ignoring letter case")
		return nil
	})
	if err != nil {
		return fmt.Errorf("check the usernames: %w", err)
	}
	if _, err := j.transaction.Exec(ctx, releaseUsernamesSQL); err != nil {
		return fmt.Errorf("update accounts: %w", err)
	}
	return nil
}
