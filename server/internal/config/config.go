// Package config reads and validates the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/mail"
	"net/netip"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"treadle/server/internal/validation"
)

// Config holds every setting. docs/server.md describes the variables.
// The `json` tags name the variables in validation errors.
type Config struct {
	Host            string         `env:"HOST"`
	Port            uint16         `env:"PORT" envDefault:"8080"`
	PublicURL       string         `env:"PUBLIC_URL" json:"PUBLIC_URL" validate:"omitempty,http_url"`
	AllowedOrigins  []string       `env:"ALLOWED_ORIGINS" json:"ALLOWED_ORIGINS" validate:"dive,http_url"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	RateLimitFactor uint64         `env:"RATE_LIMIT_FACTOR" envDefault:"1" json:"RATE_LIMIT_FACTOR" validate:"min=1"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	RedisURL      string `env:"REDIS_URL,notEmpty"`
	SMTPURL       string `env:"SMTP_URL,notEmpty"`
	MailFrom      string `env:"MAIL_FROM,notEmpty"`
	OperatorEmail string `env:"OPERATOR_EMAIL,notEmpty" json:"OPERATOR_EMAIL" validate:"email"`
	S3            S3

	JWTSecret       string        `env:"JWT_SECRET,notEmpty" json:"JWT_SECRET" validate:"min=32"`
	BcryptCost      int           `env:"BCRYPT_COST" envDefault:"12" json:"BCRYPT_COST" validate:"min=4,max=16"`
	JobPollInterval time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"1s" json:"JOB_POLL_INTERVAL" validate:"min=10ms"`
	// RedisTimeout keeps a request during a Redis outage below the app's 10 s request timeout.
	RedisTimeout time.Duration `env:"REDIS_TIMEOUT" envDefault:"1s" json:"REDIS_TIMEOUT" validate:"min=10ms"`
}

// S3 locates the private media bucket.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty" json:"S3_ENDPOINT" validate:"http_url"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Load parses environment. Its error names each missing variable, or the first invalid one.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: removeListSpaces(environment)})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if _, err := mail.ParseAddress(settings.MailFrom); err != nil {
		return Config{}, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", settings.MailFrom, err)
	}
	return settings, validation.CheckStruct(settings)
}

// removeListSpaces returns a copy of environment without the spaces in its comma-separated lists.
func removeListSpaces(environment map[string]string) map[string]string {
	cleaned := maps.Clone(environment)
	for _, name := range []string{"ALLOWED_ORIGINS", "TRUSTED_PROXIES"} {
		cleaned[name] = strings.ReplaceAll(cleaned[name], " ", "")
	}
	return cleaned
}

// ListenAddress returns the host and port on which the API listens.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}
