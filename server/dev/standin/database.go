package standin

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"treadle/server/internal/app"
	"treadle/server/internal/database"
)

// PrepareDatabase creates the database at databaseURL if it is absent, and migrates it.
func PrepareDatabase(databaseURL string) error {
	if err := executeOnServer(databaseURL, "CREATE DATABASE IF NOT EXISTS ?"); err != nil {
		return fmt.Errorf("%w\nStart MySQL, or set DATABASE_URL (default %s)", err, DefaultDatabaseURL)
	}
	return app.Migrate(databaseURL)
}

// CreateTemporaryDatabase prepares a database with a unique name on the server of databaseURL, and
// returns its URL.
func CreateTemporaryDatabase(databaseURL string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/treadle_test_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	return parsed.String(), PrepareDatabase(parsed.String())
}

// DropDatabase deletes the database at databaseURL.
func DropDatabase(databaseURL string) error {
	return executeOnServer(databaseURL, "DROP DATABASE ?")
}

// executeOnServer runs statement, whose placeholder is the database name, without selecting it.
func executeOnServer(databaseURL, statement string) error {
	settings, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	name := clause.Table{Name: settings.DBName}
	settings.DBName = ""
	db, err := database.Open(settings, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(db.Exec(statement, name).Error, database.Close(db))
}
