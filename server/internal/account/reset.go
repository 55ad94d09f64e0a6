package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/outbox"
)

// SendResetCodeJob is handled by SendResetCode. Its subject is a user ID.
const SendResetCodeJob outbox.Kind = "send_reset_code"

const (
	resetCodeLifetime = 30 * time.Minute
	maxResetAttempts  = 5
	resetMailSubject  = "Your Treadle password reset code"
	resetMailFormat   = "Your code is %s.\n\nEnter it in Treadle within 30 minutes to choose a new password.\n\n" +
		"If you did not ask for this, you can ignore this message. Your password has not changed.\n"
)

var errInvalidResetCode = &apperror.Error{Code: apperror.InvalidResetCode, Field: "code", Message: "That code is incorrect or has expired."}

type resetCode struct {
	UserID       string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestPasswordReset schedules a reset e-mail in place of any unsent one, whose retry would
// invalidate the new code. It also succeeds for an unknown address.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := LockUser(tx, user.ID); err != nil {
			return err
		}
		if err := outbox.Cancel(tx, SendResetCodeJob, user.ID); err != nil {
			return err
		}
		expiresAt := tx.NowFunc().Add(resetCodeLifetime)
		return outbox.Add(tx, outbox.Job{Kind: SendResetCodeJob, SubjectID: user.ID, UserID: &user.ID, ExpiresAt: &expiresAt})
	})
}

// SendResetCode replaces the user's reset code and e-mails the new one. The code is generated here
// so that neither MySQL nor Redis stores it in plain text.
func (s *Service) SendResetCode(ctx context.Context, userID string) error {
	db := s.DB.WithContext(ctx)
	user, err := findUser(db, userID)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := resetCode{UserID: userID, CodeHash: s.hashResetCode(userID, code), ExpiresAt: db.NowFunc().Add(resetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}
	return s.Mail.Send(user.Email, resetMailSubject, fmt.Sprintf(resetMailFormat, code))
}

// ConfirmPasswordReset sets the password, revokes all tokens and signs the user in. It returns
// InvalidRequest, which does not count as an attempt, or InvalidResetCode.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, password string) (Session, error) {
	passwordHash, err := s.hashNewPassword(password)
	if err != nil {
		return Session{}, err
	}
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, errInvalidResetCode
	}
	if err != nil {
		return Session{}, err
	}
	// A wrong code is not an error inside the transaction, because its attempt must be committed.
	var isAccepted bool
	userID := user.ID
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if user, err = LockUser(tx, userID); err != nil {
			return err
		}
		if isAccepted, err = s.consumeResetCode(tx, userID, code); err != nil || !isAccepted {
			return err
		}
		if err := outbox.Cancel(tx, SendResetCodeJob, userID); err != nil {
			return err
		}
		return tx.Model(&user).UpdateColumns(User{PasswordHash: passwordHash, TokenVersion: user.TokenVersion + 1}).Error
	})
	if err != nil {
		return Session{}, err
	}
	if !isAccepted {
		return Session{}, errInvalidResetCode
	}
	s.Events.Publish(ctx, events.Event{Type: events.TokensRevoked, UserID: userID})
	return s.createSession(user)
}

// consumeResetCode deletes the user's code if it matches, and counts an attempt otherwise.
func (s *Service) consumeResetCode(tx *gorm.DB, userID, code string) (bool, error) {
	var row resetCode
	err := tx.Take(&row, "user_id = ? AND expires_at > ? AND attempt_count < ?", userID, tx.NowFunc(), maxResetAttempts).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("select reset code: %w", err)
	}
	digits := strings.Join(strings.Fields(code), "")
	if !hmac.Equal(row.CodeHash, s.hashResetCode(userID, digits)) {
		return false, tx.Model(&row).Update("attempt_count", row.AttemptCount+1).Error
	}
	return true, tx.Delete(&row).Error
}

// hashResetCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashResetCode(userID, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("reset:" + userID + ":" + code))
	return mac.Sum(nil)
}
