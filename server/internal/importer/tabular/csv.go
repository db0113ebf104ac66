package tabular

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"unicode/utf8"
)

var separators = []rune{',', ';', '\t'}

// errUnclosedQuote ends the reading of a file, since the open quote may have absorbed any number of rows.
var errUnclosedQuote = errors.New(`a quoted value is not closed, or text follows its closing quote; ` +
	`write a quote inside a quoted value as ""`)

// openCSV takes the first separator under which the file has a header.
func openCSV(source Source, layout Layout) (*Table, error) {
	if err := CheckSize("CSV", source.Size, MaxCSVSize); err != nil {
		return nil, err
	}
	if err := source.checkEncoding(); err != nil {
		return nil, err
	}
	sample, err := io.ReadAll(io.LimitReader(source.NewTextReader(), maxHeaderSearchSize))
	if err != nil {
		return nil, fmt.Errorf("read the file: %w", err)
	}
	usesCarriageReturns := bytes.Contains(sample, []byte("\r")) && !bytes.Contains(sample, []byte("\n"))

	var closest *missingHeaderError
	var quoteError error
	for _, separator := range separators {
		text := source.NewTextReader()
		if usesCarriageReturns {
			text = lineFeedReader{text}
		}
		records := newCSVRecords(text, separator)
		header, err := findHeader(records, layout)
		if missing, isMissing := errors.AsType[*missingHeaderError](err); isMissing {
			closest = closest.selectClosest(missing)
			continue
		}
		// Under the wrong separator, correctly quoted fields are malformed too.
		if errors.Is(err, errUnclosedQuote) {
			quoteError = err
			continue
		}
		if err != nil {
			return nil, err
		}
		return newTable(records, header), nil
	}
	switch {
	case bytes.IndexByte(sample, 0) >= 0:
		return nil, errors.New("the file has NUL bytes, so it is binary or UTF-16 without a byte-order mark; " +
			"save it as XLSX or UTF-8 CSV")
	case closest == nil:
		return nil, quoteError
	}
	return nil, closest
}

type csvRecords struct {
	reader *csv.Reader
	// input is refilled for each record, which bounds the memory that a missing line break or quote can take.
	input    *io.LimitedReader
	lastLine int
}

func newCSVRecords(text io.Reader, separator rune) *csvRecords {
	input := &io.LimitedReader{R: text}
	reader := csv.NewReader(bufio.NewReader(input))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs, trimming would also drop empty fields.
	reader.TrimLeadingSpace = separator != '\t'
	return &csvRecords{reader: reader, input: input}
}

func (r *csvRecords) readRecord() (int, []string, error) {
	r.input.N = maxRecordSize
	fields, err := r.reader.Read()
	if r.input.N == 0 {
		return 0, nil, fmt.Errorf("a row at or after line %d is longer than %d MiB; look for an unclosed quote",
			r.lastLine+1, maxRecordSize>>20)
	}
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		if errors.Is(err, csv.ErrBareQuote) {
			return 0, nil, &RowError{
				Line:   parseError.StartLine,
				Reason: `has a quote inside an unquoted value; quote the value and write the inner quote as ""`,
			}
		}
		return 0, nil, fmt.Errorf("line %d: %w", parseError.StartLine, errUnclosedQuote)
	}
	if err != nil {
		return 0, nil, err
	}
	r.lastLine, _ = r.reader.FieldPos(0)
	for _, field := range fields {
		if !utf8.ValidString(field) {
			return 0, nil, fmt.Errorf("line %d: %w", r.lastLine, ErrInvalidUTF8)
		}
	}
	return r.lastLine, fields, nil
}

func (r *csvRecords) Close() error {
	return nil
}

// lineFeedReader converts the line ends of Excel's "CSV (Macintosh)", which encoding/csv does not know.
type lineFeedReader struct {
	io.Reader
}

func (r lineFeedReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.Reader.Read(buffer)
	copy(buffer, bytes.ReplaceAll(buffer[:byteCount], []byte("\r"), []byte("\n")))
	return byteCount, err
}
