package systemtest

import (
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	moduleDirectory = "../.."
	waitTimeout     = 60 * time.Second
	pollInterval    = 50 * time.Millisecond
)

var (
	binaryDirectory     string
	listeningLogPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
)

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "kilopost-systemtest"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

var buildBinary = sync.OnceValues(func() (string, error) {
	// go test caches a result until a file that the test itself read changes. Listing the sources registers them.
	if err := filepath.WalkDir(moduleDirectory, func(_ string, _ fs.DirEntry, err error) error { return err }); err != nil {
		return "", err
	}
	path := filepath.Join(binaryDirectory, "kilopost")
	if output, err := exec.Command("go", "build", "-C", moduleDirectory, "-buildvcs=false", "-o", path, "./cmd/kilopost").CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return path, nil
})

// process is a running kilopost command. It is killed when its test ends.
type process struct {
	command    *exec.Cmd
	outputPath string
	exited     chan struct{}
}

// instance is a process of `kilopost serve`.
type instance struct {
	*process
	apiClient
}

// startProcess runs the binary outside the checkout, with only the given environment.
func startProcess(t *testing.T, environment []string, arguments ...string) *process {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	output, err := os.Create(filepath.Join(t.TempDir(), "output"))
	require.NoError(t, err)
	defer output.Close()

	command := exec.Command(binaryPath, arguments...)
	command.Dir, command.Env, command.Stdout, command.Stderr = t.TempDir(), environment, output, output
	require.NoError(t, command.Start())
	started := &process{command: command, outputPath: output.Name(), exited: make(chan struct{})}
	go func() {
		_ = command.Wait() // waitForExit reads the exit code from ProcessState.
		close(started.exited)
	}()
	t.Cleanup(func() {
		_ = command.Process.Kill() // It fails only when the process has already exited.
		<-started.exited
		if t.Failed() {
			t.Logf("output of kilopost %s:\n%s", arguments[0], started.readOutput())
		}
	})
	return started
}

func (p *process) readOutput() string {
	output, _ := os.ReadFile(p.outputPath) // Callers wait for or assert on the content.
	return string(output)
}

func (p *process) waitForOutput(t *testing.T, text string) {
	t.Helper()
	require.Eventually(t, func() bool { return strings.Contains(p.readOutput(), text) }, waitTimeout, pollInterval, "no %q in the output", text)
}

func (p *process) waitForExit(t *testing.T) (exitCode int) {
	t.Helper()
	select {
	case <-p.exited:
	case <-time.After(waitTimeout):
		require.FailNow(t, "the process did not exit", "timeout %s", waitTimeout)
	}
	return p.command.ProcessState.ExitCode()
}

// launchInstance returns an instance that accepts connections, whether or not it can reach the database.
func launchInstance(t *testing.T, databaseURL string, environment ...string) instance {
	t.Helper()
	environment = append(environment, "DATABASE_URL="+databaseURL, "TOKEN_SECRET="+strings.Repeat("s", 32), "LISTEN_ADDRESS=127.0.0.1:0")
	server := startProcess(t, environment, "serve")
	server.waitForOutput(t, `"msg":"listening"`)
	return instance{server, apiClient{"http://" + listeningLogPattern.FindStringSubmatch(server.readOutput())[1]}}
}

// startInstance returns an instance that is ready and listens for changes.
func startInstance(t *testing.T, databaseURL string, environment ...string) instance {
	t.Helper()
	server := launchInstance(t, databaseURL, environment...)
	server.waitForOutput(t, "change listener connected")
	server.waitForBody(t, "/readyz", "", "ok")
	return server
}

func startImport(t *testing.T, databaseURL, dataset, content string, flags ...string) *process {
	t.Helper()
	path := filepath.Join(t.TempDir(), dataset+".csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	arguments := append(append([]string{"import"}, flags...), dataset, path)
	return startProcess(t, []string{"DATABASE_URL=" + databaseURL}, arguments...)
}
