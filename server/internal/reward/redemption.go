package reward

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/mail"
	"treadle/server/internal/points"
)

// State is the stage of a redemption.
type State string

// An operator moves a redemption from Pending to one of the final states.
const (
	Pending   State = "pending"
	Fulfilled State = "fulfilled"
	Rejected  State = "rejected"
)

var (
	errRewardNotFound       = apperror.New(apperror.NotFound, "This reward is no longer available.")
	errOutOfStock           = apperror.New(apperror.OutOfStock, "Out of stock")
	errRedemptionIDConflict = &apperror.Error{Code: apperror.IDConflict, Field: "id", Message: "id belongs to a different redemption"}
)

// Service implements the users' redemption operations and the notices.
type Service struct {
	DB            *gorm.DB
	Events        *events.Publisher
	Mail          *mail.Sender
	OperatorEmail string
}

// Redemption is one purchase. It keeps the title and cost that the reward had at the time.
type Redemption struct {
	SequenceNumber int64 `gorm:"primaryKey"`
	ID             string
	UserID         string
	RewardID       string
	RewardTitle    string
	Cost           int
	State          State
	CreatedAt      time.Time
}

// NewRedemption is a request to redeem. The client generates its ID.
type NewRedemption struct {
	ID       string
	RewardID string
	// ExpectedCost is the cost that the user confirmed. Nil accepts any cost.
	ExpectedCost *int
}

// Redeem spends the user's points on one item, and returns the redemption and the remaining balance.
// Repeating an ID spends nothing. It returns NotFound, InvalidRequest, NotEnoughPoints, OutOfStock
// or IDConflict.
func (s *Service) Redeem(ctx context.Context, userID string, input NewRedemption) (redemption Redemption, balance int, err error) {
	var isNew bool
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if _, err = account.LockUser(tx, userID); err != nil {
			return err
		}
		redemption, err = database.FindByID[Redemption](tx, input.ID, gorm.ErrRecordNotFound)
		if isNew = errors.Is(err, gorm.ErrRecordNotFound); isNew {
			redemption, err = insertRedemption(tx, userID, input)
		}
		if err != nil {
			return err
		}
		if redemption.UserID != userID || redemption.RewardID != input.RewardID {
			return errRedemptionIDConflict
		}
		balance, err = points.GetBalance(tx, userID)
		return err
	})
	if err != nil {
		return Redemption{}, 0, err
	}
	if isNew {
		s.Events.Publish(ctx, events.Event{Type: events.RedemptionsChanged, UserID: userID})
		s.Events.Publish(ctx, events.Event{Type: events.RewardsChanged})
	}
	return redemption, balance, nil
}

// ListRedemptions returns up to limit of the user's redemptions after cursor, newest first, and the
// next page's cursor.
func (s *Service) ListRedemptions(ctx context.Context, userID, cursor string, limit int) ([]Redemption, string, error) {
	upperBound, err := database.ParseDescendingCursor(cursor)
	if err != nil {
		return nil, "", err
	}
	var redemptions []Redemption
	err = s.DB.WithContext(ctx).Raw(`SELECT * FROM redemptions FORCE INDEX (redemptions_user)
		WHERE user_id = ? AND sequence_number < ? ORDER BY sequence_number DESC LIMIT ?`,
		userID, upperBound, limit+1).Scan(&redemptions).Error
	if err != nil {
		return nil, "", fmt.Errorf("select redemptions: %w", err)
	}
	redemptions, nextCursor := database.TrimPage(redemptions, limit, func(row Redemption) int64 { return row.SequenceNumber })
	return redemptions, nextCursor, nil
}

func insertRedemption(tx *gorm.DB, userID string, input NewRedemption) (Redemption, error) {
	reward, err := database.LockByID[Reward](tx, input.RewardID, errRewardNotFound)
	if err != nil {
		return Redemption{}, err
	}
	if !reward.IsActive {
		return Redemption{}, errRewardNotFound
	}
	if input.ExpectedCost != nil && *input.ExpectedCost != reward.Cost {
		return Redemption{}, apperror.NewInvalidField("expectedCost", "The cost has changed to "+formatPoints(reward.Cost)+". Nothing was spent.")
	}
	if err := points.Record(tx, userID, points.Entry{Amount: -reward.Cost, Reason: points.ReasonRedeem, RefID: input.ID}); err != nil {
		return Redemption{}, err
	}
	if reward.Stock == 0 {
		return Redemption{}, errOutOfStock
	}
	if err := addStock(tx, reward.ID, -1); err != nil {
		return Redemption{}, err
	}
	redemption := Redemption{ID: input.ID, UserID: userID, RewardID: reward.ID, RewardTitle: reward.Title, Cost: reward.Cost, State: Pending}
	isInserted, err := database.InsertIfAbsent(tx, &redemption)
	if err != nil {
		return Redemption{}, err
	}
	if !isInserted {
		return Redemption{}, errRedemptionIDConflict
	}
	return redemption, scheduleNotices(tx, redemption, SendReceiptJob, SendOperatorNoticeJob)
}
