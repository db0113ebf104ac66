package catalog

import (
	"context"
	"fmt"
	"time"

	"kilopost/internal/condition"
	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// reading is what a point's latest reading adds to the point.
type reading struct {
	pointID   string
	status    contract.PointStatus
	updatedAt *time.Time
	// summary is the member of the contract.LatestReading union for the point's layer.
	summary any
}

func loadLatestReadings(ctx context.Context, queries *store.Queries, ids map[contract.Layer][]string, now time.Time) ([]reading, error) {
	traffic, err := queries.ListLatestTraffic(ctx, store.ListLatestTrafficParams{PointIds: ids[contract.LayerTraffic], Now: now})
	if err != nil {
		return nil, fmt.Errorf("list latest traffic readings: %w", err)
	}
	floods, err := queries.ListLatestFloods(ctx, ids[contract.LayerFlood])
	if err != nil {
		return nil, fmt.Errorf("list latest flood readings: %w", err)
	}
	air, err := queries.ListLatestAir(ctx, ids[contract.LayerAir])
	if err != nil {
		return nil, fmt.Errorf("list latest air readings: %w", err)
	}
	signs, err := queries.ListLatestSigns(ctx, ids[contract.LayerVms])
	if err != nil {
		return nil, fmt.Errorf("list latest sign readings: %w", err)
	}

	readings := make([]reading, 0, len(traffic)+len(floods)+len(air)+len(signs))
	for _, row := range traffic {
		summary := summarizeTraffic(row)
		hourEnd := row.HourStart.Add(time.Hour)
		readings = append(readings, reading{row.PointID, condition.GetTrafficStatus(summary.TrafficLevel), &hourEnd, summary})
	}
	for _, row := range floods {
		summary := summarizeFlood(row)
		readings = append(readings, reading{row.PointID, condition.GetFloodStatus(summary.Level, row.Passable), new(row.ReadAt), summary})
	}
	for _, row := range air {
		summary := summarizeAir(row)
		readings = append(readings, reading{row.PointID, condition.GetAirStatus(summary.Band), new(row.MeasuredAt), summary})
	}
	for _, row := range signs {
		summary := contract.SignSummary{Layer: contract.SignSummaryLayerVms, Working: row.Working, CheckedAt: row.CheckedAt}
		readings = append(readings, reading{row.PointID, condition.GetSignStatus(row.Working), new(row.CheckedAt), summary})
	}
	return readings, nil
}

// getInstallationReading returns the recorded facts of a signal or a lighting cabinet, which have no time. It returns
// nil when none are recorded, and for other layers.
func getInstallationReading(row store.Point) *reading {
	var summary any
	switch layer := contract.Layer(row.Layer); {
	case layer == contract.LayerSignal && row.Adaptive != nil:
		summary = contract.SignalSummary{Layer: contract.SignalSummaryLayerSignal, Adaptive: *row.Adaptive}
	case layer == contract.LayerLighting && row.LampCount != nil:
		summary = contract.LightingSummary{
			Layer:        contract.LightingSummaryLayerLighting,
			LampCount:    int(*row.LampCount),
			CircuitCount: convertCount(row.CircuitCount),
		}
	default:
		return nil
	}
	return &reading{pointID: row.ID, status: contract.PointStatusOk, summary: summary}
}

func summarizeTraffic(row store.ListLatestTrafficRow) contract.TrafficSummary {
	summary := contract.TrafficSummary{
		Layer:          contract.TrafficSummaryLayerTraffic,
		HourStart:      row.HourStart,
		Total:          int(row.Total),
		UsualPeakTotal: int(row.UsualPeakTotal),
	}
	summary.PeakRatio, summary.TrafficLevel = condition.ClassifyTraffic(summary.Total, summary.UsualPeakTotal)
	return summary
}

func summarizeFlood(row store.ListLatestFloodsRow) contract.FloodSummary {
	summary := contract.FloodSummary{
		Layer:    contract.FloodSummaryLayerFlood,
		Level:    contract.FloodLevel(row.Level),
		WaterCm:  row.WaterCm,
		Passable: row.Passable,
		ReadAt:   row.ReadAt,
	}
	interval := row.ReadAt.Sub(row.EarlierReadAt)
	summary.WaterChangeCmPerHour, summary.Trend = condition.ClassifyFloodTrend(row.EarlierWaterCm, row.WaterCm, interval)
	return summary
}

func summarizeAir(row store.AirReading) contract.AirSummary {
	aqi := condition.ComputeAQI(row.Pm25)
	return contract.AirSummary{
		Layer:       contract.AirSummaryLayerAir,
		Aqi:         aqi,
		Band:        condition.ClassifyAQI(aqi),
		Pm25:        row.Pm25,
		StationName: row.StationName,
		Source:      row.Source,
		MeasuredAt:  row.MeasuredAt,
	}
}

func convertCount(count *int32) *int {
	if count == nil {
		return nil
	}
	return new(int(*count))
}
