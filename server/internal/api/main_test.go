package api_test

import (
	"bufio"
	"fmt"
	"io"
	"log/slog"
	"net/http/httptest"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"treadle/server/dev/standin"
	"treadle/server/internal/apitest"
	"treadle/server/internal/app"
	"treadle/server/internal/config"
)

// serverProcessVariable makes the test binary serve the API instead of running tests.
const serverProcessVariable = "TREADLE_TEST_SERVER_PROCESS"

func TestMain(m *testing.M) {
	if os.Getenv(serverProcessVariable) == "" {
		m.Run()
	} else if err := serveUntilStdinCloses(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// serveUntilStdinCloses prints the server's URL. Reading stdin ends the process with its parent.
func serveUntilStdinCloses() error {
	settings, err := config.Load(standin.ReadEnvironment())
	if err != nil {
		return err
	}
	server, err := app.New(settings, slog.New(slog.DiscardHandler), func() time.Time { return apitest.StartTime })
	if err != nil {
		return err
	}
	fmt.Println(httptest.NewServer(server.Handler).URL)
	_, err = io.Copy(io.Discard, os.Stdin)
	return err
}

// startServerProcess serves the database of server from a child process, which killProcess ends
// with SIGKILL.
func startServerProcess(t *testing.T, server *apitest.Server) (serverURL string, killProcess func()) {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable)
	command.Env = []string{serverProcessVariable + "=1"}
	for name, value := range server.Services.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = os.Stderr
	_, err = command.StdinPipe()
	require.NoError(t, err)
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	line, err := bufio.NewReader(stdout).ReadString('\n')
	require.NoError(t, err)
	return strings.TrimSpace(line), func() {
		require.NoError(t, command.Process.Kill())
		require.Error(t, command.Wait())
	}
}
