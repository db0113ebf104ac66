package catalog

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/condition"
	"kilopost/internal/contract"
	"kilopost/internal/store"
)

const historyHours = 24

// Errors of the detail queries. Any other error is a database failure.
var (
	ErrPointNotFound = errors.New("no point of this layer has this id")
	ErrNoReading     = errors.New("point has no reading")
)

// GetTraffic returns a point's latest complete hour and the 24 hours that end with it.
func (c *Catalog) GetTraffic(ctx context.Context, id string) (contract.TrafficDetail, error) {
	latest, err := getLatestReading(ctx, c, id, contract.LayerTraffic,
		func(ctx context.Context, ids []string) ([]store.ListLatestTrafficRow, error) {
			return c.queries.ListLatestTraffic(ctx, store.ListLatestTrafficParams{PointIds: ids, Now: c.now()})
		})
	if err != nil {
		return contract.TrafficDetail{}, err
	}
	firstHour := latest.HourStart.Add(-(historyHours - 1) * time.Hour)
	rows, err := c.queries.ListTrafficHistory(ctx, store.ListTrafficHistoryParams{PointID: id, StartTime: firstHour, EndTime: latest.HourStart})
	if err != nil {
		return contract.TrafficDetail{}, fmt.Errorf("list traffic history: %w", err)
	}

	summary := summarizeTraffic(latest)
	detail := contract.TrafficDetail{
		PointID:        id,
		HourStart:      summary.HourStart,
		Total:          summary.Total,
		UsualPeakTotal: summary.UsualPeakTotal,
		PeakRatio:      summary.PeakRatio,
		TrafficLevel:   summary.TrafficLevel,
		ByType:         map[string]int{},
		History:        make([]contract.TrafficBucket, historyHours),
	}
	for hour := range detail.History {
		detail.History[hour].HourStart = firstHour.Add(time.Duration(hour) * time.Hour)
	}
	for _, row := range rows {
		detail.History[row.HourStart.Sub(firstHour)/time.Hour].Total = new(int(row.Total))
		if row.HourStart.Equal(latest.HourStart) {
			detail.ByType, err = decodeVehicleCounts(row.ByType)
		}
	}
	return detail, err
}

// GetFlood returns a point's latest flood reading and those of the 24 hours before it.
func (c *Catalog) GetFlood(ctx context.Context, id string) (contract.FloodDetail, error) {
	latest, err := getLatestReading(ctx, c, id, contract.LayerFlood, c.queries.ListLatestFloods)
	if err != nil {
		return contract.FloodDetail{}, err
	}
	rows, err := c.queries.ListFloodHistory(ctx, store.ListFloodHistoryParams{
		PointID: id, StartTime: latest.ReadAt.Add(-historyHours * time.Hour), EndTime: latest.ReadAt,
	})
	if err != nil {
		return contract.FloodDetail{}, fmt.Errorf("list flood history: %w", err)
	}
	history := make([]contract.FloodSample, len(rows))
	for index, row := range rows {
		history[index] = contract.FloodSample{ReadAt: row.ReadAt, Level: contract.FloodLevel(row.Level), WaterCm: row.WaterCm}
	}
	summary := summarizeFlood(latest)
	return contract.FloodDetail{
		PointID:              id,
		Level:                summary.Level,
		WaterCm:              summary.WaterCm,
		Passable:             summary.Passable,
		WaterChangeCmPerHour: summary.WaterChangeCmPerHour,
		Trend:                summary.Trend,
		ReadAt:               summary.ReadAt,
		History:              history,
	}, nil
}

// GetAir returns a point's latest air reading and those of the 24 hours before it.
func (c *Catalog) GetAir(ctx context.Context, id string) (contract.AirDetail, error) {
	latest, err := getLatestReading(ctx, c, id, contract.LayerAir, c.queries.ListLatestAir)
	if err != nil {
		return contract.AirDetail{}, err
	}
	rows, err := c.queries.ListAirHistory(ctx, store.ListAirHistoryParams{
		PointID: id, StartTime: latest.MeasuredAt.Add(-historyHours * time.Hour), EndTime: latest.MeasuredAt,
	})
	if err != nil {
		return contract.AirDetail{}, fmt.Errorf("list air history: %w", err)
	}
	history := make([]contract.AirSample, len(rows))
	for index, row := range rows {
		history[index] = contract.AirSample{MeasuredAt: row.MeasuredAt, Aqi: condition.ComputeAQI(row.Pm25), Pm25: row.Pm25}
	}
	summary := summarizeAir(latest)
	return contract.AirDetail{
		PointID:     id,
		Aqi:         summary.Aqi,
		Band:        summary.Band,
		Pm25:        summary.Pm25,
		StationName: summary.StationName,
		Source:      summary.Source,
		MeasuredAt:  summary.MeasuredAt,
		History:     history,
	}, nil
}

// GetSign returns the latest check of a message sign.
func (c *Catalog) GetSign(ctx context.Context, id string) (contract.SignStatus, error) {
	latest, err := getLatestReading(ctx, c, id, contract.LayerVms, c.queries.ListLatestSigns)
	if err != nil {
		return contract.SignStatus{}, err
	}
	return contract.SignStatus{PointID: id, Working: latest.Working, CheckedAt: latest.CheckedAt}, nil
}

// GetSignal returns a signal junction.
func (c *Catalog) GetSignal(ctx context.Context, id string) (contract.Signal, error) {
	point, err := c.getPoint(ctx, id, contract.LayerSignal)
	if err != nil {
		return contract.Signal{}, err
	}
	if point.Adaptive == nil {
		return contract.Signal{}, ErrNoReading
	}
	return contract.Signal{PointID: id, Adaptive: *point.Adaptive}, nil
}

// GetLighting returns a lighting cabinet.
func (c *Catalog) GetLighting(ctx context.Context, id string) (contract.LightingCabinet, error) {
	point, err := c.getPoint(ctx, id, contract.LayerLighting)
	if err != nil {
		return contract.LightingCabinet{}, err
	}
	if point.LampCount == nil {
		return contract.LightingCabinet{}, ErrNoReading
	}
	return contract.LightingCabinet{PointID: id, LampCount: int(*point.LampCount), CircuitCount: convertCount(point.CircuitCount)}, nil
}

func (c *Catalog) getPoint(ctx context.Context, id string, layer contract.Layer) (store.Point, error) {
	point, err := c.queries.GetPoint(ctx, store.GetPointParams{ID: id, Layer: string(layer)})
	if errors.Is(err, pgx.ErrNoRows) {
		return store.Point{}, ErrPointNotFound
	}
	if err != nil {
		return store.Point{}, fmt.Errorf("get point: %w", err)
	}
	return point, nil
}

// getLatestReading runs the snapshot's query for one point, so that a list and a detail cannot disagree on a rule.
func getLatestReading[Row any](
	ctx context.Context, c *Catalog, id string, layer contract.Layer, listLatest func(context.Context, []string) ([]Row, error),
) (latest Row, err error) {
	if _, err := c.getPoint(ctx, id, layer); err != nil {
		return latest, err
	}
	rows, err := listLatest(ctx, []string{id})
	if err != nil {
		return latest, fmt.Errorf("get latest %s reading: %w", layer, err)
	}
	if len(rows) == 0 {
		return latest, ErrNoReading
	}
	return rows[0], nil
}

// decodeVehicleCounts reads floats, because jsonb keeps a whole number in the form that it was written in, such as 5.0.
func decodeVehicleCounts(encoded []byte) (map[string]int, error) {
	var values map[string]float64
	if err := json.Unmarshal(encoded, &values); err != nil {
		return nil, fmt.Errorf("decode by_type: %w", err)
	}
	counts := make(map[string]int, len(values))
	for vehicleType, value := range values {
		counts[vehicleType] = int(value)
	}
	return counts, nil
}
