package wishlist

// Every write takes its locks in this order, which rules out deadlocks:
//
//  1. the caller's row in users, and no other user's;
//  2. the rows in wish_lists that it touches, by ascending id;
//  3. rows that belong to those lists: memberships, invites, items, reservations, notices, reminders;
//  4. rows in images.
//
// The user lock serialises a caller's retries, and fixes the set of lists that an account deletion
// must lock. The list lock serialises everything else, so a check made after it (role, limit,
// remaining quantity) holds until the commit. Both are FOR NO KEY UPDATE, which blocks neither
// readers nor the foreign key checks of other transactions.

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/internal/auth"
)

// writeAsUser runs write in a transaction that holds the lock on the row of userID.
func (s *Service) writeAsUser(ctx context.Context, userID string, write func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID)
		if result.Error != nil {
			return fmt.Errorf("lock user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return auth.ErrUnauthorized
		}
		return write(tx)
	})
}

// writeAsMember runs write with the list locked, if userID is a member of it.
func (s *Service) writeAsMember(ctx context.Context, userID, listID string, write func(*gorm.DB, listAccess) error) error {
	return s.writeAsUser(ctx, userID, func(tx *gorm.DB) error {
		if err := lockList(tx, listID); err != nil {
			return err
		}
		// A statement that follows the lock sees what the previous holder committed.
		access, err := s.getAccess(tx, userID, listID)
		if err != nil {
			return err
		}
		return write(tx, access)
	})
}

// writeAsHost is writeAsMember that also refuses guests.
func (s *Service) writeAsHost(ctx context.Context, userID, listID string, write func(*gorm.DB, listAccess) error) error {
	return s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if !access.isHost() {
			return errHostsOnly
		}
		return write(tx, access)
	})
}

func lockList(tx *gorm.DB, listID string) error {
	if err := tx.Exec("SELECT FROM wish_lists WHERE id = ? FOR NO KEY UPDATE", listID).Error; err != nil {
		return fmt.Errorf("lock list: %w", err)
	}
	return nil
}

// getListID returns the list_id of the row that query selects, or errNotFound. No row ever moves
// to another list, so this can be read before the lock.
func getListID(query *gorm.DB) (string, error) {
	return takeRow[string](query.Select("list_id"), errNotFound)
}
