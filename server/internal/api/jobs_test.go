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
	"treadle/server/internal/apitest"
)

func TestSignInAndSyncWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	server, redisProxy := apitest.NewServerWithProxy(t, "REDIS_URL")
	redisProxy.StartOutage()

	user := signInAgain(server, server.RegisterUser())
	user.UploadWorkouts(newShortWorkout(1))

	assert.Equal(t, 5, user.GetBalance())
}

func TestAJobRecordedWithoutRedisRunsAfterRedisReturns(t *testing.T) {
	t.Parallel()
	server, redisProxy := apitest.NewServerWithProxy(t, "REDIS_URL")
	email := server.RegisterUser().User.Email
	redisProxy.StartOutage()
	server.StartWorker()
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)

	redisProxy.EndOutage()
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
