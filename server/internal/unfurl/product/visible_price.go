package product

import (
	"strings"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

// The part of the page around the heading in which prices are read, in nodes.
const (
	nodeCountBeforeHeading = 150
	nodeCountAfterHeading  = 3000
)

const (
	maxVisiblePriceCount = 24
	// maxTextDistance is how many bytes of text are searched on each side of the heading.
	maxTextDistance = 20_000
	// maxNeighborDistance is the distance, in nodes, up to which two prices belong to one offer.
	maxNeighborDistance = 30
	// maxStandaloneTextLength is how many bytes of other text a line can have and still be a price tag.
	maxStandaloneTextLength = 30
	// maxReductionFactor tells a sale price from a small fee next to the price.
	maxReductionFactor = 5
)

// visiblePrice is a price that the page displays near the product's name.
type visiblePrice struct {
	price
	kind priceKind
	node *dom.Node
	// isInPriceElement means that the template names an element around it as a price.
	isInPriceElement bool
	// isStandalone means that its line holds little else, unlike a sentence that mentions a price.
	isStandalone bool
	// canBeSalePrice means that no label, such as "Members", sets it apart from the price before it.
	canBeSalePrice  bool
	isBeforeHeading bool
	// textDistance is the number of bytes of text between the heading and the price.
	textDistance int
}

// readVisiblePrices returns the prices after heading in document order, then those before it.
func readVisiblePrices(page *page, heading *dom.Node) []visiblePrice {
	if heading == nil {
		return nil
	}
	isSkipped := func(element *dom.Node) bool {
		return !element.Contains(heading) && (element.IsHidden() || isOtherContent(page, element))
	}
	nodes := page.root.Descendants
	headingEnd := heading.Index + 1 + len(heading.Descendants)
	prices := findVisiblePrices(buildLines(nodes[headingEnd:min(len(nodes), headingEnd+nodeCountAfterHeading)], isSkipped))
	for _, before := range findVisiblePrices(buildLines(nodes[findSectionStart(heading):heading.Index], isSkipped)) {
		before.isBeforeHeading = true
		prices = append(prices, before)
	}

	prices = removeProductCardPrices(prices, heading)
	refineKinds(prices, heading)
	return prices
}

// findSectionStart returns the index of the outermost ancestor that starts shortly before heading.
func findSectionStart(heading *dom.Node) int {
	start := heading.Index
	for ancestor := range heading.Ancestors() {
		if heading.Index-ancestor.Index > nodeCountBeforeHeading || ancestor.Tag == "body" || ancestor.Parent == nil {
			break
		}
		start = ancestor.Index
	}
	return start
}

func findVisiblePrices(lines []line) []visiblePrice {
	var prices []visiblePrice
	textDistance, previousLabel := 0, ""
	for _, line := range lines {
		matches := money.FindPrices(line.text)
		for index, match := range matches {
			if len(prices) == maxVisiblePriceCount {
				return prices
			}
			labels := getLabels(line.text, matches, index)
			isStandalone := len(labels.before) <= maxStandaloneTextLength && len(labels.after) <= 2*maxStandaloneTextLength
			if labels.before == "" {
				labels.before = previousLabel
			}
			prices = append(prices, visiblePrice{
				price:          price{match.Amount, match.Symbol},
				kind:           labels.classify(),
				node:           line.findNode(match.Start),
				isStandalone:   isStandalone,
				canBeSalePrice: labels.isSaleLabel(),
				textDistance:   textDistance,
			})
		}
		if textDistance += len(line.text); textDistance > maxTextDistance {
			break
		}
		previousLabel = ""
		if strings.HasSuffix(line.text, ":") {
			previousLabel = line.text
		}
	}
	return prices
}

func getLabels(text string, matches []money.Match, index int) labels {
	result := labels{isFirst: index == 0, isLast: index == len(matches)-1}
	start, end := 0, len(text)
	if !result.isFirst {
		start = matches[index-1].End
	}
	if !result.isLast {
		end = matches[index+1].Start
	}
	result.before, result.after = text[start:matches[index].Start], text[matches[index].End:end]
	return result
}

// findReducedPrice returns a lower current price that is displayed next to former.
func findReducedPrice(former visiblePrice, prices []visiblePrice) (visiblePrice, bool) {
	for _, other := range prices {
		if other.kind == kindCurrent && other.isStandalone && other.isNeighborOf(former) &&
			other.amount < former.amount && other.amount*maxReductionFactor >= former.amount {
			return other, true
		}
	}
	return visiblePrice{}, false
}

func (p visiblePrice) isNeighborOf(other visiblePrice) bool {
	distance := max(p.node.Index-other.node.Index, other.node.Index-p.node.Index)
	return distance <= maxNeighborDistance && p.symbol == other.symbol
}
