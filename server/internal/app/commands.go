package app

import (
	"context"
	"errors"
	"io"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/admin"
	"treadle/server/internal/database"
	"treadle/server/migrations"
)

// Migrate applies the pending migrations to the database at databaseURL.
func Migrate(databaseURL string) error {
	return runWithDatabase(databaseURL, migrations.Apply)
}

// RunAdmin runs the operator's command args on the database at databaseURL.
func RunAdmin(ctx context.Context, databaseURL string, args []string, output io.Writer) error {
	command, commandArgs, err := admin.FindCommand(args)
	if err != nil {
		return err
	}
	return runWithDatabase(databaseURL, func(db *gorm.DB) error {
		if err := migrations.CheckApplied(db); err != nil {
			return err
		}
		return command(ctx, db, commandArgs, output)
	})
}

func runWithDatabase(databaseURL string, run func(*gorm.DB) error) error {
	settings, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	db, err := database.Open(settings, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
