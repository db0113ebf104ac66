package search

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func buildIndex(texts ...string) *Index {
	documents := make([]Document, len(texts))
	for position, text := range texts {
		documents[position] = Document{ID: int32(position), Fields: []string{text}}
	}
	return NewIndex(documents)
}

func TestAppendMatchesRanksWholeFieldThenPrefixThenSubstring(t *testing.T) {
	index := buildIndex("Old Sena", "Sena market", "Phak Hai", "Sena")

	require.Equal(t, []int32{3, 1, 0}, index.AppendMatches(nil, "sena", 10))
}

func TestAppendMatchesKeepsBestMatchesAtLimit(t *testing.T) {
	index := buildIndex("Old Sena", "New Sena", "Sena")

	require.Equal(t, []int32{2, 0}, index.AppendMatches(nil, "sena", 2))
}

func TestAppendMatchesSkipsIDsAlreadyListed(t *testing.T) {
	require.Equal(t, []int32{1, 0}, buildIndex("Sena", "Sena").AppendMatches([]int32{1}, "sena", 10))
}

func TestAppendMatchesFindsNothingForEmptyQuery(t *testing.T) {
	require.Empty(t, buildIndex("Sena", "").AppendMatches(nil, "", 10))
}

func TestAppendMatchesAgreesWithLinearScan(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	alphabet := []rune("บานำ้ aB4.")
	generateText := func(maxLength int) string {
		characters := make([]rune, 1+random.IntN(maxLength))
		for index := range characters {
			characters[index] = alphabet[random.IntN(len(alphabet))]
		}
		return string(characters)
	}
	documents := make([]Document, 100)
	for position := range documents {
		documents[position] = Document{ID: int32(position), Fields: []string{generateText(12), generateText(12)}}
	}
	index := NewIndex(documents)

	for range 500 {
		query := NormalizeText(generateText(4))
		containsQuery := func(field string) bool { return strings.Contains(NormalizeText(field), query) }
		var expected []int32
		for _, document := range documents {
			if query != "" && slices.ContainsFunc(document.Fields, containsQuery) {
				expected = append(expected, document.ID)
			}
		}
		require.ElementsMatch(t, expected, index.AppendMatches(nil, query, len(documents)), "query %q", query)
	}
}
