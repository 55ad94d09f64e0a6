package community

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/database"
	"treadle/server/internal/events"
)

// ReportedPost is a post that awaits an operator's decision.
type ReportedPost struct {
	Post
	OpenReportCount int
}

// ListReportedPosts returns the posts with an open report, hidden ones first, then oldest first.
// A hidden post stays listed after its reporters delete their accounts.
func ListReportedPosts(ctx context.Context, db *gorm.DB) ([]ReportedPost, error) {
	var posts []ReportedPost
	err := db.WithContext(ctx).Raw(`SELECT posts.*,
			(SELECT COUNT(*) FROM reports WHERE is_open = TRUE AND post_id = posts.id) AS open_report_count
		FROM (SELECT post_id FROM reports WHERE is_open = TRUE UNION SELECT id FROM posts WHERE is_hidden = TRUE) AS reported
		JOIN posts ON posts.id = reported.post_id
		ORDER BY posts.is_hidden DESC, posts.sequence_number`).Scan(&posts).Error
	if err != nil {
		return nil, fmt.Errorf("select reported posts: %w", err)
	}
	return posts, nil
}

// KeepPost closes the reports of a post and shows it again to everyone except its reporters.
func KeepPost(ctx context.Context, db *gorm.DB, postID string) error {
	return reviewPost(ctx, db, postID, func(tx *gorm.DB, post Post) error {
		if err := tx.Model(&report{}).Where("post_id = ?", postID).Update("is_open", false).Error; err != nil {
			return fmt.Errorf("close the reports of post %s: %w", postID, err)
		}
		if err := tx.Model(&post).Update("is_hidden", false).Error; err != nil {
			return fmt.Errorf("unhide post %s: %w", postID, err)
		}
		return events.AddToOutbox(tx, events.Event{Type: events.PostChanged, PostID: postID})
	})
}

// RemovePost deletes any post, with its photo, likes and reports.
func RemovePost(ctx context.Context, db *gorm.DB, postID string) error {
	return reviewPost(ctx, db, postID, func(tx *gorm.DB, post Post) error {
		if err := deletePost(tx, post); err != nil {
			return err
		}
		return events.AddToOutbox(tx, events.Event{Type: events.PostRemoved, PostID: postID})
	})
}

func reviewPost(ctx context.Context, db *gorm.DB, postID string, decide func(tx *gorm.DB, post Post) error) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		post, err := database.LockByID[Post](tx, postID, fmt.Errorf("no post has the ID %s", postID))
		if err != nil {
			return err
		}
		return decide(tx, post)
	})
}
