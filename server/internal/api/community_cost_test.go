package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/apitest"
)

func TestTheFeedAndTheLeaderboardReadOnlyTheRowsOfTheirPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerWalker(server, "Last", 1)
	// 900 authors have more steps than user and have not opted in. user liked each of their posts.
	for _, statement := range []string{
		`INSERT INTO users (id, email, password_hash, token_version, display_name, weight_kg, stride_cm, units,
				goal_steps, goal_minutes, leaderboard_opt_in, community_rules_accepted, created_at, updated_at)
			WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 900)
			SELECT n, n, '', 0, '', 70, 70, 'km', 6000, 60, FALSE, TRUE, NOW(), NOW() FROM numbers`,
		`INSERT INTO weekly_activities (user_id, week_start, steps) SELECT id, '2024-04-01', 9000 FROM users WHERE NOT leaderboard_opt_in`,
		`INSERT INTO posts (id, author_id, author_name, author_avatar_id, text, image_id, like_count, is_hidden, created_at)
			SELECT id, id, '', '', 'Hello', '', 1, FALSE, NOW() FROM users`,
		`INSERT INTO likes (user_id, post_id) SELECT users.id, posts.id FROM users, posts WHERE leaderboard_opt_in`,
	} {
		require.NoError(t, server.DB.Exec(statement).Error)
	}
	cursor := *getFeedPage(user, "limit=100").NextCursor
	operations := map[string]func(){
		"first feed page": func() { listPosts(user) },
		"later feed page": func() { getFeedPage(user, "cursor="+cursor) },
		"leaderboard":     func() { getAprilLeaderboard(user) },
	}
	for name, operation := range operations {
		assert.Less(t, countRowReads(t, server, operation), 200, name)
	}
}
