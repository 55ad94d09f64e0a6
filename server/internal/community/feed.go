package community

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/database"
)

// selectFeedItems takes the viewer's ID.
const selectFeedItems = `SELECT posts.*, likes.user_id IS NOT NULL AS is_liked
	FROM posts
	LEFT JOIN likes ON likes.user_id = ? AND likes.post_id = posts.id`

// selectFeedPage uses joins rather than NOT EXISTS, which MariaDB can materialize in full.
const selectFeedPage = selectFeedItems + `
	LEFT JOIN reports ON reports.user_id = ? AND reports.post_id = posts.id
	LEFT JOIN blocks ON blocks.user_id = ? AND blocks.blocked_user_id = posts.author_id
	WHERE posts.sequence_number < ? AND (NOT posts.is_hidden OR posts.author_id = ?)
		AND reports.user_id IS NULL AND blocks.user_id IS NULL
	ORDER BY posts.sequence_number DESC
	LIMIT ?`

// FeedItem is a post as one user sees it.
type FeedItem struct {
	Post
	IsLiked bool
}

// ListFeed returns up to limit posts after cursor, newest first, and the next page's cursor. It
// omits posts that the viewer reported, blocked authors, and other authors' hidden posts.
func (s *Service) ListFeed(ctx context.Context, viewerID, cursor string, limit int) ([]FeedItem, string, error) {
	upperBound, err := database.ParseDescendingCursor(cursor)
	if err != nil {
		return nil, "", err
	}
	var items []FeedItem
	err = s.DB.WithContext(ctx).Raw(selectFeedPage, viewerID, viewerID, viewerID, upperBound, viewerID, limit+1).Scan(&items).Error
	if err != nil {
		return nil, "", fmt.Errorf("select the feed: %w", err)
	}
	items, nextCursor := database.TrimPage(items, limit, func(item FeedItem) int64 { return item.SequenceNumber })
	return items, nextCursor, nil
}

func findFeedItem(db *gorm.DB, viewerID, postID string) (FeedItem, error) {
	var item FeedItem
	if err := db.Raw(selectFeedItems+" WHERE posts.id = ?", viewerID, postID).Scan(&item).Error; err != nil {
		return FeedItem{}, fmt.Errorf("select post %s: %w", postID, err)
	}
	return item, nil
}
