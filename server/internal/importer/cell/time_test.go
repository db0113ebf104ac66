package cell

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func newOrderedParser(order DateOrder) TimeParser {
	return TimeParser{ResolveOrder: func() (DateOrder, error) { return order, nil }}
}

func requireParsedTime(t *testing.T, parser TimeParser, text, expected string) {
	t.Helper()
	actual, err := parser.Parse(text)
	require.NoError(t, err, text)
	require.Equal(t, expected, actual.Format(time.RFC3339Nano), text)
}

func TestParseTimeReadsEveryNotation(t *testing.T) {
	for _, text := range []string{
		"2024-10-21T14:30:00+07:00", "2024-10-21T07:30:00Z", "2024-10-21 14:30:00+07", "2024-10-21T13:00:00+0530",
		"2024-10-21T03:30:00-04:00", "2024-10-21 07:30 UTC", "2024-10-21 14:30", "2024/10/21 14:30:00.000",
		"21/10/2024 14:30", "10/21/2024 2:30 PM", "21.10.2024 14:30", "21/10/2567 14:30 น.", "2567-10-21 14:30",
		"๒๑/๑๐/๒๕๖๗ ๑๔:๓๐", "21 Oct 2024 14:30", "21 ต.ค. 2567 14:30", "21 ตุลาคม 2567 14:30",
		"21/10/2567 14.30 น.", "21 ต.ค. 2567 เวลา 14.30น.", "21/10/2567 14:30:00 น.",
		"45586.604166666664", "45586,604166667", "45586 14:30:00", "45586 0.6041666666666666",
	} {
		requireParsedTime(t, TimeParser{}, text, "2024-10-21T07:30:00Z")
	}
}

func TestParseTimeReadsDateAloneAsMidnightInThailand(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "2024-10-21", "2024-10-20T17:00:00Z")
}

func TestParseTimeKeepsMicroseconds(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "2024-10-21T07:30:00.123456789Z", "2024-10-21T07:30:00.123456Z")
}

func TestParseTimeReadsBothNotationsOfMidnight(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "2024-10-21 12:00 AM", "2024-10-20T17:00:00Z")
	requireParsedTime(t, TimeParser{}, "2024-10-20 24:00", "2024-10-20T17:00:00Z")
}

func TestParseTimeReadsLeapDayOfBuddhistYear(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "29/2/2567 7:00", "2024-02-29T00:00:00Z")
}

func TestParseTimeReadsDateCellWithBuddhistYear(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "243912.5", "2024-10-21T05:00:00Z")
}

func TestParseTimeReads1904DateSystem(t *testing.T) {
	requireParsedTime(t, TimeParser{Uses1904Epoch: true}, "44124.5", "2024-10-21T05:00:00Z")
}

func TestParseTimeReadsDayFractionAfterTextDateOnlyInWorkbook(t *testing.T) {
	requireParsedTime(t, TimeParser{IsWorkbook: true}, "21/10/2024 3.472222222222222E-3", "2024-10-20T17:05:00Z")
	_, err := TimeParser{}.Parse("21/10/2024 0.30")
	require.Error(t, err)
}

func TestParseTimeFollowsDateOrder(t *testing.T) {
	requireParsedTime(t, newOrderedParser(DayFirst), "1/10/2024 7:00", "2024-10-01T00:00:00Z")
	requireParsedTime(t, newOrderedParser(MonthFirst), "1/10/2024 7:00", "2024-01-10T00:00:00Z")
}

func TestParseTimeRefusesDateThatContradictsOrder(t *testing.T) {
	_, err := newOrderedParser(MonthFirst).Parse("21/10/2024")
	require.ErrorContains(t, err, "day 10 of month 21")
}

func TestParseTimeNeverGuessesDateOrder(t *testing.T) {
	_, err := TimeParser{}.Parse("1/10/2024 7:00")
	require.ErrorIs(t, err, ErrAmbiguousDate)
}

func TestParseTimeNeedsNoOrderWhenDayEqualsMonth(t *testing.T) {
	requireParsedTime(t, TimeParser{}, "10/10/2024 7:00", "2024-10-10T00:00:00Z")
}

func TestParseTimeRefusesOtherText(t *testing.T) {
	for _, text := range []string{
		"", "yesterday", "14:30", "2024", "1729495800", "21/10/67", "2023-02-29", "2024-13-01", "0/0/2024",
		"2024-10-21 24:01", "2024-10-21 14:60", "2024-10-21 14:30 PM", "2024-10-21 14.30", "2024-10-21 14:305",
		"2024-10-21 14:30 EST", "2024-10-21 14:30+25:00", "45586.5 14:30", "45586 5e-0",
	} {
		_, err := TimeParser{}.Parse(text)
		require.Error(t, err, text)
	}
}

func TestDetectDateOrderNeedsProof(t *testing.T) {
	for text, expected := range map[string]DateOrder{
		"13/1/2024 9:00": DayFirst, "1/13/2024": MonthFirst, "๓๑/๑/๒๕๖๗": DayFirst,
		"12/1/2024": UnknownOrder, "45/1/2024": UnknownOrder, "13/13/2024": UnknownOrder, "2024-01-13": UnknownOrder,
	} {
		require.Equal(t, expected, DetectDateOrder(text), text)
	}
}
