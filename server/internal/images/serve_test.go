package images_test

import (
	"image/color"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/internal/apptest"
)

func TestServeHTTP_MarksImageImmutable(t *testing.T) {
	server := apptest.NewServer(t)
	stored := server.SignIn("Anna").UploadImage(apptest.EncodePNG(t, 8, 8, color.Black))

	response := server.GetImage(stored.ImageURL)

	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestServeHTTP_AnswersOtherPathsWithUncachedNotFound(t *testing.T) {
	client := apptest.NewServer(t).NewClient()
	for _, path := range []string{"/images/", "/images/..%2Fgo.mod", "/images/" + strings.Repeat("A", 26) + ".jpg"} {
		response := client.Get(path)

		response.RequireStatus(http.StatusNotFound)
		assert.NotContains(t, response.Header.Get("Cache-Control"), "immutable")
	}
}
