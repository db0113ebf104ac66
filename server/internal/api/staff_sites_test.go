package api

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

const insertCountingSiteSQL = `
	INSERT INTO roads (road_no, name, name_en) VALUES ('นบ.3021', 'บ้านคลองขวาง', 'Khlong Khwang');
	INSERT INTO sites (id, system_type, name, road_no, province_code, area_code, lat, lng)
	VALUES ('counter', 'counting', 'สะพานท่าน้ำ', 'นบ.3021', 'TH-12', 'A1', 13.9, 100.4)`

func TestListSystemsCountsSitesOfAllNineTypes(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, insertCountingSiteSQL)

	systems := getStaffBody[[]contract.SystemSummary](t, server, session, "/systems")

	require.Len(t, systems, 9)
	require.Equal(t, []contract.SystemSummary{
		{SystemType: contract.SystemTypeCctv, Total: 1, Faulty: 1},
		{SystemType: contract.SystemTypeIncident},
		{SystemType: contract.SystemTypeCounting, Total: 1, Online: 1},
	}, systems[:3])
}

func TestListSitesFilters(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, insertCountingSiteSQL)

	testCases := map[string]struct {
		query       url.Values
		expectedIDs []string
	}{
		"none":                    {url.Values{}, []string{"counter", "site-A1"}},
		"type":                    {url.Values{"type": {"counting"}}, []string{"counter"}},
		"road digits":             {url.Values{"road": {"4005"}}, []string{"site-A1"}},
		"road with Thai digits":   {url.Values{"road": {"อย ๔๐๐๕"}}, []string{"site-A1"}},
		"road name":               {url.Values{"road": {"khlong khwang"}}, []string{"counter"}},
		"road is not a site name": {url.Values{"road": {"junction"}}, []string{}},
		"text without tone marks": {url.Values{"q": {"ทานำ"}}, []string{"counter"}},
		"text in English":         {url.Values{"q": {"JUNCTION"}}, []string{"site-A1"}},
		"text as road number":     {url.Values{"q": {"3021"}}, []string{"counter"}},
		"text is not a pattern":   {url.Values{"q": {"%"}}, []string{}},
		"combined":                {url.Values{"road": {"4005"}, "type": {"counting"}}, []string{}},
		"road in every area":      {url.Values{"road": {"4005"}, "scope": {"all"}}, []string{"site-A1", "site-A2"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedIDs, getStaffIDs(t, server, session, "/sites?"+testCase.query.Encode()))
		})
	}
}

func TestListSitesCountsEquipmentAndCamerasAsDevices(t *testing.T) {
	server, session := newStaffTestServer(t)
	server.writeStaffRows(t, "UPDATE equipment SET status = 'online'")

	site := getStaffBody[[]contract.Site](t, server, session, "/sites")[0]

	require.Equal(t, contract.SiteStatusFaulty, site.Status)
	require.Equal(t, 2, *site.DeviceCount)
	require.Equal(t, 1, *site.FaultyDeviceCount)
}

func TestListSitesOfEveryAreaHasOnlyTheMapFields(t *testing.T) {
	server, session := newStaffTestServer(t)

	sites := getStaffBody[[]map[string]any](t, server, session, "/sites?scope=all")

	require.Len(t, sites, 2)
	for _, site := range sites {
		expectedFields := []string{"id", "systemType", "name", "roadNo", "province", "areaCode", "lat", "lng", "status"}
		require.ElementsMatch(t, expectedFields, slices.Collect(maps.Keys(site)))
	}
}

func TestListSitesRefusesARepeatedScope(t *testing.T) {
	server, session := newStaffTestServer(t)

	response := server.get(t, "/sites?scope=all&scope=area", withBearer(session.AccessToken))

	requireProblem(t, response, http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
}

func TestGetSiteReturnsItsDevices(t *testing.T) {
	server, session := newStaffTestServer(t)

	site := getStaffBody[contract.SiteDetail](t, server, session, "/sites/site-A1")

	require.Equal(t, contract.SiteStatusFaulty, site.Status)
	require.Len(t, site.Equipment, 1)
	require.Equal(t, contract.DeviceStatusFault, site.Equipment[0].Status)
	require.Len(t, site.Cameras, 1)
	require.Equal(t, "camera-A1", site.Cameras[0].ID)
}

func TestSiteRoutesTellAnotherAreaFromAnUnknownSite(t *testing.T) {
	server, session := newStaffTestServer(t)
	bearer := withBearer(session.AccessToken)

	for _, suffix := range []string{"", "/stats"} {
		requireProblem(t, server.get(t, "/sites/site-A2"+suffix, bearer), http.StatusForbidden, contract.ProblemCodeOutsideArea)
		requireProblem(t, server.get(t, "/sites/unknown"+suffix, bearer), http.StatusNotFound, contract.ProblemCodeNotFound)
	}
}

func TestRemovedSiteIsOnNoRoute(t *testing.T) {
	server, session := newStaffTestServer(t)

	server.writeStaffRows(t, "UPDATE sites SET removed_at = now()")

	for _, path := range []string{"/sites", "/sites?scope=all", "/cameras", "/alerts"} {
		require.Empty(t, getStaffIDs(t, server, session, path), path)
	}
	require.Zero(t, getStaffBody[contract.StaffHome](t, server, session, "/staff/home").DeviceCounts)
	requireProblem(t, server.get(t, "/sites/site-A1", withBearer(session.AccessToken)), http.StatusNotFound, contract.ProblemCodeNotFound)
}
