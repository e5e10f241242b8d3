package transport_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/transport"
)

func decodeBid(t *testing.T, fareProperties string) (api.CreateBidBody, error) {
	t.Helper()
	const id = `"0b0e8f0c-6f0a-4c53-9d0e-3f1f6f2a7c11"`
	var value any
	require.NoError(t, json.Unmarshal([]byte(`{"id":`+id+`,"requestId":`+id+`,`+fareProperties+`}`), &value))
	return transport.DecodePayload[api.CreateBidBody]("CreateBidBody", value)
}

func TestPropertyInAnotherCaseCannotReplaceAValidatedOne(t *testing.T) {
	actual, err := decodeBid(t, `"fareLkr": 350, "farelkr": 1`)

	require.NoError(t, err)
	require.Equal(t, 350, actual.FareLkr)
}

func TestIntegerMayBeWrittenWithAZeroFraction(t *testing.T) {
	actual, err := decodeBid(t, `"fareLkr": 350.0`)

	require.NoError(t, err)
	require.Equal(t, 350, actual.FareLkr)
}

func TestFareErrorStatesTheRange(t *testing.T) {
	_, err := decodeBid(t, `"fareLkr": 50`)

	require.EqualError(t, err, "invalid_fare: fareLkr: value must be an integer from 100 to 10000")
}
