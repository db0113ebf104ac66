package api

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kilopost/internal/contract"
	"kilopost/internal/events"
	"kilopost/internal/store/storetest"
)

const staffPassword = "correct password"

// insertStaffAccount creates a staff account whose id and username are both username.
func insertStaffAccount(t *testing.T, database *storetest.Database, username string, areaCodes ...string) {
	t.Helper()
	hash, err := bcrypt.GenerateFromPassword([]byte(staffPassword), bcrypt.MinCost)
	require.NoError(t, err)
	database.Exec(t, `INSERT INTO accounts (id, username, display_name, password_hash, role, area_codes)
		VALUES ($1, $1, 'Engineer', $2, 'staff', coalesce($3::text[], '{}'))`, username, string(hash), areaCodes)
}

// insertFaultyArea creates site-<area> with faulty equipment-<area>, offline camera-<area>, alert-<area> and a statistic.
func insertFaultyArea(t *testing.T, database *storetest.Database, areaCode string) {
	t.Helper()
	database.Exec(t, `
		WITH site AS (
			INSERT INTO sites (id, system_type, name, name_en, road_no, province_code, area_code, kilometer, lat, lng)
			VALUES ('site-' || $1, 'cctv', 'แยกบางปะอิน', 'Bang Pa-in junction', 'อย.4005', 'TH-14', $1, 12.5, 14.2, 100.5)
		), equipment AS (
			INSERT INTO equipment (id, site_id, kind, status, last_change_at)
			VALUES ('equipment-' || $1, 'site-' || $1, 'ups', 'fault', now() - interval '2 hours')
		), camera AS (
			INSERT INTO cameras (id, site_id, name, online, offline_since, stream_url, last_image_url)
			VALUES ('camera-' || $1, 'site-' || $1, 'North', false, now() - interval '1 hour',
				'http://operator:secret@127.0.0.1:1/live.m3u8', 'http://127.0.0.1:1/still.jpg')
		), alert AS (
			INSERT INTO camera_alerts (id, camera_id, opened_at, severity) VALUES ('alert-' || $1, 'camera-' || $1, now(), 3)
		)
		INSERT INTO site_stats (site_id, metric, bucket_start, value) VALUES ('site-' || $1, 'metric-' || $1, now(), 1)`,
		areaCode)
}

// newStaffTestServer returns a server with faulty areas A1 and A2, and the session of account "engineer" in A1.
func newStaffTestServer(t *testing.T) (*testServer, contract.Session) {
	t.Helper()
	database := storetest.NewDatabase(t)
	insertFaultyArea(t, database, "A1")
	insertFaultyArea(t, database, "A2")
	insertStaffAccount(t, database, "engineer", "A1")
	server := startTestServer(t, database)
	return server, server.logIn(t, "engineer")
}

func (s *testServer) logIn(t *testing.T, username string) contract.Session {
	t.Helper()
	return decodeBody[contract.Session](t, s.post(t, "/auth/login", contract.LoginRequest{Username: username, Password: staffPassword}))
}

func (s *testServer) logOut(t *testing.T, session contract.Session) testResponse {
	t.Helper()
	return s.post(t, "/auth/logout", contract.RefreshRequest{RefreshToken: session.RefreshToken})
}

// writeStaffRows runs sql and invalidates the staff lists, without waiting for the notification.
func (s *testServer) writeStaffRows(t *testing.T, sql string, arguments ...any) {
	t.Helper()
	s.database.Exec(t, sql, arguments...)
	s.api.hub.Publish(events.Change{Table: events.Wildcard, Scope: events.Wildcard})
}

func getStaffBody[T any](t *testing.T, server *testServer, session contract.Session, path string) T {
	t.Helper()
	return decodeBody[T](t, server.get(t, path, withBearer(session.AccessToken)))
}

// getStaffIDs returns the id of each element of a list.
func getStaffIDs(t *testing.T, server *testServer, session contract.Session, path string) []string {
	t.Helper()
	ids := []string{}
	for _, element := range getStaffBody[[]struct{ ID string }](t, server, session, path) {
		ids = append(ids, element.ID)
	}
	return ids
}
