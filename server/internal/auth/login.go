package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"kilopost/internal/store"
)

// LogIn starts a session. It returns ErrThrottled, ErrInvalidCredentials for an unknown username or a wrong password,
// and ErrNoStaffAccess only for the correct password.
func (s *Service) LogIn(ctx context.Context, username, password, clientAddress string) (Session, error) {
	// Phone keyboards append a space to a completed word.
	username = strings.TrimSpace(username)
	if s.throttle.isThrottled(username, clientAddress) {
		return Session{}, ErrThrottled
	}
	account, err := s.findAccount(ctx, username)
	if err != nil {
		return Session{}, err
	}
	if err := s.verifyPassword(ctx, account, username, password, clientAddress); err != nil {
		return Session{}, err
	}
	if !account.IsStaff {
		return Session{}, ErrNoStaffAccess
	}

	created, err := s.queries.CreateSession(ctx, store.CreateSessionParams{
		AccountID:    account.ID,
		PasswordHash: account.PasswordHash,
		ExpiresAt:    s.now().Add(RefreshTokenLifetime),
	})
	if err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	principal := Principal{SessionID: created.ID, AccountID: account.ID, DisplayName: account.DisplayName, AreaCodes: account.AreaCodes}
	return s.issueTokens(principal, created.Generation)
}

// findAccount returns, for an unknown username, an account without an ID that has a stored hash. Comparing against
// that hash takes as long as a wrong password does, whichever bcrypt cost the web system uses.
func (s *Service) findAccount(ctx context.Context, username string) (store.GetAccountByUsernameRow, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	account, err := s.queries.GetAccountByUsername(ctx, username)
	if errors.Is(err, pgx.ErrNoRows) {
		account.PasswordHash, err = s.queries.GetFirstPasswordHash(ctx)
	}
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return account, fmt.Errorf("get account: %w", err)
	}
	return account, nil
}

func (s *Service) verifyPassword(
	ctx context.Context, account store.GetAccountByUsernameRow, username, password, clientAddress string,
) error {
	if err := s.bcryptWorkers.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a bcrypt worker: %w", err)
	}
	defer s.bcryptWorkers.Release(1)

	// Concurrent attempts all pass the check in LogIn before the first of them fails.
	if s.throttle.isThrottled(username, clientAddress) {
		return ErrThrottled
	}
	isMatch := bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password)) == nil
	if !isMatch || account.ID == "" {
		s.throttle.recordFailure(username, clientAddress)
		return ErrInvalidCredentials
	}
	return nil
}
