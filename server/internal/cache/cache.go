// Package cache is an in-memory LRU cache that is bounded by size and runs one load for concurrent misses.
package cache

import (
	"context"
	"fmt"
	"math"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/sync/singleflight"
)

// entryOverheadBytes approximates the bookkeeping of an entry, so that empty values are bounded too.
const entryOverheadBytes = 256

// Entry is a loaded value.
type Entry[V any] struct {
	Value     V
	SizeBytes int64
	ExpiresAt time.Time
}

// Cache is safe for concurrent use. Callers share its values and must not modify them.
type Cache[V any] struct {
	now      func() time.Time
	maxBytes int64
	inFlight singleflight.Group

	mutex     sync.Mutex
	entries   *simplelru.LRU[string, Entry[V]]
	sizeBytes int64
}

// New returns an empty cache that holds at most maxBytes.
func New[V any](maxBytes int64, now func() time.Time) *Cache[V] {
	c := &Cache[V]{now: now, maxBytes: maxBytes}
	// NewLRU fails only for an entry limit below 1.
	c.entries, _ = simplelru.NewLRU(math.MaxInt, func(key string, entry Entry[V]) {
		c.sizeBytes -= getEntrySize(key, entry)
	})
	return c
}

// GetOrLoad returns the value of key, calling load once for all concurrent callers. An error is not stored. load
// outlives ctx, so that a caller who leaves does not fail the others; it needs its own deadline.
func (c *Cache[V]) GetOrLoad(ctx context.Context, key string, load func() (Entry[V], error)) (V, error) {
	if value, isFound := c.Get(key); isFound {
		return value, nil
	}
	return c.shareCall(ctx, key, func() (any, error) {
		// Another load may have finished since the lookup above.
		if value, isFound := c.Get(key); isFound {
			return value, nil
		}
		return c.loadAndStore(key, load)
	})
}

// Reload is GetOrLoad for a value that is out of date. Get keeps returning that value until load replaces it.
func (c *Cache[V]) Reload(ctx context.Context, key string, load func() (Entry[V], error)) (V, error) {
	return c.shareCall(ctx, key, func() (any, error) { return c.loadAndStore(key, load) })
}

func (c *Cache[V]) loadAndStore(key string, load func() (Entry[V], error)) (V, error) {
	entry, err := runLoad(load)
	if err == nil {
		c.Set(key, entry)
	}
	return entry.Value, err
}

func (c *Cache[V]) shareCall(ctx context.Context, key string, call func() (any, error)) (V, error) {
	select {
	case result := <-c.inFlight.DoChan(key, call):
		value, _ := result.Val.(V)
		return value, result.Err
	case <-ctx.Done():
		var zero V
		return zero, ctx.Err()
	}
}

// runLoad returns a panic as an error. A load runs in a goroutine of its own, where a panic would end the process.
func runLoad[V any](load func() (Entry[V], error)) (entry Entry[V], err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("load panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return load()
}

// Get returns the value of key, unless it is absent or expired.
func (c *Cache[V]) Get(key string) (V, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	entry, isFound := c.entries.Get(key)
	return entry.Value, isFound && c.now().Before(entry.ExpiresAt)
}

// Remove deletes the entry of key.
func (c *Cache[V]) Remove(key string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Remove(key)
}

// RemoveExpired deletes every expired entry.
func (c *Cache[V]) RemoveExpired() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	now := c.now()
	for _, key := range c.entries.Keys() {
		if entry, _ := c.entries.Peek(key); !now.Before(entry.ExpiresAt) {
			c.entries.Remove(key)
		}
	}
}

// GetSizeBytes returns the total size of the stored entries.
func (c *Cache[V]) GetSizeBytes() int64 {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.sizeBytes
}

// Set stores entry under key, unless the entry alone exceeds the size limit.
func (c *Cache[V]) Set(key string, entry Entry[V]) {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	c.entries.Remove(key)
	if getEntrySize(key, entry) > c.maxBytes {
		return
	}
	c.entries.Add(key, entry)
	c.sizeBytes += getEntrySize(key, entry)
	for {
		_, oldest, isFound := c.entries.GetOldest()
		if !isFound || (c.sizeBytes <= c.maxBytes && c.now().Before(oldest.ExpiresAt)) {
			return
		}
		c.entries.RemoveOldest()
	}
}

func getEntrySize[V any](key string, entry Entry[V]) int64 {
	return entryOverheadBytes + int64(len(key)) + entry.SizeBytes
}
