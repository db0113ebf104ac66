package api

import (
	"context"
	"fmt"
	"net/url"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// ListCameras lists the cameras in the account's areas, with media URLs for its session.
func (s *Server) ListCameras(ctx context.Context, request contract.ListCamerasRequestObject) (contract.ListCamerasResponseObject, error) {
	principal := getPrincipal(ctx)
	cameras, err := s.loadCameraRows(ctx, principal.AreaCodes)
	if err != nil {
		return nil, err
	}
	signer := s.auth.NewMediaSigner(principal)
	response := contract.ListCameras200JSONResponse{}
	for row := range cameras.filterRows(request.Params.Road, nil) {
		response = append(response, convertCamera(row, signer))
	}
	return response, nil
}

// ListAlerts lists one alert per offline camera in the account's areas, most urgent first.
func (s *Server) ListAlerts(ctx context.Context, _ contract.ListAlertsRequestObject) (contract.ListAlertsResponseObject, error) {
	rows, err := s.queries.ListCameraAlerts(ctx, getPrincipal(ctx).AreaCodes)
	if err != nil {
		return nil, fmt.Errorf("list camera alerts: %w", err)
	}
	alerts := make(contract.ListAlerts200JSONResponse, len(rows))
	for index, row := range rows {
		openedAt := row.OfflineSince
		if row.IsStored {
			openedAt = &row.OpenedAt
		}
		alerts[index] = contract.CameraAlert{
			ID:                    row.ID,
			CameraID:              row.CameraID,
			CameraName:            row.CameraName,
			SiteID:                row.SiteID,
			SiteName:              row.SiteName,
			SiteNameEn:            row.SiteNameEn,
			RoadNo:                row.RoadNo,
			AreaCode:              row.AreaCode,
			OpenedAt:              openedAt,
			OfflineSince:          row.OfflineSince,
			Severity:              int(row.Severity),
			AcknowledgedOnWeb:     row.AcknowledgedOnWeb,
			SiteDeviceCount:       int(row.SiteDeviceCount),
			SiteFaultyDeviceCount: int(row.SiteFaultyDeviceCount),
		}
	}
	return alerts, nil
}

func convertCamera(row store.ListCamerasRow, signer *auth.MediaSigner) contract.Camera {
	camera := contract.Camera{
		ID:             row.ID,
		Name:           row.Name,
		SiteID:         row.SiteID,
		SiteName:       row.SiteName,
		SiteNameEn:     row.SiteNameEn,
		RoadNo:         row.RoadNo,
		AreaCode:       row.AreaCode,
		Online:         row.Online,
		OfflineSince:   row.OfflineSince,
		MediaExpiresAt: signer.ExpiresAt,
	}
	mediaPath, token := "/media/"+url.PathEscape(row.ID), signer.SignToken(row.ID)
	if row.HasStream {
		camera.StreamURL = new(mediaPath + "/stream.m3u8?token=" + token)
	}
	if row.HasLastImage {
		camera.LastImageURL = new(mediaPath + "/image?token=" + token)
		camera.LastImageAt = row.LastImageAt
	}
	return camera
}
