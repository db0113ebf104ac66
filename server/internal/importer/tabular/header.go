package tabular

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"kilopost/internal/importer/cell"
)

// Layout lists the columns to read from a file.
type Layout struct {
	Required []string
	Optional []string
	// Prefix, when set, also selects every header that starts with it. It ends with a colon.
	Prefix string
	// Mappings gives a column another header, or several whose cells are joined with a space.
	Mappings map[string][]string
}

// header holds, for each column that the file has, the indexes of the fields that it is read from.
type header struct {
	fields       []string
	columns      []string
	fieldIndexes [][]int
}

// missingHeaderError lists what the closest candidate row lacks. It quotes no cell, since that row
// may be a data row that holds a secret.
type missingHeaderError struct {
	missing []string
}

func (e *missingHeaderError) Error() string {
	return fmt.Sprintf("no header row in the first %d lines holds every required column; missing: %s "+
		"(--column <column>=<header> maps a header with another name)", maxHeaderLine, strings.Join(e.missing, ", "))
}

// selectClosest returns whichever of e and candidate lacks fewer headers. e may be nil.
func (e *missingHeaderError) selectClosest(candidate *missingHeaderError) *missingHeaderError {
	if e == nil || len(candidate.missing) < len(e.missing) {
		return candidate
	}
	return e
}

// findHeader reads records up to and including the header.
func findHeader(records recordReader, layout Layout) (header, error) {
	layout, err := layout.resolveMappings()
	if err != nil {
		return header{}, err
	}
	closest := &missingHeaderError{missing: layout.listMissingHeaders(nil)}
	for {
		line, fields, err := records.readRecord()
		if _, isRowError := errors.AsType[*RowError](err); isRowError {
			continue
		}
		if errors.Is(err, io.EOF) || line > maxHeaderLine {
			return header{}, closest
		}
		if err != nil {
			return header{}, err
		}
		missing := layout.listMissingHeaders(fields)
		if len(missing) == 0 {
			return layout.buildHeader(line, fields)
		}
		closest = closest.selectClosest(&missingHeaderError{missing: missing})
	}
}

// resolveMappings returns the layout with each mapping keyed by its column's own spelling.
func (l Layout) resolveMappings() (Layout, error) {
	columns := slices.Concat(l.Required, l.Optional)
	resolved := make(map[string][]string, len(l.Mappings))
	for name, headers := range l.Mappings {
		column, isKnown := l.matchPrefixedColumn(name)
		if indexes := findFields(columns, name); len(indexes) > 0 {
			column, isKnown = columns[indexes[0]], true
		}
		if !isKnown {
			return Layout{}, fmt.Errorf("--column must name one of %s, got %q", strings.Join(columns, ", "), name)
		}
		if _, isMapped := resolved[column]; isMapped {
			return Layout{}, fmt.Errorf("--column maps %s twice", column)
		}
		resolved[column] = headers
	}
	l.Mappings = resolved
	return l, nil
}

// matchPrefixedColumn turns a header such as "Type: car" into the column name "type:car".
func (l Layout) matchPrefixedColumn(field string) (column string, isMatch bool) {
	prefix, suffix, hasColon := strings.Cut(field, ":")
	if !hasColon || cell.FoldName(prefix)+":" != l.Prefix {
		return "", false
	}
	return l.Prefix + cell.NormalizeSpace(suffix), true
}

func (l Layout) listHeaders(column string) []string {
	if headers, isMapped := l.Mappings[column]; isMapped {
		return headers
	}
	return []string{column}
}

// listMissingHeaders treats a mapped column as required, so that a mistyped header is not ignored.
func (l Layout) listMissingHeaders(fields []string) []string {
	var missing []string
	for _, column := range slices.Concat(l.Required, slices.Sorted(maps.Keys(l.Mappings))) {
		for _, name := range l.listHeaders(column) {
			if len(findFields(fields, name)) == 0 && !slices.Contains(missing, name) {
				missing = append(missing, name)
			}
		}
	}
	return missing
}

func (l Layout) buildHeader(line int, fields []string) (header, error) {
	columns := slices.Concat(l.Required, l.Optional)
	for _, name := range slices.Concat(slices.Sorted(maps.Keys(l.Mappings)), fields) {
		if column, isMatch := l.matchPrefixedColumn(name); isMatch && len(findFields(columns, column)) == 0 {
			columns = append(columns, column)
		}
	}
	result := header{fields: slices.Clone(fields)}
	for _, column := range columns {
		var fieldIndexes []int
		for _, name := range l.listHeaders(column) {
			matches := findFields(fields, name)
			if len(matches) > 1 {
				return header{}, fmt.Errorf("line %d: header %s appears twice, as fields %d and %d",
					line, name, matches[0]+1, matches[1]+1)
			}
			fieldIndexes = append(fieldIndexes, matches...)
		}
		if len(fieldIndexes) > 0 {
			result.columns = append(result.columns, column)
			result.fieldIndexes = append(result.fieldIndexes, fieldIndexes)
		}
	}
	return result, nil
}

func findFields(fields []string, name string) []int {
	foldedName := cell.FoldName(name)
	var indexes []int
	for index, field := range fields {
		if cell.FoldName(field) == foldedName {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
