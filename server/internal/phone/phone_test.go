package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/vectortest"
)

func TestParseMobileMatchesSharedSpellings(t *testing.T) {
	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](t, "phones.json") {
		t.Run(spelling.Input, func(t *testing.T) {
			actual, err := phone.ParseMobile("phone", spelling.Input)

			assert.Equal(t, spelling.Expected, actual)
			assert.Equal(t, spelling.ErrorCode, apperror.GetCode(err))
		})
	}
}

func TestParseMobileErrorNamesField(t *testing.T) {
	_, err := phone.ParseMobile("passenger.phone", "123")

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, "passenger.phone", *actual.Field)
}

func TestParseMobileOrLandlineAcceptsLandline(t *testing.T) {
	actual, err := phone.ParseMobileOrLandline("officePhone", "081-230 1234")

	require.NoError(t, err)
	assert.Equal(t, "+94812301234", actual)
}

func TestMaskHidesMiddleDigits(t *testing.T) {
	assert.Equal(t, "+94 77 *** **67", phone.MaskNumber("+94771234567"))
}

func TestMaskKeepsAnonymisedNumberEmpty(t *testing.T) {
	assert.Empty(t, phone.MaskNumber(""))
}

func FuzzParseMobile(f *testing.F) {
	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](f, "phones.json") {
		f.Add(spelling.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		number, err := phone.ParseMobile("phone", input)
		if err != nil {
			require.Contains(t, []api.ErrorCode{api.ErrorCodeInvalidPhone, api.ErrorCodeLandlinePhone}, apperror.GetCode(err))
			return
		}
		require.Regexp(t, `^\+947\d{8}$`, number)
		reparsed, err := phone.ParseMobile("phone", number)
		require.NoError(t, err)
		require.Equal(t, number, reparsed)
	})
}
