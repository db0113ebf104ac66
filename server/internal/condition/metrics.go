package condition

import "kilopost/internal/contract"

// Metric describes a known site statistic. None of them can be negative.
type Metric struct {
	Unit        contract.MetricUnit
	Aggregation contract.MetricSeriesAggregation
}

// KnownMetrics is keyed by the value of site_stats.metric. Any other metric is averaged and has no unit.
var KnownMetrics = map[string]Metric{
	"vehicleCount":        {contract.MetricUnitVehicles, contract.MetricSeriesAggregationSum},
	"incidentCount":       {contract.MetricUnitIncidents, contract.MetricSeriesAggregationSum},
	"crossingCount":       {contract.MetricUnitCrossings, contract.MetricSeriesAggregationSum},
	"overloadCount":       {contract.MetricUnitVehicles, contract.MetricSeriesAggregationSum},
	"energyKwh":           {contract.MetricUnitKwh, contract.MetricSeriesAggregationSum},
	"speedKmh":            {contract.MetricUnitKmh, contract.MetricSeriesAggregationAverage},
	"cycleSeconds":        {contract.MetricUnitSeconds, contract.MetricSeriesAggregationAverage},
	"availabilityPercent": {contract.MetricUnitPercent, contract.MetricSeriesAggregationAverage},
	"lampsOnPercent":      {contract.MetricUnitPercent, contract.MetricSeriesAggregationAverage},
	"grossWeightTonnes":   {contract.MetricUnitTonnes, contract.MetricSeriesAggregationAverage},
}
