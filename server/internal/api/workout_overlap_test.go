package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestOnlyAnOverlapOfMoreThanTenSecondsEarnsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedPointsByOffset := map[time.Duration]int{
		-290 * time.Second: 5,
		-289 * time.Second: 0,
		0:                  0,
		289 * time.Second:  0,
		290 * time.Second:  5,
	}
	for offset, expected := range expectedPointsByOffset {
		user := server.RegisterUser()
		user.UploadWorkouts(newShortWorkout(1))

		actual := user.UploadWorkouts(apitest.NewWorkout(getMorning(1).Add(offset), 5*time.Minute, 500))[0].PointsAwarded

		assert.Equal(t, expected, actual, "offset %s", offset)
	}
}

func TestAnOverlappingWorkoutIsStoredWithItsReason(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	results := user.UploadWorkouts(newShortWorkout(1), newShortWorkout(1))

	expected := new(contract.NoPointsReasonOverlap)
	assert.Equal(t, expected, results[1].NoPointsReason)
	assert.Equal(t, expected, listChanges(user, "").Workouts[1].NoPointsReason)
}

func TestAnOverlappingWorkoutCountsTowardsNoGoalAndNoWeek(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	user.UploadWorkouts(newShortWorkout(1), newGoalWorkouts(1, 1)[0])

	assert.Equal(t, 5, user.GetBalance())
	assert.Equal(t, map[string]int{"2024-04-01": 500}, listWeeklySteps(t, server))
}

func TestOverlappingADeletedWorkoutEarnsNothing(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	deleteWorkout(user, user.UploadWorkouts(newShortWorkout(1))[0].ID)

	assert.Zero(t, user.UploadWorkouts(newShortWorkout(1))[0].PointsAwarded)
}

func TestOverlappingOnlyAnUncreditedWorkoutEarnsPoints(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newShortWorkout(1), apitest.NewWorkout(getMorning(1), time.Hour, 500))

	results := user.UploadWorkouts(apitest.NewWorkout(getMorning(1).Add(30*time.Minute), 5*time.Minute, 500))

	assert.Equal(t, 5, results[0].PointsAwarded)
}

func TestAnEarlyEndTimeDoesNotHideAnOverlap(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	instantaneous := newShortWorkout(1)
	instantaneous.EndedAt = instantaneous.StartedAt

	results := user.UploadWorkouts(instantaneous, newShortWorkout(1))

	assert.Zero(t, results[1].PointsAwarded)
}
