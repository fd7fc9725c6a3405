package product

import (
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

const (
	maxImageCount = 3
	// maxImageCandidateCount bounds the addresses that are examined per source.
	maxImageCandidateCount = 20
)

// nonPhotoPattern matches the paths of logos and placeholders, and captures the telling word.
var nonPhotoPattern = regexp.MustCompile(`(logo|favicon|placeholder|sprite|spinner|spacer|kein_?bild|coming[-_]?soon)|` +
	`(?:^|[^a-z])(icons?|blank|loading|loader|no[-_]?(?:image|img|pic|picture|photo|foto)|default[-_](?:og|share|image))(?:$|[^a-z])`)

// listImageURLs returns the addresses of possible product photos, best first.
func listImageURLs(page *page, sources []evidence, title string, heading *dom.Node) []string {
	var imageURLs []string
	sharingImageURL := page.getMeta("og:image")
	for _, source := range sources {
		candidates := limitCount(source.imageURLs, maxImageCandidateCount)
		// Among the product's photos, the one in og:image is the shop's own choice.
		isSharingImage := func(candidate string) bool { return getFileName(candidate) == getFileName(sharingImageURL) }
		if !source.isLinkedVariant && sharingImageURL != "" && slices.ContainsFunc(candidates, isSharingImage) {
			imageURLs = append(imageURLs, sharingImageURL)
		}
		imageURLs = append(imageURLs, candidates...)
	}
	for _, link := range page.elementsByTag["link"] {
		if link.Attribute("rel") == "image_src" {
			imageURLs = append(imageURLs, link.Attribute("href"))
			break
		}
	}
	return append(imageURLs, listVisibleImageURLs(page, title, heading)...)
}

func getFileName(imageURL string) string {
	withoutQuery, _, _ := strings.Cut(imageURL, "?")
	return path.Base(withoutQuery)
}

// selectImageURLs resolves candidates against the page and keeps the first few photos.
func selectImageURLs(page *page, candidates []string, title string) []string {
	baseURL, err := page.url.Parse(truncateField(page.getAttribute("base", "href")))
	if err != nil {
		baseURL = page.url
	}
	var imageURLs []string
	for _, candidate := range candidates {
		candidate = strings.TrimSpace(unescapeEntities(candidate))
		imageURL, err := baseURL.Parse(candidate)
		if candidate == "" || err != nil || !isPhotoURL(imageURL, title) || slices.Contains(imageURLs, imageURL.String()) {
			continue
		}
		if imageURLs = append(imageURLs, imageURL.String()); len(imageURLs) == maxImageCount {
			break
		}
	}
	return imageURLs
}

// isPhotoURL allows a word such as "logo" when the product's name has it too.
func isPhotoURL(imageURL *url.URL, title string) bool {
	imagePath := strings.ToLower(truncateField(imageURL.Path))
	isWebURL := (imageURL.Scheme == "http" || imageURL.Scheme == "https") && imageURL.Host != ""
	isTemplate := strings.Contains(imagePath, "{{")
	if !isWebURL || isTemplate || len(imagePath) <= 1 || path.Ext(imagePath) == ".svg" || path.Ext(imagePath) == ".ico" {
		return false
	}
	match := nonPhotoPattern.FindStringSubmatch(imagePath)
	return match == nil || strings.Contains(strings.ToLower(title), match[1]+match[2])
}
