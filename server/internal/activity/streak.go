package activity

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"treadle/server/internal/points"
)

const daysPerStreakBonus = 7

// streak is a maximal run of consecutive dates with the goal met. Storing the run as one row makes
// the cost of extending it independent of its length.
type streak struct {
	UserID    string
	FirstDate time.Time
	LastDate  time.Time
	// BonusCount is the number of streak entries in the ledger whose date is in the run. A bonus is
	// never revoked, so this is what stops a run that was shortened from being paid again.
	BonusCount int
}

func (s streak) countFullWeeks() int {
	dayCount := int(s.LastDate.Sub(s.FirstDate)/(24*time.Hour)) + 1
	return dayCount / daysPerStreakBonus
}

// updateStreaks applies the dates whose goal state changed, and returns the bonuses now due.
// goalChanges is sorted by date and not empty.
func updateStreaks(tx *gorm.DB, userID string, goalChanges []Day) ([]points.Entry, error) {
	stored, err := findStreaksAround(tx, userID, goalChanges[0].LocalDate, goalChanges[len(goalChanges)-1].LocalDate)
	if err != nil {
		return nil, err
	}
	paidRefs, err := findPaidRefs(tx, userID, points.ReasonStreak, goalChanges)
	if err != nil {
		return nil, err
	}
	streaks := slices.Clone(stored)
	// Splits come first, so that a date that is no longer met cannot complete a week.
	for _, day := range goalChanges {
		if !day.IsGoalMet {
			if streaks, err = splitStreak(tx, streaks, day.LocalDate); err != nil {
				return nil, err
			}
		}
	}
	var bonuses []points.Entry
	for _, day := range goalChanges {
		if day.IsGoalMet {
			ref := formatDate(day.LocalDate)
			var isBonusDue bool
			if streaks, isBonusDue = joinStreaks(streaks, day, slices.Contains(paidRefs, ref)); isBonusDue {
				bonuses = append(bonuses, points.Entry{Amount: points.StreakBonus, Reason: points.ReasonStreak, RefID: ref})
			}
		}
	}
	return bonuses, replaceStreaks(tx, userID, stored, streaks)
}

// joinStreaks merges day with the runs that end the day before and begin the day after. It reports
// whether that completes a week that is not paid yet. isPaid says that day already has a bonus.
func joinStreaks(streaks []streak, day Day, isPaid bool) ([]streak, bool) {
	joined := streak{UserID: day.UserID, FirstDate: day.LocalDate, LastDate: day.LocalDate}
	previousWeekCount := 0
	var others []streak
	for _, neighbor := range streaks {
		switch {
		case neighbor.LastDate.Equal(day.LocalDate.AddDate(0, 0, -1)):
			joined.FirstDate = neighbor.FirstDate
		case neighbor.FirstDate.Equal(day.LocalDate.AddDate(0, 0, 1)):
			joined.LastDate = neighbor.LastDate
		default:
			others = append(others, neighbor)
			continue
		}
		joined.BonusCount += neighbor.BonusCount
		previousWeekCount += neighbor.countFullWeeks()
	}
	isBonusDue := !isPaid && joined.countFullWeeks() > max(previousWeekCount, joined.BonusCount)
	if isPaid || isBonusDue {
		joined.BonusCount++
	}
	return append(others, joined), isBonusDue
}

// splitStreak replaces the run that contains date with its parts before and after date.
func splitStreak(tx *gorm.DB, streaks []streak, date time.Time) ([]streak, error) {
	index := slices.IndexFunc(streaks, func(s streak) bool { return !date.Before(s.FirstDate) && !date.After(s.LastDate) })
	if index < 0 {
		return nil, fmt.Errorf("no streak contains the met date %s", formatDate(date))
	}
	before, after := streaks[index], streaks[index]
	before.LastDate, after.FirstDate = date.AddDate(0, 0, -1), date.AddDate(0, 0, 1)
	streaks = slices.Delete(streaks, index, index+1)
	for _, part := range []streak{before, after} {
		if part.LastDate.Before(part.FirstDate) {
			continue
		}
		bonusCount, err := points.CountRefsBetween(tx, part.UserID, points.ReasonStreak, formatDate(part.FirstDate), formatDate(part.LastDate))
		if err != nil {
			return nil, err
		}
		part.BonusCount = bonusCount
		streaks = append(streaks, part)
	}
	return streaks, nil
}

// findStreaksAround returns every run that contains or adjoins a date from firstDate to lastDate.
func findStreaksAround(tx *gorm.DB, userID string, firstDate, lastDate time.Time) ([]streak, error) {
	var streaks []streak
	err := tx.Raw(`(SELECT * FROM streaks WHERE user_id = ? AND last_date BETWEEN ? AND ?)
		UNION ALL (SELECT * FROM streaks WHERE user_id = ? AND last_date > ? ORDER BY last_date LIMIT 1)`,
		userID, firstDate.AddDate(0, 0, -1), lastDate, userID, lastDate).Scan(&streaks).Error
	if err != nil {
		return nil, fmt.Errorf("select streaks: %w", err)
	}
	return streaks, nil
}

// replaceStreaks writes the difference between the stored and the updated runs.
func replaceStreaks(tx *gorm.DB, userID string, stored, updated []streak) error {
	var obsoleteLastDates []time.Time
	for _, run := range stored {
		if !slices.Contains(updated, run) {
			obsoleteLastDates = append(obsoleteLastDates, run.LastDate)
		}
	}
	if len(obsoleteLastDates) > 0 {
		if err := tx.Delete(&streak{}, "user_id = ? AND last_date IN ?", userID, obsoleteLastDates).Error; err != nil {
			return fmt.Errorf("delete streaks: %w", err)
		}
	}
	added := slices.DeleteFunc(updated, func(run streak) bool { return slices.Contains(stored, run) })
	if len(added) > 0 {
		if err := tx.Create(&added).Error; err != nil {
			return fmt.Errorf("insert streaks: %w", err)
		}
	}
	return nil
}
