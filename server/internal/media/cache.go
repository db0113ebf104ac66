package media

import (
	"context"
	"time"

	"kilopost/internal/cache"
)

// fetchOutcome is what one upstream fetch gave: a playlist, a file or an error. Errors are cached too.
type fetchOutcome struct {
	playlist playlist
	file     Response
	err      error
}

type cacheEntry = cache.Entry[fetchOutcome]

// getOrLoad shares one call of load among all viewers, both while it runs and until its entry expires.
func (r *Relay) getOrLoad(ctx context.Context, key string, load func() cacheEntry) (fetchOutcome, error) {
	outcome, err := r.cache.GetOrLoad(ctx, key, func() (cacheEntry, error) { return load(), nil })
	if err != nil {
		return fetchOutcome{}, err
	}
	return outcome, outcome.err
}

func (r *Relay) newEntry(outcome fetchOutcome, ttl time.Duration) cacheEntry {
	sizeBytes := len(outcome.playlist.template) + cap(outcome.file.Body)
	return cacheEntry{Value: outcome, SizeBytes: int64(sizeBytes), ExpiresAt: r.now().Add(ttl)}
}

func (r *Relay) newPlaylistEntry(rewritten playlist, err error) cacheEntry {
	switch {
	case err != nil:
		return r.newEntry(fetchOutcome{err: err}, failureTTL)
	case rewritten.isMultivariant:
		return r.newEntry(fetchOutcome{playlist: rewritten}, multivariantTTL)
	default:
		return r.newEntry(fetchOutcome{playlist: rewritten}, mediaPlaylistTTL)
	}
}
