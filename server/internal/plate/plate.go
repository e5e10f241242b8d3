// Package plate converts Sri Lankan number plates, as people type them, to one form.
package plate

import (
	"regexp"
	"strings"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/digits"
)

var (
	// Cf covers direction marks and the zero-width joiner, which some keyboards omit from ශ්රී.
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}.,/]`)
	sriReplacer      = strings.NewReplacer("ශ්රී", "SRI", "ஸ்ரீ", "SRI", "ஶ்ரீ", "SRI", "SHRI", "SRI")
	// NCP, NWP and SGP are the everyday names of provinces that a plate spells without the P.
	longProvincePattern = regexp.MustCompile(`^(NC|NW|SG)P([A-Z]{2}|\d{5}|\d+SRI)`)
	// In NC PQA-1234, the spacing shows that the P belongs to the series.
	seriesWithPPattern = regexp.MustCompile(`^[^P]*\bP[A-Z]`)
	// The groups are province, then letter or digit series and serial number, or the same for Sri.
	platePattern = regexp.MustCompile(
		`^(CP|EP|NC|NP|NW|SG|SP|UP|WP)?(?:([A-Z]{2,3}|[1-9]\d{0,2})(\d{4})|([1-9]\d{0,2})SRI(\d{1,4}))$`)
	// Without this check, 200-123 would read as 20-0123 once its separator is removed.
	serialNumberPattern = regexp.MustCompile(`(?:^\D*\d+|\D\d{4})\D*$`)
)

// Plate is a parsed number plate.
type Plate struct {
	// Display is the canonical spelling: CP AAB-1234, 200-1234 or 12 Sri 3456.
	Display string
	// Key is Display without the province, which is not part of a vehicle's identity.
	Key string
}

// Parse accepts input in any case and spacing.
func Parse(input string) (Plate, error) {
	normalized := strings.ToUpper(digits.Normalize(input))
	compact := sriReplacer.Replace(separatorPattern.ReplaceAllString(normalized, ""))
	if !seriesWithPPattern.MatchString(normalized) {
		compact = longProvincePattern.ReplaceAllString(compact, "$1$2")
	}
	match := platePattern.FindStringSubmatch(compact)
	if match == nil {
		return Plate{}, newInvalidPlateError()
	}
	province, series, serialNumber, sriSeries, sriSerialNumber := match[1], match[2], match[3], match[4], match[5]
	hasDigitSeries := strings.ContainsAny(series, "123456789")
	if hasDigitSeries && !serialNumberPattern.MatchString(normalized) {
		return Plate{}, newInvalidPlateError()
	}

	key := series + "-" + serialNumber
	if sriSeries != "" {
		key = sriSeries + " Sri " + sriSerialNumber
	}
	return Plate{Display: strings.TrimSpace(province + " " + key), Key: key}, nil
}

func newInvalidPlateError() error {
	return apperror.NewForField(api.ErrorCodeInvalidPlate, "plate",
		"plate must have a form such as CP AAB-1234, QA-1234, 200-1234 or 12 Sri 3456")
}
