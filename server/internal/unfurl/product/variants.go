package product

import (
	"path"
	"regexp"
	"slices"
	"strings"
)

const maxVariantCount = 300

// variantParameterPattern matches the query parameters by which shops select a variant.
var variantParameterPattern = regexp.MustCompile(`^(?:variant|variation|sku|size|colou?r|attribute_|dwvar_)`)

// variant is one purchasable form of the product.
type variant struct {
	prices   []price
	imageURL string
	// link is the variant's own address, which may be relative.
	link string
	// identifiers are values by which a link may name the variant, such as its SKU or size.
	identifiers []string
	// isSecondary marks a variant that is sold out or not new.
	isSecondary bool
}

// addVariants adds the linked variant to result, or all variants if the link singles out none.
func addVariants(page *page, result evidence, variants []variant) evidence {
	variants = slices.DeleteFunc(limitCount(variants, maxVariantCount),
		func(candidate variant) bool { return len(candidate.prices) == 0 })
	if linked := selectLinkedVariants(page, variants); len(linked) < len(variants) {
		variants = linked
		result.isLinkedVariant = true
		result.imageURLs = slices.Insert(result.imageURLs, 0, linked[0].imageURL)
	}

	var secondaryPrices []price
	for _, candidate := range variants {
		if candidate.isSecondary {
			secondaryPrices = append(secondaryPrices, candidate.prices...)
		} else {
			result.prices = append(result.prices, candidate.prices...)
		}
		result.imageURLs = append(result.imageURLs, candidate.imageURL)
	}
	result.prices = append(result.prices, secondaryPrices...)
	return result
}

// selectLinkedVariants returns the variants that agree with the most parts of the page's URL.
func selectLinkedVariants(page *page, variants []variant) []variant {
	linkValues := map[string]bool{strings.ToLower(path.Base(page.url.Path)): true}
	for name := range page.parameters {
		linkValues[page.parameters.Get(name)] = true
	}

	var best []variant
	bestCount := 0
	for _, candidate := range variants {
		matchCount := countLinkMatches(page, candidate.link)
		for _, identifier := range candidate.identifiers {
			if identifier != "" && linkValues[strings.ToLower(identifier)] {
				matchCount++
			}
		}
		if matchCount > bestCount {
			best, bestCount = nil, matchCount
		}
		if matchCount == bestCount {
			best = append(best, candidate)
		}
	}
	return best
}

// countLinkMatches counts the path and each parameter that link shares with the page's URL.
func countLinkMatches(page *page, link string) int {
	variantURL, err := page.url.Parse(unescapeEntities(link))
	if err != nil {
		return 0
	}
	matchCount := 0
	if variantURL.Path == page.url.Path {
		matchCount++
	}
	if link == "" {
		return matchCount
	}
	for name, values := range parseParameters(variantURL) {
		if values[0] != "" && page.parameters.Get(name) == values[0] {
			matchCount++
		}
	}
	return matchCount
}

func hasVariantParameter(page *page) bool {
	for name := range page.parameters {
		if variantParameterPattern.MatchString(name) {
			return true
		}
	}
	return false
}
