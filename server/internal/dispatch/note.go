package dispatch

import (
	"strings"
	"unicode"
)

// normalizeNote returns a passenger's note as one line, or nil if it is blank. Direction controls
// count as spaces, because they would reorder the text around the note.
func normalizeNote(input *string) *string {
	if input == nil {
		return nil
	}
	words := strings.FieldsFunc(*input, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
	})
	if len(words) == 0 {
		return nil
	}
	return new(strings.Join(words, " "))
}
