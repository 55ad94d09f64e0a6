package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"treadle/server/internal/api/contract"
)

// NewWorkout returns a valid walk with the default goals. Its local date is that of startedAt.
func NewWorkout(startedAt time.Time, duration time.Duration, steps int) contract.WorkoutUpload {
	return contract.WorkoutUpload{
		ID:              uuid.NewString(),
		DeviceID:        "pad-1",
		DeviceName:      "Office pad",
		Type:            "pad",
		Mode:            "manual",
		StartedAt:       startedAt.Format(time.RFC3339Nano),
		EndedAt:         startedAt.Add(duration).Format(time.RFC3339Nano),
		LocalDate:       startedAt.Format(time.DateOnly),
		DurationSec:     int(duration.Seconds()),
		Steps:           steps,
		DistanceM:       float64(steps) * 0.7,
		Calories:        42.5,
		SpeedSamplesKmh: []float64{},
		GoalSteps:       6000,
		GoalMinutes:     60,
	}
}

// SendWorkouts sends one batch.
func (c *Client) SendWorkouts(workouts ...contract.WorkoutUpload) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/workouts/batch", contract.WorkoutBatch{Workouts: workouts})
}

// UploadWorkouts sends one batch and returns its results.
func (c *Client) UploadWorkouts(workouts ...contract.WorkoutUpload) []contract.WorkoutResult {
	c.t.Helper()
	return Decode[contract.WorkoutBatchResult](c.SendWorkouts(workouts...), http.StatusOK).Results
}

// GetBalance returns the user's points.
func (c *Client) GetBalance() int {
	c.t.Helper()
	return Decode[contract.PointsPage](c.Send(http.MethodGet, "/points", nil), http.StatusOK).Balance
}
