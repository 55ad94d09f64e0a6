package community

import (
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/events"
)

// maxRemovalEventCount keeps the events of an account deletion from filling a connection's queue.
const maxRemovalEventCount = 50

// CopyAuthorProfile writes the display name and avatar of a locked user to that user's posts.
func CopyAuthorProfile(tx *gorm.DB, author account.User) error {
	err := tx.Exec("UPDATE posts SET author_name = ?, author_avatar_id = ? WHERE author_id = ?", author.DisplayName, author.AvatarID, author.ID).Error
	if err != nil {
		return fmt.Errorf("update the posts of user %s: %w", author.ID, err)
	}
	return nil
}

// SchedulePostRemovalEvents adds a PostRemoved event for each of a locked user's newest posts,
// before the deletion of that user removes the posts.
func SchedulePostRemovalEvents(tx *gorm.DB, userID string) error {
	var postIDs []string
	err := tx.Model(&Post{}).Where("author_id = ?", userID).Order("sequence_number DESC").Limit(maxRemovalEventCount).Pluck("id", &postIDs).Error
	if err != nil {
		return fmt.Errorf("select the posts of user %s: %w", userID, err)
	}
	for _, postID := range postIDs {
		if err := events.AddToOutbox(tx, events.Event{Type: events.PostRemoved, PostID: postID}); err != nil {
			return err
		}
	}
	return nil
}

// SubtractUserLikes corrects the like counts before the deletion of a locked user removes the likes.
func SubtractUserLikes(tx *gorm.DB, userID string) error {
	err := tx.Exec(`UPDATE likes STRAIGHT_JOIN posts ON posts.id = likes.post_id
		SET posts.like_count = posts.like_count - 1 WHERE likes.user_id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("subtract the likes of user %s: %w", userID, err)
	}
	return nil
}
