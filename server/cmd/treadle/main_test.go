package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestARedisOutageIsLoggedAsJSON(t *testing.T) {
	output, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, output.Close()) })
	configureLogging(output, slog.LevelDebug)
	client := redis.NewClient(&redis.Options{
		MaxRetries: -1,
		Dialer:     func(context.Context, string, string) (net.Conn, error) { return nil, errors.New("simulated outage") },
	})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })

	require.Error(t, client.Ping(t.Context()).Err())

	actual, err := os.ReadFile(output.Name())
	require.NoError(t, err)
	assert.Regexp(t, `(?m)^\{.*"msg":".*simulated outage.*\}$`, string(actual))
}
