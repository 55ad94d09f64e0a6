package api_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestASecondPhoneDownloadsEveryFieldOfAWorkout(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	workout := apitest.NewWorkout(getMorning(1).Add(123*time.Millisecond), 5*time.Minute, 501)
	workout.DeviceName, workout.IsPartial = `Ada's 🚶 "pad" ?`, true
	workout.AvgSpeedKmh, workout.Intensity, workout.SpeedSamplesKmh = new(4.2084), new(7), []float64{0, 3.1, 4.25}
	user.UploadWorkouts(workout)

	downloaded := listChanges(signInAgain(server, user), "").Workouts[0]

	actual, err := json.Marshal(downloaded)
	require.NoError(t, err)
	expected, err := json.Marshal(struct {
		contract.WorkoutUpload
		PointsAwarded int `json:"pointsAwarded"`
		GoalPoints    int `json:"goalPoints"`
		StreakPoints  int `json:"streakPoints"`
	}{workout, 5, 0, 0})
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(actual))
}

func TestAUserDownloadsNoOtherUsersChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	other := server.RegisterUser()
	other.UploadWorkouts(newShortWorkout(1))
	deleteWorkout(other, uuid.NewString())
	user := server.RegisterUser()
	user.UploadWorkouts(newGoalWorkouts(1, 2)...)

	changes := listChanges(user, "")

	assert.Len(t, changes.Workouts, 2)
	assert.Empty(t, changes.DeletedIds)
}

func TestANewUserHasNoChanges(t *testing.T) {
	t.Parallel()
	actual := listChanges(apitest.NewServer(t).RegisterUser(), "")

	assert.Equal(t, contract.WorkoutChanges{Workouts: []contract.Workout{}, DeletedIds: []string{}, Cursor: "0"}, actual)
}

func TestPagingReturnsEachChangeOnce(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workouts := newGoalWorkouts(1, 5)
	user.UploadWorkouts(workouts...)
	deleteWorkout(user, workouts[0].ID)
	deleteWorkout(user, workouts[1].ID)

	var storedIDs, deletedIDs []string
	for page := listChanges(user, "limit=2"); ; page = listChanges(user, "limit=2&cursor="+page.Cursor) {
		for _, workout := range page.Workouts {
			storedIDs = append(storedIDs, workout.ID)
		}
		deletedIDs = append(deletedIDs, page.DeletedIds...)
		if !page.HasMore {
			break
		}
	}

	assert.Equal(t, []string{workouts[2].ID, workouts[3].ID, workouts[4].ID}, storedIDs)
	assert.Equal(t, []string{workouts[0].ID, workouts[1].ID}, deletedIDs)
}

func TestAStoredCursorReturnsALaterUploadOfAnEarlierDate(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newShortWorkout(9))
	cursor := listChanges(user, "").Cursor
	late := newShortWorkout(1)

	user.UploadWorkouts(late)

	actual := listChanges(user, "cursor="+cursor).Workouts
	require.Len(t, actual, 1)
	assert.Equal(t, late.ID, actual[0].ID)
}

func TestACursorAheadOfTheServerRestartsTheDownload(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newShortWorkout(1))

	assert.Len(t, listChanges(user, "cursor=1000").Workouts, 1)
}

func TestTheChecksumCoversTheStoredWorkouts(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workouts := newGoalWorkouts(1, 3)
	for i, prefix := range []string{"F0000001", "00000003", "12345678"} {
		workouts[i].ID = prefix + workouts[i].ID[len(prefix):]
	}

	user.UploadWorkouts(workouts...)
	user.UploadWorkouts(workouts[0])
	deleteWorkout(user, workouts[2].ID)
	deleteWorkout(user, uuid.NewString())

	assert.Equal(t, 0xf0000002, listChanges(user, "").Checksum)
}
