package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var testSMSArguments = []string{"send-test-sms", "077", "123", "4567"}

func TestSendTestSMSNeedsNoDatabase(t *testing.T) {
	environment, messages := newEnvironment(t)
	delete(environment, "DATABASE_URL")

	require.NoError(t, runCommand(t.Context(), testSMSArguments, environment, io.Discard))

	require.Equal(t, testMessage, <-messages)
}

func TestSendTestSMSPrintsAResponseThatDoesNotMatch(t *testing.T) {
	environment, _ := newEnvironment(t)
	environment["SMS_GATEWAY_SUCCESS_PATTERN"] = "^delivered$"
	var output strings.Builder

	err := runCommand(t.Context(), testSMSArguments, environment, &output)

	require.ErrorContains(t, err, "SMS_GATEWAY_SUCCESS_PATTERN")
	require.Contains(t, output.String(), "Response: accepted")
}

func TestSendTestSMSRejectsAnInvalidNumber(t *testing.T) {
	environment, messages := newEnvironment(t)

	err := runCommand(t.Context(), []string{"send-test-sms", "12345"}, environment, io.Discard)

	require.ErrorContains(t, err, "PHONE must be a Sri Lankan number")
	require.Empty(t, messages)
}
