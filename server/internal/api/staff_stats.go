package api

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"kilopost/internal/condition"
	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// bucketLayout is a run of equal buckets, of which the last is the current one.
type bucketLayout struct {
	size     contract.SiteStatsBucketSize
	duration time.Duration
	count    int
	start    time.Time
}

// GetSiteStats returns one series for each metric that has data in the range.
func (s *Server) GetSiteStats(ctx context.Context, request contract.GetSiteStatsRequestObject) (contract.GetSiteStatsResponseObject, error) {
	principal := getPrincipal(ctx)
	site, err := s.findSite(ctx, request.ID, principal.AreaCodes)
	if err != nil {
		return nil, err
	}
	statsRange := contract.StatsRangeN24H
	if request.Params.Range != nil {
		statsRange = *request.Params.Range
	}
	layout := buildBucketLayout(statsRange, s.now())
	rows, err := s.queries.ListSiteStatBuckets(ctx, store.ListSiteStatBucketsParams{
		SiteID:      site.ID,
		AreaCodes:   principal.AreaCodes,
		BucketHours: int32(layout.duration / time.Hour),
		RangeStart:  layout.start,
		RangeEnd:    layout.getBucketStart(layout.count),
	})
	if err != nil {
		return nil, fmt.Errorf("list site statistics: %w", err)
	}
	return contract.GetSiteStats200JSONResponse{
		SiteID:     site.ID,
		AreaCode:   site.AreaCode,
		Range:      statsRange,
		BucketSize: layout.size,
		Metrics:    buildMetricSeries(rows, layout),
	}, nil
}

func buildBucketLayout(statsRange contract.StatsRange, now time.Time) bucketLayout {
	if statsRange == contract.StatsRangeN24H {
		start := now.UTC().Truncate(time.Hour).Add(-23 * time.Hour)
		return bucketLayout{size: contract.SiteStatsBucketSizeHour, duration: time.Hour, count: 24, start: start}
	}
	dayCount := 7
	if statsRange == contract.StatsRangeN30D {
		dayCount = 30
	}
	year, month, day := now.In(condition.BangkokZone).Date()
	start := time.Date(year, month, day-dayCount+1, 0, 0, 0, 0, condition.BangkokZone).UTC()
	return bucketLayout{size: contract.SiteStatsBucketSizeDay, duration: 24 * time.Hour, count: dayCount, start: start}
}

func (l bucketLayout) getBucketStart(index int) time.Time {
	return l.start.Add(time.Duration(index) * l.duration)
}

// buildMetricSeries returns the series sorted by metric. A bucket without a row keeps a nil value.
func buildMetricSeries(rows []store.ListSiteStatBucketsRow, layout bucketLayout) []contract.MetricSeries {
	seriesByMetric := map[string]contract.MetricSeries{}
	for _, row := range rows {
		series, exists := seriesByMetric[row.Metric]
		if !exists {
			series = newMetricSeries(row.Metric, layout)
			seriesByMetric[row.Metric] = series
		}
		value := row.ValueAverage
		if series.Aggregation == contract.MetricSeriesAggregationSum {
			value = row.ValueSum
		}
		series.Buckets[row.BucketStart.Sub(layout.start)/layout.duration].Value = &value
	}
	metrics := slices.AppendSeq([]contract.MetricSeries{}, maps.Values(seriesByMetric))
	slices.SortFunc(metrics, func(a, b contract.MetricSeries) int { return cmp.Compare(a.Metric, b.Metric) })
	return metrics
}

func newMetricSeries(metric string, layout bucketLayout) contract.MetricSeries {
	series := contract.MetricSeries{
		Metric:      metric,
		Aggregation: contract.MetricSeriesAggregationAverage,
		Buckets:     make([]contract.StatBucket, layout.count),
	}
	if definition, isKnown := condition.KnownMetrics[metric]; isKnown {
		series.Unit = &definition.Unit
		series.Aggregation = definition.Aggregation
	}
	for index := range series.Buckets {
		series.Buckets[index].BucketStart = layout.getBucketStart(index)
	}
	return series
}
