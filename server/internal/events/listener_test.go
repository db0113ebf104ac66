package events

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

const receiveTimeout = 30 * time.Second

var changeOfEverything = Change{Table: Wildcard, Scope: Wildcard}

// startListener returns the changes that follow the first connection.
func startListener(t *testing.T, databaseURL string) <-chan Change {
	t.Helper()
	config, err := store.ParseConfig(databaseURL)
	require.NoError(t, err)
	changes := make(chan Change, 100)
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() {
		Listen(ctx, config.ConnConfig, store.ChangeChannel, slog.New(slog.DiscardHandler), func(change Change) { changes <- change })
	})
	t.Cleanup(func() {
		cancel()
		group.Wait()
	})
	require.Equal(t, changeOfEverything, receiveChange(t, changes))
	return changes
}

func receiveChange(t *testing.T, changes <-chan Change) Change {
	t.Helper()
	select {
	case change := <-changes:
		return change
	case <-time.After(receiveTimeout):
		require.FailNow(t, "no change arrived", "timeout %s", receiveTimeout)
		return Change{}
	}
}

func insertSite(t *testing.T, database *storetest.Database, areaCode string) {
	t.Helper()
	database.Exec(t, `INSERT INTO sites (id, system_type, name, road_no, province_code, area_code, lat, lng)
		VALUES ('s1', 'cctv', 'Site', 'อย.4005', 'TH-14', $1, 14, 100)`, areaCode)
}

func TestListenReportsTheTableAndAreaOfAWrite(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	changes := startListener(t, database.URL)

	insertSite(t, database, "north:1")

	require.Equal(t, Change{Table: "sites", Scope: "north:1"}, receiveChange(t, changes))
}

func TestListenReconnectsAndReportsThatEverythingChanged(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	proxy := storetest.NewProxy(t, database)
	changes := startListener(t, proxy.URL)

	proxy.Disconnect()
	proxy.Restore()

	require.Equal(t, changeOfEverything, receiveChange(t, changes))
	insertSite(t, database, "A1")
	require.Equal(t, Change{Table: "sites", Scope: "A1"}, receiveChange(t, changes))
}

func TestListenReconnectsAfterSilentPacketLoss(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	proxy := storetest.NewProxy(t, database)
	changes := startListener(t, proxy.URL)

	proxy.DropPackets()
	time.Sleep(idlePingInterval + commandTimeout)
	proxy.Restore()

	require.Equal(t, changeOfEverything, receiveChange(t, changes))
}

func TestListenKeepsAnIdleConnectionThatAnswersPings(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	changes := startListener(t, database.URL)

	time.Sleep(idlePingInterval + time.Second)
	insertSite(t, database, "A1")

	require.Equal(t, Change{Table: "sites", Scope: "A1"}, receiveChange(t, changes))
}
