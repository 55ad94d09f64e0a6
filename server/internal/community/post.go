// Package community keeps the feed: posts, likes, reports and blocks.
// A transaction locks the acting user's row first and the post's row second.
package community

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/mail"
	"treadle/server/internal/media"
	"treadle/server/internal/validation"
)

var (
	errPostNotFound     = apperror.New(apperror.NotFound, "This post is no longer available.")
	errRulesNotAccepted = apperror.New(apperror.RulesNotAccepted, "Accept the community rules before you post.")
	errPostIDConflict   = &apperror.Error{Code: apperror.IDConflict, Field: "id", Message: "id belongs to another user's post"}
	errNotAuthor        = apperror.New(apperror.Forbidden, "You can delete only your own posts.")
)

// Service implements the users' community operations.
type Service struct {
	DB            *gorm.DB
	Events        *events.Publisher
	Mail          *mail.Sender
	OperatorEmail string
}

// Post is a stored post.
type Post struct {
	// SequenceNumber orders the feed.
	SequenceNumber int64 `gorm:"primaryKey"`
	ID             string
	AuthorID       string
	// AuthorName and AuthorAvatarID copy the author's profile. A join would read one more InnoDB page
	// for each author in a feed page.
	AuthorName     string
	AuthorAvatarID string
	Text           string
	// ImageID is an upload ID, or empty.
	ImageID   string
	LikeCount int
	// IsHidden restricts the post to its author until an operator decides.
	IsHidden  bool
	CreatedAt time.Time
}

// NewPost is an unvalidated post. The client generates its ID.
type NewPost struct {
	ID      string
	Text    string
	ImageID string
}

// CreatePost publishes a post. Repeating its ID returns the stored post and changes nothing. It
// returns InvalidRequest, RulesNotAccepted or IDConflict.
func (s *Service) CreatePost(ctx context.Context, authorID string, input NewPost) (FeedItem, error) {
	input.Text = strings.TrimSpace(input.Text)
	if err := validation.CheckValue("text", input.Text, "min=1,max=500", "Write between 1 and 500 characters."); err != nil {
		return FeedItem{}, err
	}
	var item FeedItem
	var isCreated bool
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if isCreated, err = insertPost(tx, authorID, input); err != nil {
			return err
		}
		item, err = findFeedItem(tx, authorID, input.ID)
		return err
	})
	switch {
	case err != nil:
		return FeedItem{}, err
	case item.AuthorID != authorID:
		return FeedItem{}, errPostIDConflict
	case isCreated:
		s.Events.Publish(ctx, events.Event{Type: events.PostCreated, PostID: item.ID, AuthorID: authorID})
	}
	return item, nil
}

// DeletePost deletes the user's own post and its photo. It is idempotent, and returns Forbidden.
func (s *Service) DeletePost(ctx context.Context, userID, postID string) error {
	err := s.changePost(ctx, userID, postID, func(tx *gorm.DB, post Post) error {
		if post.AuthorID != userID {
			return errNotAuthor
		}
		return deletePost(tx, post)
	})
	if errors.Is(err, errPostNotFound) {
		return nil
	}
	if err == nil {
		s.Events.Publish(ctx, events.Event{Type: events.PostRemoved, PostID: postID})
	}
	return err
}

// changePost runs change in a transaction that holds the locks of the user and the post.
func (s *Service) changePost(ctx context.Context, userID, postID string, change func(tx *gorm.DB, post Post) error) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		post, err := database.LockByID[Post](tx, postID, errPostNotFound)
		if err != nil {
			return err
		}
		return change(tx, post)
	})
}

// insertPost returns false if a post has input's ID already.
func insertPost(tx *gorm.DB, authorID string, input NewPost) (bool, error) {
	author, err := account.LockUser(tx, authorID)
	if err != nil {
		return false, err
	}
	if !author.CommunityRulesAccepted {
		return false, errRulesNotAccepted
	}
	isInserted, err := database.InsertIfAbsent(tx, &Post{
		ID: input.ID, Text: input.Text, ImageID: input.ImageID,
		AuthorID: authorID, AuthorName: author.DisplayName, AuthorAvatarID: author.AvatarID,
	})
	if err != nil || !isInserted {
		return false, err
	}
	return true, media.Attach(tx, authorID, input.ImageID, "imageUrl")
}

func deletePost(tx *gorm.DB, post Post) error {
	if err := tx.Delete(&post).Error; err != nil {
		return fmt.Errorf("delete post %s: %w", post.ID, err)
	}
	return media.Delete(tx, post.ImageID)
}
