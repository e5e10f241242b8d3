package clock

import "time"

// Colombo is Sri Lanka's time zone. It has no daylight saving time, so a fixed offset needs no time
// zone database.
var Colombo = time.FixedZone("Asia/Colombo", int((5*time.Hour + 30*time.Minute).Seconds()))

// GetDateStart returns the midnight in Colombo that starts the calendar date of date.
func GetDateStart(date time.Time) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Colombo)
}
