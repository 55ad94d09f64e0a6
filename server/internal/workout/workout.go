// Package workout stores workouts, credits their points and serves changes by revision.
package workout

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/activity"
)

const modePet = "pet"

// Service implements the workout operations.
type Service struct {
	DB *gorm.DB
}

// Workout is a stored workout. It never changes after its upload.
type Workout struct {
	UserID string `gorm:"primaryKey"`
	// Revision orders one user's uploads and deletions.
	Revision        int64 `gorm:"primaryKey;autoIncrement:false"`
	ID              string
	DeviceID        string
	DeviceName      string
	Type            string
	Mode            string
	StartedAt       time.Time
	EndedAt         time.Time
	LocalDate       time.Time
	DurationSec     int
	Steps           int
	DistanceM       float64
	Calories        float64
	AvgSpeedKmh     *float64
	Intensity       *int
	SpeedSamplesKmh []float64 `gorm:"serializer:json"`
	GoalSteps       int
	GoalMinutes     int
	IsPartial       bool
	// IsOverlapping marks a workout that earns no points and is left out of the rollups.
	IsOverlapping bool
	// PointsAwarded is the per-minute points, without the two bonuses.
	PointsAwarded int
	GoalPoints    int
	StreakPoints  int
}

// tombstone records a deletion, so that other phones learn of it and no upload reverses it.
type tombstone struct {
	UserID   string
	Revision int64
	ID       string
}

func (tombstone) TableName() string { return "workout_tombstones" }

// getChecksumTerm returns the first 32 bits of the workout's ID, which is a validated UUID.
func (w Workout) getChecksumTerm() uint64 {
	term, _ := strconv.ParseUint(w.ID[:8], 16, 32)
	return term
}

// recordChange sets the user's revision, and toggles the inserted or deleted workouts in the checksum.
func recordChange(tx *gorm.DB, userID string, revision int64, changed []Workout) error {
	var checksumChange uint64
	for _, workout := range changed {
		checksumChange ^= workout.getChecksumTerm()
	}
	err := tx.Exec("UPDATE users SET workout_revision = ?, workout_checksum = workout_checksum ^ ? WHERE id = ?", revision, checksumChange, userID).Error
	if err != nil {
		return fmt.Errorf("update the workout revision: %w", err)
	}
	return nil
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
	return filterCounted(stored), nil
}

func filterCounted(workouts []Workout) []activity.Workout {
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
