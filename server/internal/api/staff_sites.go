package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// ListSystems counts the sites of each system type in the account's areas.
func (s *Server) ListSystems(ctx context.Context, _ contract.ListSystemsRequestObject) (contract.ListSystemsResponseObject, error) {
	sites, err := s.loadSiteRows(ctx, store.ListSitesParams{AreaCodes: getPrincipal(ctx).AreaCodes})
	if err != nil {
		return nil, err
	}
	totalCounts, faultyCounts := map[contract.SystemType]int{}, map[contract.SystemType]int{}
	for _, site := range sites.rows {
		totalCounts[contract.SystemType(site.SystemType)]++
		if site.FaultyDeviceCount > 0 {
			faultyCounts[contract.SystemType(site.SystemType)]++
		}
	}
	summaries := make(contract.ListSystems200JSONResponse, len(contract.SystemTypes))
	for index, systemType := range contract.SystemTypes {
		total, faulty := totalCounts[systemType], faultyCounts[systemType]
		summaries[index] = contract.SystemSummary{SystemType: systemType, Total: total, Online: total - faulty, Faulty: faulty}
	}
	return summaries, nil
}

// ListSites lists the sites in the account's areas or, with scope=all, the map fields of every site.
func (s *Server) ListSites(ctx context.Context, request contract.ListSitesRequestObject) (contract.ListSitesResponseObject, error) {
	params := request.Params
	scope := store.ListSitesParams{AreaCodes: getPrincipal(ctx).AreaCodes}
	if params.Scope != nil && *params.Scope == contract.ListSitesParamsScopeAll {
		scope = store.ListSitesParams{IncludesAllAreas: true}
	}
	sites, err := s.loadSiteRows(ctx, scope)
	if err != nil {
		return nil, err
	}

	response := contract.ListSites200JSONResponse{}
	for row := range sites.filterRows(params.Road, params.Q) {
		if params.Type != nil && row.SystemType != string(*params.Type) {
			continue
		}
		site := contract.Site{
			ID:         row.ID,
			SystemType: contract.SystemType(row.SystemType),
			Name:       row.Name,
			RoadNo:     row.RoadNo,
			Province:   row.ProvinceCode,
			AreaCode:   row.AreaCode,
			Lat:        row.Lat,
			Lng:        row.Lng,
			Status:     getSiteStatus(row.FaultyDeviceCount > 0),
		}
		if !scope.IncludesAllAreas {
			site.NameEn, site.Kilometer = row.NameEn, row.Kilometer
			site.DeviceCount, site.FaultyDeviceCount = new(int(row.DeviceCount)), new(int(row.FaultyDeviceCount))
		}
		response = append(response, site)
	}
	return response, nil
}

// GetSite returns a site with its equipment and cameras.
func (s *Server) GetSite(ctx context.Context, request contract.GetSiteRequestObject) (contract.GetSiteResponseObject, error) {
	principal := getPrincipal(ctx)
	site, err := s.findSite(ctx, request.ID, principal.AreaCodes)
	if err != nil {
		return nil, err
	}
	equipmentRows, err := s.queries.ListSiteEquipment(ctx, store.ListSiteEquipmentParams{SiteID: site.ID, AreaCodes: principal.AreaCodes})
	if err != nil {
		return nil, fmt.Errorf("list site equipment: %w", err)
	}
	cameraRows, err := s.queries.ListSiteCameras(ctx, store.ListSiteCamerasParams{SiteID: site.ID, AreaCodes: principal.AreaCodes})
	if err != nil {
		return nil, fmt.Errorf("list site cameras: %w", err)
	}

	detail := contract.GetSite200JSONResponse{
		ID:         site.ID,
		SystemType: contract.SystemType(site.SystemType),
		Name:       site.Name,
		NameEn:     site.NameEn,
		RoadNo:     site.RoadNo,
		Kilometer:  site.Kilometer,
		Province:   site.ProvinceCode,
		AreaCode:   site.AreaCode,
		Lat:        site.Lat,
		Lng:        site.Lng,
		Status:     getSiteStatus(site.IsFaulty),
		Equipment:  make([]contract.Equipment, len(equipmentRows)),
		Cameras:    make([]contract.Camera, len(cameraRows)),
	}
	for index, row := range equipmentRows {
		detail.Equipment[index] = contract.Equipment{
			ID: row.ID, SiteID: site.ID, Kind: row.Kind, Status: contract.DeviceStatus(row.Status), LastChangeAt: row.LastChangeAt,
		}
	}
	signer := s.auth.NewMediaSigner(principal)
	for index, row := range cameraRows {
		detail.Cameras[index] = convertCamera(store.ListCamerasRow(row), signer)
	}
	return detail, nil
}

// findSite returns a site in one of areaCodes, a 403 problem for a site in another area, or a 404 problem.
func (s *Server) findSite(ctx context.Context, siteID string, areaCodes []string) (store.GetSiteRow, error) {
	site, err := s.queries.GetSite(ctx, store.GetSiteParams{SiteID: siteID, AreaCodes: areaCodes})
	if err == nil {
		return site, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return site, fmt.Errorf("get site: %w", err)
	}
	exists, err := s.queries.HasSite(ctx, siteID)
	if err != nil {
		return site, fmt.Errorf("check that site exists: %w", err)
	}
	if exists {
		return site, newProblem(http.StatusForbidden, contract.ProblemCodeOutsideArea, "the site is outside the account's areas")
	}
	return site, newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, "no site has this id")
}

func getSiteStatus(isFaulty bool) contract.SiteStatus {
	if isFaulty {
		return contract.SiteStatusFaulty
	}
	return contract.SiteStatusOnline
}
