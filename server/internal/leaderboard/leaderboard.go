// Package leaderboard ranks the users who opted in by their weekly steps.
package leaderboard

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/activity"
	"treadle/server/internal/apperror"
)

const (
	entryCount = 50
	minYear    = 2000
)

// selectEntries reads entryCount index entries, whatever the number of users and of opt-ins.
const selectEntries = `SELECT STRAIGHT_JOIN weeks.user_id, weeks.steps,
		IF(blocks.user_id IS NULL, users.display_name, '') AS display_name,
		IF(blocks.user_id IS NULL, users.avatar_id, '') AS avatar_id
	FROM weekly_activities AS weeks FORCE INDEX (weekly_activities_leaderboard)
	JOIN users ON users.id = weeks.user_id
	LEFT JOIN blocks ON blocks.user_id = ? AND blocks.blocked_user_id = weeks.user_id
	WHERE weeks.week_start = ? AND weeks.is_listed = TRUE AND weeks.steps > 0
	ORDER BY weeks.steps DESC, weeks.user_id DESC
	LIMIT ?`

// Entry is one user's position. A user whom the viewer blocked has no name and no avatar.
type Entry struct {
	Rank        int
	UserID      string
	DisplayName string
	AvatarID    string
	Steps       int
}

// Leaderboard is one week as one user sees it.
type Leaderboard struct {
	WeekStart   time.Time
	Entries     []Entry
	ViewerSteps int
}

// GetWeek returns the leaderboard of the week that contains date, or of the current UTC date if date
// is zero. It returns InvalidRequest.
func GetWeek(ctx context.Context, db *gorm.DB, viewerID string, date time.Time) (Leaderboard, error) {
	date = cmp.Or(date, db.NowFunc().Truncate(24*time.Hour))
	if date.Year() < minYear {
		return Leaderboard{}, apperror.NewInvalidField("date", fmt.Sprintf("date must not be before the year %d", minYear))
	}
	db = db.WithContext(ctx)
	board := Leaderboard{WeekStart: activity.GetWeekStart(date)}
	if err := db.Raw(selectEntries, viewerID, board.WeekStart, entryCount).Scan(&board.Entries).Error; err != nil {
		return Leaderboard{}, fmt.Errorf("select leaderboard entries: %w", err)
	}
	for i := range board.Entries {
		board.Entries[i].Rank = i + 1
	}
	err := db.Raw("SELECT steps FROM weekly_activities WHERE user_id = ? AND week_start = ?", viewerID, board.WeekStart).Scan(&board.ViewerSteps).Error
	if err != nil {
		return Leaderboard{}, fmt.Errorf("select the weekly steps of user %s: %w", viewerID, err)
	}
	return board, nil
}
