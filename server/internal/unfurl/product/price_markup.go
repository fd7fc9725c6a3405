package product

import (
	"regexp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

// maxWrapperSize is the size, in nodes, up to which an ancestor describes the price in it.
const maxWrapperSize = 40

// maxVATFactor is above the highest rate of VAT.
const maxVATFactor = 1.3

// The patterns apply to the result of getRoleNames.
var (
	priceRolePattern  = regexp.MustCompile(`price|preis|prix|precio|prezzo|preco|prijs|pris|cena|money|amount`)
	struckRolePattern = regexp.MustCompile(`(?:^|[^:])line-?through|strike|crossed|barre`)
	formerRolePattern = regexp.MustCompile(`(?:^|[^a-z])(?:old|was|rrp|uvp|msrp)|price-?(?:old|was)|compare|original|previous|` +
		`(?:list|before|regular|standard|base)[-_]*price|price[-_]*(?:list|before|regular|standard)|streich`)
	netRolePattern       = regexp.MustCompile(`(?:excl(?:uding)?|ex|without)[-_]?(?:tax|vat)|netto|price[-_]net\b`)
	unrelatedRolePattern = regexp.MustCompile(`shipping|delivery|versand|instal+ment|financ|klarna|afterpay|monthly|` +
		`saving|(?:^|[^a-z])saved?(?:$|[^a-z])|discount[-_]*amount|per[-_]?unit|price[-_]*per|grundpreis|coupon|add-?ons?\b`)
)

// refineKinds adds what the markup and the other prices say to the kinds that the labels gave.
func refineKinds(prices []visiblePrice, heading *dom.Node) {
	hasFormerRole := make([]bool, len(prices))
	for index := range prices {
		hasFormerRole[index] = classifyByMarkup(&prices[index], prices, heading)
	}
	// A net price without a gross one is the price to pay, as in the United States.
	for index, shown := range prices {
		if shown.kind == kindNet && !slices.ContainsFunc(prices, shown.isNetPriceOf) {
			prices[index].kind = kindCurrent
		}
	}
	// Templates also use classes such as "regular-price" for the only price of a product.
	for index, shown := range prices {
		if _, isReduced := findReducedPrice(shown, prices); isReduced && hasFormerRole[index] {
			prices[index].kind = kindFormer
		}
	}
}

func (p visiblePrice) isNetPriceOf(other visiblePrice) bool {
	return other.kind == kindCurrent && other.amount >= p.amount && float64(other.amount) <= float64(p.amount)*maxVATFactor
}

// classifyByMarkup refines target from the elements around it, and reports whether a class hints
// at a former price. An element that also holds another amount says nothing about the kind.
func classifyByMarkup(target *visiblePrice, prices []visiblePrice, heading *dom.Node) (hasFormerRole bool) {
	for element := range target.node.Ancestors() {
		if len(element.Descendants) > maxWrapperSize && element != target.node.Parent {
			break
		}
		roles := getRoleNames(element)
		if priceRolePattern.MatchString(roles) || element.Attribute("itemprop") == "price" {
			target.isInPriceElement = true
		}
		isShared := slices.ContainsFunc(prices, func(other visiblePrice) bool {
			return other.amount != target.amount && element.Contains(other.node)
		})
		switch {
		case isStruckThrough(element), !isShared && struckRolePattern.MatchString(roles):
			target.kind = kindFormer
		case isShared || target.kind != kindCurrent:
		case netRolePattern.MatchString(roles):
			target.kind = kindNet
		case element.Contains(heading):
		case unrelatedRolePattern.MatchString(roles), len(element.Descendants) <= maxWrapperSize/2 && element.Find(isCheckbox) != nil:
			target.kind = kindUnrelated
		case formerRolePattern.MatchString(roles):
			hasFormerRole = true
		}
	}
	return hasFormerRole && target.kind == kindCurrent
}

// isCheckbox marks an optional extra, such as gift wrap or a warranty.
func isCheckbox(node *dom.Node) bool {
	return node.Tag == "input" && node.Attribute("type") == "checkbox"
}

func isStruckThrough(element *dom.Node) bool {
	return element.Tag == "del" || element.Tag == "s" || element.Tag == "strike" ||
		strings.Contains(element.Attribute("style"), "line-through")
}
