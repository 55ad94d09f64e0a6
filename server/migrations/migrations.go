// Package migrations holds the schema as numbered, append-only SQL files.
// Each file has one statement, because MySQL cannot roll back DDL.
package migrations

import (
	"embed"
	"fmt"
	"slices"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

//go:embed *.sql
var files embed.FS

// Apply runs the pending migrations in the order of their file names.
func Apply(db *gorm.DB) error {
	migrations, err := loadMigrations()
	if err != nil {
		return err
	}
	return gormigrate.New(db, gormigrate.DefaultOptions, migrations).Migrate()
}

// CheckApplied returns an error that names the first pending migration, if there is one.
func CheckApplied(db *gorm.DB) error {
	migrations, err := loadMigrations()
	if err != nil {
		return err
	}
	var appliedIDs []string
	if err := db.Table(gormigrate.DefaultOptions.TableName).Pluck("id", &appliedIDs).Error; err != nil {
		return fmt.Errorf("read the applied migrations; run `treadle migrate`: %w", err)
	}
	for _, migration := range migrations {
		if !slices.Contains(appliedIDs, migration.ID) {
			return fmt.Errorf("migration %s is pending; run `treadle migrate`", migration.ID)
		}
	}
	return nil
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	entries, err := files.ReadDir(".")
	if err != nil {
		return nil, err
	}
	var migrations []*gormigrate.Migration
	for _, entry := range entries {
		statement, err := files.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		migrations = append(migrations, &gormigrate.Migration{
			ID: entry.Name(),
			Migrate: func(db *gorm.DB) error {
				if err := db.Exec(string(statement)).Error; err != nil {
					return fmt.Errorf("apply migration %s: %w", entry.Name(), err)
				}
				return nil
			},
		})
	}
	return migrations, nil
}
