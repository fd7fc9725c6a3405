package product

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

// Element ids of Amazon's desktop and mobile layouts, best first.
var (
	amazonLayoutIDs = []string{"dp", "dp-container", "ppd", "centerCol"}
	amazonTitleIDs  = []string{"productTitle", "ebooksProductTitle", "title"}
	amazonImageIDs  = []string{"landingImage", "imgBlkFront", "ebooksImgBlkFront", "main-image"}
	// amazonPriceBoxIDs hold the price in an a-price element, among list and unit prices.
	amazonPriceBoxIDs = []string{
		"corePriceDisplay_desktop_feature_div", "corePriceDisplay_mobile_feature_div", "corePrice_feature_div",
		"corePrice_desktop", "corePrice_mobile_feature_div", "apex_desktop", "buybox", "centerCol",
	}
	// amazonPriceIDs hold nothing but the price.
	amazonPriceIDs = []string{
		"priceblock_dealprice", "priceblock_saleprice", "priceblock_ourprice", "price_inside_buybox",
		"newBuyBoxPrice", "kindle-price",
	}
)

// readAmazon reads an Amazon product page, which has no metadata. The result is final: where the
// buy box has no price, the other prices on the page belong to other products.
func readAmazon(page *page) (result evidence, isAmazon bool) {
	elementsByID := map[string]*dom.Node{}
	if slices.Contains(strings.Split(page.url.Hostname(), "."), "amazon") {
		for _, node := range slices.Backward(page.root.Descendants) {
			elementsByID[node.Attribute("id")] = node
		}
	}
	findElements := func(ids []string) (elements []*dom.Node) {
		for _, id := range ids {
			if element := elementsByID[id]; element != nil {
				elements = append(elements, element)
			}
		}
		return elements
	}

	title := getFirst(findElements(amazonTitleIDs))
	if title == nil || len(findElements(slices.Concat(amazonLayoutIDs, amazonPriceBoxIDs, amazonPriceIDs))) == 0 {
		return evidence{}, false
	}
	result.names = []string{cleanText(title.Text())}
	for _, image := range findElements(amazonImageIDs) {
		result.imageURLs = append(result.imageURLs, image.Attribute("data-old-hires"), findLargestAmazonImage(image), image.Attribute("src"))
	}
	result.imageURLs = append(result.imageURLs, page.getMeta("og:image"))
	for _, layout := range findElements(amazonLayoutIDs) {
		if image := layout.Find(isAmazonProductImage); image != nil {
			result.imageURLs = append(result.imageURLs, image.Attribute("src"))
		}
	}
	if elementsByID["outOfStock"] == nil {
		result.prices = readAmazonPrices(findElements(amazonPriceIDs), findElements(amazonPriceBoxIDs))
	}
	return result, true
}

func readAmazonPrices(priceElements, priceBoxes []*dom.Node) []price {
	for _, box := range priceBoxes {
		if element := box.Find(isAmazonPriceToPay); element != nil {
			priceElements = append(priceElements, element)
		}
	}
	var prices []price
	for _, element := range priceElements {
		if match := getFirst(money.FindPrices(readPriceText(element))); match.Amount != 0 {
			prices = append(prices, price{match.Amount, match.Symbol})
		}
	}
	return prices
}

func isAmazonPriceToPay(node *dom.Node) bool {
	if node.HasClass("priceToPay", "apexPriceToPay", "offer-price") {
		return true
	}
	return node.HasClass("a-price") && !node.HasClass("a-text-price") && !node.HasAttribute("data-a-strike")
}

// isAmazonProductImage relies on the path: /images/I/ holds item photos, /images/G/ site graphics.
func isAmazonProductImage(node *dom.Node) bool {
	return node.Tag == "img" && strings.Contains(node.Attribute("src"), "/images/I/")
}

// findLargestAmazonImage reads data-a-dynamic-image, which maps each address to its dimensions.
func findLargestAmazonImage(image *dom.Node) string {
	var dimensionsByURL map[string][2]int
	if json.Unmarshal([]byte(image.Attribute("data-a-dynamic-image")), &dimensionsByURL) != nil || len(dimensionsByURL) == 0 {
		return ""
	}
	return slices.MaxFunc(slices.Sorted(maps.Keys(dimensionsByURL)), func(a, b string) int {
		return cmp.Compare(dimensionsByURL[a][0], dimensionsByURL[b][0])
	})
}
