package admin

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"treadle/server/internal/reward"
)

// rewardEdits holds one assignment for each flag that was given, by flag name.
type rewardEdits map[string]func(*reward.Reward)

func listRewards(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	if err := parseFlags(newFlagSet(), args); err != nil {
		return err
	}
	rewards, err := reward.ListRewards(ctx, db)
	if err != nil {
		return err
	}
	return writeRewards(output, rewards...)
}

func addReward(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	edits := rewardEdits{}
	if err := parseFlags(edits.defineFlags(), args); err != nil {
		return err
	}
	for _, name := range []string{"title", "cost", "stock"} {
		if edits[name] == nil {
			return newUsageError(fmt.Sprintf("-%s is required", name))
		}
	}
	item := reward.Reward{IsActive: true}
	edits.applyTo(&item)
	item, err := reward.AddReward(ctx, db, item)
	if err != nil {
		return err
	}
	return writeRewards(output, item)
}

func editReward(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	edits := rewardEdits{}
	rewardID, err := parseIDAndFlags(edits.defineFlags(), args)
	if err != nil {
		return err
	}
	if len(edits) == 0 {
		return newUsageError("at least one flag is required")
	}
	item, err := reward.EditReward(ctx, db, rewardID, edits.applyTo)
	if err != nil {
		return err
	}
	return writeRewards(output, item)
}

// defineFlags returns flags that add to e as they are parsed.
func (e rewardEdits) defineFlags() *flag.FlagSet {
	flags := newFlagSet()
	flags.Func("title", "", func(value string) error {
		e["title"] = func(item *reward.Reward) { item.Title = value }
		return nil
	})
	flags.Func("description", "", func(value string) error {
		e["description"] = func(item *reward.Reward) { item.Description = value }
		return nil
	})
	flags.Func("cost", "", func(value string) error {
		cost, err := parseWholeNumber(value)
		e["cost"] = func(item *reward.Reward) { item.Cost = cost }
		return err
	})
	flags.Func("stock", "", func(value string) error {
		stock, err := parseWholeNumber(value)
		e["stock"] = func(item *reward.Reward) { item.Stock = stock }
		return err
	})
	flags.BoolFunc("active", "", func(value string) error {
		isActive, err := strconv.ParseBool(value)
		e["active"] = func(item *reward.Reward) { item.IsActive = isActive }
		return err
	})
	return flags
}

// parseWholeNumber reads decimal digits. flag.Int would read 050 as octal.
func parseWholeNumber(text string) (int, error) {
	number, err := strconv.Atoi(strings.TrimSpace(text))
	if err != nil {
		return 0, errors.New("expected a whole number without separators, such as 1500")
	}
	return number, nil
}

func (e rewardEdits) applyTo(item *reward.Reward) {
	for _, edit := range e {
		edit(item)
	}
}

func writeRewards(output io.Writer, rewards ...reward.Reward) error {
	return writeTable(output, "ID\tCOST\tSTOCK\tACTIVE\tTITLE\tDESCRIPTION", rewards, func(item reward.Reward) string {
		return fmt.Sprintf("%s\t%d\t%d\t%t\t%q\t%q", item.ID, item.Cost, item.Stock, item.IsActive, item.Title, item.Description)
	})
}
