package condition

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func TestComputeAQIAtBreakpoints(t *testing.T) {
	expectedByPM25 := map[float64]int{
		0: 0, 9.0: 50, 9.1: 51, 18.5: 69, 35.4: 100, 35.5: 101, 55.4: 150, 55.5: 151,
		125.4: 200, 125.5: 201, 225.4: 300, 225.5: 301, 325.4: 500,
	}
	for pm25, expected := range expectedByPM25 {
		require.Equal(t, expected, ComputeAQI(pm25), "pm25 %v", pm25)
	}
}

func TestComputeAQITruncatesToOneDecimal(t *testing.T) {
	require.Equal(t, 50, ComputeAQI(9.09))
}

func TestComputeAQIContinuesLastSlope(t *testing.T) {
	require.Equal(t, 699, ComputeAQI(425.3))
}

func TestClassifyAQIAtBandLimits(t *testing.T) {
	expectedByAQI := map[int]contract.AqiBand{
		50: "good", 51: "moderate", 100: "moderate", 101: "sensitive", 150: "sensitive",
		151: "unhealthy", 200: "unhealthy", 201: "veryUnhealthy",
	}
	for aqi, expected := range expectedByAQI {
		require.Equal(t, expected, ClassifyAQI(aqi), "aqi %d", aqi)
	}
}

func TestClassifyTrafficComparesUnroundedRatio(t *testing.T) {
	expectedByTotal := map[int]contract.TrafficLevel{0: "light", 4999: "light", 5000: "moderate", 9000: "moderate", 9001: "heavy"}
	for total, expected := range expectedByTotal {
		ratio, level := ClassifyTraffic(total, 10000)
		require.Equal(t, expected, *level, "total %d", total)
		require.Equal(t, float64(total)/10000, *ratio)
	}
}

func TestClassifyTrafficGivesNoLevelWithoutUsualPeak(t *testing.T) {
	ratio, level := ClassifyTraffic(950, 0)

	require.Nil(t, ratio)
	require.Nil(t, level)
}

func TestClassifyFloodTrend(t *testing.T) {
	cases := []struct {
		earlierCm, latestCm float64
		interval            time.Duration
		expectedRate        float64
		expectedTrend       contract.FloodTrend
	}{
		{36, 42, time.Hour, 6, "rising"},
		{1.3, 2.3, time.Hour, 1, "rising"},
		{10, 10.9, time.Hour, 0.9, "steady"},
		{10, 9, 2 * time.Hour, -0.5, "steady"},
		{10, 9.5, 30 * time.Minute, -1, "falling"},
	}
	for _, testCase := range cases {
		rate, trend := ClassifyFloodTrend(&testCase.earlierCm, &testCase.latestCm, testCase.interval)
		require.Equal(t, testCase.expectedRate, *rate)
		require.Equal(t, testCase.expectedTrend, *trend)
	}
}

func TestClassifyFloodTrendDoesNotReadUnknownDepthAsZero(t *testing.T) {
	rate, trend := ClassifyFloodTrend(new(40.0), nil, time.Hour)

	require.Nil(t, rate)
	require.Nil(t, trend)
}

func TestGetFloodStatusFollowsLevel(t *testing.T) {
	expectedByLevel := map[contract.FloodLevel]contract.PointStatus{"normal": "ok", "watch": "warning", "flooded": "critical"}
	for level, expected := range expectedByLevel {
		require.Equal(t, expected, GetFloodStatus(level, nil))
		require.Equal(t, expected, GetFloodStatus(level, new(true)))
	}
}

func TestGetFloodStatusIsCriticalWhenImpassableAtNormalLevel(t *testing.T) {
	require.Equal(t, contract.PointStatusCritical, GetFloodStatus(contract.FloodLevelNormal, new(false)))
}

func TestGetTrafficStatusFollowsLevel(t *testing.T) {
	expectedByLevel := map[contract.TrafficLevel]contract.PointStatus{"light": "ok", "moderate": "warning", "heavy": "critical"}
	for level, expected := range expectedByLevel {
		require.Equal(t, expected, GetTrafficStatus(&level))
	}
}

func TestGetTrafficStatusIsOkWithoutLevel(t *testing.T) {
	require.Equal(t, contract.PointStatusOk, GetTrafficStatus(nil))
}

func TestGetAirStatusAtLimits(t *testing.T) {
	for aqi, expected := range map[int]contract.PointStatus{50: "ok", 51: "warning", 150: "warning", 151: "critical", 300: "critical"} {
		require.Equal(t, expected, GetAirStatus(ClassifyAQI(aqi)), "aqi %d", aqi)
	}
}
