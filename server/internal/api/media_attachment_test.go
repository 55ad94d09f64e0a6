package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestCannotAttachTheUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mediaURL, other := uploadPhoto(server.RegisterUser()), registerAuthor(server)

	sendPhotoPost(other, mediaURL).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
	other.Send(http.MethodPatch, "/me", map[string]any{"avatarUrl": mediaURL}).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	assert.Empty(t, listPosts(other))
}

func TestCannotAttachOneUploadTwice(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))

	actual := sendPhotoPost(author, setNewAvatar(author)).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	assert.Equal(t, new("imageUrl"), actual.Field)
}

func TestThePhotoOfADeletedPostIsUnavailableBeforeAnyJobRuns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPhotoPost(author)

	deletePost(author, post)

	downloadPhoto(server, *post.ImageURL).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestTheObjectOfADeletedPostIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPhotoPost(author)

	deletePost(author, post)

	runJobsUntilObjectsAreDeleted(t, server, *post.ImageURL)
}

func TestOnlyAnUploadThatWasNeverUsedIsDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	unusedURL, postURL, avatarURL := uploadPhoto(author), *createPhotoPost(author).ImageURL, setNewAvatar(author)

	server.AdvanceClock(oneDay)
	server.StartWorker()
	server.WaitForJobs()

	assert.False(t, server.HasObject(unusedURL))
	downloadPhoto(server, postURL).RequireStatus(http.StatusOK)
	downloadPhoto(server, avatarURL).RequireStatus(http.StatusOK)
}

func TestAnUploadCanBeUsedWithinADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	mediaURL := uploadPhoto(author)
	server.AdvanceClock(23 * time.Hour)
	requestPasswordReset(server, author.User.Email).RequireStatus(http.StatusNoContent)
	server.StartWorker()
	apitest.WaitUntil(t, "the worker has run a later job", func() bool { return len(server.ListMail(author.User.Email)) > 0 })

	sendPhotoPost(author, mediaURL).RequireStatus(http.StatusCreated)
}

func TestANewAvatarReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	setNewAvatar(user)

	expected := setNewAvatar(user)

	assert.Equal(t, &expected, getProfile(user).AvatarURL)
}

func TestAReplacedAvatarIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	previousURL := setNewAvatar(user)

	setNewAvatar(user)

	runJobsUntilObjectsAreDeleted(t, server, previousURL)
}

func TestTheEmptyStringRemovesTheAvatar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	avatarURL := setNewAvatar(user)

	actual := patchProfile(user, map[string]any{"avatarUrl": ""})

	assert.Nil(t, actual.AvatarURL)
	runJobsUntilObjectsAreDeleted(t, server, avatarURL)
}

func TestSendingTheCurrentAvatarAgainKeepsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	avatarURL := setNewAvatar(user)

	patchProfile(user, map[string]any{"avatarUrl": avatarURL})

	downloadPhoto(server, avatarURL).RequireStatus(http.StatusOK)
}
