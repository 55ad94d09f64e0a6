package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/config"
)

func newProductionEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":         "mysql://treadle@mysql.test/treadle",
		"REDIS_URL":            "redis://redis.test",
		"SMTP_URL":             "smtps://mail.test:465",
		"MAIL_FROM":            "Treadle <no-reply@treadle.test>",
		"OPERATOR_EMAIL":       "operator@treadle.test",
		"S3_ENDPOINT":          "https://s3.test",
		"S3_BUCKET":            "treadle",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"JWT_SECRET":           strings.Repeat("s", 32),
	}
}

func TestTheDefaultsAreThoseOfProduction(t *testing.T) {
	settings, err := config.Load(newProductionEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.ListenAddress())
	assert.Equal(t, 12, settings.BcryptCost)
	assert.EqualValues(t, 1, settings.RateLimitFactor)
	assert.Empty(t, settings.AllowedOrigins)
	assert.Empty(t, settings.TrustedProxies)
}

func TestNoAddressOrSecretHasADefault(t *testing.T) {
	_, err := config.Load(map[string]string{"PORT": "8080"})

	for name := range newProductionEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestAnInvalidSettingIsNamed(t *testing.T) {
	cases := []struct{ name, value, expectedMessage string }{
		{"JWT_SECRET", "short", "JWT_SECRET must have a length of at least 32"},
		{"S3_ENDPOINT", "s3.test", "S3_ENDPOINT"},
		{"MAIL_FROM", "Treadle", "MAIL_FROM"},
		{"ALLOWED_ORIGINS", "*", "ALLOWED_ORIGINS"},
		{"RATE_LIMIT_FACTOR", "0", "RATE_LIMIT_FACTOR"},
		{"PORT", "70000", "PORT"},
		{"TRUSTED_PROXIES", "proxy", "TRUSTED_PROXIES"},
		{"LOG_LEVEL", "loud", "LOG_LEVEL"},
		{"REDIS_TIMEOUT", "0s", "REDIS_TIMEOUT"},
		{"JOB_POLL_INTERVAL", "5", "JOB_POLL_INTERVAL"},
	}
	for _, c := range cases {
		environment := newProductionEnvironment()
		environment[c.name] = c.value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, c.expectedMessage)
	}
}

func TestAListMayHaveSpacesAfterItsCommas(t *testing.T) {
	environment := newProductionEnvironment()
	environment["ALLOWED_ORIGINS"] = "http://a.test, http://b.test"
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, 127.0.0.1/32"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"http://a.test", "http://b.test"}, settings.AllowedOrigins)
	assert.Len(t, settings.TrustedProxies, 2)
}
