package workout

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/points"
)

const (
	overlapTolerance = 10 * time.Second
	// maxIntervalLength bounds the index range in which an overlapping interval can start.
	maxIntervalLength = 24 * time.Hour
)

// creditedInterval is a period that has earned points. It outlives the deletion of its workout.
type creditedInterval struct {
	UserID    string
	StartedAt time.Time
	EndedAt   time.Time
}

// getInterval covers at least the running time, so that an early endedAt cannot avoid an overlap.
func (w Workout) getInterval() creditedInterval {
	length := max(w.EndedAt.Sub(w.StartedAt), time.Duration(w.DurationSec)*time.Second)
	return creditedInterval{UserID: w.UserID, StartedAt: w.StartedAt, EndedAt: w.StartedAt.Add(min(length, maxIntervalLength))}
}

// overlaps relies on every interval being longer than overlapTolerance.
func (i creditedInterval) overlaps(other creditedInterval) bool {
	return i.EndedAt.Sub(other.StartedAt) > overlapTolerance && other.EndedAt.Sub(i.StartedAt) > overlapTolerance
}

// creditMinutes sets PointsAwarded or IsOverlapping on each workout, in order, and stores the
// credited intervals. It returns the ledger entries for the caller to record.
func creditMinutes(tx *gorm.DB, userID string, workouts []Workout) ([]points.Entry, error) {
	credited, err := findIntervalsNear(tx, userID, workouts)
	if err != nil {
		return nil, err
	}
	storedCount := len(credited)
	var entries []points.Entry
	for i := range workouts {
		workout := &workouts[i]
		interval := workout.getInterval()
		workout.IsOverlapping = slices.ContainsFunc(credited, interval.overlaps)
		if !workout.IsOverlapping {
			workout.PointsAwarded = workout.DurationSec / 60 * points.PerMinute
			credited = append(credited, interval)
			entries = append(entries, points.Entry{Amount: workout.PointsAwarded, Reason: points.ReasonWorkout, RefID: workout.ID})
		}
	}
	if added := credited[storedCount:]; len(added) > 0 {
		if err := tx.Create(&added).Error; err != nil {
			return nil, fmt.Errorf("insert credited intervals: %w", err)
		}
	}
	return entries, nil
}

// findIntervalsNear reads one index range a workout, so a batch that spans years does not read the
// history in between.
func findIntervalsNear(tx *gorm.DB, userID string, workouts []Workout) ([]creditedInterval, error) {
	var conditions []string
	var bounds []any
	for _, workout := range workouts {
		interval := workout.getInterval()
		conditions = append(conditions, "started_at BETWEEN ? AND ?")
		bounds = append(bounds, interval.StartedAt.Add(-maxIntervalLength), interval.EndedAt)
	}
	var intervals []creditedInterval
	if err := tx.Where("user_id = ?", userID).Where(strings.Join(conditions, " OR "), bounds...).Find(&intervals).Error; err != nil {
		return nil, fmt.Errorf("select credited intervals: %w", err)
	}
	return intervals, nil
}
