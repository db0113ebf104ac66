package api

import (
	"context"
	"net/http"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"kilopost/internal/cache"
	"kilopost/internal/catalog"
)

const (
	maxResponseCacheBytes = 16 << 20
	maxCachedQueryBytes   = 1024
	// responseHeaderBytes approximates the memory of a stored response's headers.
	responseHeaderBytes = 768
	// responseCacheLifetime only frees memory; the snapshot version decides whether an entry is current.
	responseCacheLifetime = 10 * time.Minute
	// rebuildGracePeriod bounds how long after a reload the previous snapshot's response may still be sent.
	rebuildGracePeriod = 2 * time.Second
)

type snapshotResponse struct {
	*bufferedResponse
	snapshotVersion uint64
	isRebuilding    *atomic.Bool
}

// isUsable reports whether the response may be sent while snapshot is the newest. Just after a reload, the first caller
// gets false and rebuilds the response, and the others get the previous snapshot's meanwhile, so that they do not wait.
func (r snapshotResponse) isUsable(snapshot *catalog.Snapshot, now func() time.Time) bool {
	if r.snapshotVersion+1 == snapshot.Version && now().Sub(snapshot.LoadedAt) < rebuildGracePeriod {
		return r.isRebuilding.Swap(true)
	}
	return r.snapshotVersion >= snapshot.Version
}

// cacheSharedResponses encodes and compresses the snapshot responses that many users share only once.
func (s *Server) cacheSharedResponses(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		snapshot := s.catalog.GetSnapshot()
		if snapshot == nil || !isSharedRequest(r) {
			next.ServeHTTP(w, r)
			return
		}
		key := strconv.FormatBool(isGzipAccepted(r)) + r.URL.Path + "?" + r.URL.RawQuery
		stored, isStored := s.responseCache.Get(key)
		if isStored && stored.isUsable(snapshot, s.now) {
			s.metrics.cacheHits.Inc()
			stored.writeTo(w, r)
			return
		}

		response, err := s.responseCache.Reload(r.Context(), key, func() (cache.Entry[snapshotResponse], error) {
			built, err := buildSharedResponse(next, r, stored.bufferedResponse)
			return cache.Entry[snapshotResponse]{
				Value:     snapshotResponse{built, snapshot.Version, &atomic.Bool{}},
				SizeBytes: int64(cap(built.body) + responseHeaderBytes),
				ExpiresAt: s.now().Add(responseCacheLifetime),
			}, err
		})
		// errUncacheableResponse comes with its response. Any other error has none.
		if response.bufferedResponse == nil {
			s.writeError(w, r, err)
			return
		}
		response.writeTo(w, r)
	})
}

// isSharedRequest leaves out lists of ids, which differ for each user and would evict everything else.
func isSharedRequest(r *http.Request) bool {
	isSharedPath := r.URL.Path == "/overview" || r.URL.Path == "/points" && !strings.Contains(r.URL.RawQuery, "ids=")
	return isSharedPath && r.Method == http.MethodGet && r.URL.RawPath == "" && len(r.URL.RawQuery) <= maxCachedQueryBytes
}

// buildSharedResponse returns previous, which may be nil, when the content is still the same. A new reading changes
// few responses, so most are not compressed again.
func buildSharedResponse(handler http.Handler, r *http.Request, previous *bufferedResponse) (*bufferedResponse, error) {
	// Other clients wait for this response, so it must not depend on this client's headers or connection.
	unconditional := r.WithContext(context.WithoutCancel(r.Context()))
	unconditional.Header = http.Header{}
	response := recordResponse(handler, unconditional)
	switch {
	case response.status != http.StatusOK:
		return response, errUncacheableResponse
	case previous != nil && previous.header.Get("Etag") == response.header.Get("Etag"):
		return previous, nil
	case isGzipAccepted(r):
		response.compressBody(cachedCompressor)
	}
	return response, nil
}
