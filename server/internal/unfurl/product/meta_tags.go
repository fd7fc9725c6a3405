package product

import (
	"cmp"
	"strings"

	"wishbow/server/internal/unfurl/money"
)

// priceTagPrefixes each have an "amount" and a "currency" tag.
var priceTagPrefixes = []string{"product:sale_price:", "product:price:", "og:price:", "og:product:price:"}

// readMetaTags reads Open Graph and Twitter card tags. Their titles are in page.titles.
func readMetaTags(page *page) evidence {
	result := evidence{imageURLs: []string{
		page.getMeta("og:image:secure_url", "og:image", "og:image:url"),
		page.getMeta("twitter:image", "twitter:image:src"),
	}}
	for _, prefix := range priceTagPrefixes {
		if match, isValid := money.ParseMetadata(truncatePriceText(page.meta[prefix+"amount"])); isValid {
			symbol := page.getMeta(prefix+"currency", "product:price:currency", "og:price:currency")
			result.prices = append(result.prices, price{match.Amount, cmp.Or(symbol, match.Symbol)})
		}
	}
	if containsAny(strings.ToLower(page.meta["twitter:label1"]), "price", "preis", "prix", "precio", "prezzo", "prijs") {
		if match, isValid := money.ParseText(cleanText(page.meta["twitter:data1"])); isValid {
			result.prices = append(result.prices, price{match.Amount, match.Symbol})
		}
	}
	return result
}
