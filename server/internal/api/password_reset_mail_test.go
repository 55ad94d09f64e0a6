package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/account"
	"treadle/server/internal/apitest"
)

func TestAResetRequestReplacesAnUnsentOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.RegisterUser().User.Email
	for range 3 {
		requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	}

	server.StartWorker()
	server.WaitForJobs()

	assert.Len(t, server.ListMail(email), 1)
}

func TestAResetRequestOlderThan30MinutesSendsNoMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.RegisterUser().User.Email
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)

	server.AdvanceClock(31 * time.Minute)
	server.StartWorker()
	server.WaitForJobs()

	assert.Empty(t, server.ListMail(email))
}

func TestACompletedResetCancelsAnUnsentResetMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	require.NoError(t, server.App.Worker.Handlers[account.SendResetCodeJob](t.Context(), user.User.ID))
	reset := passwordReset{server: server, user: user, code: resetCodePattern.FindString(server.ListMail(user.User.Email)[0].Text)}
	requestPasswordReset(server, user.User.Email).RequireStatus(http.StatusNoContent)

	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)

	assert.Zero(t, server.CountRows("outbox_jobs"))
}

func TestMailIsSentFromANonASCIIDisplayName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"MAIL_FROM": "Tréadle <no-reply@treadle.test>"})
	user := server.RegisterUser().User

	require.NoError(t, server.App.Worker.Handlers[account.SendResetCodeJob](t.Context(), user.ID))

	assert.Len(t, server.ListMail(user.Email), 1)
}

func TestAResetRequestForAnUnknownAddressSucceedsAndSchedulesNoMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requestPasswordReset(server, "nobody@treadle.test").RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountRows("outbox_jobs"))
}
