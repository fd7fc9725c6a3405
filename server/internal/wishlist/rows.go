package wishlist

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// takeRow returns the one row that query selects, or missingErr.
func takeRow[Row any](query *gorm.DB, missingErr error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, missingErr
	}
	if err != nil {
		return row, fmt.Errorf("read %T: %w", row, err)
	}
	return row, nil
}

// hasRow reports whether query selects a row.
func hasRow(query *gorm.DB) (bool, error) {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("count rows: %w", err)
	}
	return rowCount > 0, nil
}

// insertRow inserts row, or returns errIDConflict if its id is in use.
func insertRow(tx *gorm.DB, row any) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	if result.Error != nil {
		return fmt.Errorf("insert %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return errIDConflict
	}
	return nil
}

// resolveID returns the id that the client generated, in PostgreSQL's spelling, or else a new one.
func resolveID(clientID *string) string {
	if clientID == nil {
		return uuid.NewString()
	}
	return strings.ToLower(*clientID)
}
