package api

import (
	"context"
	"strconv"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/points"
)

// GetPoints handles GET /points.
func (s *Server) GetPoints(ctx context.Context, request contract.GetPointsRequestObject) (contract.GetPointsResponseObject, error) {
	db, userID := s.DB.WithContext(ctx), getUser(ctx).ID
	cursor, limit := getOrDefault(request.Params.Cursor, ""), getOrDefault(request.Params.Limit, defaultPageSize)
	entries, nextCursor, err := points.ListEntries(db, userID, cursor, limit)
	if err != nil {
		return nil, err
	}
	balance, err := points.GetBalance(db, userID)
	if err != nil {
		return nil, err
	}
	return contract.GetPoints200JSONResponse{
		Balance:    balance,
		Entries:    mapSlice(entries, encodePointsEntry),
		NextCursor: omitIfEmpty(nextCursor),
	}, nil
}

func encodePointsEntry(entry points.Entry) contract.PointsEntry {
	return contract.PointsEntry{
		ID:        strconv.FormatInt(entry.ID, 10),
		Amount:    entry.Amount,
		Reason:    contract.PointsReason(entry.Reason),
		RefID:     entry.RefID,
		CreatedAt: entry.CreatedAt,
	}
}
