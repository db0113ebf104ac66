package api

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/catalog"
)

func TestOnlyTheFirstCallerAfterAReloadRebuildsAResponse(t *testing.T) {
	response := snapshotResponse{snapshotVersion: 1, isRebuilding: &atomic.Bool{}}
	snapshot := &catalog.Snapshot{Version: 2, LoadedAt: time.Now()}
	now := func() time.Time { return snapshot.LoadedAt }

	require.False(t, response.isUsable(snapshot, now))
	require.True(t, response.isUsable(snapshot, now))
}

func TestOutdatedResponseIsNotSentDuringItsRebuild(t *testing.T) {
	now := time.Now()
	for name, snapshot := range map[string]*catalog.Snapshot{
		"after two reloads":      {Version: 3, LoadedAt: now},
		"after the grace period": {Version: 2, LoadedAt: now.Add(-rebuildGracePeriod)},
	} {
		t.Run(name, func(t *testing.T) {
			response := snapshotResponse{snapshotVersion: 1, isRebuilding: &atomic.Bool{}}
			response.isRebuilding.Store(true)

			require.False(t, response.isUsable(snapshot, func() time.Time { return now }))
		})
	}
}
