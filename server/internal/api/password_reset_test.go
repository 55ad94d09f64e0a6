package api_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

const newPassword = "a different password"

var resetCodePattern = regexp.MustCompile(`\d{6}`)

type passwordReset struct {
	server *apitest.Server
	user   *apitest.Client
	code   string
}

// startPasswordReset registers a user, requests a reset and reads the code from the e-mail.
func startPasswordReset(t *testing.T) passwordReset {
	t.Helper()
	server := apitest.NewServer(t)
	server.StartWorker()
	user := server.RegisterUser()
	requestPasswordReset(server, user.User.Email).RequireStatus(http.StatusNoContent)
	server.WaitForJobs()
	messages := server.ListMail(user.User.Email)
	require.NotEmpty(t, messages)
	return passwordReset{server: server, user: user, code: resetCodePattern.FindString(messages[0].Text)}
}

func (r passwordReset) sendConfirmation(code, password string) apitest.Response {
	body := contract.PasswordResetConfirmation{Email: r.user.User.Email, Code: code, Password: password}
	return r.server.NewClient().Send(http.MethodPost, "/auth/password-reset/confirm", body)
}

func (r passwordReset) sendWrongCodes(attemptCount int) {
	for _, response := range apitest.SendConcurrently(attemptCount, func(int) apitest.Response { return r.sendConfirmation("wrong", newPassword) }) {
		response.RequireError(http.StatusForbidden, apperror.InvalidResetCode)
	}
}

func TestPasswordResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)

	sendCredentials(reset.server, "/auth/login", reset.user.User.Email, newPassword).RequireStatus(http.StatusOK)
	sendCredentials(reset.server, "/auth/login", reset.user.User.Email, apitest.Password).RequireStatus(http.StatusForbidden)
}

func TestPasswordResetLeavesOnlyItsOwnTokenValid(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)
	signedIn := reset.server.NewClient()

	signedIn.Token = apitest.Decode[contract.AuthSession](reset.sendConfirmation(reset.code, newPassword), http.StatusOK).Token

	signedIn.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
	reset.user.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusUnauthorized)
}

func TestAResetCodeIgnoresSpaces(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.sendConfirmation(" "+reset.code[:3]+" "+reset.code[3:], newPassword).RequireStatus(http.StatusOK)
}

func TestAResetCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)
	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)

	reset.sendConfirmation(reset.code, newPassword).RequireError(http.StatusForbidden, apperror.InvalidResetCode)
}

func TestAResetCodeExpiresAfter30Minutes(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.server.AdvanceClock(30 * time.Minute)

	reset.sendConfirmation(reset.code, newPassword).RequireError(http.StatusForbidden, apperror.InvalidResetCode)
}

func TestAResetCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.sendWrongCodes(4)

	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)
}

func TestAResetCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.sendWrongCodes(5)

	reset.sendConfirmation(reset.code, newPassword).RequireError(http.StatusForbidden, apperror.InvalidResetCode)
}

func TestANewResetCodeHasItsOwnAttemptsAndLifetime(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)
	reset.sendWrongCodes(5)
	reset.server.AdvanceClock(time.Hour)

	requestPasswordReset(reset.server, reset.user.User.Email).RequireStatus(http.StatusNoContent)
	reset.server.WaitForJobs()

	newCode := resetCodePattern.FindString(reset.server.ListMail(reset.user.User.Email)[0].Text)
	reset.sendConfirmation(newCode, newPassword).RequireStatus(http.StatusOK)
}

func TestAnInvalidNewPasswordDoesNotConsumeTheResetCode(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	reset.sendConfirmation(reset.code, "short").RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)
}

func TestAResetCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)

	for _, email := range []string{reset.server.RegisterUser().User.Email, "nobody@treadle.test"} {
		reset.user.User.Email = email

		reset.sendConfirmation(reset.code, newPassword).RequireError(http.StatusForbidden, apperror.InvalidResetCode)
	}
}
