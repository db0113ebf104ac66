package main

import (
	"bytes"
	"context"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/store/storetest"
)

const importedRoadsCSV = "roadNo,name\nอย.4005,บ้านโพธิ์\n"

type importTestConsole struct {
	importConsole
	stdoutBuffer, stderrBuffer bytes.Buffer
}

func newImportTestConsole(databaseURL, stdin string) *importTestConsole {
	console := &importTestConsole{}
	console.importConsole = importConsole{
		stdin:  strings.NewReader(stdin),
		stdout: &console.stdoutBuffer,
		stderr: &console.stderrBuffer,
		getenv: func(name string) string { return map[string]string{"DATABASE_URL": databaseURL}[name] },
	}
	return console
}

func (c *importTestConsole) execute(ctx context.Context, commandLine string) error {
	return executeImport(ctx, strings.Fields(commandLine), c.importConsole)
}

func TestImportReadsStandardInputAndPrintsOnlySummary(t *testing.T) {
	console := newImportTestConsole(storetest.NewDatabase(t).URL, importedRoadsCSV)
	require.NoError(t, console.execute(t.Context(), "roads -"))
	require.Equal(t, "roads: 1 added, 0 changed, 0 unchanged\n", console.stdoutBuffer.String())
	require.Empty(t, console.stderrBuffer.String())
}

func TestImportReadsLegacyFileWithMappedHeaders(t *testing.T) {
	database := storetest.NewDatabase(t)
	path := filepath.Join(t.TempDir(), "road register.txt")
	require.NoError(t, os.WriteFile(path, []byte("route,from,to\n\xcd\xc2.4005,A,B\n"), 0o600))

	arguments := []string{"--encoding", "windows-874", "--column", "roadNo=route", "--column", "name=from+to", "roads", path}
	require.NoError(t, executeImport(t.Context(), arguments, newImportTestConsole(database.URL, "").importConsole))
	require.Equal(t, "อย.4005|A B", storetest.QueryValue[string](t, database, "SELECT road_no || '|' || name FROM roads"))
}

func TestImportShowsAndClearsProgressOnTerminal(t *testing.T) {
	console := newImportTestConsole(storetest.NewDatabase(t).URL, importedRoadsCSV)
	console.isTerminal = true
	require.NoError(t, console.execute(t.Context(), "roads -"))
	require.True(t, strings.HasSuffix(console.stderrBuffer.String(), "Writing 1 rows"+clearLineSequence), console.stderrBuffer.String())
}

func TestImportDryRunListsIgnoredHeaders(t *testing.T) {
	console := newImportTestConsole(storetest.NewDatabase(t).URL, "roadNo,name,english\nอย.4005,A,B\n")
	require.NoError(t, console.execute(t.Context(), "--dry-run roads -"))
	require.Equal(t, "roads: 1 added, 0 changed, 0 unchanged (dry run: nothing was written)\nignored headers: [\"english\"]\n",
		console.stdoutBuffer.String())
}

func TestImportPrintsSkippedRowsToStandardError(t *testing.T) {
	database := storetest.NewDatabase(t)
	database.Exec(t, `INSERT INTO points (id, layer, name, road_no, province_code, lat, lng)
		VALUES ('s1', 'vms', 'A', 'อย.4005', 'TH-14', 14.3, 100.5)`)
	console := newImportTestConsole(database.URL, "pointId,working,checkedAt\ns1,yes,1/2/2024\ns2,yes,1/2/2024\n")

	require.NoError(t, console.execute(t.Context(), "--skip-invalid --date-order dmy signs -"))
	require.Contains(t, console.stderrBuffer.String(), `line 3, column pointId, value "s2"`)
	require.Equal(t, "signs: 1 added, 0 changed, 0 unchanged, 1 invalid and skipped\n", console.stdoutBuffer.String())
}

func TestImportInterruptEndsWaitForStandardInput(t *testing.T) {
	console := newImportTestConsole("postgres:///unused", "")
	stdin, producer := io.Pipe()
	defer func() { require.NoError(t, producer.Close()) }()
	console.stdin = stdin
	ctx, interrupt := context.WithCancel(t.Context())
	interrupt()

	require.EqualError(t, console.execute(ctx, "roads -"), "the roads import was interrupted; nothing was written")
}

func TestImportHelpListsDatasetColumns(t *testing.T) {
	console := newImportTestConsole("", "")
	require.NoError(t, console.execute(t.Context(), "--help"))
	require.Contains(t, console.stdoutBuffer.String(), "traffic     pointId, hourStart, total, [usualPeakTotal, type:<vehicleType>]")
}

func TestImportRefusesInvalidCommandLine(t *testing.T) {
	for commandLine, expectedMessage := range map[string]string{
		"roads":                    "import takes 2 arguments",
		"roads a.csv --dry-run":    "flags must come before the dataset, got --dry-run",
		"streets a.csv":            `got "streets"`,
		"--column lat points -":    "must be <column>=<header>",
		"--date-order ymd flood -": "must be dmy or mdy",
		"--encoding latin1 air -":  "must be utf-8 or windows-874",
		"roads missing.csv":        "open missing.csv",
		"roads .":                  "must be a file, got directory",
	} {
		err := newImportTestConsole("postgres:///unused", "").execute(t.Context(), commandLine)
		require.ErrorContains(t, err, expectedMessage, commandLine)
	}
}
