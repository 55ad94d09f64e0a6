// Package points keeps the append-only ledger and each user's balance.
package points

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
)

// The points for each full minute, each date whose goal is met, and each full week of a streak.
const (
	PerMinute   = 1
	GoalBonus   = 20
	StreakBonus = 10
)

// Reason says what an entry is for, and so what its RefID identifies.
type Reason string

// RefID is a workout ID for ReasonWorkout, a local date for ReasonGoal and ReasonStreak, and a
// redemption ID for ReasonRedeem and ReasonRefund.
const (
	ReasonWorkout Reason = "workout"
	ReasonGoal    Reason = "goal"
	ReasonStreak  Reason = "streak"
	ReasonRedeem  Reason = "redeem"
	ReasonRefund  Reason = "refund"
)

// ErrNotEnoughPoints reports entries that would make the balance negative.
var ErrNotEnoughPoints = apperror.New(apperror.NotEnoughPoints, "Not enough points")

// Entry is one change of a balance. (UserID, Reason, RefID) is unique.
type Entry struct {
	ID        int64
	UserID    string
	Amount    int
	Reason    Reason
	RefID     string
	CreatedAt time.Time
}

// TableName implements gorm's schema.Tabler.
func (Entry) TableName() string { return "points_entries" }

// Record appends entries, of which only Amount, Reason and RefID are read, and updates the balance.
// The caller holds the user's row lock, and rolls back on an error. A repeated key is an error.
func Record(tx *gorm.DB, userID string, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	total := 0
	rows := make([]Entry, len(entries))
	for i, entry := range entries {
		rows[i] = Entry{UserID: userID, Amount: entry.Amount, Reason: entry.Reason, RefID: entry.RefID}
		total += entry.Amount
	}
	update := tx.Exec("UPDATE users SET points_balance = points_balance + ? WHERE id = ? AND points_balance + ? >= 0", total, userID, total)
	if update.Error != nil {
		return fmt.Errorf("update the points balance: %w", update.Error)
	}
	if total < 0 && update.RowsAffected == 0 {
		return ErrNotEnoughPoints
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert points entries: %w", err)
	}
	return nil
}

// FindRecordedRefs returns those of refIDs that have an entry for reason.
func FindRecordedRefs(tx *gorm.DB, userID string, reason Reason, refIDs []string) ([]string, error) {
	var recorded []string
	err := tx.Model(&Entry{}).Where("user_id = ? AND reason = ? AND ref_id IN ?", userID, reason, refIDs).Pluck("ref_id", &recorded).Error
	if err != nil {
		return nil, fmt.Errorf("select %s entries: %w", reason, err)
	}
	return recorded, nil
}

// CountRefsBetween counts the entries for reason whose RefID is in the inclusive range.
func CountRefsBetween(tx *gorm.DB, userID string, reason Reason, firstRefID, lastRefID string) (int, error) {
	var count int64
	err := tx.Model(&Entry{}).Where("user_id = ? AND reason = ? AND ref_id BETWEEN ? AND ?", userID, reason, firstRefID, lastRefID).Count(&count).Error
	if err != nil {
		return 0, fmt.Errorf("count %s entries: %w", reason, err)
	}
	return int(count), nil
}

// GetBalance returns the points that the user can spend.
func GetBalance(db *gorm.DB, userID string) (int, error) {
	var balance int
	if err := db.Raw("SELECT points_balance FROM users WHERE id = ?", userID).Scan(&balance).Error; err != nil {
		return 0, fmt.Errorf("select the points balance: %w", err)
	}
	return balance, nil
}

// ListEntries returns up to limit entries after cursor, newest first, and the next page's cursor.
func ListEntries(db *gorm.DB, userID, cursor string, limit int) ([]Entry, string, error) {
	beforeID, err := database.ParseDescendingCursor(cursor)
	if err != nil {
		return nil, "", err
	}
	// With stale statistics MySQL would read all of the user's entries by another index and sort them.
	query := db.Table("points_entries FORCE INDEX (PRIMARY)").Where("user_id = ? AND id < ?", userID, beforeID)
	var entries []Entry
	if err := query.Order("id DESC").Limit(limit + 1).Find(&entries).Error; err != nil {
		return nil, "", fmt.Errorf("select points entries: %w", err)
	}
	entries, nextCursor := database.TrimPage(entries, limit, func(entry Entry) int64 { return entry.ID })
	return entries, nextCursor, nil
}
