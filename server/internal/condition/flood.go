package condition

import (
	"math"
	"time"

	"kilopost/internal/contract"
)

const minTrendCmPerHour = 1

// ClassifyFloodTrend returns the rate of change between two depths and its trend, or nil twice when a depth is unknown.
func ClassifyFloodTrend(earlierCm, latestCm *float64, interval time.Duration) (cmPerHour *float64, trend *contract.FloodTrend) {
	if earlierCm == nil || latestCm == nil || interval <= 0 {
		return nil, nil
	}
	// Rounding removes floating-point error: 2.3 - 1.3 is less than 1.
	rate := math.Round((*latestCm-*earlierCm)/interval.Hours()*1000) / 1000
	switch {
	case rate >= minTrendCmPerHour:
		return &rate, new(contract.FloodTrendRising)
	case rate <= -minTrendCmPerHour:
		return &rate, new(contract.FloodTrendFalling)
	default:
		return &rate, new(contract.FloodTrendSteady)
	}
}
