// Package images stores item pictures as files, with one database row for each picture.
package images

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/clock"
	"wishbow/server/internal/postgres"
)

// Limits on a source image.
const (
	MaxBytes      = 15 << 20
	MaxPixelCount = 50_000_000
	// maxSideLength bounds the resampling tables, which grow with the side and not with the area.
	maxSideLength = 30_000
)

// Errors that the Store returns to clients.
var (
	ErrNotFound    = apierror.New(api.ErrorCodeImageNotFound, "This picture is no longer available. Choose it again.")
	ErrUnsupported = apierror.New(api.ErrorCodeImageUnsupported, "Use a JPEG, PNG, WebP or GIF picture.")
	ErrTooLarge    = apierror.New(api.ErrorCodeImageTooLarge,
		"A picture can have at most 15 MB, 50 megapixels and 30,000 pixels a side.")
	ErrStorageFull = apierror.New(api.ErrorCodeStorageFull, "The server has no room for more pictures. Try again later.")

	errUploaderDeleted = apierror.New(api.ErrorCodeUnauthorized, "This account has been deleted.")
)

// Config locates the files on disk and on the web.
type Config struct {
	// Directory holds the files. All server instances must share it.
	Directory string
	// PublicURL is the origin at which clients reach the server.
	PublicURL string
}

// Store saves, serves and deletes images.
type Store struct {
	db        *gorm.DB
	now       clock.Func
	directory string
	urlPrefix string
	// decodedPixels bounds the pixels of all images that are in memory at one time.
	decodedPixels *semaphore.Weighted
	writeFile     func(path string, data []byte, mode os.FileMode) error
}

type imageRow struct {
	Name       string `gorm:"primaryKey"`
	UploaderID string
	CreatedAt  time.Time
}

func (imageRow) TableName() string { return "images" }

// NewStore returns a Store and creates config.Directory if it is missing.
func NewStore(db *gorm.DB, now clock.Func, config Config) (*Store, error) {
	if err := os.MkdirAll(config.Directory, 0o750); err != nil {
		return nil, fmt.Errorf("create image directory: %w", err)
	}
	return &Store{
		db:            db,
		now:           now,
		directory:     config.Directory,
		urlPrefix:     strings.TrimSuffix(config.PublicURL, "/") + RoutePrefix,
		decodedPixels: semaphore.NewWeighted(MaxPixelCount),
		writeFile:     os.WriteFile,
	}, nil
}

// Save re-encodes source in both sizes and returns the name of the new image.
func (s *Store) Save(ctx context.Context, uploaderID string, source io.Reader) (string, error) {
	file, err := s.createTemporaryFile()
	if err != nil {
		return "", convertDiskError(err)
	}
	defer file.Close()

	// Any number of uploads can be arriving slowly at once, so they are buffered on disk.
	byteCount, err := io.Copy(file, io.LimitReader(source, MaxBytes+1))
	if err != nil {
		return "", convertDiskError(fmt.Errorf("buffer image: %w", err))
	}
	if byteCount > MaxBytes {
		return "", ErrTooLarge
	}
	encoded, err := s.convertImage(ctx, file)
	if err != nil {
		return "", err
	}

	// The row comes first, so that the sweep finds the files after a crash.
	row := imageRow{Name: rand.Text(), UploaderID: uploaderID, CreatedAt: s.now()}
	err = s.db.WithContext(ctx).Create(&row).Error
	if postgres.IsForeignKeyViolation(err) {
		return "", errUploaderDeleted
	}
	if err != nil {
		return "", fmt.Errorf("insert image row: %w", err)
	}
	if err := s.writeFiles(row.Name, encoded); err != nil {
		return "", errors.Join(err, s.DeleteUnreferenced(ctx, []string{row.Name}))
	}
	return row.Name, nil
}

// createTemporaryFile returns an open file without a name, so that not even a crash leaves an
// original with its metadata behind.
func (s *Store) createTemporaryFile() (*os.File, error) {
	file, err := os.CreateTemp(s.directory, "upload-")
	if err != nil {
		return nil, err
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (s *Store) writeFiles(name string, encoded encodedImage) error {
	return convertDiskError(errors.Join(
		s.writeFile(filepath.Join(s.directory, name+detailSuffix), encoded.detail, 0o640),
		s.writeFile(filepath.Join(s.directory, name+gridSuffix), encoded.grid, 0o640),
	))
}

// convertDiskError returns ErrStorageFull if err reports a full disk or quota, and otherwise err.
func convertDiskError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return ErrStorageFull
	}
	return err
}
