// Package standin completes an environment for development, tests and benchmarks. It starts an
// in-process Redis, SMTP or S3 server for each one whose address is not set.
package standin

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http/httptest"
	"os"

	"github.com/alicebob/miniredis/v2"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/caarlos0/env/v11"
)

// DefaultDatabaseURL is used when DATABASE_URL is not set.
const DefaultDatabaseURL = "mysql://root@127.0.0.1:3306/treadle"

// Services is a complete environment and the stand-ins that it refers to.
type Services struct {
	// Environment is valid input for config.Load.
	Environment map[string]string
	// Mailbox is nil when SMTP_URL is set.
	Mailbox *Mailbox
	// S3Server is nil when S3_ENDPOINT is set.
	S3Server *httptest.Server
	// S3 is a client of S3_ENDPOINT.
	S3 *s3.Client

	redisServer *miniredis.Miniredis
}

// ReadEnvironment returns the process's non-empty variables over the development defaults.
func ReadEnvironment() map[string]string {
	environment := map[string]string{
		"HOST":              "127.0.0.1",
		"ALLOWED_ORIGINS":   "http://localhost:5173,http://127.0.0.1:5173",
		"DATABASE_URL":      DefaultDatabaseURL,
		"MAIL_FROM":         "Treadle <no-reply@treadle.test>",
		"OPERATOR_EMAIL":    "operator@treadle.test",
		"S3_BUCKET":         "treadle",
		"JWT_SECRET":        "development-secret-that-protects-nothing",
		"BCRYPT_COST":       "4",
		"RATE_LIMIT_FACTOR": "100",
		"JOB_POLL_INTERVAL": "200ms",
		"REDIS_TIMEOUT":     "30s",
	}
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	return environment
}

// Start starts the missing services and creates the S3 bucket. The S3 stand-in keeps its objects in
// mediaDirectory.
func Start(ctx context.Context, environment map[string]string, mediaDirectory string) (*Services, error) {
	services := &Services{Environment: maps.Clone(environment)}
	if err := errors.Join(services.startRedis(), services.startSMTP(ctx), services.startS3(ctx, mediaDirectory)); err != nil {
		services.Close()
		return nil, err
	}
	return services, nil
}

// Close stops the stand-ins.
func (s *Services) Close() {
	if s.redisServer != nil {
		s.redisServer.Close()
	}
	if s.Mailbox != nil {
		s.Mailbox.Close()
	}
	if s.S3Server != nil {
		s.S3Server.Close()
	}
}

func (s *Services) startRedis() (err error) {
	if s.Environment["REDIS_URL"] != "" {
		return nil
	}
	if s.redisServer, err = miniredis.Run(); err != nil {
		return fmt.Errorf("start the Redis stand-in: %w", err)
	}
	s.Environment["REDIS_URL"] = "redis://" + s.redisServer.Addr()
	return nil
}

func (s *Services) startSMTP(ctx context.Context) (err error) {
	if s.Environment["SMTP_URL"] != "" {
		return nil
	}
	if s.Mailbox, err = startMailbox(ctx); err != nil {
		return fmt.Errorf("start the SMTP stand-in: %w", err)
	}
	s.Environment["SMTP_URL"] = "smtp://" + s.Mailbox.listener.Addr().String()
	return nil
}
