// Package spellingtest reads the tables of phone and plate spellings that the app's tests also read.
package spellingtest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// Spelling is an input with either its canonical form or the code of its refusal.
type Spelling struct {
	Input     string        `json:"input"`
	Expected  string        `json:"expected"`
	ErrorCode api.ErrorCode `json:"errorCode"`
}

// Load reads api/testdata/fileName from a package directly under internal/.
func Load(t testing.TB, fileName string) []Spelling {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "api", "testdata", fileName))
	require.NoError(t, err)
	var spellings []Spelling
	require.NoError(t, json.Unmarshal(content, &spellings))
	require.NotEmpty(t, spellings)
	return spellings
}
