package api

import (
	"context"
	"fmt"
	"iter"
	"strings"
	"sync"

	"kilopost/internal/events"
	"kilopost/internal/search"
	"kilopost/internal/store"
)

// estimatedRowBytes is the memory of one row and its search text, with Thai names of typical length.
const estimatedRowBytes = 1024

// searchableRows holds the rows of one set of areas. Text matching is a rule of the search package rather than of SQL,
// so text filters run here, on rows that SQL has already filtered by area.
type searchableRows[Row any] struct {
	rows []Row
	// getTexts returns one element per row. It normalizes them on first use, as most requests have no text filter.
	getTexts func() []rowText
}

// rowNames holds the fields of a row that text filters match.
type rowNames struct {
	name, nameEn         *string
	roadNo               string
	roadName, roadNameEn *string
}

// rowText holds normalized fields, separated by a line feed, which no normalized query contains.
type rowText struct {
	names, road string
}

func (s *Server) loadSiteRows(ctx context.Context, scope store.ListSitesParams) (searchableRows[store.ListSitesRow], error) {
	key := fmt.Sprintf("%t %q", scope.IncludesAllAreas, scope.AreaCodes)
	changes := events.ChangeFilter{Kinds: deviceListKinds, AreaCodes: scope.AreaCodes}
	return s.staffCache.siteRows.getOrLoad(ctx, key, changes, func(ctx context.Context) (searchableRows[store.ListSitesRow], int, error) {
		rows, err := s.queries.ListSites(ctx, scope)
		return newSearchableRows(rows, getSiteNames), len(rows) * estimatedRowBytes, err
	})
}

func (s *Server) loadCameraRows(ctx context.Context, areaCodes []string) (searchableRows[store.ListCamerasRow], error) {
	key := fmt.Sprintf("%q", areaCodes)
	changes := events.ChangeFilter{Kinds: cameraListKinds, AreaCodes: areaCodes}
	return s.staffCache.cameraRows.getOrLoad(ctx, key, changes, func(ctx context.Context) (searchableRows[store.ListCamerasRow], int, error) {
		rows, err := s.queries.ListCameras(ctx, areaCodes)
		return newSearchableRows(rows, getCameraNames), len(rows) * estimatedRowBytes, err
	})
}

func getSiteNames(row store.ListSitesRow) rowNames {
	return rowNames{name: &row.Name, nameEn: row.NameEn, roadNo: row.RoadNo, roadName: row.RoadName, roadNameEn: row.RoadNameEn}
}

func getCameraNames(row store.ListCamerasRow) rowNames {
	return rowNames{roadNo: row.RoadNo, roadName: row.RoadName, roadNameEn: row.RoadNameEn}
}

func newSearchableRows[Row any](rows []Row, getNames func(Row) rowNames) searchableRows[Row] {
	getTexts := sync.OnceValue(func() []rowText {
		texts := make([]rowText, len(rows))
		textsByRoad := map[string]string{}
		for index, row := range rows {
			names := getNames(row)
			if textsByRoad[names.roadNo] == "" {
				textsByRoad[names.roadNo] = normalizeFields(&names.roadNo, names.roadName, names.roadNameEn)
			}
			texts[index] = rowText{names: normalizeFields(names.name, names.nameEn), road: textsByRoad[names.roadNo]}
		}
		return texts
	})
	return searchableRows[Row]{rows: rows, getTexts: getTexts}
}

// filterRows yields the rows whose road matches road, and whose names or road match text. A nil filter matches all.
func (r searchableRows[Row]) filterRows(road, text *string) iter.Seq[Row] {
	roadQuery, textQuery := normalizeFields(road), normalizeFields(text)
	return func(yield func(Row) bool) {
		for index, row := range r.rows {
			isMatch := roadQuery == "" && textQuery == "" || r.getTexts()[index].matchesQueries(roadQuery, textQuery)
			if isMatch && !yield(row) {
				return
			}
		}
	}
}

func (t rowText) matchesQueries(roadQuery, textQuery string) bool {
	return strings.Contains(t.road, roadQuery) && (strings.Contains(t.names, textQuery) || strings.Contains(t.road, textQuery))
}

func normalizeFields(fields ...*string) string {
	normalized := make([]string, 0, len(fields))
	for _, field := range fields {
		if field != nil {
			normalized = append(normalized, search.NormalizeText(*field))
		}
	}
	return strings.Join(normalized, "\n")
}
