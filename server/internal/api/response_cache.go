package api

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"strings"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/sync/singleflight"
)

const (
	maxResponseCacheBytes = 16 << 20
	maxCachedQueryBytes   = 1024
	// cacheEntryOverheadBytes approximates an entry's headers and bookkeeping, so that empty lists count too.
	cacheEntryOverheadBytes = 1024
)

type cacheKey struct {
	path, query string
	isGzip      bool
}

type cacheEntry struct {
	// version identifies the data that the response was built from.
	version   uint64
	response  *bufferedResponse
	sizeBytes int
}

// responseCache holds encoded responses up to a total size, and evicts the least recently used.
type responseCache struct {
	maxBytes int
	builds   singleflight.Group

	mutex     sync.Mutex
	entries   *simplelru.LRU[cacheKey, cacheEntry]
	sizeBytes int
}

func newResponseCache(maxBytes int) *responseCache {
	cache := &responseCache{maxBytes: maxBytes}
	// The constructor fails only for an entry limit below 1.
	cache.entries, _ = simplelru.NewLRU(math.MaxInt, func(_ cacheKey, entry cacheEntry) { cache.sizeBytes -= entry.sizeBytes })
	return cache
}

// cacheSharedResponses serves the snapshot responses that many users share from the cache.
func (s *Server) cacheSharedResponses(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		snapshot := s.catalog.GetSnapshot()
		if snapshot == nil || !isSharedRequest(r) {
			next.ServeHTTP(w, r)
			return
		}
		key := cacheKey{path: r.URL.Path, query: r.URL.RawQuery, isGzip: isGzipAccepted(r)}
		response, isHit := s.responseCache.getResponse(key, snapshot.Version, func() *bufferedResponse {
			// Other clients wait for this response, so it must not depend on this client's headers or connection.
			unconditional := r.WithContext(context.WithoutCancel(r.Context()))
			unconditional.Header = http.Header{}
			return recordResponse(next, unconditional)
		})
		if isHit {
			s.metrics.cacheHits.Inc()
		}
		response.writeTo(w, r)
	})
}

// isSharedRequest leaves out lists of ids, which differ for each user and would evict everything else.
func isSharedRequest(r *http.Request) bool {
	isSharedPath := r.URL.Path == "/overview" || r.URL.Path == "/points" && !strings.Contains(r.URL.RawQuery, "ids=")
	return isSharedPath && r.Method == http.MethodGet && r.URL.RawPath == "" && len(r.URL.RawQuery) <= maxCachedQueryBytes
}

// getResponse returns the response for key as of version or later. On a miss, concurrent callers share one call of
// build, which returns an uncompressed response. Only status 200 is stored. The caller must not modify the result.
func (c *responseCache) getResponse(key cacheKey, version uint64, build func() *bufferedResponse) (response *bufferedResponse, isHit bool) {
	previous, isStored := c.findEntry(key)
	if isStored && previous.version >= version {
		return previous.response, true
	}
	isHit = true
	shared, _, _ := c.builds.Do(fmt.Sprintf("%#v %d", key, version), func() (any, error) {
		isHit = false
		built := build()
		if built.status != http.StatusOK {
			return built, nil
		}
		// A new reading changes few responses. The rest keep their compressed form.
		if etag := built.header.Get("Etag"); isStored && etag != "" && etag == previous.response.header.Get("Etag") {
			built = previous.response
		} else if key.isGzip {
			built.compressBody(cachedCompressor)
		}
		c.storeEntry(key, version, built)
		return built, nil
	})
	return shared.(*bufferedResponse), isHit
}

func (c *responseCache) findEntry(key cacheKey) (cacheEntry, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.entries.Get(key)
}

func (c *responseCache) storeEntry(key cacheKey, version uint64, response *bufferedResponse) {
	sizeBytes := cap(response.body) + len(key.query) + cacheEntryOverheadBytes
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.entries.Remove(key)
	if sizeBytes > c.maxBytes/2 {
		return
	}
	c.entries.Add(key, cacheEntry{version: version, response: response, sizeBytes: sizeBytes})
	c.sizeBytes += sizeBytes
	for c.sizeBytes > c.maxBytes {
		c.entries.RemoveOldest()
	}
}

func (c *responseCache) getSizeBytes() int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.sizeBytes
}
