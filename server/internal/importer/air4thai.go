package importer

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"kilopost/internal/importer/cell"
	"kilopost/internal/importer/tabular"
)

const (
	maxAir4ThaiSize = 16 << 20
	air4ThaiSource  = "Air4Thai"
)

// air4ThaiStation holds the fields that are read from one element of "stations". Its time is local.
type air4ThaiStation struct {
	ID     jsonScalar `json:"stationID"`
	NameTH jsonScalar `json:"nameTH"`
	NameEN jsonScalar `json:"nameEN"`
	Latest struct {
		Date jsonScalar `json:"date"`
		Time jsonScalar `json:"time"`
		PM25 struct {
			Value jsonScalar `json:"value"`
		} `json:"PM25"`
	} `json:"AQILast"`
}

// jsonScalar is the text of a JSON string or number. Null is empty.
type jsonScalar string

func (s *jsonScalar) UnmarshalJSON(data []byte) error {
	var text string
	if json.Unmarshal(data, &text) != nil {
		text = string(data)
	}
	*s = jsonScalar(cell.NormalizeSpace(text))
	return nil
}

// openAir4Thai turns each station into one row of the air dataset per air point that has its stationId.
func openAir4Thai(source tabular.Source, summary *Summary) (input, error) {
	stations, err := readAir4ThaiStations(source)
	if err != nil {
		return input{}, err
	}
	var rows []tabular.Row
	prepare := func(ctx context.Context, transaction pgx.Tx) error {
		pointIDs, err := loadStationPoints(ctx, transaction)
		if err != nil {
			return fmt.Errorf("load the air points: %w", err)
		}
		rows = buildAir4ThaiRows(stations, pointIDs, summary)
		return nil
	}
	readRow := func() (tabular.Row, error) {
		if len(rows) == 0 {
			return tabular.Row{}, io.EOF
		}
		row := rows[0]
		rows = rows[1:]
		return row, nil
	}
	return input{columns: airColumns, prepare: prepare, readRow: readRow, close: func() error { return nil }}, nil
}

func readAir4ThaiStations(source tabular.Source) ([]air4ThaiStation, error) {
	if err := tabular.CheckSize("JSON", source.Size, maxAir4ThaiSize); err != nil {
		return nil, err
	}
	content, err := io.ReadAll(source.NewTextReader())
	if err != nil {
		return nil, fmt.Errorf("read the file: %w", err)
	}
	if !utf8.Valid(content) {
		return nil, tabular.ErrInvalidUTF8
	}
	var response struct {
		Stations []air4ThaiStation `json:"stations"`
	}
	err = json.Unmarshal(content, &response)
	if syntaxError, isSyntaxError := errors.AsType[*json.SyntaxError](err); isSyntaxError {
		line := 1 + bytes.Count(content[:syntaxError.Offset], []byte("\n"))
		return nil, fmt.Errorf("line %d: the file must be an Air4Thai JSON response: %w", line, err)
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return nil, fmt.Errorf("field %s of an Air4Thai response cannot be a JSON %s", typeError.Field, typeError.Value)
	}
	if err != nil || len(response.Stations) == 0 {
		return nil, errors.New(`the file must be an Air4Thai JSON response: an object whose "stations" array is not empty`)
	}
	return response.Stations, nil
}

// loadStationPoints returns the ids of the air points by lower-case stationId.
func loadStationPoints(ctx context.Context, transaction pgx.Tx) (map[string][]string, error) {
	rows, err := transaction.Query(ctx, `
		SELECT station_id, id FROM points
		WHERE layer = 'air' AND station_id IS NOT NULL AND removed_at IS NULL ORDER BY id`)
	if err != nil {
		return nil, err
	}
	pointIDs := map[string][]string{}
	var stationID, pointID string
	_, err = pgx.ForEachRow(rows, []any{&stationID, &pointID}, func() error {
		key := strings.ToLower(stationID)
		pointIDs[key] = append(pointIDs[key], pointID)
		return nil
	})
	return pointIDs, err
}

func buildAir4ThaiRows(stations []air4ThaiStation, pointIDs map[string][]string, summary *Summary) []tabular.Row {
	var rows []tabular.Row
	for index, station := range stations {
		matchingIDs := pointIDs[strings.ToLower(string(station.ID))]
		switch {
		case len(matchingIDs) == 0:
			summary.UnmatchedStations++
		case station.isValueMissing():
			summary.MissingValues++
		default:
			for _, pointID := range matchingIDs {
				rows = append(rows, tabular.Row{Line: index + 1, Cells: station.buildCells(pointID)})
			}
		}
	}
	return rows
}

func (s air4ThaiStation) isValueMissing() bool {
	text := strings.ToLower(string(s.Latest.PM25.Value))
	if s.Latest.Date == "" || s.Latest.Time == "" || slices.Contains([]string{"", "-", "n/a"}, text) {
		return true
	}
	value, err := cell.ParseDecimal(text)
	return err == nil && (value == -1 || value == -999)
}

// buildCells follows the order of airColumns.
func (s air4ThaiStation) buildCells(pointID string) []string {
	return []string{
		pointID,
		string(s.Latest.PM25.Value),
		string(cmp.Or(s.NameTH, s.NameEN, s.ID)),
		air4ThaiSource,
		string(s.Latest.Date + " " + s.Latest.Time),
	}
}
