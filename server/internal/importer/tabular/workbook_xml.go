package tabular

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"strings"
)

type charsetReader = func(charset string, input io.Reader) (io.Reader, error)

// checkWorkbookXML refuses a workbook with a malformed XML part. excelize reads a syntax error in a worksheet as the
// end of its rows, so the import would lose the rest of them, and --replace would remove them.
func checkWorkbookXML(source Source, readCharset charsetReader) error {
	archive, err := zip.NewReader(source.Content, source.Size)
	if err != nil {
		return fmt.Errorf("open the file as an XLSX workbook: %w", err)
	}
	for _, part := range archive.File {
		if !isCellDataPart(part.Name) {
			continue
		}
		if err := checkPartXML(part, readCharset); err != nil {
			return fmt.Errorf("workbook part %q is corrupt; export the file again, or as CSV: %w", part.Name, err)
		}
	}
	return nil
}

func isCellDataPart(name string) bool {
	name = strings.ToLower(name)
	return path.Ext(name) == ".xml" && (strings.Contains(name, "sheet") || strings.Contains(name, "sharedstrings"))
}

func checkPartXML(part *zip.File, readCharset charsetReader) error {
	content, err := part.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	decoder := xml.NewDecoder(content)
	decoder.CharsetReader = readCharset
	for err == nil {
		_, err = decoder.Token()
	}
	if errors.Is(err, io.EOF) {
		return nil
	}
	// The parser's message can quote a cell, which may be a camera's address.
	if _, isSyntaxError := errors.AsType[*xml.SyntaxError](err); isSyntaxError {
		return fmt.Errorf("malformed XML at byte %d", decoder.InputOffset())
	}
	return err
}
