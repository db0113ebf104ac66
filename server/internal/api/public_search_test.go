package api

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

func (s *testServer) searchCatalog(t *testing.T, text string) contract.SearchResults {
	t.Helper()
	return decodeBody[contract.SearchResults](t, s.get(t, "/search?q="+url.QueryEscape(text)))
}

func (s *testServer) searchRoadNumbers(t *testing.T, text string) []string {
	t.Helper()
	var roadNumbers []string
	for _, road := range s.searchCatalog(t, text).Roads {
		roadNumbers = append(roadNumbers, road.RoadNo)
	}
	return roadNumbers
}

func TestSearchFindsRoadByNumberOrName(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, text := range []string{"อย.4005", "อย 4005", "อย4005", "อย.๔๐๐๕", "ผักไห", "phak hai"} {
		require.Equal(t, []string{"อย.4005"}, server.searchRoadNumbers(t, text), text)
	}
}

func TestSearchListsEveryRoadWithTheDigitsFirst(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, "INSERT INTO roads (road_no, name) VALUES ('กจ.3001', 'แยกทางหลวงหมายเลข 4005')")

	require.Equal(t, []string{"อย.4005", "นน.4005", "อท.4005", "กจ.3001"}, server.searchRoadNumbers(t, "4005"))
}

func TestSearchFindsProvince(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for text, expectedCode := range map[string]string{"อยุธยา": "TH-14", "จ.อยุธยา": "TH-14", "AYUT": "TH-14", "phang nga": "TH-82", "nan": "TH-55"} {
		require.Equal(t, expectedCode, server.searchCatalog(t, text).Provinces[0].Code, text)
	}
}

func TestSearchFindsPlaceByEitherNameOrDistrict(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for text, expectedID := range map[string]string{"บางบาล": "flood", "ban bridge": "flood", "นำเตา": "air", "เสนา": "air"} {
		require.Equal(t, []string{expectedID}, getPointIDs(server.searchCatalog(t, text).Places), text)
	}
}

func TestSearchRanksNameAboveDistrict(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, "UPDATE points SET name = 'แยกตลาดเสนา' WHERE id = 'signal'")

	require.Equal(t, []string{"signal", "air"}, getPointIDs(server.searchCatalog(t, "เสนา").Places))
}

func TestSearchKeepsFloodPointAmongManyLightingCabinets(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, `
		INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
		SELECT 'cabinet-' || n, 'lighting', 'บางบาล', 'อย.4005', 'TH-14', 14.38, 100.48 FROM generate_series(1, 60) AS n`)

	places := server.searchCatalog(t, "บางบาล").Places

	require.Len(t, places, 40)
	require.Equal(t, "flood", places[0].ID)
}

func TestSearchFindsNothingForPunctuation(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, text := range []string{"..", "  ", "%%", "__", "' OR 1=1"} {
		require.JSONEq(t, `{"roads": [], "provinces": [], "places": []}`, string(server.get(t, "/search?q="+url.QueryEscape(text)).body), text)
	}
}

func TestSearchNeedsTwoCharacters(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)

	for _, path := range []string{"/search", "/search?q=", "/search?q=" + url.QueryEscape("บ")} {
		requireProblem(t, server.get(t, path), http.StatusBadRequest, contract.ProblemCodeInvalidRequest)
	}
}
