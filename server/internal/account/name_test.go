package account

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/vectortest"
)

func TestParseNameMatchesTheSharedVectors(t *testing.T) {
	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](t, "names.json") {
		actual, err := parseName(spelling.Input)

		assert.Equal(t, spelling.Expected, actual, "%q", spelling.Input)
		assert.Equal(t, spelling.ErrorCode, apperror.GetCode(err), "%q", spelling.Input)
	}
}

func TestParseNameRejectsInvalidUTF8(t *testing.T) {
	_, err := parseName("Mo\xffhamed")

	assert.Equal(t, api.ErrorCodeInvalidName, apperror.GetCode(err))
}
