// Package catalog holds the public road conditions: an in-memory snapshot for lists and search, and the queries for
// one point's detail.
package catalog

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"kilopost/internal/store"
)

const (
	minReloadInterval = time.Second
	// The timer covers what sends no notification, such as the end of a traffic hour.
	maxReloadInterval = 30 * time.Second
	reloadTimeout     = 30 * time.Second
)

var sourceTables = []string{
	"provinces", "roads", "points", "traffic_readings", "flood_readings", "air_readings", "sign_readings",
}

// Catalog keeps a Snapshot current. It is safe for concurrent use.
type Catalog struct {
	pool    *pgxpool.Pool
	queries *store.Queries
	now     func() time.Time

	snapshot       atomic.Pointer[Snapshot]
	reloadMutex    sync.Mutex
	reloadRequests chan struct{}
}

// New returns a Catalog that has no snapshot until its first reload.
func New(pool *pgxpool.Pool, now func() time.Time) *Catalog {
	return &Catalog{pool: pool, queries: store.New(pool), now: now, reloadRequests: make(chan struct{}, 1)}
}

// IsSourceTable reports whether a change to table can change the snapshot.
func IsSourceTable(table string) bool {
	return slices.Contains(sourceTables, table)
}

// GetSnapshot returns the newest snapshot, or nil before the first.
func (c *Catalog) GetSnapshot() *Snapshot {
	return c.snapshot.Load()
}

// RequestReload asks Run for a reload. It never blocks.
func (c *Catalog) RequestReload() {
	select {
	case c.reloadRequests <- struct{}{}:
	default:
	}
}

// Run reloads on request, at most once a second, and on a timer, until ctx ends. It retries a failed reload.
func (c *Catalog) Run(ctx context.Context, logger *slog.Logger) {
	isFailing := false
	for ctx.Err() == nil {
		nextAllowed := time.After(minReloadInterval)
		err := c.Reload(ctx)
		if err != nil {
			c.RequestReload()
		}
		if err != nil && !isFailing && ctx.Err() == nil {
			logger.Warn("snapshot reload failed", "error", err)
		} else if err == nil && isFailing {
			logger.Info("snapshot reload recovered")
		}
		isFailing = err != nil

		select {
		case <-ctx.Done():
		case <-nextAllowed:
		}
		select {
		case <-ctx.Done():
		case <-c.reloadRequests:
		case <-time.After(maxReloadInterval - minReloadInterval):
		}
	}
}

// Reload replaces the snapshot. After an error the previous one stays in use.
func (c *Catalog) Reload(ctx context.Context) error {
	c.reloadMutex.Lock()
	defer c.reloadMutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, reloadTimeout)
	defer cancel()

	now := c.now()
	previous := cmp.Or(c.snapshot.Load(), &Snapshot{inventory: &inventory{}})
	var points *inventory
	var readings []reading
	err := store.ReadCatalog(ctx, c.pool, func(queries *store.Queries) (err error) {
		if points, err = loadChangedInventory(ctx, queries, previous.inventory); err != nil {
			return err
		}
		readings, err = loadLatestReadings(ctx, queries, points.monitoredIDs, now)
		return err
	})
	if err != nil {
		return fmt.Errorf("load snapshot: %w", err)
	}
	snapshot, err := newSnapshot(points, readings, now, previous)
	if err != nil {
		return fmt.Errorf("encode snapshot: %w", err)
	}
	snapshot.Version = previous.Version + 1
	c.snapshot.Store(snapshot)
	return nil
}

// UpdateBaselines brings the cache of usual peaks up to date. It changes no result, only the time that a reload takes.
func (c *Catalog) UpdateBaselines(ctx context.Context) error {
	return store.RunJob(ctx, c.pool, "baselines", func(queries *store.Queries) error {
		if err := queries.DeleteInvalidBaselines(ctx); err != nil {
			return err
		}
		return queries.UpdateBaselines(ctx, c.now())
	})
}
