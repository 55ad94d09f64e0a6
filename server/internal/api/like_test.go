package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestALikeIsCountedForEveryoneAndMarkedOnlyForItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := registerAuthor(server), server.RegisterUser()

	likePost(reader, createPost(author, "Hello"))

	assert.True(t, listPosts(reader)[0].LikedByMe)
	assert.False(t, listPosts(author)[0].LikedByMe)
	assert.Equal(t, 1, listPosts(author)[0].LikeCount)
}

func TestLikingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	post := createPost(author, "Hello")
	likePost(author, post)

	assert.Equal(t, contract.LikeState{LikeCount: 1, LikedByMe: true}, likePost(author, post))
}

func TestCannotRemoveTheLikeOfAnotherUserByUnlikingTwice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := registerAuthor(server), server.RegisterUser()
	post := createPost(author, "Hello")
	likePost(author, post)
	likePost(reader, post)
	unlikePost(reader, post)

	assert.Equal(t, contract.LikeState{LikeCount: 1}, unlikePost(reader, post))
	assert.True(t, listPosts(author)[0].LikedByMe)
}

func TestConcurrentLikesCountEachUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, users := createPost(registerAuthor(server), "Hello"), registerUsers(server, 15)

	responses := apitest.SendConcurrently(30, func(i int) apitest.Response {
		return users[i%15].Send(http.MethodPost, "/posts/"+post.ID+"/like", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 30}, apitest.CountStatuses(responses))
	assert.Equal(t, 15, listPosts(users[0])[0].LikeCount)
}

func TestCannotLikeTheHiddenPostOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Spam")
	addReports(server, post, 3)

	server.RegisterUser().Send(http.MethodPost, "/posts/"+post.ID+"/like", nil).RequireError(http.StatusNotFound, apperror.NotFound)
}
