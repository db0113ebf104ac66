package api

import (
	"context"
	"time"

	"kilopost/internal/cache"
	"kilopost/internal/events"
)

// revisionCache holds one value per key, until the hub reports a change of the data that it was loaded from.
type revisionCache[V any] struct {
	hub     *events.Hub
	now     func() time.Time
	entries *cache.Cache[revisionedValue[V]]
}

type revisionedValue[V any] struct {
	value    V
	revision uint64
}

func newRevisionCache[V any](maxBytes int64, hub *events.Hub, now func() time.Time) *revisionCache[V] {
	return &revisionCache[V]{hub: hub, now: now, entries: cache.New[revisionedValue[V]](maxBytes, now)}
}

// getOrLoad returns a value that includes every one of changes that the hub has reported before this call.
// Concurrent callers share one load, so its context has the values of ctx but a deadline of its own.
func (c *revisionCache[V]) getOrLoad(
	ctx context.Context, key string, changes events.ChangeFilter, load func(context.Context) (value V, sizeBytes int, err error),
) (V, error) {
	minRevision := c.hub.GetRevision(changes)
	for {
		stored, err := c.entries.GetOrLoad(ctx, key, func() (cache.Entry[revisionedValue[V]], error) {
			loadCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
			defer cancel()
			revision := c.hub.GetRevision(changes)
			value, sizeBytes, err := load(loadCtx)
			return cache.Entry[revisionedValue[V]]{
				Value:     revisionedValue[V]{value: value, revision: revision},
				SizeBytes: int64(sizeBytes),
				ExpiresAt: c.now().Add(staffCacheLifetime),
			}, err
		})
		if err != nil || stored.revision >= minRevision {
			return stored.value, err
		}
		c.entries.Remove(key)
	}
}
