package admin

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/reward"
)

func listRedemptions(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	flags := newFlagSet()
	stateName := flags.String("state", string(reward.Pending), "")
	if err := parseFlags(flags, args); err != nil {
		return err
	}
	state := reward.State(strings.ToLower(*stateName))
	if !slices.Contains([]reward.State{reward.Pending, reward.Fulfilled, reward.Rejected}, state) {
		return newUsageError(fmt.Sprintf("-state %q is not pending, fulfilled or rejected", *stateName))
	}
	redemptions, err := reward.ListRedemptionsByState(ctx, db, state)
	if err != nil {
		return err
	}
	return writeTable(output, "ID\tCREATED (UTC)\tCOST\tREWARD\tE-MAIL", redemptions, func(redemption reward.RedemptionWithEmail) string {
		return fmt.Sprintf("%s\t%s\t%d\t%q\t%q", redemption.ID, redemption.CreatedAt.Format(time.DateTime), redemption.Cost, redemption.RewardTitle, redemption.Email)
	})
}
