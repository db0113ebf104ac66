package api

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/contract"
	"kilopost/internal/store"
)

// GetStaffHome returns the device counts and the faulty devices of the account's areas.
func (s *Server) GetStaffHome(ctx context.Context, _ contract.GetStaffHomeRequestObject) (contract.GetStaffHomeResponseObject, error) {
	var home contract.StaffHome
	err := store.ReadDevices(ctx, s.pool, func(queries *store.Queries) (err error) {
		home, err = loadStaffHome(ctx, queries, getPrincipal(ctx).AreaCodes)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("load staff home: %w", err)
	}
	return contract.GetStaffHome200JSONResponse(home), nil
}

func loadStaffHome(ctx context.Context, queries *store.Queries, areaCodes []string) (contract.StaffHome, error) {
	home := contract.StaffHome{AreaCodes: areaCodes}
	deviceCount, err := queries.CountDevices(ctx, areaCodes)
	if err != nil {
		return home, err
	}
	rows, err := queries.ListFaultyDevices(ctx, areaCodes)
	if err != nil {
		return home, err
	}
	lastWrittenAt, err := queries.GetLastDeviceStatusWrite(ctx)
	if err == nil {
		home.StatusCheckedAt = &lastWrittenAt
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return home, err
	}

	statusCounts := map[contract.DeviceStatus]int{}
	home.FaultyDevices = make([]contract.FaultyDevice, len(rows))
	for index, row := range rows {
		statusCounts[contract.DeviceStatus(row.Status)]++
		home.FaultyDevices[index] = contract.FaultyDevice{
			ID:         row.ID,
			DeviceType: contract.FaultyDeviceDeviceType(row.DeviceType),
			Name:       row.Name,
			Status:     contract.DeviceStatus(row.Status),
			Since:      row.Since,
			SystemType: contract.SystemType(row.SystemType),
			SiteID:     row.SiteID,
			SiteName:   row.SiteName,
			SiteNameEn: row.SiteNameEn,
			RoadNo:     row.RoadNo,
			AreaCode:   row.AreaCode,
		}
	}
	home.DeviceCounts = contract.DeviceCounts{
		Total:   int(deviceCount),
		Online:  int(deviceCount) - len(rows),
		Offline: statusCounts[contract.DeviceStatusOffline],
		Fault:   statusCounts[contract.DeviceStatusFault],
	}
	return home, nil
}
