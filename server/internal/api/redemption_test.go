package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestARedemptionSpendsPointsAndStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID, redemptionID := registerUserWithPoints(server, 50), addReward(server, 50, 2), uuid.NewString()

	actual := apitest.Decode[contract.RedemptionResult](sendRedemption(user, redemptionID, rewardID), http.StatusCreated)

	expected := contract.Redemption{ID: redemptionID, RewardID: rewardID, RewardTitle: "Socks", Cost: 50, State: "pending", CreatedAt: actual.Redemption.CreatedAt}
	assert.Equal(t, contract.RedemptionResult{Redemption: expected, Balance: 0}, actual)
	assert.Equal(t, -50, sumPoints(user, contract.PointsReasonRedeem))
	assert.Equal(t, 1, listRewards(user)[0].Stock)
}

func TestThirtyPointsAreNotEnoughForARewardThatCosts50(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 30)

	actual := sendRedemption(user, uuid.NewString(), addReward(server, 50, 1)).RequireError(http.StatusConflict, apperror.NotEnoughPoints)

	assert.Equal(t, "Not enough points", actual.Message)
	assert.Equal(t, 1, listRewards(user)[0].Stock)
}

func TestARewardOutOfStockIsRefusedAndCostsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 30)

	actual := sendRedemption(user, uuid.NewString(), addReward(server, 5, 0)).RequireError(http.StatusConflict, apperror.OutOfStock)

	assert.Equal(t, "Out of stock", actual.Message)
	assert.Equal(t, 30, user.GetBalance())
}

func TestARewardWhoseCostDiffersFromTheConfirmedOneIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 30)
	body := map[string]any{"id": uuid.NewString(), "rewardId": addReward(server, 20, 1), "expectedCost": 5}

	actual := user.Send(http.MethodPost, "/redemptions", body).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	assert.Contains(t, actual.Message, "20 points")
	assert.Equal(t, 30, user.GetBalance())
}

func TestARetryReturnsItsRedemptionAfterTheCostChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID := registerUserWithPoints(server, 30), addReward(server, 5, 2)
	body := map[string]any{"id": uuid.NewString(), "rewardId": rewardID, "expectedCost": 5}
	expected := apitest.Decode[contract.RedemptionResult](user.Send(http.MethodPost, "/redemptions", body), http.StatusCreated)
	server.RequireAdmin("rewards", "edit", rewardID, "-cost", "20")

	actual := apitest.Decode[contract.RedemptionResult](user.Send(http.MethodPost, "/redemptions", body), http.StatusCreated)

	assert.Equal(t, expected, actual)
}

func TestAnInactiveOrUnknownRewardCannotBeRedeemed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, inactiveID := registerUserWithPoints(server, 30), addReward(server, 5, 1)
	server.RequireAdmin("rewards", "edit", inactiveID, "-active=false")

	for _, rewardID := range []string{inactiveID, uuid.NewString()} {
		sendRedemption(user, uuid.NewString(), rewardID).RequireError(http.StatusNotFound, apperror.NotFound)
	}
}

func TestConcurrentRetriesOfTheLastItemAllSucceedAndSpendOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID, redemptionID := registerUserWithPoints(server, 30), addReward(server, 20, 1), uuid.NewString()

	responses := apitest.SendConcurrently(20, func(int) apitest.Response { return sendRedemption(user, redemptionID, rewardID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, apitest.CountStatuses(responses))
	assert.Equal(t, 10, user.GetBalance())
}

func TestFiftyConcurrentRedemptionsOfTheLastItemGiveOneSuccess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rewardID := addReward(server, 10, 1)
	users := make([]*apitest.Client, 50)
	for i := range users {
		users[i] = registerUserWithPoints(server, 10)
	}

	responses := apitest.SendConcurrently(50, func(i int) apitest.Response { return sendRedemption(users[i], uuid.NewString(), rewardID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 49}, apitest.CountStatuses(responses))
	assert.Zero(t, listRewards(users[0])[0].Stock)
	for i, user := range users {
		assert.Equal(t, map[int]int{http.StatusCreated: 0, http.StatusConflict: 10}[responses[i].Status], user.GetBalance())
	}
}

func TestConcurrentRedemptionsByOneUserNeverOverspend(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardIDs := registerUserWithPoints(server, 35), []string{addReward(server, 10, 50), addReward(server, 10, 50)}

	responses := apitest.SendConcurrently(50, func(i int) apitest.Response { return sendRedemption(user, uuid.NewString(), rewardIDs[i%2]) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 47}, apitest.CountStatuses(responses))
	assert.Equal(t, 5, user.GetBalance())
}

func TestCannotReuseTheRedemptionIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rewardID, other := addReward(server, 5, 2), registerUserWithPoints(server, 10)
	redemption := redeemReward(registerUserWithPoints(server, 10), rewardID)

	sendRedemption(other, redemption.ID, rewardID).RequireError(http.StatusConflict, apperror.IDConflict)

	assert.Equal(t, 10, other.GetBalance())
}

func TestCannotReuseARedemptionIDForAnotherReward(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)
	redemption := redeemReward(user, addReward(server, 5, 1))

	sendRedemption(user, redemption.ID, addReward(server, 5, 1)).RequireError(http.StatusConflict, apperror.IDConflict)
}

func TestAUserPagesThroughOnlyTheirOwnRedemptionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID := registerUserWithPoints(server, 10), addReward(server, 1, 10)
	first, second, third := redeemReward(user, rewardID), redeemReward(user, rewardID), redeemReward(user, rewardID)
	redeemReward(registerUserWithPoints(server, 10), rewardID)

	firstPage := getRedemptionPage(user, "limit=2")
	lastPage := getRedemptionPage(user, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []contract.Redemption{third, second}, firstPage.Redemptions)
	assert.Equal(t, contract.RedemptionPage{Redemptions: []contract.Redemption{first}}, lastPage)
}

func TestARedemptionSucceedsWithoutRedis(t *testing.T) {
	t.Parallel()
	server, redisProxy := apitest.NewServerWithProxy(t, "REDIS_URL")
	user, rewardID := registerUserWithPoints(server, 10), addReward(server, 5, 1)

	redisProxy.StartOutage()

	sendRedemption(user, uuid.NewString(), rewardID).RequireStatus(http.StatusCreated)
}

func TestARedemptionSendsItsUserAReceipt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartWorker()
	user := registerUserWithPoints(server, 10)

	redeemReward(user, addReward(server, 5, 1))
	server.WaitForJobs()

	actual := server.ListMail(user.User.Email)
	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Text, `"Socks" for 5 points`)
}

func TestARedemptionSendsTheOperatorANotice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartWorker()

	redemption := redeemReward(registerUserWithPoints(server, 10), addReward(server, 5, 1))
	server.WaitForJobs()

	actual := server.ListOperatorMail()
	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Text, "treadle admin redemptions fulfil "+redemption.ID)
}
