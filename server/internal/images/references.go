package images

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// AttachTimeout is how long a new image is kept while no item refers to it.
const AttachTimeout = 24 * time.Hour

const (
	deleteBatchSize = 500
	isUnreferenced  = "NOT EXISTS (SELECT 1 FROM items WHERE items.image_name = images.name)"
)

// LockForAttach returns the name of the image at imageURL and protects it from deletion until tx
// ends. Call it in the transaction that writes items.image_name.
func (s *Store) LockForAttach(tx *gorm.DB, imageURL string) (string, error) {
	name, err := s.ParseURL(imageURL)
	if err != nil {
		return "", err
	}
	var lockedNames []string
	err = tx.Model(&imageRow{}).Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("name = ?", name).Pluck("name", &lockedNames).Error
	if err != nil {
		return "", fmt.Errorf("lock image row: %w", err)
	}
	if len(lockedNames) == 0 {
		return "", ErrNotFound
	}
	return name, nil
}

// ListUploads returns the names of the images that uploaderID stored. Account deletion reads them
// before it deletes the user, and passes them to DeleteUnreferenced afterwards.
func (s *Store) ListUploads(tx *gorm.DB, uploaderID string) ([]string, error) {
	var names []string
	if err := tx.Model(&imageRow{}).Where("uploader_id = ?", uploaderID).Pluck("name", &names).Error; err != nil {
		return nil, fmt.Errorf("list uploaded images: %w", err)
	}
	return names, nil
}

// DeleteUnreferenced deletes those of names that no item refers to. Call it after the commit that
// removed the references. Sweep deletes whatever a failed call leaves behind.
func (s *Store) DeleteUnreferenced(ctx context.Context, names []string) error {
	// A client that disconnects after its commit must not cancel the deletion.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	for batch := range slices.Chunk(names, deleteBatchSize) {
		if err := db.Transaction(func(tx *gorm.DB) error { return s.deleteBatch(tx, batch) }); err != nil {
			return fmt.Errorf("delete unreferenced images: %w", err)
		}
	}
	return nil
}

// Sweep deletes the images older than AttachTimeout that no item refers to.
func (s *Store) Sweep(ctx context.Context) error {
	var names []string
	err := s.db.WithContext(ctx).Model(&imageRow{}).
		Where("created_at <= ?", s.now().Add(-AttachTimeout)).Where(isUnreferenced).Pluck("name", &names).Error
	if err != nil {
		return fmt.Errorf("list unreferenced images: %w", err)
	}
	return s.DeleteUnreferenced(ctx, names)
}

func (s *Store) deleteBatch(tx *gorm.DB, names []string) error {
	// SKIP LOCKED passes over an image that another transaction is attaching.
	var lockedNames []string
	err := tx.Model(&imageRow{}).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("name IN ?", names).Pluck("name", &lockedNames).Error
	if err != nil || len(lockedNames) == 0 {
		return err
	}

	// A second statement gets a new snapshot, which includes every attach committed before the lock.
	var deletedRows []imageRow
	err = tx.Clauses(clause.Returning{Columns: []clause.Column{{Name: "name"}}}).
		Where("name IN ?", lockedNames).Where(isUnreferenced).Delete(&deletedRows).Error
	if err != nil {
		return err
	}
	// Files go before the commit, so that no file outlives the row by which the sweep finds it.
	for _, row := range deletedRows {
		if err := s.removeFiles(row.Name); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) removeFiles(name string) error {
	for _, suffix := range []string{detailSuffix, gridSuffix} {
		err := os.Remove(filepath.Join(s.directory, name+suffix))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
