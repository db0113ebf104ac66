// Package tabular streams the rows of a CSV or XLSX file, reduced to the columns of a Layout.
package tabular

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"kilopost/internal/importer/cell"
)

// Size limits, in bytes.
const (
	MaxCSVSize          = 2 << 30
	MaxWorkbookSize     = 100 << 20
	maxUnzippedSize     = 1 << 30
	maxRecordSize       = 1 << 20
	maxHeaderSearchSize = 64 << 10
)

const maxHeaderLine = 100

var (
	zipSignature = []byte("PK\x03\x04")
	oleSignature = []byte("\xd0\xcf\x11\xe0")
)

// Source is a file that can be read more than once.
type Source struct {
	Content  io.ReaderAt
	Size     int64
	Encoding Encoding
}

// Row is one data row.
type Row struct {
	// Line is the line on which a CSV record starts, or the row number in a worksheet.
	Line int
	// Cells has one text per name in Table.Columns, with normalized white space.
	// The next call of Table.Next overwrites it.
	Cells []string
}

// RowError is a defect of one row. Reading can continue after it.
type RowError struct {
	Line   int
	Reason string
}

func (e *RowError) Error() string {
	return fmt.Sprintf("line %d: %s", e.Line, e.Reason)
}

// recordReader returns the raw records of a file, and io.EOF after the last.
type recordReader interface {
	readRecord() (line int, fields []string, err error)
	io.Closer
}

// Table is an open file, positioned after its header.
type Table struct {
	// Columns names the columns of the layout that the file has.
	Columns       []string
	IsWorkbook    bool
	Uses1904Epoch bool

	records recordReader
	header  header
	cells   []string
}

// Open detects the format of source from its content and finds the header: the first row that holds
// every required column.
func Open(source Source, layout Layout) (*Table, error) {
	if source.Size == 0 {
		return nil, errors.New("the file is empty")
	}
	signature := make([]byte, len(zipSignature))
	if _, err := source.Content.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read the file: %w", err)
	}
	switch {
	case bytes.Equal(signature, zipSignature):
		return openWorkbook(source, layout)
	case bytes.Equal(signature, oleSignature):
		return nil, errors.New("the file is a legacy .xls or a password-protected workbook; save it as XLSX or CSV")
	}
	return openCSV(source, layout)
}

// CheckSize refuses a file of more than limit bytes.
func CheckSize(format string, size, limit int64) error {
	if size > limit {
		return fmt.Errorf("%s input must be at most %d MiB, got %d bytes; split the file", format, limit>>20, size)
	}
	return nil
}

func newTable(records recordReader, header header) *Table {
	return &Table{Columns: header.columns, records: records, header: header, cells: make([]string, len(header.columns))}
}

// Next returns the next row, passing over blank rows and repeats of the header. It returns io.EOF
// after the last row, and a *RowError for a malformed one.
func (t *Table) Next() (Row, error) {
	for {
		line, fields, err := t.records.readRecord()
		if err != nil {
			return Row{}, err
		}
		if slices.Equal(fields, t.header.fields) {
			continue
		}
		if width := len(t.header.fields); !t.IsWorkbook && len(fields) > width && !areBlank(fields[width:]) {
			return Row{}, &RowError{Line: line, Reason: fmt.Sprintf(
				"has %d fields, but the header has %d; quote any value that contains the separator", len(fields), width)}
		}
		if err := t.selectCells(line, fields); err != nil {
			return Row{}, err
		}
		if !areBlank(t.cells) {
			return Row{Line: line, Cells: t.cells}, nil
		}
	}
}

// ListIgnoredHeaders returns the headers that no column is read from.
func (t *Table) ListIgnoredHeaders() []string {
	usedIndexes := slices.Concat(t.header.fieldIndexes...)
	var ignored []string
	for index := range t.header.fields {
		if name := readField(t.header.fields, index); name != "" && !slices.Contains(usedIndexes, index) {
			ignored = append(ignored, name)
		}
	}
	return ignored
}

// Close releases the temporary files of a workbook.
func (t *Table) Close() error {
	return t.records.Close()
}

func (t *Table) selectCells(line int, fields []string) error {
	for columnIndex, fieldIndexes := range t.header.fieldIndexes {
		if len(fieldIndexes) == 1 {
			t.cells[columnIndex] = readField(fields, fieldIndexes[0])
			continue
		}
		parts := make([]string, len(fieldIndexes))
		for partIndex, fieldIndex := range fieldIndexes {
			parts[partIndex] = readField(fields, fieldIndex)
		}
		t.cells[columnIndex] = strings.TrimSpace(strings.Join(parts, " "))
		// A date without its time would otherwise load as midnight.
		if blankIndex := slices.Index(parts, ""); blankIndex >= 0 && !areBlank(parts) {
			return &RowError{Line: line, Reason: fmt.Sprintf("column %s joins %q, which is blank",
				t.Columns[columnIndex], t.header.fields[fieldIndexes[blankIndex]])}
		}
	}
	return nil
}

// readField treats a field beyond the end of the record as blank, since spreadsheets omit those.
func readField(fields []string, index int) string {
	if index >= len(fields) {
		return ""
	}
	return cell.NormalizeSpace(fields[index])
}

func areBlank(fields []string) bool {
	return !slices.ContainsFunc(fields, func(field string) bool { return cell.NormalizeSpace(field) != "" })
}
