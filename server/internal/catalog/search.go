package catalog

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"kilopost/internal/contract"
	"kilopost/internal/search"
	"kilopost/internal/store"
)

const maxResultsPerGroup = 40

// Lighting cabinets are most of all points. They are searched last, so that they never displace a flood gauge.
var placeLayerGroups = [][]contract.Layer{
	{contract.LayerFlood, contract.LayerTraffic, contract.LayerAir, contract.LayerVms, contract.LayerSignal},
	{contract.LayerLighting},
}

type searchIndex struct {
	roads            *search.Index
	encodedRoads     [][]byte
	provinces        *search.Index
	encodedProvinces [][]byte
	// places is in order of rank. Its document ids are point positions.
	places []*search.Index
}

// SearchJSON returns the ranked matches of text as the JSON of a contract.SearchResults.
func (s *Snapshot) SearchJSON(text string) []byte {
	index := s.inventory.searchIndex
	query := search.NormalizeText(text)
	roads := index.roads.AppendMatches(nil, query, maxResultsPerGroup)
	provinces := index.provinces.AppendMatches(nil, search.NormalizeProvince(text), maxResultsPerGroup)
	var places []int32
	for _, placeIndex := range index.places {
		places = placeIndex.AppendMatches(places, query, maxResultsPerGroup)
	}

	body := appendJSONArray([]byte(`{"provinces":`), index.encodedProvinces, provinces)
	body = appendJSONArray(append(body, `,"roads":`...), index.encodedRoads, roads)
	body = appendJSONArray(append(body, `,"places":`...), s.encodedPoints, places)
	return append(body, '}')
}

func newSearchIndex(roadByNumber map[string]contract.Road, provinces []store.Province, points []store.Point) (*searchIndex, error) {
	index := &searchIndex{}
	if err := index.addRoads(roadByNumber); err != nil {
		return nil, err
	}
	if err := index.addProvinces(provinces); err != nil {
		return nil, err
	}
	for _, layers := range placeLayerGroups {
		index.addPlaces(points, layers)
	}
	return index, nil
}

func (x *searchIndex) addRoads(roadByNumber map[string]contract.Road) error {
	roads := slices.SortedFunc(maps.Values(roadByNumber), func(first, second contract.Road) int {
		return cmp.Or(cmp.Compare(second.PointCount, first.PointCount), cmp.Compare(first.RoadNo, second.RoadNo))
	})
	documents := make([]search.Document, len(roads))
	for position, road := range roads {
		encoded, err := json.Marshal(road)
		if err != nil {
			return err
		}
		x.encodedRoads = append(x.encodedRoads, encoded)
		// The digits are a field of their own, so that "4005" ranks road 4005 above a name that contains it.
		_, digits, _ := strings.Cut(road.RoadNo, ".")
		documents[position] = newDocument(position, &road.RoadNo, &digits, road.Name, road.NameEn)
	}
	x.roads = search.NewIndex(documents)
	return nil
}

func (x *searchIndex) addProvinces(provinces []store.Province) error {
	documents := make([]search.Document, len(provinces))
	for position, province := range provinces {
		encoded, err := json.Marshal(contract.Province{Code: province.Code, Name: province.Name, NameEn: province.NameEn})
		if err != nil {
			return err
		}
		x.encodedProvinces = append(x.encodedProvinces, encoded)
		documents[position] = newDocument(position, &province.Name, new(search.NormalizeProvince(province.NameEn)))
	}
	x.provinces = search.NewIndex(documents)
	return nil
}

// addPlaces indexes names and districts apart, so that a match in a name outranks every match in a district.
func (x *searchIndex) addPlaces(points []store.Point, layers []contract.Layer) {
	var names, districts []search.Document
	for _, layer := range layers {
		for position := range points {
			if point := &points[position]; contract.Layer(point.Layer) == layer {
				names = append(names, newDocument(position, &point.Name, point.NameEn))
				districts = append(districts, newDocument(position, point.District))
			}
		}
	}
	x.places = append(x.places, search.NewIndex(names), search.NewIndex(districts))
}

func newDocument(position int, optionalFields ...*string) search.Document {
	document := search.Document{ID: int32(position)}
	for _, field := range optionalFields {
		if field != nil {
			document.Fields = append(document.Fields, *field)
		}
	}
	return document
}
