// Package product reads the title, pictures and price of a product from a shop's HTML.
package product

import (
	"net/url"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

// Product is what a page says about its product. A field that could not be read is empty.
type Product struct {
	Title string
	// ImageURLs are absolute http(s) addresses, best first.
	ImageURLs []string
	// PriceAmount is a decimal with two fraction digits.
	PriceAmount string
	// Currency is an ISO 4217 code. It is set only together with PriceAmount.
	Currency string
}

// price is an amount with the currency symbol or code that the page gives for it, if any.
type price struct {
	amount money.Amount
	symbol string
}

// evidence is what one source says about the product. Each list is ordered best first.
type evidence struct {
	names     []string
	imageURLs []string
	prices    []price
	// isLinkedVariant means that the prices and images are those of the variant in the page's URL.
	isLinkedVariant bool
}

// metadataSources are in order of trust.
var metadataSources = []func(*page) evidence{readVariationForm, readJSONLD, readMicrodata, readMetaTags}

// Extract reads the product from body, the HTML that pageURL answered with contentType.
func Extract(body []byte, contentType string, pageURL *url.URL) (Product, error) {
	root, err := dom.Parse(decodeBody(body, contentType))
	if err != nil {
		return Product{}, err
	}

	page := newPage(root, pageURL)
	if amazon, isAmazon := readAmazon(page); isAmazon {
		return buildProduct(page, amazon.names[0], amazon.imageURLs, getFirst(amazon.prices)), nil
	}
	return extractGeneral(page), nil
}

func extractGeneral(page *page) Product {
	var sources []evidence
	for _, readSource := range metadataSources {
		sources = append(sources, readSource(page))
	}
	if isBlockPage(page, sources) {
		return Product{}
	}

	title, heading := chooseTitle(page, sources)
	chosenPrice := choosePrice(page, sources, readVisiblePrices(page, heading))
	if chosenPrice.amount == 0 {
		chosenPrice = readScriptPrice(page, title)
	}
	if title == "" && chosenPrice.amount == 0 {
		return Product{}
	}
	return buildProduct(page, title, listImageURLs(page, sources, title, heading), chosenPrice)
}

func buildProduct(page *page, title string, imageURLs []string, chosenPrice price) Product {
	product := Product{Title: truncateTitle(title), ImageURLs: selectImageURLs(page, imageURLs, title)}
	if chosenPrice.amount != 0 {
		product.PriceAmount = chosenPrice.amount.String()
		product.Currency = resolveCurrency(page, chosenPrice.symbol)
	}
	return product
}

// getSole returns the only element, or nil if there are none or several.
func getSole(elements []*dom.Node) *dom.Node {
	if len(elements) != 1 {
		return nil
	}
	return elements[0]
}

// limitCount returns at most the first maxCount of values.
func limitCount[T any](values []T, maxCount int) []T {
	return values[:min(len(values), maxCount)]
}

// getFirst returns the first of values, or the zero value.
func getFirst[T any](values []T) (first T) {
	if len(values) > 0 {
		first = values[0]
	}
	return first
}
