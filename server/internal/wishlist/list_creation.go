package wishlist

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
	"wishbow/server/internal/reminder"
)

// CreateList creates a list that userID owns. Repeating the call with its id returns that list.
func (s *Service) CreateList(ctx context.Context, userID string, creation api.ListCreation) (api.ListDetail, error) {
	now := s.now()
	list := wishList{
		ID:         resolveID(creation.ID),
		OwnerID:    userID,
		Name:       creation.Name,
		Occasion:   creation.Occasion,
		Mood:       getOrDefault(creation.Mood, ""),
		Message:    getOrDefault(creation.Message, ""),
		ShareToken: generateToken(),
		CreatedAt:  now,
		UpdatedAt:  now,
	}
	if err := list.setEventDate(creation.EventDate, getOrDefault(creation.TimeZone, defaultTimeZone)); err != nil {
		return api.ListDetail{}, err
	}

	err := s.writeAsUser(ctx, userID, func(tx *gorm.DB) error {
		isRetry, err := hasRow(tx.Model(&wishList{}).Where("id = ? AND owner_id = ?", list.ID, userID))
		if err != nil || isRetry {
			return err
		}
		if err := insertList(tx, list); err != nil {
			return err
		}
		if creation.SourceListID != nil {
			if err := s.copyUnreservedItems(tx, *creation.SourceListID, list); err != nil {
				return err
			}
		}
		if err := reminder.SyncList(tx, list.ID, now); err != nil {
			return err
		}
		return live.PublishListChanged(tx, list.ID)
	})
	if err != nil {
		return api.ListDetail{}, err
	}
	return s.GetList(ctx, userID, list.ID)
}

func insertList(tx *gorm.DB, list wishList) error {
	if err := listLimit.checkCapacity(tx.Model(&wishList{}).Where("owner_id = ?", list.OwnerID)); err != nil {
		return err
	}
	if err := insertRow(tx, &list); err != nil {
		return err
	}
	return insertMembership(tx, membership{ListID: list.ID, UserID: list.OwnerID, Role: api.RoleOwner, JoinedAt: list.CreatedAt})
}

// copyUnreservedItems fills the new list target with what nobody reserved on a revealed list.
func (s *Service) copyUnreservedItems(tx *gorm.DB, sourceListID string, target wishList) error {
	if err := lockList(tx, sourceListID); err != nil {
		return err
	}
	source, err := s.getHostAccess(tx, target.OwnerID, sourceListID)
	if err != nil {
		return err
	}
	if !source.IsRevealed {
		return errNotRevealed
	}
	err = tx.Exec(`
		INSERT INTO items (id, list_id, added_by, created_at, title, image_name, price_amount, currency,
			source_url, note, is_top_wish, quantity, position)
		SELECT gen_random_uuid(), ?, ?, ?, title, image_name, price_amount, currency,
			source_url, note, is_top_wish, quantity - reserved.qty, row_number() OVER (ORDER BY position) - 1
		FROM items, LATERAL (
			SELECT coalesce(sum(qty), 0) AS qty FROM reservations WHERE list_id = items.list_id AND item_id = items.id
		) reserved
		WHERE list_id = ? AND NOT is_archived AND quantity > reserved.qty`,
		target.ID, target.OwnerID, target.CreatedAt, sourceListID).Error
	if err != nil {
		return fmt.Errorf("copy unreserved items: %w", err)
	}
	return nil
}
