package api

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"kilopost/internal/catalog"
	"kilopost/internal/contract"
	"kilopost/internal/search"
)

// ListPoints lists the points that match the filters.
func (s *Server) ListPoints(_ context.Context, request contract.ListPointsRequestObject) (contract.ListPointsResponseObject, error) {
	snapshot, err := s.getSnapshot()
	if err != nil {
		return nil, err
	}
	filter, err := parsePointFilter(snapshot, request.Params)
	if err != nil {
		return nil, err
	}
	return encodedJSON(snapshot.ListPointsJSON(filter)), nil
}

// GetPoint returns one point.
func (s *Server) GetPoint(_ context.Context, request contract.GetPointRequestObject) (contract.GetPointResponseObject, error) {
	snapshot, err := s.getSnapshot()
	if err != nil {
		return nil, err
	}
	encoded, isFound := snapshot.FindPointJSON(request.ID)
	if !isFound {
		return nil, newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, fmt.Sprintf("no point has id %q", request.ID))
	}
	return encodedJSON(encoded), nil
}

// GetRoad returns one road.
func (s *Server) GetRoad(_ context.Context, request contract.GetRoadRequestObject) (contract.GetRoadResponseObject, error) {
	snapshot, err := s.getSnapshot()
	if err != nil {
		return nil, err
	}
	road, isFound := snapshot.FindRoad(search.CanonicalizeRoadNumber(request.RoadNo))
	if !isFound {
		return nil, newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, fmt.Sprintf("no road has number %q", request.RoadNo))
	}
	return contract.GetRoad200JSONResponse(road), nil
}

// SearchCatalog searches roads, provinces and points.
func (s *Server) SearchCatalog(_ context.Context, request contract.SearchCatalogRequestObject) (contract.SearchCatalogResponseObject, error) {
	snapshot, err := s.getSnapshot()
	if err != nil {
		return nil, err
	}
	return encodedJSON(snapshot.SearchJSON(request.Params.Q)), nil
}

// GetOverview summarizes every province.
func (s *Server) GetOverview(context.Context, contract.GetOverviewRequestObject) (contract.GetOverviewResponseObject, error) {
	snapshot, err := s.getSnapshot()
	if err != nil {
		return nil, err
	}
	return contract.GetOverview200JSONResponse(snapshot.Overview), nil
}

func (s *Server) getSnapshot() (*catalog.Snapshot, error) {
	snapshot := s.catalog.GetSnapshot()
	if snapshot == nil {
		return nil, errNotReady
	}
	return snapshot, nil
}

func parsePointFilter(snapshot *catalog.Snapshot, params contract.ListPointsParams) (catalog.PointFilter, error) {
	var filter catalog.PointFilter
	if params.Ids != nil {
		filter.IDs = *params.Ids
	}
	if params.Layer != nil {
		filter.Layers = *params.Layer
	}
	if params.Road != nil {
		if filter.RoadNo = search.CanonicalizeRoadNumber(*params.Road); filter.RoadNo == "" {
			return filter, newInvalidRequest("road must not be blank")
		}
	}
	if params.Province != nil {
		var isFound bool
		if filter.ProvinceCode, isFound = snapshot.FindProvinceCode(*params.Province); !isFound {
			return filter, newInvalidRequest(fmt.Sprintf("province must be a province's code or name, got %q", *params.Province))
		}
	}
	if params.Tile != nil {
		tile, err := catalog.ParseTile(*params.Tile)
		if err != nil {
			return filter, newInvalidRequest(err.Error())
		}
		filter.Tile = &tile
	}

	isNationwide := filter.IDs == nil && filter.RoadNo == "" && filter.ProvinceCode == "" && filter.Tile == nil
	if isNationwide && filter.Layers == nil {
		return filter, newInvalidRequest("at least one of province, tile, road, ids and layer is required")
	}
	if isNationwide && slices.Contains(filter.Layers, contract.LayerLighting) {
		return filter, newInvalidRequest("layer lighting also requires province, tile, road or ids")
	}
	return filter, nil
}

// encodedJSON is a 200 response whose body the snapshot has already encoded.
type encodedJSON []byte

func (e encodedJSON) VisitListPointsResponse(w http.ResponseWriter) error    { return e.writeTo(w) }
func (e encodedJSON) VisitGetPointResponse(w http.ResponseWriter) error      { return e.writeTo(w) }
func (e encodedJSON) VisitSearchCatalogResponse(w http.ResponseWriter) error { return e.writeTo(w) }

func (e encodedJSON) writeTo(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	return writeBody(w, e)
}
