package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const (
	maxReportedErrors = 50
	maxQuotedLength   = 60
)

// secretPattern finds a password hash, a URL or credentials in any column, since a shifted row or a wrong --column
// puts them where they do not belong.
var secretPattern = regexp.MustCompile(`\$\w{1,10}\$|//|:.*@|\?.*=`)

// RowError is one defect of one row.
type RowError struct {
	// Line is the line of a CSV record, the row of a worksheet, or the position of an Air4Thai station.
	Line    int
	Message string
}

// RowErrors holds the first 50 defects of a file, in line order.
type RowErrors struct {
	Errors      []RowError
	IsTruncated bool
}

func (e RowErrors) Error() string {
	lines := make([]string, 0, len(e.Errors)+1)
	for _, rowError := range e.Errors {
		lines = append(lines, rowError.Message)
	}
	if e.IsTruncated {
		lines = append(lines, fmt.Sprintf("only the first %d errors are listed", maxReportedErrors))
	}
	return strings.Join(lines, "\n")
}

func (e *RowErrors) addError(line int, message string) {
	index := slices.IndexFunc(e.Errors, func(other RowError) bool { return other.Line > line })
	if index < 0 {
		index = len(e.Errors)
	}
	e.Errors = slices.Insert(e.Errors, index, RowError{Line: line, Message: message})
	if len(e.Errors) > maxReportedErrors {
		e.Errors = e.Errors[:maxReportedErrors]
		e.IsTruncated = true
	}
}

func (j *job) addCellError(line int, target column, value, reason string) {
	j.summary.RowErrors.addError(line, fmt.Sprintf("%s, column %s, value %s: %s",
		j.formatLine(line), target.name, quoteValue(target, value), reason))
}

func (j *job) formatLine(line int) string {
	if j.dataset.name == air4ThaiDatasetName {
		return fmt.Sprintf("station %d", line)
	}
	return fmt.Sprintf("line %d", line)
}

// quoteValue returns a cell's value as an error may show it: shortened, escaped, and hidden if it may be a secret.
func quoteValue(target column, value string) string {
	if value != "" && target.isSecret || secretPattern.MatchString(value) {
		return "(hidden)"
	}
	if characters := []rune(value); len(characters) > maxQuotedLength {
		value = string(characters[:maxQuotedLength]) + "…"
	}
	return strconv.Quote(value)
}
