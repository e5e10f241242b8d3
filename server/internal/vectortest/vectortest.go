// Package vectortest reads the test vectors of the rules that the app also implements.
package vectortest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// Spelling is an input with either its canonical form or the code of its error.
type Spelling struct {
	Input     string
	Expected  string
	ErrorCode api.ErrorCode
}

// LoadVectors reads api/testdata/fileName from a package directly under internal/.
func LoadVectors[Vector any](t testing.TB, fileName string) []Vector {
	t.Helper()
	file, err := os.Open(filepath.Join("..", "..", "api", "testdata", fileName))
	require.NoError(t, err)
	defer file.Close()
	decoder := json.NewDecoder(file)
	decoder.DisallowUnknownFields()
	var vectors []Vector
	require.NoError(t, decoder.Decode(&vectors))
	require.NotEmpty(t, vectors)
	return vectors
}
