package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/store"
)

// Session is the result of a login or a refresh.
type Session struct {
	AccessToken  string
	RefreshToken string
	Principal    Principal
}

// RefreshSession exchanges a refresh token, or returns ErrInvalidToken.
//
// A token of the current generation rotates the session. One of the previous generation gets the current generation
// without a rotation, because its response may have been lost. An older one is a replay and revokes the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Session, error) {
	claims, err := s.parseToken(refreshToken, refreshTokenAudience)
	if err != nil {
		return Session{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	now := s.now()
	rotated, err := s.queries.RotateSession(ctx, store.RotateSessionParams{
		SessionID:       claims.SessionID,
		TokenGeneration: claims.Generation,
		Now:             now,
		NewExpiresAt:    now.Add(RefreshTokenLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrInvalidToken
	}
	if err != nil {
		return Session{}, fmt.Errorf("rotate session: %w", err)
	}
	if rotated.RevokedAt != nil {
		return Session{}, ErrInvalidToken
	}
	principal := Principal{SessionID: claims.SessionID, AccountID: rotated.AccountID, DisplayName: rotated.DisplayName, AreaCodes: rotated.AreaCodes}
	return s.issueTokens(principal, rotated.Generation)
}

// LogOut revokes the session of a refresh token of any generation. It returns ErrInvalidToken if the token is
// malformed or expired.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshToken, refreshTokenAudience)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	if err := s.queries.RevokeSession(ctx, store.RevokeSessionParams{SessionID: claims.SessionID, Now: s.now()}); err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return nil
}

func (s *Service) issueTokens(principal Principal, generation int64) (Session, error) {
	now := s.now()
	principal.ExpiresAt = now.Add(AccessTokenLifetime)
	accessToken, err := s.signToken(accessTokenAudience, principal.SessionID, generation, principal.ExpiresAt)
	if err != nil {
		return Session{}, err
	}
	refreshToken, err := s.signToken(refreshTokenAudience, principal.SessionID, generation, now.Add(RefreshTokenLifetime))
	if err != nil {
		return Session{}, err
	}
	return Session{AccessToken: accessToken, RefreshToken: refreshToken, Principal: principal}, nil
}
