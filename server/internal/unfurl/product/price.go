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
			return cmp.Or(findConfirmedPrice(source.prices, visible), correctVariantPrice(source.prices[0], visible))
		}
		declared = append(declared, source.prices...)
	}

	main := findMainVisiblePrice(visible)
	if len(declared) == 0 {
		return main.price
	}
	if confirmed := findConfirmedPrice(declared, visible); confirmed.amount != 0 {
		if isGrossOf(main.amount, confirmed.amount) && isNeighborOfAmount(main, confirmed.amount, visible) {
			return main.price
		}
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

// correctVariantPrice returns the sale price if the page displays declared as struck through.
func correctVariantPrice(declared price, visible []visiblePrice) price {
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
	if corrected := correctVariantPrice(first, visible); corrected != first {
		return corrected
	}
	isOtherCurrency := main.isInPriceElement && money.IsSymbol(first.symbol) &&
		first.symbol != main.symbol && !money.IsSymbolOf(main.symbol, first.symbol)
	if isOtherCurrency || slices.ContainsFunc(declared, func(net price) bool { return isGrossOf(main.amount, net.amount) }) {
		return main.price
	}

	hasSeveralAmounts := slices.ContainsFunc(declared, func(other price) bool { return other.amount != first.amount })
	if hasSeveralAmounts && hasVariantParameter(page) {
		return main.price
	}
	for _, other := range declared {
		if other.amount == first.amount {
			first.symbol = cmp.Or(first.symbol, other.symbol)
		}
	}
	return first
}

// findMainVisiblePrice returns the first current price that is set like a price tag, or the zero value.
func findMainVisiblePrice(visible []visiblePrice) visiblePrice {
	for _, shown := range visible {
		isMarked := shown.isInPriceElement && shown.textDistance <= maxPriceElementDistance
		isPlain := shown.isStandalone && !shown.isBeforeHeading && shown.textDistance <= maxPlainPriceDistance
		if shown.kind == kindCurrent && (isMarked || isPlain) {
			return preferReducedPrice(shown, visible)
		}
	}
	return visiblePrice{}
}

// preferReducedPrice handles a former price that only a style sheet strikes through: of two
// neighbouring prices the lower one is current, unless it is the same price without VAT.
func preferReducedPrice(shown visiblePrice, visible []visiblePrice) visiblePrice {
	if reduced, isReduced := findReducedPrice(shown, visible); isReduced && !isGrossOf(shown.amount, reduced.amount) {
		return reduced
	}
	return shown
}

func isNeighborOfAmount(shown visiblePrice, amount money.Amount, visible []visiblePrice) bool {
	return slices.ContainsFunc(visible, func(other visiblePrice) bool {
		return other.amount == amount && other.isNeighborOf(shown)
	})
}

// isGrossOf reports whether gross is net plus VAT, give or take rounding.
func isGrossOf(gross, net money.Amount) bool {
	return gross > net && slices.ContainsFunc(vatPercentages, func(percentage float64) bool {
		return math.Abs(float64(net)*(1+percentage/100)-float64(gross)) <= 1.2
	})
}
