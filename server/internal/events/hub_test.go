package events

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

// subscribeIdle returns a subscription with nothing pending.
func subscribeIdle(hub *Hub, sessionID string, areaCodes ...string) *Subscription {
	subscription := hub.Subscribe(sessionID, areaCodes)
	<-subscription.Ready()
	subscription.TakeAccessCheck()
	subscription.TakeChangeKinds()
	return subscription
}

func TestSubscriptionStartsWithEverythingPending(t *testing.T) {
	subscription := NewHub().Subscribe("s1", nil)

	require.Len(t, subscription.Ready(), 1)
	require.True(t, subscription.TakeAccessCheck())
	require.Equal(t, []contract.ChangeKind{contract.ChangeKindAll}, subscription.TakeChangeKinds())
}

func TestPublishReachesOnlyTheChangedArea(t *testing.T) {
	hub := NewHub()
	inside, outside := subscribeIdle(hub, "s1", "A1", "A2"), subscribeIdle(hub, "s2", "A3")

	hub.Publish(Change{Table: "camera_alerts", Scope: "A2"})

	require.Equal(t, []contract.ChangeKind{contract.ChangeKindAlerts}, inside.TakeChangeKinds())
	require.Empty(t, outside.Ready())
}

func TestPublishWithWildcardScopeReachesEveryArea(t *testing.T) {
	hub := NewHub()
	subscription := subscribeIdle(hub, "s1", "A1")

	hub.Publish(Change{Table: "equipment", Scope: Wildcard})

	require.Equal(t, []contract.ChangeKind{contract.ChangeKindEquipment}, subscription.TakeChangeKinds())
}

func TestPublishIgnoresPublicTables(t *testing.T) {
	hub := NewHub()
	subscription := subscribeIdle(hub, "s1", "A1")

	hub.Publish(Change{Table: "flood_readings", Scope: Wildcard})

	require.Empty(t, subscription.Ready())
}

func TestSubscriberThatNeverReadsBlocksNobodyAndLosesNoKind(t *testing.T) {
	hub := NewHub()
	stalled := subscribeIdle(hub, "s1", "A1")

	for range 10_000 {
		hub.Publish(Change{Table: "cameras", Scope: "A1"})
	}
	hub.Publish(Change{Table: "site_stats", Scope: "A1"})

	require.Equal(t, []contract.ChangeKind{contract.ChangeKindCameras, contract.ChangeKindStats}, stalled.TakeChangeKinds())
}

func TestSessionChangeRequestsAnAccessCheckOfThatSessionOnly(t *testing.T) {
	hub := NewHub()
	revoked, other := subscribeIdle(hub, "s1", "A1"), subscribeIdle(hub, "s2", "A1")

	hub.Publish(Change{Table: "sessions", Scope: "s1"})

	require.True(t, revoked.TakeAccessCheck())
	require.False(t, other.TakeAccessCheck())
}

func TestListenerReconnectRequestsAnAccessCheck(t *testing.T) {
	hub := NewHub()
	subscription := subscribeIdle(hub, "s1", "A1")

	hub.Publish(changeOfEverything)

	require.True(t, subscription.TakeAccessCheck())
}

func TestClosedSubscriptionReceivesNothing(t *testing.T) {
	hub := NewHub()
	subscription := subscribeIdle(hub, "s1", "A1")
	subscription.Close()

	hub.Publish(changeOfEverything)

	require.Empty(t, subscription.Ready())
}

func TestGetRevisionIncreasesOnlyForTheGivenKindsAndReconnects(t *testing.T) {
	hub := NewHub()

	hub.Publish(Change{Table: "site_stats", Scope: "A1"})
	hub.Publish(Change{Table: "cameras", Scope: "A1"})
	hub.Publish(changeOfEverything)

	require.EqualValues(t, 2, hub.GetRevision(ChangeFilter{Kinds: []contract.ChangeKind{contract.ChangeKindCameras, contract.ChangeKindSites}}))
}

func TestGetRevisionOfAnAreaIgnoresOtherAreas(t *testing.T) {
	hub := NewHub()

	for _, scope := range []string{"A1", "A2", Wildcard} {
		hub.Publish(Change{Table: "cameras", Scope: scope})
	}

	filter := ChangeFilter{Kinds: []contract.ChangeKind{contract.ChangeKindCameras}, AreaCodes: []string{"A1"}}
	require.EqualValues(t, 2, hub.GetRevision(filter))
}
