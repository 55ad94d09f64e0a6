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

type goalCaseWorkout struct {
	contract.WorkoutUpload
	// DeletedIndex is the index of an earlier workout that is deleted before this one is uploaded.
	DeletedIndex *int
}

type goalCase struct {
	Name     string
	Workouts []goalCaseWorkout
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
			c.Workouts[i].WorkoutUpload = workout
		}
	}
	return table.Cases
}

// uploadGoalCase sends batches of at most batchSize workouts. A deletion ends a batch.
func uploadGoalCase(user *apitest.Client, c goalCase, batchSize int) []contract.WorkoutResult {
	var results []contract.WorkoutResult
	var batch []contract.WorkoutUpload
	for _, workout := range c.Workouts {
		if len(batch) == batchSize || workout.DeletedIndex != nil {
			results, batch = append(results, user.UploadWorkouts(batch...)...), nil
		}
		if workout.DeletedIndex != nil {
			deleteWorkout(user, c.Workouts[*workout.DeletedIndex].ID)
		}
		batch = append(batch, workout.WorkoutUpload)
	}
	return append(results, user.UploadWorkouts(batch...)...)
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

		uploadGoalCase(user, c, len(c.Workouts))

		assert.Equal(t, c.Expected, readGoalOutcome(t, server, user), c.Name)
	}
}

func TestTheSharedGoalCasesHoldForSeparateUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, c := range loadGoalCases(t) {
		user := server.RegisterUser()

		uploadGoalCase(user, c, 1)

		assert.Equal(t, c.Expected, readGoalOutcome(t, server, user), c.Name)
	}
}

func TestTheUploadResultsOfTheSharedGoalCasesAddUpToThePointsPaid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, c := range loadGoalCases(t) {
		user := server.RegisterUser()

		actual := 0
		for _, result := range uploadGoalCase(user, c, len(c.Workouts)) {
			actual += result.PointsAwarded + result.GoalPoints + result.StreakPoints
		}

		assert.Equal(t, user.GetBalance(), actual, c.Name)
	}
}

func TestTheGoalBonusBelongsToTheWorkoutThatMetTheGoal(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	night := apitest.NewWorkout(getMorning(1).Add(12*time.Hour), 30*time.Minute, 6000)

	results := user.UploadWorkouts(newShortWorkout(1), newEveningGoalWorkout(1), night)

	assert.Equal(t, []int{0, 20, 0}, []int{results[0].GoalPoints, results[1].GoalPoints, results[2].GoalPoints})
}

func TestADownloadHasTheBonusesOfTheWorkoutThatFilledAGap(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(slices.Concat(newGoalWorkouts(1, 3), newGoalWorkouts(5, 7))...)
	user.UploadWorkouts(newGoalWorkouts(4, 4)...)

	actual := listChanges(user, "").Workouts[6]

	assert.Equal(t, []int{20, 10}, []int{actual.GoalPoints, actual.StreakPoints})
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

func TestAnEarlierWorkoutWithAHigherGoalEndsTheStreakOfItsBatch(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newGoalWorkouts(2, 7)...)
	earlier := apitest.NewWorkout(getMorning(4).Add(-time.Hour), time.Minute, 100)
	earlier.GoalSteps = 10000

	user.UploadWorkouts(newEveningGoalWorkout(1), earlier)

	assert.Zero(t, sumPoints(user, contract.PointsReasonStreak))
}
