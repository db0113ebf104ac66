package api

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	openapi "kilopost/api"
	"kilopost/internal/contract"
	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
)

var testTokenSecret = []byte(strings.Repeat("s", 32))

// testServer is the real router on its own database. It connects with the documented grants of the server's role.
type testServer struct {
	api      *Server
	url      string
	client   *http.Client
	database *storetest.Database
	clock    *testClock
	logs     *logBuffer
}

type testResponse struct {
	status int
	header http.Header
	body   []byte
}

type requestOption func(*http.Request)

// newTestServer returns a server that has its first snapshot and is listening for changes.
func newTestServer(t *testing.T, configure ...func(*Options)) *testServer {
	t.Helper()
	return startTestServer(t, storetest.NewDatabase(t), configure...)
}

func startTestServer(t *testing.T, database *storetest.Database, configure ...func(*Options)) *testServer {
	t.Helper()
	server := newIdleTestServer(t, database, configure...)
	ctx, cancel := context.WithCancel(context.Background())
	var background sync.WaitGroup
	background.Go(func() { server.api.RunBackgroundTasks(ctx) })
	t.Cleanup(func() {
		cancel()
		background.Wait()
	})
	require.Eventually(t, func() bool {
		return server.api.catalog.GetSnapshot() != nil && strings.Contains(server.logs.String(), "change listener connected")
	}, waitTimeout, pollInterval)
	return server
}

// newIdleTestServer returns a server whose background tasks do not run.
func newIdleTestServer(t *testing.T, database *storetest.Database, configure ...func(*Options)) *testServer {
	t.Helper()
	server := &testServer{database: database, clock: &testClock{}, logs: &logBuffer{}}
	pool, err := store.NewPool(context.Background(), storetest.NewRoleURL(t, database, storetest.ServerRole)+"?pool_max_conns=4")
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	options := Options{
		Pool:        pool,
		Logger:      slog.New(slog.NewJSONHandler(server.logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:         server.clock.Now,
		TokenSecret: testTokenSecret,
	}
	for _, apply := range configure {
		apply(&options)
	}
	server.api, err = NewServer(options)
	require.NoError(t, err)

	httpServer := httptest.NewServer(server.api)
	t.Cleanup(func() {
		server.api.CloseStreams()
		httpServer.Close()
		if t.Failed() {
			t.Log(server.logs.String())
		}
	})
	server.url, server.client = httpServer.URL, httpServer.Client()
	return server
}

// writeRows runs sql and reloads the snapshot, without waiting for the notification.
func (s *testServer) writeRows(t *testing.T, sql string, arguments ...any) {
	t.Helper()
	s.database.Exec(t, sql, arguments...)
	require.NoError(t, s.api.catalog.Reload(t.Context()))
}

func (s *testServer) get(t *testing.T, path string, options ...requestOption) testResponse {
	t.Helper()
	return s.sendRequest(t, http.MethodGet, path, nil, options...)
}

func (s *testServer) post(t *testing.T, path string, body any, options ...requestOption) testResponse {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	options = append([]requestOption{withHeader("Content-Type", "application/json")}, options...)
	return s.sendRequest(t, http.MethodPost, path, encoded, options...)
}

// sendRequest fails the test when the response does not match the OpenAPI document.
func (s *testServer) sendRequest(t *testing.T, method, path string, body []byte, options ...requestOption) testResponse {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, s.url+path, bytes.NewReader(body))
	require.NoError(t, err)
	for _, apply := range options {
		apply(request)
	}
	httpResponse, err := s.client.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := testResponse{status: httpResponse.StatusCode, header: httpResponse.Header}
	response.body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	requireContractMatch(t, request, response)
	return response
}

func withHeader(name, value string) requestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

func withBearer(token string) requestOption {
	return withHeader("Authorization", "Bearer "+token)
}

func decodeBody[T any](t *testing.T, response testResponse) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.status, "body: %s", response.body)
	var value T
	require.NoError(t, json.Unmarshal(response.body, &value))
	return value
}

func requireProblem(t *testing.T, response testResponse, status int, code contract.ProblemCode) contract.Problem {
	t.Helper()
	require.Equal(t, status, response.status, "body: %s", response.body)
	require.Equal(t, "application/problem+json", response.header.Get("Content-Type"))
	var body contract.Problem
	require.NoError(t, json.Unmarshal(response.body, &body))
	require.Equal(t, code, body.Code)
	return body
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func requireContractMatch(t *testing.T, request *http.Request, response testResponse) {
	t.Helper()
	router, err := getContractRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		isRefused := response.status >= http.StatusBadRequest
		require.True(t, isRefused || request.Method == http.MethodOptions, "undocumented route answered %d", response.status)
		return
	}
	isPlainJSON := strings.Contains(response.header.Get("Content-Type"), "json") && response.header.Get("Content-Encoding") == ""
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.status,
		Header:                 response.header,
		Body:                   io.NopCloser(bytes.NewReader(response.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	}))
}

// testClock is the real clock plus an offset.
type testClock struct {
	offset atomic.Int64
}

func (c *testClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *testClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
