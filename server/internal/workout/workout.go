// Package workout stores workouts, credits their points and serves changes by revision.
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
	PointsAwarded int
}

// tombstone records a deletion, so that other phones learn of it and no upload reverses it.
type tombstone struct {
	UserID   string
	Revision int64
	ID       string
}

func (tombstone) TableName() string { return "workout_tombstones" }

func setRevision(tx *gorm.DB, userID string, revision int64) error {
	if err := tx.Exec("UPDATE users SET workout_revision = ? WHERE id = ?", revision, userID).Error; err != nil {
		return fmt.Errorf("update the workout revision: %w", err)
	}
	return nil
}

// recomputeDates updates the rollups of the dates of changed, which is not empty, and returns the
// bonuses that are newly due.
func recomputeDates(tx *gorm.DB, userID string, changed []Workout) ([]points.Entry, error) {
	dates := make([]time.Time, len(changed))
	for i, workout := range changed {
		dates[i] = workout.LocalDate
	}
	slices.SortFunc(dates, time.Time.Compare)
	dates = slices.Compact(dates)

	// With stale statistics the optimizer would scan all of the user's rows by primary key.
	var counted []activity.Workout
	err := tx.Raw(`SELECT local_date, started_at, duration_sec, steps, goal_steps, goal_minutes
		FROM workouts FORCE INDEX (workouts_local_date)
		WHERE user_id = ? AND local_date IN ? AND mode <> ? AND NOT is_overlapping`,
		userID, dates, modePet).Scan(&counted).Error
	if err != nil {
		return nil, fmt.Errorf("select the workouts of %d dates: %w", len(dates), err)
	}
	return activity.UpdateRollups(tx, userID, dates, counted)
}
