package account

import (
	"fmt"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"treadle/server/internal/apperror"
	"treadle/server/internal/validation"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func parseEmail(email string) (string, error) {
	email = NormalizeEmail(email)
	if err := validation.CheckValue("email", email, "max=254,email", "Enter a valid e-mail address."); err != nil {
		return "", err
	}
	// SMTP servers need not deliver to a non-ASCII address, which could then never get a reset code.
	return email, validation.CheckValue("email", email, "printascii", "Use an address without accents or other special letters.")
}

func (s *Service) hashNewPassword(password string) (string, error) {
	if err := validation.CheckValue("password", password, "min=8", "Use a password of at least 8 characters."); err != nil {
		return "", err
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField("password", "That password is too long. Use at most 72 characters, or fewer with accents or emoji.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// matchesPassword checks the length itself, because bcrypt's comparison ignores excess bytes.
func matchesPassword(user User, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil
}
