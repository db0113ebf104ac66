package media

import (
	"context"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func newFileEntry(sizeBytes int, expiresAt time.Time) cacheEntry {
	return cacheEntry{file: Response{Body: make([]byte, sizeBytes)}, expiresAt: expiresAt}
}

func TestCacheEvictsOldestEntriesAtItsBound(t *testing.T) {
	t.Parallel()
	const maxBytes = 10_000
	cache, err := newFetchCache(maxBytes, time.Now)
	require.NoError(t, err)

	for index := range 100 {
		cache.setEntry(strconv.Itoa(index), newFileEntry(1000, time.Now().Add(time.Hour)))
		require.LessOrEqual(t, cache.getSizeBytes(), int64(maxBytes))
	}

	_, hasOldest := cache.getEntry("0")
	_, hasNewest := cache.getEntry("99")
	require.False(t, hasOldest)
	require.True(t, hasNewest)
}

func TestCacheReleasesExpiredEntriesOnTheNextWrite(t *testing.T) {
	t.Parallel()
	now := time.Now()
	cache, err := newFetchCache(1<<20, func() time.Time { return now })
	require.NoError(t, err)
	cache.setEntry("old", newFileEntry(100_000, now.Add(time.Minute)))

	now = now.Add(time.Minute)
	entry := newFileEntry(10, now.Add(time.Minute))
	cache.setEntry("new", entry)

	require.Equal(t, getEntrySize("new", entry), cache.getSizeBytes())
}

func TestCacheFinishesALoadAfterItsFirstCallerLeaves(t *testing.T) {
	t.Parallel()
	cache, err := newFetchCache(1<<20, time.Now)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	release := make(chan struct{})

	_, err = cache.getOrLoad(ctx, "segment", func() cacheEntry {
		cancel()
		<-release
		return newFileEntry(7, time.Now().Add(time.Hour))
	})
	require.ErrorIs(t, err, context.Canceled)
	close(release)

	entry, err := cache.getOrLoad(t.Context(), "segment", func() cacheEntry { return cacheEntry{} })
	require.NoError(t, err)
	require.Len(t, entry.file.Body, 7)
}
