package tabular

import (
	"errors"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
)

const plainCSV = "roadNo,name\nอย.4005,บ้านโพธิ์\nนบ.1001,วัดใหม่\n"

var (
	roadLayout = Layout{Required: []string{"roadNo", "name"}, Optional: []string{"nameEn"}}
	plainCells = [][]string{{"อย.4005", "บ้านโพธิ์"}, {"นบ.1001", "วัดใหม่"}}
)

func newSource(content string) Source {
	return Source{Content: strings.NewReader(content), Size: int64(len(content))}
}

// readAllRows stops at the first error of any kind.
func readAllRows(t *testing.T, source Source, layout Layout) (cells [][]string, lines []int, err error) {
	t.Helper()
	table, err := Open(source, layout)
	if err != nil {
		return nil, nil, err
	}
	defer func() { require.NoError(t, table.Close()) }()
	for {
		row, err := table.Next()
		if errors.Is(err, io.EOF) {
			return cells, lines, nil
		}
		if err != nil {
			return cells, lines, err
		}
		cells, lines = append(cells, slices.Clone(row.Cells)), append(lines, row.Line)
	}
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestOpenReadsCSVAsPeopleSaveIt(t *testing.T) {
	tabSeparated := strings.ReplaceAll(plainCSV, ",", "\t")
	for name, content := range map[string]string{
		"plain":             plainCSV,
		"byte-order mark":   "\ufeff" + plainCSV,
		"CRLF":              strings.ReplaceAll(plainCSV, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(plainCSV, "\n", "\r"),
		"UTF-16LE":          encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), tabSeparated),
		"UTF-16BE":          encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), plainCSV),
		"semicolons":        "sep=;\n" + strings.ReplaceAll(plainCSV, ",", ";"),
		"quoted semicolons": "\"roadNo\";\"name\"\n\"อย.4005\";\"บ้านโพธิ์\"\n\"นบ.1001\";\"วัดใหม่\"",
		"empty tab fields":  "roadNo\tnote\tname\nอย.4005\t\tบ้านโพธิ์\nนบ.1001\t\tวัดใหม่\n",
		"title":             "ทะเบียน \"ถนน\", 2567\n\nroadNo\n" + plainCSV,
		"blank rows":        "roadNo,name\n,\nอย.4005,บ้านโพธิ์\n  \n\nนบ.1001,วัดใหม่\n,,,\n",
		"repeated header":   "roadNo,name\nอย.4005,บ้านโพธิ์\nroadNo,name\nนบ.1001,วัดใหม่\n",
		"other columns":     "no,NAME,Road_No\n1,บ้านโพธิ์,อย.4005\n2,วัดใหม่,นบ.1001\n",
		"stray spaces":      " road no , name \n อย.4005 , \"บ้านโพธิ์\"\nนบ.1001,วัดใหม่\u00a0,\n",
	} {
		t.Run(name, func(t *testing.T) {
			cells, _, err := readAllRows(t, newSource(content), roadLayout)
			require.NoError(t, err)
			require.Equal(t, plainCells, cells)
		})
	}
}

func TestOpenRefusesUnreadableInput(t *testing.T) {
	legacyText := encodeText(t, charmap.Windows874, plainCSV)
	for name, testCase := range map[string]struct{ content, expectedMessage string }{
		"empty":               {"", "the file is empty"},
		"missing column":      {"roadNo;title\nอย.4005;x\n", "missing: name (--column"},
		"duplicate header":    {"roadNo,name,Name\n", "line 1: header name appears twice, as fields 2 and 3"},
		"legacy encoding":     {legacyText, "line 2: the text is not valid UTF-8; for a legacy Thai file pass --encoding windows-874"},
		"legacy after a BOM":  {"\ufeff" + legacyText, "--encoding windows-874"},
		"UTF-16 without BOM":  {"r\x00o\x00a\x00d\x00\n\x00", "UTF-16 without a byte-order mark"},
		"unclosed quote":      {"roadNo,name\nอย.1,\"open\nอย.2,x\n", "line 2: a quoted value is not closed"},
		"bare quote":          {"roadNo,name\nอย.1,pipe 6\" wide\n", "line 2: has a quote inside an unquoted value"},
		"unquoted separator":  {"roadNo,name\nอย.1,a,b\n", "line 2: has 3 fields, but the header has 2"},
		"oversized row":       {"roadNo,name\nอย.1,a\nอย.2,\"" + strings.Repeat("x\n", maxRecordSize), "after line 3 is longer than 1 MiB"},
		"legacy workbook":     {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "save it as XLSX or CSV"},
		"truncated workbook":  {"PK\x03\x04rest", "open the file as an XLSX workbook"},
		"header beyond limit": {strings.Repeat("title\n", maxHeaderLine) + plainCSV, "first 100 lines"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := readAllRows(t, newSource(testCase.content), roadLayout)
			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestOpenRefusesOversizedFileFromItsSize(t *testing.T) {
	_, err := Open(Source{Content: strings.NewReader(plainCSV), Size: MaxCSVSize + 1}, roadLayout)
	require.ErrorContains(t, err, "CSV input must be at most 2048 MiB")

	_, err = Open(Source{Content: strings.NewReader("PK\x03\x04"), Size: MaxWorkbookSize + 1}, roadLayout)
	require.ErrorContains(t, err, "XLSX input must be at most 100 MiB")
}

func TestOpenReadsWindows874(t *testing.T) {
	source := newSource(encodeText(t, charmap.Windows874, plainCSV))
	source.Encoding = Windows874
	cells, _, err := readAllRows(t, source, roadLayout)
	require.NoError(t, err)
	require.Equal(t, plainCells, cells)
}

func TestOpenRefusesUTF8DeclaredAsWindows874(t *testing.T) {
	source := newSource(plainCSV)
	source.Encoding = Windows874
	_, err := Open(source, roadLayout)
	require.ErrorContains(t, err, "the file is UTF-8")
}

func TestNextCountsPhysicalLines(t *testing.T) {
	_, lines, err := readAllRows(t, newSource("title\nroadNo,name\nอย.1,\"two\nlines\"\n\nอย.2,x\n"), roadLayout)
	require.NoError(t, err)
	require.Equal(t, []int{3, 6}, lines)
}

func TestMappingsRenameAndJoinHeaders(t *testing.T) {
	layout := roadLayout
	layout.Mappings = map[string][]string{"road_no": {"Route"}, "name": {"from", "to"}}
	cells, _, err := readAllRows(t, newSource("roadNo,route,to,from\nignored,อย.1,B,A\n"), layout)
	require.NoError(t, err)
	require.Equal(t, [][]string{{"อย.1", "A B"}}, cells)
}

func TestMappingsRefuseMistakes(t *testing.T) {
	for expectedMessage, mappings := range map[string]map[string][]string{
		`--column must name one of roadNo, name, nameEn, got "title"`: {"title": {"name"}},
		"missing: english": {"nameEn": {"english"}},
		`line 2: column name joins "note", which is blank`: {"name": {"name", "note"}},
	} {
		layout := roadLayout
		layout.Mappings = mappings
		_, _, err := readAllRows(t, newSource("roadNo,name,note\nอย.1,A,\n"), layout)
		require.ErrorContains(t, err, expectedMessage)
	}
}

func TestOpenSelectsPrefixedColumns(t *testing.T) {
	layout := Layout{Required: []string{"total"}, Prefix: "type:", Mappings: map[string][]string{"type:bus": {"รถบัส"}}}
	table, err := Open(newSource("total,Type: car,รถบัส,note\n"), layout)
	require.NoError(t, err)
	require.Equal(t, []string{"total", "type:bus", "type:car"}, table.Columns)
}
