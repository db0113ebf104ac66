package media

import (
	"context"
	"math"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/sync/singleflight"
)

// entryOverheadBytes approximates the bookkeeping of an entry, so that empty entries are bounded too.
const entryOverheadBytes = 256

// cacheEntry is the outcome of one upstream fetch: a playlist, a file or an error.
type cacheEntry struct {
	playlist  playlist
	file      Response
	err       error
	expiresAt time.Time
}

func getEntrySize(key string, entry cacheEntry) int64 {
	return int64(entryOverheadBytes + len(key) + len(entry.playlist.template) + cap(entry.file.Body))
}

// fetchCache shares upstream fetches, both in flight and finished, within a size bound.
type fetchCache struct {
	now      func() time.Time
	maxBytes int64
	inFlight singleflight.Group

	mutex     sync.Mutex
	entries   *simplelru.LRU[string, cacheEntry]
	sizeBytes int64
}

func newFetchCache(maxBytes int64, now func() time.Time) (*fetchCache, error) {
	cache := &fetchCache{now: now, maxBytes: maxBytes}
	var err error
	cache.entries, err = simplelru.NewLRU(math.MaxInt, func(key string, entry cacheEntry) {
		cache.sizeBytes -= getEntrySize(key, entry)
	})
	return cache, err
}

// getOrLoad returns the entry for key, calling load at most once for all concurrent callers.
// load outlives ctx, so a viewer who leaves does not fail the others.
func (c *fetchCache) getOrLoad(ctx context.Context, key string, load func() cacheEntry) (cacheEntry, error) {
	if entry, isFound := c.getEntry(key); isFound {
		return entry, entry.err
	}
	results := c.inFlight.DoChan(key, func() (any, error) {
		// Another load may have finished since the lookup above.
		entry, isFound := c.getEntry(key)
		if !isFound {
			entry = load()
			c.setEntry(key, entry)
		}
		return entry, entry.err
	})
	select {
	case result := <-results:
		return result.Val.(cacheEntry), result.Err
	case <-ctx.Done():
		return cacheEntry{}, ctx.Err()
	}
}

func (c *fetchCache) getEntry(key string) (cacheEntry, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	entry, isFound := c.entries.Get(key)
	return entry, isFound && c.now().Before(entry.expiresAt)
}

func (c *fetchCache) setEntry(key string, entry cacheEntry) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Remove(key)
	c.entries.Add(key, entry)
	c.sizeBytes += getEntrySize(key, entry)

	for {
		_, oldest, isFound := c.entries.GetOldest()
		if !isFound || (c.sizeBytes <= c.maxBytes && c.now().Before(oldest.expiresAt)) {
			return
		}
		c.entries.RemoveOldest()
	}
}

func (c *fetchCache) removeEntry(key string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Remove(key)
}

func (c *fetchCache) getSizeBytes() int64 {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.sizeBytes
}
