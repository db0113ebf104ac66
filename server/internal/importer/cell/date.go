package cell

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// DateOrder says which of day and month comes first in a date such as 01/02/2026.
type DateOrder string

// The values of DateOrder.
const (
	UnknownOrder DateOrder = ""
	DayFirst     DateOrder = "dmy"
	MonthFirst   DateOrder = "mdy"
)

const (
	buddhistEraOffset  = 543
	minBuddhistEraYear = 2400
)

// Each date pattern ends with a group for the time of day.
var (
	yearFirstPattern  = regexp.MustCompile(`^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[ t](.+))?$`)
	yearLastPattern   = regexp.MustCompile(`^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?:,? (.+))?$`)
	namedMonthPattern = regexp.MustCompile(`^(\d\d?)[- ]?([^-\d ]+)[- ]?(\d{4})(?:,? (.+))?$`)
	serialDatePattern = regexp.MustCompile(`^(\d{5,6})([.,]\d+)?(?: (.+))?$`)

	errNotTime = errors.New("must be a time with a four-digit year, such as 2026-01-31 14:30 or 31/01/2569 14:30")

	// ErrAmbiguousDate is the error for a date such as 01/02/2026 when the order is unknown.
	ErrAmbiguousDate = errors.New(
		"could be day/month or month/day, and no date in the file settles the order; " +
			"pass --date-order dmy or --date-order mdy")
)

// monthNames are in lower case, without dots.
var monthNames = [12][]string{
	{"jan", "january", "มค", "มกราคม"},
	{"feb", "february", "กพ", "กุมภาพันธ์"},
	{"mar", "march", "มีค", "มีนาคม"},
	{"apr", "april", "เมย", "เมษายน"},
	{"may", "พค", "พฤษภาคม"},
	{"jun", "june", "มิย", "มิถุนายน"},
	{"jul", "july", "กค", "กรกฎาคม"},
	{"aug", "august", "สค", "สิงหาคม"},
	{"sep", "september", "กย", "กันยายน"},
	{"oct", "october", "ตค", "ตุลาคม"},
	{"nov", "november", "พย", "พฤศจิกายน"},
	{"dec", "december", "ธค", "ธันวาคม"},
}

// DetectDateOrder returns the order that text proves: DayFirst for 31/01/2026, MonthFirst for
// 01/31/2026, and UnknownOrder for anything else.
func DetectDateOrder(text string) DateOrder {
	match := yearLastPattern.FindStringSubmatch(normalizeTime(text))
	if match == nil {
		return UnknownOrder
	}
	first, second := parseDigits(match[1]), parseDigits(match[2])
	switch {
	case max(first, second) > 31 || min(first, second) > 12 || min(first, second) < 1:
		return UnknownOrder
	case first > 12:
		return DayFirst
	case second > 12:
		return MonthFirst
	}
	return UnknownOrder
}

// parseCalendarDate returns the midnight, in UTC, of the date at the start of text, and the rest of text.
func (p TimeParser) parseCalendarDate(text string) (date time.Time, rest string, err error) {
	if match := yearFirstPattern.FindStringSubmatch(text); match != nil {
		date, err = buildDate(parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3]))
		return date, match[4], err
	}
	if match := yearLastPattern.FindStringSubmatch(text); match != nil {
		date, err = p.buildOrderedDate(parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3]))
		return date, match[4], err
	}
	if match := namedMonthPattern.FindStringSubmatch(text); match != nil {
		name := strings.ReplaceAll(match[2], ".", "")
		index := slices.IndexFunc(monthNames[:], func(names []string) bool { return slices.Contains(names, name) })
		if index >= 0 {
			date, err = buildDate(parseDigits(match[3]), index+1, parseDigits(match[1]))
			return date, match[4], err
		}
	}
	return time.Time{}, "", errNotTime
}

func (p TimeParser) buildOrderedDate(first, second, year int) (time.Time, error) {
	order := UnknownOrder
	if p.ResolveOrder != nil {
		var err error
		if order, err = p.ResolveOrder(); err != nil {
			return time.Time{}, err
		}
	}
	switch {
	case order == MonthFirst:
		return buildDate(year, first, second)
	case order == UnknownOrder && first != second && max(first, second) <= 12:
		return time.Time{}, ErrAmbiguousDate
	case order == UnknownOrder && second > 12:
		return buildDate(year, first, second)
	}
	return buildDate(year, second, first)
}

// buildSerialDate converts a spreadsheet's day number. The result passes through buildDate because
// a spreadsheet stores a typed Buddhist-era year as that year of the common era.
func (p TimeParser) buildSerialDate(dayNumber int) (time.Time, error) {
	epoch := time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	if p.Uses1904Epoch {
		epoch = time.Date(1904, time.January, 1, 0, 0, 0, 0, time.UTC)
	}
	year, month, day := epoch.AddDate(0, 0, dayNumber).Date()
	return buildDate(year, int(month), day)
}

func buildDate(year, month, day int) (time.Time, error) {
	if year >= minBuddhistEraYear {
		year -= buddhistEraOffset
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if int(date.Month()) != month || date.Day() != day {
		return time.Time{}, fmt.Errorf("must be a calendar date, but reads as day %d of month %d of %d", day, month, year)
	}
	return date, nil
}

// parseDigits converts a short run of digits that a pattern matched. An empty group is 0.
func parseDigits(digits string) int {
	if digits == "" {
		return 0
	}
	number, _ := strconv.Atoi(digits)
	return number
}
