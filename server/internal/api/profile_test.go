package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestAProfileUpdateReachesASecondPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	updated := patchProfile(user, map[string]any{
		"displayName": "Ada", "weightKg": 79.832257, "strideCm": 65.5, "units": "mi", "goalSteps": 8000,
		"goalMinutes": 45, "leaderboardOptIn": true, "communityRulesAccepted": true,
	})

	expected := contract.User{
		ID: user.User.ID, Email: user.User.Email, CreatedAt: user.User.CreatedAt, UpdatedAt: updated.UpdatedAt,
		DisplayName: "Ada", WeightKg: 79.832257, StrideCm: 65.5, Units: contract.UnitsMi, GoalSteps: 8000,
		GoalMinutes: 45, LeaderboardOptIn: true, CommunityRulesAccepted: true,
	}
	assert.Equal(t, expected, getProfile(signInAgain(server, user)))
}

func TestAProfileUpdateKeepsTheAbsentFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	patchProfile(user, map[string]any{"displayName": "Ada"})

	assert.Equal(t, "Ada", patchProfile(user, map[string]any{"goalSteps": 8000}).DisplayName)
}

func TestAProfileUpdateStoresEmptyAndFalseValues(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	patchProfile(user, map[string]any{"displayName": "Ada", "leaderboardOptIn": true})

	patchProfile(user, map[string]any{"displayName": "", "leaderboardOptIn": false})

	actual := getProfile(user)
	assert.Empty(t, actual.DisplayName)
	assert.False(t, actual.LeaderboardOptIn)
}

func TestAProfileUpdateAdvancesUpdatedAt(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	actual := patchProfile(user, map[string]any{"goalSteps": 8000})

	assert.True(t, actual.UpdatedAt.After(actual.CreatedAt))
}

func TestADisplayNameIsTrimmedToOneLine(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	assert.Equal(t, "Ada King", patchProfile(user, map[string]any{"displayName": " Ada \n King "}).DisplayName)
}

func TestControlCharactersAreRemovedFromADisplayName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	assert.Equal(t, "Ada King", patchProfile(user, map[string]any{"displayName": "A\x00da\tKing \u202e"}).DisplayName)
}

func TestADisplayNameHolds40Emoji(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	name := strings.Repeat("🚶", 40)

	assert.Equal(t, name, patchProfile(user, map[string]any{"displayName": name}).DisplayName)
}

func TestAProfileUpdateNamesTheFieldThatIsOutOfRange(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	invalidValues := map[string][]any{
		"displayName": {strings.Repeat("🚶", 41), nil},
		"weightKg":    {19.9, 300.1, "70"},
		"strideCm":    {29.9, 150.1},
		"units":       {"yd"},
		"goalSteps":   {999, 100001, 6000.5},
		"goalMinutes": {9, 721},
	}
	for field, values := range invalidValues {
		for _, value := range values {
			response := user.Send(http.MethodPatch, "/me", map[string]any{field: value})

			response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
			assert.Contains(t, string(response.Body), field)
		}
	}
}
