package store

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
)

// As in beginCatalogRead, the locks precede the snapshot, so that a table that is being reloaded never reads as empty.
const beginDeviceRead = `
BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
SET LOCAL idle_in_transaction_session_timeout = '30s';
LOCK TABLE sites, equipment, cameras IN ACCESS SHARE MODE`

// ReadDevices runs read on one consistent view of the sites, equipment and cameras.
func ReadDevices(ctx context.Context, pool *pgxpool.Pool, read func(*Queries) error) error {
	return runTransaction(ctx, pool, beginDeviceRead, read)
}
