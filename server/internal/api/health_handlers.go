package api

import (
	"context"
	"time"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetLiveness handles GET /healthz.
func (s *Server) GetLiveness(context.Context, contract.GetLivenessRequestObject) (contract.GetLivenessResponseObject, error) {
	return contract.GetLiveness204Response{}, nil
}

// GetReadiness handles GET /readyz. Sign-in, sync and redemption work without Redis, so only MySQL
// decides the status.
func (s *Server) GetReadiness(ctx context.Context, _ contract.GetReadinessRequestObject) (contract.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		s.Logger.WarnContext(ctx, "MySQL is unreachable", "error", err)
		return nil, apperror.New(apperror.Unavailable, "MySQL is unreachable")
	}
	return contract.GetReadiness200JSONResponse{IsRedisReachable: s.Redis.Ping(ctx).Err() == nil}, nil
}
