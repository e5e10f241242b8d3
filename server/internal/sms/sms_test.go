package sms_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/sms"
)

func TestCodeMessageUsesScriptOfLanguage(t *testing.T) {
	assert.Regexp(t, `^012345 is your`, sms.FormatCodeMessage(api.LanguageEn, "012345"))
	assert.Regexp(t, `^012345 \p{Tamil}`, sms.FormatCodeMessage(api.LanguageTa, "012345"))
	assert.Regexp(t, `^012345 \p{Sinhala}`, sms.FormatCodeMessage(api.LanguageSi, "012345"))
}

func TestCodeMessageFitsOneUCS2Segment(t *testing.T) {
	for _, language := range []api.Language{api.LanguageEn, api.LanguageTa, api.LanguageSi} {
		assert.LessOrEqual(t, utf8.RuneCountInString(sms.FormatCodeMessage(language, "012345")), 70, language)
	}
}
