package systemtest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kilopost/internal/contract"
	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

var staffCredentials = contract.LoginRequest{Username: "engineer", Password: "correct password"}

const seedSQL = `
	INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
	VALUES ('gauge', 'flood', 'Bang Ban bridge', 'อย.4005', 'TH-14', 14.3, 100.5);
	INSERT INTO flood_readings (point_id, read_at, level, water_cm) VALUES ('gauge', now() - interval '1 hour', 'normal', 0);
	INSERT INTO sites (id, system_type, name, road_no, province_code, area_code, lat, lng)
	VALUES ('site', 'cctv', 'Junction', 'อย.4005', 'TH-14', 'A1', 14.3, 100.5);
	INSERT INTO equipment (id, site_id, kind, status, last_change_at) VALUES ('ups', 'site', 'ups', 'online', now())`

// fixture is a database with one flood point, one site with a camera, and one staff account.
type fixture struct {
	database *storetest.Database
	// serverURL and writerURL connect under the documented roles.
	serverURL, writerURL string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	camera := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		_, _ = w.Write([]byte("#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nsegment.ts\n"))
	}))
	t.Cleanup(camera.Close)
	hash, err := bcrypt.GenerateFromPassword([]byte(staffCredentials.Password), bcrypt.MinCost)
	require.NoError(t, err)

	database := storetest.NewDatabase(t)
	database.Exec(t, seedSQL)
	database.Exec(t, "INSERT INTO cameras (id, site_id, name, online, stream_url) VALUES ('camera', 'site', 'North', true, $1)", camera.URL+"/live.m3u8")
	database.Exec(t, `INSERT INTO accounts (id, username, display_name, password_hash, role, area_codes)
		VALUES ('u1', $1, 'Engineer', $2, 'staff', '{A1}')`, staffCredentials.Username, string(hash))
	return fixture{
		database:  database,
		serverURL: storetest.NewRoleURL(t, database, storetest.ServerRole),
		writerURL: storetest.NewRoleURL(t, database, storetest.WriterRole),
	}
}

// newServerProxy returns a proxy whose URL connects under the server's role.
func (f fixture) newServerProxy(t *testing.T) *storetest.Proxy {
	t.Helper()
	pool, err := store.NewPool(t.Context(), f.serverURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return storetest.NewProxy(t, &storetest.Database{Name: f.database.Name, URL: f.serverURL, Pool: pool})
}

func execSQL(t *testing.T, connection *pgx.Conn, sql string) {
	t.Helper()
	_, err := connection.Exec(t.Context(), sql)
	require.NoError(t, err)
}

func getStreamURL(t *testing.T, client apiClient, session contract.Session) string {
	t.Helper()
	return *decodeBody[[]contract.Camera](t, client.get("/cameras", session.AccessToken))[0].StreamURL
}
