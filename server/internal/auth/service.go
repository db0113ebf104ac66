// Package auth signs staff in against the web system's accounts, and issues and verifies their tokens.
//
// A token only names a session. The account, its role, its areas and its password are read from the database on
// every request, so a change to any of them takes effect on the next one.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/semaphore"

	"kilopost/internal/store"
)

// queryTimeout also covers the event and media routes, whose requests have no deadline.
const queryTimeout = 3 * time.Second

// Errors that refuse a caller. Any other error from a Service is a failure of the server or its database.
var (
	ErrInvalidToken       = errors.New("token is invalid, expired or revoked")
	ErrInvalidCredentials = errors.New("username or password is incorrect")
	ErrNoStaffAccess      = errors.New("account lacks the staff role")
	ErrThrottled          = errors.New("too many failed logins")
)

// Service manages staff sessions. It is safe for concurrent use.
type Service struct {
	queries       *store.Queries
	now           func() time.Time
	jwtKey        []byte
	mediaKey      []byte
	throttle      *loginThrottle
	bcryptWorkers *semaphore.Weighted
}

// Principal is the staff account behind an authenticated request.
type Principal struct {
	SessionID   uuid.UUID
	AccountID   string
	DisplayName string
	AreaCodes   []string
	// ExpiresAt is the expiry of the token that authenticated the request.
	ExpiresAt time.Time
}

type principalContextKey struct{}

// NewService returns a Service whose tokens are valid on every instance that has the same secret and database.
func NewService(queries *store.Queries, secret []byte, now func() time.Time) *Service {
	return &Service{
		queries:  queries,
		now:      now,
		jwtKey:   deriveKey(secret, "session token"),
		mediaKey: deriveKey(secret, "media token"),
		throttle: newLoginThrottle(),
		// At most half of the processors hash passwords, so a burst of logins cannot starve other requests.
		bcryptWorkers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
	}
}

// WithPrincipal returns a context from which GetPrincipal returns principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalContextKey{}, principal)
}

// GetPrincipal returns the principal of an authenticated request. The zero Principal has no areas.
func GetPrincipal(ctx context.Context) (Principal, bool) {
	principal, isPresent := ctx.Value(principalContextKey{}).(Principal)
	return principal, isPresent
}

// AuthenticateAccessToken returns the principal of a bearer token, or ErrInvalidToken.
func (s *Service) AuthenticateAccessToken(ctx context.Context, token string) (Principal, error) {
	claims, err := s.parseToken(token, accessTokenAudience)
	if err != nil {
		return Principal{}, err
	}
	return s.loadPrincipal(ctx, claims.SessionID, claims.ExpiresAt.Time)
}

// ReloadPrincipal returns the current state of an earlier principal, or ErrInvalidToken if it has lost access.
func (s *Service) ReloadPrincipal(ctx context.Context, principal Principal) (Principal, error) {
	return s.loadPrincipal(ctx, principal.SessionID, principal.ExpiresAt)
}

func (s *Service) loadPrincipal(ctx context.Context, sessionID uuid.UUID, expiresAt time.Time) (Principal, error) {
	now := s.now()
	if !now.Before(expiresAt) {
		return Principal{}, ErrInvalidToken
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	account, err := s.queries.GetSessionAccount(ctx, store.GetSessionAccountParams{SessionID: sessionID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return Principal{}, ErrInvalidToken
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get session account: %w", err)
	}
	return Principal{
		SessionID:   sessionID,
		AccountID:   account.ID,
		DisplayName: account.DisplayName,
		AreaCodes:   account.AreaCodes,
		ExpiresAt:   expiresAt,
	}, nil
}

// deriveKey gives each purpose its own key, so that a signature made for one is never valid for another.
func deriveKey(secret []byte, purpose string) []byte {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
