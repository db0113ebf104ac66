package tabular

import (
	"errors"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"
)

func openWorkbook(source Source, layout Layout) (*Table, error) {
	if err := CheckSize("XLSX", source.Size, MaxWorkbookSize); err != nil {
		return nil, err
	}
	// Without RawCellValue a cell is its displayed text: a rounded latitude, or a date without its time.
	workbook, err := excelize.OpenReader(io.NewSectionReader(source.Content, 0, source.Size),
		excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedSize})
	if err != nil {
		return nil, fmt.Errorf("open the file as an XLSX workbook: %w", err)
	}
	if err := checkWorkbookXML(source, workbook.CharsetReader); err != nil {
		return nil, errors.Join(err, workbook.Close())
	}
	table, err := openDataSheet(workbook, layout)
	if err != nil {
		return nil, errors.Join(err, workbook.Close())
	}
	return table, nil
}

func openDataSheet(workbook *excelize.File, layout Layout) (*Table, error) {
	sheet, err := findDataSheet(workbook, layout)
	if err != nil {
		return nil, err
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, fmt.Errorf("read the workbook's date system: %w", err)
	}
	records, header, err := openSheet(workbook, sheet, layout)
	if err != nil {
		return nil, err
	}
	table := newTable(records, header)
	table.IsWorkbook = true
	table.Uses1904Epoch = properties.Date1904 != nil && *properties.Date1904
	return table, nil
}

// findDataSheet returns the one visible sheet that has a header. With two, loading only the first
// would lose rows, and --replace would then remove them.
func findDataSheet(workbook *excelize.File, layout Layout) (string, error) {
	var dataSheets []string
	var closest *missingHeaderError
	for _, sheet := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheet)
		if err != nil {
			return "", fmt.Errorf("read sheet %q: %w", sheet, err)
		}
		if !isVisible {
			continue
		}
		records, _, err := openSheet(workbook, sheet, layout)
		if missing, isMissing := errors.AsType[*missingHeaderError](err); isMissing {
			closest = closest.selectClosest(missing)
			continue
		}
		if err != nil {
			return "", err
		}
		if err := records.rows.Close(); err != nil {
			return "", fmt.Errorf("close sheet %q: %w", sheet, err)
		}
		dataSheets = append(dataSheets, sheet)
	}
	switch {
	case len(dataSheets) == 1:
		return dataSheets[0], nil
	case len(dataSheets) > 1:
		return "", fmt.Errorf("sheets %q and %q both hold the required columns; merge them, or hide one",
			dataSheets[0], dataSheets[1])
	case closest != nil:
		return "", closest
	}
	return "", errors.New("the file is a ZIP archive without a visible XLSX worksheet")
}

func openSheet(workbook *excelize.File, sheet string, layout Layout) (*sheetRecords, header, error) {
	rows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, header{}, fmt.Errorf("read sheet %q: %w", sheet, err)
	}
	records := &sheetRecords{workbook: workbook, rows: rows}
	sheetHeader, err := findHeader(records, layout)
	if err != nil {
		return nil, header{}, errors.Join(err, rows.Close())
	}
	return records, sheetHeader, nil
}

type sheetRecords struct {
	workbook  *excelize.File
	rows      *excelize.Rows
	rowNumber int
}

func (r *sheetRecords) readRecord() (int, []string, error) {
	if !r.rows.Next() {
		if err := r.rows.Error(); err != nil {
			return 0, nil, fmt.Errorf("read the row after row %d: %w", r.rowNumber, err)
		}
		return 0, nil, io.EOF
	}
	r.rowNumber++
	fields, err := r.rows.Columns()
	if err != nil {
		return 0, nil, fmt.Errorf("read row %d: %w", r.rowNumber, err)
	}
	return r.rowNumber, fields, nil
}

func (r *sheetRecords) Close() error {
	return errors.Join(r.rows.Close(), r.workbook.Close())
}
