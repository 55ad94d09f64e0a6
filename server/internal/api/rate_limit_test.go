package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

var productionRateLimits = apitest.Env{"RATE_LIMIT_FACTOR": "1"}

// countAllowedLogins makes 31 sign-in attempts, one more than an IP address is allowed, each for a
// different e-mail address and with a different X-Forwarded-For header.
func countAllowedLogins(server *apitest.Server) int {
	guest := server.NewClient()
	allowedCount := 0
	for i := range 31 {
		request := guest.NewRequest(http.MethodPost, "/auth/login", strings.NewReader(fmt.Sprintf(`{"email": "%d@treadle.test", "password": ""}`, i)))
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("203.0.113.%d", i))
		if guest.Do(request).Status != http.StatusTooManyRequests {
			allowedCount++
		}
	}
	return allowedCount
}

// exceedLoginLimit returns the response to the 11th sign-in attempt for one e-mail address.
func exceedLoginLimit(t *testing.T) apitest.Response {
	t.Helper()
	server := apitest.NewServer(t, productionRateLimits)
	for range 10 {
		sendCredentials(server, "/auth/login", "ada@treadle.test", "wrong password").RequireStatus(http.StatusForbidden)
	}
	return sendCredentials(server, "/auth/login", "ADA@treadle.test", "wrong password")
}

func TestSignInIsRateLimitedByEmailAddress(t *testing.T) {
	t.Parallel()

	exceedLoginLimit(t).RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestARateLimitedResponseHasRetryAfterInSeconds(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^[1-9]\d*$`, exceedLoginLimit(t).Header.Get("Retry-After"))
}

func TestResetRequestsAreRateLimitedByEmailAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	for range 5 {
		requestPasswordReset(server, "ada@treadle.test").RequireStatus(http.StatusNoContent)
	}

	requestPasswordReset(server, "ada@treadle.test").RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestRegistrationIsRateLimitedByIPAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	for range 20 {
		server.RegisterUser()
	}

	sendCredentials(server, "/auth/register", "ada@treadle.test", apitest.Password).RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestForwardedForIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)

	assert.Equal(t, 30, countAllowedLogins(server))
}

func TestForwardedForIdentifiesClientsBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits, apitest.Env{"TRUSTED_PROXIES": "127.0.0.0/8"})

	assert.Equal(t, 31, countAllowedLogins(server))
}

func TestWorkoutUploadsAreRateLimitedByUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	user := server.RegisterUser()
	// An invalid workout counts as a request and needs no transaction.
	workout := apitest.NewWorkout(getMorning(1), 0, 0)
	for range 600 {
		user.UploadWorkouts(workout)
	}

	user.SendWorkouts(workout).RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	server.RegisterUser().SendWorkouts(workout).RequireStatus(http.StatusOK)
}

func TestPostsReportsAndUploadsAreRateLimitedByUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	user, other := server.RegisterUser(), server.RegisterUser()
	allowedCounts := map[string]int{"/posts": 20, "/posts/" + uuid.NewString() + "/report": 20, "/media": 30}

	for path, allowedCount := range allowedCounts {
		responses := apitest.SendConcurrently(allowedCount+1, func(int) apitest.Response { return user.Send(http.MethodPost, path, nil) })

		assert.Equal(t, 1, apitest.CountStatuses(responses)[http.StatusTooManyRequests], path)
		assert.NotEqual(t, http.StatusTooManyRequests, other.Send(http.MethodPost, path, nil).Status, path)
	}
}
