package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"treadle/server/internal/activity"
	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

// getMorning returns 08:00 on the given day of April 2024. Day 1 is a Monday.
func getMorning(day int) time.Time {
	return time.Date(2024, time.April, day, 8, 0, 0, 0, time.UTC)
}

// newShortWorkout earns 5 points and does not meet the daily goal.
func newShortWorkout(day int) contract.WorkoutUpload {
	return apitest.NewWorkout(getMorning(day), 5*time.Minute, 500)
}

// newGoalWorkouts returns one workout a day that earns 30 points and meets the daily goal.
func newGoalWorkouts(firstDay, lastDay int) []contract.WorkoutUpload {
	var workouts []contract.WorkoutUpload
	for day := firstDay; day <= lastDay; day++ {
		workouts = append(workouts, apitest.NewWorkout(getMorning(day), 30*time.Minute, 6000))
	}
	return workouts
}

// newEveningGoalWorkout meets the daily goal without overlapping a workout of newGoalWorkouts.
func newEveningGoalWorkout(day int) contract.WorkoutUpload {
	return apitest.NewWorkout(getMorning(day).Add(10*time.Hour), 30*time.Minute, 6000)
}

func deleteWorkout(user *apitest.Client, workoutID string) {
	user.Send(http.MethodDelete, "/workouts/"+workoutID, nil).RequireStatus(http.StatusNoContent)
}

func listChanges(user *apitest.Client, query string) contract.WorkoutChanges {
	return apitest.Decode[contract.WorkoutChanges](user.Send(http.MethodGet, "/workouts?"+query, nil), http.StatusOK)
}

func getPointsPage(user *apitest.Client, query string) contract.PointsPage {
	return apitest.Decode[contract.PointsPage](user.Send(http.MethodGet, "/points?"+query, nil), http.StatusOK)
}

// sumPoints totals the user's latest 100 entries for reason.
func sumPoints(user *apitest.Client, reason contract.PointsReason) int {
	total := 0
	for _, entry := range getPointsPage(user, "limit=100").Entries {
		if entry.Reason == reason {
			total += entry.Amount
		}
	}
	return total
}

// listWeeklySteps returns the steps by week start of the server's only user.
func listWeeklySteps(t *testing.T, server *apitest.Server) map[string]int {
	t.Helper()
	var weeks []activity.Week
	require.NoError(t, server.DB.Find(&weeks).Error)
	stepsByWeek := map[string]int{}
	for _, week := range weeks {
		stepsByWeek[week.WeekStart.Format(time.DateOnly)] = week.Steps
	}
	return stepsByWeek
}
