package api_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
	"treadle/server/internal/media"
	"treadle/server/internal/media/mediatest"
)

func TestARotatedPhotoIsServedUpright(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mediaURL := uploadFile(server.RegisterUser(), mediatest.NewPhonePhoto(6))

	actual, err := jpeg.DecodeConfig(bytes.NewReader(downloadPhoto(server, mediaURL).Body))

	require.NoError(t, err)
	assert.Equal(t, []int{mediatest.Height, mediatest.Width}, []int{actual.Width, actual.Height})
}

func TestAPhotoIsServedWithoutItsMetadata(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := downloadPhoto(server, uploadPhoto(server.RegisterUser()))

	actual.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(actual.Body), "Exif")
	assert.NotContains(t, string(actual.Body), mediatest.GPSMarker)
}

func TestAPNGIsServedAsAJPEG(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := downloadPhoto(server, uploadFile(server.RegisterUser(), mediatest.NewOrientedPNG(1)))

	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
}

func TestSharedCachesDoNotStoreAPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := downloadPhoto(server, uploadPhoto(server.RegisterUser()))

	assert.Contains(t, actual.Header.Get("Cache-Control"), "private")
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

func TestWithoutS3PhotosAreUnavailable(t *testing.T) {
	t.Parallel()
	server, s3Proxy := apitest.NewServerWithProxy(t, "S3_ENDPOINT")
	user := server.RegisterUser()
	mediaURL := uploadPhoto(user)

	s3Proxy.StartOutage()

	sendUpload(user, mediatest.NewPhonePhoto(1)).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
	downloadPhoto(server, mediaURL).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}

func TestWithoutS3APhotoPostAndItsAccountCanBeDeleted(t *testing.T) {
	t.Parallel()
	server, s3Proxy := apitest.NewServerWithProxy(t, "S3_ENDPOINT")
	author := registerAuthor(server)
	post := createPhotoPost(author)
	setNewAvatar(author)

	s3Proxy.StartOutage()

	author.Send(http.MethodDelete, "/posts/"+post.ID, nil).RequireStatus(http.StatusNoContent)
	sendAccountDeletion(author).RequireStatus(http.StatusNoContent)
}
