package reward

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/outbox"
)

// Each job is handled by the Service method of the same name. Its subject is a redemption ID.
const (
	SendReceiptJob        outbox.Kind = "send_redemption_receipt"
	SendOperatorNoticeJob outbox.Kind = "send_redemption_operator_notice"
	SendDecisionJob       outbox.Kind = "send_redemption_decision"
)

const (
	receiptFormat   = "You redeemed \"%s\" for %s.\n\nWe will e-mail you again when it has been handled. You can follow it under Rewards in Treadle.\n"
	fulfilledFormat = "Your reward \"%s\" has been fulfilled. Enjoy it!\n"
	rejectedFormat  = "We are sorry that we could not provide \"%s\".\n\nWe have returned %s to your balance.\n"

	operatorNoticeFormat = `A user redeemed "%[2]s" for %[3]s.

Find the user:  treadle admin redemptions list
Fulfil it:      treadle admin redemptions fulfil %[1]s
Reject it:      treadle admin redemptions reject %[1]s
`
)

// SendReceipt e-mails the user that the redemption was received.
func (s *Service) SendReceipt(ctx context.Context, redemptionID string) error {
	redemption, err := s.findRedemptionWithEmail(ctx, redemptionID)
	if err != nil {
		return err
	}
	return s.Mail.Send(redemption.Email, "We received your Treadle redemption", fmt.Sprintf(receiptFormat, redemption.RewardTitle, formatPoints(redemption.Cost)))
}

// SendOperatorNotice e-mails the operator that a redemption awaits a decision.
func (s *Service) SendOperatorNotice(ctx context.Context, redemptionID string) error {
	redemption, err := s.findRedemptionWithEmail(ctx, redemptionID)
	if err != nil {
		return err
	}
	text := fmt.Sprintf(operatorNoticeFormat, redemption.ID, redemption.RewardTitle, formatPoints(redemption.Cost))
	return s.Mail.Send(s.OperatorEmail, "A reward was redeemed", text)
}

// SendDecision e-mails the user that the redemption was fulfilled or rejected.
func (s *Service) SendDecision(ctx context.Context, redemptionID string) error {
	redemption, err := s.findRedemptionWithEmail(ctx, redemptionID)
	if err != nil {
		return err
	}
	if redemption.State == Rejected {
		return s.Mail.Send(redemption.Email, "Your Treadle points were returned", fmt.Sprintf(rejectedFormat, redemption.RewardTitle, formatPoints(redemption.Cost)))
	}
	return s.Mail.Send(redemption.Email, "Your Treadle reward has been fulfilled", fmt.Sprintf(fulfilledFormat, redemption.RewardTitle))
}

// scheduleNotices adds jobs that are deleted together with the redemption's user.
func scheduleNotices(tx *gorm.DB, redemption Redemption, kinds ...outbox.Kind) error {
	for _, kind := range kinds {
		if err := outbox.Add(tx, outbox.Job{Kind: kind, SubjectID: redemption.ID, UserID: &redemption.UserID}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) findRedemptionWithEmail(ctx context.Context, redemptionID string) (RedemptionWithEmail, error) {
	var redemption RedemptionWithEmail
	if err := selectRedemptionsWithEmail(s.DB.WithContext(ctx)).Take(&redemption, "redemptions.id = ?", redemptionID).Error; err != nil {
		return RedemptionWithEmail{}, fmt.Errorf("select redemption %s: %w", redemptionID, err)
	}
	return redemption, nil
}

func formatPoints(amount int) string {
	if amount == 1 {
		return "1 point"
	}
	return fmt.Sprintf("%d points", amount)
}
