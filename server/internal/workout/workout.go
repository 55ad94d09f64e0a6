// Package workout stores workouts, credits their points and serves changes by revision.
package workout

import (
	"time"

	"gorm.io/gorm"
)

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
