package main

import (
	"context"
	"fmt"
	"io"

	"github.com/caarlos0/env/v11"

	"akuhire/server/internal/phone"
	"akuhire/server/internal/sms"
)

// testMessage has all three scripts, so its arrival also proves the gateway's Unicode option.
const testMessage = "AkuHire test: English, தமிழ், සිංහල"

// sendTestSMS needs only the gateway's variables. It prints the response, from which the operator
// can write SMS_GATEWAY_SUCCESS_PATTERN.
func sendTestSMS(ctx context.Context, environment map[string]string, phoneInput string, output io.Writer) error {
	number, err := phone.ParseMobile("PHONE", phoneInput)
	if err != nil {
		return err
	}
	config, err := env.ParseAsWithOptions[sms.GatewayConfig](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	gateway, err := sms.NewGateway(config)
	if err != nil {
		return err
	}
	body, sendErr := gateway.SendAndReadResponse(ctx, number, testMessage)
	if _, err := fmt.Fprintf(output, "Message: %s\nResponse: %s\n", testMessage, body); err != nil {
		return err
	}
	return sendErr
}
