package catalog

import (
	"time"

	"kilopost/internal/contract"
)

func buildOverview(points *inventory, readings []reading) []contract.ProvinceOverview {
	overview := make([]contract.ProvinceOverview, len(points.provinces))
	overviewByCode := map[string]*contract.ProvinceOverview{}
	for index, province := range points.provinces {
		counts := points.pointCounts[province.Code]
		overview[index] = contract.ProvinceOverview{
			Code:   province.Code,
			Name:   province.Name,
			NameEn: province.NameEn,
			Lat:    province.Lat,
			Lng:    province.Lng,
			PointCounts: contract.PointCounts{
				Traffic:  counts[contract.LayerTraffic],
				Flood:    counts[contract.LayerFlood],
				Air:      counts[contract.LayerAir],
				Vms:      counts[contract.LayerVms],
				Signal:   counts[contract.LayerSignal],
				Lighting: counts[contract.LayerLighting],
			},
			FloodedReadTimes: []time.Time{},
		}
		overviewByCode[province.Code] = &overview[index]
	}

	for _, latest := range readings {
		flood, isFlood := latest.summary.(contract.FloodSummary)
		if !isFlood {
			continue
		}
		province := overviewByCode[points.monitoredPoints[latest.pointID].Province]
		if latest.status == contract.PointStatusCritical {
			province.FloodedReadTimes = append(province.FloodedReadTimes, flood.ReadAt)
		}
		if province.LatestFloodReadAt == nil || flood.ReadAt.After(*province.LatestFloodReadAt) {
			province.LatestFloodReadAt = latest.updatedAt
		}
	}
	return overview
}
