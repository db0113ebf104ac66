package importer

import (
	"errors"
	"fmt"
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"kilopost/internal/condition"
	"kilopost/internal/importer/cell"
	"kilopost/internal/search"
)

const (
	maxIDLength         = 64
	maxKeywordLength    = 64
	maxRoadNumberLength = 32
	maxURLLength        = 2000
	maxMetricMagnitude  = 1e12
)

var (
	latitudeRange  = numberRange{5, 21}
	longitudeRange = numberRange{97, 106}
	kilometerRange = numberRange{0, 2000}

	knownMetrics        = slices.Sorted(maps.Keys(condition.KnownMetrics))
	passwordHashPattern = regexp.MustCompile(`^\$2[aby]\$(0[4-9]|1[0-4])\$[./A-Za-z0-9]{53}$`)
)

// parseContext holds what a value is checked against.
type parseContext struct {
	timeParser cell.TimeParser
	// timeCache holds valid times by their text. Readings repeat few times, and parsing one costs as much as the rest
	// of its row.
	timeCache map[string]time.Time
	// now is the database's clock, which its triggers compare with too.
	now time.Time
	// provinceCodes is keyed by search.NormalizeProvince.
	provinceCodes map[string]string
	parentLayers  map[string]string
	columns       []column
	// cells is the current row, in the order of columns.
	cells []string
}

// parseFunc converts a cell that is not blank to the value to store. Its error does not repeat the text.
type parseFunc func(state *parseContext, text string) (any, error)

type numberRange struct {
	min, max float64
}

func (r numberRange) checkNumber(number float64) error {
	if number < r.min || number > r.max {
		return fmt.Errorf("must be between %.0f and %.0f", r.min, r.max)
	}
	return nil
}

func newIntegerParser(bounds numberRange) parseFunc {
	return func(_ *parseContext, text string) (any, error) {
		number, err := cell.ParseInteger(text)
		if err != nil {
			return nil, err
		}
		return number, bounds.checkNumber(float64(number))
	}
}

func newDecimalParser(bounds numberRange) parseFunc {
	return func(_ *parseContext, text string) (any, error) {
		number, err := cell.ParseDecimal(text)
		if err != nil {
			return nil, err
		}
		return number, bounds.checkNumber(number)
	}
}

func newDegreesParser(bounds, otherAxisBounds numberRange) parseFunc {
	return func(_ *parseContext, text string) (any, error) {
		degrees, err := cell.ParseDegrees(text)
		if err != nil {
			return nil, errors.New("must be decimal degrees such as 14.3532")
		}
		if otherAxisBounds.checkNumber(degrees) == nil {
			return nil, fmt.Errorf("%w; lat and lng appear to be swapped", bounds.checkNumber(degrees))
		}
		return degrees, bounds.checkNumber(degrees)
	}
}

func parseKilometer(_ *parseContext, text string) (any, error) {
	kilometer, err := cell.ParseKilometer(text)
	if err != nil {
		return nil, err
	}
	return kilometer, kilometerRange.checkNumber(kilometer)
}

// parseMetricValue allows a negative value only for an unknown metric, which may be a temperature or a difference.
func parseMetricValue(state *parseContext, text string) (any, error) {
	bounds := numberRange{-maxMetricMagnitude, maxMetricMagnitude}
	metric := state.cells[findColumnIndex(state.columns, "metric")]
	if _, isKnown := findKeyword(knownMetrics, metric); isKnown {
		bounds.min = 0
	}
	return newDecimalParser(bounds)(state, text)
}

func parseBoolean(_ *parseContext, text string) (any, error) {
	return cell.ParseBoolean(text)
}

func newTextParser(maxLength int) parseFunc {
	return func(_ *parseContext, text string) (any, error) {
		return parseBoundedText(text, maxLength)
	}
}

func parseBoundedText(text string, maxLength int) (string, error) {
	text, err := cell.ParseText(text)
	if length := utf8.RuneCountInString(text); length > maxLength {
		return "", fmt.Errorf("must have at most %d characters, got %d", maxLength, length)
	}
	return text, err
}

func findKeyword(keywords []string, text string) (keyword string, isKnown bool) {
	if slices.Contains(keywords, text) {
		return text, true
	}
	foldedText := cell.FoldName(text)
	index := slices.IndexFunc(keywords, func(keyword string) bool { return strings.EqualFold(keyword, foldedText) })
	if index < 0 {
		return "", false
	}
	return keywords[index], true
}

func newEnumParser[Keyword ~string](values ...Keyword) parseFunc {
	keywords := make([]string, len(values))
	for index, value := range values {
		keywords[index] = string(value)
	}
	return func(_ *parseContext, text string) (any, error) {
		if keyword, isKnown := findKeyword(keywords, text); isKnown {
			return keyword, nil
		}
		return nil, fmt.Errorf("must be one of %s", strings.Join(keywords, ", "))
	}
}

// newKeywordParser gives the keywords their own spelling, and stores any other text as written.
func newKeywordParser(keywords ...string) parseFunc {
	return func(_ *parseContext, text string) (any, error) {
		if keyword, isKnown := findKeyword(keywords, text); isKnown {
			return keyword, nil
		}
		return parseBoundedText(text, maxKeywordLength)
	}
}

func parseID(_ *parseContext, text string) (any, error) {
	return parseIdentifier(text)
}

func parseIdentifier(text string) (string, error) {
	if strings.ContainsAny(text, "/, ") || text == "." || text == ".." {
		return "", errors.New(`must not contain a slash, comma or space, or be "." or ".."`)
	}
	return parseBoundedText(search.ConvertThaiDigits(text), maxIDLength)
}

func parseAreaCode(_ *parseContext, text string) (any, error) {
	if text == "*" {
		return nil, errors.New("must name an area; there is no wildcard")
	}
	return parseIdentifier(text)
}

func parseAreaCodes(state *parseContext, text string) (any, error) {
	var areaCodes []any
	for field := range strings.FieldsSeq(text) {
		areaCode, err := parseAreaCode(state, field)
		if err != nil {
			return nil, fmt.Errorf("must list area codes separated by spaces; each %w", err)
		}
		if !slices.Contains(areaCodes, areaCode) {
			areaCodes = append(areaCodes, areaCode)
		}
	}
	return areaCodes, nil
}

// newReferenceParser accepts the id of a stored row of parentDataset. layer is empty for sites and cameras.
func newReferenceParser(parentDataset, layer string) parseFunc {
	return func(state *parseContext, text string) (any, error) {
		id := search.ConvertThaiDigits(text)
		parentLayer, exists := state.parentLayers[id]
		switch {
		case !exists:
			return nil, fmt.Errorf("is an unknown id; import it with the %s dataset first", parentDataset)
		case parentLayer != layer:
			return nil, fmt.Errorf("must name a point of layer %s, got layer %s", layer, parentLayer)
		}
		return id, nil
	}
}

func parseRoadNumber(_ *parseContext, text string) (any, error) {
	roadNumber := search.CanonicalizeRoadNumber(text)
	if roadNumber == "" {
		return nil, errors.New("must be a road number such as อย.4005")
	}
	return parseBoundedText(roadNumber, maxRoadNumberLength)
}

func parseProvince(state *parseContext, text string) (any, error) {
	code, isKnown := state.provinceCodes[search.NormalizeProvince(text)]
	if !isKnown {
		return nil, errors.New("must be a province's code (TH-14), Thai name or English name")
	}
	return code, nil
}

func parseCameraURL(_ *parseContext, text string) (any, error) {
	// The error of url.Parse quotes the URL, credentials included.
	parsed, err := url.Parse(text)
	if err != nil || parsed.Scheme != "http" && parsed.Scheme != "https" || parsed.Host == "" || strings.Contains(text, " ") {
		return nil, errors.New("must be an http:// or https:// URL, with any special character percent-encoded")
	}
	return parseBoundedText(text, maxURLLength)
}

func parsePasswordHash(_ *parseContext, text string) (any, error) {
	if !passwordHashPattern.MatchString(text) {
		return nil, errors.New("must be a bcrypt hash (version 2a, 2b or 2y) with a cost of 4 to 14")
	}
	return text, nil
}
