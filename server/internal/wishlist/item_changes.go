package wishlist

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
)

// UpdateItem applies the fields that update holds. Reservations never restrict an edit; their
// holders get notices instead.
func (s *Service) UpdateItem(ctx context.Context, userID, itemID string, update api.ItemUpdate) (api.Item, error) {
	listID, err := getListIDOfItem(s.db.WithContext(ctx), itemID)
	if err != nil {
		return api.Item{}, err
	}
	var before item
	var view api.Item
	err = s.writeAsHost(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if before, err = getItem(tx, access, itemID); err != nil {
			return err
		}
		if err := s.updateItem(tx, before, update); err != nil {
			return err
		}
		view, err = s.getItemView(tx, access, itemID)
		return err
	})
	if err != nil {
		return api.Item{}, err
	}
	if update.ImageURL.IsSpecified() && before.ImageName != nil {
		s.deleteUnreferencedImages(ctx, []string{*before.ImageName})
	}
	return view, nil
}

func (s *Service) updateItem(tx *gorm.DB, before item, update api.ItemUpdate) (err error) {
	after := before
	after.Title = getOrDefault(update.Title, before.Title)
	after.Note = getOrDefault(update.Note, before.Note)
	after.Quantity = getOrDefault(update.Quantity, before.Quantity)
	after.IsTopWish = getOrDefault(update.IsTopWish, before.IsTopWish)
	after.IsArchived = getOrDefault(update.IsArchived, before.IsArchived)
	after.PriceAmount = applyNullable(update.PriceAmount, before.PriceAmount)
	after.Currency = applyNullable(update.Currency, before.Currency)
	if update.SourceURL.IsSpecified() {
		if after.SourceURL, err = extractLink(applyNullable(update.SourceURL, nil)); err != nil {
			return err
		}
	}
	if update.ImageURL.IsSpecified() {
		if after.ImageName, err = s.lockImage(tx, applyNullable(update.ImageURL, nil)); err != nil {
			return err
		}
	}

	if err := tx.Model(&after).Select("*").Omit("id").UpdateColumns(after).Error; err != nil {
		return fmt.Errorf("update item: %w", err)
	}
	if err := s.createChangeNotices(tx, before, after); err != nil {
		return err
	}
	return live.PublishListChanged(tx, after.ListID)
}

// MoveItem places an item directly after afterItemID, or first if that is nil.
func (s *Service) MoveItem(ctx context.Context, userID, itemID string, afterItemID *string) error {
	listID, err := getListIDOfItem(s.db.WithContext(ctx), itemID)
	if err != nil {
		return err
	}
	return s.writeAsHost(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		moved, err := getItem(tx, access, itemID)
		if err != nil {
			return err
		}
		newPosition := 0
		if afterItemID != nil {
			predecessor, err := getItem(tx, access, *afterItemID)
			if err != nil {
				return err
			}
			newPosition = predecessor.Position
			if predecessor.Position < moved.Position {
				newPosition++
			}
		}
		// The items between the two positions shift by one towards the position that becomes free.
		shift := -1
		if newPosition < moved.Position {
			shift = 1
		}
		err = tx.Exec(`
			UPDATE items SET position = CASE WHEN id = ? THEN ? ELSE position + ? END
			WHERE list_id = ? AND position BETWEEN ? AND ?`,
			moved.ID, newPosition, shift, listID, min(moved.Position, newPosition), max(moved.Position, newPosition)).Error
		if err != nil {
			return fmt.Errorf("move item: %w", err)
		}
		return live.PublishListChanged(tx, listID)
	})
}

// DeleteItem deletes an item and its reservations. A guest can delete only an unreserved item of their own.
func (s *Service) DeleteItem(ctx context.Context, userID, itemID string) error {
	listID, err := getListIDOfItem(s.db.WithContext(ctx), itemID)
	if err != nil {
		return err
	}
	var imageNames []string
	err = s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		view, err := s.getItemView(tx, access, itemID)
		switch {
		case err != nil:
			return err
		case !access.isHost() && !view.IsAddedByMe:
			return errNotOwnItem
		case !access.isHost() && view.ReservedQty > 0:
			return errItemReserved
		}
		imageNames, err = s.deleteItems(tx, listID, []string{view.ID})
		return err
	})
	if err != nil {
		return err
	}
	s.deleteUnreferencedImages(ctx, imageNames)
	return nil
}

// deleteItems deletes items of a locked list, tells the guests who reserved them, and returns the
// names of the images that they referred to.
func (s *Service) deleteItems(tx *gorm.DB, listID string, itemIDs []string) ([]string, error) {
	imageNames, err := findImageNames(tx.Where("id IN ?", itemIDs))
	if err != nil {
		return nil, err
	}
	if err := s.createNotices(tx, itemIDs, api.NoticeKindItemDeleted, nil); err != nil {
		return nil, err
	}
	if err := tx.Where("id IN ?", itemIDs).Delete(&item{}).Error; err != nil {
		return nil, fmt.Errorf("delete items: %w", err)
	}
	return imageNames, live.PublishListChanged(tx, listID)
}

func getListIDOfItem(db *gorm.DB, itemID string) (string, error) {
	return getListID(db.Model(&item{}).Where("id = ?", itemID))
}

// findImageNames returns the image names of the items that query selects.
func findImageNames(query *gorm.DB) ([]string, error) {
	var names []string
	if err := query.Model(&item{}).Where("image_name IS NOT NULL").Distinct().Pluck("image_name", &names).Error; err != nil {
		return nil, fmt.Errorf("read image names: %w", err)
	}
	return names, nil
}
