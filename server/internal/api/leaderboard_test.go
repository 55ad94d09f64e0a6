package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

// registerWalker returns a user on the leaderboard who walked steps on 1 April 2024.
func registerWalker(server *apitest.Server, name string, steps int) *apitest.Client {
	user := server.RegisterUser()
	patchProfile(user, map[string]any{"displayName": name, "leaderboardOptIn": true})
	user.UploadWorkouts(apitest.NewWorkout(getMorning(1), time.Hour, steps))
	return user
}

// getAprilLeaderboard returns the week of 1 to 7 April 2024.
func getAprilLeaderboard(user *apitest.Client) contract.Leaderboard {
	return apitest.Decode[contract.Leaderboard](user.Send(http.MethodGet, "/leaderboard?date=2024-04-07", nil), http.StatusOK)
}

func TestTheLeaderboardRanksUsersByTheStepsOfMondayToSunday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, bea := registerWalker(server, "Ada", 5000), registerWalker(server, "Bea", 4000)
	bea.UploadWorkouts(newGoalWorkouts(7, 8)...)

	expected := []contract.LeaderboardEntry{
		{Rank: 1, UserID: bea.User.ID, DisplayName: "Bea", Steps: 10_000},
		{Rank: 2, UserID: ada.User.ID, DisplayName: "Ada", Steps: 5000},
	}
	assert.Equal(t, expected, getAprilLeaderboard(ada).Entries)
}

func TestTheLeaderboardDefaultsToTheCurrentWeek(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	actual := apitest.Decode[contract.Leaderboard](user.Send(http.MethodGet, "/leaderboard", nil), http.StatusOK)

	assert.Equal(t, "2025-01-13", actual.WeekStart.String())
}

func TestAUserWhoHasNotOptedInIsNotListedButSeesTheirOwnSteps(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newShortWorkout(1))

	actual := getAprilLeaderboard(user)

	assert.Empty(t, actual.Entries)
	assert.Equal(t, 500, actual.MySteps)
}

func TestOptingInListsTheStepsWalkedBefore(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	user.UploadWorkouts(newShortWorkout(1))

	patchProfile(user, map[string]any{"leaderboardOptIn": true})

	assert.Equal(t, []contract.LeaderboardEntry{{Rank: 1, UserID: user.User.ID, DisplayName: "Walker", Steps: 500}}, getAprilLeaderboard(user).Entries)
}

func TestOptingOutRemovesTheUserAlsoAfterLaterWorkouts(t *testing.T) {
	t.Parallel()
	user := registerWalker(apitest.NewServer(t), "Ada", 5000)

	patchProfile(user, map[string]any{"leaderboardOptIn": false})
	user.UploadWorkouts(newShortWorkout(2))

	assert.Empty(t, getAprilLeaderboard(user).Entries)
}

func TestAUserWithoutStepsIsNotListed(t *testing.T) {
	t.Parallel()
	user := registerWalker(apitest.NewServer(t), "Ada", 0)

	assert.Empty(t, getAprilLeaderboard(user).Entries)
}

func TestTheLeaderboardEndsAtRank50(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	lastUser := registerWalker(server, "Last", 1)
	for range 50 {
		registerWalker(server, "Tied", 2)
	}

	actual := getAprilLeaderboard(lastUser)

	require.Len(t, actual.Entries, 50)
	assert.Equal(t, "Tied", actual.Entries[49].DisplayName)
	assert.Equal(t, 1, actual.MySteps)
}

func TestABlockedUserKeepsTheirRankWithoutNameOrAvatar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocked, user := registerWalker(server, "Rude name", 5000), server.RegisterUser()
	setNewAvatar(blocked)

	blockUser(user, blocked)

	assert.Equal(t, []contract.LeaderboardEntry{{Rank: 1, UserID: blocked.User.ID, DisplayName: "Walker", Steps: 5000}}, getAprilLeaderboard(user).Entries)
}
