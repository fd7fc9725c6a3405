package images

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io"
	"slices"
	"time"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

// The longer side of each stored size, in pixels. Smaller images are not enlarged.
const (
	detailSideLength = 1280
	gridSideLength   = 540
)

const (
	jpegQuality          = 85
	maxConcurrentDecodes = 8
	// conversionTimeout keeps one file from occupying the decoders. An upload has no request timeout.
	conversionTimeout = 30 * time.Second
)

// acceptedFormats leaves out BMP and TIFF, whose decoders package imaging also registers.
var acceptedFormats = []string{"jpeg", "png", "webp", "gif"}

type encodedImage struct {
	detail []byte
	grid   []byte
}

// convertImage returns file as upright, opaque JPEGs. Only pixels are copied, so no metadata survives.
func (s *Store) convertImage(ctx context.Context, file io.ReaderAt) (encodedImage, error) {
	pixelCount, err := readPixelCount(io.NewSectionReader(file, 0, MaxBytes))
	if err != nil {
		return encodedImage{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, conversionTimeout)
	defer cancel()

	// A decoder can hold the whole file in memory however few pixels it has.
	weight := max(pixelCount, MaxPixelCount/maxConcurrentDecodes)
	if err := s.decodedPixels.Acquire(ctx, weight); err != nil {
		return encodedImage{}, fmt.Errorf("wait for image decoder: %w", err)
	}
	defer s.decodedPixels.Release(weight)

	source, err := imaging.Decode(contextReader{ctx, io.NewSectionReader(file, 0, MaxBytes)}, imaging.AutoOrientation(true))
	if ctx.Err() != nil {
		return encodedImage{}, fmt.Errorf("decode image: %w", ctx.Err())
	}
	if err != nil || source.Bounds().Empty() {
		return encodedImage{}, ErrUnsupported
	}

	detail := imaging.Fit(source, detailSideLength, detailSideLength, imaging.CatmullRom)
	grid := imaging.Fit(detail, gridSideLength, gridSideLength, imaging.CatmullRom)
	var encoded encodedImage
	if encoded.detail, err = encodeOnWhite(detail); err != nil {
		return encodedImage{}, err
	}
	encoded.grid, err = encodeOnWhite(grid)
	return encoded, err
}

// readPixelCount checks format and dimensions from the header, before any pixel is allocated.
func readPixelCount(file io.Reader) (int64, error) {
	config, format, err := image.DecodeConfig(file)
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return 0, ErrUnsupported
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > MaxPixelCount || max(config.Width, config.Height) > maxSideLength {
		return 0, ErrTooLarge
	}
	return pixelCount, nil
}

func encodeOnWhite(source image.Image) ([]byte, error) {
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)

	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, canvas, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}

// contextReader stops a decoder when ctx ends. A progressive JPEG can hold thousands of scans.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
