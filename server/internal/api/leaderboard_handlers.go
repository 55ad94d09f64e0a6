package api

import (
	"cmp"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/leaderboard"
)

// GetLeaderboard handles GET /leaderboard.
func (s *Server) GetLeaderboard(ctx context.Context, request contract.GetLeaderboardRequestObject) (contract.GetLeaderboardResponseObject, error) {
	board, err := leaderboard.GetWeek(ctx, s.DB, getUser(ctx).ID, getOrDefault(request.Params.Date, types.Date{}).Time)
	if err != nil {
		return nil, err
	}
	encodeEntry := func(entry leaderboard.Entry) contract.LeaderboardEntry {
		return contract.LeaderboardEntry{
			Rank:        entry.Rank,
			UserID:      entry.UserID,
			DisplayName: cmp.Or(entry.DisplayName, defaultDisplayName),
			AvatarURL:   encodeMediaURL(ctx, entry.AvatarID),
			Steps:       entry.Steps,
		}
	}
	return contract.GetLeaderboard200JSONResponse{
		WeekStart: types.Date{Time: board.WeekStart},
		Entries:   mapSlice(board.Entries, encodeEntry),
		MySteps:   board.ViewerSteps,
	}, nil
}
