package catalog

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

// The latest hour of every test is 08:00 on 1 March 2025 in Bangkok.
var baselineTestTime = time.Date(2025, 3, 1, 3, 0, 0, 0, time.UTC)

type baselineFixture struct {
	*Catalog
	database *storetest.Database
}

func newBaselineFixture(t *testing.T) baselineFixture {
	t.Helper()
	database := storetest.NewDatabase(t)
	database.Exec(t, `
		INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
		VALUES ('point', 'traffic', 'Point', 'อย.4005', 'TH-14', 14.4, 100.5);
		INSERT INTO traffic_readings (point_id, hour_start, total) VALUES ('point', '2025-03-01 08:00+07', 9000)`)
	return baselineFixture{New(database.Pool, func() time.Time { return baselineTestTime }), database}
}

// insertDays writes one day per peak, going back from firstDayOffset days before 1 March. Each day has hourCount
// hours from midnight, and its peak is the first.
func (f baselineFixture) insertDays(t *testing.T, firstDayOffset, hourCount int, peaks ...int) {
	t.Helper()
	for index, peak := range peaks {
		f.database.Exec(t, `
			INSERT INTO traffic_readings (point_id, hour_start, total)
			SELECT 'point', timestamptz '2025-03-01 00:00+07' + (hour - 24 * $1::int) * interval '1 hour',
				CASE hour WHEN 0 THEN $3::int ELSE 1 END
			FROM generate_series(0, $2::int - 1) AS hour`, firstDayOffset+index, hourCount, peak)
	}
}

func (f baselineFixture) getUsualPeak(t *testing.T) int {
	t.Helper()
	detail, err := f.GetTraffic(t.Context(), "point")
	require.NoError(t, err)
	return detail.UsualPeakTotal
}

func newCachedBaselineFixture(t *testing.T) baselineFixture {
	t.Helper()
	fixture := newBaselineFixture(t)
	fixture.insertDays(t, 1, 24, 100, 100, 100, 100, 100, 100, 100)
	require.NoError(t, fixture.UpdateBaselines(t.Context()))
	return fixture
}

func TestUsualPeakIsMedianOfDailyPeaksInBangkokDays(t *testing.T) {
	t.Parallel()
	fixture := newBaselineFixture(t)

	// Cut in UTC, none of these days would have 20 hours with its own peak.
	fixture.insertDays(t, 1, 20, 100, 200, 300, 400, 500, 600, 700, 5000)

	require.Equal(t, 450, fixture.getUsualPeak(t))
}

func TestUsualPeakNeedsSevenDaysOfTwentyHours(t *testing.T) {
	t.Parallel()
	fixture := newBaselineFixture(t)

	fixture.insertDays(t, 1, 20, 100, 100, 100, 100, 100, 100)
	fixture.insertDays(t, 7, 19, 100)

	require.Equal(t, 0, fixture.getUsualPeak(t))
}

func TestUsualPeakCoversTwentyEightDays(t *testing.T) {
	t.Parallel()
	fixture := newBaselineFixture(t)

	fixture.insertDays(t, 22, 24, 100, 200, 300, 400, 500, 600, 700, 800)

	require.Equal(t, 400, fixture.getUsualPeak(t))
}

func TestSuppliedUsualPeakOverridesBaseline(t *testing.T) {
	t.Parallel()
	fixture := newCachedBaselineFixture(t)

	fixture.database.Exec(t, "UPDATE traffic_readings SET usual_peak_total = 1000 WHERE total = 9000")

	require.Equal(t, 1000, fixture.getUsualPeak(t))
}

func TestNewHourKeepsCachedBaseline(t *testing.T) {
	t.Parallel()
	fixture := newCachedBaselineFixture(t)
	fixture.database.Exec(t, "UPDATE traffic_baselines SET usual_peak_total = 123")

	fixture.database.Exec(t, "INSERT INTO traffic_readings (point_id, hour_start, total) VALUES ('point', '2025-03-01 09:00+07', 5)")
	require.NoError(t, fixture.UpdateBaselines(t.Context()))

	require.Equal(t, 123, fixture.getUsualPeak(t))
}

func TestRewritingSameHistoryKeepsCachedBaseline(t *testing.T) {
	t.Parallel()
	fixture := newCachedBaselineFixture(t)
	fixture.database.Exec(t, "UPDATE traffic_baselines SET usual_peak_total = 123")

	fixture.database.Exec(t, "UPDATE traffic_readings SET total = total")

	require.Equal(t, 123, fixture.getUsualPeak(t))
}

func TestChangedHistoryReplacesCachedBaseline(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		sql      string
		expected int
	}{
		"update": {"UPDATE traffic_readings SET total = 200 WHERE total = 100", 200},
		"delete": {"DELETE FROM traffic_readings WHERE total = 1", 0},
		"truncate": {`TRUNCATE traffic_readings;
			INSERT INTO traffic_readings (point_id, hour_start, total) VALUES ('point', '2025-03-01 08:00+07', 5)`, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := newCachedBaselineFixture(t)

			fixture.database.Exec(t, testCase.sql)

			require.Equal(t, testCase.expected, fixture.getUsualPeak(t), "before the job")
			require.NoError(t, fixture.UpdateBaselines(t.Context()))
			require.Equal(t, testCase.expected, fixture.getUsualPeak(t), "after the job")
		})
	}
}

func TestUpdateBaselinesPreparesNextDayAfterLastHour(t *testing.T) {
	t.Parallel()
	fixture := newCachedBaselineFixture(t)
	fixture.now = func() time.Time { return baselineTestTime.Add(24 * time.Hour) }

	fixture.database.Exec(t, "INSERT INTO traffic_readings (point_id, hour_start, total) VALUES ('point', '2025-03-01 23:00+07', 5)")
	require.NoError(t, fixture.UpdateBaselines(t.Context()))

	days := storetest.QueryValue[[]string](t, fixture.database, "SELECT array_agg(day::text ORDER BY day) FROM valid_traffic_baselines")
	require.Equal(t, []string{"2025-03-01", "2025-03-02"}, days)
}
