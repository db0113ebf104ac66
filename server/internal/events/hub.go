package events

import (
	"maps"
	"slices"
	"sync"

	"kilopost/internal/contract"
)

var changeKindsByTable = map[string]contract.ChangeKind{
	Wildcard:        contract.ChangeKindAll,
	"roads":         contract.ChangeKindSites,
	"sites":         contract.ChangeKindSites,
	"equipment":     contract.ChangeKindEquipment,
	"cameras":       contract.ChangeKindCameras,
	"camera_alerts": contract.ChangeKindAlerts,
	"site_stats":    contract.ChangeKindStats,
}

// Hub distributes changes to subscriptions. A subscription holds a set of pending kinds rather than a queue, so a
// slow subscriber uses bounded memory, loses nothing and never blocks Publish.
type Hub struct {
	closed    chan struct{}
	closeOnce sync.Once

	// mutex also guards the mutable fields of each Subscription.
	mutex         sync.Mutex
	subscriptions map[*Subscription]struct{}
	revisions     map[revisionKey]uint64
}

// revisionKey names a count of changes. Its scope is an area code, Wildcard, or anyScope.
type revisionKey struct {
	kind  contract.ChangeKind
	scope string
}

// anyScope counts the changes of every scope. An area code is never empty.
const anyScope = ""

// ChangeFilter selects the changes of some kinds that concern some areas. Without AreaCodes, it covers every area.
type ChangeFilter struct {
	Kinds     []contract.ChangeKind
	AreaCodes []string
}

// Subscription collects the changes that concern one session.
type Subscription struct {
	hub       *Hub
	sessionID string
	ready     chan struct{}

	areaCodes        []string
	pendingKinds     map[contract.ChangeKind]struct{}
	needsAccessCheck bool
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{
		closed:        make(chan struct{}),
		subscriptions: map[*Subscription]struct{}{},
		revisions:     map[revisionKey]uint64{},
	}
}

// Publish records change in each subscription that it concerns.
func (h *Hub) Publish(change Change) {
	kind, isDataChange := changeKindsByTable[change.Table]
	isAccessChange := change.Table == Wildcard || change.Table == "accounts" || change.Table == "sessions"
	if !isDataChange && !isAccessChange {
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()

	if isDataChange {
		h.revisions[revisionKey{kind, change.Scope}]++
		h.revisions[revisionKey{kind, anyScope}]++
	}
	for subscription := range h.subscriptions {
		if isDataChange && (change.Scope == Wildcard || slices.Contains(subscription.areaCodes, change.Scope)) {
			subscription.pendingKinds[kind] = struct{}{}
			subscription.signalReady()
		}
		if isAccessChange && (change.Scope == Wildcard || change.Scope == subscription.sessionID) {
			subscription.needsAccessCheck = true
			subscription.signalReady()
		}
	}
}

// GetRevision returns a number that increases with each change that filter selects. It increases before a subscriber
// sees the change, so a cache keyed by it never answers the resulting refetch with older data.
func (h *Hub) GetRevision(filter ChangeFilter) uint64 {
	scopes := []string{anyScope}
	if len(filter.AreaCodes) > 0 {
		scopes = append([]string{Wildcard}, filter.AreaCodes...)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()

	revision := h.revisions[revisionKey{contract.ChangeKindAll, anyScope}]
	for _, kind := range filter.Kinds {
		for _, scope := range scopes {
			revision += h.revisions[revisionKey{kind, scope}]
		}
	}
	return revision
}

// Close tells every subscriber to stop, through Done.
func (h *Hub) Close() {
	h.closeOnce.Do(func() { close(h.closed) })
}

// Done returns a channel that Close closes.
func (h *Hub) Done() <-chan struct{} {
	return h.closed
}

// Subscribe starts a subscription, which the caller must Close. Earlier changes are unknown, including a revocation
// since the caller authenticated, so it starts with kind "all" and an access check pending.
func (h *Hub) Subscribe(sessionID string, areaCodes []string) *Subscription {
	subscription := &Subscription{
		hub:              h,
		sessionID:        sessionID,
		ready:            make(chan struct{}, 1),
		areaCodes:        areaCodes,
		pendingKinds:     map[contract.ChangeKind]struct{}{contract.ChangeKindAll: {}},
		needsAccessCheck: true,
	}
	subscription.signalReady()

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	return subscription
}

// Ready returns a channel that receives a value when a kind or an access check becomes pending.
func (s *Subscription) Ready() <-chan struct{} {
	return s.ready
}

// TakeAccessCheck reports whether the session or its account may have changed since the previous call.
func (s *Subscription) TakeAccessCheck() bool {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()

	needsAccessCheck := s.needsAccessCheck
	s.needsAccessCheck = false
	return needsAccessCheck
}

// RequestAccessCheck makes an access check pending again, after one that could not be completed.
func (s *Subscription) RequestAccessCheck() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()

	s.needsAccessCheck = true
	s.signalReady()
}

// TakeChangeKinds returns and clears the pending kinds. Kind "all" replaces the others.
func (s *Subscription) TakeChangeKinds() []contract.ChangeKind {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	defer clear(s.pendingKinds)

	if _, hasAll := s.pendingKinds[contract.ChangeKindAll]; hasAll {
		return []contract.ChangeKind{contract.ChangeKindAll}
	}
	return slices.Sorted(maps.Keys(s.pendingKinds))
}

// SetAreaCodes replaces the subscribed areas. If they differ, kind "all" becomes pending.
func (s *Subscription) SetAreaCodes(areaCodes []string) {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()

	if !slices.Equal(s.areaCodes, areaCodes) {
		s.areaCodes = areaCodes
		s.pendingKinds[contract.ChangeKindAll] = struct{}{}
		s.signalReady()
	}
}

// Close removes the subscription from its hub.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	delete(s.hub.subscriptions, s)
}

func (s *Subscription) signalReady() {
	select {
	case s.ready <- struct{}{}:
	default:
	}
}
