package condition

import "kilopost/internal/contract"

// GetTrafficStatus returns the status of a traffic reading. level is nil without a usual peak.
func GetTrafficStatus(level *contract.TrafficLevel) contract.PointStatus {
	switch {
	case level == nil || *level == contract.TrafficLevelLight:
		return contract.PointStatusOk
	case *level == contract.TrafficLevelModerate:
		return contract.PointStatusWarning
	default:
		return contract.PointStatusCritical
	}
}

// GetFloodStatus returns the status of a flood reading. An impassable road is critical at any level.
func GetFloodStatus(level contract.FloodLevel, passable *bool) contract.PointStatus {
	isImpassable := passable != nil && !*passable
	switch {
	case isImpassable || level == contract.FloodLevelFlooded:
		return contract.PointStatusCritical
	case level == contract.FloodLevelWatch:
		return contract.PointStatusWarning
	default:
		return contract.PointStatusOk
	}
}

// GetAirStatus returns the status of an air reading.
func GetAirStatus(band contract.AqiBand) contract.PointStatus {
	switch band {
	case contract.AqiBandGood:
		return contract.PointStatusOk
	case contract.AqiBandModerate, contract.AqiBandSensitive:
		return contract.PointStatusWarning
	case contract.AqiBandUnhealthy, contract.AqiBandVeryUnhealthy:
		return contract.PointStatusCritical
	}
	return contract.PointStatusUnknown
}

// GetSignStatus returns the status of a message sign's check.
func GetSignStatus(isWorking bool) contract.PointStatus {
	if isWorking {
		return contract.PointStatusOk
	}
	return contract.PointStatusFault
}
