package unfurl

import (
	"bytes"
	"context"
	"errors"
	"regexp"
	"slices"

	"wishbow/server/internal/images"
)

var (
	// thumbnailWidthPattern matches a query parameter that asks an image CDN for under 400 pixels.
	thumbnailWidthPattern = regexp.MustCompile(`([?&](?:w|wid|width|imwidth|sw)=)[1-3]?\d{2}(&|$)`)
	heightPattern         = regexp.MustCompile(`[?&](?:h|hei|height|imheight|sh)=`)
)

// copyFirstImage stores the first usable picture of imageURLs and returns its new address, or "".
func (s *Service) copyFirstImage(ctx context.Context, userID string, imageURLs []string) string {
	for _, imageURL := range addLargerSizes(imageURLs) {
		data, err := s.fetcher.fetchImage(ctx, imageURL)
		if err != nil {
			continue
		}
		name, err := s.images.Save(ctx, userID, bytes.NewReader(data))
		if err == nil {
			return s.images.URL(name)
		}
		if ctx.Err() == nil && !errors.Is(err, images.ErrUnsupported) && !errors.Is(err, images.ErrTooLarge) {
			s.logger.ErrorContext(ctx, "store product image", "error", err)
			break
		}
	}
	return ""
}

// addLargerSizes puts a request for a larger size before each thumbnail. The original stays as the
// next choice, because a CDN with signed addresses refuses the change.
func addLargerSizes(imageURLs []string) []string {
	var result []string
	for _, imageURL := range imageURLs {
		if !heightPattern.MatchString(imageURL) {
			result = append(result, thumbnailWidthPattern.ReplaceAllString(imageURL, "${1}1200${2}"))
		}
		result = append(result, imageURL)
	}
	return slices.Compact(result)
}
