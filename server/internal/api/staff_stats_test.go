package api

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/condition"
	"kilopost/internal/contract"
)

// newStatsTestServer returns a server whose clock is at 2025-03-10 05:30 in Bangkok, when the UTC date is still the
// 9th. values lists the rows of site-A1 as (metric, bucket_start, value).
func newStatsTestServer(t *testing.T, values string) (*testServer, contract.Session) {
	t.Helper()
	server, _ := newStaffTestServer(t)
	server.clock.Advance(time.Until(time.Date(2025, 3, 9, 22, 30, 0, 0, time.UTC)))
	server.database.Exec(t, `INSERT INTO site_stats (site_id, metric, bucket_start, value)
		SELECT 'site-A1', column1, column2::timestamptz, column3 FROM (VALUES `+values+`) AS statistics`)
	return server, server.logIn(t, "engineer")
}

// getBucketValues returns the values that are not null, by the bucket's start in Bangkok.
func getBucketValues(series contract.MetricSeries) map[string]float64 {
	values := map[string]float64{}
	for _, bucket := range series.Buckets {
		if bucket.Value != nil {
			values[bucket.BucketStart.In(condition.BangkokZone).Format("01-02 15:04")] = *bucket.Value
		}
	}
	return values
}

func TestGetSiteStatsHasOneBucketPerHourOrDay(t *testing.T) {
	server, session := newStatsTestServer(t, "('vehicleCount', '2025-03-10 05:00+07', 1)")

	for query, expectedCount := range map[string]int{"": 24, "?range=24h": 24, "?range=7d": 7, "?range=30d": 30} {
		buckets := getStaffBody[contract.SiteStats](t, server, session, "/sites/site-A1/stats"+query).Metrics[0].Buckets
		require.Len(t, buckets, expectedCount, query)
		require.NotNil(t, buckets[expectedCount-1].Value, query)
	}
}

func TestGetSiteStatsCutsDaysAtMidnightInBangkok(t *testing.T) {
	server, session := newStatsTestServer(t, `
		('vehicleCount', '2025-03-03 23:00+07', 1), ('vehicleCount', '2025-03-04 00:00+07', 2),
		('vehicleCount', '2025-03-09 23:00+07', 4), ('vehicleCount', '2025-03-10 00:00+07', 8)`)

	stats := getStaffBody[contract.SiteStats](t, server, session, "/sites/site-A1/stats?range=7d")

	require.Equal(t, map[string]float64{"03-04 00:00": 2, "03-09 00:00": 4, "03-10 00:00": 8}, getBucketValues(stats.Metrics[0]))
}

func TestGetSiteStatsKeepsAMissingHourNullAndAZeroHourZero(t *testing.T) {
	server, session := newStatsTestServer(t, `
		('incidentCount', '2025-03-09 05:00+07', 1), ('incidentCount', '2025-03-09 06:00+07', 0), ('incidentCount', '2025-03-10 06:00+07', 1)`)

	stats := getStaffBody[contract.SiteStats](t, server, session, "/sites/site-A1/stats")

	require.Equal(t, map[string]float64{"03-09 06:00": 0}, getBucketValues(stats.Metrics[0]))
}

func TestGetSiteStatsAggregatesByMetric(t *testing.T) {
	expectedValues := map[string]float64{
		"vehicleCount": 40, "incidentCount": 40, "crossingCount": 40, "overloadCount": 40, "energyKwh": 40,
		"speedKmh": 20, "cycleSeconds": 20, "availabilityPercent": 20, "lampsOnPercent": 20, "grossWeightTonnes": 20,
	}
	server, session := newStatsTestServer(t, "('speedKmh', '2025-01-01 00:00+07', 0)")
	for metric := range expectedValues {
		server.database.Exec(t, `INSERT INTO site_stats (site_id, metric, bucket_start, value)
			VALUES ('site-A1', $1, '2025-03-10 04:00+07', 10), ('site-A1', $1, '2025-03-10 04:15+07', 30)`, metric)
	}

	actualValues := map[string]float64{}
	for _, series := range getStaffBody[contract.SiteStats](t, server, session, "/sites/site-A1/stats").Metrics {
		require.NotNil(t, series.Unit, series.Metric)
		actualValues[series.Metric] = getBucketValues(series)["03-10 04:00"]
	}

	require.Equal(t, expectedValues, actualValues)
}

func TestGetSiteStatsAveragesAnUnknownMetricWithoutAUnit(t *testing.T) {
	server, session := newStatsTestServer(t, "('cabinetCelsius', '2025-03-10 04:00+07', 30), ('cabinetCelsius', '2025-03-10 04:30+07', 40)")

	series := getStaffBody[contract.SiteStats](t, server, session, "/sites/site-A1/stats").Metrics[0]

	require.Nil(t, series.Unit)
	require.Equal(t, map[string]float64{"03-10 04:00": 35}, getBucketValues(series))
}
