package app

import (
	"context"
	"io"

	"gorm.io/gorm"

	"treadle/server/internal/admin"
	"treadle/server/internal/database"
	"treadle/server/migrations"
)

// Migrate applies the pending migrations to the database at databaseURL.
func Migrate(databaseURL string) error {
	return database.RunWithConnection(databaseURL, migrations.Apply)
}

// RunAdmin runs the operator's command args on the database at databaseURL.
func RunAdmin(ctx context.Context, databaseURL string, args []string, output io.Writer) error {
	command, commandArgs, err := admin.FindCommand(args)
	if err != nil {
		return err
	}
	return database.RunWithConnection(databaseURL, func(db *gorm.DB) error {
		if err := migrations.CheckApplied(db); err != nil {
			return err
		}
		return command(ctx, db, commandArgs, output)
	})
}
