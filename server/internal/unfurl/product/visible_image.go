package product

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

const (
	// maxImageDistance is how far, in nodes, a photo may be from the heading.
	maxImageDistance     = 2000
	maxVisibleImageCount = 100
	maxNamedImageCount   = 500
	minImageSideLength   = 100
	// galleryDepth is the number of ancestors that are searched for a gallery's class.
	galleryDepth = 5
)

var galleryRoles = []string{
	"gallery", "zoom", "product-im", "product_im", "productim", "product__media", "product-media", "product-photo",
	"main-im", "main_im", "mainim", "bigpic", "fancybox", "lightbox", "wp-post-image",
}

// listVisibleImageURLs returns the img elements near heading that look like the product's photo.
func listVisibleImageURLs(page *page, title string, heading *dom.Node) []string {
	if heading == nil {
		return listNamedImageURLs(page, title)
	}
	type candidate struct {
		source string
		score  int
	}
	var candidates []candidate
	examinedCount := 0
	for _, image := range page.elementsByTag["img"] {
		if max(image.Index-heading.Index, heading.Index-image.Index) > maxImageDistance || isSmallImage(image) {
			continue
		}
		if examinedCount++; examinedCount > maxVisibleImageCount {
			break
		}
		if score := scoreImage(image, heading, title); score > 0 {
			candidates = append(candidates, candidate{getImageSource(image), score})
		}
	}
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })

	var imageURLs []string
	for _, candidate := range candidates {
		imageURLs = append(imageURLs, candidate.source)
	}
	return imageURLs
}

// scoreImage counts the signs of a product photo: a gallery around it, and the name as its text.
func scoreImage(image, heading *dom.Node, title string) int {
	score := 0
	element := image
	for depth := 0; depth <= galleryDepth && element != nil; depth, element = depth+1, element.Parent {
		roles := getRoleNames(element)
		if !element.Contains(heading) && (strings.Contains(roles, "logo") || isOtherSection(element)) {
			return 0
		}
		if containsAny(roles, galleryRoles...) {
			score = 2
		}
	}
	if hasProductName(image, title) {
		score += 2
	}
	if score > 0 && containsAny(getRoleNames(image), "main", "primary", "featured") {
		score++
	}
	return score
}

// listNamedImageURLs serves pages without a heading, where only an image's text ties it to the product.
func listNamedImageURLs(page *page, title string) []string {
	var imageURLs []string
	for _, image := range limitCount(page.elementsByTag["img"], maxNamedImageCount) {
		if !isSmallImage(image) && hasProductName(image, title) && !isInsideOtherContent(image) {
			imageURLs = append(imageURLs, getImageSource(image))
		}
	}
	return imageURLs
}

func hasProductName(image *dom.Node, title string) bool {
	return measureSimilarity(truncateField(image.FirstAttribute("alt", "title")), []string{title}) >= minHeadingSimilarity
}

func isSmallImage(image *dom.Node) bool {
	width, err := strconv.Atoi(image.Attribute("width"))
	return err == nil && width < minImageSideLength
}

// getImageSource prefers the attributes of zoom and lazy-loading scripts, where src is a stand-in.
func getImageSource(image *dom.Node) string {
	source := image.FirstAttribute("data-zoom-image", "data-large_image", "data-src", "data-lazy-src", "data-original", "src")
	if source == "" || strings.HasPrefix(source, "data:") {
		// A srcset conventionally ends with its largest size.
		entries := strings.Split(image.FirstAttribute("data-srcset", "srcset"), ", ")
		return getFirst(strings.Fields(entries[len(entries)-1]))
	}
	return strings.ReplaceAll(source, "{width}", "1024")
}
