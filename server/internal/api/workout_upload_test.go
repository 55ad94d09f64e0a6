package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestAWorkoutEarnsOnePointAFullMinute(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workout := apitest.NewWorkout(getMorning(1), 359*time.Second, 500)

	actual := user.UploadWorkouts(workout)

	assert.Equal(t, []contract.WorkoutResult{{ID: workout.ID, SyncState: contract.UploadStateSynced, PointsAwarded: 5}}, actual)
	assert.Equal(t, 5, user.GetBalance())
}

func TestAnEmptyBatchHasNoResults(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	assert.Empty(t, user.UploadWorkouts([]contract.WorkoutUpload{}...))
}

func TestABatchHoldsAtMost100Workouts(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	assert.Len(t, user.UploadWorkouts(newGoalWorkouts(1, 100)...), 100)
	user.SendWorkouts(newGoalWorkouts(1, 101)...).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestAnInvalidWorkoutIsRejectedWithItsFieldAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	type upload = contract.WorkoutUpload
	cases := []struct {
		expectedField string
		invalidate    func(*upload)
	}{
		{"id", func(w *upload) { w.ID = "1" }},
		{"deviceId", func(w *upload) { w.DeviceID = strings.Repeat("a", 101) }},
		{"deviceName", func(w *upload) { w.DeviceName = strings.Repeat("a", 256) }},
		{"type", func(w *upload) { w.Type = "bicycle" }},
		{"mode", func(w *upload) { w.Mode = "sprint" }},
		{"startedAt", func(w *upload) { w.StartedAt = "yesterday" }},
		{"startedAt", func(w *upload) { w.StartedAt = "0000-01-01T00:00:00Z" }},
		{"endedAt", func(w *upload) { w.EndedAt = "2024-04-01T07:59:59Z" }},
		{"endedAt", func(w *upload) { w.EndedAt = apitest.StartTime.Add(25 * time.Hour).Format(time.RFC3339) }},
		{"localDate", func(w *upload) { w.LocalDate = "2024-02-30" }},
		{"localDate", func(w *upload) { w.LocalDate = "2024-04-02" }},
		{"durationSec", func(w *upload) { w.DurationSec = 59 }},
		{"durationSec", func(w *upload) { w.DurationSec = 43201 }},
		{"steps", func(w *upload) { w.Steps = -1 }},
		{"steps", func(w *upload) { w.Steps = 1501 }},
		{"distanceM", func(w *upload) { w.DistanceM = 2084 }},
		{"calories", func(w *upload) { w.Calories = 1e300 }},
		{"avgSpeedKmh", func(w *upload) { w.AvgSpeedKmh = new(25.1) }},
		{"intensity", func(w *upload) { w.Intensity = new(0) }},
		{"speedSamplesKmh", func(w *upload) { w.SpeedSamplesKmh = make([]float64, 61) }},
		{"speedSamplesKmh[1]", func(w *upload) { w.SpeedSamplesKmh = []float64{3, -1} }},
		{"goalSteps", func(w *upload) { w.GoalSteps = 999 }},
		{"goalMinutes", func(w *upload) { w.GoalMinutes = 9 }},
	}
	for _, c := range cases {
		invalid := newShortWorkout(1)
		c.invalidate(&invalid)

		results := user.UploadWorkouts(invalid, newShortWorkout(2))

		require.Equal(t, contract.UploadStateRejected, results[0].SyncState, c.expectedField)
		assert.Equal(t, invalid.ID, results[0].ID)
		assert.Equal(t, &c.expectedField, results[0].Error.Field)
		assert.Equal(t, contract.UploadStateSynced, results[1].SyncState)
	}
}

func TestWorkoutsExactlyAtTheLimitsAreStored(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	fastest := apitest.NewWorkout(getMorning(3), 6*time.Minute, 1800)
	fastest.DistanceM = 2500

	user.UploadWorkouts(
		apitest.NewWorkout(getMorning(1), time.Minute, 0),
		apitest.NewWorkout(getMorning(2), 12*time.Hour, 0),
		fastest,
		apitest.NewWorkout(getMorning(4).In(time.FixedZone("", -12*3600)), time.Minute, 0),
		apitest.NewWorkout(getMorning(5).Add(2*time.Hour).In(time.FixedZone("", 14*3600)), time.Minute, 0),
		apitest.NewWorkout(apitest.StartTime.Add(23*time.Hour), time.Hour, 0),
	)

	assert.Len(t, listChanges(user, "").Workouts, 6)
}

func TestAWorkoutRepeatedWithinABatchIsStoredOnce(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workout := newShortWorkout(1)
	uppercased := workout
	uppercased.ID = strings.ToUpper(workout.ID)

	results := user.UploadWorkouts(workout, uppercased)

	assert.Equal(t, contract.WorkoutResult{ID: uppercased.ID, SyncState: contract.UploadStateSynced, PointsAwarded: 5}, results[1])
	assert.Len(t, listChanges(user, "").Workouts, 1)
}

func TestTwoUsersCanUploadTheSameWorkoutID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.RegisterUser(), server.RegisterUser()
	workout := newShortWorkout(1)
	owner.UploadWorkouts(workout)

	workout.Steps = 1
	other.UploadWorkouts(workout)

	assert.Equal(t, 500, listChanges(owner, "").Workouts[0].Steps)
	assert.Equal(t, 1, listChanges(other, "").Workouts[0].Steps)
}

func TestWeeklyStepsRunFromMondayToSunday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	user.UploadWorkouts(newShortWorkout(1))
	user.UploadWorkouts(newShortWorkout(7), newShortWorkout(8))

	assert.Equal(t, map[string]int{"2024-04-01": 1000, "2024-04-08": 500}, listWeeklySteps(t, server))
}
