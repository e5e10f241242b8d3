// Package sms sends text messages.
package sms

import (
	"context"
	"errors"

	"akuhire/server/api"
)

// ErrUnconfirmed is wrapped by an error of Send after which the message may have been delivered.
var ErrUnconfirmed = errors.New("the message may have been sent")

// Sender delivers a message to a phone number in E.164 form. Its errors are logged, so they must
// contain neither the number nor the message.
type Sender interface {
	Send(ctx context.Context, phone, message string) error
}

// FormatCodeMessage returns the sign-in message, in English by default. Each fits one SMS
// segment, which is 70 characters in Tamil and Sinhala.
func FormatCodeMessage(language api.Language, code string) string {
	switch language {
	case api.LanguageTa:
		return code + " உங்கள் AkuHire குறியீடு. யாரிடமும் பகிர வேண்டாம்."
	case api.LanguageSi:
		return code + " ඔබේ AkuHire කේතයයි. එය කිසිවෙකුට නොදෙන්න."
	default:
		return code + " is your AkuHire code. Do not share it with anyone."
	}
}
