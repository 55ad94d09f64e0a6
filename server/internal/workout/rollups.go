package workout

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/activity"
	"treadle/server/internal/points"
)

const modePet = "pet"

// creditBonuses adds workouts, which are not stored yet, to the rollups, and sets GoalPoints and
// StreakPoints on those that earn a bonus. It returns the ledger entries for the caller to record.
func creditBonuses(tx *gorm.DB, userID string, workouts []Workout) ([]points.Entry, error) {
	dates := listDates(workouts)
	counted, err := findCountedWorkouts(tx, userID, dates)
	if err != nil {
		return nil, err
	}
	counted = append(counted, filterCountedWorkouts(workouts)...)
	bonuses, err := activity.UpdateRollups(tx, userID, dates, counted)
	if err != nil {
		return nil, err
	}
	goalWorkoutIDs := activity.FindGoalWorkoutIDs(counted)
	amountsByID := map[points.Reason]map[string]int{points.ReasonGoal: {}, points.ReasonStreak: {}}
	for _, bonus := range bonuses {
		amountsByID[bonus.Reason][goalWorkoutIDs[bonus.RefID]] = bonus.Amount
	}
	for i := range workouts {
		workout := &workouts[i]
		workout.GoalPoints = amountsByID[points.ReasonGoal][workout.ID]
		workout.StreakPoints = amountsByID[points.ReasonStreak][workout.ID]
	}
	return bonuses, nil
}

// listDates returns the sorted, distinct local dates of workouts.
func listDates(workouts []Workout) []time.Time {
	dates := make([]time.Time, len(workouts))
	for i, workout := range workouts {
		dates[i] = workout.LocalDate
	}
	slices.SortFunc(dates, time.Time.Compare)
	return slices.Compact(dates)
}

// findCountedWorkouts returns the stored workouts that count towards the rollups of dates.
func findCountedWorkouts(tx *gorm.DB, userID string, dates []time.Time) ([]activity.Workout, error) {
	// With stale statistics the optimizer would scan all of the user's rows by primary key.
	var stored []Workout
	err := tx.Raw(`SELECT id, revision, mode, is_overlapping, local_date, started_at, duration_sec, steps, goal_steps, goal_minutes
		FROM workouts FORCE INDEX (workouts_local_date) WHERE user_id = ? AND local_date IN ?`,
		userID, dates).Scan(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("select the workouts of %d dates: %w", len(dates), err)
	}
	return filterCountedWorkouts(stored), nil
}

// filterCountedWorkouts omits pet and overlapping workouts.
func filterCountedWorkouts(workouts []Workout) []activity.Workout {
	var counted []activity.Workout
	for _, w := range workouts {
		if w.Mode != modePet && !w.IsOverlapping {
			counted = append(counted, activity.Workout{
				ID: w.ID, Revision: w.Revision, LocalDate: w.LocalDate, StartedAt: w.StartedAt,
				DurationSec: w.DurationSec, Steps: w.Steps, GoalSteps: w.GoalSteps, GoalMinutes: w.GoalMinutes,
			})
		}
	}
	return counted
}
