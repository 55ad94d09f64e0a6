package api

import (
	"context"
	"strings"

	"github.com/labstack/echo/v5"

	"treadle/server/internal/account"
)

const renewedTokenHeader = "X-Renewed-Token"

type userContextKey struct{}

// authenticate requires a Bearer token and passes its user to the handler through the context.
func (s *Server) authenticate(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return account.ErrUnauthorized
		}
		session, err := s.Accounts.Authenticate(request.Context(), token)
		if err != nil {
			return err
		}
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		if session.Token != token {
			c.Response().Header().Set(renewedTokenHeader, session.Token)
		}
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), userContextKey{}, session.User)))
		return next(c)
	}
}

// getUser returns the authenticated user. It panics on a public route.
func getUser(ctx context.Context) account.User {
	return ctx.Value(userContextKey{}).(account.User)
}
