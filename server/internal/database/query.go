package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/go-sql-driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	maxTransactionAttempts = 10
	deadlockRetryDelay     = 20 * time.Millisecond
)

// errDeadlock is ER_LOCK_DEADLOCK. errors.Is compares MySQL errors by number.
var errDeadlock = &mysql.MySQLError{Number: 1213}

// Transact runs work in a READ COMMITTED transaction, which takes no gap locks, so that the
// transactions of different users do not deadlock on adjacent index ranges.
// An account deletion locks other users' rows and can still deadlock. MySQL then rolls back one
// transaction, whose work runs again, so work must have no effect outside tx.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	for attempt := 1; ; attempt++ {
		err := db.WithContext(ctx).Transaction(work, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
		if attempt == maxTransactionAttempts || !errors.Is(err, errDeadlock) {
			return err
		}
		time.Sleep(rand.N(time.Duration(attempt) * deadlockRetryDelay)) //nolint:gosec // Jitter needs no secrecy.
	}
}

// InsertIfAbsent inserts row, and returns false if one of its unique keys exists already.
func InsertIfAbsent(tx *gorm.DB, row any) (bool, error) {
	err := tx.Create(row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("insert %T: %w", row, err)
	}
	return true, nil
}

// FindByID returns the row whose id column equals id, or errNotFound.
func FindByID[Row any](db *gorm.DB, id string, errNotFound error) (Row, error) {
	var row Row
	err := db.Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, errNotFound
	}
	if err != nil {
		return row, fmt.Errorf("select %T %s: %w", row, id, err)
	}
	return row, nil
}

// LockByID is FindByID with an exclusive lock on the row, held until tx ends.
func LockByID[Row any](tx *gorm.DB, id string, errNotFound error) (Row, error) {
	return FindByID[Row](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id, errNotFound)
}
