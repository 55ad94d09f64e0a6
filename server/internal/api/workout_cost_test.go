package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/apitest"
)

// countRowReads returns the number of rows that MySQL reads during operation. It limits the pool to
// one connection, because the counters belong to a session.
func countRowReads(t *testing.T, server *apitest.Server, operation func()) int {
	t.Helper()
	pool, err := server.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	pool.SetConnMaxLifetime(0)
	readCounter := func() int {
		var counters []struct{ Value int }
		require.NoError(t, server.DB.Raw("SHOW SESSION STATUS LIKE 'Handler_read%'").Scan(&counters).Error)
		total := 0
		for _, counter := range counters {
			total += counter.Value
		}
		return total
	}
	before := readCounter()
	operation()
	return readCounter() - before
}

func TestRequestsDoNotReadTheWholeHistoryOrStreak(t *testing.T) {
	t.Parallel()
	// 139 weeks less one day, ending the day before day 1, which therefore earns a streak bonus.
	const historyDayCount = 139*7 - 1
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	for batch := range slices.Chunk(newGoalWorkouts(1-historyDayCount, 0), 100) {
		user.UploadWorkouts(batch...)
	}
	// A reused database continues its AUTO_INCREMENT values, so the cursor cannot be a constant.
	var oldPointsCursor string
	require.NoError(t, server.DB.Raw("SELECT MIN(id) + 100 FROM points_entries").Scan(&oldPointsCursor).Error)
	operations := []struct {
		name string
		run  func()
	}{
		{"upload that earns a streak bonus", func() { user.UploadWorkouts(newEveningGoalWorkout(1)) }},
		{"upload that spans the history", func() { user.UploadWorkouts(newEveningGoalWorkout(-900), newEveningGoalWorkout(2)) }},
		{"deletion", func() { deleteWorkout(user, user.UploadWorkouts(newShortWorkout(3))[0].ID) }},
		{"download", func() { listChanges(user, "cursor=500&limit=20") }},
		{"first points page", func() { getPointsPage(user, "") }},
		{"old points page", func() { getPointsPage(user, "cursor="+oldPointsCursor) }},
	}
	for _, operation := range operations {
		assert.Less(t, countRowReads(t, server, operation.run), 100, operation.name)
	}
}
