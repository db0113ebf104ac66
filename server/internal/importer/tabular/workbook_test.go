package tabular

import (
	"archive/zip"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

var plainSheetRows = [][]any{{"roadNo", "name"}, {"อย.4005", "บ้านโพธิ์"}, {"นบ.1001", "วัดใหม่"}}

// writeSheet starts at cell B3, as a table under a title does.
func writeSheet(t *testing.T, workbook *excelize.File, sheet string, rows [][]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheet)
	require.NoError(t, err)
	for index, row := range rows {
		firstCell, err := excelize.CoordinatesToCellName(2, 3+index)
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow(sheet, firstCell, &row))
	}
}

func saveWorkbook(t *testing.T, workbook *excelize.File) Source {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return newSource(buffer.String())
}

func TestOpenFindsTableOnLaterSheet(t *testing.T) {
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "Notes", [][]any{{"Road register"}})
	writeSheet(t, workbook, "Data", plainSheetRows)

	cells, lines, err := readAllRows(t, saveWorkbook(t, workbook), roadLayout)
	require.NoError(t, err)
	require.Equal(t, plainCells, cells)
	require.Equal(t, []int{4, 5}, lines)
}

func TestOpenRefusesTwoDataSheets(t *testing.T) {
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "North", plainSheetRows)
	writeSheet(t, workbook, "South", plainSheetRows)

	_, err := Open(saveWorkbook(t, workbook), roadLayout)
	require.ErrorContains(t, err, `sheets "North" and "South" both hold the required columns`)
}

func TestOpenIgnoresHiddenSheet(t *testing.T) {
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "Old", plainSheetRows[:2])
	writeSheet(t, workbook, "Data", plainSheetRows)
	require.NoError(t, workbook.SetSheetVisible("Old", false))

	cells, _, err := readAllRows(t, saveWorkbook(t, workbook), roadLayout)
	require.NoError(t, err)
	require.Equal(t, plainCells, cells)
}

func TestNextReturnsStoredValueNotDisplayedText(t *testing.T) {
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "Data", [][]any{{"lat"}, {18.587654}})
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Data", "B4", "B4", twoDecimals))

	cells, _, err := readAllRows(t, saveWorkbook(t, workbook), Layout{Required: []string{"lat"}})
	require.NoError(t, err)
	require.Equal(t, [][]string{{"18.587654"}}, cells)
}

func TestOpenReports1904DateSystem(t *testing.T) {
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "Data", plainSheetRows)
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	table, err := Open(saveWorkbook(t, workbook), roadLayout)
	require.NoError(t, err)
	require.True(t, table.Uses1904Epoch)
	require.NoError(t, table.Close())
}

// rewritePart returns a copy of a workbook in which rewrite has changed the text of one ZIP entry.
func rewritePart(t *testing.T, source Source, partName string, rewrite func(string) string) Source {
	t.Helper()
	archive, err := zip.NewReader(source.Content, source.Size)
	require.NoError(t, err)
	var output strings.Builder
	writer := zip.NewWriter(&output)
	for _, part := range archive.File {
		content, err := fs.ReadFile(archive, part.Name)
		require.NoError(t, err)
		if part.Name == partName {
			content = []byte(rewrite(string(content)))
		}
		entry, err := writer.Create(part.Name)
		require.NoError(t, err)
		_, err = entry.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return newSource(output.String())
}

func TestOpenRefusesMalformedWorksheet(t *testing.T) {
	const sheetPart, lastRowTag = "xl/worksheets/sheet1.xml", `<row r="5"`
	workbook := excelize.NewFile()
	writeSheet(t, workbook, "Sheet1", plainSheetRows)

	for name, rewrite := range map[string]func(string) string{
		"unescaped ampersand": func(text string) string { return strings.Replace(text, lastRowTag, "&secret "+lastRowTag, 1) },
		"truncated":           func(text string) string { return text[:strings.Index(text, lastRowTag)] },
	} {
		_, _, err := readAllRows(t, rewritePart(t, saveWorkbook(t, workbook), sheetPart, rewrite), roadLayout)

		require.ErrorContains(t, err, `workbook part "`+sheetPart+`" is corrupt`, name)
		require.NotContains(t, err.Error(), "secret", name)
	}
}
