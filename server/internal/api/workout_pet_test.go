package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/apitest"
)

func TestAPetWorkoutAddsNoStepsToTheLeaderboard(t *testing.T) {
	t.Parallel()
	user := registerWalker(apitest.NewServer(t), "Ada", 5000)
	petWorkout := newShortWorkout(2)
	petWorkout.Mode = "pet"

	user.UploadWorkouts(petWorkout)

	assert.Equal(t, 5000, getAprilLeaderboard(user).MySteps)
}
