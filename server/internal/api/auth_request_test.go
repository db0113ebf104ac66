package api

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	openapi "kilopost/api"
	"kilopost/internal/contract"
)

// expiredTokenAge exceeds the lifetimes of access and media tokens, but not that of refresh tokens.
const expiredTokenAge = 2 * time.Hour

// protectedOperation is an operation of the OpenAPI document that is not tagged public, health or auth.
type protectedOperation struct {
	method, pattern string
	tags            []string
}

func listProtectedOperations(t *testing.T) []protectedOperation {
	t.Helper()
	document, err := openapi.LoadDocument()
	require.NoError(t, err)
	var operations []protectedOperation
	for pattern, path := range document.Paths.Map() {
		for method, operation := range path.Operations() {
			isOpen := slices.ContainsFunc(operation.Tags, func(tag string) bool { return tag == "public" || tag == "health" || tag == "auth" })
			if !isOpen {
				operations = append(operations, protectedOperation{method: method, pattern: pattern, tags: operation.Tags})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// buildPath addresses the rows that insertFaultyArea created for areaCode.
func (o protectedOperation) buildPath(areaCode string) string {
	return strings.NewReplacer("{id}", "site-"+areaCode, "{cameraId}", "camera-"+areaCode, "{resourceId}", "resource").Replace(o.pattern)
}

func getFirstMediaToken(t *testing.T, server *testServer, session contract.Session) string {
	t.Helper()
	streamURL, err := url.Parse(*getStaffBody[[]contract.Camera](t, server, session, "/cameras")[0].StreamURL)
	require.NoError(t, err)
	return streamURL.Query().Get("token")
}

func TestEveryProtectedOperationRefusesInvalidTokens(t *testing.T) {
	server, expired := newStaffTestServer(t)
	expiredMediaToken := getFirstMediaToken(t, server, expired)
	server.clock.Advance(expiredTokenAge)
	valid, revoked := server.logIn(t, "engineer"), server.logIn(t, "engineer")
	validMediaToken, revokedMediaToken := getFirstMediaToken(t, server, valid), getFirstMediaToken(t, server, revoked)
	server.logOut(t, revoked)

	testCases := map[string]struct{ bearerToken, queryToken string }{
		"missing":       {"", ""},
		"malformed":     {"malformed", "malformed"},
		"expired":       {expired.AccessToken, expiredMediaToken},
		"refresh token": {valid.RefreshToken, valid.RefreshToken},
		"swapped types": {validMediaToken, valid.AccessToken},
		"revoked":       {revoked.AccessToken, revokedMediaToken},
	}
	for _, operation := range listProtectedOperations(t) {
		for name, testCase := range testCases {
			t.Run(operation.pattern+" "+name, func(t *testing.T) {
				path, options := operation.buildPath("A1"), []requestOption{}
				if testCase.bearerToken != "" {
					path, options = path+"?token="+testCase.queryToken, append(options, withBearer(testCase.bearerToken))
				}

				response := server.sendRequest(t, operation.method, path, nil, options...)

				requireProblem(t, response, http.StatusUnauthorized, contract.ProblemCodeUnauthorized)
			})
		}
	}
}

func TestEveryStaffOperationForbidsCaching(t *testing.T) {
	server, session := newStaffTestServer(t)

	for _, operation := range listProtectedOperations(t) {
		if slices.Contains(operation.tags, "staff") {
			response := server.get(t, operation.buildPath("A1"), withBearer(session.AccessToken))
			require.Equal(t, http.StatusOK, response.status, operation.pattern)
			require.Equal(t, "no-store", response.header.Get("Cache-Control"), operation.pattern)
		}
	}
}

func TestNoStaffOperationReturnsAnotherAreasData(t *testing.T) {
	server, session := newStaffTestServer(t)
	insertStaffAccount(t, server.database, "supervisor", "A1", "A2")
	supervisor := server.logIn(t, "supervisor")

	for _, operation := range listProtectedOperations(t) {
		if !slices.Contains(operation.tags, "staff") {
			continue
		}
		t.Run(operation.pattern, func(t *testing.T) {
			path := operation.buildPath("A2")
			// The supervisor goes first, so that a cache that ignored areas would hold A2's data.
			permitted := server.get(t, path, withBearer(supervisor.AccessToken))

			restricted := server.get(t, path, withBearer(session.AccessToken))

			require.Equal(t, http.StatusOK, permitted.status)
			require.NotEqual(t, string(permitted.body), string(restricted.body))
			require.NotContains(t, string(restricted.body), "A2")
		})
	}
}

func TestEveryMediaOperationRefusesACameraWhoseAreaWasRemoved(t *testing.T) {
	server, session := newStaffTestServer(t)
	token := getFirstMediaToken(t, server, session)

	server.database.Exec(t, "UPDATE accounts SET area_codes = '{A2}'")

	for _, operation := range listProtectedOperations(t) {
		if slices.Contains(operation.tags, "media") {
			response := server.get(t, operation.buildPath("A1")+"?token="+token)
			requireProblem(t, response, http.StatusForbidden, contract.ProblemCodeOutsideArea)
		}
	}
}

func TestEveryMediaOperationRefusesTheTokenOfAnotherCamera(t *testing.T) {
	server, session := newStaffTestServer(t)
	token := getFirstMediaToken(t, server, session)

	for _, operation := range listProtectedOperations(t) {
		if slices.Contains(operation.tags, "media") {
			response := server.get(t, operation.buildPath("A2")+"?token="+token)
			requireProblem(t, response, http.StatusUnauthorized, contract.ProblemCodeUnauthorized)
		}
	}
}

func TestRemovingAnAreaTakesEffectOnTheNextRequest(t *testing.T) {
	server, session := newStaffTestServer(t)
	require.Equal(t, []string{"camera-A1"}, getStaffIDs(t, server, session, "/cameras"))

	server.database.Exec(t, "UPDATE accounts SET area_codes = '{}'")

	require.Empty(t, getStaffIDs(t, server, session, "/cameras"))
}
