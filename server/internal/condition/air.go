// Package condition holds the rules that derive statuses, levels, trends and statistics from readings. It has no I/O
// and no clock.
package condition

import (
	"math"

	"kilopost/internal/contract"
)

// Concentrations are in tenths of µg/m³, so that interpolation is exact.
type aqiBreakpoint struct {
	lowTenths, highTenths int
	lowAQI, highAQI       int
}

// The US EPA's 2024 PM2.5 breakpoints (EPA-454/B-24-002). The last slope continues above its range.
var aqiBreakpoints = []aqiBreakpoint{
	{0, 90, 0, 50},
	{91, 354, 51, 100},
	{355, 554, 101, 150},
	{555, 1254, 151, 200},
	{1255, 2254, 201, 300},
	{2255, 3254, 301, 500},
}

// ComputeAQI converts a 24-hour PM2.5 average in µg/m³ to the US EPA's index.
func ComputeAQI(pm25 float64) int {
	// The EPA truncates to one decimal. The epsilon keeps a value just below its decimal form from losing a tenth.
	tenths := int(math.Floor(pm25*10 + 1e-9))
	var breakpoint aqiBreakpoint
	for _, breakpoint = range aqiBreakpoints {
		if tenths <= breakpoint.highTenths {
			break
		}
	}
	numerator := (breakpoint.highAQI - breakpoint.lowAQI) * (tenths - breakpoint.lowTenths)
	denominator := breakpoint.highTenths - breakpoint.lowTenths
	return breakpoint.lowAQI + int(math.Round(float64(numerator)/float64(denominator)))
}

// ClassifyAQI returns the band of an index value.
func ClassifyAQI(aqi int) contract.AqiBand {
	switch {
	case aqi <= 50:
		return contract.AqiBandGood
	case aqi <= 100:
		return contract.AqiBandModerate
	case aqi <= 150:
		return contract.AqiBandSensitive
	case aqi <= 200:
		return contract.AqiBandUnhealthy
	default:
		return contract.AqiBandVeryUnhealthy
	}
}
