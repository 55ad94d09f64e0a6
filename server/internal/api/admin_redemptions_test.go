package api_test

import (
	"fmt"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestRedemptionsAreListedByStateWithTheUsersAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID := registerUserWithPoints(server, 10), addReward(server, 5, 2)
	fulfilled, pending := redeemReward(user, rewardID), redeemReward(user, rewardID)
	server.RequireAdmin("redemptions", "fulfil", fulfilled.ID)

	expected := [][]string{{pending.ID, "2025-01-15", "12:00:00", "5", `"Socks"`, strconv.Quote(user.User.Email)}}
	assert.Equal(t, expected, splitTable(server.RequireAdmin("redemptions", "list")))
	assert.Contains(t, server.RequireAdmin("redemptions", "list", "-state", "Fulfilled"), fulfilled.ID)
}

func TestAFulfilledRedemptionKeepsItsPointsSpent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)

	server.RequireAdmin("redemptions", "fulfil", redeemReward(user, addReward(server, 4, 1)).ID)

	assert.Equal(t, contract.RedemptionStateFulfilled, getRedemptionPage(user, "").Redemptions[0].State)
	assert.Equal(t, 6, user.GetBalance())
}

func TestARejectedRedemptionRestoresTheStockAndThePointsThatWerePaid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID := registerUserWithPoints(server, 10), addReward(server, 4, 1)
	redemption := redeemReward(user, rewardID)
	server.RequireAdmin("rewards", "edit", rewardID, "-cost", "900")

	server.RequireAdmin("redemptions", "reject", redemption.ID)

	assert.Equal(t, contract.RedemptionStateRejected, getRedemptionPage(user, "").Redemptions[0].State)
	assert.Equal(t, 10, user.GetBalance())
	assert.Equal(t, 1, listRewards(user)[0].Stock)
}

func TestConcurrentRejectionsRefundOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)
	redemption := redeemReward(user, addReward(server, 4, 1))

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			if _, err := server.RunAdmin("redemptions", "reject", redemption.ID); err != nil {
				assert.ErrorContains(t, err, "is already rejected")
			}
		})
	}
	group.Wait()

	assert.Equal(t, 10, user.GetBalance())
	assert.Equal(t, 1, listRewards(user)[0].Stock)
}

func TestAFulfilledRedemptionCannotBeRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	redemption := redeemReward(registerUserWithPoints(server, 10), addReward(server, 4, 1))
	server.RequireAdmin("redemptions", "fulfil", redemption.ID)

	_, err := server.RunAdmin("redemptions", "reject", redemption.ID)

	assert.ErrorContains(t, err, "is already fulfilled")
}

func TestTheUserIsNotifiedOfTheDecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartWorker()
	for decision, expectedText := range map[string]string{"fulfil": `"Socks" has been fulfilled`, "reject": "returned 1 point to"} {
		user := registerUserWithPoints(server, 10)

		server.RequireAdmin("redemptions", decision, redeemReward(user, addReward(server, 1, 1)).ID)
		server.WaitForJobs()

		assert.Contains(t, fmt.Sprint(server.ListMail(user.User.Email)), expectedText)
	}
}
