package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestDeletingAWorkoutTwiceRecordsOneChange(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workoutID := user.UploadWorkouts(newShortWorkout(1))[0].ID

	deleteWorkout(user, workoutID)
	deleteWorkout(user, workoutID)

	changes := listChanges(user, "")
	assert.Empty(t, changes.Workouts)
	assert.Equal(t, []string{workoutID}, changes.DeletedIds)
}

func TestADeletionTakesPrecedenceOverARepeatedUpload(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workout := newShortWorkout(1)
	user.UploadWorkouts(workout)

	deleteWorkout(user, workout.ID)

	assert.Equal(t, contract.UploadStateDeleted, user.UploadWorkouts(workout)[0].SyncState)
	assert.Empty(t, listChanges(user, "").Workouts)
}

func TestADeletionTakesPrecedenceOverAFirstUploadThatArrivesLater(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workout := newShortWorkout(1)

	deleteWorkout(user, workout.ID)

	assert.Equal(t, contract.UploadStateDeleted, user.UploadWorkouts(workout)[0].SyncState)
	assert.Zero(t, user.GetBalance())
}

func TestDeletingAWorkoutKeepsItsPoints(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	deleteWorkout(user, user.UploadWorkouts(newGoalWorkouts(1, 1)...)[0].ID)

	assert.Equal(t, 50, user.GetBalance())
}

func TestDeletingAWorkoutRemovesItsWeeklySteps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	deleteWorkout(user, user.UploadWorkouts(newShortWorkout(1), newShortWorkout(2))[0].ID)

	assert.Equal(t, map[string]int{"2024-04-01": 500}, listWeeklySteps(t, server))
}

func TestAUserCannotDeleteAnotherUsersWorkout(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.RegisterUser()
	workoutID := owner.UploadWorkouts(newShortWorkout(1))[0].ID

	deleteWorkout(server.RegisterUser(), workoutID)

	changes := listChanges(owner, "")
	assert.Len(t, changes.Workouts, 1)
	assert.Empty(t, changes.DeletedIds)
}
