package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/apitest"
	"treadle/server/internal/database"
)

func TestADeadlockedTransactionIsRetried(t *testing.T) {
	server := apitest.NewServer(t)
	userIDs := []string{server.RegisterUser().User.ID, server.RegisterUser().User.ID}
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	attemptCounts := make([]int, 2)

	var group errgroup.Group
	for i := range userIDs {
		markFirstLock := sync.OnceFunc(firstLocks.Done)
		group.Go(func() error {
			return database.Transact(t.Context(), server.DB, func(tx *gorm.DB) error {
				attemptCounts[i]++
				_, err := account.LockUser(tx, userIDs[i])
				markFirstLock()
				firstLocks.Wait()
				if err == nil {
					_, err = account.LockUser(tx, userIDs[1-i])
				}
				return err
			})
		})
	}

	assert.NoError(t, group.Wait())
	assert.Greater(t, attemptCounts[0]+attemptCounts[1], 2)
}
