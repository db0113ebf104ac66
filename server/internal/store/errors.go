package store

import (
	"errors"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsConfigurationError reports whether PostgreSQL refused the role, its password, its privileges or the database
// name, which no retry can change.
func IsConfigurationError(err error) bool {
	return hasErrorCode(err,
		pgerrcode.InvalidAuthorizationSpecification,
		pgerrcode.InvalidPassword,
		pgerrcode.InsufficientPrivilege,
		pgerrcode.InvalidCatalogName,
	)
}

func hasErrorCode(err error, codes ...string) bool {
	databaseErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, databaseErr.Code)
}
