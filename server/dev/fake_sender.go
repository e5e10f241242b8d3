package main

import (
	"context"
	"fmt"

	"akuhire/server/internal/sms/smstest"
)

// FakeSender prints each SMS and keeps it for GET /dev/sms.
type FakeSender struct {
	smstest.FakeSender
}

// Send implements sms.Sender.
func (s *FakeSender) Send(ctx context.Context, phone, message string) error {
	fmt.Printf("SMS to %s: %s\n", phone, message)
	return s.FakeSender.Send(ctx, phone, message)
}
