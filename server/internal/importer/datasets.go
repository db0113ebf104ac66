package importer

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"kilopost/internal/contract"
	"kilopost/internal/importer/tabular"
)

const air4ThaiDatasetName = "air4thai"

// dataset describes one kind of file and the table that it loads into.
type dataset struct {
	name    string
	table   string
	columns []column
	// parentQuery selects the id and the layer (or '') of each row that the reference column may name.
	parentQuery string
	// isReadings allows --skip-invalid and rules out --replace.
	isReadings      bool
	hasVehicleTypes bool
	// keepsFirstRow accepts rows that repeat a key with other values.
	keepsFirstRow bool
	// scopeColumn limits --replace to the values that the file has in this column. A table with a scope marks its
	// rows with removed_at and never deletes them, since readings refer to them.
	scopeColumn string
	// allowsMassRemoval exempts --replace from needing --force.
	allowsMassRemoval bool
	// prepareMerge, when set, runs once the staged rows have distinct keys.
	prepareMerge func(context.Context, *job) error
}

// column is a column of a file. Its limits mirror the table's constraints, so that an error can name the line.
type column struct {
	name       string
	sqlName    string
	parse      parseFunc
	isKey      bool
	isOptional bool
	isSecret   bool
	isTime     bool
	// blankValue is what a blank optional cell stores. Nil is NULL.
	blankValue any
	// insertSQL and updateSQL replace the staged value with an expression over "staged" and, to update, "stored".
	insertSQL string
	updateSQL string
	// vehicleType marks a column that becomes one key of by_type.
	vehicleType string
}

const (
	pointsQuery  = `SELECT id, layer FROM points`
	sitesQuery   = `SELECT id, '' FROM sites`
	camerasQuery = `SELECT id, '' FROM cameras`
)

var (
	idColumn        = column{name: "id", sqlName: "id", parse: parseID, isKey: true}
	nameColumn      = column{name: "name", sqlName: "name", parse: newTextParser(300)}
	nameEnColumn    = column{name: "nameEn", sqlName: "name_en", parse: newTextParser(300), isOptional: true}
	roadNoColumn    = column{name: "roadNo", sqlName: "road_no", parse: parseRoadNumber}
	provinceColumn  = column{name: "province", sqlName: "province_code", parse: parseProvince}
	latColumn       = column{name: "lat", sqlName: "lat", parse: newDegreesParser(latitudeRange, longitudeRange)}
	lngColumn       = column{name: "lng", sqlName: "lng", parse: newDegreesParser(longitudeRange, latitudeRange)}
	kilometerColumn = column{name: "kilometer", sqlName: "kilometer", parse: parseKilometer, isOptional: true}
	siteIDColumn    = column{name: "siteId", sqlName: "site_id", parse: newReferenceParser("sites", "")}

	airColumns = []column{
		newPointIDColumn("air"),
		{name: "pm25", sqlName: "pm25", parse: newDecimalParser(numberRange{0, 2000})},
		{name: "stationName", sqlName: "station_name", parse: newTextParser(300)},
		{name: "source", sqlName: "source", parse: newTextParser(300)},
		{name: "measuredAt", sqlName: "measured_at", parse: parseTime, isTime: true, isKey: true},
	}
)

// datasets are in an order in which they can be loaded.
var datasets = []dataset{
	{
		name: "roads", table: "roads", keepsFirstRow: true,
		columns: []column{{name: "roadNo", sqlName: "road_no", parse: parseRoadNumber, isKey: true}, nameColumn, nameEnColumn},
	},
	{
		name: "points", table: "points", scopeColumn: "layer",
		columns: []column{
			idColumn,
			{name: "layer", sqlName: "layer", parse: newEnumParser("traffic", "flood", "air", "vms", "signal", "lighting")},
			nameColumn, roadNoColumn, provinceColumn, latColumn, lngColumn, nameEnColumn,
			{name: "district", sqlName: "district", parse: newTextParser(100), isOptional: true},
			kilometerColumn,
			{name: "adaptive", sqlName: "adaptive", parse: parseBoolean, isOptional: true},
			{name: "lampCount", sqlName: "lamp_count", parse: newIntegerParser(numberRange{0, 100_000}), isOptional: true},
			{name: "circuitCount", sqlName: "circuit_count", parse: newIntegerParser(numberRange{0, 100_000}), isOptional: true},
			{name: "stationId", sqlName: "station_id", parse: newTextParser(64), isOptional: true},
		},
	},
	{
		name: "traffic", table: "traffic_readings", parentQuery: pointsQuery, isReadings: true, hasVehicleTypes: true,
		columns: []column{
			newPointIDColumn("traffic"),
			{name: "hourStart", sqlName: "hour_start", parse: parseHourStart, isTime: true, isKey: true},
			{name: "total", sqlName: "total", parse: parseVehicleCount},
			{name: "usualPeakTotal", sqlName: "usual_peak_total", parse: parseVehicleCount, isOptional: true},
		},
	},
	{
		name: "flood", table: "flood_readings", parentQuery: pointsQuery, isReadings: true,
		columns: []column{
			newPointIDColumn("flood"),
			{name: "level", sqlName: "level", parse: newEnumParser("normal", "watch", "flooded")},
			{name: "readAt", sqlName: "read_at", parse: parseTime, isTime: true, isKey: true},
			{name: "waterCm", sqlName: "water_cm", parse: newDecimalParser(numberRange{0, 5000}), isOptional: true},
			{name: "passable", sqlName: "passable", parse: parseBoolean, isOptional: true},
		},
	},
	{name: "air", table: "air_readings", parentQuery: pointsQuery, isReadings: true, columns: airColumns},
	{name: air4ThaiDatasetName, table: "air_readings", parentQuery: pointsQuery, isReadings: true, columns: airColumns},
	{
		name: "signs", table: "sign_readings", parentQuery: pointsQuery, isReadings: true,
		columns: []column{
			newPointIDColumn("vms"),
			{name: "working", sqlName: "working", parse: parseBoolean},
			{name: "checkedAt", sqlName: "checked_at", parse: parseTime, isTime: true, isKey: true},
		},
	},
	{
		name: "sites", table: "sites", scopeColumn: "system_type",
		columns: []column{
			idColumn,
			{name: "systemType", sqlName: "system_type", parse: newEnumParser(contract.SystemTypes...)},
			nameColumn, roadNoColumn, provinceColumn,
			{name: "areaCode", sqlName: "area_code", parse: parseAreaCode},
			latColumn, lngColumn, nameEnColumn, kilometerColumn,
		},
	},
	{
		name: "equipment", table: "equipment", parentQuery: sitesQuery,
		columns: []column{
			idColumn, siteIDColumn,
			{name: "kind", sqlName: "kind", parse: newTextParser(100)},
			{name: "status", sqlName: "status", parse: newEnumParser("online", "offline", "fault")},
			{name: "lastChangeAt", sqlName: "last_change_at", parse: parseTime, isTime: true},
		},
	},
	{
		name: "cameras", table: "cameras", parentQuery: sitesQuery,
		columns: []column{
			idColumn, siteIDColumn, nameColumn,
			{name: "online", sqlName: "online", parse: parseBoolean},
			{
				name: "offlineSince", sqlName: "offline_since", parse: parseTime, isTime: true, isOptional: true,
				// This is what the table's trigger would store, so that an unchanged camera counts as unchanged.
				updateSQL: "CASE WHEN NOT staged.online THEN coalesce(staged.offline_since, stored.offline_since) END",
			},
			{name: "streamUrl", sqlName: "stream_url", parse: parseCameraURL, isOptional: true, isSecret: true},
			{name: "lastImageUrl", sqlName: "last_image_url", parse: parseCameraURL, isOptional: true, isSecret: true},
			{name: "lastImageAt", sqlName: "last_image_at", parse: parseTime, isTime: true, isOptional: true},
		},
	},
	{
		name: "alerts", table: "camera_alerts", parentQuery: camerasQuery, allowsMassRemoval: true,
		columns: []column{
			idColumn,
			{name: "cameraId", sqlName: "camera_id", parse: newReferenceParser("cameras", "")},
			{name: "openedAt", sqlName: "opened_at", parse: parseTime, isTime: true},
			{name: "severity", sqlName: "severity", parse: newIntegerParser(numberRange{1, 3})},
			{name: "acknowledgedOnWeb", sqlName: "acknowledged_on_web", parse: parseBoolean},
		},
	},
	{
		name: "site-stats", table: "site_stats", parentQuery: sitesQuery, isReadings: true,
		columns: []column{
			{name: "siteId", sqlName: "site_id", parse: newReferenceParser("sites", ""), isKey: true},
			{name: "metric", sqlName: "metric", parse: newKeywordParser(knownMetrics...), isKey: true},
			{name: "bucketStart", sqlName: "bucket_start", parse: parseTime, isTime: true, isKey: true},
			{name: "value", sqlName: "value", parse: parseMetricValue},
		},
	},
	{
		name: "accounts", table: "accounts", prepareMerge: prepareUsernames,
		columns: []column{
			idColumn, usernameColumn,
			{name: "displayName", sqlName: "display_name", parse: newTextParser(300)},
			{name: "passwordHash", sqlName: "password_hash", parse: parsePasswordHash, isSecret: true},
			{name: "role", sqlName: "role", parse: newKeywordParser("staff"), isOptional: true},
			{name: "areaCodes", sqlName: "area_codes", parse: parseAreaCodes, isOptional: true, blankValue: []string{}},
		},
	},
}

func newPointIDColumn(layer string) column {
	return column{name: "pointId", sqlName: "point_id", parse: newReferenceParser("points", layer), isKey: true}
}

// DescribeDatasets returns one line per dataset: its name, then its columns, with the optional ones in brackets.
func DescribeDatasets() []string {
	lines := make([]string, len(datasets))
	for index, target := range datasets {
		layout := target.buildLayout(nil)
		if target.hasVehicleTypes {
			layout.Optional = append(layout.Optional, vehicleTypePrefix+"<vehicleType>")
		}
		description := strings.Join(layout.Required, ", ")
		if len(layout.Optional) > 0 {
			description += ", [" + strings.Join(layout.Optional, ", ") + "]"
		}
		if target.name == air4ThaiDatasetName {
			description = "a saved Air4Thai JSON response"
		}
		lines[index] = fmt.Sprintf("%-11s %s", target.name, description)
	}
	return lines
}

func findDataset(name string) (dataset, error) {
	names := make([]string, len(datasets))
	for index, target := range datasets {
		names[index] = target.name
	}
	index := slices.Index(names, name)
	if index < 0 {
		return dataset{}, fmt.Errorf("dataset must be one of %s, got %q", strings.Join(names, ", "), name)
	}
	return datasets[index], nil
}

func (d dataset) buildLayout(mappings map[string][]string) tabular.Layout {
	layout := tabular.Layout{Mappings: mappings}
	for _, target := range d.columns {
		if target.isOptional {
			layout.Optional = append(layout.Optional, target.name)
		} else {
			layout.Required = append(layout.Required, target.name)
		}
	}
	if d.hasVehicleTypes {
		layout.Prefix = vehicleTypePrefix
	}
	return layout
}
