// Package weblink extracts the http(s) link from text that a user typed, pasted or shared.
package weblink

import (
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

// MaxLength is the limit on a link, in Unicode code points.
const MaxLength = 4096

// Errors that Extract returns.
var (
	ErrNotWebLink = apierror.New(api.ErrorCodeNotWebLink, "Not a web link.")
	ErrTooLong    = apierror.New(api.ErrorCodeInvalidRequest,
		fmt.Sprintf("A link can have at most %d characters.", MaxLength))
)

const (
	// linkCharacter excludes spaces, control characters, quotation marks and CJK punctuation.
	linkCharacter = `[^\s\p{Z}\p{Cc}\p{Pi}\p{Pf}"„<>。、，！？（）「」【】]`
	domainName    = `(?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+(?:xn--[a-z0-9-]+|\p{L}{2,})(?::\d+)?`
	wordStart     = `(?:^|[\s\p{Z}\p{Pi}\p{Pf}\p{Ps}"'<])`

	sentencePunctuation = `.,;:!?'*…`
)

// linkPatterns are in order of precedence, and capture the link in group 1. Within a sentence, a
// domain needs a path or "www." to tell it from a missing space after a full stop.
var linkPatterns = []*regexp.Regexp{
	regexp.MustCompile(`(?i)(https?://` + linkCharacter + `+)`),
	regexp.MustCompile(`(?i)` + wordStart + `(` + domainName + `(?:/|\?\w)` + linkCharacter + `*)`),
	regexp.MustCompile(`(?i)` + wordStart + `(www\.` + domainName + `)`),
	regexp.MustCompile(`(?i)^(` + domainName + `)[.!?]*$`),
}

var (
	invisibleCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	linkPartsPattern          = regexp.MustCompile(`^(?i:(https?)://)?(?:[^/?#]*@)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(#.*)?$`)
	percentSignPattern        = regexp.MustCompile(`%(?:[[:xdigit:]]{2})?`)
	hostnamePattern           = regexp.MustCompile(`^[\p{L}\p{N}:][\p{L}\p{N}\p{M}._:-]*$`)
)

// Extract returns the first link in text, without credentials and tracking parameters. A link with
// no scheme gets https. Passing the result to Extract again returns it unchanged.
func Extract(text string) (string, error) {
	link := findLink(text)
	// Removing a parameter can expose punctuation at the end, and the reverse.
	for previous := ""; link != previous; {
		previous = link
		link = normalizeLink(trimPunctuation(link))
	}

	parsed, err := url.Parse(link)
	if err != nil || !hostnamePattern.MatchString(parsed.Hostname()) {
		return "", ErrNotWebLink
	}
	if utf8.RuneCountInString(link) > MaxLength {
		return "", ErrTooLong
	}
	return link, nil
}

func findLink(text string) string {
	text = strings.TrimSpace(invisibleCharacterPattern.ReplaceAllString(text, ""))
	for _, pattern := range linkPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return match[1]
		}
	}
	return ""
}

// trimPunctuation removes the punctuation of the surrounding sentence, and a dangling "&". A closing
// bracket stays when the link also contains its opening bracket.
func trimPunctuation(link string) string {
	unmatchedCounts := map[rune]int{
		')': strings.Count(link, ")") - strings.Count(link, "("),
		']': strings.Count(link, "]") - strings.Count(link, "["),
	}
	return strings.TrimRightFunc(link, func(character rune) bool {
		if unmatchedCounts[character] > 0 {
			unmatchedCounts[character]--
			return true
		}
		return character == '&' || strings.ContainsRune(sentencePunctuation, character)
	})
}

// normalizeLink works on the text because url.URL.String would re-encode the user's path.
func normalizeLink(link string) string {
	parts := linkPartsPattern.FindStringSubmatch(link)
	scheme, host, path, query, fragment := parts[1], parts[2], parts[3], parts[4], parts[5]
	if scheme == "" {
		scheme = "https"
	}
	if host == "" {
		return ""
	}
	if query = removeTrackingParameters(query); query != "" {
		query = "?" + query
	}
	return strings.ToLower(scheme+"://"+host) + escapePercentSigns(path) + query + escapePercentSigns(fragment)
}

// escapePercentSigns encodes a "%" that starts no escape sequence, as in "/100%-cotton". Browsers
// accept it and url.Parse does not.
func escapePercentSigns(text string) string {
	return percentSignPattern.ReplaceAllStringFunc(text, func(match string) string {
		if match == "%" {
			return "%25"
		}
		return match
	})
}
