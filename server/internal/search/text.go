// Package search holds the text matching rules and a substring index.
package search

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"
)

var (
	roadNumberPattern = regexp.MustCompile(`^([ก-ฮ][ก-ฮ .]*)([0-9]+)$`)
	provincePrefixes  = []string{"จังหวัด", "จ.", "จ "}
	// provinceKeysByAlias holds the short names that are more common than the official ones, in normalized form.
	provinceKeysByAlias = map[string]string{
		"กทม":       "กรุงเทพมหานคร",
		"กรุงเทพ":   "กรุงเทพมหานคร",
		"กรุงเทพฯ":  "กรุงเทพมหานคร",
		"อยุธยา":    "พระนครศรีอยุธยา",
		"ayutthaya": "phranakhonsiayutthaya",
		"โคราช":     "นครราชสีมา",
		"korat":     "nakhonratchasima",
	}
)

// NormalizeText returns the form in which texts are compared: lower case, with Arabic digits, and without spaces,
// dots, Thai tone marks or invisible characters.
func NormalizeText(text string) string {
	text = strings.Map(normalizeRune, text)
	// SARA AM is often typed as NIKHAHIT and SARA AA, and SARA AE as two SARA E. Each pair renders identically.
	text = strings.ReplaceAll(text, "\u0e4d\u0e32", "\u0e33")
	return strings.ReplaceAll(text, "\u0e40\u0e40", "\u0e41")
}

// ConvertThaiDigits replaces ๐-๙ with 0-9.
func ConvertThaiDigits(text string) string {
	return strings.Map(convertThaiDigit, text)
}

// CanonicalizeRoadNumber returns the stored form of a road number: "อย 4005", "อย4005" and "อย.๔๐๐๕" all become
// "อย.4005". A number without a Thai prefix keeps its form, apart from Thai digits and extra spaces.
func CanonicalizeRoadNumber(roadNumber string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return convertThaiDigit(character)
	}, roadNumber)
	trimmed := strings.Join(strings.Fields(visible), " ")
	parts := roadNumberPattern.FindStringSubmatch(trimmed)
	if parts == nil {
		return trimmed
	}
	return NormalizeText(parts[1]) + "." + parts[2]
}

// NormalizeProvince returns the lookup key of a province code, Thai name, English name or alias. It ignores hyphens
// and a leading "จังหวัด" or "จ.", in addition to what NormalizeText ignores.
func NormalizeProvince(province string) string {
	province = strings.TrimSpace(province)
	for _, prefix := range provincePrefixes {
		province = strings.TrimPrefix(province, prefix)
	}
	key := strings.ReplaceAll(NormalizeText(province), "-", "")
	return cmp.Or(provinceKeysByAlias[key], key)
}

func normalizeRune(character rune) rune {
	// Most characters are Thai or lower-case letters, which need none of the table lookups below.
	if character >= 'ก' && character < '\u0e48' || character >= 'a' && character <= 'z' {
		return character
	}
	isToneMark := character >= '\u0e48' && character <= '\u0e4b'
	if isToneMark || character == '.' || unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf) {
		return -1
	}
	return unicode.ToLower(convertThaiDigit(character))
}

func convertThaiDigit(character rune) rune {
	if character >= '๐' && character <= '๙' {
		return '0' + character - '๐'
	}
	return character
}
