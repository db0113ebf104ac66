package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func TestGetTrafficComparesLatestHourWithUsualPeak(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `INSERT INTO traffic_readings VALUES
		('traffic', '2025-01-02 01:00Z', 950, 1000, '{"car": 900, "truck": 50.0}'), ('traffic', '2025-01-02 00:00Z', 5, 7, '{"bus": 5}')`)

	detail := decodeBody[contract.TrafficDetail](t, server.get(t, "/traffic/traffic"))

	require.Equal(t, 0.95, *detail.PeakRatio)
	require.Equal(t, contract.TrafficLevelHeavy, *detail.TrafficLevel)
	require.Equal(t, map[string]int{"car": 900, "truck": 50}, detail.ByType)
}

func TestGetTrafficLeavesMissingHoursNull(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `INSERT INTO traffic_readings VALUES
		('traffic', '2025-01-01 01:00Z', 5), ('traffic', '2025-01-01 02:00Z', 0), ('traffic', '2025-01-02 01:00Z', 950)`)

	history := decodeBody[contract.TrafficDetail](t, server.get(t, "/traffic/traffic")).History

	require.Len(t, history, 24)
	require.Equal(t, contract.TrafficBucket{HourStart: time.Date(2025, 1, 1, 2, 0, 0, 0, time.UTC), Total: new(0)}, history[0])
	require.Nil(t, history[1].Total)
	require.Equal(t, new(950), history[23].Total)
}

func TestGetTrafficShowsHourOnlyAfterItEnds(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, "INSERT INTO traffic_readings VALUES ('traffic', '2025-01-01 01:00Z', 950), ('traffic', '2025-01-01 02:00Z', 30)")
	server.clock.Advance(time.Until(time.Date(2025, 1, 1, 2, 30, 0, 0, time.UTC)))

	require.Equal(t, 950, decodeBody[contract.TrafficDetail](t, server.get(t, "/traffic/traffic")).Total)

	server.clock.Advance(30 * time.Minute)
	require.Equal(t, 30, decodeBody[contract.TrafficDetail](t, server.get(t, "/traffic/traffic")).Total)
}

func TestGetFloodHistoryEndsWithLatestReading(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `INSERT INTO flood_readings VALUES
		('flood', '2025-01-02 01:00Z', 'flooded', NULL), ('flood', '2025-01-01 01:00Z', 'watch', 8), ('flood', '2025-01-01 00:59Z', 'normal', 0)`)

	require.JSONEq(t, `{
		"pointId": "flood", "level": "flooded", "waterCm": null, "passable": null, "waterChangeCmPerHour": null, "trend": null,
		"readAt": "2025-01-02T01:00:00Z",
		"history": [
			{"readAt": "2025-01-01T01:00:00Z", "level": "watch", "waterCm": 8},
			{"readAt": "2025-01-02T01:00:00Z", "level": "flooded", "waterCm": null}
		]
	}`, string(server.get(t, "/flood/flood").body))
}

func TestGetFloodComparesWithDepthNearestOneHourEarlier(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `INSERT INTO flood_readings VALUES
		('flood', '2025-01-01 08:00Z', 'watch', 30), ('flood', '2025-01-01 07:50Z', 'watch', 99), ('flood', '2025-01-01 07:00Z', 'watch', NULL),
		('flood', '2025-01-01 06:30Z', 'watch', 36), ('flood', '2025-01-01 06:00Z', 'watch', 0)`)

	require.Equal(t, new(-4.0), decodeBody[contract.FloodDetail](t, server.get(t, "/flood/flood")).WaterChangeCmPerHour)
}

func TestGetFloodHasNoTrendAfterTwoSilentHours(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, "INSERT INTO flood_readings VALUES ('flood', '2025-01-01 08:00Z', 'watch', 30), ('flood', '2025-01-01 05:59Z', 'watch', 0)")

	require.Nil(t, decodeBody[contract.FloodDetail](t, server.get(t, "/flood/flood")).Trend)
}

func TestGetAirGivesEPAIndexWithSourceAndTime(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `INSERT INTO air_readings VALUES
		('air', '2025-01-01 01:00Z', 18.5, 'Pratu Chai', 'Air4Thai'), ('air', '2025-01-01 00:00Z', 9, 'Pratu Chai', 'Air4Thai')`)

	require.JSONEq(t, `{
		"pointId": "air", "aqi": 69, "band": "moderate", "pm25": 18.5, "stationName": "Pratu Chai", "source": "Air4Thai",
		"measuredAt": "2025-01-01T01:00:00Z",
		"history": [{"measuredAt": "2025-01-01T00:00:00Z", "aqi": 50, "pm25": 9}, {"measuredAt": "2025-01-01T01:00:00Z", "aqi": 69, "pm25": 18.5}]
	}`, string(server.get(t, "/air/air").body))
}

func TestInstallationDetails(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.database.Exec(t, `
		INSERT INTO sign_readings VALUES ('sign', '2025-01-01 01:00Z', false), ('sign', '2025-01-01 00:00Z', true);
		UPDATE points SET adaptive = true, lamp_count = 36, circuit_count = 2`)

	for path, expected := range map[string]string{
		"/signs/sign":        `{"pointId": "sign", "working": false, "checkedAt": "2025-01-01T01:00:00Z"}`,
		"/signals/signal":    `{"pointId": "signal", "adaptive": true}`,
		"/lighting/lighting": `{"pointId": "lighting", "lampCount": 36, "circuitCount": 2}`,
	} {
		require.JSONEq(t, expected, string(server.get(t, path).body))
	}
}

func TestDetailWithoutReadingAnswersNoReading(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, path := range []string{"/traffic/traffic", "/flood/flood", "/air/air", "/signs/sign", "/signals/signal", "/lighting/lighting"} {
		requireProblem(t, server.get(t, path), http.StatusNotFound, contract.ProblemCodeNoReading)
	}
}

func TestDetailOfAnotherLayerAnswersNotFound(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, path := range []string{"/traffic/flood", "/flood/air", "/air/flood", "/signs/flood", "/signals/flood", "/lighting/flood"} {
		requireProblem(t, server.get(t, path), http.StatusNotFound, contract.ProblemCodeNotFound)
	}
}
