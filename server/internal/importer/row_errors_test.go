package importer

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kilopost/internal/importer/cell"
)

func TestImportNamesLineColumnAndValue(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points", "sites", "cameras")
	const trafficHeader = "pointId,hourStart,total,type:car\n"
	inOneHour := time.Now().Add(time.Hour).UTC().Format(time.RFC3339)

	for _, testCase := range []struct{ dataset, content, expectedMessage string }{
		{"points", pointHeader + "p,flood,A,อย.1,TH-14,100.5,14.3", `lat, value "100.5": must be between 5 and 21; lat and lng appear to be swapped`},
		{"points", pointHeader + "p,flood,A,อย.1,TH-14,14.3,0", `lng, value "0": must be between 97 and 106`},
		{"points", pointHeader + "p,flood,A,อย.1,TH-14,NaN,100", `lat, value "NaN": must be decimal degrees`},
		{"points", pointHeader + "p,flood,A,อย.1,Atlantis,14.3,100", `province, value "Atlantis": must be a province's code`},
		{"points", pointHeader + "p,river,A,อย.1,TH-14,14.3,100", `layer, value "river": must be one of traffic, flood,`},
		{"points", pointHeader + "p/1,flood,A,อย.1,TH-14,14.3,100", `id, value "p/1": must not contain a slash`},
		{"points", pointHeader + "p,flood, ,อย.1,TH-14,14.3,100", `name, value "": must not be blank`},
		{"roads", "roadNo,name\nอย.1," + strings.Repeat("ก", 301), `name, value "` + strings.Repeat("ก", 60) + `…": must have at most 300 characters, got 301`},
		{"traffic", trafficHeader + "traffic-1,2024-10-21 07:00,-5,", `total, value "-5": must be between 0 and 1000000`},
		{"traffic", trafficHeader + "traffic-1,2024-10-21 07:00,5,-1", `type:car, value "-1": must be between 0 and 1000000`},
		{"traffic", trafficHeader + "traffic-1,2024-10-21 07:15,5,", `hourStart, value "2024-10-21 07:15": must be the start of an hour`},
		{"flood", floodHeader + "flood-9,watch,2024-10-21,", `pointId, value "flood-9": is an unknown id`},
		{"flood", floodHeader + "air-1,watch,2024-10-21,", `pointId, value "air-1": must name a point of layer flood, got layer air`},
		{"flood", floodHeader + "flood-1,watch," + inOneHour + ",", `readAt, value "` + inOneHour + `": must not be in the future`},
		{"flood", floodHeader + "flood-1,watch,1970-01-01,", `readAt, value "1970-01-01": must be in 2000 or later`},
		{"flood", floodHeader + `flood-1,watch,2024-10-21,"1,250"`, `waterCm, value "1,250": has a comma that could be`},
		{"cameras", cameraHeader + "c,site-9,A,yes,,", `siteId, value "site-9": is an unknown id`},
		{"alerts", "id,cameraId,openedAt,severity,acknowledgedOnWeb\na,camera-1,2024-10-21,4,no", `severity, value "4": must be between 1 and 3`},
		{"site-stats", "siteId,metric,bucketStart,value\nsite-1,vehicleCount,2024-10-21,-1", `value, value "-1": must be between 0 and`},
		{"accounts", "id,username,displayName,passwordHash,areaCodes\nu,a,A," + passwordHash + `,"A1,A2"`, `areaCodes, value "A1,A2": must list area codes separated by spaces`},
	} {
		_, err := database.runImport(t, Options{Dataset: testCase.dataset}, testCase.content)
		require.ErrorContains(t, err, "line 2, column "+testCase.expectedMessage)
	}
}

func TestInvalidVehicleTypeNamesItsHeader(t *testing.T) {
	for header, expectedMessage := range map[string]string{
		"type:":                           `header "type:" must not be blank`,
		"type:a\x00b":                     `header "type:a\x00b" must not contain control characters`,
		"type:" + strings.Repeat("a", 33): "must have at most 32 characters, got 33",
	} {
		_, err := newVehicleTypeColumns([]string{header})
		require.ErrorContains(t, err, expectedMessage)
	}
}

func TestImportAcceptsTimeWithinClockSkew(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	inFiveMinutes := time.Now().Add(5 * time.Minute).Format(time.RFC3339)
	summary := database.requireImport(t, Options{Dataset: "flood"}, floodHeader+"flood-1,watch,"+inFiveMinutes+",")
	require.EqualValues(t, 1, summary.Added)
}

func TestInvalidRowPreventsEveryWrite(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	_, err := database.runImport(t, Options{Dataset: "flood"}, floodHeader+"flood-1,watch,2024-10-21,5\nflood-2,deep,2024-10-21,5")
	require.Error(t, err)
	require.Zero(t, database.countRows(t, "flood_readings"))
}

func TestImportReportsFirst50Errors(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	_, err := database.runImport(t, Options{Dataset: "flood"}, floodHeader+buildRows(80, "unknown-%d,watch,2024-10-21,"))

	var rowErrors RowErrors
	require.ErrorAs(t, err, &rowErrors)
	require.Len(t, rowErrors.Errors, 50)
	require.Equal(t, 51, rowErrors.Errors[49].Line)
	require.ErrorContains(t, err, "only the first 50 errors are listed")
}

func TestImportReportsConflictsAndInvalidCellsInLineOrder(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	_, err := database.runImport(t, Options{Dataset: "flood"},
		floodHeader+"flood-1,watch,2024-10-21,5\nflood-1,watch,21/10/2567,7\nflood-2,deep,2024-10-21,5")
	require.EqualError(t, err,
		`line 3, column waterCm, value "7": conflicts with line 2, which has the same pointId and readAt but the value "5"`+"\n"+
			`line 4, column level, value "deep": must be one of normal, watch, flooded`)
}

func TestErrorsNeverShowSecrets(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "sites")
	const cameraURL = "http://viewer:s3cret@camera.invalid/live.m3u8"
	otherHash := strings.Replace(passwordHash, "h", "x", 1)

	for name, testCase := range map[string]struct{ dataset, content string }{
		"plain password":       {"accounts", accountHeader + "u,a,A,s3cret,staff"},
		"costly hash":          {"accounts", accountHeader + "u,a,A," + strings.Replace(passwordHash, "10", "20", 1) + ",staff"},
		"conflicting hashes":   {"accounts", accountHeader + "u,a,A," + passwordHash + ",staff\nu,a,A," + otherHash + ",staff"},
		"hash in other column": {"accounts", accountHeader + "/" + passwordHash + ",a,A," + passwordHash + ",staff"},
		"missing header":       {"accounts", "u,a,A," + passwordHash + ",staff"},
		"RTSP URL":             {"cameras", cameraHeader + "c,site-1,A,yes,,rtsp://viewer:s3cret@camera.invalid/live"},
		"malformed URL":        {"cameras", cameraHeader + "c,site-1,A,yes,,http://viewer:s3cret%zz@camera.invalid/"},
		"conflicting URLs":     {"cameras", cameraHeader + "c,site-1,A,yes,," + cameraURL + "\nc,site-1,A,yes,," + cameraURL + "2"},
		"URL in other column":  {"cameras", cameraHeader + "c,site-1,A,yes," + cameraURL + ","},
	} {
		_, err := database.runImport(t, Options{Dataset: testCase.dataset}, testCase.content)
		require.Error(t, err, name)
		require.NotContains(t, err.Error(), "s3cret", name)
		require.NotContains(t, err.Error(), "hhhh", name)
	}
}

func TestSkipInvalidLoadsValidRowsAndReportsTheRest(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, Options{Dataset: "flood", SkipInvalid: true},
		floodHeader+buildRows(60, "unknown-%d,watch,2024-10-21,")+"flood-2,watch,2024-10-21,1,5\nflood-1,watch,2024-10-21,5")

	require.Equal(t, "1 added, 0 changed, 0 unchanged, 61 invalid and skipped", summary.String())
	require.Len(t, summary.RowErrors.Errors, 50)
	require.Equal(t, []string{"flood-1"}, database.listValues(t, "point_id", "flood_readings"))
}

func TestSkipInvalidDropsEveryRowOfConflictingKey(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, Options{Dataset: "flood", SkipInvalid: true},
		floodHeader+"flood-1,normal,2024-10-21,\nflood-1,normal,2024-10-21,\nflood-1,flooded,2024-10-21,\nflood-2,watch,2024-10-21,")

	require.EqualValues(t, 3, summary.Invalid)
	require.Equal(t, []string{"flood-2"}, database.listValues(t, "point_id", "flood_readings"))
}

func TestSkipInvalidFailsWithoutOneValidRow(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t)
	_, err := database.runImport(t, Options{Dataset: "flood", SkipInvalid: true}, floodHeader+"unknown,watch,2024-10-21,")
	require.ErrorContains(t, err, "unknown id")
}

func TestLaterDateSettlesOrderOfEarlierDates(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	database.requireImport(t, Options{Dataset: "flood"}, floodHeader+"flood-1,watch,1/10/2024 9:00,\nflood-1,watch,1/13/2024 9:00,")
	require.Equal(t, []string{"2024-01-10 02:00", "2024-01-13 02:00"}, database.listValues(t, formatUTC("read_at"), "flood_readings"))
}

func TestUnsettledDateOrderFailsEvenUnderSkipInvalid(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	_, err := database.runImport(t, Options{Dataset: "flood", SkipInvalid: true},
		floodHeader+"flood-1,watch,1/1/2024 9:00,\nflood-1,watch,1/10/2024 9:00,")
	require.ErrorContains(t, err, `line 3, column readAt, value "1/10/2024 9:00": could be day/month or month/day`)
	require.ErrorContains(t, err, "--date-order")
}

func TestMixedDateOrdersNameBothLines(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	_, err := database.runImport(t, Options{Dataset: "flood"}, floodHeader+"flood-1,watch,13/1/2024,\nflood-1,watch,1/14/2024,")
	require.ErrorContains(t, err, `line 2, column readAt, value "13/1/2024" is dmy, but line 3, column readAt, value "1/14/2024" is mdy`)
}

func TestDateOrderOptionAppliesToJoinedColumns(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	options := Options{Dataset: "flood", DateOrder: cell.DayFirst, ColumnMappings: map[string][]string{"readAt": {"date", "time"}}}
	database.requireImport(t, options, "pointId,level,date,time\nflood-1,watch,1/10/2024,0:05:00")
	require.Equal(t, []string{"2024-09-30 17:05"}, database.listValues(t, formatUTC("read_at"), "flood_readings"))
}
