// Package events defines how services notify drivers of committed changes.
package events

import "github.com/google/uuid"

// Name identifies an event. The description in api/openapi.yaml lists the payload of each.
type Name string

// The events that the server sends to the app.
const (
	RequestNew         Name = "request:new"
	RequestClosed      Name = "request:closed"
	OpenRequestsUpdate Name = "open-requests:update"
	BidUpdate          Name = "bid:update"
	TripUpdate         Name = "trip:update"
	DriverUpdate       Name = "driver:update"
	SettingsUpdate     Name = "settings:update"
	RoadClosuresUpdate Name = "road-closures:update"
	PaymentUpdate      Name = "payment:update"
	SosUpdate          Name = "sos:update"
)

// Publisher delivers events without blocking. Socket.IO implements it; delivery to a closed app
// would be a second implementation that wraps the first.
type Publisher interface {
	// Publish sends an event to one driver and reports whether that driver had a connection.
	Publish(driverID uuid.UUID, name Name, payload any) bool
	// Broadcast sends an event to every connected driver.
	Broadcast(name Name, payload any)
}
