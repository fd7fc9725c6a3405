package product

import (
	"html"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"wishbow/server/internal/unfurl/dom"
)

// Limits, in bytes, on the text that is examined for a name or class list, and for one price.
const (
	maxFieldLength     = 1000
	maxPriceTextLength = 200
)

var (
	// entityPattern requires the semicolon, so that "Cut&copy" stays as it is.
	entityPattern        = regexp.MustCompile(`&#?\w+;`)
	formattingTagPattern = regexp.MustCompile(`(?i)</?(?:b|br|em|i|p|span|strong|sub|sup)\b[^<>]*>`)
)

// unescapeEntities decodes the HTML entities that shops leave in JSON and escape twice in attributes.
func unescapeEntities(text string) string {
	return entityPattern.ReplaceAllStringFunc(text, html.UnescapeString)
}

// cleanText returns text as one line of valid UTF-8 without markup or control characters.
func cleanText(text string) string {
	text = unescapeEntities(strings.ToValidUTF8(truncateField(strings.TrimSpace(text)), ""))
	text = formattingTagPattern.ReplaceAllString(text, " ")
	text = strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character), strings.ContainsRune("\u00ad\u200b\u200e\u200f\ufeff\ufffd", character):
			return -1
		}
		return character
	}, text)
	return collapseSpaces(text)
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func truncateField(text string) string {
	return text[:min(len(text), maxFieldLength)]
}

func truncatePriceText(text string) string {
	text = collapseSpaces(truncateField(text))
	return text[:min(len(text), maxPriceTextLength)]
}

// splitWords returns the lower-case runs of letters and digits in text.
func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// joinWords returns text in a form that ignores case, spaces and punctuation.
func joinWords(text string) string {
	return strings.Join(splitWords(text), "")
}

// measureCoverage returns the share of the words of text that reference also has, from 0 to 1.
func measureCoverage(text, reference string) float64 {
	words, referenceWords := splitWords(text), splitWords(reference)
	sharedCount := 0
	for _, word := range words {
		if slices.Contains(referenceWords, word) {
			sharedCount++
		}
	}
	return float64(sharedCount) / float64(max(len(words), 1))
}

// measureSimilarity returns how well text agrees with the closest of references, from 0 to 1.
func measureSimilarity(text string, references []string) float64 {
	similarity := 0.0
	for _, reference := range references {
		similarity = max(similarity, (measureCoverage(text, reference)+measureCoverage(reference, text))/2)
	}
	return similarity
}

// getRoleNames returns the lower-case class, id and test id, by which templates name an element's role.
func getRoleNames(element *dom.Node) string {
	testID := element.FirstAttribute("data-testid", "data-test-id", "data-test", "data-qa", "data-price-type")
	return strings.ToLower(truncateField(element.Attribute("class") + " " + element.Attribute("id") + " " + testID))
}

func containsAny(text string, substrings ...string) bool {
	return slices.ContainsFunc(substrings, func(substring string) bool { return strings.Contains(text, substring) })
}
