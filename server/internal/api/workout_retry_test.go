package api_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/points"
)

// weekOfGoalsPoints is what newGoalWorkouts(1, 7) earns: 7 x 30 minutes, 7 goals and one streak.
const weekOfGoalsPoints = 7*30 + 7*20 + 10

func TestTheSameBatchSent20TimesConcurrentlyIsStoredAndPaidOnce(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	workouts := newGoalWorkouts(1, 7)

	responses := apitest.SendConcurrently(20, func(int) apitest.Response { return user.SendWorkouts(workouts...) })

	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
		assert.JSONEq(t, string(responses[0].Body), string(response.Body))
	}
	assert.Len(t, listChanges(user, "").Workouts, 7)
	assert.Equal(t, weekOfGoalsPoints, user.GetBalance())
}

func TestConcurrentUploadsOfDifferentWorkoutsAndUsersAreAllPaid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := []*apitest.Client{server.RegisterUser(), server.RegisterUser(), server.RegisterUser()}
	workouts := newGoalWorkouts(1, 7)

	responses := apitest.SendConcurrently(21, func(i int) apitest.Response { return users[i%3].SendWorkouts(workouts[i/3]) })

	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
	for _, user := range users {
		assert.Equal(t, weekOfGoalsPoints, user.GetBalance())
	}
}

func TestARetryAfterALostResponseIsPaidOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	workouts := newGoalWorkouts(1, 7)
	lossyProxy := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		server.App.Handler.ServeHTTP(httptest.NewRecorder(), request)
		panic(http.ErrAbortHandler)
	}))
	defer lossyProxy.Close()
	require.Error(t, <-startUpload(t, lossyProxy.URL, user, workouts))
	require.Equal(t, 7, server.CountRows("workouts"))

	results := user.UploadWorkouts(workouts...)

	assert.Equal(t, contract.WorkoutResult{ID: workouts[0].ID, SyncState: contract.UploadStateSynced, PointsAwarded: 30, GoalPoints: 20}, results[0])
	assert.Equal(t, 7, server.CountRows("workouts"))
	assert.Equal(t, weekOfGoalsPoints, user.GetBalance())
}

func TestARetryAfterTheServerIsKilledMidBatchIsPaidOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	workouts := newGoalWorkouts(1, 7)
	processURL, killProcess := startServerProcess(t, server)
	blockingTx := lockPointsEntry(t, server, user, workouts[0].ID)
	uploadErr := startUpload(t, processURL, user, workouts)
	apitest.WaitUntil(t, "the batch has inserted its workouts and waits to insert its points entries", func() bool {
		var statementCount int
		require.NoError(t, server.DB.Raw(`SELECT COUNT(*) FROM information_schema.processlist
			WHERE db = DATABASE() AND info LIKE 'INSERT INTO%points_entries%'`).Scan(&statementCount).Error)
		return statementCount > 0
	})

	killProcess()
	require.Error(t, <-uploadErr)
	require.NoError(t, blockingTx.Rollback().Error)
	require.Zero(t, server.CountRows("workouts"))
	user.UploadWorkouts(workouts...)

	assert.Len(t, listChanges(user, "").Workouts, 7)
	assert.Equal(t, weekOfGoalsPoints, user.GetBalance())
	assert.Equal(t, map[string]int{"2024-04-01": 42000}, listWeeklySteps(t, server))
}

// startUpload sends a batch to serverURL in the background and reports the transport error.
func startUpload(t *testing.T, serverURL string, user *apitest.Client, workouts []contract.WorkoutUpload) <-chan error {
	t.Helper()
	body, err := json.Marshal(contract.WorkoutBatch{Workouts: workouts})
	require.NoError(t, err)
	client := *user
	client.URL = serverURL
	request := client.NewRequest(http.MethodPost, "/workouts/batch", bytes.NewReader(body))
	uploadErr := make(chan error, 1)
	go func() {
		response, err := client.HTTP.Do(request)
		if err == nil {
			err = response.Body.Close()
		}
		uploadErr <- err
	}()
	return uploadErr
}

// lockPointsEntry returns an open transaction that locks the unique key of a workout's points entry.
// Foreign key checks are off for its insert, because they would lock the user's row too.
func lockPointsEntry(t *testing.T, server *apitest.Server, user *apitest.Client, workoutID string) *gorm.DB {
	t.Helper()
	tx := server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec("SET foreign_key_checks = 0").Error)
	require.NoError(t, tx.Create(&points.Entry{UserID: user.User.ID, Reason: points.ReasonWorkout, RefID: workoutID}).Error)
	require.NoError(t, tx.Exec("SET foreign_key_checks = 1").Error)
	return tx
}
