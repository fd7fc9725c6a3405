package product

import (
	"cmp"
	"math"
	"slices"

	"wishbow/server/internal/unfurl/money"
)

// How far, in bytes of text, a price that no metadata confirms may be from the heading.
const (
	maxPriceElementDistance = 6000
	maxPlainPriceDistance   = 400
)

// vatPercentages are the standard and common reduced rates of VAT and GST.
var vatPercentages = []float64{5, 5.5, 6, 7, 7.7, 8, 8.1, 9, 10, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 25.5, 27}

// choosePrice returns the price to pay, or the zero price. Metadata says which amounts belong to the
// product; the visible prices say which of them is current, and expose list and net prices.
func choosePrice(page *page, sources []evidence, visible []visiblePrice) price {
	var declared []price
	for _, source := range sources {
		if source.isLinkedVariant {
			// The page may display its default variant and switch by script.
			return cmp.Or(findConfirmedPrice(source.prices, visible), correctListPrice(source.prices[0], visible))
		}
		declared = append(declared, source.prices...)
	}

	main := findMainVisiblePrice(visible)
	if len(declared) == 0 {
		return main.price
	}
	if confirmed := findConfirmedPrice(declared, visible); confirmed.amount != 0 {
		return confirmed
	}
	return chooseUnconfirmedPrice(page, declared, main, visible)
}

// findConfirmedPrice returns the first price displayed as current that the metadata also has.
func findConfirmedPrice(declared []price, visible []visiblePrice) price {
	for _, shown := range visible {
		index := slices.IndexFunc(declared, func(candidate price) bool { return candidate.amount == shown.amount })
		if shown.kind != kindCurrent || index < 0 {
			continue
		}
		// A code is more exact than "$", but templates also ship with a code that the shop never changed.
		if money.IsSymbolOf(shown.symbol, declared[index].symbol) {
			return declared[index]
		}
		return shown.price
	}
	return price{}
}

// correctListPrice returns the sale price if the page displays declared as struck through.
func correctListPrice(declared price, visible []visiblePrice) price {
	for _, shown := range visible {
		if shown.amount == declared.amount && shown.kind == kindFormer {
			if reduced, isReduced := findReducedPrice(shown, visible); isReduced {
				return reduced.price
			}
		}
	}
	return declared
}

func chooseUnconfirmedPrice(page *page, declared []price, main visiblePrice, visible []visiblePrice) price {
	first := declared[0]
	if corrected := correctListPrice(first, visible); corrected != first {
		return corrected
	}
	// Without a match in the metadata, the first price may be that of another variant.
	isVariantUnknown := hasVariantParameter(page) &&
		slices.ContainsFunc(declared, func(other price) bool { return other.amount != first.amount })
	if isVariantUnknown || isContradictedBy(main, first, visible) {
		return main.price
	}
	for _, other := range declared {
		if other.amount == first.amount {
			first.symbol = cmp.Or(first.symbol, other.symbol)
		}
	}
	return first
}

// isContradictedBy reports whether main shows declared to be without VAT, in cents, in another
// currency or out of date.
func isContradictedBy(main visiblePrice, declared price, visible []visiblePrice) bool {
	if isGrossOf(main.amount, declared.amount) || main.amount*100 == declared.amount {
		return true
	}
	if !main.isInPriceElement {
		return false
	}
	if money.IsSymbol(declared.symbol) && declared.symbol != main.symbol && !money.IsSymbolOf(main.symbol, declared.symbol) {
		return true
	}
	isDisplayed := slices.ContainsFunc(visible, func(shown visiblePrice) bool {
		return shown.amount == declared.amount && shown.kind == kindUnrelated
	})
	isComparable := main.amount*2 >= declared.amount && main.amount <= declared.amount*2
	return !isDisplayed && isComparable && main.isPriceTagAfterHeading() && !isGrossOf(declared.amount, main.amount)
}

func (p visiblePrice) isPriceTagAfterHeading() bool {
	return p.isStandalone && !p.isBeforeHeading && p.textDistance <= maxPlainPriceDistance
}

// findMainVisiblePrice returns the first current price that is set like a price tag, or the zero value.
func findMainVisiblePrice(visible []visiblePrice) visiblePrice {
	for _, shown := range visible {
		isMarked := shown.isInPriceElement && shown.textDistance <= maxPriceElementDistance
		if shown.kind == kindCurrent && (isMarked || shown.isPriceTagAfterHeading()) {
			return preferReducedPrice(shown, visible)
		}
	}
	return visiblePrice{}
}

// preferReducedPrice handles a former price that only a style sheet strikes through: of two
// neighbouring prices the lower one is current, unless it is the same price without VAT.
func preferReducedPrice(shown visiblePrice, visible []visiblePrice) visiblePrice {
	reduced, isReduced := findReducedPrice(shown, visible)
	// 49.99 and 39.99 are 25% apart like a gross and a net price, but VAT rarely keeps the cents.
	isNetPrice := isGrossOf(shown.amount, reduced.amount) && shown.amount%100 != reduced.amount%100
	if !isReduced || !reduced.canBeSalePrice || isNetPrice {
		return shown
	}
	return reduced
}

// isGrossOf reports whether gross is net plus VAT, give or take rounding.
func isGrossOf(gross, net money.Amount) bool {
	return gross > net && slices.ContainsFunc(vatPercentages, func(percentage float64) bool {
		return math.Abs(float64(net)*(1+percentage/100)-float64(gross)) <= 1.2
	})
}
