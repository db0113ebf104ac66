package api

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func TestListPointsAppliesFilters(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	ayutthayaIDs := []string{"air", "flood", "lighting", "sign", "signal", "traffic"}

	for query, expected := range map[string][]string{
		"province=TH-14": ayutthayaIDs,
		"province=nan":   {"nan-flood"},
		"province=" + url.QueryEscape("จ.น่าน"): {"nan-flood"},
		"province=TH-50": {},
		"tile=9/398/235": ayutthayaIDs,
		"tile=9/399/235": {},
		"road=" + url.QueryEscape("นน ๔๐๐๕"): {"nan-flood"},
		"layer=traffic,flood,flood":          {"flood", "nan-flood", "traffic"},
		"ids=traffic,unknown,air,air":        {"air", "traffic"},
		"ids=unknown":                        {},
		"layer=lighting&province=TH-14":      {"lighting"},
		"ids=flood,nan-flood&province=TH-55": {"nan-flood"},
		"ids=flood,nan-flood&tile=9/398/235": {"flood"},
	} {
		require.Equal(t, expected, server.listPointIDs(t, query), query)
	}
}

func TestListPointsNamesInvalidFilter(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for query, expectedDetail := range map[string]string{
		"":                                      "at least one of",
		"layer=flood,lighting":                  "layer lighting also requires",
		"layer=rain":                            "layer must be",
		"layer=":                                "layer must be",
		"tile=14/1/1":                           "tile zoom must be 9, got 14",
		"tile=9/512/0":                          "tile x and y must be below 512",
		"tile=9/-1/0":                           "tile must be z/x/y",
		"province=Atlantis":                     `got "Atlantis"`,
		"province=TH-14&province=TH-55":         "province must be",
		"road=%20":                              "road must not be blank",
		"ids=":                                  "ids must be",
		"ids=" + strings.Repeat("a,", 50) + "a": "ids must be a list of 1 to 50 values",
	} {
		body := requireProblem(t, server.get(t, "/points?"+query), http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
		require.Contains(t, *body.Detail, expectedDetail, query)
	}
}

func TestPointCarriesLatestReading(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, insertFloodedReadingSQL+`;
		INSERT INTO flood_readings VALUES ('flood', '2025-01-01 07:00+07', 'watch', 36, true);
		UPDATE points SET kilometer = 12.5`)

	require.JSONEq(t, `{
		"id": "flood", "layer": "flood", "name": "สะพานบางบาล", "nameEn": "Bang Ban bridge", "roadNo": "อย.4005",
		"province": "TH-14", "district": "บางบาล", "kilometer": 12.5, "lat": 14.38, "lng": 100.48,
		"status": "critical", "updatedAt": "2025-01-01T01:00:00Z",
		"latestReading": {
			"layer": "flood", "level": "flooded", "waterCm": 42, "passable": false,
			"waterChangeCmPerHour": 6, "trend": "rising", "readAt": "2025-01-01T01:00:00Z"
		}
	}`, string(server.get(t, "/points/flood").body))
}

func TestPointStatusFollowsReadingOfEachLayer(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, insertFloodedReadingSQL+`;
		INSERT INTO traffic_readings VALUES ('traffic', '2025-01-01 08:00+07', 950, 1000);
		INSERT INTO air_readings VALUES ('air', '2025-01-01 08:00+07', 18.5, 'Station', 'Air4Thai');
		INSERT INTO sign_readings VALUES ('sign', '2025-01-01 08:00+07', false);
		UPDATE points SET adaptive = false, lamp_count = 36`)

	statusByID := map[string]contract.PointStatus{}
	for _, point := range decodeBody[[]contract.Point](t, server.get(t, "/points?province=TH-14")) {
		statusByID[point.ID] = point.Status
	}

	require.Equal(t, map[string]contract.PointStatus{
		"flood": "critical", "traffic": "critical", "air": "warning", "sign": "fault", "signal": "ok", "lighting": "ok",
	}, statusByID)
}

func TestPointWithoutReadingIsUnknown(t *testing.T) {
	t.Parallel()
	points := decodeBody[[]contract.Point](t, newPublicTestServer(t).get(t, "/points?province=TH-14"))

	require.Len(t, points, 6)
	for _, point := range points {
		require.Equal(t, contract.PointStatusUnknown, point.Status, point.ID)
		require.Nil(t, point.UpdatedAt, point.ID)
		require.Nil(t, point.LatestReading, point.ID)
	}
}

func TestTrafficPointIsUpdatedAtEndOfItsHour(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	server.writeRows(t, "INSERT INTO traffic_readings VALUES ('traffic', '2025-01-01 01:00Z', 950)")

	require.Equal(t, time.Date(2025, 1, 1, 2, 0, 0, 0, time.UTC), *server.getPoint(t, "traffic").UpdatedAt)
}

func TestRemovedPointIsHidden(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	server.writeRows(t, insertFloodedReadingSQL+"; UPDATE points SET removed_at = now() WHERE id = 'flood'")

	require.Equal(t, []string{"nan-flood"}, server.listPointIDs(t, "layer=flood"))
	requireProblem(t, server.get(t, "/points/flood"), http.StatusNotFound, contract.ProblemCodeNotFound)
	requireProblem(t, server.get(t, "/flood/flood"), http.StatusNotFound, contract.ProblemCodeNotFound)
}

func TestPointIDMayHoldEscapedCharacters(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, id := range []string{strings.Repeat("น", 64), "50%", "%41", "a+b", "a?b#c", "a;b&c=d"} {
		server.writeRows(t, "UPDATE points SET id = $1 WHERE layer = 'signal'", id)

		require.Equal(t, id, server.getPoint(t, url.PathEscape(id)).ID)
		require.Equal(t, []string{id}, server.listPointIDs(t, "ids="+url.QueryEscape(id)))
	}
}

func TestGetRoad(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for roadNo, expected := range map[string]string{
		"อย4005": `{"roadNo": "อย.4005", "name": "แยกทางหลวงหมายเลข 3412 - บ้านผักไห่", "nameEn": "Bang Ban - Phak Hai",
			"provinces": ["TH-14"], "pointCount": 6}`,
		"อท.4005": `{"roadNo": "อท.4005", "name": "แยกทางหลวงหมายเลข 3064 - บ้านโคกช้าง", "nameEn": null,
			"provinces": ["TH-15"], "pointCount": 0}`,
		"นน.๔๐๐๕": `{"roadNo": "นน.4005", "name": null, "nameEn": null, "provinces": ["TH-55"], "pointCount": 1}`,
	} {
		require.JSONEq(t, expected, string(server.get(t, "/roads/"+url.PathEscape(roadNo)).body))
	}
}

func TestGetRoadAnswers404ForUnknownRoad(t *testing.T) {
	t.Parallel()

	requireProblem(t, newPublicTestServer(t).get(t, "/roads/4005"), http.StatusNotFound, contract.ProblemCodeNotFound)
}

func TestOverviewSummarizesEachProvince(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, `
		UPDATE points SET province_code = 'TH-14';
		INSERT INTO flood_readings VALUES ('flood', '2025-01-01 01:00Z', 'watch', 5, false), ('nan-flood', '2025-01-01 02:00Z', 'normal', 0, true)`)

	overview := decodeBody[[]contract.ProvinceOverview](t, server.get(t, "/overview"))

	require.Len(t, overview, 77)
	require.Contains(t, overview, contract.ProvinceOverview{
		Code: "TH-14", Name: "พระนครศรีอยุธยา", NameEn: "Phra Nakhon Si Ayutthaya", Lat: 14.374, Lng: 100.532,
		PointCounts:       contract.PointCounts{Traffic: 1, Flood: 2, Air: 1, Vms: 1, Signal: 1, Lighting: 1},
		FloodedReadTimes:  []time.Time{time.Date(2025, 1, 1, 1, 0, 0, 0, time.UTC)},
		LatestFloodReadAt: new(time.Date(2025, 1, 1, 2, 0, 0, 0, time.UTC)),
	})
}
