package dispatch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
)

func (f *fixture) createRequestWithNote(note string) api.RideRequest {
	body := newRequestBody()
	body.Note = &note
	return f.createRequestFrom(body)
}

func TestNoteIsStoredAsOneLineOfText(t *testing.T) {
	f := newFixture(t)
	for input, expected := range map[string]*string{
		" Blue gate,\r\n\ttwo bags ": new("Blue gate, two bags"),
		"Gate\u202e 12":              new("Gate 12"),
		"ශ්\u200dරී <b>'; --":        new("ශ්\u200dරී <b>'; --"),
		" \n ":                       nil,
	} {
		assert.Equal(t, expected, f.createRequestWithNote(input).Note)
	}
}

func TestTripHasTheNoteOnlyWhileActive(t *testing.T) {
	f := newFixture(t)
	request := f.createRequestWithNote("Blue gate")

	trip := f.acceptBid(f.createBid(f.addOnlineDriver(), request.ID))

	assert.Equal(t, new("Blue gate"), trip.Note)
	assert.Nil(t, f.closeTrip(trip).Note)
}
