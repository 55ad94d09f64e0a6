package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/workout"
)

const defaultChangesPageSize = 200

// UploadWorkouts handles POST /workouts/batch.
func (s *Server) UploadWorkouts(ctx context.Context, request contract.UploadWorkoutsRequestObject) (contract.UploadWorkoutsResponseObject, error) {
	uploads := mapSlice(request.Body.Workouts, func(item contract.WorkoutUpload) workout.Upload { return workout.Upload(item) })
	results, err := s.Workouts.UploadBatch(ctx, getUser(ctx).ID, uploads)
	if err != nil {
		return nil, err
	}
	encoded := make([]contract.WorkoutResult, len(results))
	for i, result := range results {
		encoded[i] = encodeWorkoutResult(uploads[i].ID, result)
	}
	return contract.UploadWorkouts200JSONResponse{Results: encoded}, nil
}

// ListWorkoutChanges handles GET /workouts.
func (s *Server) ListWorkoutChanges(ctx context.Context, request contract.ListWorkoutChangesRequestObject) (contract.ListWorkoutChangesResponseObject, error) {
	cursor, limit := getOrDefault(request.Params.Cursor, ""), getOrDefault(request.Params.Limit, defaultChangesPageSize)
	changes, err := s.Workouts.ListChanges(ctx, getUser(ctx), cursor, limit)
	if err != nil {
		return nil, err
	}
	return contract.ListWorkoutChanges200JSONResponse{
		Workouts:   mapSlice(changes.Workouts, encodeWorkout),
		DeletedIds: changes.DeletedIDs,
		Cursor:     changes.Cursor,
		HasMore:    changes.HasMore,
		Checksum:   int(changes.Checksum),
	}, nil
}

// DeleteWorkout handles DELETE /workouts/{id}.
func (s *Server) DeleteWorkout(ctx context.Context, request contract.DeleteWorkoutRequestObject) (contract.DeleteWorkoutResponseObject, error) {
	if err := s.Workouts.Delete(ctx, getUser(ctx).ID, request.ID.String()); err != nil {
		return nil, err
	}
	return contract.DeleteWorkout204Response{}, nil
}

// encodeWorkoutResult returns the ID as it was sent, so that the client can match an invalid one.
func encodeWorkoutResult(sentID string, result workout.Result) contract.WorkoutResult {
	switch {
	case result.Err != nil:
		return contract.WorkoutResult{ID: sentID, SyncState: contract.UploadStateRejected, Error: new(encodeError(classifyError(result.Err)))}
	case result.IsDeleted:
		return contract.WorkoutResult{ID: sentID, SyncState: contract.UploadStateDeleted}
	default:
		return contract.WorkoutResult{
			ID:             sentID,
			SyncState:      contract.UploadStateSynced,
			PointsAwarded:  result.PointsAwarded,
			GoalPoints:     result.GoalPoints,
			StreakPoints:   result.StreakPoints,
			NoPointsReason: encodeNoPointsReason(result.IsOverlapping),
		}
	}
}

func encodeWorkout(w workout.Workout) contract.Workout {
	return contract.Workout{
		ID:              w.ID,
		DeviceID:        w.DeviceID,
		DeviceName:      w.DeviceName,
		Type:            contract.WorkoutType(w.Type),
		Mode:            contract.WorkoutMode(w.Mode),
		StartedAt:       w.StartedAt,
		EndedAt:         w.EndedAt,
		LocalDate:       types.Date{Time: w.LocalDate},
		DurationSec:     w.DurationSec,
		Steps:           w.Steps,
		DistanceM:       w.DistanceM,
		Calories:        w.Calories,
		AvgSpeedKmh:     w.AvgSpeedKmh,
		Intensity:       w.Intensity,
		SpeedSamplesKmh: w.SpeedSamplesKmh,
		GoalSteps:       w.GoalSteps,
		GoalMinutes:     w.GoalMinutes,
		IsPartial:       w.IsPartial,
		PointsAwarded:   w.PointsAwarded,
		GoalPoints:      w.GoalPoints,
		StreakPoints:    w.StreakPoints,
		NoPointsReason:  encodeNoPointsReason(w.IsOverlapping),
	}
}

func encodeNoPointsReason(isOverlapping bool) *contract.NoPointsReason {
	if isOverlapping {
		return new(contract.NoPointsReasonOverlap)
	}
	return nil
}
