package api

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kilopost/internal/auth"
	"kilopost/internal/contract"
)

func TestGetStaffHomeCountsDevicesByStatus(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, `INSERT INTO equipment (id, site_id, kind, status, last_change_at)
		VALUES ('router', 'site-A1', 'router', 'offline', now()), ('radar', 'site-A1', 'radar', 'online', now())`)

	home := getStaffBody[contract.StaffHome](t, server, session, "/staff/home")

	require.Equal(t, contract.DeviceCounts{Total: 4, Online: 1, Offline: 2, Fault: 1}, home.DeviceCounts)
}

func TestGetStaffHomeListsTheNewestFailureFirstAndAnUnknownStartLast(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, "INSERT INTO cameras (id, site_id, name, online) VALUES ('unknown-start', 'site-A1', 'South', false)")

	var ids []string
	for _, device := range getStaffBody[contract.StaffHome](t, server, session, "/staff/home").FaultyDevices {
		ids = append(ids, device.ID)
	}

	require.Equal(t, []string{"camera-A1", "equipment-A1", "unknown-start"}, ids)
}

func TestGetStaffHomeReportsAWriteThatChangedNoValue(t *testing.T) {
	server, session := newStaffTestServer(t)
	before := getStaffBody[contract.StaffHome](t, server, session, "/staff/home").StatusCheckedAt

	server.writeStaffRows(t, "UPDATE equipment SET status = status")

	require.True(t, getStaffBody[contract.StaffHome](t, server, session, "/staff/home").StatusCheckedAt.After(*before))
}

func TestGetStaffHomeIsEmptyForAnAccountWithoutAreasOnAnEmptyDatabase(t *testing.T) {
	server := newTestServer(t)
	insertStaffAccount(t, server.database, "engineer")

	home := getStaffBody[contract.StaffHome](t, server, server.logIn(t, "engineer"), "/staff/home")

	require.Equal(t, contract.StaffHome{AreaCodes: []string{}, FaultyDevices: []contract.FaultyDevice{}}, home)
}

func TestGetStaffHomeNeverSeesTheEmptyTableOfATruncateAndReload(t *testing.T) {
	server, _ := newStaffTestServer(t)
	writer, err := server.database.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = writer.Rollback(context.Background()) }()
	_, err = writer.Exec(t.Context(), "CREATE TEMPORARY TABLE exported AS TABLE equipment; TRUNCATE equipment; INSERT INTO equipment TABLE exported")
	require.NoError(t, err)
	var response contract.GetStaffHomeResponseObject
	var reader errgroup.Group
	reader.Go(func() (err error) {
		ctx := auth.WithPrincipal(t.Context(), auth.Principal{AreaCodes: []string{"A1"}})
		response, err = server.api.GetStaffHome(ctx, contract.GetStaffHomeRequestObject{})
		return err
	})
	server.database.WaitForBlockedQuery(t)

	require.NoError(t, writer.Commit(t.Context()))

	require.NoError(t, reader.Wait())
	require.Equal(t, 1, response.(contract.GetStaffHome200JSONResponse).DeviceCounts.Fault)
}
