package api

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func newProxiedTestServer(t *testing.T) (*testServer, *storetest.Proxy) {
	t.Helper()
	database := storetest.NewDatabase(t)
	database.Exec(t, insertPointsSQL)
	proxy := storetest.NewProxy(t, database)
	pool, err := store.NewPool(context.Background(), proxy.URL)
	require.NoError(t, err)
	t.Cleanup(func() {
		proxy.Disconnect()
		pool.Close()
	})
	return startTestServer(t, database, func(options *Options) { options.Pool = pool }), proxy
}

// waitTimeout is shorter than the reload timer, so only a notification or a reconnect can satisfy this.
func (s *testServer) waitForFloodedPoint(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool { return s.getPoint(t, "flood").Status == contract.PointStatusCritical }, waitTimeout, pollInterval)
}

func TestDataRoutesAnswer503BeforeFirstSnapshot(t *testing.T) {
	t.Parallel()
	server := newIdleTestServer(t, storetest.NewDatabase(t))

	for _, path := range []string{"/readyz", "/points?layer=flood", "/points/flood", "/roads/4005", "/search?q=4005", "/overview"} {
		requireProblem(t, server.get(t, path), http.StatusServiceUnavailable, contract.ProblemCodeUnavailable)
	}
	require.Equal(t, http.StatusOK, server.get(t, "/healthz").status)
}

func TestDrainingFailsOnlyReadiness(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	server.api.StartDraining()

	require.Equal(t, http.StatusServiceUnavailable, server.get(t, "/readyz").status)
	require.Equal(t, http.StatusOK, server.get(t, "/overview").status)
}

func TestPlainSQLWriteReachesSnapshot(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	server.database.Exec(t, insertFloodedReadingSQL)

	server.waitForFloodedPoint(t)
}

func TestSnapshotRoutesAnswerWithoutDatabase(t *testing.T) {
	t.Parallel()
	server, proxy := newProxiedTestServer(t)

	proxy.Disconnect()

	require.Equal(t, []string{"flood", "nan-flood"}, server.listPointIDs(t, "layer=flood"))
	require.Len(t, server.searchRoadNumbers(t, "4005"), 3)
	require.Equal(t, http.StatusOK, server.get(t, "/readyz").status)
}

func TestDetailAnswers503WithoutInternalTextOverSilentLink(t *testing.T) {
	t.Parallel()
	server, proxy := newProxiedTestServer(t)

	proxy.DropPackets()

	body := requireProblem(t, server.get(t, "/flood/flood"), http.StatusServiceUnavailable, contract.ProblemCodeUnavailable)
	require.Nil(t, body.Detail)
}

func TestWriteDuringOutageReachesSnapshotAfterRecovery(t *testing.T) {
	t.Parallel()
	server, proxy := newProxiedTestServer(t)
	proxy.Disconnect()
	server.database.Exec(t, insertFloodedReadingSQL)

	proxy.Restore()

	server.waitForFloodedPoint(t)
}

func TestPruneSessionsDeletesOnlyExpiredAndRevokedSessions(t *testing.T) {
	t.Parallel()
	server, _ := newStaffTestServer(t)
	server.clock.Advance(auth.RefreshTokenLifetime)
	server.logOut(t, server.logIn(t, "engineer"))
	active := server.logIn(t, "engineer")

	require.NoError(t, server.api.pruneSessions(t.Context()))

	require.Equal(t, 1, storetest.QueryValue[int](t, server.database, "SELECT count(*) FROM sessions"))
	require.Equal(t, http.StatusOK, server.get(t, "/sites", withBearer(active.AccessToken)).status)
}

func TestJobsRunWithServerRoleGrants(t *testing.T) {
	t.Parallel()
	server := newIdleTestServer(t, storetest.NewDatabase(t))

	require.NoError(t, server.api.catalog.UpdateBaselines(t.Context()))
	require.NoError(t, server.api.pruneWriteLog(t.Context()))
}
