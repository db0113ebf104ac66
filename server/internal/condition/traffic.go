package condition

import "kilopost/internal/contract"

const (
	minModerateRatio = 0.5
	maxModerateRatio = 0.9
)

// ClassifyTraffic returns total/usualPeakTotal and its level, or nil twice when usualPeakTotal is 0.
func ClassifyTraffic(total, usualPeakTotal int) (peakRatio *float64, level *contract.TrafficLevel) {
	if usualPeakTotal == 0 {
		return nil, nil
	}
	ratio := float64(total) / float64(usualPeakTotal)
	switch {
	case ratio < minModerateRatio:
		return &ratio, new(contract.TrafficLevelLight)
	case ratio <= maxModerateRatio:
		return &ratio, new(contract.TrafficLevelModerate)
	default:
		return &ratio, new(contract.TrafficLevelHeavy)
	}
}
