package api

import (
	"time"

	"github.com/labstack/echo/v5"

	"treadle/server/internal/account"
	"treadle/server/internal/ratelimit"
)

// operationRateLimits holds rules by operationId. They count by user, or by client IP address on a
// public route.
var operationRateLimits = map[string]ratelimit.Rule{
	"register":             {Name: "register", Count: 20, Interval: time.Hour},
	"login":                {Name: "login", Count: 30, Interval: time.Minute},
	"requestPasswordReset": {Name: "requestPasswordReset", Count: 20, Interval: time.Hour},
	"confirmPasswordReset": {Name: "confirmPasswordReset", Count: 30, Interval: time.Hour},
	"deleteAccount":        {Name: "deleteAccount", Count: 10, Interval: 15 * time.Minute},
	"uploadWorkouts":       {Name: "uploadWorkouts", Count: 600, Interval: time.Hour},
	"createPost":           {Name: "createPost", Count: 20, Interval: time.Hour},
	"likePost":             likeRateLimit,
	"unlikePost":           likeRateLimit,
	"reportPost":           {Name: "reportPost", Count: 20, Interval: time.Hour},
	"blockUser":            {Name: "blockUser", Count: 60, Interval: time.Hour},
	"uploadMedia":          {Name: "uploadMedia", Count: 30, Interval: time.Hour},
	"createRedemption":     {Name: "createRedemption", Count: 60, Interval: time.Minute},
	"streamEvents":         {Name: "streamEvents", Count: 120, Interval: time.Minute},
}

// likeRateLimit bounds the events that one user can have broadcast.
var likeRateLimit = ratelimit.Rule{Name: "like", Count: 120, Interval: time.Minute}

// These rules count by e-mail address, which protects one account against many clients.
var (
	loginByEmailRateLimit = ratelimit.Rule{Name: "loginByEmail", Count: 10, Interval: 5 * time.Minute}
	resetByEmailRateLimit = ratelimit.Rule{Name: "resetByEmail", Count: 5, Interval: time.Hour}
)

func (s *Server) limitRate(rule ratelimit.Rule) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			key := c.RealIP()
			if user, isAuthenticated := ctx.Value(userContextKey{}).(account.User); isAuthenticated {
				key = user.ID
			}
			if err := s.Limiter.Take(ctx, rule, key); err != nil {
				return err
			}
			return next(c)
		}
	}
}
