package plate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/plate"
	"akuhire/server/internal/vectortest"
)

func TestParseMatchesSharedSpellings(t *testing.T) {
	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](t, "plates.json") {
		t.Run(spelling.Input, func(t *testing.T) {
			actual, err := plate.Parse(spelling.Input)

			assert.Equal(t, spelling.Expected, actual.Display)
			assert.Equal(t, spelling.ErrorCode, apperror.GetCode(err))
		})
	}
}

func TestKeyIgnoresProvince(t *testing.T) {
	for _, input := range []string{"CP AAB-1234", "wp aab 1234", "AAB1234"} {
		actual, err := plate.Parse(input)

		require.NoError(t, err)
		assert.Equal(t, "AAB-1234", actual.Key, input)
	}
}

func FuzzParse(f *testing.F) {
	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](f, "plates.json") {
		f.Add(spelling.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		parsed, err := plate.Parse(input)
		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidPlate, apperror.GetCode(err))
			return
		}
		reparsed, err := plate.Parse(parsed.Display)
		require.NoError(t, err)
		require.Equal(t, parsed, reparsed)
	})
}
