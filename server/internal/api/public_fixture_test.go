package api

import (
	"testing"

	"kilopost/internal/contract"
)

// insertPointsSQL writes one point of each layer on road อย.4005 in Ayutthaya (tile 9/398/235), and one flood point on
// the road with the same digits in Nan.
const insertPointsSQL = `
INSERT INTO roads (road_no, name, name_en) VALUES
    ('อย.4005', 'แยกทางหลวงหมายเลข 3412 - บ้านผักไห่', 'Bang Ban - Phak Hai'),
    ('อท.4005', 'แยกทางหลวงหมายเลข 3064 - บ้านโคกช้าง', NULL);
INSERT INTO points (id, layer, name, name_en, district, road_no, province_code, lat, lng) VALUES
    ('flood', 'flood', 'สะพานบางบาล', 'Bang Ban bridge', 'บางบาล', 'อย.4005', 'TH-14', 14.38, 100.48),
    ('traffic', 'traffic', 'วัดกำแพง', NULL, NULL, 'อย.4005', 'TH-14', 14.38, 100.48),
    ('air', 'air', 'โรงเรียนน้ำเต้า', NULL, 'เสนา', 'อย.4005', 'TH-14', 14.38, 100.48),
    ('sign', 'vms', 'ป้ายขาเข้า', NULL, NULL, 'อย.4005', 'TH-14', 14.38, 100.48),
    ('signal', 'signal', 'แยกลาดชิด', NULL, NULL, 'อย.4005', 'TH-14', 14.38, 100.48),
    ('lighting', 'lighting', 'ตู้ไฟ', NULL, NULL, 'อย.4005', 'TH-14', 14.38, 100.48),
    ('nan-flood', 'flood', 'ท่อลอด', NULL, NULL, 'นน.4005', 'TH-55', 18.8, 100.8);
`

const insertFloodedReadingSQL = "INSERT INTO flood_readings VALUES ('flood', '2025-01-01 08:00+07', 'flooded', 42, false)"

func newPublicTestServer(t *testing.T, configure ...func(*Options)) *testServer {
	t.Helper()
	server := newTestServer(t, configure...)
	server.writeRows(t, insertPointsSQL)
	return server
}

func (s *testServer) listPointIDs(t *testing.T, query string) []string {
	t.Helper()
	return getPointIDs(decodeBody[[]contract.Point](t, s.get(t, "/points?"+query)))
}

func (s *testServer) getPoint(t *testing.T, id string) contract.Point {
	t.Helper()
	return decodeBody[contract.Point](t, s.get(t, "/points/"+id))
}

func getPointIDs(points []contract.Point) []string {
	ids := []string{}
	for _, point := range points {
		ids = append(ids, point.ID)
	}
	return ids
}
