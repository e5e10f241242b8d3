// Package clock lets tests control the current time.
package clock

import "time"

// Clock supplies the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at the millisecond precision of the app's timestamps.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
