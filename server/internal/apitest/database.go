package apitest

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"treadle/server/dev/standin"
	"treadle/server/internal/database"
	"treadle/server/migrations"
)

// databasePool passes an emptied database to the next test, because migrating a new one takes
// longer than most tests. The last running test drops the idle databases.
var databasePool struct {
	sync.Mutex
	idleURLs    []string
	activeCount int
}

// acquireDatabase returns the URL of an empty, migrated database that no other running test uses.
func acquireDatabase(t *testing.T, serverURL string) string {
	t.Helper()
	databaseURL := takeIdleDatabase()
	t.Cleanup(func() { assert.NoError(t, releaseDatabase(databaseURL)) })
	if databaseURL == "" {
		createdURL, err := standin.CreateTemporaryDatabase(serverURL)
		require.NoError(t, err)
		databaseURL = createdURL
	}
	return databaseURL
}

// takeIdleDatabase returns the empty string if no database is idle.
func takeIdleDatabase() (databaseURL string) {
	databasePool.Lock()
	defer databasePool.Unlock()
	databasePool.activeCount++
	if len(databasePool.idleURLs) > 0 {
		databaseURL, databasePool.idleURLs = databasePool.idleURLs[0], databasePool.idleURLs[1:]
	}
	return databaseURL
}

// releaseDatabase takes the empty string if no database could be created.
func releaseDatabase(databaseURL string) (err error) {
	isReusable := databaseURL != "" && database.RunWithConnection(databaseURL, emptyDatabase) == nil
	databasePool.Lock()
	defer databasePool.Unlock()
	if isReusable {
		databasePool.idleURLs = append(databasePool.idleURLs, databaseURL)
	} else if databaseURL != "" {
		err = standin.DropDatabase(databaseURL)
	}
	if databasePool.activeCount--; databasePool.activeCount == 0 {
		for _, idleURL := range databasePool.idleURLs {
			err = errors.Join(err, standin.DropDatabase(idleURL))
		}
		databasePool.idleURLs = nil
	}
	return err
}

// emptyDatabase deletes all data. It fails if the test has left a migration pending.
func emptyDatabase(db *gorm.DB) error {
	var tables []string
	if err := errors.Join(migrations.CheckApplied(db), db.Raw("SHOW TABLES").Scan(&tables).Error); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("SET foreign_key_checks = 0").Error
		for _, table := range tables {
			if table != "migrations" {
				err = errors.Join(err, tx.Exec("DELETE FROM ?", clause.Table{Name: table}).Error)
			}
		}
		return err
	})
}
