package product

import (
	"regexp"
	"slices"

	"wishbow/server/internal/unfurl/dom"
)

const (
	maxHeadingCount = 30
	// An h1 is the product's name if it has this similarity to the metadata; other elements need more.
	minH1Similarity      = 0.5
	minHeadingSimilarity = 0.75
)

var productNameRolePattern = regexp.MustCompile(`(?:product|produkt|prod|item|article|artikel|art)[-_]*(?:name|title|titel)`)

// listMainHeadings returns the level 1 headings that could name a product.
func listMainHeadings(page *page) []*dom.Node {
	var headings []*dom.Node
	for _, node := range page.root.Descendants {
		if len(headings) == maxHeadingCount {
			break
		}
		if node.Tag != "h1" && node.Attribute("aria-level") != "1" || isInsideOverlay(node) {
			continue
		}
		if text := node.Text(); text != "" && !isShopName(text, page.shopNames) {
			headings = append(headings, node)
		}
	}
	return headings
}

func isInsideOverlay(node *dom.Node) bool {
	for ancestor := range node.Ancestors() {
		if ancestor.Tag == "noscript" || ancestor.Tag == "template" || ancestor.Tag == "dialog" || ancestor.Attribute("role") == "dialog" {
			return true
		}
	}
	return false
}

// findSimilarHeading returns the element that displays one of names, or nil.
func findSimilarHeading(page *page, names []string) *dom.Node {
	if heading := findMostSimilar(page.mainHeadings, names, minH1Similarity); heading != nil {
		return heading
	}
	if heading := findMostSimilar(slices.Concat(page.elementsByTag["h2"], page.elementsByTag["h3"]), names, minHeadingSimilarity); heading != nil {
		return heading
	}
	return findMostSimilar(listNameElements(page), names, minHeadingSimilarity)
}

// findUnconfirmedHeading returns the only main heading, or else the only element whose class says
// that it is a product's name, or nil.
func findUnconfirmedHeading(page *page) *dom.Node {
	if heading := getSole(page.mainHeadings); heading != nil {
		return heading
	}
	return getSole(slices.DeleteFunc(listNameElements(page), func(element *dom.Node) bool {
		return !productNameRolePattern.MatchString(getRoleNames(element))
	}))
}

func findMostSimilar(elements []*dom.Node, names []string, minSimilarity float64) *dom.Node {
	var best *dom.Node
	bestSimilarity := 0.0
	for _, element := range limitCount(elements, maxHeadingCount) {
		if similarity := measureSimilarity(cleanText(element.Text()), names); similarity >= minSimilarity && similarity > bestSimilarity {
			best, bestSimilarity = element, similarity
		}
	}
	return best
}

// listNameElements serves templates that display the name in an element other than a heading.
func listNameElements(page *page) []*dom.Node {
	var elements []*dom.Node
	nodes := page.root.Descendants
	for index := 0; index < len(nodes) && len(elements) < maxHeadingCount; index++ {
		switch node := nodes[index]; {
		case len(node.Descendants) == 0:
		case node.Tag == "nav" || node.Tag == "a":
			index += len(node.Descendants)
		case node.Attribute("itemprop") == "name" || containsAny(getRoleNames(node), "title", "titel", "name", "heading"):
			elements = append(elements, node)
		}
	}
	return elements
}
