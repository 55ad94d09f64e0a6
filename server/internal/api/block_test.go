package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func listBlockedUsers(user *apitest.Client) []contract.BlockedUser {
	return apitest.Decode[contract.BlockedUserList](user.Send(http.MethodGet, "/blocks", nil), http.StatusOK).Users
}

func unblockUser(user, blocked *apitest.Client) {
	user.Send(http.MethodDelete, "/blocks/"+blocked.User.ID, nil).RequireStatus(http.StatusNoContent)
}

func TestABlockHidesTheAuthorOnlyFromTheBlockingUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := registerAuthor(server), server.RegisterUser()
	createPost(author, "Hello")

	blockUser(reader, author)

	assert.Empty(t, listPosts(reader))
	assert.Len(t, listPosts(server.RegisterUser()), 1)
}

func TestBlockingTwiceListsTheUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, blocked := server.RegisterUser(), server.RegisterUser()

	blockUser(user, blocked)
	blockUser(user, blocked)

	assert.Equal(t, []contract.BlockedUser{{ID: blocked.User.ID, DisplayName: "Walker"}}, listBlockedUsers(user))
}

func TestUnblockingShowsTheAuthorAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := registerAuthor(server), server.RegisterUser()
	createPost(author, "Hello")
	blockUser(reader, author)

	unblockUser(reader, author)

	assert.Len(t, listPosts(reader), 1)
}

func TestCannotSeeOrRemoveTheBlockOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, blocked, other := server.RegisterUser(), server.RegisterUser(), server.RegisterUser()
	blockUser(user, blocked)

	unblockUser(other, blocked)
	unblockUser(blocked, user)

	assert.Len(t, listBlockedUsers(user), 1)
	assert.Empty(t, listBlockedUsers(blocked))
}

func TestCannotBlockOneself(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	user.Send(http.MethodPut, "/blocks/"+user.User.ID, nil).RequireError(http.StatusForbidden, apperror.Forbidden)
}
