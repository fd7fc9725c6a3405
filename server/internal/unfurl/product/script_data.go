package product

import (
	"cmp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/money"
)

// scriptPriceProperties are the usual names of the price to pay, best first.
var scriptPriceProperties = []string{"salePrice", "currentPrice", "finalPrice", "sellingPrice", "price"}

// readScriptPrice reads the JSON state of a page that renders in the browser, such as Next.js's
// __NEXT_DATA__. It answers only if all objects that carry the product's name agree on one price.
func readScriptPrice(page *page, title string) price {
	name := joinWords(title)
	if name == "" {
		return price{}
	}
	var prices []price
	for _, source := range page.listJSONScripts("application/json") {
		if value, err := decodeJSON(source); err == nil {
			prices = appendNamedPrices(prices, value, name)
		}
	}
	first := getFirst(prices)
	if slices.ContainsFunc(prices, func(other price) bool { return other.amount != first.amount }) {
		return price{}
	}
	return first
}

func appendNamedPrices(prices []price, value any, name string) []price {
	for _, object := range listEntities(value) {
		if joinWords(object.getText("name", "title", "productName")) == name {
			if objectPrice := readObjectPrice(object); objectPrice.amount != 0 {
				prices = append(prices, objectPrice)
			}
			continue
		}
		for _, child := range object {
			prices = appendNamedPrices(prices, child, name)
		}
	}
	return prices
}

func readObjectPrice(object entity) price {
	for _, property := range scriptPriceProperties {
		if object.get(property) == nil {
			continue
		}
		text, symbol := object.getText(property), object.getText("currency", "currencyCode")
		if nested := getFirst(object.getEntities(property)); nested != nil {
			text, symbol = nested.getText("value", "amount"), cmp.Or(nested.getText("currency", "currencyCode"), symbol)
		}
		// A bare integer could be in cents or in units.
		match, isValid := money.ParseMetadata(text)
		if !isValid || match.Symbol == "" && !strings.ContainsAny(text, ".,") {
			return price{}
		}
		return price{match.Amount, cmp.Or(symbol, match.Symbol)}
	}
	return price{}
}
