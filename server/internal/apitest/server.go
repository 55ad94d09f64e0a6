// Package apitest runs the whole server over HTTP for tests, with a database for each test.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"treadle/server/dev/standin"
	"treadle/server/internal/app"
	"treadle/server/internal/config"
)

const (
	waitTimeout      = 60 * time.Second
	waitPollInterval = 10 * time.Millisecond
)

// StartTime is where the clock of a new server starts. It is a Wednesday.
var StartTime = time.Date(2025, time.January, 15, 12, 0, 0, 0, time.UTC)

// Server is a running API instance.
type Server struct {
	URL      string
	App      *app.App
	DB       *gorm.DB
	Services *standin.Services

	t          *testing.T
	elapsed    *atomic.Int64
	httpClient *http.Client
}

// Env overrides environment variables. An empty REDIS_URL, SMTP_URL or S3_ENDPOINT selects the
// stand-in even if the real service is configured, so that a test can control it.
type Env map[string]string

// NewServer starts a server on an empty database. It stops when the test ends.
func NewServer(t *testing.T, overrides ...Env) *Server {
	t.Helper()
	return startServices(t, overrides...).StartInstance()
}

// NewServerWithProxy is NewServer with a Proxy in front of one stand-in. variableName is REDIS_URL or
// S3_ENDPOINT.
func NewServerWithProxy(t *testing.T, variableName string) (*Server, *Proxy) {
	t.Helper()
	server := startServices(t, Env{variableName: ""})
	scheme, address, _ := strings.Cut(server.Services.Environment[variableName], "://")
	proxy := startProxy(t, address)
	server.Services.Environment[variableName] = scheme + "://" + proxy.listener.Addr().String()
	return server.StartInstance(), proxy
}

// startServices returns a Server that has a database and services, and no API instance yet.
func startServices(t *testing.T, overrides ...Env) *Server {
	t.Helper()
	environment := standin.ReadEnvironment()
	environment["JOB_POLL_INTERVAL"] = "20ms"
	// Tests can share one Mailpit server, so each has its own operator.
	environment["OPERATOR_EMAIL"] = uuid.NewString() + "@treadle.test"
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	environment["DATABASE_URL"] = acquireDatabase(t, environment["DATABASE_URL"])
	services, err := standin.Start(t.Context(), environment, t.TempDir())
	require.NoError(t, err)
	t.Cleanup(services.Close)
	return &Server{Services: services, t: t, elapsed: new(atomic.Int64)}
}

// StartInstance starts an API instance with the services and the clock of s.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	settings, err := config.Load(s.Services.Environment)
	require.NoError(s.t, err)
	logger := slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	instance := *s
	instance.App, err = app.New(settings, logger, s.Now)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(instance.App.Handler)
	s.t.Cleanup(func() {
		httpServer.Close()
		assert.NoError(s.t, instance.App.Close())
	})
	instance.URL, instance.DB, instance.httpClient = httpServer.URL, instance.App.DB, httpServer.Client()
	return &instance
}

// Now reads the server's clock. Each read advances it by 1 ms, so that timestamps are distinct.
func (s *Server) Now() time.Time {
	return StartTime.Add(time.Duration(s.elapsed.Add(int64(time.Millisecond))))
}

// AdvanceClock moves the server's clock forwards.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.elapsed.Add(int64(duration))
}

// StartWorker runs background jobs until the test ends.
func (s *Server) StartWorker() {
	ctx, cancel := context.WithCancel(context.Background())
	workerErr := make(chan error)
	go func() { workerErr <- s.App.Worker.Run(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		assert.NoError(s.t, <-workerErr)
	})
}

// WaitForJobs blocks until the outbox is empty. It needs StartWorker.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	WaitUntil(s.t, "the outbox is empty", func() bool { return s.CountRows("outbox_jobs") == 0 })
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitUntil polls condition on the test's goroutine, and fails the test after waitTimeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(waitPollInterval)
	}
}
