package account

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

const (
	minNameLength = 2
	maxNameLength = 80
)

// invisiblePattern matches format characters except the two joiners, which Sinhala spelling needs.
var invisiblePattern = regexp.MustCompile(`[^\P{Cf}\x{200C}\x{200D}]`)

// parseName returns a name in any script in NFC form, with single spaces between its words.
func parseName(input string) (string, error) {
	words := strings.Fields(invisiblePattern.ReplaceAllString(input, ""))
	name := norm.NFC.String(strings.Join(words, " "))
	length := utf8.RuneCountInString(name)
	if length < minNameLength || length > maxNameLength {
		return "", apperror.NewForField(api.ErrorCodeInvalidName, "name",
			"name must have %d to %d characters", minNameLength, maxNameLength)
	}
	if !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl) || !strings.ContainsFunc(name, unicode.IsLetter) {
		return "", apperror.NewForField(api.ErrorCodeInvalidName, "name",
			"name must be UTF-8 with at least one letter and no control character")
	}
	return name, nil
}
