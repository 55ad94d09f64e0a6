package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	tokenLifetime   = 90 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
)

type tokenClaims struct {
	jwt.RegisteredClaims
	Version int `json:"ver"`
}

// Authenticate returns the session of token, Unauthorized or AccountDeleted. Once token is
// older than tokenRenewalAge, the session holds a new token.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.DB.NowFunc))
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	user, err := findUser(s.DB.WithContext(ctx), claims.Subject)
	if err != nil {
		return Session{}, err
	}
	if user.TokenVersion != claims.Version {
		return Session{}, ErrUnauthorized
	}
	if claims.ExpiresAt.Sub(s.DB.NowFunc()) < tokenLifetime-tokenRenewalAge {
		return s.createSession(user)
	}
	return Session{Token: token, User: user}, nil
}

func (s *Service) createSession(user User) (Session, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   user.ID,
			ExpiresAt: jwt.NewNumericDate(s.DB.NowFunc().Add(tokenLifetime)),
		},
		Version: user.TokenVersion,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: %w", err)
	}
	return Session{Token: token, User: user}, nil
}
