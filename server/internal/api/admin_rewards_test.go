package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestTheCatalogueListsActiveRewardsCheapestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expensiveID, cheapID := addReward(server, 90, 1), addReward(server, 10, 0)
	server.RequireAdmin("rewards", "add", "-title", "Draft", "-cost", "1", "-stock", "1", "-active=false")

	expected := []contract.Reward{
		{ID: cheapID, Title: "Socks", Cost: 10, Stock: 0, Active: true},
		{ID: expensiveID, Title: "Socks", Cost: 90, Stock: 1, Active: true},
	}
	assert.Equal(t, expected, listRewards(server.RegisterUser()))
}

func TestTheOperatorAlsoSeesInactiveRewards(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rewardID := addReward(server, 10, 2)
	server.RequireAdmin("rewards", "edit", rewardID, "-active=false")

	assert.Equal(t, [][]string{{rewardID, "10", "2", "false", `"Socks"`, `""`}}, splitTable(server.RequireAdmin("rewards", "list")))
}

func TestEditingARewardChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rewardID := addReward(server, 10, 2)

	server.RequireAdmin("rewards", "edit", rewardID, "-description", " Wool ", "-stock", "0", "-cost", "050")

	expected := contract.Reward{ID: rewardID, Title: "Socks", Description: "Wool", Cost: 50, Stock: 0, Active: true}
	assert.Equal(t, []contract.Reward{expected}, listRewards(server.RegisterUser()))
}

func TestAnInvalidAdminCommandNamesItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rewardID, unknownID := addReward(server, 10, 2), uuid.NewString()
	expectedCauses := map[string]string{
		"":                                        "usage: treadle admin",
		"rewards delete":                          "usage: treadle admin",
		"rewards add -title Socks -cost 5":        "-stock is required",
		"rewards add -title= -cost 5 -stock 1":    "title must not be empty",
		"rewards add -title A -cost 0 -stock 1":   "cost must be at least 1",
		"rewards add -title A -cost x -stock 1":   `invalid value "x" for flag -cost: expected a whole number`,
		"rewards add -title Wool socks -cost 5":   `unexpected argument "socks"`,
		"rewards edit " + rewardID:                "at least one flag is required",
		"rewards edit " + rewardID + " -stock -1": "stock must be at least 0",
		"rewards edit " + unknownID + " -cost 1":  "no reward has the ID " + unknownID,
		"redemptions list -state done":            `-state "done"`,
		"redemptions fulfil":                      "the ID is missing",
		"redemptions reject 12":                   `"12" is not a UUID`,
		"redemptions reject " + unknownID:         "no redemption has the ID " + unknownID,
		"reports keep " + unknownID:               "no post has the ID " + unknownID,
	}
	for command, expectedCause := range expectedCauses {
		_, err := server.RunAdmin(strings.Fields(command)...)

		assert.ErrorContains(t, err, expectedCause, command)
	}
}
