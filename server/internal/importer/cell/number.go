package cell

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"kilopost/internal/search"
)

var (
	plainNumberPattern   = regexp.MustCompile(`^[+-]?(?:\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?$`)
	commaGroupedPattern  = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$`)
	spaceGroupedPattern  = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?$`)
	dotGroupedPattern    = regexp.MustCompile(`^[+-]?\d{1,3}(?:\.\d{3})+,\d+$`)
	decimalCommaPattern  = regexp.MustCompile(`^[+-]?\d+,\d+$`)
	ambiguousPattern     = regexp.MustCompile(`^[+-]?[1-9]\d{0,2},\d{3}$`)
	kilometerPostPattern = regexp.MustCompile(`^(\d{1,4}) ?\+ ?(\d{3})$`)
	kilometerUnitPattern = regexp.MustCompile(`^(?i:กม|km)\.? ?(?:ที่)?`)

	errNotNumber = errors.New("must be a number such as 1250 or 12.5, without a unit")

	// ErrAmbiguousComma is the error for a number such as 1,250 where a fraction is possible.
	ErrAmbiguousComma = errors.New(
		"has a comma that could be a decimal or a thousands separator; write it like 1250 or 1.250")
)

// ParseDecimal reads a finite number. A dot is always the decimal separator. A comma is a decimal
// or a thousands separator, and is refused where it could be either.
func ParseDecimal(text string) (float64, error) {
	text = normalizeNumber(text)
	if strings.Contains(text, ",") && ambiguousPattern.MatchString(text) {
		return 0, ErrAmbiguousComma
	}
	return parseNumber(text)
}

// ParseInteger reads a whole number that fits 32 bits. The comma in 1,250 is a thousands separator.
func ParseInteger(text string) (int32, error) {
	number, err := parseNumber(normalizeNumber(text))
	switch {
	case err != nil:
		return 0, errors.New("must be a whole number such as 1250, without a unit")
	case number != math.Trunc(number):
		return 0, errors.New("must be a whole number; a dot is always a decimal separator")
	case math.Abs(number) > math.MaxInt32:
		return 0, errors.New("must be a whole number of magnitude 2147483647 at most")
	}
	return int32(number), nil
}

// ParseDegrees reads a latitude or a longitude. Neither reaches 1,000, so a comma is decimal.
func ParseDegrees(text string) (float64, error) {
	return parsePlainNumber(strings.Replace(normalizeNumber(text), ",", ".", 1))
}

// ParseKilometer reads a distance along a road, as kilometres plus metres (12+500) or as a decimal.
// It may follow the abbreviation กม. or km.
func ParseKilometer(text string) (float64, error) {
	text = kilometerUnitPattern.ReplaceAllString(text, "")
	if match := kilometerPostPattern.FindStringSubmatch(normalizeNumber(text)); match != nil {
		return parsePlainNumber(match[1] + "." + match[2])
	}
	kilometer, err := ParseDecimal(text)
	if errors.Is(err, errNotNumber) {
		return 0, errors.New("must be a kilometre such as 12+500 (three digits of metres) or 12.5")
	}
	return kilometer, err
}

func normalizeNumber(text string) string {
	return strings.Replace(search.ConvertThaiDigits(NormalizeSpace(text)), "\u2212", "-", 1)
}

func parseNumber(text string) (float64, error) {
	switch {
	case !strings.ContainsAny(text, ", "):
	case commaGroupedPattern.MatchString(text):
		text = strings.ReplaceAll(text, ",", "")
	case spaceGroupedPattern.MatchString(text), decimalCommaPattern.MatchString(text):
		text = strings.Replace(strings.ReplaceAll(text, " ", ""), ",", ".", 1)
	case dotGroupedPattern.MatchString(text):
		return 0, errors.New("must not group thousands with dots; a dot is always a decimal separator")
	}
	return parsePlainNumber(text)
}

// parsePlainNumber applies the pattern first because ParseFloat also accepts "nan", "inf" and "0x1p2".
func parsePlainNumber(text string) (float64, error) {
	if !plainNumberPattern.MatchString(text) {
		return 0, errNotNumber
	}
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return 0, errNotNumber
	}
	if number == 0 {
		return 0, nil // Drops the sign of "-0".
	}
	return number, nil
}
