package catalog

import (
	"slices"
	"strings"

	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// buildRoads returns every road that is in the register or has a point.
func buildRoads(register []store.Road, points []store.Point, provinces []store.Province) map[string]contract.Road {
	roads := make(map[string]contract.Road, len(register))
	for _, row := range register {
		roads[row.RoadNo] = contract.Road{RoadNo: row.RoadNo, Name: new(row.Name), NameEn: row.NameEn, Provinces: []string{}}
	}
	for _, point := range points {
		road := roads[point.RoadNo]
		road.RoadNo = point.RoadNo
		road.PointCount++
		if index, isListed := slices.BinarySearch(road.Provinces, point.ProvinceCode); !isListed {
			road.Provinces = slices.Insert(road.Provinces, index, point.ProvinceCode)
		}
		roads[point.RoadNo] = road
	}

	provinceCodeByPrefix := map[string]string{}
	for _, province := range provinces {
		provinceCodeByPrefix[province.RoadPrefix] = province.Code
	}
	for roadNo, road := range roads {
		prefix, _, _ := strings.Cut(roadNo, ".")
		if code, isKnown := provinceCodeByPrefix[prefix]; isKnown && road.PointCount == 0 {
			road.Provinces = []string{code}
			roads[roadNo] = road
		}
	}
	return roads
}
