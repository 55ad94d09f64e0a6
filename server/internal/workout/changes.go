package workout

import (
	"context"
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/database"
)

// Changes is one page of a user's uploads and deletions.
type Changes struct {
	Workouts   []Workout
	DeletedIDs []string
	Cursor     string
	HasMore    bool
	// Checksum lets a client that has applied the last page detect workouts that either side has lost.
	Checksum uint32
}

// ListChanges returns the changes of the next limit revisions after cursor. Revisions are assigned
// under the user's row lock, so every one up to user.WorkoutRevision is already committed.
func (s *Service) ListChanges(ctx context.Context, user account.User, cursor string, limit int) (Changes, error) {
	afterRevision, err := database.ParseCursor(cursor)
	if err != nil {
		return Changes{}, err
	}
	if afterRevision > user.WorkoutRevision {
		// The database was restored from a backup that predates the cursor.
		afterRevision = 0
	}
	lastRevision := min(afterRevision+int64(limit), user.WorkoutRevision)
	changes := Changes{
		DeletedIDs: []string{},
		Cursor:     database.FormatCursor(lastRevision),
		HasMore:    lastRevision < user.WorkoutRevision,
		Checksum:   user.WorkoutChecksum,
	}
	if afterRevision == lastRevision {
		return changes, nil
	}
	page := s.DB.Where("user_id = ? AND revision > ? AND revision <= ?", user.ID, afterRevision, lastRevision).Order("revision").WithContext(ctx)
	if err := page.Find(&changes.Workouts).Error; err != nil {
		return Changes{}, fmt.Errorf("select workouts: %w", err)
	}
	if err := page.Model(&tombstone{}).Pluck("id", &changes.DeletedIDs).Error; err != nil {
		return Changes{}, fmt.Errorf("select tombstones: %w", err)
	}
	return changes, nil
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

// getChecksumTerm returns the first 32 bits of the workout's ID, which is a validated UUID.
func (w Workout) getChecksumTerm() uint64 {
	term, _ := strconv.ParseUint(w.ID[:8], 16, 32)
	return term
}
