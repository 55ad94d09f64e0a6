package community

import (
	"context"

	"gorm.io/gorm"

	"treadle/server/internal/database"
	"treadle/server/internal/events"
)

type like struct {
	UserID string `gorm:"primaryKey"`
	PostID string `gorm:"primaryKey"`
}

// LikePost returns the post's like count. It is idempotent, and returns NotFound.
func (s *Service) LikePost(ctx context.Context, userID, postID string) (int, error) {
	return s.changeLike(ctx, userID, postID, +1, func(tx *gorm.DB) (bool, error) {
		return database.InsertIfAbsent(tx, &like{UserID: userID, PostID: postID})
	})
}

// UnlikePost returns the post's like count. It is idempotent, and returns NotFound.
func (s *Service) UnlikePost(ctx context.Context, userID, postID string) (int, error) {
	return s.changeLike(ctx, userID, postID, -1, func(tx *gorm.DB) (bool, error) {
		deletion := tx.Delete(&like{UserID: userID, PostID: postID})
		return deletion.RowsAffected > 0, deletion.Error
	})
}

// changeLike adds delta to the post's like count if writeLike reports a change.
func (s *Service) changeLike(ctx context.Context, userID, postID string, delta int, writeLike func(tx *gorm.DB) (bool, error)) (int, error) {
	var likeCount int
	var isChanged bool
	err := s.changePost(ctx, userID, postID, func(tx *gorm.DB, post Post) (err error) {
		if post.IsHidden && post.AuthorID != userID {
			return errPostNotFound
		}
		likeCount = post.LikeCount
		if isChanged, err = writeLike(tx); err != nil || !isChanged {
			return err
		}
		likeCount += delta
		return tx.Model(&post).Update("like_count", likeCount).Error
	})
	if err != nil {
		return 0, err
	}
	if isChanged {
		s.Events.Publish(ctx, events.Event{Type: events.PostChanged, PostID: postID})
	}
	return likeCount, nil
}
