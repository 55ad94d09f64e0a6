package database

import (
	"cmp"
	"fmt"
	"math"
	"strconv"

	"treadle/server/internal/apperror"
)

// ParseCursor decodes a cursor made by FormatCursor. The empty cursor is 0.
func ParseCursor(cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	position, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil || position < 0 {
		return 0, apperror.NewInvalidField("cursor", fmt.Sprintf("cursor %q was not issued by this server", cursor))
	}
	return position, nil
}

// ParseDescendingCursor returns the exclusive upper bound of a page in descending order. The first
// page's bound is math.MaxInt64.
func ParseDescendingCursor(cursor string) (int64, error) {
	position, err := ParseCursor(cursor)
	return cmp.Or(position, math.MaxInt64), err
}

// FormatCursor encodes a position in an ordered list.
func FormatCursor(position int64) string {
	return strconv.FormatInt(position, 10)
}

// TrimPage takes the result of a query for limit+1 rows. It returns the first limit rows and the
// cursor of the next page, which is empty on the last page.
func TrimPage[Row any](rows []Row, limit int, getPosition func(Row) int64) ([]Row, string) {
	if len(rows) <= limit {
		return rows, ""
	}
	return rows[:limit], FormatCursor(getPosition(rows[limit-1]))
}
