package workout

import (
	"context"
	"fmt"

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

// ListChanges returns the changes with the limit revisions after cursor. Revisions are assigned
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
