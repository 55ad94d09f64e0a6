// Package activity keeps the daily, weekly and streak rollups, and decides the bonuses they earn.
// A date is a time.Time at midnight UTC.
package activity

import (
	"cmp"
	"slices"
	"time"
)

// Workout is the part of a workout that counts towards its date.
type Workout struct {
	ID string
	// Revision is the workout's position in the upload order.
	Revision    int64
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

// FindGoalWorkoutIDs returns, for each date whose goal is met, the ID of the workout whose upload
// last met it. The keys are the dates in the form of a bonus's RefID.
func FindGoalWorkoutIDs(workouts []Workout) map[string]string {
	idsByRef := map[string]string{}
	for date, dateWorkouts := range groupByDate(workouts) {
		slices.SortFunc(dateWorkouts, func(a, b Workout) int { return cmp.Compare(a.Revision, b.Revision) })
		for count := len(dateWorkouts); summarizeDay("", date, dateWorkouts[:count]).IsGoalMet; count-- {
			idsByRef[formatDate(date)] = dateWorkouts[count-1].ID
		}
	}
	return idsByRef
}

func groupByDate(workouts []Workout) map[time.Time][]Workout {
	workoutsByDate := map[time.Time][]Workout{}
	for _, workout := range workouts {
		workoutsByDate[workout.LocalDate] = append(workoutsByDate[workout.LocalDate], workout)
	}
	return workoutsByDate
}

func formatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}
