package cell

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseDecimalReadsEveryNotation(t *testing.T) {
	for text, expected := range map[string]float64{
		"12.5": 12.5, " 12,5 ": 12.5, "๑๒.๕": 12.5, ".5": 0.5, "+3": 3, "\u22123.5": -3.5, "1.25E+3": 1250,
		"1.250": 1.25, "0,250": 0.25, "1234,567": 1234.567, "1,250.5": 1250.5, "1,250,000": 1250000,
		"1 250": 1250, "1\u202f250,5": 1250.5,
	} {
		actual, err := ParseDecimal(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, actual, text)
	}
}

func TestParseDecimalRefusesAmbiguousComma(t *testing.T) {
	for _, text := range []string{"1,250", "-12,500", "๑,๒๕๐"} {
		_, err := ParseDecimal(text)
		require.ErrorIs(t, err, ErrAmbiguousComma, text)
	}
}

func TestParseDecimalRefusesDotsAsThousandsSeparators(t *testing.T) {
	_, err := ParseDecimal("1.250,5")
	require.ErrorContains(t, err, "a dot is always a decimal separator")
}

func TestParseDecimalRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "nan", "Inf", "0x10", "1_000", "1e999", "12 cm", "1,25,0", "12 5", "(5)", "-"} {
		_, err := ParseDecimal(text)
		require.Error(t, err, text)
	}
}

func TestParseDecimalDropsSignOfZero(t *testing.T) {
	actual, err := ParseDecimal("-0.0")
	require.NoError(t, err)
	require.False(t, math.Signbit(actual))
}

func TestParseIntegerReadsEveryNotation(t *testing.T) {
	for _, text := range []string{"1250", "1,250", "1 250", "๑๒๕๐", "1250.0", "1250,00", "1.25e3"} {
		actual, err := ParseInteger(text)
		require.NoError(t, err, text)
		require.EqualValues(t, 1250, actual, text)
	}
}

func TestParseIntegerRefusesFractionsAndOverflow(t *testing.T) {
	for _, text := range []string{"1.250", "12,5", "2147483648", "1e30", "many"} {
		_, err := ParseInteger(text)
		require.Error(t, err, text)
	}
}

func TestParseDegreesReadsCommaAsDecimal(t *testing.T) {
	actual, err := ParseDegrees("100,523")
	require.NoError(t, err)
	require.Equal(t, 100.523, actual)
}

func TestParseKilometerReadsBothNotations(t *testing.T) {
	for text, expected := range map[string]float64{"12+500": 12.5, "9 + 080": 9.08, "๓๗+๔๕๐": 37.45, "15.000": 15, "12,5": 12.5} {
		actual, err := ParseKilometer(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, actual, text)
	}
}

func TestParseKilometerRefusesAmbiguousMeters(t *testing.T) {
	for _, text := range []string{"12+5", "12+5000", "12+", "12,500"} {
		_, err := ParseKilometer(text)
		require.Error(t, err, text)
	}
}

func TestParseKilometerIgnoresLeadingUnit(t *testing.T) {
	for _, text := range []string{"กม.12+500", "กม.ที่ 12+500", "KM 12.5"} {
		kilometer, err := ParseKilometer(text)
		require.NoError(t, err, text)
		require.Equal(t, 12.5, kilometer, text)
	}
}
