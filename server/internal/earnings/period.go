package earnings

import (
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// Sri Lanka has no daylight saving time, so a fixed offset needs no time zone database.
var colombo = time.FixedZone("Asia/Colombo", int((5*time.Hour + 30*time.Minute).Seconds()))

// period is a calendar period in Colombo, as UTC times. endsAt is exclusive.
type period struct {
	startsAt    time.Time
	endsAt      time.Time
	bucketHours int
}

// GetDayStart returns the last midnight in Colombo at or before now, in Colombo's time zone.
func GetDayStart(now time.Time) time.Time {
	year, month, day := now.In(colombo).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, colombo)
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
