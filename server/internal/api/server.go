// Package api implements openapi.yaml on Echo. A handler decodes, calls one feature package and
// encodes.
package api

import (
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/community"
	"treadle/server/internal/config"
	"treadle/server/internal/events"
	"treadle/server/internal/media"
	"treadle/server/internal/ratelimit"
	"treadle/server/internal/reward"
	"treadle/server/internal/workout"
)

const defaultPageSize = 20

// Server implements contract.StrictServerInterface.
type Server struct {
	Config    config.Config
	Logger    *slog.Logger
	DB        *gorm.DB
	Redis     redis.UniversalClient
	Limiter   *ratelimit.Limiter
	Accounts  *account.Service
	Workouts  *workout.Service
	Community *community.Service
	Media     *media.Service
	Rewards   *reward.Service
	Hub       *events.Hub
}

// getOrDefault reads an optional request field.
func getOrDefault[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// omitIfEmpty fills an optional response field.
func omitIfEmpty(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}

// mapSlice never returns nil, which would be encoded as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for i, item := range items {
		converted[i] = convert(item)
	}
	return converted
}
