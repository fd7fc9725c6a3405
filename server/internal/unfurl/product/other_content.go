package product

import (
	"regexp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

// minProductCardCount is the number of alike siblings with a price that make a product list.
const minProductCardCount = 3

// orderLinkPattern matches an order button that is a link, whose label can hold the price.
var orderLinkPattern = regexp.MustCompile(`(?i)\b(?:add|buy|cart|basket|warenkorb)\b`)

var otherContentRoles = []string{
	"related", "upsell", "up-sell", "crosssell", "cross-sell", "crosselling", "recommend", "similar", "recently",
	"accessories", "minicart", "mini-cart", "cart-drawer", "newsletter", "breadcrumb", "announcement",
}

// isOtherContent matches navigation, recommendations and links to other pages.
func isOtherContent(page *page, element *dom.Node) bool {
	if href := element.Attribute("href"); element.Tag == "a" && !orderLinkPattern.MatchString(truncateField(href)) {
		link, err := page.url.Parse(href)
		return err == nil && link.Opaque == "" && (link.Path != page.url.Path || link.RawQuery != page.url.RawQuery)
	}
	return isOtherSection(element)
}

func isOtherSection(element *dom.Node) bool {
	return element.Tag == "nav" || containsAny(getRoleNames(element), otherContentRoles...)
}

// isInsideOtherContent ignores ancestors with an h1, whose classes describe the whole page.
func isInsideOtherContent(node *dom.Node) bool {
	for ancestor := range node.Ancestors() {
		if isOtherSection(ancestor) {
			return ancestor.Find(func(node *dom.Node) bool { return node.Tag == "h1" }) == nil
		}
	}
	return false
}

// removeProductCardPrices drops the prices in a list of products: alike siblings that each hold a
// price and a link.
func removeProductCardPrices(prices []visiblePrice, heading *dom.Node) []visiblePrice {
	type siblingGroup struct {
		parent     *dom.Node
		tag, class string
	}
	groups := map[siblingGroup][]*dom.Node{}
	for _, visible := range prices {
		for element := range visible.node.Ancestors() {
			if element.Contains(heading) {
				break
			}
			firstClass, _, _ := strings.Cut(strings.TrimSpace(element.Attribute("class")), " ")
			group := siblingGroup{element.Parent, element.Tag, firstClass}
			if !slices.Contains(groups[group], element) && isPossibleProductCard(element) {
				groups[group] = append(groups[group], element)
			}
		}
	}
	for _, cards := range groups {
		if len(cards) >= minProductCardCount {
			prices = slices.DeleteFunc(prices, func(visible visiblePrice) bool {
				return slices.ContainsFunc(cards, func(card *dom.Node) bool { return card.Contains(visible.node) })
			})
		}
	}
	return prices
}

func isPossibleProductCard(element *dom.Node) bool {
	const maxCardSize = 300
	return len(element.Descendants) <= maxCardSize &&
		element.Find(func(node *dom.Node) bool { return node.Tag == "a" }) != nil &&
		element.Find(func(node *dom.Node) bool { return node.Tag == "img" }) != nil
}
