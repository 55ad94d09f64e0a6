package api_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
	"treadle/server/internal/media"
	"treadle/server/internal/media/mediatest"
)

func runJobsUntilObjectIsDeleted(t *testing.T, server *apitest.Server, mediaURL string) {
	t.Helper()
	require.True(t, server.HasObject(mediaURL))
	server.StartWorker()
	apitest.WaitUntil(t, "the object is deleted", func() bool { return !server.HasObject(mediaURL) })
}

func TestARotatedPhotoWithGPSDataComesBackUprightAndWithoutMetadata(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mediaURL := uploadFile(server.RegisterUser(), mediatest.NewPhonePhoto(6))

	actual := downloadPhoto(server, mediaURL)

	header, err := jpeg.DecodeConfig(bytes.NewReader(actual.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{mediatest.Height, mediatest.Width}, []int{header.Width, header.Height})
	assert.NotContains(t, string(actual.Body), "Exif")
	assert.NotContains(t, string(actual.Body), mediatest.GPSMarker)
}

func TestAPhotoIsServedAsAJPEGThatOnlyTheClientCaches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := downloadPhoto(server, uploadFile(server.RegisterUser(), mediatest.NewOrientedPNG(1))).Header

	assert.Equal(t, "image/jpeg", actual.Get("Content-Type"))
	assert.Contains(t, actual.Get("Cache-Control"), "private")
}

func TestAMediaURLHasTheAddressThatTheClientUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Regexp(t, "^"+server.URL+"/media/[0-9a-f-]{36}$", uploadPhoto(server.RegisterUser()))
}

func TestAMediaURLHasThePublicURLWhenItIsSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"PUBLIC_URL": "https://treadle.test/api/"})

	assert.Regexp(t, "^https://treadle.test/api/media/[0-9a-f-]{36}$", *createPhotoPost(registerAuthor(server)).ImageURL)
}

func TestAFileThatIsNotAnImageIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	actual := sendUpload(user, []byte("%PDF-1.7")).RequireError(http.StatusUnsupportedMediaType, apperror.UnsupportedImage)

	assert.Contains(t, actual.Message, "JPEG, PNG or WebP")
}

func TestAnImageOfMoreThan50MegapixelsIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	actual := sendUpload(user, mediatest.NewPNGHeader(20_000, 20_000)).RequireError(http.StatusRequestEntityTooLarge, apperror.ImageTooLarge)

	assert.Contains(t, actual.Message, "50 megapixels")
}

func TestAFileOf10MegabytesIsAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	content := make([]byte, media.MaxFileBytes)
	copy(content, mediatest.NewPhonePhoto(1))

	sendUpload(user, content).RequireStatus(http.StatusCreated)
}

func TestAFileOver10MegabytesIsRefusedWithOrWithoutALength(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	for _, contentLength := range []int64{2 * media.MaxFileBytes, -1} {
		request := user.NewUploadRequest("file", make([]byte, 2*media.MaxFileBytes))
		request.ContentLength = contentLength
		// A recorder cannot lose the response to a connection reset, as a client still sending can.
		actual := httptest.NewRecorder()
		server.App.Handler.ServeHTTP(actual, request)

		assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Code)
		assert.Contains(t, actual.Body.String(), "10 MB")
	}
}

func TestAFormWithoutAFilePartIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	actual := user.Do(user.NewUploadRequest("photo", mediatest.NewPhonePhoto(1))).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	assert.Equal(t, new("file"), actual.Field)
}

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

func TestThePhotoOfADeletedPostIsUnavailableAtOnceAndDeletedByAJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPhotoPost(author)

	deletePost(author, post)

	downloadPhoto(server, *post.ImageURL).RequireError(http.StatusNotFound, apperror.NotFound)
	runJobsUntilObjectIsDeleted(t, server, *post.ImageURL)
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

func TestAReplacedAvatarIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	previousURL := setNewAvatar(user)

	expected := setNewAvatar(user)

	assert.Equal(t, &expected, apitest.Decode[contract.User](user.Send(http.MethodGet, "/me", nil), http.StatusOK).AvatarURL)
	runJobsUntilObjectIsDeleted(t, server, previousURL)
}

func TestTheEmptyStringRemovesTheAvatar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	avatarURL := setNewAvatar(user)

	actual := patchProfile(user, map[string]any{"avatarUrl": ""})

	assert.Nil(t, actual.AvatarURL)
	runJobsUntilObjectIsDeleted(t, server, avatarURL)
}

func TestSendingTheCurrentAvatarAgainKeepsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	avatarURL := setNewAvatar(user)

	patchProfile(user, map[string]any{"avatarUrl": avatarURL})

	downloadPhoto(server, avatarURL).RequireStatus(http.StatusOK)
}

func TestWithoutS3OnlyPhotosAreUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"S3_ENDPOINT": ""})
	author := registerAuthor(server)
	post := createPhotoPost(author)

	server.Services.S3Server.Close()

	sendUpload(author, mediatest.NewPhonePhoto(1)).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
	downloadPhoto(server, *post.ImageURL).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
	deletePost(author, post)
	deleteAccount(author)
}
