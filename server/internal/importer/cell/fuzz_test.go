package cell

import (
	"math"
	"strconv"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func addSeeds(f *testing.F, seeds ...string) {
	for _, seed := range seeds {
		f.Add(seed)
	}
}

func FuzzDecimalParsersReturnFiniteNumbersThatRoundTrip(f *testing.F) {
	addSeeds(f, "12.5", "12,5", "1,250", "1,250.5", "1 250,5", "๑๒", "nan", "1e308", "12+500", "-0")
	f.Fuzz(func(t *testing.T, text string) {
		for _, parse := range []func(string) (float64, error){ParseDecimal, ParseDegrees, ParseKilometer} {
			number, err := parse(text)
			if err != nil {
				continue
			}
			require.False(t, math.IsNaN(number) || math.IsInf(number, 0))
			reparsed, err := parse(strconv.FormatFloat(number, 'g', -1, 64))
			require.NoError(t, err)
			require.Equal(t, number, reparsed)
		}
	})
}

func FuzzParseIntegerAgreesWithParseDecimal(f *testing.F) {
	addSeeds(f, "1250", "1,250", "1 250", "1250.0", "12,5", "2147483648", "-1e3")
	f.Fuzz(func(t *testing.T, text string) {
		integer, err := ParseInteger(text)
		if err != nil {
			return
		}
		decimal, err := ParseDecimal(text)
		if err != nil {
			require.ErrorIs(t, err, ErrAmbiguousComma)
			return
		}
		require.Equal(t, float64(integer), decimal)
	})
}

var timeSeeds = []string{
	"2024-10-21T14:30:00.5+07:00", "21/10/2567 2:30 PM", "1/2/2024", "21 ต.ค. 2567 24:00", "45586.6", "45586 3.4E-3",
}

func FuzzParseTimeRoundTrips(f *testing.F) {
	addSeeds(f, timeSeeds...)
	f.Fuzz(func(t *testing.T, text string) {
		instant, err := TimeParser{IsWorkbook: true}.Parse(text)
		if err != nil || instant.Year() < 1 || instant.Year() >= minBuddhistEraYear {
			return
		}
		reparsed, err := TimeParser{}.Parse(instant.Format(time.RFC3339Nano))
		require.NoError(t, err)
		require.Equal(t, instant, reparsed)
	})
}

func FuzzParseTimeNeverGuessesDateOrder(f *testing.F) {
	addSeeds(f, timeSeeds...)
	f.Fuzz(func(t *testing.T, text string) {
		instant, err := TimeParser{}.Parse(text)
		if err != nil {
			return
		}
		for _, order := range []DateOrder{DayFirst, MonthFirst} {
			if ordered, err := newOrderedParser(order).Parse(text); err == nil {
				require.Equal(t, instant, ordered)
			}
		}
	})
}

func FuzzParseTextReturnsStorableText(f *testing.F) {
	addSeeds(f, " น้ำ\r\nท่วม ", "a\x00", "\xff", "e\u200b\u0301", "\ufeff x")
	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := ParseText(text)
		if err != nil {
			return
		}
		require.True(t, utf8.ValidString(parsed))
		require.NotContains(t, parsed, "\x00")
		require.Equal(t, strings.TrimSpace(parsed), parsed)
	})
}

func FuzzParseBooleanIgnoresSurroundingSpace(f *testing.F) {
	addSeeds(f, "yes", "FALSE", "๑", "ไม่ใช่", "2")
	f.Fuzz(func(t *testing.T, text string) {
		value, err := ParseBoolean(text)
		paddedValue, paddedErr := ParseBoolean(" " + text + "\t")
		require.Equal(t, err == nil, paddedErr == nil)
		require.Equal(t, value, paddedValue)
	})
}
