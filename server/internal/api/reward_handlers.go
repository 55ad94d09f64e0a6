package api

import (
	"context"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/reward"
)

// ListRewards handles GET /rewards.
func (s *Server) ListRewards(ctx context.Context, _ contract.ListRewardsRequestObject) (contract.ListRewardsResponseObject, error) {
	rewards, err := reward.ListActiveRewards(ctx, s.DB)
	if err != nil {
		return nil, err
	}
	return contract.ListRewards200JSONResponse{Rewards: mapSlice(rewards, encodeReward)}, nil
}

// ListRedemptions handles GET /redemptions.
func (s *Server) ListRedemptions(ctx context.Context, request contract.ListRedemptionsRequestObject) (contract.ListRedemptionsResponseObject, error) {
	cursor, limit := getOrDefault(request.Params.Cursor, ""), getOrDefault(request.Params.Limit, defaultPageSize)
	redemptions, nextCursor, err := s.Rewards.ListRedemptions(ctx, getUser(ctx).ID, cursor, limit)
	if err != nil {
		return nil, err
	}
	return contract.ListRedemptions200JSONResponse{Redemptions: mapSlice(redemptions, encodeRedemption), NextCursor: omitIfEmpty(nextCursor)}, nil
}

// CreateRedemption handles POST /redemptions.
func (s *Server) CreateRedemption(ctx context.Context, request contract.CreateRedemptionRequestObject) (contract.CreateRedemptionResponseObject, error) {
	input := reward.NewRedemption{ID: request.Body.ID.String(), RewardID: request.Body.RewardID.String(), ExpectedCost: request.Body.ExpectedCost}
	redemption, balance, err := s.Rewards.Redeem(ctx, getUser(ctx).ID, input)
	if err != nil {
		return nil, err
	}
	return contract.CreateRedemption201JSONResponse{Redemption: encodeRedemption(redemption), Balance: balance}, nil
}

func encodeReward(item reward.Reward) contract.Reward {
	return contract.Reward{ID: item.ID, Title: item.Title, Description: item.Description, Cost: item.Cost, Stock: item.Stock, Active: item.IsActive}
}

func encodeRedemption(redemption reward.Redemption) contract.Redemption {
	return contract.Redemption{
		ID:          redemption.ID,
		RewardID:    redemption.RewardID,
		RewardTitle: redemption.RewardTitle,
		Cost:        redemption.Cost,
		State:       contract.RedemptionState(redemption.State),
		CreatedAt:   redemption.CreatedAt,
	}
}
