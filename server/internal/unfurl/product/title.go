package product

import (
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

// MaxTitleLength is the limit on an item's title, in Unicode code points.
const MaxTitleLength = 200

// The share of a heading's words that the metadata must have. Below it, the heading is something
// else or holds more than the name. A page title is weaker evidence than a declared product name.
const (
	minCoverageByProductName = 0.6
	minCoverageByPageTitle   = 0.4
)

// chooseTitle returns the product's name and the element that displays it, which may be nil. A
// heading that agrees with the metadata wins, because metadata is often padded for search engines.
func chooseTitle(page *page, sources []evidence) (string, *dom.Node) {
	var names []string
	for _, source := range sources {
		if name := cleanText(getFirst(source.names)); name != "" && !isShopName(name, page.shopNames) {
			names = append(names, removeShopSuffix(name, page.shopNames))
		}
	}
	hasDeclaredName := len(names) > 0
	names = append(names, page.titles...)

	heading := findSimilarHeading(page, names)
	if heading == nil {
		heading = findUnconfirmedHeading(page)
	}
	if heading == nil {
		return getFirst(names), nil
	}
	headingText := cleanText(heading.Text())
	// Some shops give every page the same title, which names the shop and not the product.
	isTitleGeneric := !hasDeclaredName && !slices.ContainsFunc(names, func(name string) bool {
		return !mentionsShop(name, page.shopNames)
	})
	minCoverage := minCoverageByPageTitle
	if hasDeclaredName {
		minCoverage = minCoverageByProductName
	}
	if isTitleGeneric || measureCoverage(headingText, strings.Join(names, " ")) >= minCoverage {
		return headingText, heading
	}
	return names[0], heading
}

func truncateTitle(title string) string {
	if characters := []rune(title); len(characters) > MaxTitleLength {
		return strings.TrimSpace(string(characters[:MaxTitleLength-1])) + "…"
	}
	return title
}
