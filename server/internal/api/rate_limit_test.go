package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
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

func TestSignInIsRateLimitedByEmailAddressWithRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, productionRateLimits)
	for range 10 {
		sendCredentials(server, "/auth/login", "ada@treadle.test", "wrong password").RequireStatus(http.StatusForbidden)
	}

	response := sendCredentials(server, "/auth/login", "ADA@treadle.test", "wrong password")

	response.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	assert.Regexp(t, `^[1-9]\d*$`, response.Header.Get("Retry-After"))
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

	batch := contract.WorkoutBatch{Workouts: []contract.WorkoutUpload{workout}}
	user.Send(http.MethodPost, "/workouts/batch", batch).RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	server.RegisterUser().Send(http.MethodPost, "/workouts/batch", batch).RequireStatus(http.StatusOK)
}
