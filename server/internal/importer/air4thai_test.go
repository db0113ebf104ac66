package importer

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var air4ThaiOptions = Options{Dataset: air4ThaiDatasetName}

// buildAir4ThaiResponse returns one station per JSON value of PM25.value.
func buildAir4ThaiResponse(stationID string, values ...string) string {
	stations := make([]string, len(values))
	for index, value := range values {
		stations[index] = fmt.Sprintf(
			`{"stationID":%q,"nameTH":"สถานี","AQILast":{"date":"2024-10-22","time":"03:00","PM25":{"value":%s}}}`, stationID, value)
	}
	return `{"stations":[` + strings.Join(stations, ",") + `]}`
}

func TestAir4ThaiCountsUnmatchedStations(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, air4ThaiOptions, buildAir4ThaiResponse("99t", `"9.4"`))
	require.Equal(t, Summary{UnmatchedStations: 1}, summary)
}

func TestAir4ThaiCountsMissingValues(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	summary := database.requireImport(t, air4ThaiOptions, buildAir4ThaiResponse("21t", `"-1"`, `"-999"`, `-1.0`, `""`, `null`, `"N/A"`))
	require.Equal(t, Summary{MissingValues: 6}, summary)
}

func TestAir4ThaiStationFeedsEveryPointThatNamesIt(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	database.requireImport(t, Options{Dataset: "points"},
		"id,layer,name,roadNo,province,lat,lng,stationId\nair-2,air,A,อย.1,TH-14,14.3,100.5,21T")
	database.requireImport(t, air4ThaiOptions, buildAir4ThaiResponse("21t", `0`))
	require.Equal(t, []string{"air-1|0", "air-2|0"}, database.listValues(t, "point_id || '|' || pm25", "air_readings"))
}

func TestAir4ThaiErrorNamesStation(t *testing.T) {
	t.Parallel()
	database := newTestDatabase(t, "points")
	_, err := database.runImport(t, air4ThaiOptions, buildAir4ThaiResponse("21t", `"-1"`, `"9999"`))
	require.EqualError(t, err, `station 2, column pm25, value "9999": must be between 0 and 2000`)
}

func TestAir4ThaiRefusesOtherContent(t *testing.T) {
	for content, expectedMessage := range map[string]string{
		"\n<html>":                      "line 2: the file must be an Air4Thai JSON response",
		`{"stations":[`:                 "unexpected end of JSON input",
		`{"error":"quota"}`:             `"stations" array`,
		`[]`:                            `"stations" array`,
		`{"stations":[{"AQILast":[]}]}`: "field stations.AQILast",
	} {
		_, err := readAir4ThaiStations(newSource(content))
		require.ErrorContains(t, err, expectedMessage)
	}
}
