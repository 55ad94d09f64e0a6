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
	orders, err := reward.ListOrders(ctx, db, state)
	if err != nil {
		return err
	}
	return writeTable(output, "ID\tCREATED (UTC)\tCOST\tREWARD\tE-MAIL", orders, func(order reward.Order) string {
		return fmt.Sprintf("%s\t%s\t%d\t%q\t%q", order.ID, order.CreatedAt.Format(time.DateTime), order.Cost, order.RewardTitle, order.Email)
	})
}
