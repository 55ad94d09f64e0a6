package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/apitest"
)

func sendFromOrigin(t *testing.T, origin string) http.Header {
	t.Helper()
	guest := apitest.NewServer(t, apitest.Env{"ALLOWED_ORIGINS": "https://preview.treadle.test"}).NewClient()
	request := guest.NewRequest(http.MethodGet, "/me", nil)
	request.Header.Set("Origin", origin)
	return guest.Do(request).Header
}

func TestAnAllowedOriginCanReadTheRenewalAndRetryHeaders(t *testing.T) {
	t.Parallel()
	header := sendFromOrigin(t, "https://preview.treadle.test")

	assert.Equal(t, "https://preview.treadle.test", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "X-Renewed-Token,Retry-After", header.Get("Access-Control-Expose-Headers"))
}

func TestAnotherOriginCannotReadResponses(t *testing.T) {
	t.Parallel()

	assert.Empty(t, sendFromOrigin(t, "https://other.test").Get("Access-Control-Allow-Origin"))
}
