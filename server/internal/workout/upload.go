package workout

import (
	"fmt"
	"strings"
	"time"

	"treadle/server/internal/apperror"
	"treadle/server/internal/validation"
)

const (
	maxSpeedKmh       = 25
	maxStepsPerMinute = 300
	maxFutureOffset   = 24 * time.Hour
	minStartYear      = 2000
	// The range of UTC offsets in use.
	minUTCOffset = -12 * time.Hour
	maxUTCOffset = 14 * time.Hour
)

// Upload is an unvalidated workout. It has the fields of contract.WorkoutUpload, in the same order.
type Upload struct {
	AvgSpeedKmh     *float64  `json:"avgSpeedKmh" validate:"omitnil,min=0,max=25"`
	Calories        float64   `json:"calories" validate:"min=0,max=50000"`
	DeviceID        string    `json:"deviceId" validate:"max=100"`
	DeviceName      string    `json:"deviceName" validate:"max=255"`
	DistanceM       float64   `json:"distanceM" validate:"min=0"`
	DurationSec     int       `json:"durationSec" validate:"min=60,max=43200"`
	EndedAt         string    `json:"endedAt"`
	GoalMinutes     int       `json:"goalMinutes" validate:"min=10,max=720"`
	GoalSteps       int       `json:"goalSteps" validate:"min=1000,max=100000"`
	ID              string    `json:"id" validate:"uuid_rfc4122"`
	Intensity       *int      `json:"intensity" validate:"omitnil,min=1,max=10"`
	IsPartial       bool      `json:"isPartial"`
	LocalDate       string    `json:"localDate"`
	Mode            string    `json:"mode" validate:"oneof=manual auto pet flow tone beat burn"`
	SpeedSamplesKmh []float64 `json:"speedSamplesKmh" validate:"max=60,dive,min=0,max=25"`
	StartedAt       string    `json:"startedAt"`
	Steps           int       `json:"steps" validate:"min=0"`
	Type            string    `json:"type" validate:"oneof=pad vibration"`
}

// parse returns the workout that u describes, or an InvalidRequest error that names the field.
func (u Upload) parse(now time.Time) (Workout, error) {
	if err := validation.CheckStruct(u); err != nil {
		return Workout{}, err
	}
	workout := Workout{
		ID:              strings.ToLower(u.ID),
		DeviceID:        u.DeviceID,
		DeviceName:      u.DeviceName,
		Type:            u.Type,
		Mode:            u.Mode,
		DurationSec:     u.DurationSec,
		Steps:           u.Steps,
		DistanceM:       u.DistanceM,
		Calories:        u.Calories,
		AvgSpeedKmh:     u.AvgSpeedKmh,
		Intensity:       u.Intensity,
		SpeedSamplesKmh: u.SpeedSamplesKmh,
		GoalSteps:       u.GoalSteps,
		GoalMinutes:     u.GoalMinutes,
		IsPartial:       u.IsPartial,
	}
	var err error
	if workout.StartedAt, err = parseTime("startedAt", time.RFC3339, u.StartedAt); err != nil {
		return Workout{}, err
	}
	if workout.EndedAt, err = parseTime("endedAt", time.RFC3339, u.EndedAt); err != nil {
		return Workout{}, err
	}
	if workout.LocalDate, err = parseTime("localDate", time.DateOnly, u.LocalDate); err != nil {
		return Workout{}, err
	}
	return workout, checkPlausibility(workout, now)
}

func parseTime(field, layout, value string) (time.Time, error) {
	parsed, err := time.Parse(layout, value)
	if err != nil {
		return time.Time{}, apperror.NewInvalidField(field, fmt.Sprintf("%s must have the format %s", field, layout))
	}
	return parsed.UTC().Truncate(time.Millisecond), nil
}

func checkPlausibility(w Workout, now time.Time) error {
	const day = 24 * time.Hour
	earliestDate := w.StartedAt.Add(minUTCOffset).Truncate(day)
	latestDate := w.StartedAt.Add(maxUTCOffset).Truncate(day)
	switch {
	case w.StartedAt.Year() < minStartYear:
		return apperror.NewInvalidField("startedAt", fmt.Sprintf("startedAt must not be before the year %d", minStartYear))
	case w.EndedAt.Before(w.StartedAt):
		return apperror.NewInvalidField("endedAt", "endedAt must not be before startedAt")
	case w.EndedAt.After(now.Add(maxFutureOffset)):
		return apperror.NewInvalidField("endedAt", "endedAt must be at most 24 hours in the future")
	case w.LocalDate.Before(earliestDate) || w.LocalDate.After(latestDate):
		return apperror.NewInvalidField("localDate", "localDate must be the date of startedAt in some time zone")
	case w.Steps > maxStepsPerMinute*w.DurationSec/60:
		return apperror.NewInvalidField("steps", fmt.Sprintf("steps must be at most %d a minute", maxStepsPerMinute))
	case w.DistanceM > float64(maxSpeedKmh*1000*w.DurationSec)/3600:
		return apperror.NewInvalidField("distanceM", fmt.Sprintf("distanceM must correspond to at most %d km/h", maxSpeedKmh))
	}
	return nil
}
