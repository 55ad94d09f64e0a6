package api_test

import (
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/dev/standin"
	"treadle/server/internal/account"
	"treadle/server/internal/apitest"
)

func TestSignInAndSyncWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"REDIS_URL": ""})
	server.Services.Redis.Close()

	user := signInAgain(server, server.RegisterUser())
	user.UploadWorkouts(newShortWorkout(1))

	assert.Equal(t, 5, user.GetBalance())
}

func TestAJobRecordedWithoutRedisRunsAfterRedisReturns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"REDIS_URL": ""})
	email := server.RegisterUser().User.Email
	server.Services.Redis.Close()
	server.StartWorker()
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)

	require.NoError(t, server.Services.Redis.Restart())
	server.WaitForJobs()

	assert.Len(t, server.ListMail(email), 1)
}

func TestAJobThatRedisLostIsEnqueuedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.RegisterUser().User.Email
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	// The row is marked as the relay marks it after an enqueue, but Redis holds no task.
	require.NoError(t, server.DB.Exec("UPDATE outbox_jobs SET enqueue_at = enqueue_at + INTERVAL 10 MINUTE").Error)
	server.StartWorker()

	server.AdvanceClock(10 * time.Minute)
	server.WaitForJobs()

	assert.Len(t, server.ListMail(email), 1)
}

func TestMailThatTheSMTPServerRefusesIsRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"SMTP_URL": ""})
	email := server.RegisterUser().User.Email
	var attemptCount atomic.Int32
	server.Services.Mailbox.OnReceive(func(standin.Message) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("mailbox unavailable")
		}
		return nil
	})
	server.StartWorker()

	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	server.WaitForJobs()

	assert.Len(t, server.ListMail(email), 1)
}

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
