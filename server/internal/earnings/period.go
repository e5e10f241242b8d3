package earnings

import (
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock"
)

// The bounds of the date parameter keep a period's times within RFC 3339.
const (
	minYear = 2000
	maxYear = 2999
)

// period is a calendar period in Colombo, as UTC times. endsAt is exclusive.
type period struct {
	startsAt    time.Time
	endsAt      time.Time
	bucketHours int
}

// GetDayStart returns the last midnight in Colombo at or before now, in Colombo's time zone.
func GetDayStart(now time.Time) time.Time {
	return clock.GetDateStart(now.In(clock.Colombo))
}

// parsePeriod returns the period that contains params.Date, or now without one.
func parsePeriod(params api.GetEarningsParams, now time.Time) (period, error) {
	if params.Date == nil {
		return getPeriod(params.Range, now)
	}
	if year := params.Date.Year(); year < minYear || year > maxYear {
		return period{}, apperror.NewForField(api.ErrorCodeInvalidValue, "date", "date must be in the years %d to %d", minYear, maxYear)
	}
	return getPeriod(params.Range, clock.GetDateStart(params.Date.Time))
}

func getPeriod(earningsRange api.EarningsRange, now time.Time) (period, error) {
	today := GetDayStart(now)
	switch earningsRange {
	case api.EarningsRangeToday:
		return period{startsAt: today.UTC(), endsAt: today.AddDate(0, 0, 1).UTC(), bucketHours: 1}, nil
	case api.EarningsRangeWeek:
		daysSinceMonday := (int(today.Weekday()) + 6) % 7
		monday := today.AddDate(0, 0, -daysSinceMonday)
		return period{startsAt: monday.UTC(), endsAt: monday.AddDate(0, 0, 7).UTC(), bucketHours: 24}, nil
	case api.EarningsRangeMonth:
		firstDay := today.AddDate(0, 0, 1-today.Day())
		return period{startsAt: firstDay.UTC(), endsAt: firstDay.AddDate(0, 1, 0).UTC(), bucketHours: 24}, nil
	default:
		return period{}, apperror.NewForField(api.ErrorCodeInvalidValue, "range", "range must be today, week or month")
	}
}
