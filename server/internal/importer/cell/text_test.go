package cell

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseTextNormalizesSpaceAndUnicode(t *testing.T) {
	for text, expected := range map[string]string{
		"  บ้านโพธิ์\r\n- วัดใหม่ ": "บ้านโพธิ์ - วัดใหม่",
		"Ban\u00a0Pho\u200b": "Ban Pho",
		"Cafe\u0301":         "Caf\u00e9",
		"น้ำท่วม ๓":          "น้ำท่วม ๓",
	} {
		actual, err := ParseText(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, actual)
	}
}

func TestParseTextRestoresLegacyPunctuation(t *testing.T) {
	actual, err := ParseText("แยก \u0096 บ้านโพธิ์")
	require.NoError(t, err)
	require.Equal(t, "แยก – บ้านโพธิ์", actual)
}

func TestParseTextRefusesDamagedText(t *testing.T) {
	for _, text := range []string{"a\x00b", "\x1b[31mred", "บ้าน\ufffd", "#REF!"} {
		_, err := ParseText(text)
		require.Error(t, err, "%q", text)
	}
}

func TestParseBooleanReadsEverySpelling(t *testing.T) {
	for text, expected := range map[string]bool{
		"yes": true, " TRUE ": true, "t": true, "1": true, "๑": true, "ใช่": true,
		"No": false, "false": false, "F": false, "0": false, "ไม่ใช่": false,
	} {
		actual, err := ParseBoolean(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, actual, text)
	}
}

func TestParseBooleanRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "2", "maybe", "-1"} {
		_, err := ParseBoolean(text)
		require.Error(t, err, text)
	}
}

func TestFoldNameIgnoresCaseSpacesAndUnderscores(t *testing.T) {
	for _, name := range []string{"pointId", "POINT_ID", " Point  Id ", "\ufeffpoint\u00a0id"} {
		require.Equal(t, "pointid", FoldName(name))
	}
}
