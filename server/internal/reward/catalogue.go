// Package reward keeps the catalogue and the redemptions.
// A transaction locks the user's row first and the reward's row second.
package reward

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/validation"
)

// Reward is an item of the catalogue. The `json` tags name the fields in validation errors.
type Reward struct {
	ID          string
	Title       string `json:"title" validate:"required,max=100"`
	Description string `json:"description" validate:"max=500"`
	Cost        int    `json:"cost" validate:"min=1,max=1000000"`
	Stock       int    `json:"stock" validate:"min=0,max=1000000000"`
	// IsActive offers the reward to users. A reward is never deleted, because redemptions refer to it.
	IsActive bool
}

// ListRewards returns the whole catalogue, cheapest first.
func ListRewards(ctx context.Context, db *gorm.DB) ([]Reward, error) {
	var rewards []Reward
	if err := db.WithContext(ctx).Order("cost, title, id").Find(&rewards).Error; err != nil {
		return nil, fmt.Errorf("select rewards: %w", err)
	}
	return rewards, nil
}

// ListActiveRewards returns the rewards that users are offered, cheapest first.
func ListActiveRewards(ctx context.Context, db *gorm.DB) ([]Reward, error) {
	return ListRewards(ctx, db.Where("is_active"))
}

// AddReward stores reward under a new ID and returns it. It returns InvalidRequest.
func AddReward(ctx context.Context, db *gorm.DB, reward Reward) (Reward, error) {
	reward.ID = uuid.NewString()
	err := database.Transact(ctx, db, func(tx *gorm.DB) error { return saveReward(tx, &reward) })
	return reward, err
}

// EditReward applies edit to a reward while its row is locked, so that a concurrent redemption's
// stock change is not overwritten. It returns the changed reward.
func EditReward(ctx context.Context, db *gorm.DB, rewardID string, edit func(*Reward)) (Reward, error) {
	var reward Reward
	err := database.Transact(ctx, db, func(tx *gorm.DB) (err error) {
		if reward, err = database.LockByID[Reward](tx, rewardID, fmt.Errorf("no reward has the ID %s", rewardID)); err != nil {
			return err
		}
		edit(&reward)
		return saveReward(tx, &reward)
	})
	return reward, err
}

func saveReward(tx *gorm.DB, reward *Reward) error {
	reward.Title = strings.Join(strings.Fields(reward.Title), " ")
	reward.Description = strings.TrimSpace(reward.Description)
	if err := validation.CheckStruct(reward); err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(reward).Error; err != nil {
		return fmt.Errorf("store reward %s: %w", reward.ID, err)
	}
	return events.AddToOutbox(tx, events.Event{Type: events.RewardsChanged})
}

func addStock(tx *gorm.DB, rewardID string, delta int) error {
	if err := tx.Exec("UPDATE rewards SET stock = stock + ? WHERE id = ?", delta, rewardID).Error; err != nil {
		return fmt.Errorf("update the stock of reward %s: %w", rewardID, err)
	}
	return nil
}
