package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/apitest"
	"treadle/server/migrations"
)

func TestApplyingTheMigrationsAgainKeepsTheData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RegisterUser()

	require.NoError(t, migrations.Apply(server.DB))

	assert.Equal(t, 1, server.CountRows("users"))
}

func TestAPendingMigrationIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, server.DB.Exec("DELETE FROM migrations WHERE id = '0010_create_streaks.sql'").Error)

	assert.ErrorContains(t, migrations.CheckApplied(server.DB), "0010_create_streaks.sql is pending")
}
