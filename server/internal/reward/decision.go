package reward

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/points"
)

// RedemptionWithEmail is a redemption and its user's e-mail address.
type RedemptionWithEmail struct {
	Redemption
	Email string
}

// ListRedemptionsByState returns every user's redemptions in state, oldest first.
func ListRedemptionsByState(ctx context.Context, db *gorm.DB, state State) ([]RedemptionWithEmail, error) {
	var redemptions []RedemptionWithEmail
	if err := selectRedemptionsWithEmail(db.WithContext(ctx)).Where("state = ?", state).Order("sequence_number").Scan(&redemptions).Error; err != nil {
		return nil, fmt.Errorf("select %s redemptions: %w", state, err)
	}
	return redemptions, nil
}

// FulfilRedemption marks a pending redemption as fulfilled and notifies its user.
func FulfilRedemption(ctx context.Context, db *gorm.DB, redemptionID string) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		_, err := decideRedemption(tx, redemptionID, Fulfilled)
		return err
	})
}

// RejectRedemption restores the points and the stock of a pending redemption and notifies its user.
func RejectRedemption(ctx context.Context, db *gorm.DB, redemptionID string) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		redemption, err := decideRedemption(tx, redemptionID, Rejected)
		if err != nil {
			return err
		}
		refund := points.Entry{Amount: redemption.Cost, Reason: points.ReasonRefund, RefID: redemption.ID}
		if err := points.Record(tx, redemption.UserID, refund); err != nil {
			return err
		}
		return restoreStock(tx, redemption.RewardID)
	})
}

// RestorePendingStock returns the items of a locked user's pending redemptions to the catalogue,
// before the deletion of that user removes the redemptions.
func RestorePendingStock(tx *gorm.DB, userID string) error {
	var rewardIDs []string
	err := tx.Model(&Redemption{}).Where("user_id = ? AND state = ?", userID, Pending).Order("reward_id").Pluck("reward_id", &rewardIDs).Error
	if err != nil {
		return fmt.Errorf("select the pending redemptions of user %s: %w", userID, err)
	}
	for _, rewardID := range rewardIDs {
		if err := restoreStock(tx, rewardID); err != nil {
			return err
		}
	}
	return nil
}

func decideRedemption(tx *gorm.DB, redemptionID string, state State) (Redemption, error) {
	redemption, err := lockRedemption(tx, redemptionID)
	if err != nil {
		return Redemption{}, err
	}
	if redemption.State != Pending {
		return Redemption{}, fmt.Errorf("redemption %s is already %s", redemptionID, redemption.State)
	}
	if err := tx.Model(&redemption).Update("state", state).Error; err != nil {
		return Redemption{}, fmt.Errorf("update redemption %s: %w", redemptionID, err)
	}
	if err := scheduleNotices(tx, redemption, SendDecisionJob); err != nil {
		return Redemption{}, err
	}
	return redemption, events.AddToOutbox(tx, events.Event{Type: events.RedemptionsChanged, UserID: redemption.UserID})
}

// lockRedemption locks the redemption's user, then reads the redemption again under that lock.
func lockRedemption(tx *gorm.DB, redemptionID string) (Redemption, error) {
	errNotFound := fmt.Errorf("no redemption has the ID %s", redemptionID)
	redemption, err := database.FindByID[Redemption](tx, redemptionID, errNotFound)
	if err != nil {
		return Redemption{}, err
	}
	if _, err := account.LockUser(tx, redemption.UserID); err != nil {
		return Redemption{}, err
	}
	return database.FindByID[Redemption](tx, redemptionID, errNotFound)
}

func restoreStock(tx *gorm.DB, rewardID string) error {
	if err := addStock(tx, rewardID, +1); err != nil {
		return err
	}
	return events.AddToOutbox(tx, events.Event{Type: events.RewardsChanged})
}

func selectRedemptionsWithEmail(db *gorm.DB) *gorm.DB {
	return db.Table("redemptions").Select("redemptions.*, users.email").Joins("JOIN users ON users.id = redemptions.user_id")
}
