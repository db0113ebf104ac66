package search

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormalizeTextEquatesSpellings(t *testing.T) {
	spellings := map[string][2]string{
		"case":              {"Bang Ban", "bang ban"},
		"spaces":            {"บาง บาล\n", "บางบาล"},
		"dots":              {"อย.4005", "อย4005"},
		"tone marks":        {"บ้านโพธิ์", "บานโพธิ์"},
		"Thai digits":       {"๔๐๐๕", "4005"},
		"zero-width space":  {"บาง\u200bบาล", "บางบาล"},
		"decomposed vowel":  {"น\u0e4d\u0e49\u0e32ท่วม", "น้ำท่วม"},
		"doubled vowel key": {"\u0e40\u0e40ม่ริม", "แม่ริม"},
	}
	for name, pair := range spellings {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, NormalizeText(pair[0]), NormalizeText(pair[1]))
		})
	}
}

func TestNormalizeTextKeepsThaiVowels(t *testing.T) {
	require.NotEqual(t, NormalizeText("บัว"), NormalizeText("บว"))
}

func TestCanonicalizeRoadNumber(t *testing.T) {
	expectedByInput := map[string]string{
		"อย.4005":       "อย.4005",
		"อย 4005":       "อย.4005",
		"อย4005":        "อย.4005",
		" อ.ย. ๔๐๐๕ ":   "อย.4005",
		"อย\u200b.4005": "อย.4005",
		"ส013":          "ส.013",
		"4005":          "4005",
		" AH 12 ":       "AH 12",
	}
	for input, expected := range expectedByInput {
		require.Equal(t, expected, CanonicalizeRoadNumber(input), "input %q", input)
	}
}

func TestNormalizeProvinceIgnoresPrefix(t *testing.T) {
	for _, input := range []string{"จ.จันทบุรี", "จ. จันทบุรี", "จ จันทบุรี", "จังหวัดจันทบุรี"} {
		require.Equal(t, NormalizeProvince("จันทบุรี"), NormalizeProvince(input), "input %q", input)
	}
}

func TestNormalizeProvinceIgnoresHyphens(t *testing.T) {
	require.Equal(t, NormalizeProvince("Phang-Nga"), NormalizeProvince("phang nga"))
}

func TestNormalizeProvinceResolvesAliases(t *testing.T) {
	for alias, name := range map[string]string{
		"กทม.": "กรุงเทพมหานคร", "กรุงเทพฯ": "กรุงเทพมหานคร", "จ.อยุธยา": "พระนครศรีอยุธยา", "โคราช": "นครราชสีมา",
		"Ayutthaya": "Phra Nakhon Si Ayutthaya", "Korat": "Nakhon Ratchasima",
	} {
		require.Equal(t, NormalizeProvince(name), NormalizeProvince(alias), "alias %q", alias)
	}
}
