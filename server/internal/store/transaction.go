package store

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const beginTimeout = 5 * time.Second

// The tables are locked before the first query fixes the snapshot: TRUNCATE is not MVCC-safe, so a table truncated
// after that point would read as empty. lock_timeout is below PostgreSQL's default deadlock_timeout, so that this
// reader times out before a writer is chosen as a deadlock victim.
const beginCatalogRead = `
BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
SET LOCAL lock_timeout = '500ms';
SET LOCAL idle_in_transaction_session_timeout = '30s';
LOCK TABLE provinces, roads, points, traffic_readings, flood_readings, air_readings, sign_readings,
    traffic_baselines, traffic_baseline_invalidations IN ACCESS SHARE MODE`

const beginJob = `
BEGIN ISOLATION LEVEL READ COMMITTED;
SET LOCAL lock_timeout = '500ms';
SET LOCAL idle_in_transaction_session_timeout = '30s'`

// ReadCatalog runs read on one consistent view of the public tables.
func ReadCatalog(ctx context.Context, pool *pgxpool.Pool, read func(*Queries) error) error {
	return runTransaction(ctx, pool, beginCatalogRead, read)
}

// RunJob runs job in a transaction, unless another instance is running the job of that name.
func RunJob(ctx context.Context, pool *pgxpool.Pool, name string, job func(*Queries) error) error {
	return runTransaction(ctx, pool, beginJob, func(queries *Queries) error {
		isLocked, err := queries.TryLockJob(ctx, name)
		if err != nil || !isLocked {
			return err
		}
		return job(queries)
	})
}

func runTransaction(ctx context.Context, pool *pgxpool.Pool, beginQuery string, action func(*Queries) error) error {
	beginCtx, cancel := context.WithTimeout(ctx, beginTimeout)
	defer cancel()
	transaction, err := pool.BeginTx(beginCtx, pgx.TxOptions{BeginQuery: beginQuery})
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	// Rollback does nothing after Commit, and closes the connection when it fails.
	defer func() { _ = transaction.Rollback(ctx) }()
	if err := action(New(transaction)); err != nil {
		return err
	}
	return transaction.Commit(ctx)
}
