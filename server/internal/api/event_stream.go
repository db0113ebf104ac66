package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
	"kilopost/internal/events"
)

const (
	heartbeatInterval  = 15 * time.Second
	streamWriteTimeout = 10 * time.Second
	accessCheckTimeout = 3 * time.Second
	// minEventInterval merges a burst of writes into one event per kind, and so into one refetch.
	minEventInterval = 500 * time.Millisecond
	// One write to accounts makes every stream check its session. Together they must not occupy the connection pool.
	maxConcurrentAccessChecks = 2
)

// eventStream is one open response of /staff/events.
type eventStream struct {
	writer       http.ResponseWriter
	auth         *auth.Service
	accessChecks *semaphore.Weighted
	principal    auth.Principal
	subscription *events.Subscription
}

// streamStaffEvents sends change events until the client leaves, the token expires, the account loses access or the
// server shuts down.
func (s *Server) streamStaffEvents(w http.ResponseWriter, r *http.Request) {
	principal := getPrincipal(r.Context())
	subscription := s.hub.Subscribe(principal.SessionID.String(), principal.AreaCodes)
	defer subscription.Close()
	ctx, cancel := context.WithTimeout(r.Context(), principal.ExpiresAt.Sub(s.now()))
	defer cancel()

	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Accel-Buffering", "no") // nginx would buffer the stream.
	stream := &eventStream{writer: w, auth: s.auth, accessChecks: s.accessChecks, principal: principal, subscription: subscription}
	if err := stream.writeText(""); err != nil {
		return
	}

	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	// Exactly one of these two is non-nil: the stream waits either for a change or for the end of its interval.
	changeReady, intervalElapsed := subscription.Ready(), (<-chan time.Time)(nil)
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-s.hub.Done():
			return
		case <-heartbeat.C:
			err = stream.writeText(": heartbeat\n\n")
		case <-changeReady:
			err = stream.sendPendingChanges(ctx)
			changeReady, intervalElapsed = nil, time.After(minEventInterval)
		case <-intervalElapsed:
			changeReady, intervalElapsed = subscription.Ready(), nil
		}
		if err != nil {
			return
		}
	}
}

// sendPendingChanges returns an error when the stream must end. While the database cannot confirm the account's
// access, it sends nothing and keeps the changes pending.
func (e *eventStream) sendPendingChanges(ctx context.Context) error {
	if e.subscription.TakeAccessCheck() {
		err := e.checkAccess(ctx)
		if errors.Is(err, auth.ErrInvalidToken) {
			return err
		}
		if err != nil {
			e.subscription.RequestAccessCheck()
			return nil
		}
	}
	var text strings.Builder
	for _, kind := range e.subscription.TakeChangeKinds() {
		data, err := json.Marshal(contract.ChangeEvent{Kind: kind})
		if err != nil {
			return err
		}
		fmt.Fprintf(&text, "event: change\ndata: %s\n\n", data)
	}
	return e.writeText(text.String())
}

func (e *eventStream) checkAccess(ctx context.Context) error {
	// The wait is limited, so that heartbeats continue while the database hangs.
	ctx, cancel := context.WithTimeout(ctx, accessCheckTimeout)
	defer cancel()
	if err := e.accessChecks.Acquire(ctx, 1); err != nil {
		return err
	}
	defer e.accessChecks.Release(1)

	principal, err := e.auth.ReloadPrincipal(ctx, e.principal)
	if err != nil {
		return err
	}
	e.subscription.SetAreaCodes(principal.AreaCodes)
	return nil
}

func (e *eventStream) writeText(text string) error {
	controller := http.NewResponseController(e.writer)
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(e.writer, text); err != nil {
		return err
	}
	if err := controller.Flush(); err != nil {
		return err
	}
	// An expired deadline cannot be extended, and the next write may be a whole heartbeat interval away.
	return controller.SetWriteDeadline(time.Time{})
}
