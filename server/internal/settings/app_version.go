package settings

import (
	"cmp"
	"fmt"
	"net/url"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// unversionedRelease is the only release of the app that sends no version.
const unversionedRelease = "1.0.0"

// CheckAppVersion returns app_update_required if appVersion is below the operator's minimum.
func (s *Service) CheckAppVersion(appVersion string) error {
	minimum := s.GetSettings().MinimumAppVersion
	if minimum == nil || slices.Compare(parseVersion(cmp.Or(appVersion, unversionedRelease)), parseVersion(*minimum)) >= 0 {
		return nil
	}
	return apperror.New(api.ErrorCodeAppUpdateRequired, "X-App-Version is below minimumAppVersion %s", *minimum)
}

// parseVersion returns the major, minor and patch numbers. One that is missing or malformed is 0.
func parseVersion(version string) []int {
	var major, minor, patch int
	_, _ = fmt.Sscanf(version, "%d.%d.%d", &major, &minor, &patch)
	return []int{major, minor, patch}
}

// validateUpdateURL accepts an empty link, which removes the setting.
func validateUpdateURL(link string) error {
	parsed, err := url.Parse(link)
	if link == "" || (err == nil && parsed.Host != "" && parsed.Scheme == "https") {
		return nil
	}
	return apperror.NewForField(api.ErrorCodeInvalidValue, "appUpdateUrl", "appUpdateUrl must be an https URL")
}
