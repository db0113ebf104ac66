package tabular

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Encoding is the character encoding of a text file without a byte-order mark. The zero value is UTF-8.
type Encoding string

// The values of Encoding.
const (
	UTF8       Encoding = "utf-8"
	Windows874 Encoding = "windows-874"
)

// ErrInvalidUTF8 ends the reading of a file, since every row with Thai text would fail alike.
var ErrInvalidUTF8 = errors.New("the text is not valid UTF-8; for a legacy Thai file pass --encoding windows-874")

// ParseEncoding reads the value of --encoding.
func ParseEncoding(name string) (Encoding, error) {
	switch strings.ToLower(name) {
	case "utf-8", "utf8":
		return UTF8, nil
	case "windows-874", "cp874", "tis-620":
		return Windows874, nil
	}
	return "", fmt.Errorf("must be utf-8 or windows-874, got %q", name)
}

// NewTextReader returns the content as UTF-8, which it does not validate. A byte-order mark
// overrides Encoding.
func (s Source) NewTextReader() io.Reader {
	var decoder transform.Transformer = transform.Nop
	if s.Encoding == Windows874 {
		decoder = charmap.Windows874.NewDecoder()
	}
	return transform.NewReader(io.NewSectionReader(s.Content, 0, s.Size), unicode.BOMOverride(decoder))
}

// checkEncoding inspects the start of the file. Windows-874 decodes any bytes, so without this check
// a UTF-8 file would load as garbled names.
func (s Source) checkEncoding() error {
	if s.Encoding != Windows874 {
		return nil
	}
	sample, err := io.ReadAll(io.NewSectionReader(s.Content, 0, min(s.Size, maxHeaderSearchSize)))
	if err != nil {
		return fmt.Errorf("read the file: %w", err)
	}
	completeLines := sample[:bytes.LastIndexByte(sample, '\n')+1]
	isMultibyte := utf8.RuneCount(completeLines) < len(completeLines)
	if isMultibyte && utf8.Valid(completeLines) && !bytes.HasPrefix(sample, []byte("\ufeff")) {
		return errors.New("--encoding is windows-874, but the file is UTF-8; drop the flag")
	}
	return nil
}
