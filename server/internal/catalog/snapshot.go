package catalog

import (
	"fmt"
	"reflect"
	"slices"
	"time"

	"kilopost/internal/contract"
	"kilopost/internal/search"
)

// Snapshot is one consistent, immutable view of the public data. Each point is encoded once, so a list is a
// concatenation of bytes. Callers must not modify what its methods return.
type Snapshot struct {
	// Version increases with each reload.
	Version  uint64
	LoadedAt time.Time
	// Overview summarizes each province, in order of code.
	Overview []contract.ProvinceOverview
	// NewestReadingTimes has an entry for each layer that has a reading.
	NewestReadingTimes map[contract.Layer]time.Time

	inventory     *inventory
	encodedPoints [][]byte
	readingByID   map[string]*reading
}

// PointFilter selects the points that satisfy every field that is set.
type PointFilter struct {
	IDs          []string
	RoadNo       string
	ProvinceCode string
	Tile         *Tile
	Layers       []contract.Layer
}

func newSnapshot(points *inventory, readings []reading, loadedAt time.Time, previous *Snapshot) (*Snapshot, error) {
	snapshot := &Snapshot{
		LoadedAt:           loadedAt,
		Overview:           buildOverview(points, readings),
		NewestReadingTimes: map[contract.Layer]time.Time{},
		inventory:          points,
		encodedPoints:      slices.Clone(points.encodedPoints),
		readingByID:        make(map[string]*reading, len(readings)),
	}
	for index := range readings {
		latest := &readings[index]
		point, position := points.monitoredPoints[latest.pointID], points.positionByID[latest.pointID]
		snapshot.readingByID[point.ID] = latest
		var err error
		// Few readings change between reloads, and comparing one is faster than encoding it.
		if previous.inventory == points && reflect.DeepEqual(latest, previous.readingByID[point.ID]) {
			snapshot.encodedPoints[position] = previous.encodedPoints[position]
		} else if snapshot.encodedPoints[position], err = encodePoint(point, latest); err != nil {
			return nil, fmt.Errorf("point %q: %w", point.ID, err)
		}
		if latest.updatedAt.After(snapshot.NewestReadingTimes[point.Layer]) {
			snapshot.NewestReadingTimes[point.Layer] = *latest.updatedAt
		}
	}
	return snapshot, nil
}

// FindProvinceCode resolves a province's code, Thai name or English name.
func (s *Snapshot) FindProvinceCode(province string) (code string, isFound bool) {
	code, isFound = s.inventory.provinceCodeByKey[search.NormalizeProvince(province)]
	return code, isFound
}

// FindRoad returns the road with a canonical road number.
func (s *Snapshot) FindRoad(roadNo string) (road contract.Road, isFound bool) {
	road, isFound = s.inventory.roadByNumber[roadNo]
	return road, isFound
}

// FindPointJSON returns one contract.Point as JSON.
func (s *Snapshot) FindPointJSON(id string) (encoded []byte, isFound bool) {
	position, isFound := s.inventory.positionByID[id]
	if !isFound {
		return nil, false
	}
	return s.encodedPoints[position], true
}

// ListPointsJSON returns the matching points as a JSON array of contract.Point, sorted by id.
func (s *Snapshot) ListPointsJSON(filter PointFilter) []byte {
	var positions []int32
	for _, position := range s.inventory.findCandidates(filter) {
		if filter.matchesAttributes(s.inventory.points[position]) {
			positions = append(positions, position)
		}
	}
	return appendJSONArray(nil, s.encodedPoints, positions)
}

// findCandidates returns the sorted positions that satisfy the most selective field of filter.
func (i *inventory) findCandidates(filter PointFilter) []int32 {
	var positions []int32
	switch {
	case filter.IDs != nil:
		for _, id := range filter.IDs {
			if position, isFound := i.positionByID[id]; isFound {
				positions = append(positions, position)
			}
		}
	case filter.RoadNo != "":
		return i.positionsByRoad[filter.RoadNo]
	case filter.Tile != nil:
		return i.positionsByTile[*filter.Tile]
	case filter.ProvinceCode != "":
		return i.positionsByProvince[filter.ProvinceCode]
	default:
		for _, layer := range filter.Layers {
			positions = append(positions, i.positionsByLayer[layer]...)
		}
	}
	slices.Sort(positions)
	return slices.Compact(positions)
}

func (f PointFilter) matchesAttributes(point pointAttributes) bool {
	return (f.RoadNo == "" || f.RoadNo == point.roadNo) &&
		(f.ProvinceCode == "" || f.ProvinceCode == point.provinceCode) &&
		(f.Tile == nil || *f.Tile == point.tile) &&
		(f.Layers == nil || slices.Contains(f.Layers, point.layer))
}

// appendJSONArray appends the encoded values at positions to buffer, as a JSON array.
func appendJSONArray(buffer []byte, encodedValues [][]byte, positions []int32) []byte {
	size := len("[]")
	for _, position := range positions {
		size += len(encodedValues[position]) + len(",")
	}
	buffer = append(slices.Grow(buffer, size), '[')
	for index, position := range positions {
		if index > 0 {
			buffer = append(buffer, ',')
		}
		buffer = append(buffer, encodedValues[position]...)
	}
	return append(buffer, ']')
}
