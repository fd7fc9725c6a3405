package images_test

import (
	"bytes"
	"image"
	"image/color"
	"io/fs"
	"net/http"
	"os"
	"slices"
	"syscall"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/images"
)

func encodeImage(t *testing.T, picture image.Image, format imaging.Format) []byte {
	var file bytes.Buffer
	require.NoError(t, imaging.Encode(&file, picture, format))
	return file.Bytes()
}

// encodeRotatedPhoto returns a 40 × 20 JPEG whose left half is black, with EXIF orientation 6
// (turn clockwise) and a location in its metadata.
func encodeRotatedPhoto(t *testing.T) []byte {
	picture := imaging.Paste(imaging.New(40, 20, color.White), imaging.New(20, 20, color.Black), image.Point{})
	const exif = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00GPS 52.5N"
	file := encodeImage(t, picture, imaging.JPEG)
	return slices.Concat(file[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), file[2:])
}

func getBrightness(picture image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y
}

func TestUploadImage_StoresDetailAndGridSize(t *testing.T) {
	server := apptest.NewServer(t)

	stored := server.SignIn("Anna").UploadImage(apptest.EncodePNG(t, 2000, 1000, color.Black))

	assert.Equal(t, image.Pt(1280, 640), server.DecodeImage(stored.ImageURL).Bounds().Size())
	assert.Equal(t, image.Pt(540, 270), server.DecodeImage(stored.ThumbnailURL).Bounds().Size())
}

func TestUploadImage_ConvertsEachFormatToJPEG(t *testing.T) {
	server := apptest.NewServer(t)
	anna := server.SignIn("Anna")
	picture := imaging.New(8, 6, color.Black)
	webp, err := os.ReadFile("testdata/transparent.webp")
	require.NoError(t, err)
	for name, file := range map[string][]byte{
		"JPEG": encodeImage(t, picture, imaging.JPEG),
		"PNG":  encodeImage(t, picture, imaging.PNG),
		"GIF":  encodeImage(t, picture, imaging.GIF),
		"WebP": webp,
	} {
		t.Run(name, func(t *testing.T) {
			stored := anna.UploadImage(file)

			assert.Equal(t, "image/jpeg", http.DetectContentType(server.GetImage(stored.ImageURL).Body))
		})
	}
}

func TestUploadImage_FlattensTransparencyOntoWhite(t *testing.T) {
	server := apptest.NewServer(t)

	stored := server.SignIn("Anna").UploadImage(apptest.EncodePNG(t, 8, 8, color.Transparent))

	assert.EqualValues(t, 255, getBrightness(server.DecodeImage(stored.ImageURL), 4, 4))
}

func TestUploadImage_AppliesOrientation(t *testing.T) {
	server := apptest.NewServer(t)

	picture := server.DecodeImage(server.SignIn("Anna").UploadImage(encodeRotatedPhoto(t)).ImageURL)

	assert.Equal(t, image.Pt(20, 40), picture.Bounds().Size())
	assert.Less(t, getBrightness(picture, 10, 5), getBrightness(picture, 10, 35))
}

func TestUploadImage_RemovesMetadata(t *testing.T) {
	server := apptest.NewServer(t)

	stored := server.SignIn("Anna").UploadImage(encodeRotatedPhoto(t))

	assert.NotRegexp(t, "Exif|GPS", string(server.GetImage(stored.ImageURL).Body))
}

func TestUploadImage_RejectsUnsupportedFile(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	for _, file := range [][]byte{
		nil,
		[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		encodeImage(t, imaging.New(8, 8, color.Black), imaging.TIFF),
		apptest.EncodePNG(t, 8, 8, color.Black)[:50],
	} {
		anna.PostImage(file).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeImageUnsupported)
	}
}

func TestUploadImage_RejectsFileAboveByteLimit(t *testing.T) {
	file := slices.Concat(apptest.EncodePNG(t, 8, 8, color.Black), make([]byte, images.MaxBytes))

	response := apptest.NewServer(t).SignIn("Anna").PostImage(file)

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
}

func TestUploadImage_RejectsDimensionsAboveLimit(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	for _, header := range []string{
		"GIF89a\x20\x4e\x20\x4e\x00\x00\x00", // 20,000 × 20,000
		"GIF89a\xff\xff\x01\x00\x00\x00\x00", // 65,535 × 1
	} {
		anna.PostImage([]byte(header)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
	}
}

func TestUploadImage_RejectsMalformedForm(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	for _, body := range []string{
		"--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\nx\r\n--b--\r\n",
		"--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\ncut off",
	} {
		response := anna.SendRaw(http.MethodPost, "/images", "multipart/form-data; boundary=b", []byte(body))

		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestUploadImage_ReportsFullDiskAndLeavesNothingBehind(t *testing.T) {
	server := apptest.NewServer(t)
	server.Services.Images.SetWriteFile(func(path string, data []byte, mode os.FileMode) error {
		assert.NoError(t, os.WriteFile(path, data[:10], mode))
		return &fs.PathError{Op: "write", Path: path, Err: syscall.ENOSPC}
	})

	response := server.SignIn("Anna").PostImage(apptest.EncodePNG(t, 8, 8, color.Black))

	response.RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	assert.Zero(t, server.CountImageFiles())
	assert.Zero(t, server.CountRows("images"))
}
