// Package digits converts the digits of local keyboards to ASCII.
package digits

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// scriptZeros holds the zero of Arabic, Persian and Urdu, Tamil, and Sinhala.
const scriptZeros = "\u0660\u06f0\u0be6\u0de6"

// Normalize returns text in NFKC form with ASCII digits.
func Normalize(text string) string {
	return strings.Map(convertDigit, norm.NFKC.String(text))
}

func convertDigit(character rune) rune {
	for _, zero := range scriptZeros {
		if zero <= character && character <= zero+9 {
			return '0' + character - zero
		}
	}
	return character
}
