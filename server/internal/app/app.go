// Package app wires the server from its configuration, for every entry point.
package app

import (
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"treadle/server/internal/config"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/jobs"
	"treadle/server/internal/ratelimit"
	"treadle/server/migrations"
)

// App is a wired server. Nothing runs until Handler is served or Worker is run.
type App struct {
	Handler http.Handler
	Worker  *jobs.Worker
	DB      *gorm.DB

	redis     *redis.Client
	limiter   *ratelimit.Limiter
	publisher *events.Publisher
	hub       *events.Hub
}

// New connects to MySQL, which must be migrated. Redis, SMTP and S3 may be unreachable.
func New(settings config.Config, logger *slog.Logger, now func() time.Time) (*App, error) {
	databaseSettings, err := database.ParseURL(settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	redisOptions, err := parseRedisURL(settings.RedisURL, settings.RedisTimeout)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(databaseSettings, now)
	if err != nil {
		return nil, err
	}
	app := &App{DB: db, redis: redis.NewClient(redisOptions), limiter: ratelimit.New(settings.RateLimitFactor)}
	// The database name separates the Redis keys of deployments that share a Redis server.
	redisNamespace := databaseSettings.DBName
	app.publisher = &events.Publisher{Redis: app.redis, Channel: redisNamespace + ":events", Timeout: settings.RedisTimeout, Logger: logger}
	app.hub = events.NewHub(app.publisher)
	if err := migrations.CheckApplied(db); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(settings, logger, redisNamespace); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close ends the WebSockets and releases the connections. Call it after the handler and the worker
// have stopped.
func (a *App) Close() error {
	a.hub.Close()
	return errors.Join(a.limiter.Close(), a.redis.Close(), database.Close(a.DB))
}

func parseRedisURL(redisURL string, timeout time.Duration) (*redis.Options, error) {
	// The parser's error is dropped because it can quote the password.
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/number, or rediss:// for TLS")
	}
	options.DialTimeout = timeout
	options.ReadTimeout = timeout
	options.DialerRetries = 1
	options.MaxRetries = 1
	options.ContextTimeoutEnabled = true
	return options, nil
}
