package product

import (
	"net/url"
	"slices"

	"wishbow/server/internal/unfurl/dom"
)

// readVariationForm reads the variants that WooCommerce embeds in its order form. Such pages fill
// in the visible price by script, and their JSON-LD often has the price without tax.
func readVariationForm(page *page) evidence {
	forms := page.elementsByTag["form"]
	index := slices.IndexFunc(forms, func(form *dom.Node) bool { return form.HasAttribute("data-product_variations") })
	if index < 0 || isInsideOtherContent(forms[index]) {
		return evidence{}
	}
	source := forms[index].Attribute("data-product_variations")
	value, err := decodeJSON(source[:min(len(source), maxJSONBytes)])
	if err != nil {
		return evidence{}
	}

	var variants []variant
	for _, variation := range listEntities(value) {
		parameters := url.Values{"variation_id": {variation.getText("variation_id")}}
		for name, option := range getFirst(variation.getEntities("attributes")) {
			parameters.Set(name, formatValue(option))
		}
		variants = append(variants, variant{
			prices:      appendPrice(nil, variation.getText("display_price"), ""),
			imageURL:    getFirst(variation.getEntities("image")).getText("full_src", "src"),
			link:        "?" + parameters.Encode(),
			isSecondary: variation["is_in_stock"] == false,
		})
	}
	result := addVariants(page, evidence{}, variants)
	if !result.isLinkedVariant {
		// The product's main picture is a better default than that of its first variant.
		result.imageURLs = nil
	}
	return result
}
