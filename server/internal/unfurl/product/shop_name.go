package product

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/publicsuffix"
)

const (
	// maxShopNameWordCount tells a shop's name from a page title that was copied into og:site_name.
	maxShopNameWordCount = 5
	minShopNameLength    = 3
)

var (
	titleSeparatorPattern = regexp.MustCompile(` ?\| ?| (?:[-–—·•»:/]|::) |: `)
	// shopPrepositionPattern matches the " bei " of "Kettle bei Shop".
	shopPrepositionPattern = regexp.MustCompile(` (?:at|bei|bij|chez|from|on|su|sur) `)
	callToBuyPattern       = regexp.MustCompile(`(?i)(?: (?:jetzt|günstig|online))* (?:kaufen|bestellen|kopen\??)$`)
)

// listShopNames returns the names that the shop may use for itself, as joinWords gives them.
func listShopNames(page *page) []string {
	var names []string
	if domain, err := publicsuffix.EffectiveTLDPlusOne(page.url.Hostname()); err == nil {
		label, _, _ := strings.Cut(domain, ".")
		names = append(names, joinWords(label), joinWords(domain), joinWords(page.url.Hostname()))
	}
	siteName := titleSeparatorPattern.Split(cleanText(page.getMeta("og:site_name", "og:site", "application-name")), 2)[0]
	if len(splitWords(siteName)) <= maxShopNameWordCount {
		names = append(names, joinWords(siteName))
	}
	return slices.DeleteFunc(names, func(name string) bool { return len(name) < minShopNameLength })
}

func isShopName(text string, shopNames []string) bool {
	return slices.Contains(shopNames, joinWords(text))
}

// mentionsShop also accepts a few words around the name, as in "ACME Online Shop".
func mentionsShop(text string, shopNames []string) bool {
	words := splitWords(text)
	if len(words) > maxShopNameWordCount {
		return false
	}
	for start := range words {
		for end := start + 1; end <= len(words); end++ {
			if slices.Contains(shopNames, strings.Join(words[start:end], "")) {
				return true
			}
		}
	}
	return false
}

// removeShopName returns the product's part of a page title, or "" if the title only names the shop.
func removeShopName(title string, shopNames []string) string {
	if span := titleSeparatorPattern.FindStringIndex(title); span != nil && isShopName(title[:span[0]], shopNames) {
		title = title[span[1]:]
	}
	// What follows a vertical bar is a category, a slogan or the shop.
	title, _, _ = strings.Cut(title, " | ")
	if title = removeShopSuffix(title, shopNames); isShopName(title, shopNames) {
		return ""
	}
	return callToBuyPattern.ReplaceAllString(title, "")
}

func removeShopSuffix(title string, shopNames []string) string {
	for _, pattern := range []*regexp.Regexp{titleSeparatorPattern, shopPrepositionPattern} {
		spans := pattern.FindAllStringIndex(title, -1)
		if last := len(spans) - 1; last >= 0 && mentionsShop(title[spans[last][1]:], shopNames) {
			title = title[:spans[last][0]]
		}
	}
	return title
}
