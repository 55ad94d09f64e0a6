package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/mail"
)

const (
	defaultWeightKg    = 70
	defaultStrideCm    = 70
	defaultUnits       = "km"
	defaultGoalSteps   = 6000
	defaultGoalMinutes = 60
)

var (
	errEmailTaken         = &apperror.Error{Code: apperror.EmailTaken, Field: "email", Message: "An account with this e-mail address already exists."}
	errInvalidCredentials = &apperror.Error{Code: apperror.InvalidCredentials, Field: "password", Message: "The e-mail address or password is incorrect."}
	errIncorrectPassword  = &apperror.Error{Code: apperror.InvalidCredentials, Field: "password", Message: "The password is incorrect."}
)

// Service implements the account operations.
type Service struct {
	DB         *gorm.DB
	Events     *events.Publisher
	Mail       *mail.Sender
	Secret     []byte
	BcryptCost int
	// AfterPublicProfileChange runs in the transaction that changes a display name or an avatar.
	AfterPublicProfileChange func(tx *gorm.DB, user User) error
	// BeforeDelete runs in the transaction that deletes an account, for cleanup that the foreign
	// keys' ON DELETE CASCADE cannot do.
	BeforeDelete []func(tx *gorm.DB, userID string) error
}

// Session is a signed-in user and a token for that user.
type Session struct {
	Token string
	User  User
}

// Register creates an account. It returns InvalidRequest or EmailTaken.
func (s *Service) Register(ctx context.Context, email, password string) (Session, error) {
	email, err := parseEmail(email)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.hashNewPassword(password)
	if err != nil {
		return Session{}, err
	}
	user := User{
		ID:           uuid.NewString(),
		Email:        email,
		PasswordHash: passwordHash,
		WeightKg:     defaultWeightKg,
		StrideCm:     defaultStrideCm,
		Units:        defaultUnits,
		GoalSteps:    defaultGoalSteps,
		GoalMinutes:  defaultGoalMinutes,
	}
	isInserted, err := database.InsertIfAbsent(s.DB.WithContext(ctx), &user)
	if err != nil {
		return Session{}, err
	}
	if !isInserted {
		return Session{}, errEmailTaken
	}
	return s.createSession(user)
}

// Login signs a user in. An unknown address and a wrong password both give InvalidCredentials.
func (s *Service) Login(ctx context.Context, email, password string) (Session, error) {
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as a comparison, so the response time does not reveal the address.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
		return Session{}, errInvalidCredentials
	}
	if err != nil {
		return Session{}, err
	}
	if !matchesPassword(user, password) {
		return Session{}, errInvalidCredentials
	}
	return s.createSession(user)
}

// Delete erases user and every row that references it. It returns InvalidCredentials.
func (s *Service) Delete(ctx context.Context, user User, password string) error {
	if !matchesPassword(user, password) {
		return errIncorrectPassword
	}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := LockUser(tx, user.ID); err != nil {
			return err
		}
		for _, cleanUp := range s.BeforeDelete {
			if err := cleanUp(tx, user.ID); err != nil {
				return err
			}
		}
		return tx.Delete(&user).Error
	})
	if err == nil {
		s.Events.Publish(ctx, events.Event{Type: events.TokensRevoked, UserID: user.ID})
	}
	return err
}
