package geo

import "akuhire/server/api"

const maxAccuracyM = 100

// IsAccurate reports whether a ping can stand for its driver's position. The app has the same rule.
// A receiver without a position can report 0,0.
func IsAccurate(ping api.Ping) bool {
	return (ping.Lat != 0 || ping.Lng != 0) && (ping.AccuracyM == nil || *ping.AccuracyM <= maxAccuracyM)
}
