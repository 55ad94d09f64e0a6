package app_test

import (
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/app"
)

func TestShutdownCompletesTheRequestInProgress(t *testing.T) {
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	handler := http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		shutDown()
		waitUntilRefused(request.Context(), request.Host)
		response.WriteHeader(http.StatusNoContent)
	})
	logReader, logWriter := io.Pipe()
	serveErr := make(chan error, 1)
	go func() {
		serveErr <- app.Serve(ctx, "127.0.0.1:0", handler, slog.New(slog.NewJSONHandler(logWriter, nil)))
	}()
	var listeningRecord struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&listeningRecord))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listeningRecord.Address, nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErr)
}

// waitUntilRefused returns once the listener at address is closed.
func waitUntilRefused(ctx context.Context, address string) {
	for {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
		if err != nil {
			return
		}
		_ = connection.Close()
		time.Sleep(10 * time.Millisecond)
	}
}
