package workout

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/database"
	"treadle/server/internal/points"
)

// Result is the outcome of one upload. With Err nil and IsDeleted false, the workout is stored.
type Result struct {
	ID            string
	PointsAwarded int
	GoalPoints    int
	StreakPoints  int
	IsOverlapping bool
	IsDeleted     bool
	// Err says why the upload is invalid.
	Err error `gorm:"-"`
}

// UploadBatch stores the valid, new uploads and credits their points in one transaction, with a
// number of statements that does not depend on len(uploads). It returns one result an upload, in
// order. Repeating an upload returns the same result and changes nothing.
func (s *Service) UploadBatch(ctx context.Context, userID string, uploads []Upload) ([]Result, error) {
	results := make([]Result, len(uploads))
	var valid []Workout
	now := s.DB.NowFunc()
	for i, upload := range uploads {
		workout, err := upload.parse(now)
		results[i] = Result{ID: workout.ID, Err: err}
		if err == nil {
			valid = append(valid, workout)
		}
	}
	if len(valid) == 0 {
		return results, nil
	}
	var resultsByID map[string]Result
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		resultsByID, err = storeBatch(tx, userID, valid)
		return err
	})
	if err != nil {
		return nil, err
	}
	for i, result := range results {
		if result.Err == nil {
			results[i] = resultsByID[result.ID]
		}
	}
	return results, nil
}

func storeBatch(tx *gorm.DB, userID string, workouts []Workout) (map[string]Result, error) {
	user, err := account.LockUser(tx, userID)
	if err != nil {
		return nil, err
	}
	resultsByID, err := findKnownResults(tx, userID, workouts)
	if err != nil {
		return nil, err
	}
	var added []Workout
	for _, workout := range workouts {
		if _, isKnown := resultsByID[workout.ID]; !isKnown {
			// The empty result makes the loop skip a duplicate ID in the same batch.
			resultsByID[workout.ID] = Result{}
			workout.UserID = userID
			workout.Revision = user.WorkoutRevision + int64(len(added)) + 1
			added = append(added, workout)
		}
	}
	if len(added) == 0 {
		return resultsByID, nil
	}
	if err := insertWorkouts(tx, userID, added); err != nil {
		return nil, err
	}
	for _, workout := range added {
		resultsByID[workout.ID] = Result{
			ID: workout.ID, IsOverlapping: workout.IsOverlapping,
			PointsAwarded: workout.PointsAwarded, GoalPoints: workout.GoalPoints, StreakPoints: workout.StreakPoints,
		}
	}
	return resultsByID, nil
}

// findKnownResults returns the results of the workouts that are already stored or deleted.
func findKnownResults(tx *gorm.DB, userID string, workouts []Workout) (map[string]Result, error) {
	ids := make([]string, len(workouts))
	for i, workout := range workouts {
		ids[i] = workout.ID
	}
	var known []Result
	err := tx.Raw(`SELECT id, points_awarded, goal_points, streak_points, is_overlapping, FALSE AS is_deleted
		FROM workouts FORCE INDEX (workouts_id) WHERE user_id = ? AND id IN ?
		UNION ALL SELECT id, 0, 0, 0, FALSE, TRUE FROM workout_tombstones WHERE user_id = ? AND id IN ?`,
		userID, ids, userID, ids).Scan(&known).Error
	if err != nil {
		return nil, fmt.Errorf("select known workouts: %w", err)
	}
	resultsByID := make(map[string]Result, len(workouts))
	for _, result := range known {
		resultsByID[result.ID] = result
	}
	return resultsByID, nil
}

// insertWorkouts stores workouts with their rollups and points, and sets their points and
// IsOverlapping.
func insertWorkouts(tx *gorm.DB, userID string, workouts []Workout) error {
	entries, err := creditMinutes(tx, userID, workouts)
	if err != nil {
		return err
	}
	bonuses, err := creditBonuses(tx, userID, workouts)
	if err != nil {
		return err
	}
	if err := tx.Create(&workouts).Error; err != nil {
		return fmt.Errorf("insert workouts: %w", err)
	}
	if err := recordChange(tx, userID, workouts[len(workouts)-1].Revision, workouts); err != nil {
		return err
	}
	return points.Record(tx, userID, append(entries, bonuses...)...)
}
