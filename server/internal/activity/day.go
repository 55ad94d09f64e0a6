// Package activity keeps the daily, weekly and streak rollups, and decides the bonuses they earn.
// A date is a time.Time at midnight UTC.
package activity

import (
	"slices"
	"time"
)

// Workout is the part of a workout that counts towards its date.
type Workout struct {
	LocalDate   time.Time
	StartedAt   time.Time
	DurationSec int
	Steps       int
	GoalSteps   int
	GoalMinutes int
}

// Day is the rollup of one local date.
type Day struct {
	UserID    string    `gorm:"primaryKey"`
	LocalDate time.Time `gorm:"primaryKey"`
	Steps     int
	IsGoalMet bool
}

// TableName implements gorm's schema.Tabler.
func (Day) TableName() string { return "daily_activities" }

// Week is the rollup of Monday to Sunday.
type Week struct {
	UserID    string    `gorm:"primaryKey"`
	WeekStart time.Time `gorm:"primaryKey"`
	Steps     int
	// IsListed copies users.leaderboard_opt_in, so that one index range holds a leaderboard.
	IsListed bool
}

// TableName implements gorm's schema.Tabler.
func (Week) TableName() string { return "weekly_activities" }

// GetWeekStart returns the Monday of the week that contains date.
func GetWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}

// summarizeDay totals the workouts of one date against the goals of the earliest one.
func summarizeDay(userID string, date time.Time, workouts []Workout) Day {
	day := Day{UserID: userID, LocalDate: date}
	if len(workouts) == 0 {
		return day
	}
	durationSec := 0
	for _, workout := range workouts {
		day.Steps += workout.Steps
		durationSec += workout.DurationSec
	}
	first := slices.MinFunc(workouts, func(a, b Workout) int { return a.StartedAt.Compare(b.StartedAt) })
	day.IsGoalMet = day.Steps >= first.GoalSteps || durationSec/60 >= first.GoalMinutes
	return day
}

func formatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}
