package search

import (
	"iter"
	"slices"
	"strings"
)

// fieldSeparator surrounds every indexed field. NormalizeText removes it from texts, so a match never spans two
// fields, and adding it to a query anchors the query to the start or the end of a field.
const fieldSeparator = "\n"

// Document is one searchable item.
type Document struct {
	ID     int32
	Fields []string
}

// Index finds the documents that contain a text. It maps each pair of adjacent characters to the documents that hold
// it, so a search reads only the documents that hold the query's rarest pair. It is safe for concurrent use.
type Index struct {
	ids          []int32
	texts        []string
	allPositions []int32
	postings     map[bigram][]int32
}

type bigram struct{ first, second rune }

// NewIndex indexes documents. Their order ranks matches that are otherwise equal.
func NewIndex(documents []Document) *Index {
	index := &Index{postings: map[bigram][]int32{}}
	for _, document := range documents {
		position := int32(len(index.ids))
		text := joinFields(document.Fields)
		index.ids = append(index.ids, document.ID)
		index.texts = append(index.texts, text)
		index.allPositions = append(index.allPositions, position)
		for pair := range iterateBigrams(text) {
			if positions := index.postings[pair]; len(positions) == 0 || positions[len(positions)-1] != position {
				index.postings[pair] = append(positions, position)
			}
		}
	}
	// Release the spare capacity that appending left.
	for pair, positions := range index.postings {
		index.postings[pair] = slices.Clone(positions)
	}
	return index
}

// AppendMatches appends the ids of matching documents that ids lacks, until ids has limit elements. Whole-field
// matches come first, then matches at the start of a field, then the rest. normalizedQuery is a result of
// NormalizeText; an empty one matches nothing.
func (x *Index) AppendMatches(ids []int32, normalizedQuery string, limit int) []int32 {
	if normalizedQuery == "" {
		return ids
	}
	prefixPattern := fieldSeparator + normalizedQuery
	for _, pattern := range []string{prefixPattern + fieldSeparator, prefixPattern, normalizedQuery} {
		for _, position := range x.findCandidates(pattern) {
			if len(ids) >= limit {
				return ids
			}
			if strings.Contains(x.texts[position], pattern) && !slices.Contains(ids, x.ids[position]) {
				ids = append(ids, x.ids[position])
			}
		}
	}
	return ids
}

func (x *Index) findCandidates(pattern string) []int32 {
	candidates := x.allPositions
	for pair := range iterateBigrams(pattern) {
		if positions := x.postings[pair]; len(positions) < len(candidates) {
			candidates = positions
		}
	}
	return candidates
}

func joinFields(fields []string) string {
	normalized := make([]string, len(fields))
	for index, field := range fields {
		normalized[index] = NormalizeText(field)
	}
	return fieldSeparator + strings.Join(normalized, fieldSeparator) + fieldSeparator
}

func iterateBigrams(text string) iter.Seq[bigram] {
	return func(yield func(bigram) bool) {
		var previous rune
		for offset, character := range text {
			if offset > 0 && !yield(bigram{previous, character}) {
				return
			}
			previous = character
		}
	}
}
