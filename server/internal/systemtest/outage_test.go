package systemtest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
	"kilopost/internal/store/storetest"
)

// appRequestTimeout is how long the app waits for a response.
const appRequestTimeout = 10 * time.Second

// outage is an instance with a signed-in user, whose database has just become unreachable.
type outage struct {
	fixture
	proxy     *storetest.Proxy
	server    instance
	session   contract.Session
	stream    eventStream
	streamURL string
}

// runDuringOutages runs test once for each way in which the database can become unreachable.
func runDuringOutages(t *testing.T, test func(*testing.T, outage)) {
	t.Helper()
	faults := map[string]func(*storetest.Proxy){
		"connections closed": (*storetest.Proxy).Disconnect,
		"silent packet loss": (*storetest.Proxy).DropPackets,
	}
	for name, startFault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			o := outage{fixture: newFixture(t)}
			o.proxy = o.newServerProxy(t)
			o.server = startInstance(t, o.proxy.URL)
			o.session = o.server.logIn(t)
			o.stream = o.server.openEventStream(t, o.session.AccessToken)
			o.streamURL = getStreamURL(t, o.server.apiClient, o.session)

			startFault(o.proxy)
			test(t, o)
		})
	}
}

func (o outage) waitForDetection(t *testing.T) {
	t.Helper()
	o.server.waitForOutput(t, "change listener disconnected")
}

func TestPublicListsAndSearchAnswerDuringAnOutage(t *testing.T) {
	t.Parallel()
	runDuringOutages(t, func(t *testing.T, o outage) {
		o.waitForDetection(t)

		for _, path := range []string{"/points?province=TH-14", "/points?ids=gauge", "/points/gauge", "/search?q=bridge"} {
			response := o.server.get(path, "")
			require.Equal(t, http.StatusOK, response.status, path)
			require.Contains(t, response.body, "Bang Ban bridge", path)
		}
		require.Equal(t, http.StatusOK, o.server.get("/overview", "").status)
		require.Equal(t, http.StatusOK, o.server.get("/readyz", "").status)
	})
}

func TestOtherRoutesAnswer503BeforeTheAppTimesOut(t *testing.T) {
	t.Parallel()
	runDuringOutages(t, func(t *testing.T, o outage) {
		refreshRequest := contract.RefreshRequest{RefreshToken: o.session.RefreshToken}
		requests := map[string]func() apiResponse{
			"/auth/login":   func() apiResponse { return o.server.post("/auth/login", staffCredentials) },
			"/auth/refresh": func() apiResponse { return o.server.post("/auth/refresh", refreshRequest) },
			"/auth/logout":  func() apiResponse { return o.server.post("/auth/logout", refreshRequest) },
		}
		paths := []string{"/flood/gauge", "/staff/home", "/staff/events", "/systems", "/sites", "/sites/site", "/sites/site/stats", "/cameras", "/alerts", o.streamURL}
		for _, path := range paths {
			requests[path] = func() apiResponse { return o.server.get(path, o.session.AccessToken) }
		}

		var group sync.WaitGroup
		for path, sendRequest := range requests {
			group.Go(func() {
				responses := make(chan apiResponse, 1)
				go func() { responses <- sendRequest() }()
				select {
				case response := <-responses:
					assert.Equal(t, http.StatusServiceUnavailable, response.status, "%s: %s", path, response.body)
				case <-time.After(appRequestTimeout):
					assert.Fail(t, "the app would have timed out", path)
				}
			})
		}
		group.Wait()
	})
}

func TestSessionSurvivesAnOutage(t *testing.T) {
	t.Parallel()
	runDuringOutages(t, func(t *testing.T, o outage) {
		refreshRequest := contract.RefreshRequest{RefreshToken: o.session.RefreshToken}
		require.Equal(t, http.StatusServiceUnavailable, o.server.post("/auth/refresh", refreshRequest).status)

		o.proxy.Restore()

		o.server.waitForBody(t, "/sites", o.session.AccessToken, "Junction")
		o.server.waitForBody(t, o.streamURL, "", "#EXTM3U")
		require.Equal(t, o.session.User, decodeBody[contract.Session](t, o.server.post("/auth/refresh", refreshRequest)).User)
	})
}

func TestChangesMadeDuringAnOutageAppearAfterIt(t *testing.T) {
	t.Parallel()
	runDuringOutages(t, func(t *testing.T, o outage) {
		o.database.Exec(t, `INSERT INTO flood_readings (point_id, read_at, level, water_cm) VALUES ('gauge', now(), 'flooded', 42);
			UPDATE cameras SET online = false`)
		o.waitForDetection(t)

		o.proxy.Restore()

		o.stream.waitForChange(t, contract.ChangeKindAll)
		o.server.waitForBody(t, "/cameras", o.session.AccessToken, `"online":false`)
		o.server.waitForBody(t, "/points?layer=flood", "", `"waterCm":42`)
		o.server.waitForBody(t, "/flood/gauge", "", `"waterCm":42`)
	})
}

func TestEventStreamOfAnAccountRemovedDuringAnOutageEndsAfterIt(t *testing.T) {
	t.Parallel()
	runDuringOutages(t, func(t *testing.T, o outage) {
		o.database.Exec(t, "DELETE FROM accounts")

		o.proxy.Restore()

		o.stream.waitForEnd(t)
	})
}

func TestInstanceStartedDuringAnOutageBecomesReadyAfterIt(t *testing.T) {
	t.Parallel()
	proxy := newFixture(t).newServerProxy(t)
	proxy.Disconnect()
	server := launchInstance(t, proxy.URL)
	require.Equal(t, http.StatusServiceUnavailable, server.get("/points?layer=flood", "").status)

	proxy.Restore()

	server.waitForBody(t, "/points?layer=flood", "", "Bang Ban bridge")
}
