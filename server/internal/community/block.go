package community

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
)

var (
	errSelfBlock    = apperror.New(apperror.Forbidden, "You cannot block yourself.")
	errUserNotFound = apperror.New(apperror.NotFound, "This account no longer exists.")
)

type block struct {
	UserID        string `gorm:"primaryKey"`
	BlockedUserID string `gorm:"primaryKey"`
}

// BlockedUser is the public profile of a blocked user.
type BlockedUser struct {
	ID          string
	DisplayName string
	AvatarID    string
}

// BlockUser hides another user's posts from userID. It is idempotent, and returns Forbidden or
// NotFound. It locks neither user, because two users who block each other would deadlock.
func (s *Service) BlockUser(ctx context.Context, userID, blockedUserID string) error {
	if userID == blockedUserID {
		return errSelfBlock
	}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		_, err := database.InsertIfAbsent(tx, &block{UserID: userID, BlockedUserID: blockedUserID})
		return err
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return errUserNotFound
	}
	return err
}

// UnblockUser is idempotent.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedUserID string) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		return tx.Delete(&block{UserID: userID, BlockedUserID: blockedUserID}).Error
	})
}

// ListBlockedUsers returns the users that userID blocked, by name.
func (s *Service) ListBlockedUsers(ctx context.Context, userID string) ([]BlockedUser, error) {
	var users []BlockedUser
	err := s.DB.WithContext(ctx).Raw(`SELECT users.id, users.display_name, users.avatar_id
		FROM blocks JOIN users ON users.id = blocks.blocked_user_id
		WHERE blocks.user_id = ? ORDER BY LOWER(users.display_name), users.id`, userID).Scan(&users).Error
	if err != nil {
		return nil, fmt.Errorf("select blocked users: %w", err)
	}
	return users, nil
}
