// Package admin implements the operator's commands. They need only MySQL: the worker sends the
// e-mails and live updates that they schedule.
package admin

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"treadle/server/internal/community"
	"treadle/server/internal/reward"
)

const usage = `usage: treadle admin COMMAND

  rewards list
  rewards add -title TEXT -cost N -stock N [-description TEXT] [-active=false]
  rewards edit ID [-title TEXT] [-description TEXT] [-cost N] [-stock N] [-active=true|false]
  redemptions list [-state pending|fulfilled|rejected]
  redemptions fulfil ID
  redemptions reject ID
  reports list
  reports keep POST_ID
  reports remove POST_ID`

// Command takes the arguments after its name, and writes its result to output.
type Command func(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error

var commands = map[string]Command{
	"rewards list":       listRewards,
	"rewards add":        addReward,
	"rewards edit":       editReward,
	"redemptions list":   listRedemptions,
	"redemptions fulfil": newDecisionCommand(reward.FulfilRedemption, "Fulfilled redemption"),
	"redemptions reject": newDecisionCommand(reward.RejectRedemption, "Rejected and refunded redemption"),
	"reports list":       listReportedPosts,
	"reports keep":       newDecisionCommand(community.KeepPost, "Kept post"),
	"reports remove":     newDecisionCommand(community.RemovePost, "Removed post"),
}

// FindCommand returns the command that args name and its arguments, or the usage as an error.
func FindCommand(args []string) (Command, []string, error) {
	nameLength := min(len(args), 2)
	command, isKnown := commands[strings.Join(args[:nameLength], " ")]
	if !isKnown {
		return nil, nil, errors.New(usage)
	}
	return command, args[nameLength:], nil
}

// newDecisionCommand returns a command that takes one ID.
func newDecisionCommand(decide func(ctx context.Context, db *gorm.DB, id string) error, confirmation string) Command {
	return func(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
		id, err := parseIDAndFlags(newFlagSet(), args)
		if err != nil {
			return err
		}
		if err := decide(ctx, db, id); err != nil {
			return err
		}
		_, err = fmt.Fprintln(output, confirmation, id)
		return err
	}
}

func newFlagSet() *flag.FlagSet {
	flags := flag.NewFlagSet("admin", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	return flags
}

func parseFlags(flags *flag.FlagSet, args []string) error {
	if err := flags.Parse(args); err != nil {
		return newUsageError(err.Error())
	}
	if flags.NArg() > 0 {
		return newUsageError(fmt.Sprintf("unexpected argument %q", flags.Arg(0)))
	}
	return nil
}

// parseIDAndFlags returns the first argument, which is a UUID, in its canonical form.
func parseIDAndFlags(flags *flag.FlagSet, args []string) (string, error) {
	if len(args) == 0 {
		return "", newUsageError("the ID is missing")
	}
	id, err := uuid.Parse(strings.TrimSpace(args[0]))
	if err != nil {
		return "", newUsageError(fmt.Sprintf("the ID %q is not a UUID", args[0]))
	}
	return id.String(), parseFlags(flags, args[1:])
}

func newUsageError(cause string) error {
	return fmt.Errorf("%s\n\n%s", cause, usage)
}

// writeTable aligns the tab-separated cells of header and of each formatted row. formatRow quotes
// free text with %q, so that it cannot add rows or send control sequences to the terminal.
func writeTable[Row any](output io.Writer, header string, rows []Row, formatRow func(Row) string) error {
	lines := []string{header}
	for _, row := range rows {
		lines = append(lines, formatRow(row))
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, err := fmt.Fprintln(table, strings.Join(lines, "\n"))
	return errors.Join(err, table.Flush())
}
