package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/apitest"
)

func TestSignInSyncAndRedemptionWorkWithoutS3AndSMTP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"S3_ENDPOINT": "", "SMTP_URL": ""})
	server.Services.S3Server.Close()
	server.Services.Mailbox.Close()

	user := signInAgain(server, server.RegisterUser())
	user.UploadWorkouts(newShortWorkout(1))
	redeemReward(user, addReward(server, 2, 1))

	assert.Equal(t, 3, user.GetBalance())
}
