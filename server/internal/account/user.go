// Package account manages users: registration, sign-in, profiles, password reset and deletion.
package account

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
)

// ErrUnauthorized reports a token that is missing, expired or revoked.
var ErrUnauthorized = apperror.New(apperror.Unauthorized, "Please sign in again.")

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

// LockUser reads and locks the user's row. A transaction that changes a user's data calls it before
// any other lock, which serializes those transactions. A deleted user gives AccountDeleted.
func LockUser(tx *gorm.DB, userID string) (User, error) {
	return database.LockByID[User](tx, userID, apperror.ErrAccountDeleted)
}

func findUser(db *gorm.DB, userID string) (User, error) {
	return database.FindByID[User](db, userID, apperror.ErrAccountDeleted)
}

// findUserByEmail returns InvalidRequest for a malformed address and gorm.ErrRecordNotFound for an
// unknown one.
func findUserByEmail(db *gorm.DB, email string) (User, error) {
	email, err := parseEmail(email)
	if err != nil {
		return User{}, err
	}
	var user User
	if err := db.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("select user by e-mail address: %w", err)
	}
	return user, nil
}
