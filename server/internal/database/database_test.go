package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/database"
)

func TestParseURLDecodesEveryPart(t *testing.T) {
	settings, err := database.ParseURL("mysql://ada:p%40ss%2F@mysql.test/treadle?tls=true")

	require.NoError(t, err)
	actual := []string{settings.User, settings.Passwd, settings.Addr, settings.DBName, settings.TLSConfig}
	assert.Equal(t, []string{"ada", "p@ss/", "mysql.test:3306", "treadle", "true"}, actual)
}

func TestParseURLRefusesAnInvalidURLWithoutQuotingItsPassword(t *testing.T) {
	for _, databaseURL := range []string{"", "postgres://ada:hunter2@host/db", "mysql://ada:hunter2@host", "ada:hunter2@tcp(host)/db", "mysql://ada:hunter2@host:port/db"} {
		_, err := database.ParseURL(databaseURL)

		require.ErrorContains(t, err, "DATABASE_URL", databaseURL)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
