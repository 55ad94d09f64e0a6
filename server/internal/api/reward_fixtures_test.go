package api_test

import (
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

// addReward returns the ID of a new reward.
func addReward(server *apitest.Server, cost, stock int) string {
	output := server.RequireAdmin("rewards", "add", "-title", "Socks", "-cost", strconv.Itoa(cost), "-stock", strconv.Itoa(stock))
	return splitTable(output)[0][0]
}

// registerUserWithPoints takes a balance below 60, which earns no goal bonus.
func registerUserWithPoints(server *apitest.Server, balance int) *apitest.Client {
	user := server.RegisterUser()
	user.UploadWorkouts(apitest.NewWorkout(getMorning(1), time.Duration(balance)*time.Minute, 100))
	return user
}

func sendRedemption(user *apitest.Client, redemptionID, rewardID string) apitest.Response {
	return user.Send(http.MethodPost, "/redemptions", map[string]string{"id": redemptionID, "rewardId": rewardID})
}

func redeemReward(user *apitest.Client, rewardID string) contract.Redemption {
	return apitest.Decode[contract.RedemptionResult](sendRedemption(user, uuid.NewString(), rewardID), http.StatusCreated).Redemption
}

func listRewards(user *apitest.Client) []contract.Reward {
	return apitest.Decode[contract.RewardList](user.Send(http.MethodGet, "/rewards", nil), http.StatusOK).Rewards
}

func getRedemptionPage(user *apitest.Client, query string) contract.RedemptionPage {
	return apitest.Decode[contract.RedemptionPage](user.Send(http.MethodGet, "/redemptions?"+query, nil), http.StatusOK)
}

// splitTable returns the words of each row of a command's output, without the header.
func splitTable(output string) [][]string {
	var rows [][]string
	for line := range strings.Lines(output) {
		rows = append(rows, strings.Fields(line))
	}
	return rows[1:]
}
