package app

import (
	"errors"
	"time"

	"treadle/server/internal/database"
	"treadle/server/migrations"
)

// Migrate applies the pending migrations to the database at databaseURL.
func Migrate(databaseURL string) error {
	settings, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	db, err := database.Open(settings, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(migrations.Apply(db), database.Close(db))
}
