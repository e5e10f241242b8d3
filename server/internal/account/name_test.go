package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

func TestParseNameKeepsAnyScript(t *testing.T) {
	for _, expected := range []string{"M.R. D'Silva-Perera", "முகமது ரிப்கான்", "ප්\u200dරදීප්", "محمد", strings.Repeat("க", 80)} {
		actual, err := parseName(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestParseNameRemovesPastedSpacingAndDirectionMarks(t *testing.T) {
	actual, err := parseName(" \u202aMohamed \u00a0\tRifkan\u202c\n")

	require.NoError(t, err)
	assert.Equal(t, "Mohamed Rifkan", actual)
}

func TestParseNameComposesVowelSigns(t *testing.T) {
	actual, err := parseName("\u0b95\u0bc6\u0bbe")

	require.NoError(t, err)
	assert.Equal(t, "\u0b95\u0bca", actual)
}

func TestParseNameRefusesInvalidNames(t *testing.T) {
	for _, input := range []string{"", "  ", "M", "12345", "\u200d\u200d", "Mo\x00hamed", "Mo\xffhamed", strings.Repeat("a", 81)} {
		_, err := parseName(input)

		assert.Equal(t, api.ErrorCodeInvalidName, apperror.GetCode(err), "%q", input)
	}
}
