package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestTheListsOfANewUserAreEmptyArrays(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	for _, path := range []string{"/posts", "/blocks", "/leaderboard", "/rewards", "/redemptions"} {
		assert.Contains(t, string(user.Send(http.MethodGet, path, nil).Body), `":[]`, path)
	}
}

func TestAPostReachesOtherUsersWithItsAuthorsNameAndAvatar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	patchProfile(author, map[string]any{"displayName": "Ada"})
	avatarURL := setNewAvatar(author)

	post := createPost(author, "First walk")

	expected := contract.Post{ID: post.ID, AuthorID: author.User.ID, AuthorName: "Ada", AuthorAvatarURL: &avatarURL, Text: "First walk", CreatedAt: post.CreatedAt}
	assert.Equal(t, []contract.Post{expected}, listPosts(server.RegisterUser()))
}

func TestAnAuthorWithoutANameIsShownAsWalkerNotByEmailAddress(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))

	assert.Equal(t, "Walker", createPost(author, "Hello").AuthorName)
}

func TestAPostRequiresTheCommunityRulesToBeAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	sendPost(user, "Hello").RequireError(http.StatusForbidden, apperror.RulesNotAccepted)
}

func TestAPostOf500EmojiIsAcceptedAfterTrimming(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	expected := strings.Repeat("🚶", 500)

	createPost(author, " \n"+expected+"\t ")

	assert.Equal(t, expected, listPosts(author)[0].Text)
}

func TestABlankPostOrOneOf501EmojiIsRefused(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))

	for _, text := range []string{"", " \n\u00a0", strings.Repeat("🚶", 501)} {
		actual := sendPost(author, text).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

		assert.Equal(t, new("text"), actual.Field)
	}
}

func TestAPostKeepsMarkupAndSQLAsText(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	expected := "<b>5k</b>'; DROP TABLE posts; -- \\ ? @id \x00\nNext line"

	createPost(author, expected)

	assert.Equal(t, expected, listPosts(author)[0].Text)
}

func TestConcurrentRetriesOfAPhotoPostStoreItOnce(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	body := contract.NewPost{ID: uuid.New(), Text: "My desk", ImageURL: new(uploadPhoto(author))}

	responses := apitest.SendConcurrently(10, func(int) apitest.Response { return author.Send(http.MethodPost, "/posts", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, countStatuses(responses))
	assert.Len(t, listPosts(author), 1)
}

func TestCannotReuseThePostIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Original")

	response := registerAuthor(server).Send(http.MethodPost, "/posts", contract.NewPost{ID: uuid.MustParse(post.ID), Text: "Replacement"})

	response.RequireError(http.StatusConflict, apperror.IDConflict)
	assert.Equal(t, []contract.Post{post}, listPosts(server.RegisterUser()))
}

func TestFeedPagesNeitherRepeatNorSkipAPostWhenTheFeedChanges(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	first, second, third, fourth := createPost(author, "1"), createPost(author, "2"), createPost(author, "3"), createPost(author, "4")

	firstPage := getFeedPage(author, "limit=2")
	createPost(author, "5")
	deletePost(author, third)
	lastPage := getFeedPage(author, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []contract.Post{fourth, third}, firstPage.Posts)
	assert.Equal(t, contract.PostPage{Posts: []contract.Post{second, first}}, lastPage)
}

func TestADeletedPostDisappearsFromTheFeed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := registerAuthor(server), server.RegisterUser()
	post := createPost(author, "Hello")
	likePost(reader, post)

	deletePost(author, post)

	assert.Empty(t, listPosts(reader))
}

func TestDeletingAPostAgainSucceeds(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	post := createPost(author, "Hello")
	deletePost(author, post)

	author.Send(http.MethodDelete, "/posts/"+post.ID, nil).RequireStatus(http.StatusNoContent)
}

func TestCannotDeleteThePostOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, other := createPost(registerAuthor(server), "Hello"), server.RegisterUser()

	other.Send(http.MethodDelete, "/posts/"+post.ID, nil).RequireError(http.StatusForbidden, apperror.Forbidden)

	assert.Len(t, listPosts(other), 1)
}

func TestAnActionOnAnUnknownIDIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	routes := []string{"POST /posts/%s/like", "DELETE /posts/%s/like", "POST /posts/%s/report", "PUT /blocks/%s", "GET /media/%s"}

	for _, route := range routes {
		method, path, _ := strings.Cut(fmt.Sprintf(route, uuid.New()), " ")

		user.Send(method, path, nil).RequireError(http.StatusNotFound, apperror.NotFound)
	}
}

func TestAMalformedCommunityOrRewardRequestIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	user := registerAuthor(apitest.NewServer(t))
	id := uuid.NewString()
	cases := []struct{ method, path, body, expectedCause string }{
		{http.MethodGet, "/posts?cursor=x", ``, "cursor"},
		{http.MethodGet, "/posts?limit=101", ``, "limit"},
		{http.MethodPost, "/posts", `{"text": "Hello"}`, "id"},
		{http.MethodPost, "/posts", `{"id": "1", "text": "Hello"}`, "UUID"},
		{http.MethodPost, "/posts", `{"id": "` + id + `", "text": "Hello", "imageUrl": "photo.jpg"}`, "imageUrl"},
		{http.MethodPost, "/posts", `{"id": "` + id + `", "text": "Hello", "imageUrl": "/media/urn:uuid:` + id + `"}`, "imageUrl"},
		{http.MethodPatch, "/me", `{"avatarUrl": "/media/1"}`, "avatarUrl"},
		{http.MethodPost, "/posts/1/like", ``, "id"},
		{http.MethodGet, "/leaderboard?date=2025-02-30", ``, "date"},
		{http.MethodGet, "/leaderboard?date=0000-01-01", ``, "date"},
		{http.MethodGet, "/redemptions?cursor=x", ``, "cursor"},
		{http.MethodPost, "/redemptions", `{"id": "` + id + `"}`, "rewardId"},
		{http.MethodPost, "/media", `{}`, "multipart/form-data"},
		{http.MethodGet, "/events", ``, "websocket"},
	}
	for _, c := range cases {
		response := user.Do(user.NewRequest(c.method, c.path, strings.NewReader(c.body)))

		actual := response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
		assert.Contains(t, actual.Message, c.expectedCause, "%s %s %s", c.method, c.path, c.body)
	}
}

func TestPostsReportsAndUploadsAreRateLimitedByUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	user, other := server.RegisterUser(), server.RegisterUser()
	allowedCounts := map[string]int{"/posts": 20, "/posts/" + uuid.NewString() + "/report": 20, "/media": 30}

	for path, allowedCount := range allowedCounts {
		responses := apitest.SendConcurrently(allowedCount+1, func(int) apitest.Response { return user.Send(http.MethodPost, path, nil) })

		assert.Equal(t, 1, countStatuses(responses)[http.StatusTooManyRequests], path)
		assert.NotEqual(t, http.StatusTooManyRequests, other.Send(http.MethodPost, path, nil).Status, path)
	}
}
