// Package locale selects the language for a request.
package locale

import (
	"net/http"

	"golang.org/x/text/language"

	"wishbow/server/api"
)

// The first entry is the default. Both lists have the same order.
var (
	supportedLanguages = []api.Language{api.LanguageEn, api.LanguageDe}
	matcher            = language.NewMatcher([]language.Tag{language.English, language.German})
)

// DetectLanguage returns the supported language that best matches the Accept-Language header.
func DetectLanguage(request *http.Request) api.Language {
	_, index := language.MatchStrings(matcher, request.Header.Get("Accept-Language"))
	return supportedLanguages[index]
}
