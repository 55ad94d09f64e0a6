package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
)

func TestWithoutMySQLTheServerIsLive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, database.Close(server.DB))

	server.NewClient().Send(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func TestWithoutMySQLTheServerIsNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, database.Close(server.DB))

	server.NewClient().Send(http.MethodGet, "/readyz", nil).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}

func TestWithoutRedisTheServerIsReadyAndReportsTheOutage(t *testing.T) {
	t.Parallel()
	server, redisProxy := apitest.NewServerWithProxy(t, "REDIS_URL")

	redisProxy.StartOutage()

	assert.False(t, apitest.Decode[contract.Readiness](server.NewClient().Send(http.MethodGet, "/readyz", nil), http.StatusOK).IsRedisReachable)
}
