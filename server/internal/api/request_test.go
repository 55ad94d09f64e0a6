package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestAMalformedRequestIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	user, id := registerAuthor(apitest.NewServer(t)), uuid.NewString()
	valid, err := json.Marshal(contract.WorkoutBatch{Workouts: []contract.WorkoutUpload{newShortWorkout(1)}})
	require.NoError(t, err)
	cases := []struct{ method, path, body, expectedCause string }{
		{http.MethodPost, "/auth/login", `{"email": `, "unexpected EOF"},
		{http.MethodPost, "/auth/login", `{email}`, "invalid character"},
		{http.MethodPost, "/auth/login", ``, "required"},
		{http.MethodPost, "/auth/login", `null`, "nullable"},
		{http.MethodPost, "/auth/register", `{"email": "ada@treadle.test"}`, "password"},
		{http.MethodPost, "/auth/register", `{"email": 1, "password": "12345678"}`, "email"},
		{http.MethodDelete, "/account", ``, "required"},
		{http.MethodPost, "/workouts/batch", `[]`, "object"},
		{http.MethodPost, "/workouts/batch", strings.Replace(string(valid), `"steps":500`, `"steps":1e30`, 1), "steps"},
		{http.MethodDelete, "/workouts/1", ``, "id"},
		{http.MethodGet, "/workouts?cursor=x", ``, "cursor"},
		{http.MethodGet, "/workouts?cursor=-1", ``, "cursor"},
		{http.MethodGet, "/workouts?limit=501", ``, "limit"},
		{http.MethodGet, "/points?cursor=99999999999999999999", ``, "cursor"},
		{http.MethodGet, "/points?limit=0", ``, "limit"},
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

func TestABodyThatIsNotJSONIsRefused(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).NewClient()
	request := guest.NewRequest(http.MethodPost, "/auth/login", strings.NewReader("email=ada"))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	assert.Contains(t, guest.Do(request).RequireError(http.StatusBadRequest, apperror.InvalidRequest).Message, "Content-Type")
}

func TestABodyOverOneMegabyteIsRefusedWithOrWithoutALength(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	body := strings.Repeat(" ", 1<<20) + "{}"
	for _, path := range []string{"/auth/login", "/workouts/batch"} {
		for _, contentLength := range []int64{int64(len(body)), -1} {
			request := user.NewRequest(http.MethodPost, path, strings.NewReader(body))
			request.ContentLength = contentLength
			// A recorder avoids the connection reset that can follow a response to an unread body.
			recorder := httptest.NewRecorder()

			server.App.Handler.ServeHTTP(recorder, request)

			assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, recorder.Code)
			assert.Contains(t, strings.ToLower(recorder.Body.String()), "too large", "%s with length %d", path, contentLength)
		}
	}
}

func TestAnUnknownPathHasAnErrorBody(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).NewClient()

	guest.Send(http.MethodGet, "/unknown", nil).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestAnUnsupportedMethodHasAnErrorBody(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).NewClient()

	guest.Send(http.MethodPut, "/me", nil).RequireError(http.StatusMethodNotAllowed, apperror.MethodNotAllowed)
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

func TestTheListsOfANewUserAreEmptyArrays(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	for _, path := range []string{"/posts", "/blocks", "/leaderboard", "/rewards", "/redemptions"} {
		assert.Contains(t, string(user.Send(http.MethodGet, path, nil).Body), `":[]`, path)
	}
}
