package cell

import (
	"errors"
	"regexp"
	"strings"
	"time"

	"kilopost/internal/condition"
	"kilopost/internal/search"
)

var (
	// The groups are hour, minute, second, fraction, meridiem and zone.
	clockPattern       = regexp.MustCompile(`^(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)? ?(am|pm)? ?(.*)$`)
	zoneOffsetPattern  = regexp.MustCompile(`^(?:utc|gmt)?([+-])(\d\d?)(?::?([0-5]\d))?$`)
	dayFractionPattern = regexp.MustCompile(`^(?:0|0[.,]\d+|\d(?:\.\d+)?e-0*[1-9]\d?)$`)
	// Thai writes a time of day as "14.30 น.". Without that unit, a number with a dot could be a fraction.
	thaiClockPattern = regexp.MustCompile(`(?: ?เวลา ?| )(\d\d?)[.:](\d\d)(:\d\d)? ?น\.$`)

	errNotClock = errors.New("must have a time of day such as 14:30, 14:30:00 or 2:30 PM")
	errNotZone  = errors.New("must end with a UTC offset such as +07:00 or Z, or with none for UTC+7")
)

// TimeParser reads the times of one file.
type TimeParser struct {
	// ResolveOrder is called for each date that ends with its year. Nil means UnknownOrder.
	ResolveOrder func() (DateOrder, error)
	// IsWorkbook accepts a time cell, which is a fraction of a day, after a date that is text.
	// In a text file, 0.30 in that position more likely means 00:30, so it is refused.
	IsWorkbook bool
	// Uses1904Epoch selects the date system of old Excel for Mac workbooks.
	Uses1904Epoch bool
}

// Parse reads a date and an optional time of day, and returns the instant in UTC, to the microsecond.
// Without an offset the time is at UTC+7. A year from 2400 on is of the Buddhist era.
func (p TimeParser) Parse(text string) (time.Time, error) {
	text = normalizeTime(text)
	if match := serialDatePattern.FindStringSubmatch(text); match != nil {
		return p.parseSerial(match[1], match[2], match[3])
	}
	date, clock, err := p.parseCalendarDate(text)
	if err != nil {
		return time.Time{}, err
	}
	return addTimeOfDay(date, clock, p.IsWorkbook)
}

func (p TimeParser) parseSerial(dayNumber, fraction, clock string) (time.Time, error) {
	date, err := p.buildSerialDate(parseDigits(dayNumber))
	if err != nil {
		return time.Time{}, err
	}
	if strings.Trim(fraction, ".,0") != "" {
		if clock != "" {
			return time.Time{}, errors.New("must have one time of day, but the date cell has one too")
		}
		clock = "0" + fraction
	}
	return addTimeOfDay(date, clock, true)
}

func normalizeTime(text string) string {
	text = strings.ToLower(search.ConvertThaiDigits(NormalizeSpace(text)))
	if strings.HasSuffix(text, "น.") {
		return thaiClockPattern.ReplaceAllString(text, " $1:$2$3")
	}
	return text
}

func addTimeOfDay(date time.Time, clock string, acceptsDayFraction bool) (time.Time, error) {
	if clock == "" {
		return date.Add(-condition.BangkokOffset), nil
	}
	if acceptsDayFraction && dayFractionPattern.MatchString(clock) {
		fraction, err := parsePlainNumber(strings.Replace(clock, ",", ".", 1))
		if err != nil {
			return time.Time{}, errNotClock
		}
		sinceMidnight := time.Duration(fraction * float64(24*time.Hour)).Round(time.Second)
		return date.Add(sinceMidnight - condition.BangkokOffset), nil
	}
	sinceMidnight, zone, err := parseClock(clock)
	if err != nil {
		return time.Time{}, err
	}
	offset, err := parseUTCOffset(zone)
	if err != nil {
		return time.Time{}, err
	}
	return date.Add(sinceMidnight - offset), nil
}

func parseClock(clock string) (sinceMidnight time.Duration, zone string, err error) {
	match := clockPattern.FindStringSubmatch(clock)
	if match == nil {
		return 0, "", errNotClock
	}
	hour, minute, second := parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3])
	microsecond := parseDigits((match[4] + "000000")[:6])
	if meridiem := match[5]; meridiem != "" {
		if hour < 1 || hour > 12 {
			return 0, "", errNotClock
		}
		hour %= 12
		if meridiem == "pm" {
			hour += 12
		}
	}
	sinceMidnight = time.Duration(hour*3600+minute*60+second)*time.Second + time.Duration(microsecond)*time.Microsecond
	// Hourly reports write the end of a day as 24:00.
	if minute > 59 || second > 59 || sinceMidnight > 24*time.Hour {
		return 0, "", errNotClock
	}
	return sinceMidnight, match[6], nil
}

func parseUTCOffset(zone string) (time.Duration, error) {
	switch zone {
	case "", "ict":
		return condition.BangkokOffset, nil
	case "z", "utc", "gmt":
		return 0, nil
	}
	match := zoneOffsetPattern.FindStringSubmatch(zone)
	if match == nil {
		return 0, errNotZone
	}
	offset := time.Duration(parseDigits(match[2])*60+parseDigits(match[3])) * time.Minute
	if offset > 14*time.Hour {
		return 0, errNotZone
	}
	if match[1] == "-" {
		return -offset, nil
	}
	return offset, nil
}
