package api

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func TestLogInReturnsTheUser(t *testing.T) {
	_, session := newStaffTestServer(t)

	expected := contract.StaffUser{ID: "engineer", DisplayName: "Engineer", Role: contract.StaffUserRoleStaff, AreaCodes: []string{"A1"}}
	require.Equal(t, expected, session.User)
}

func TestLogInAnswersUnknownUsernameAndWrongPasswordAlike(t *testing.T) {
	server, _ := newStaffTestServer(t)

	unknown := server.post(t, "/auth/login", contract.LoginRequest{Username: "unknown", Password: "wrong"})
	wrong := server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: "wrong"})

	requireProblem(t, wrong, http.StatusUnauthorized, contract.ProblemCodeInvalidCredentials)
	require.Equal(t, string(wrong.body), string(unknown.body))
}

func TestLogInWithoutStaffRoleIsForbidden(t *testing.T) {
	server, _ := newStaffTestServer(t)
	server.database.Exec(t, "UPDATE accounts SET role = NULL")

	response := server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: staffPassword})

	requireProblem(t, response, http.StatusForbidden, contract.ProblemCodeNoStaffAccess)
}

func TestLogInWithWrongPasswordDoesNotRevealTheRole(t *testing.T) {
	server, _ := newStaffTestServer(t)
	server.database.Exec(t, "UPDATE accounts SET role = NULL")

	response := server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: "wrong"})

	requireProblem(t, response, http.StatusUnauthorized, contract.ProblemCodeInvalidCredentials)
}

func TestLogInRefusesUsernameWithNULCharacter(t *testing.T) {
	server := newTestServer(t)

	response := server.post(t, "/auth/login", contract.LoginRequest{Username: "a\x00b", Password: "wrong"})

	requireProblem(t, response, http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
}

func TestLogInThrottleIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	server := newTestServer(t)

	var response testResponse
	for index := range 6 {
		forwarded := withHeader("X-Forwarded-For", fmt.Sprint("192.0.2.", index))
		response = server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: "wrong"}, forwarded)
	}

	requireProblem(t, response, http.StatusTooManyRequests, contract.ProblemCodeThrottled)
	require.Equal(t, "300", response.header.Get("Retry-After"))
}

func TestLogInThrottleSeparatesClientsBehindTrustedProxy(t *testing.T) {
	server := newTestServer(t, func(options *Options) { options.TrustedProxies = []string{"127.0.0.1/32"} })
	insertStaffAccount(t, server.database, "engineer", "A1")
	for range 6 {
		server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: "wrong"}, withHeader("X-Forwarded-For", "192.0.2.1"))
	}

	response := server.post(t, "/auth/login", contract.LoginRequest{Username: "engineer", Password: staffPassword}, withHeader("X-Forwarded-For", "192.0.2.2"))

	require.Equal(t, http.StatusOK, response.status)
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.clock.Advance(expiredTokenAge)

	refreshed := decodeBody[contract.Session](t, server.post(t, "/auth/refresh", contract.RefreshRequest{RefreshToken: session.RefreshToken}))

	require.Equal(t, session.User, refreshed.User)
	require.Equal(t, []string{"site-A1"}, getStaffIDs(t, server, refreshed, "/sites"))
}

func TestRefreshAfterLogOutIsUnauthorized(t *testing.T) {
	server, session := newStaffTestServer(t)
	require.Equal(t, http.StatusNoContent, server.logOut(t, session).status)

	response := server.post(t, "/auth/refresh", contract.RefreshRequest{RefreshToken: session.RefreshToken})

	requireProblem(t, response, http.StatusUnauthorized, contract.ProblemCodeUnauthorized)
}

func TestLogOutAcceptsAnInvalidToken(t *testing.T) {
	server := newTestServer(t)

	response := server.logOut(t, contract.Session{RefreshToken: "invalid"})

	require.Equal(t, http.StatusNoContent, response.status)
}
