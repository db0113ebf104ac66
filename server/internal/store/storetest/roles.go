package storetest

import (
	"crypto/rand"
	"fmt"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Role is a role that docs/database.md defines.
type Role string

// The documented roles.
const (
	WriterRole Role = "kilopost_writer"
	ServerRole Role = "kilopost_server"
)

// NewRoleURL creates a temporary role by running the SQL that docs/database.md gives for role, and returns a URL
// that connects to database as that role.
func NewRoleURL(t testing.TB, database *Database, role Role) string {
	t.Helper()
	name, password := generateName(), rand.Text()
	// A superuser may drop any role's privileges; another role needs to be a member.
	database.Exec(t, strings.ReplaceAll(readRoleSQL(t, role), string(role), name)+
		fmt.Sprintf("ALTER ROLE %[1]s PASSWORD '%[2]s'; GRANT %[1]s TO CURRENT_USER;", name, password))
	t.Cleanup(func() { database.Exec(t, fmt.Sprintf("DROP OWNED BY %[1]s; DROP ROLE %[1]s", name)) })

	// A socket would authenticate by the operating system's user name, so the URL uses TCP and the password.
	config := database.Pool.Config().ConnConfig
	host := config.Host
	if filepath.IsAbs(host) {
		host = "127.0.0.1"
	}
	roleURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(name, password),
		Host:   net.JoinHostPort(host, strconv.Itoa(int(config.Port))),
		Path:   "/" + database.Name,
	}
	return roleURL.String()
}

func readRoleSQL(t testing.TB, role Role) string {
	t.Helper()
	// A test runs in its package's directory, at any depth below the repository's root.
	directory, err := os.Getwd()
	require.NoError(t, err)
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if document, err := os.ReadFile(filepath.Join(directory, "docs", "database.md")); err == nil {
			match := regexp.MustCompile("(?s)```sql\n(CREATE ROLE " + string(role) + " .*?)```").FindSubmatch(document)
			require.NotNil(t, match, "docs/database.md has no SQL block that creates role %s", role)
			return string(match[1])
		}
	}
	require.FailNow(t, "docs/database.md is in no parent directory")
	return ""
}
