package cache

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func storeValue(t *testing.T, c *Cache[string], key string, sizeBytes int64) {
	t.Helper()
	_, err := c.GetOrLoad(t.Context(), key, func() (Entry[string], error) {
		return Entry[string]{Value: key, SizeBytes: sizeBytes, ExpiresAt: c.now().Add(time.Minute)}, nil
	})
	require.NoError(t, err)
}

func hasKey(c *Cache[string], key string) bool {
	_, isFound := c.Get(key)
	return isFound
}

func TestEntryExpires(t *testing.T) {
	now := time.Now()
	c := New[string](10_000, func() time.Time { return now })
	storeValue(t, c, "a", 1)
	require.True(t, hasKey(c, "a"))

	now = now.Add(time.Minute)

	require.False(t, hasKey(c, "a"))
}

func TestLeastRecentlyUsedEntryIsEvictedAtTheSizeLimit(t *testing.T) {
	c := New[string](10_000, time.Now)
	storeValue(t, c, "a", 4_000)
	storeValue(t, c, "b", 4_000)
	c.Get("a")

	storeValue(t, c, "c", 4_000)

	require.True(t, hasKey(c, "a"))
	require.False(t, hasKey(c, "b"))
	require.LessOrEqual(t, c.GetSizeBytes(), int64(10_000))
}

func TestOversizedEntryEvictsNothing(t *testing.T) {
	c := New[string](10_000, time.Now)
	storeValue(t, c, "small", 1)

	storeValue(t, c, "large", 20_000)

	require.True(t, hasKey(c, "small"))
	require.False(t, hasKey(c, "large"))
}

func TestErrorIsNotStored(t *testing.T) {
	c := New[string](10_000, time.Now)
	loadErr := errors.New("load failed")

	_, err := c.GetOrLoad(t.Context(), "a", func() (Entry[string], error) {
		return Entry[string]{ExpiresAt: time.Now().Add(time.Minute)}, loadErr
	})

	require.ErrorIs(t, err, loadErr)
	require.False(t, hasKey(c, "a"))
}

func TestPanicInALoadIsReturnedAsAnError(t *testing.T) {
	c := New[string](10_000, time.Now)

	_, err := c.GetOrLoad(t.Context(), "a", func() (Entry[string], error) { panic("index out of range") })

	require.ErrorContains(t, err, "load panicked: index out of range")
}

func TestConcurrentCallersShareALoadThatOutlivesTheFirstOfThem(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		c := New[string](10_000, time.Now)
		loadCount := 0
		load := func() (Entry[string], error) {
			loadCount++
			time.Sleep(time.Minute)
			return Entry[string]{Value: "loaded"}, nil
		}
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()
		_, firstErr := c.GetOrLoad(ctx, "a", load)

		value, secondErr := c.GetOrLoad(t.Context(), "a", load)

		require.ErrorIs(t, firstErr, context.DeadlineExceeded)
		require.NoError(t, secondErr)
		require.Equal(t, "loaded", value)
		require.Equal(t, 1, loadCount)
	})
}

func TestReloadKeepsTheStoredValueUntilItsLoadEnds(t *testing.T) {
	c := New[string](10_000, time.Now)
	storeValue(t, c, "a", 1)
	var valueDuringLoad string

	_, err := c.Reload(t.Context(), "a", func() (Entry[string], error) {
		valueDuringLoad, _ = c.Get("a")
		return Entry[string]{Value: "new", ExpiresAt: time.Now().Add(time.Minute)}, nil
	})

	require.NoError(t, err)
	valueAfterLoad, _ := c.Get("a")
	require.Equal(t, []string{"a", "new"}, []string{valueDuringLoad, valueAfterLoad})
}

func TestRemoveExpiredFreesOnlyExpiredEntries(t *testing.T) {
	now := time.Now()
	c := New[string](10_000, func() time.Time { return now })
	storeValue(t, c, "a", 4_000)
	now = now.Add(30 * time.Second)
	storeValue(t, c, "b", 1)
	now = now.Add(30 * time.Second)

	c.RemoveExpired()

	require.True(t, hasKey(c, "b"))
	require.Less(t, c.GetSizeBytes(), int64(4_000))
}
