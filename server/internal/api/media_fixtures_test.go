package api_test

import (
	"net/http"
	"path"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/media/mediatest"
)

func sendUpload(user *apitest.Client, content []byte) apitest.Response {
	return user.Do(user.NewUploadRequest("file", content))
}

func uploadFile(user *apitest.Client, content []byte) string {
	return apitest.Decode[contract.Media](sendUpload(user, content), http.StatusCreated).URL
}

func uploadPhoto(user *apitest.Client) string {
	return uploadFile(user, mediatest.NewPhonePhoto(1))
}

// downloadPhoto sends no token, like an image view.
func downloadPhoto(server *apitest.Server, mediaURL string) apitest.Response {
	return server.NewClient().Send(http.MethodGet, "/media/"+path.Base(mediaURL), nil)
}

func setNewAvatar(user *apitest.Client) string {
	return *patchProfile(user, map[string]any{"avatarUrl": uploadPhoto(user)}).AvatarURL
}

func runJobsUntilObjectsAreDeleted(t *testing.T, server *apitest.Server, mediaURLs ...string) {
	t.Helper()
	for _, mediaURL := range mediaURLs {
		require.True(t, server.HasObject(mediaURL), "the object of %s does not exist before the jobs run", mediaURL)
	}
	server.StartWorker()
	apitest.WaitUntil(t, "the objects are deleted", func() bool { return !slices.ContainsFunc(mediaURLs, server.HasObject) })
}
