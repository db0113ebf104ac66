package api

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/events"
)

func TestSessionsOfOneAccountGetTheirOwnMediaTokens(t *testing.T) {
	server, phone := newStaffTestServer(t)
	tablet := server.logIn(t, "engineer")

	require.NotEqual(t, getFirstMediaToken(t, server, phone), getFirstMediaToken(t, server, tablet))
}

func TestStaffListExpiresWithoutANotification(t *testing.T) {
	server, session := newStaffTestServer(t)
	getStaffIDs(t, server, session, "/sites")
	server.database.Exec(t, "ALTER TABLE sites DISABLE TRIGGER USER; UPDATE sites SET removed_at = now()")
	require.Len(t, getStaffIDs(t, server, session, "/sites"), 1)

	server.clock.Advance(staffCacheLifetime)

	require.Empty(t, getStaffIDs(t, server, session, "/sites"))
}

func TestRevisionCacheDoesNotShareALoadThatStartedBeforeAChange(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := events.NewHub()
		values := newRevisionCache[uint64](1<<20, hub, time.Now)
		changes := events.ChangeFilter{Kinds: cameraListKinds}
		loadRevision := func(context.Context) (uint64, int, error) {
			revision := hub.GetRevision(changes)
			time.Sleep(time.Second)
			return revision, 8, nil
		}
		go func() { _, _ = values.getOrLoad(t.Context(), "key", changes, loadRevision) }()
		synctest.Wait()
		hub.Publish(events.Change{Table: "cameras", Scope: "A1"})

		revision, err := values.getOrLoad(t.Context(), "key", changes, loadRevision)

		require.NoError(t, err)
		require.EqualValues(t, 1, revision)
	})
}
