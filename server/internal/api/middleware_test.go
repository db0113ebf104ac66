package api

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

const allowedOrigin = "https://preview.example"

func allowOrigin(options *Options) { options.CORSOrigins = []string{allowedOrigin} }

func TestUnknownPathAnswersProblem(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/", "/metrics", "/points/a/b", "/points/a%2Fb"} {
		requireProblem(t, server.get(t, path), http.StatusNotFound, contract.ProblemCodeNotFound)
	}
}

func TestWriteMethodIsRefused(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).sendRequest(t, http.MethodDelete, "/points?layer=flood", nil)

	requireProblem(t, response, http.StatusMethodNotAllowed, contract.ProblemCodeMethodNotAllowed)
}

func TestMalformedTargetAnswers400(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/flood/a%00", "/flood/%ff", "/search?q=ab%00", "/search?q=ab%ff", "/points?layer=flood&province=%zz"} {
		requireProblem(t, server.get(t, path), http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
	}
}

func TestOversizedQueryAnswers414(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).get(t, "/overview?padding="+strings.Repeat("a", maxQueryBytes))

	requireProblem(t, response, http.StatusRequestURITooLong, contract.ProblemCodeRequestTooLarge)
}

func TestOversizedBodyAnswers413(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).post(t, "/auth/login", contract.LoginRequest{Username: "user", Password: strings.Repeat("a", maxBodyBytes)})

	requireProblem(t, response, http.StatusRequestEntityTooLarge, contract.ProblemCodeRequestTooLarge)
}

func TestInvalidBodyIsNotQuoted(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	response := server.post(t, "/auth/login", map[string]any{"username": 5, "password": "hunter2"})

	requireProblem(t, response, http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
	require.NotContains(t, string(response.body)+server.logs.String(), "hunter2")
}

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).get(t, "/overview", withHeader("Origin", allowedOrigin))

	require.Empty(t, response.header.Get("Access-Control-Allow-Origin"))
}

func TestCachedResponseAllowsOnlyConfiguredOrigin(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, allowOrigin)

	allowed := server.get(t, "/overview", withHeader("Origin", allowedOrigin), withHeader("If-None-Match", "*"))
	other := server.get(t, "/overview", withHeader("Origin", "https://other.example"))

	require.Equal(t, allowedOrigin, allowed.header.Get("Access-Control-Allow-Origin"))
	require.Empty(t, other.header.Get("Access-Control-Allow-Origin"))
	require.Equal(t, []string{"Origin", "Accept-Encoding"}, other.header.Values("Vary"))
}

func TestPreflightNeedsNoToken(t *testing.T) {
	t.Parallel()

	response := newTestServer(t, allowOrigin).sendRequest(t, http.MethodOptions, "/staff/home", nil,
		withHeader("Origin", allowedOrigin),
		withHeader("Access-Control-Request-Method", http.MethodGet),
		withHeader("Access-Control-Request-Headers", "authorization,if-none-match"))

	require.Equal(t, http.StatusOK, response.status)
	require.Equal(t, allowedOrigin, response.header.Get("Access-Control-Allow-Origin"))
}

func TestForwardedAddressCountsOnlyFromTrustedProxy(t *testing.T) {
	for expectedAddress, trustedProxies := range map[string][]string{"192.0.2.1": nil, "198.51.100.7": {"192.0.2.0/24"}} {
		request := httptest.NewRequest(http.MethodGet, "/", nil)
		request.RemoteAddr = "192.0.2.1:1234"
		request.Header.Set("X-Forwarded-For", "203.0.113.9, 198.51.100.7")
		var address string

		resolveClientAddress(trustedProxies)(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
			address = middleware.GetClientIP(r.Context())
		})).ServeHTTP(httptest.NewRecorder(), request)

		require.Equal(t, expectedAddress, address)
	}
}

func TestPanicAnswers500WithoutItsText(t *testing.T) {
	t.Parallel()
	handler := newTestServer(t).api.recoverPanics(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("internal text") }))
	recorder := httptest.NewRecorder()

	handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/", nil))

	require.JSONEq(t, `{"title": "Internal Server Error", "status": 500, "code": "internal"}`, recorder.Body.String())
}

func TestLogNamesRouteWithoutPathOrQuery(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, path := range []string{
		"/search?q=private", "/points?tile=9/398/235", "/points?tile=private", "/private", "/flood/private", "/media/private/image?token=private",
	} {
		server.get(t, path, withBearer("private"))
	}

	require.Eventually(t, func() bool { return strings.Count(server.logs.String(), `"msg":"request"`) == 6 }, waitTimeout, pollInterval)
	require.Contains(t, server.logs.String(), `"route":"/media/{cameraId}/image","status":401`)
	require.NotContains(t, server.logs.String(), "private")
	require.NotContains(t, server.logs.String(), "398/235")
}

func TestMetricsGiveAgeOfNewestReadingPerLayer(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t, func(options *Options) {
		options.Now = func() time.Time { return time.Date(2025, 1, 1, 1, 10, 0, 0, time.UTC) }
	})
	server.writeRows(t, insertFloodedReadingSQL+"; INSERT INTO flood_readings VALUES ('nan-flood', '2025-01-01 00:00Z', 'normal')")
	recorder := httptest.NewRecorder()

	server.api.NewMetricsHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	require.Contains(t, recorder.Body.String(), `kilopost_newest_reading_age_seconds{layer="flood"} 600`+"\n")
}
