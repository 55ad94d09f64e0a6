package activity

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"treadle/server/internal/points"
)

// UpdateRollups recomputes the given dates from workouts, which holds every counted workout of
// those dates. It returns the bonuses that are newly due, for the caller to record in tx.
// dates is sorted, distinct and not empty. The caller holds the user's row lock.
func UpdateRollups(tx *gorm.DB, userID string, dates []time.Time, workouts []Workout) ([]points.Entry, error) {
	previousDays, err := findDays(tx, userID, dates)
	if err != nil {
		return nil, err
	}
	workoutsByDate := groupByDate(workouts)
	var days, goalChanges []Day
	stepDeltas := map[time.Time]int{}
	for _, date := range dates {
		day, previous := summarizeDay(userID, date, workoutsByDate[date]), previousDays[date]
		days = append(days, day)
		stepDeltas[GetWeekStart(date)] += day.Steps - previous.Steps
		if day.IsGoalMet != previous.IsGoalMet {
			goalChanges = append(goalChanges, day)
		}
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&days).Error; err != nil {
		return nil, fmt.Errorf("store daily rollups: %w", err)
	}
	if err := addWeeklySteps(tx, userID, stepDeltas); err != nil {
		return nil, err
	}
	if len(goalChanges) == 0 {
		return nil, nil
	}
	goalBonuses, err := findDueGoalBonuses(tx, userID, goalChanges)
	if err != nil {
		return nil, err
	}
	streakBonuses, err := updateStreaks(tx, userID, goalChanges)
	return append(goalBonuses, streakBonuses...), err
}

// SetWeeksListed applies a changed leaderboard opt-in. The caller holds the user's row lock.
func SetWeeksListed(tx *gorm.DB, userID string, isListed bool) error {
	if err := tx.Model(&Week{}).Where("user_id = ?", userID).Update("is_listed", isListed).Error; err != nil {
		return fmt.Errorf("update is_listed of the weekly rollups: %w", err)
	}
	return nil
}

func findDays(tx *gorm.DB, userID string, dates []time.Time) (map[time.Time]Day, error) {
	var days []Day
	if err := tx.Find(&days, "user_id = ? AND local_date IN ?", userID, dates).Error; err != nil {
		return nil, fmt.Errorf("select daily rollups: %w", err)
	}
	daysByDate := make(map[time.Time]Day, len(days))
	for _, day := range days {
		daysByDate[day.LocalDate] = day
	}
	return daysByDate, nil
}

func addWeeklySteps(tx *gorm.DB, userID string, stepDeltas map[time.Time]int) error {
	var isListed bool
	if err := tx.Raw("SELECT leaderboard_opt_in FROM users WHERE id = ?", userID).Scan(&isListed).Error; err != nil {
		return fmt.Errorf("select the leaderboard opt-in: %w", err)
	}
	var weeks []Week
	for weekStart, steps := range stepDeltas {
		weeks = append(weeks, Week{UserID: userID, WeekStart: weekStart, Steps: steps, IsListed: isListed})
	}
	addSteps := clause.Assignments(map[string]any{"steps": gorm.Expr("steps + VALUES(steps)")})
	if err := tx.Clauses(clause.OnConflict{DoUpdates: addSteps}).Create(&weeks).Error; err != nil {
		return fmt.Errorf("store weekly rollups: %w", err)
	}
	return nil
}

func findDueGoalBonuses(tx *gorm.DB, userID string, goalChanges []Day) ([]points.Entry, error) {
	paidRefs, err := findPaidRefs(tx, userID, points.ReasonGoal, goalChanges)
	if err != nil {
		return nil, err
	}
	var bonuses []points.Entry
	for _, day := range goalChanges {
		if ref := formatDate(day.LocalDate); day.IsGoalMet && !slices.Contains(paidRefs, ref) {
			bonuses = append(bonuses, points.Entry{Amount: points.GoalBonus, Reason: points.ReasonGoal, RefID: ref})
		}
	}
	return bonuses, nil
}

func findPaidRefs(tx *gorm.DB, userID string, reason points.Reason, days []Day) ([]string, error) {
	refs := make([]string, len(days))
	for i, day := range days {
		refs[i] = formatDate(day.LocalDate)
	}
	return points.FindRecordedRefs(tx, userID, reason, refs)
}
