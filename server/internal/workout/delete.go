package workout

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/account"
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
		if err := setRevision(tx, userID, revision); err != nil {
			return err
		}
		return deleteStoredWorkout(tx, userID, workoutID)
	})
}

func deleteStoredWorkout(tx *gorm.DB, userID, workoutID string) error {
	var workout Workout
	err := tx.Take(&workout, "user_id = ? AND id = ?", userID, workoutID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("select workout %s: %w", workoutID, err)
	}
	// GORM would delete by a row constructor of the primary key, for which MariaDB scans the table.
	if err := tx.Delete(&Workout{}, "user_id = ? AND id = ?", userID, workoutID).Error; err != nil {
		return fmt.Errorf("delete workout %s: %w", workoutID, err)
	}
	// A deletion can meet a goal: the date then uses the goals of its next workout.
	bonuses, err := recomputeDates(tx, userID, []Workout{workout})
	if err != nil {
		return err
	}
	return points.Record(tx, userID, bonuses...)
}
