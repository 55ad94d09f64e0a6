// Package account manages users: registration, sign-in, profiles, password reset and deletion.
package account

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"treadle/server/internal/apperror"
)

// ErrUnauthorized reports a token that is missing, expired or revoked.
var ErrUnauthorized = apperror.New(apperror.Unauthorized, "Please sign in again.")

// ErrAccountDeleted reports a user ID that has no row.
var ErrAccountDeleted = apperror.New(apperror.AccountDeleted, "This account has been deleted.")

// User is an account and its profile.
type User struct {
	ID           string
	Email        string
	PasswordHash string
	// TokenVersion is copied into each token. Incrementing it revokes all of them.
	TokenVersion int
	DisplayName  string
	// AvatarID is an upload ID, or empty.
	AvatarID               string
	WeightKg               float64
	StrideCm               float64
	Units                  string
	GoalSteps              int
	GoalMinutes            int
	LeaderboardOptIn       bool
	CommunityRulesAccepted bool
	// WorkoutRevision numbers the user's latest workout change. Package workout writes it.
	WorkoutRevision int64 `gorm:"->"`
	// WorkoutChecksum covers the IDs of the user's stored workouts. Package workout writes it.
	WorkoutChecksum uint32 `gorm:"->"`
	CreatedAt       time.Time
	// UpdatedAt is the time of the last profile change.
	UpdatedAt time.Time
}

// LockUser reads and locks the user's row. It is the first statement of every transaction that
// changes a user's data, which serializes those transactions. A deleted user gives ErrAccountDeleted.
func LockUser(tx *gorm.DB, userID string) (User, error) {
	return FindUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
}

// FindUser reads a user. A deleted user gives ErrAccountDeleted.
func FindUser(db *gorm.DB, userID string) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrAccountDeleted
	}
	if err != nil {
		return User{}, fmt.Errorf("select user %s: %w", userID, err)
	}
	return user, nil
}
