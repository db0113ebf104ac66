// Package cell parses the text of one spreadsheet cell as people and their tools write it.
//
// An error says what the value must be and never repeats the value: the caller knows the line,
// the column and whether the value is a secret.
package cell

import (
	"errors"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/unicode/norm"

	"kilopost/internal/search"
)

var spreadsheetErrorCodes = []string{"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!"}

var booleanWords = map[string]bool{
	"true": true, "t": true, "yes": true, "y": true, "1": true, "ใช่": true,
	"false": false, "f": false, "no": false, "n": false, "0": false, "ไม่ใช่": false, "ไม่": false,
}

// NormalizeSpace drops zero-width characters, trims text, and turns each run of white space,
// line breaks included, into one space.
func NormalizeSpace(text string) string {
	if !strings.ContainsFunc(text, func(r rune) bool { return r <= ' ' || r > unicode.MaxASCII }) {
		return text
	}
	visible := strings.Map(func(r rune) rune {
		if r == '\u200b' || r == '\u2060' || r == '\ufeff' {
			return -1
		}
		return r
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

// ParseText returns text with normalized white space, in Unicode NFC.
func ParseText(text string) (string, error) {
	text = strings.Map(restorePunctuation, NormalizeSpace(text))
	switch {
	case strings.ContainsFunc(text, unicode.IsControl):
		return "", errors.New("must not contain control characters")
	case strings.ContainsRune(text, unicode.ReplacementChar):
		return "", errors.New("contains U+FFFD, so the text was decoded with the wrong encoding")
	case slices.Contains(spreadsheetErrorCodes, text):
		return "", errors.New("is a spreadsheet formula error")
	}
	return norm.NFC.String(text), nil
}

// restorePunctuation repairs the dashes and curly quotes of Windows-874 text that an earlier conversion turned
// into C1 control characters, as in the agency's road names.
func restorePunctuation(r rune) rune {
	if r >= 0x80 && r <= 0x9f {
		return charmap.Windows874.DecodeByte(byte(r))
	}
	return r
}

// ParseBoolean reads yes/no, true/false, their initials, 1/0 and ใช่/ไม่ใช่, in any letter case.
func ParseBoolean(text string) (bool, error) {
	value, isKnown := booleanWords[strings.ToLower(search.ConvertThaiDigits(NormalizeSpace(text)))]
	if !isKnown {
		return false, errors.New("must be yes, no, true, false, 1, 0, ใช่ or ไม่ใช่")
	}
	return value, nil
}

// FoldName returns the form in which headers and keywords are compared: lower case, without
// spaces and underscores.
func FoldName(text string) string {
	return strings.Map(func(r rune) rune {
		if r == ' ' || r == '_' {
			return -1
		}
		return unicode.ToLower(r)
	}, NormalizeSpace(text))
}
