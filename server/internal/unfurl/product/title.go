package product

import (
	"cmp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

// MaxTitleLength is the limit on an item's title, in Unicode code points.
const MaxTitleLength = 200

const (
	maxHeadingCount = 30
	// An h1 is the product's name if it has this similarity to the metadata; other elements need more.
	minH1Similarity      = 0.5
	minHeadingSimilarity = 0.75
	// minHeadingCoverage is the share of a heading's words that the metadata must have. Below it, the
	// heading holds more than the name, such as a badge or a tag line.
	minHeadingCoverage = 0.6
)

// chooseTitle returns the product's name and the element that displays it, which may be nil. A
// heading that agrees with the metadata wins, because metadata is often padded for search engines.
func chooseTitle(page *page, sources []evidence) (string, *dom.Node) {
	var names []string
	for _, source := range sources {
		if name := removeShopName(cleanText(getFirst(source.names)), page.shopNames); name != "" {
			names = append(names, name)
		}
	}
	names = append(names, page.titles...)

	heading := findHeading(page, names)
	if heading == nil {
		heading = findSoleH1(page)
		if heading == nil || len(names) > 0 {
			return getFirst(names), heading
		}
	}
	headingText := cleanText(heading.Text())
	if len(names) > 0 && measureCoverage(headingText, strings.Join(names, " ")) < minHeadingCoverage {
		return names[0], heading
	}
	return headingText, heading
}

func findHeading(page *page, names []string) *dom.Node {
	if h1 := findMostSimilar(page, page.elementsByTag["h1"], names, minH1Similarity); h1 != nil {
		return h1
	}
	return cmp.Or(
		findMostSimilar(page, slices.Concat(page.elementsByTag["h2"], page.elementsByTag["h3"]), names, minHeadingSimilarity),
		findMostSimilar(page, listNameElements(page), names, minHeadingSimilarity),
	)
}

func findMostSimilar(page *page, elements []*dom.Node, names []string, minSimilarity float64) *dom.Node {
	var best *dom.Node
	bestSimilarity := 0.0
	for _, element := range elements[:min(len(elements), maxHeadingCount)] {
		text := cleanText(element.Text())
		similarity := measureSimilarity(text, names)
		if similarity >= minSimilarity && similarity > bestSimilarity && !isShopName(text, page.shopNames) {
			best, bestSimilarity = element, similarity
		}
	}
	return best
}

// listNameElements serves templates that display the name in an element other than a heading.
func listNameElements(page *page) []*dom.Node {
	var elements []*dom.Node
	for _, node := range page.root.Descendants {
		if len(node.Descendants) > 0 && (node.Attribute("itemprop") == "name" ||
			containsAny(getRoleNames(node), "title", "name", "heading")) {
			elements = append(elements, node)
		}
	}
	return elements
}

// findSoleH1 returns the only h1 that has text other than the shop's name, or nil.
func findSoleH1(page *page) *dom.Node {
	var sole *dom.Node
	for _, h1 := range page.elementsByTag["h1"] {
		if text := h1.Text(); text == "" || isShopName(text, page.shopNames) {
			continue
		}
		if sole != nil {
			return nil
		}
		sole = h1
	}
	return sole
}

func truncateTitle(title string) string {
	if characters := []rune(title); len(characters) > MaxTitleLength {
		return strings.TrimSpace(string(characters[:MaxTitleLength-1])) + "…"
	}
	return title
}
