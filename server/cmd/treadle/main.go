// Command treadle runs the API, the job worker, the migrations and the operator's commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"treadle/server/internal/app"
	"treadle/server/internal/config"
)

const usage = `usage: treadle COMMAND

  admin    manage rewards, redemptions and reported posts
  migrate  apply the pending database migrations
  serve    serve the HTTP API
  worker   run background jobs`

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if len(args) > 0 && args[0] == "admin" {
		return app.RunAdmin(ctx, os.Getenv("DATABASE_URL"), args[1:], os.Stdout)
	}
	if len(args) != 1 {
		return errors.New(usage)
	}
	switch args[0] {
	case "migrate":
		return app.Migrate(os.Getenv("DATABASE_URL"))
	case "serve":
		return runWithApp(func(server *app.App, settings config.Config, logger *slog.Logger) error {
			return app.Serve(ctx, settings.ListenAddress(), server.Handler, logger)
		})
	case "worker":
		return runWithApp(func(server *app.App, _ config.Config, _ *slog.Logger) error {
			return server.Worker.Run(ctx)
		})
	default:
		return errors.New(usage)
	}
}

func runWithApp(run func(*app.App, config.Config, *slog.Logger) error) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := configureLogging(os.Stderr, settings.LogLevel)
	server, err := app.New(settings, logger, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(run(server, settings, logger), server.Close())
}

// configureLogging returns a logger of JSON lines, and makes go-redis use it.
func configureLogging(output io.Writer, level slog.Level) *slog.Logger {
	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level}))
	redis.SetLogger(redisLogger{logger})
	return logger
}

// redisLogger passes the messages of go-redis to slog. They would otherwise be plain text on stderr.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}
