package api

import (
	"bufio"
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
)

// streamEnded is what readChangeKind returns after the server has ended the stream.
const streamEnded contract.ChangeKind = ""

// streamTimeout also covers the time that a test takes to open its other streams.
const streamTimeout = 3 * time.Minute

// openEventStream returns a stream whose first event has been read.
func openEventStream(t *testing.T, server *testServer, session contract.Session) *bufio.Scanner {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), streamTimeout)
	t.Cleanup(cancel)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, server.url+eventStreamPath, nil)
	require.NoError(t, err)
	withBearer(session.AccessToken)(request)
	response, err := server.client.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, "text/event-stream", response.Header.Get("Content-Type"))

	stream := bufio.NewScanner(response.Body)
	require.Equal(t, contract.ChangeKindAll, readChangeKind(t, stream))
	return stream
}

func readChangeKind(t *testing.T, stream *bufio.Scanner) contract.ChangeKind {
	t.Helper()
	for stream.Scan() {
		if data, isData := strings.CutPrefix(stream.Text(), "data: "); isData {
			var event contract.ChangeEvent
			require.NoError(t, json.Unmarshal([]byte(data), &event))
			return event.Kind
		}
	}
	require.NoError(t, stream.Err())
	return streamEnded
}

func TestEventStreamNamesTheKindOfEachWriteAndTheRefetchHasIt(t *testing.T) {
	testCases := []struct {
		kind      contract.ChangeKind
		sql, path string
	}{
		{contract.ChangeKindSites, "UPDATE sites SET name = 'changed'", "/sites"},
		{contract.ChangeKindEquipment, "UPDATE equipment SET kind = 'changed'", "/staff/home"},
		{contract.ChangeKindCameras, "UPDATE cameras SET name = 'changed'", "/cameras"},
		{contract.ChangeKindAlerts, "UPDATE camera_alerts SET id = 'changed-' || id", "/alerts"},
		{contract.ChangeKindStats, "UPDATE site_stats SET metric = 'changed'", "/sites/site-A1/stats"},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.kind), func(t *testing.T) {
			server, session := newStaffTestServer(t)
			stream := openEventStream(t, server, session)
			server.get(t, testCase.path, withBearer(session.AccessToken))

			server.database.Exec(t, testCase.sql)

			require.Equal(t, testCase.kind, readChangeKind(t, stream))
			require.Contains(t, string(server.get(t, testCase.path, withBearer(session.AccessToken)).body), "changed")
		})
	}
}

func TestOneWriteReachesTwoThousandStreams(t *testing.T) {
	server, session := newStaffTestServer(t)
	streams := make([]*bufio.Scanner, 2000)
	for index := range streams {
		streams[index] = openEventStream(t, server, session)
	}

	// The write to accounts makes every stream check its session first.
	server.database.Exec(t, "UPDATE accounts SET display_name = 'changed'; UPDATE cameras SET online = true")

	for _, stream := range streams {
		require.Equal(t, contract.ChangeKindCameras, readChangeKind(t, stream))
	}
}

func TestEventStreamOmitsChangesInAnotherArea(t *testing.T) {
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	server.database.Exec(t, "UPDATE cameras SET online = true WHERE id = 'camera-A2'")
	server.database.Exec(t, "UPDATE equipment SET status = 'online' WHERE id = 'equipment-A1'")

	require.Equal(t, contract.ChangeKindEquipment, readChangeKind(t, stream))
}

func TestEventStreamReportsASiteThatLeavesTheArea(t *testing.T) {
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	server.database.Exec(t, "UPDATE sites SET area_code = 'A2' WHERE id = 'site-A1'")

	require.Equal(t, contract.ChangeKindSites, readChangeKind(t, stream))
}

func TestEventStreamFollowsTheAccountToAnotherArea(t *testing.T) {
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	server.database.Exec(t, "UPDATE accounts SET area_codes = '{A2}'")
	require.Equal(t, contract.ChangeKindAll, readChangeKind(t, stream))
	server.database.Exec(t, "UPDATE cameras SET online = true WHERE id = 'camera-A1'")
	server.database.Exec(t, "UPDATE equipment SET status = 'online' WHERE id = 'equipment-A2'")

	require.Equal(t, contract.ChangeKindEquipment, readChangeKind(t, stream))
}

func TestEventStreamEndsWhenAccessEnds(t *testing.T) {
	statements := map[string]string{
		"account removed":  "DELETE FROM accounts",
		"role removed":     "UPDATE accounts SET role = NULL",
		"password changed": "UPDATE accounts SET password_hash = '$2a$04$' || repeat('a', 53)",
		"session deleted":  "DELETE FROM sessions",
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			server, session := newStaffTestServer(t)
			stream := openEventStream(t, server, session)

			server.database.Exec(t, statement)

			require.Equal(t, streamEnded, readChangeKind(t, stream))
		})
	}
}

func TestEventStreamEndsAtLogOut(t *testing.T) {
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	server.logOut(t, session)

	require.Equal(t, streamEnded, readChangeKind(t, stream))
}

func TestEventStreamEndsWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	server, session := newStaffTestServer(t)
	server.clock.Advance(auth.AccessTokenLifetime - 8*time.Second)

	stream := openEventStream(t, server, session)

	require.Equal(t, streamEnded, readChangeKind(t, stream))
}

func TestEventStreamEndsAtShutdown(t *testing.T) {
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	server.api.CloseStreams()

	require.Equal(t, streamEnded, readChangeKind(t, stream))
}

func TestEventStreamSendsHeartbeatsWhileIdle(t *testing.T) {
	t.Parallel()
	server, session := newStaffTestServer(t)
	stream := openEventStream(t, server, session)

	stream.Scan() // The blank line that ends the first event.
	stream.Scan()

	require.Equal(t, ": heartbeat", stream.Text())
}
