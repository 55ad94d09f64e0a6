package workout

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/activity"
	"treadle/server/internal/database"
	"treadle/server/internal/points"
)

// Delete replaces a workout with a tombstone and recomputes its date. Its points stay. It is
// idempotent, and an ID that is not uploaded yet gets a tombstone too.
func (s *Service) Delete(ctx context.Context, userID, workoutID string) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		revision := user.WorkoutRevision + 1
		isInserted, err := database.InsertIfAbsent(tx, &tombstone{UserID: userID, Revision: revision, ID: workoutID})
		if err != nil || !isInserted {
			return err
		}
		var stored []Workout
		if err := tx.Find(&stored, "user_id = ? AND id = ?", userID, workoutID).Error; err != nil {
			return fmt.Errorf("select workout %s: %w", workoutID, err)
		}
		if err := recordChange(tx, userID, revision, stored); err != nil || len(stored) == 0 {
			return err
		}
		return deleteStoredWorkout(tx, stored[0])
	})
}

func deleteStoredWorkout(tx *gorm.DB, workout Workout) error {
	userID, dates := workout.UserID, []time.Time{workout.LocalDate}
	// GORM would delete by a row constructor of the primary key, for which MariaDB scans the table.
	if err := tx.Delete(&Workout{}, "user_id = ? AND id = ?", userID, workout.ID).Error; err != nil {
		return fmt.Errorf("delete workout %s: %w", workout.ID, err)
	}
	counted, err := findCountedWorkouts(tx, userID, dates)
	if err != nil {
		return err
	}
	// A deletion can meet a goal: the date then uses the goals of its next workout.
	bonuses, err := activity.UpdateRollups(tx, userID, dates, counted)
	if err != nil {
		return err
	}
	return points.Record(tx, userID, bonuses...)
}
