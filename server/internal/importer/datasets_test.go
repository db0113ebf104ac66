package importer

import (
	"encoding/csv"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kilopost/internal/store"
	"kilopost/internal/store/storetest"
)

func listDatasetNames() []string {
	var names []string
	for _, target := range datasets {
		names = append(names, target.name)
	}
	return names
}

func TestImportStoresEveryDataset(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, listDatasetNames()...)

	for _, testCase := range []struct {
		table, columns string
		expected       []string
	}{
		{"roads", "road_no, name, name_en", []string{
			"ส.013|สะพานข้ามแม่น้ำ", "อย.4005|แยกทางหลวง - บ้านโพธิ์|Highway junction - Ban Pho",
		}},
		{"points", "id, layer, road_no, province_code, lat, lng, name_en, district, kilometer, adaptive, lamp_count, circuit_count, station_id", []string{
			"air-1|air|อย.4005|TH-14|14.37|100.58|21t",
			"flood-1|flood|อย.4005|TH-14|14.361|100.572|เสนา|12.5",
			"flood-2|flood|นบ.1001|TH-12|13.837|100.4132",
			"lighting-1|lighting|อย.4005|TH-14|14.4|100.61|1240|4",
			"sign-1|vms|อย.4005|TH-14|14.38|100.59",
			"signal-1|signal|อย.4005|TH-14|14.39|100.6|t",
			"traffic-1|traffic|อย.4005|TH-14|14.3532|100.5689|Market junction|บางปะอิน|2.25",
		}},
		{"traffic_readings", formatUTC("hour_start") + ", total, usual_peak_total, by_type", []string{
			`2024-10-21 00:00|1950|2000|{"car": 1200, "motorcycle": 750}`, `2024-10-21 01:00|420|{"car": 420}`,
		}},
		{"flood_readings", "point_id, " + formatUTC("read_at") + ", level, water_cm, passable", []string{
			"flood-1|2024-10-21 07:30|flooded|32.5|f", "flood-2|2024-10-01 02:05|normal",
		}},
		{"air_readings", "point_id, " + formatUTC("measured_at") + ", pm25, station_name, source", []string{
			"air-1|2024-10-21 07:00|18.5|โรงเรียนบ้านโพธิ์|สถานีตรวจวัด", "air-1|2024-10-21 20:00|9.4|สถานีโรงเรียน|Air4Thai",
		}},
		{"sign_readings", "point_id, " + formatUTC("checked_at") + ", working", []string{"sign-1|2024-10-20 23:00|f"}},
		{"sites", "id, system_type, name, road_no, province_code, area_code, lat, lng, name_en, kilometer", []string{
			"site-1|cctv|กล้องแยกตลาด|อย.4005|TH-14|A1|14.3532|100.5689|Market cameras|2.25",
			"site-2|tunnelBridge|ไฟสะพาน|ส.013|TH-10|A2|13.6751|100.5391",
		}},
		{"equipment", "id, site_id, kind, status, " + formatUTC("last_change_at"), []string{"ups-1|site-1|UPS|fault|2024-10-20 22:00"}},
		{"cameras", "id, online, " + formatUTC("offline_since") + ", stream_url, last_image_url, " + formatUTC("last_image_at"), []string{
			"camera-1|t|http://viewer:secret@camera.invalid/live.m3u8",
			"camera-2|f|2024-10-20 21:00|https://camera.invalid/still.jpg|2024-10-20 20:59",
		}},
		{"camera_alerts", "id, camera_id, " + formatUTC("opened_at") + ", severity, acknowledged_on_web", []string{
			"alert-1|camera-2|2024-10-20 21:01|3|f",
		}},
		{"site_stats", "site_id, metric, " + formatUTC("bucket_start") + ", value", []string{
			"site-1|availabilityPercent|2024-10-20 21:00|87.5", "site-1|cabinetCelsius|2024-10-20 21:00|-2",
		}},
		{"accounts", "id, username, display_name, left(password_hash, 8), role, area_codes", []string{
			"user-1|engineer|วิศวกร|$2y$10$a|staff|{A1,A2}", "user-2|clerk|ธุรการ|$2y$10$a|{}",
		}},
	} {
		require.Equal(t, testCase.expected, database.listValues(t, "concat_ws('|', "+testCase.columns+")", testCase.table))
	}
}

func TestWriterRoleCanImportEveryDataset(t *testing.T) {
	t.Parallel()
	pool, err := store.NewPool(t.Context(), storetest.NewRoleURL(t, storetest.NewDatabase(t), storetest.WriterRole))
	require.NoError(t, err)
	defer pool.Close()
	for _, target := range datasets {
		options := Options{Dataset: target.name, Replace: !target.isReadings}
		summary, err := Import(t.Context(), pool, newSource(readFixture(t, target.name)), options)
		require.NoError(t, err, target.name)
		require.Positive(t, summary.Added, target.name)
	}
}

func TestImportOfSameFileChangesNothing(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	for _, name := range listDatasetNames() {
		first := database.requireImport(t, Options{Dataset: name}, readFixture(t, name))
		second := database.requireImport(t, Options{Dataset: name}, readFixture(t, name))
		require.Equal(t, Summary{Unchanged: first.Added}, second, name)
	}
}

func TestImportOfWorkbookEqualsImportOfCSV(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	for _, name := range listDatasetNames() {
		fromCSV := database.requireImport(t, Options{Dataset: name}, readFixture(t, name))
		if name != air4ThaiDatasetName {
			fromWorkbook := database.requireImport(t, Options{Dataset: name}, convertToWorkbook(t, readFixture(t, name)))
			require.Equal(t, Summary{Unchanged: fromCSV.Added}, fromWorkbook, name)
		}
	}
}

// convertToWorkbook stores numbers, booleans and times in cells of their own types.
func convertToWorkbook(t *testing.T, content string) string {
	t.Helper()
	records, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(t, err)
	workbook := excelize.NewFile()
	for index, record := range records {
		values := make([]any, len(record))
		for fieldIndex, field := range record {
			values[fieldIndex] = convertToCellValue(field)
		}
		require.NoError(t, workbook.SetSheetRow("Sheet1", "A"+strconv.Itoa(index+1), &values))
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func convertToCellValue(field string) any {
	if number, err := strconv.ParseFloat(field, 64); err == nil {
		return number
	}
	if boolean, err := strconv.ParseBool(field); err == nil {
		return boolean
	}
	if instant, err := time.Parse(time.DateTime, field); err == nil {
		return instant
	}
	return field
}

func TestImportReadsOtherSpellingsAsSameValues(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, listDatasetNames()...)
	for _, testCase := range []struct{ dataset, content string }{
		{"points", "ID;Layer;Name;Road No;Province;Lat;Lng;Kilometer\nflood-1;FLOOD;สะพานคลองโพธิ์;อย ๔๐๐๕;จ.พระนครศรีอยุธยา;14,361;100,572;12,5"},
		{"points", pointHeader + "flood-๒,Flood,ท่อลอดวัดใหม่,นบ.1001,จังหวัดนนทบุรี,13.837,100.4132"},
		{"points", pointHeader + "flood-2,flood,ท่อลอดวัดใหม่,นบ.1001,12,13.837,100.4132"},
		{"traffic", "point_id\thour_start\ttotal\tTYPE:CAR\ntraffic-1\t21/10/2567 7:00\t1,950\t1 200"},
		{"flood", "passable;waterCm;readAt;level;pointId\nไม่ใช่;๓๒,๕;10/21/2024 2:30 PM;Flooded;flood-1"},
		{"sites", "id,systemType,name,roadNo,province,areaCode,lat,lng\nsite-2,TUNNEL_BRIDGE,ไฟสะพาน,ส013,bangkok,A2,13.6751,100.5391"},
		{"site-stats", "siteId,metric,bucketStart,value\nsite-1,Availability Percent,45586.1666666667,87.50"},
		{"accounts", strings.Replace(readFixture(t, "accounts"), "staff,A1 A2", "Staff, A1  A2 A1", 1)},
	} {
		summary := database.requireImport(t, Options{Dataset: testCase.dataset}, testCase.content)
		require.Zero(t, summary.Added+summary.Changed, testCase.content)
		require.Positive(t, summary.Unchanged, testCase.content)
	}
}

func TestOptionsRefuseFlagsThatDoNotApply(t *testing.T) {
	for expectedMessage, options := range map[string]Options{
		`dataset must be one of roads, points,`:   {Dataset: "floods"},
		"--replace does not apply to flood":       {Dataset: "flood", Replace: true},
		"--skip-invalid applies to readings only": {Dataset: "accounts", SkipInvalid: true},
		"--force applies only with --replace":     {Dataset: "points", Force: true},
		"--column does not apply to air4thai":     {Dataset: "air4thai", ColumnMappings: map[string][]string{"pm25": {"x"}}},
	} {
		require.ErrorContains(t, options.Validate(), expectedMessage)
	}
}
