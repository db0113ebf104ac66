package importer

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/importer/tabular"
	"kilopost/internal/store/storetest"
)

const (
	floodHeader   = "pointId,level,readAt,waterCm\n"
	pointHeader   = "id,layer,name,roadNo,province,lat,lng\n"
	cameraHeader  = "id,siteId,name,online,offlineSince,streamUrl\n"
	accountHeader = "id,username,displayName,passwordHash,role\n"
)

var passwordHash = "$2b$10$" + strings.Repeat("h", 53)

type testDatabase struct {
	*storetest.Database
}

// newTestDatabase returns a database that holds the fixtures of the named datasets.
func newTestDatabase(t *testing.T, datasetNames ...string) testDatabase {
	t.Helper()
	database := testDatabase{storetest.NewDatabase(t)}
	for _, name := range datasetNames {
		database.requireImport(t, Options{Dataset: name}, readFixture(t, name))
	}
	return database
}

func readFixture(t *testing.T, datasetName string) string {
	t.Helper()
	extension := ".csv"
	if datasetName == air4ThaiDatasetName {
		extension = ".json"
	}
	content, err := os.ReadFile(filepath.Join("testdata", datasetName+extension))
	require.NoError(t, err)
	return string(content)
}

func newSource(content string) tabular.Source {
	return tabular.Source{Content: strings.NewReader(content), Size: int64(len(content))}
}

// buildRows formats one row for each number from 1 to rowCount.
func buildRows(rowCount int, format string) string {
	var rows strings.Builder
	for number := 1; number <= rowCount; number++ {
		rows.WriteString(fmt.Sprintf(format, number) + "\n")
	}
	return rows.String()
}

func (d testDatabase) runImport(t *testing.T, options Options, content string) (Summary, error) {
	return Import(t.Context(), d.Pool, newSource(content), options)
}

func (d testDatabase) requireImport(t *testing.T, options Options, content string) Summary {
	t.Helper()
	summary, err := d.runImport(t, options, content)
	require.NoError(t, err)
	return summary
}

// listValues returns the sorted, non-null values of a SQL expression over a table, as text.
func (d testDatabase) listValues(t *testing.T, expression, table string) []string {
	t.Helper()
	return storetest.QueryValue[[]string](t, d.Database, fmt.Sprintf(
		`SELECT ARRAY(SELECT (%[1]s)::text COLLATE "C" FROM %[2]s WHERE %[1]s IS NOT NULL ORDER BY 1)`, expression, table))
}

func (d testDatabase) countRows(t *testing.T, table string) int {
	t.Helper()
	return storetest.QueryValue[int](t, d.Database, "SELECT count(*) FROM "+table)
}

// formatUTC returns a SQL expression for a time column's text, whatever the session's time zone is.
func formatUTC(column string) string {
	return fmt.Sprintf("to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI')", column)
}
