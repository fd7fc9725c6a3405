package auth

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"wishbow/server/api"
)

const maxDisplayNameLength = 40

var defaultDisplayNames = map[api.Language]string{api.LanguageEn: "Guest", api.LanguageDe: "Gast"}

// deriveNameFromEmail returns "Anna Schmidt" for anna.schmidt92+shop@example.com.
func deriveNameFromEmail(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	mailbox, _, _ := strings.Cut(localPart, "+")
	words := strings.FieldsFunc(mailbox, func(character rune) bool { return !unicode.IsLetter(character) })
	return cases.Title(language.Und).String(strings.Join(words, " "))
}

// selectDisplayName returns the first non-blank candidate, cut to the maximum length.
func selectDisplayName(userLanguage api.Language, candidates ...string) string {
	for _, candidate := range candidates {
		words := strings.FieldsFunc(candidate, func(character rune) bool {
			return unicode.IsSpace(character) || unicode.IsControl(character)
		})
		if name := []rune(strings.Join(words, " ")); len(name) > 0 {
			return strings.TrimSpace(string(name[:min(len(name), maxDisplayNameLength)]))
		}
	}
	return defaultDisplayNames[userLanguage]
}
