package product

import (
	"cmp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/money"
)

const maxSpecificationCount = 8

// listVariants returns one variant for each offer of a schema.org product and of its variants.
func (g *schemaGraph) listVariants(product entity) []variant {
	var variants []variant
	for _, member := range append(g.resolveEntities(product, "hasVariant"), product) {
		offers := g.listOffers(member)
		if len(offers) == 0 {
			continue
		}
		imageURL := getFirst(g.listImageURLs(member))
		for _, offer := range offers {
			if len(variants) == maxVariantCount {
				return variants
			}
			variants = append(variants, variant{
				prices:   readOfferPrices(offer),
				imageURL: imageURL,
				link:     cmp.Or(offer.getText("url"), member.getText("url")),
				identifiers: []string{
					offer.getText("sku"), member.getText("sku"), member.getText("size"), member.getText("color"),
				},
				isSecondary: containsAny(strings.ToLower(offer.getText("availability")+offer.getText("itemCondition")),
					"outofstock", "soldout", "discontinued", "usedcondition", "refurbished"),
			})
		}
	}
	return variants
}

// listOffers puts the offers in an AggregateOffer before the aggregate, whose lowPrice is the last resort.
func (g *schemaGraph) listOffers(product entity) []entity {
	var offers []entity
	for _, offer := range g.resolveEntities(product, "offers") {
		if len(offers) < maxVariantCount {
			offers = append(append(offers, g.resolveEntities(offer, "offers")...), offer)
		}
	}
	if product.get("price") != nil {
		offers = append(offers, product)
	}
	return offers
}

func readOfferPrices(offer entity) []price {
	var salePrices, otherPrices []price
	for _, specification := range limitCount(offer.getEntities("priceSpecification"), maxSpecificationCount) {
		symbol := cmp.Or(specification.getText("priceCurrency"), offer.getText("priceCurrency"))
		priceType := strings.ToLower(specification.getText("priceType"))
		switch {
		case isConditionalSpecification(specification):
		case strings.HasSuffix(priceType, "saleprice"):
			salePrices = appendPrice(salePrices, specification.getText("price"), symbol)
		case priceType == "":
			otherPrices = appendPrice(otherPrices, specification.getText("price", "minPrice"), symbol)
		}
	}
	symbol := cmp.Or(offer.getText("priceCurrency"), getFirst(otherPrices).symbol)
	prices := slices.Concat(appendPrice(salePrices, offer.getText("price"), symbol), otherPrices)
	return appendPrice(prices, offer.getText("lowPrice"), symbol)
}

// isConditionalSpecification matches a price per unit, per period, for members or for delivery.
func isConditionalSpecification(specification entity) bool {
	return specification.hasType("deliverychargespecification", "paymentchargespecification") ||
		slices.ContainsFunc([]string{"referenceQuantity", "billingDuration", "validForMemberTier"},
			func(property string) bool { return specification.get(property) != nil })
}

// appendPrice adds the price in a metadata field to prices, if it is valid.
func appendPrice(prices []price, text, symbol string) []price {
	match, isValid := money.ParseMetadata(truncatePriceText(unescapeEntities(text)))
	if !isValid {
		return prices
	}
	return append(prices, price{match.Amount, cmp.Or(symbol, match.Symbol)})
}
