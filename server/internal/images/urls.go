package images

import (
	"regexp"
	"strings"
)

// RoutePrefix is the path under which the Store serves its files.
const RoutePrefix = "/images/"

const (
	detailSuffix = ".jpg"
	gridSuffix   = "-grid.jpg"
)

// fileNamePattern captures the image name, which is the output of rand.Text.
var fileNamePattern = regexp.MustCompile(`^([A-Z2-7]{26,})(?:-grid)?\.jpg$`)

// URL returns the address of the detail size of the image name.
func (s *Store) URL(name string) string {
	return s.urlPrefix + name + detailSuffix
}

// ThumbnailURL returns the address of the grid size of the image name.
func (s *Store) ThumbnailURL(name string) string {
	return s.urlPrefix + name + gridSuffix
}

// ParseURL returns the image name in an address from URL or ThumbnailURL, and ErrNotFound for any
// other address.
func (s *Store) ParseURL(imageURL string) (string, error) {
	fileName, hasPrefix := strings.CutPrefix(imageURL, s.urlPrefix)
	match := fileNamePattern.FindStringSubmatch(fileName)
	if !hasPrefix || match == nil {
		return "", ErrNotFound
	}
	return match[1], nil
}
