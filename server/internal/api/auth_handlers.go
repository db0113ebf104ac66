package api

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5/middleware"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
)

// LogIn starts a session.
func (s *Server) LogIn(ctx context.Context, request contract.LogInRequestObject) (contract.LogInResponseObject, error) {
	if strings.ContainsRune(request.Body.Username, 0) {
		return nil, newProblem(http.StatusBadRequest, contract.ProblemCodeInvalidRequest, "username must not contain a NUL character")
	}
	session, err := s.auth.LogIn(ctx, request.Body.Username, request.Body.Password, middleware.GetClientIP(ctx))
	switch {
	case errors.Is(err, auth.ErrInvalidCredentials):
		return nil, newProblem(http.StatusUnauthorized, contract.ProblemCodeInvalidCredentials, auth.ErrInvalidCredentials.Error())
	case errors.Is(err, auth.ErrNoStaffAccess):
		return nil, newProblem(http.StatusForbidden, contract.ProblemCodeNoStaffAccess, auth.ErrNoStaffAccess.Error())
	case errors.Is(err, auth.ErrThrottled):
		throttled := newProblem(http.StatusTooManyRequests, contract.ProblemCodeThrottled, auth.ErrThrottled.Error())
		throttled.retryAfter = auth.ThrottleWindow
		return nil, throttled
	case err != nil:
		return nil, err
	}
	return contract.LogIn200JSONResponse(convertSession(session)), nil
}

// RefreshSession exchanges a refresh token for new tokens.
func (s *Server) RefreshSession(ctx context.Context, request contract.RefreshSessionRequestObject) (contract.RefreshSessionResponseObject, error) {
	session, err := s.auth.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return contract.RefreshSession200JSONResponse(convertSession(session)), nil
}

// LogOut revokes a session. An invalid token is not an error, because it already grants nothing.
func (s *Server) LogOut(ctx context.Context, request contract.LogOutRequestObject) (contract.LogOutResponseObject, error) {
	if err := s.auth.LogOut(ctx, request.Body.RefreshToken); err != nil && !errors.Is(err, auth.ErrInvalidToken) {
		return nil, err
	}
	return contract.LogOut204Response{}, nil
}

func convertSession(session auth.Session) contract.Session {
	return contract.Session{
		AccessToken:  session.AccessToken,
		RefreshToken: session.RefreshToken,
		User: contract.StaffUser{
			ID:          session.Principal.AccountID,
			DisplayName: session.Principal.DisplayName,
			Role:        contract.StaffUserRoleStaff,
			AreaCodes:   session.Principal.AreaCodes,
		},
	}
}
