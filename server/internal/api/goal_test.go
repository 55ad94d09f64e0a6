package api_test

import (
	"encoding/json"
	"math/rand/v2"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

type goalOutcome struct {
	GoalMetDates      []string
	LongestStreakDays int
	WorkoutPoints     int
	GoalPoints        int
	StreakPoints      int
}

type goalCase struct {
	Name     string
	Workouts []contract.WorkoutUpload
	Expected goalOutcome
}

// loadGoalCases reads the table that the app's tests share, and completes its workouts.
func loadGoalCases(t *testing.T) []goalCase {
	t.Helper()
	content, err := os.ReadFile("../points/testdata/goal_cases.json")
	require.NoError(t, err)
	var table struct{ Cases []goalCase }
	require.NoError(t, json.Unmarshal(content, &table))
	require.NotEmpty(t, table.Cases)
	for _, c := range table.Cases {
		for i, partial := range c.Workouts {
			startedAt, err := time.Parse(time.RFC3339, partial.StartedAt)
			require.NoError(t, err)
			workout := apitest.NewWorkout(startedAt, time.Duration(partial.DurationSec)*time.Second, partial.Steps)
			workout.LocalDate, workout.Mode = partial.LocalDate, partial.Mode
			workout.GoalSteps, workout.GoalMinutes = partial.GoalSteps, partial.GoalMinutes
			c.Workouts[i] = workout
		}
	}
	return table.Cases
}

func readGoalOutcome(t *testing.T, server *apitest.Server, user *apitest.Client) goalOutcome {
	t.Helper()
	outcome := goalOutcome{
		GoalMetDates:  []string{},
		WorkoutPoints: sumPoints(user, contract.PointsReasonWorkout),
		GoalPoints:    sumPoints(user, contract.PointsReasonGoal),
		StreakPoints:  sumPoints(user, contract.PointsReasonStreak),
	}
	require.NoError(t, server.DB.Raw("SELECT CAST(local_date AS CHAR) FROM daily_activities WHERE user_id = ? AND is_goal_met ORDER BY local_date",
		user.User.ID).Scan(&outcome.GoalMetDates).Error)
	require.NoError(t, server.DB.Raw("SELECT COALESCE(MAX(DATEDIFF(last_date, first_date) + 1), 0) FROM streaks WHERE user_id = ?",
		user.User.ID).Scan(&outcome.LongestStreakDays).Error)
	return outcome
}

func TestTheSharedGoalCasesHoldForOneBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, c := range loadGoalCases(t) {
		user := server.RegisterUser()

		user.UploadWorkouts(c.Workouts...)

		assert.Equal(t, c.Expected, readGoalOutcome(t, server, user), c.Name)
	}
}

func TestTheSharedGoalCasesHoldForSeparateUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, c := range loadGoalCases(t) {
		user := server.RegisterUser()

		for _, workout := range c.Workouts {
			user.UploadWorkouts(workout)
		}

		assert.Equal(t, c.Expected, readGoalOutcome(t, server, user), c.Name)
	}
}

func TestTheOrderAndGroupingOfUploadsDoNotChangeTheOutcome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	workouts := slices.Concat(newGoalWorkouts(1, 22), newGoalWorkouts(24, 36))
	orderedUser := server.RegisterUser()
	orderedUser.UploadWorkouts(workouts...)
	expected := readGoalOutcome(t, server, orderedUser)
	require.Equal(t, 40, expected.StreakPoints)

	for seed := range 5 {
		rand.New(rand.NewPCG(uint64(seed), 0)).Shuffle(len(workouts), func(i, j int) { workouts[i], workouts[j] = workouts[j], workouts[i] })
		user := server.RegisterUser()
		for batch := range slices.Chunk(workouts, seed+2) {
			user.UploadWorkouts(batch...)
		}

		assert.Equal(t, expected, readGoalOutcome(t, server, user), "seed %d", seed)
	}
}

func TestMeetingAGoalAgainAfterADeletionPaysNoSecondBonus(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	deleteWorkout(user, user.UploadWorkouts(newGoalWorkouts(1, 1)...)[0].ID)

	user.UploadWorkouts(newEveningGoalWorkout(1))

	assert.Equal(t, 20, sumPoints(user, contract.PointsReasonGoal))
}

func TestADeletionNeitherRepeatsNorLosesAStreakBonus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		name                 string
		lastDay, deletedDay  int
		laterDays            []int
		expectedStreakPoints int
	}{
		{"a deleted date ends the streak", 6, 3, []int{7}, 0},
		{"refilling a deleted date completes an unpaid streak", 6, 3, []int{7, 3}, 10},
		{"refilling a date of a paid streak pays nothing", 7, 4, []int{4}, 10},
		{"refilling the date that was paid pays nothing", 7, 7, []int{7}, 10},
		{"extending a shortened paid streak to seven dates pays nothing", 7, 1, []int{8}, 10},
		{"a refilled streak pays its second week", 13, 7, []int{7, 14}, 20},
		{"seven dates after a deleted one pay a new streak", 8, 8, []int{9, 10, 11, 12, 13, 14, 15}, 20},
	}
	for _, c := range cases {
		user := server.RegisterUser()
		deleteWorkout(user, user.UploadWorkouts(newGoalWorkouts(1, c.lastDay)...)[c.deletedDay-1].ID)

		for _, day := range c.laterDays {
			user.UploadWorkouts(newEveningGoalWorkout(day))
		}

		assert.Equal(t, c.expectedStreakPoints, sumPoints(user, contract.PointsReasonStreak), c.name)
	}
}

func TestAnEarlierWorkoutWithAHigherGoalEndsTheStreakOfItsBatch(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newGoalWorkouts(2, 7)...)
	earlier := apitest.NewWorkout(getMorning(4).Add(-time.Hour), time.Minute, 100)
	earlier.GoalSteps = 10000

	user.UploadWorkouts(newEveningGoalWorkout(1), earlier)

	assert.Zero(t, sumPoints(user, contract.PointsReasonStreak))
}
