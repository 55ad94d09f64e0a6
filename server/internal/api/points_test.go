package api_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/points"
)

func TestANewUserHasNoPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RegisterUser().UploadWorkouts(newShortWorkout(1))

	assert.Equal(t, contract.PointsPage{Entries: []contract.PointsEntry{}}, getPointsPage(server.RegisterUser(), ""))
}

func TestThePointsHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()
	short, long := newShortWorkout(1), newEveningGoalWorkout(2)
	user.UploadWorkouts(short)
	user.UploadWorkouts(long)

	firstPage := getPointsPage(user, "limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := getPointsPage(user, "limit=1&cursor="+*firstPage.NextCursor)

	var actual []string
	for _, entry := range append(firstPage.Entries, lastPage.Entries...) {
		actual = append(actual, fmt.Sprintf("%s %s %d", entry.Reason, entry.RefID, entry.Amount))
	}
	assert.Equal(t, []string{"goal 2024-04-02 20", "workout " + long.ID + " 30", "workout " + short.ID + " 5"}, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestTheLedgerRefusesToMakeABalanceNegative(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	user.UploadWorkouts(newShortWorkout(1))

	err := points.Record(server.DB, user.User.ID, points.Entry{Amount: -6, Reason: points.ReasonRedeem, RefID: uuid.NewString()})

	require.ErrorIs(t, err, points.ErrNotEnoughPoints)
	assert.Equal(t, 5, user.GetBalance())
}
