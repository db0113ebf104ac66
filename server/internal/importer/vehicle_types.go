package importer

import (
	"fmt"
	"strings"
)

// The two limits keep by_type within the size that its constraint allows.
const (
	vehicleTypePrefix    = "type:"
	maxVehicleTypeCount  = 25
	maxVehicleTypeLength = 32
)

var (
	knownVehicleTypes = []string{"motorcycle", "car", "pickup", "bus", "truck", "trailer", "other"}
	parseVehicleCount = newIntegerParser(numberRange{0, 1_000_000})

	// byTypeColumn collects the "type:" columns. A blank cell is staged as a JSON null, which clears that type's
	// count, while a type without a column keeps its stored count.
	byTypeColumn = column{
		name:      vehicleTypePrefix + "*",
		sqlName:   "by_type",
		insertSQL: "jsonb_strip_nulls(staged.by_type)",
		updateSQL: "jsonb_strip_nulls(stored.by_type || staged.by_type)",
	}
)

// newVehicleTypeColumns takes the names of a file's "type:" columns.
func newVehicleTypeColumns(names []string) ([]column, error) {
	if len(names) > maxVehicleTypeCount {
		return nil, fmt.Errorf("the header must have at most %d %s columns, got %d",
			maxVehicleTypeCount, vehicleTypePrefix, len(names))
	}
	columns := make([]column, len(names))
	for index, name := range names {
		vehicleType, err := parseBoundedText(strings.TrimPrefix(name, vehicleTypePrefix), maxVehicleTypeLength)
		if err == nil && vehicleType == "" {
			err = errBlankCell
		}
		if err != nil {
			return nil, fmt.Errorf("the vehicle type of header %q %w", name, err)
		}
		if known, isKnown := findKeyword(knownVehicleTypes, vehicleType); isKnown {
			vehicleType = known
		}
		columns[index] = column{name: name, parse: parseVehicleCount, isOptional: true, vehicleType: vehicleType}
	}
	return columns, nil
}
