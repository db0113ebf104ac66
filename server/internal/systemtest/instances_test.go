package systemtest

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
	"kilopost/internal/store/storetest"
)

// startLoadBalancer sends requests to each ready instance in turn. It never retries a request, so every failure of an
// instance reaches the client.
func startLoadBalancer(t *testing.T, instances ...instance) apiClient {
	t.Helper()
	var requestCount atomic.Int64
	balancer := httptest.NewServer(&httputil.ReverseProxy{
		Transport: &http.Transport{DisableKeepAlives: true},
		Rewrite: func(request *httputil.ProxyRequest) {
			firstIndex := int(requestCount.Add(1))
			for offset := range instances {
				if candidate := instances[(firstIndex+offset)%len(instances)]; candidate.get("/readyz", "").status == http.StatusOK {
					request.Out.URL.Scheme, request.Out.URL.Host = "http", strings.TrimPrefix(candidate.url, "http://")
					return
				}
			}
		},
	})
	t.Cleanup(balancer.Close)
	return apiClient{balancer.URL}
}

// startTwoInstances returns an address at which consecutive requests reach different instances.
func startTwoInstances(t *testing.T, f fixture) apiClient {
	t.Helper()
	return startLoadBalancer(t, startInstance(t, f.serverURL), startInstance(t, f.serverURL))
}

func TestInstancesShareSessions(t *testing.T) {
	t.Parallel()
	balancer := startTwoInstances(t, newFixture(t))
	session := balancer.logIn(t)

	for range 2 {
		session = decodeBody[contract.Session](t, balancer.post("/auth/refresh", contract.RefreshRequest{RefreshToken: session.RefreshToken}))
	}

	for range 2 {
		require.Equal(t, http.StatusOK, balancer.get("/staff/home", session.AccessToken).status)
	}
}

func TestInstancesShareMediaTokensAndResourceURLs(t *testing.T) {
	t.Parallel()
	balancer := startTwoInstances(t, newFixture(t))
	streamURL := getStreamURL(t, balancer, balancer.logIn(t))

	first, second := balancer.get(streamURL, ""), balancer.get(streamURL, "")

	require.Equal(t, http.StatusOK, first.status)
	require.Contains(t, first.body, "resources/")
	require.Equal(t, first, second)
}

func TestInstancesShareEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	balancer := startTwoInstances(t, f)
	session := balancer.logIn(t)
	first, second := balancer.openEventStream(t, session.AccessToken), balancer.openEventStream(t, session.AccessToken)

	f.database.Exec(t, "UPDATE cameras SET online = false")

	first.waitForChange(t, contract.ChangeKindCameras)
	second.waitForChange(t, contract.ChangeKindCameras)
}

func TestLogOutOnOneInstanceEndsStreamsAndVideoOnBoth(t *testing.T) {
	t.Parallel()
	balancer := startTwoInstances(t, newFixture(t))
	session := balancer.logIn(t)
	streamURL := getStreamURL(t, balancer, session)
	streams := []eventStream{balancer.openEventStream(t, session.AccessToken), balancer.openEventStream(t, session.AccessToken)}

	balancer.post("/auth/logout", contract.RefreshRequest{RefreshToken: session.RefreshToken})

	for _, stream := range streams {
		stream.waitForEnd(t)
		require.Equal(t, http.StatusUnauthorized, balancer.get(streamURL, "").status)
	}
}

func TestSIGTERMCompletesARequestInFlight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := startInstance(t, f.serverURL)
	session := server.logIn(t)
	stream := server.openEventStream(t, session.AccessToken)
	writer := storetest.OpenConnection(t, f.writerURL)
	execSQL(t, writer, "BEGIN; LOCK TABLE equipment")
	responses := make(chan apiResponse, 1)
	go func() { responses <- server.get("/sites/site", session.AccessToken) }()
	f.database.WaitForBlockedQuery(t)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	stream.waitForEnd(t)
	execSQL(t, writer, "COMMIT")

	require.Equal(t, "site", decodeBody[contract.SiteDetail](t, <-responses).ID)
	require.Zero(t, server.waitForExit(t))
}

func TestSIGTERMOfOneInstanceFailsNoRequestUnderLoad(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stopping := startInstance(t, f.serverURL, "SHUTDOWN_DELAY=2s")
	balancer := startLoadBalancer(t, stopping, startInstance(t, f.serverURL))
	session := balancer.logIn(t)
	ctx, stopClients := context.WithCancel(t.Context())
	var clients sync.WaitGroup
	defer clients.Wait()
	defer stopClients()
	for _, path := range []string{"/points?layer=flood", "/flood/gauge", "/sites/site"} {
		clients.Go(func() {
			for ctx.Err() == nil && !t.Failed() {
				response := balancer.get(path, session.AccessToken)
				assert.Equal(t, http.StatusOK, response.status, "%s: %s", path, response.body)
			}
		})
	}
	stopping.waitForOutput(t, `"route":"/sites/{id}"`)

	require.NoError(t, stopping.command.Process.Signal(syscall.SIGTERM))

	require.Zero(t, stopping.waitForExit(t))
}
