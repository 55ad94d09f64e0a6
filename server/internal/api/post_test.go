package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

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

func TestANewDisplayNameAppearsOnlyOnItsUsersEarlierPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	createPost(registerAuthor(server), "Another author")
	createPost(author, "First walk")

	patchProfile(author, map[string]any{"displayName": "Ada"})

	actual := listPosts(author)
	assert.Equal(t, []string{"Ada", "Walker"}, []string{actual[0].AuthorName, actual[1].AuthorName})
}

func TestANewAvatarAppearsOnEarlierPosts(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	createPost(author, "First walk")

	expected := setNewAvatar(author)

	assert.Equal(t, &expected, listPosts(author)[0].AuthorAvatarURL)
}

func TestARemovedAvatarDisappearsFromEarlierPosts(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	setNewAvatar(author)
	createPost(author, "First walk")

	patchProfile(author, map[string]any{"avatarUrl": ""})

	assert.Nil(t, listPosts(author)[0].AuthorAvatarURL)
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

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, apitest.CountStatuses(responses))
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
