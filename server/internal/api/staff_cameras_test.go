package api

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func TestCameraAddressesAreInNoResponse(t *testing.T) {
	server, session := newStaffTestServer(t)

	for _, path := range []string{"/cameras", "/sites/site-A1"} {
		body := string(server.get(t, path, withBearer(session.AccessToken)).body)
		require.Contains(t, body, `"/media/camera-A1/stream.m3u8?token=`)
		require.Contains(t, body, `"/media/camera-A1/image?token=`)
		require.NotRegexp(t, `127\.0\.0\.1|operator|secret`, body)
	}
}

func TestListCamerasGivesNoURLForAbsentMedia(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, "UPDATE cameras SET stream_url = NULL, last_image_url = NULL")

	camera := getStaffBody[[]contract.Camera](t, server, session, "/cameras")[0]

	require.Nil(t, camera.StreamURL)
	require.Nil(t, camera.LastImageURL)
}

func TestListCamerasFiltersByRoad(t *testing.T) {
	server, session := newStaffTestServer(t)

	require.Equal(t, []string{"camera-A1"}, getStaffIDs(t, server, session, "/cameras?road=4005"))
	require.Empty(t, getStaffIDs(t, server, session, "/cameras?road=3021"))
}

func TestListAlertsSortsBySeverityThenAcknowledgementThenDuration(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, `
		DELETE FROM cameras;
		WITH outages (id, severity, is_acknowledged, hours) AS (
			VALUES ('minor', 1, false, 9), ('acknowledged', 3, true, 8), ('a-recent', 3, false, 1), ('b-long', 3, false, 2)
		), inserted AS (
			INSERT INTO cameras (id, site_id, name, online, offline_since)
			SELECT id, 'site-A1', id, false, now() - hours * interval '1 hour' FROM outages
		)
		INSERT INTO camera_alerts (id, camera_id, opened_at, severity, acknowledged_on_web)
		SELECT id, id, now(), severity, is_acknowledged FROM outages`)

	require.Equal(t, []string{"b-long", "a-recent", "acknowledged", "minor"}, getStaffIDs(t, server, session, "/alerts"))
}

func TestListAlertsChoosesOneAlertPerOfflineCamera(t *testing.T) {
	const insertOlderAlert = `INSERT INTO camera_alerts (id, camera_id, opened_at, severity)
		VALUES ('older', 'camera-A1', now() - interval '30 minutes', 3)`
	const openAlertBeforeOutage = "UPDATE camera_alerts SET opened_at = offline_since - interval '5 minutes' FROM cameras WHERE cameras.id = camera_id"
	testCases := map[string]struct {
		sql         string
		expectedIDs []string
	}{
		"the newest of the outage":        {insertOlderAlert, []string{"alert-A1"}},
		"opened five minutes before":      {openAlertBeforeOutage, []string{"alert-A1"}},
		"not one of an earlier outage":    {openAlertBeforeOutage + "; UPDATE camera_alerts SET opened_at = opened_at - interval '1 second'", []string{"camera/camera-A1"}},
		"none after the camera recovered": {"UPDATE cameras SET online = true", []string{}},
		"the newest for an unknown start": {`DELETE FROM cameras;
			INSERT INTO cameras (id, site_id, name, online) VALUES ('c1', 'site-A1', 'North', false);
			INSERT INTO camera_alerts (id, camera_id, opened_at, severity)
			VALUES ('old', 'c1', now() - interval '9 days', 3), ('new', 'c1', now() - interval '8 days', 1)`, []string{"new"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server, session := newStaffTestServer(t)

			server.writeStaffRows(t, testCase.sql)

			require.Equal(t, testCase.expectedIDs, getStaffIDs(t, server, session, "/alerts"))
		})
	}
}

func TestListAlertsDefaultsToUnacknowledgedSeverityTwo(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, "DELETE FROM camera_alerts")

	alert := getStaffBody[[]contract.CameraAlert](t, server, session, "/alerts")[0]

	require.Equal(t, 2, alert.Severity)
	require.False(t, alert.AcknowledgedOnWeb)
	require.Equal(t, alert.OfflineSince, alert.OpenedAt)
}

func TestListAlertsCountsTheDevicesOfTheSite(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, "INSERT INTO cameras (id, site_id, name, online) VALUES ('working', 'site-A1', 'South', true)")

	alert := getStaffBody[[]contract.CameraAlert](t, server, session, "/alerts")[0]

	require.Equal(t, 3, alert.SiteDeviceCount)
	require.Equal(t, 2, alert.SiteFaultyDeviceCount)
}
