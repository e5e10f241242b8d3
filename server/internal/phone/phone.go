// Package phone converts Sri Lankan phone numbers, as people type them, to E.164 form.
package phone

import (
	"regexp"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/digits"
)

const countryCode = "+94"

var (
	// Cf covers the direction marks that surround a number pasted from a contact.
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}().,/]`)
	numberPattern    = regexp.MustCompile(`^(?:\+94|0094|94)?0?([1-9]\d{8})$`)
)

// ParseMobile returns input as +947XXXXXXXX. Its error names field.
func ParseMobile(field, input string) (string, error) {
	number, err := ParseMobileOrLandline(field, input)
	if err != nil {
		return "", err
	}
	if number[len(countryCode)] != '7' {
		return "", apperror.NewForField(api.ErrorCodeLandlinePhone, field,
			"%s is a landline; a mobile number starts with 07", field)
	}
	return number, nil
}

// ParseMobileOrLandline returns input as +94XXXXXXXXX. Its error names field.
func ParseMobileOrLandline(field, input string) (string, error) {
	compact := separatorPattern.ReplaceAllString(digits.Normalize(input), "")
	match := numberPattern.FindStringSubmatch(compact)
	if match == nil {
		return "", apperror.NewForField(api.ErrorCodeInvalidPhone, field,
			"%s must be a Sri Lankan number with 9 digits after +94 or 0", field)
	}
	return countryCode + match[1], nil
}

// MaskNumber hides the middle digits of a parsed number: +94771234567 becomes +94 77 *** **67. The
// empty number of an anonymised record stays empty.
func MaskNumber(number string) string {
	if number == "" {
		return ""
	}
	digits := number[len(countryCode):]
	return countryCode + " " + digits[:2] + " *** **" + digits[7:]
}
