package catalog

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"unique"

	"kilopost/internal/contract"
	"kilopost/internal/search"
	"kilopost/internal/store"
)

// inventory is the part of a snapshot that does not depend on readings. It rarely changes and is costly to index,
// so consecutive snapshots share it. A position is an index into points, which is sorted by id.
type inventory struct {
	version string

	points []pointAttributes
	// encodedPoints holds each point's JSON as it is without a reading.
	encodedPoints [][]byte
	// monitoredPoints and monitoredIDs cover the layers that have readings.
	monitoredPoints map[string]contract.Point
	monitoredIDs    map[contract.Layer][]string

	positionByID        map[string]int32
	positionsByLayer    map[contract.Layer][]int32
	positionsByProvince map[string][]int32
	positionsByRoad     map[string][]int32
	positionsByTile     map[Tile][]int32

	provinces         []store.Province
	provinceCodeByKey map[string]string
	pointCounts       map[string]map[contract.Layer]int
	roadByNumber      map[string]contract.Road
	searchIndex       *searchIndex
}

type pointAttributes struct {
	layer        contract.Layer
	provinceCode string
	roadNo       string
	tile         Tile
}

// loadChangedInventory returns previous unless its tables have changed.
func loadChangedInventory(ctx context.Context, queries *store.Queries, previous *inventory) (*inventory, error) {
	version, err := queries.GetInventoryVersion(ctx)
	if err != nil {
		return nil, fmt.Errorf("get inventory version: %w", err)
	}
	if previous.version == version {
		return previous, nil
	}
	provinces, err := queries.ListProvinces(ctx)
	if err != nil {
		return nil, fmt.Errorf("list provinces: %w", err)
	}
	roads, err := queries.ListRoads(ctx)
	if err != nil {
		return nil, fmt.Errorf("list roads: %w", err)
	}
	points, err := queries.ListPoints(ctx)
	if err != nil {
		return nil, fmt.Errorf("list points: %w", err)
	}
	return newInventory(version, provinces, roads, points, previous)
}

func newInventory(
	version string, provinces []store.Province, roadRows []store.Road, points []store.Point, previous *inventory,
) (*inventory, error) {
	result := &inventory{
		version:             version,
		points:              make([]pointAttributes, 0, len(points)),
		encodedPoints:       make([][]byte, 0, len(points)),
		monitoredPoints:     map[string]contract.Point{},
		monitoredIDs:        map[contract.Layer][]string{},
		positionByID:        make(map[string]int32, len(points)),
		positionsByLayer:    map[contract.Layer][]int32{},
		positionsByProvince: map[string][]int32{},
		positionsByRoad:     map[string][]int32{},
		positionsByTile:     map[Tile][]int32{},
		provinces:           provinces,
		provinceCodeByKey:   map[string]string{},
		pointCounts:         map[string]map[contract.Layer]int{},
	}
	for _, province := range provinces {
		result.pointCounts[province.Code] = map[contract.Layer]int{}
		for _, name := range []string{province.Code, province.Name, province.NameEn} {
			result.provinceCodeByKey[search.NormalizeProvince(name)] = province.Code
		}
	}
	result.roadByNumber = buildRoads(roadRows, points, provinces)
	// Indexing has the most temporary data. It comes first, so that the encoded points do not add to that peak.
	var err error
	if result.searchIndex, err = newSearchIndex(result.roadByNumber, provinces, points); err != nil {
		return nil, err
	}
	for _, row := range points {
		if err := result.addPoint(row, previous); err != nil {
			return nil, fmt.Errorf("encode point %q: %w", row.ID, err)
		}
	}
	return result, nil
}

func (i *inventory) addPoint(row store.Point, previous *inventory) error {
	point := contract.Point{
		ID:        row.ID,
		Layer:     contract.Layer(internString(row.Layer)),
		Name:      row.Name,
		NameEn:    row.NameEn,
		RoadNo:    internString(row.RoadNo),
		Province:  internString(row.ProvinceCode),
		District:  row.District,
		Kilometer: row.Kilometer,
		Lat:       row.Lat,
		Lng:       row.Lng,
		Status:    contract.PointStatusUnknown,
	}
	if point.Layer != contract.LayerSignal && point.Layer != contract.LayerLighting {
		i.monitoredPoints[point.ID] = point
		i.monitoredIDs[point.Layer] = append(i.monitoredIDs[point.Layer], point.ID)
	}
	encoded, err := encodePoint(point, getInstallationReading(row))
	if err != nil {
		return err
	}
	// Both inventories are in memory during a rebuild, so an unchanged point shares its bytes.
	if position, isKnown := previous.positionByID[point.ID]; isKnown && bytes.Equal(encoded, previous.encodedPoints[position]) {
		encoded = previous.encodedPoints[position]
	}

	position := int32(len(i.points))
	tile := locateTile(point.Lat, point.Lng)
	i.points = append(i.points, pointAttributes{point.Layer, point.Province, point.RoadNo, tile})
	i.encodedPoints = append(i.encodedPoints, encoded)
	i.positionByID[point.ID] = position
	i.positionsByLayer[point.Layer] = append(i.positionsByLayer[point.Layer], position)
	i.positionsByProvince[point.Province] = append(i.positionsByProvince[point.Province], position)
	i.positionsByRoad[point.RoadNo] = append(i.positionsByRoad[point.RoadNo], position)
	i.positionsByTile[tile] = append(i.positionsByTile[tile], position)
	i.pointCounts[point.Province][point.Layer]++
	return nil
}

// encodePoint returns the JSON of point with latest, which may be nil.
func encodePoint(point contract.Point, latest *reading) ([]byte, error) {
	if latest != nil {
		summary, err := json.Marshal(latest.summary)
		if err != nil {
			return nil, err
		}
		// The generated From* methods parse and merge the JSON again to add a discriminator that it already has.
		point.LatestReading = &contract.LatestReading{}
		if err := point.LatestReading.UnmarshalJSON(summary); err != nil {
			return nil, err
		}
		point.Status = latest.status
		point.UpdatedAt = latest.updatedAt
	}
	return json.Marshal(point)
}

// internString makes equal values share their bytes.
func internString(value string) string {
	return unique.Make(value).Value()
}
