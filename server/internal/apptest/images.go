package apptest

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"mime/multipart"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
)

// EncodePNG returns a PNG file of one colour.
func EncodePNG(t testing.TB, width, height int, fill color.Color) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, imaging.New(width, height, fill)))
	return file.Bytes()
}

// EncodeMultipart returns a form that has file in the field fieldName.
func EncodeMultipart(t testing.TB, fieldName string, file []byte) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile(fieldName, "photo")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// PostImage sends file to POST /images.
func (c *Client) PostImage(file []byte) *Response {
	c.Server.t.Helper()
	contentType, body := EncodeMultipart(c.Server.t, "file", file)
	return c.SendRaw(http.MethodPost, "/images", contentType, body)
}

// UploadImage is PostImage for a file that the server accepts.
func (c *Client) UploadImage(file []byte) api.Image {
	c.Server.t.Helper()
	return Decode[api.Image](c.PostImage(file), http.StatusCreated)
}

// GetImage requests an imageUrl of the server without a session.
func (s *Server) GetImage(imageURL string) *Response {
	return s.NewClient().Get(strings.TrimPrefix(imageURL, PublicURL))
}

// DecodeImage returns the picture at an imageUrl of the server.
func (s *Server) DecodeImage(imageURL string) image.Image {
	s.t.Helper()
	response := s.GetImage(imageURL)
	response.RequireStatus(http.StatusOK)
	picture, err := imaging.Decode(bytes.NewReader(response.Body))
	require.NoError(s.t, err)
	return picture
}

// CountImageFiles returns the number of files in the image directory. Each image has two.
func (s *Server) CountImageFiles() int {
	s.t.Helper()
	entries, err := os.ReadDir(s.Config.ImageDirectory)
	require.NoError(s.t, err)
	return len(entries)
}
