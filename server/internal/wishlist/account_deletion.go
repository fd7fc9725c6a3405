package wishlist

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/internal/auth"
	"wishbow/server/internal/live"
)

// DeleteAccount deletes a user with their lists, the items they added anywhere and the images that
// no other item uses. Their reservations on other lists stay, without a holder.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	var imageNames []string
	err := s.writeAsUser(ctx, userID, func(tx *gorm.DB) error {
		lists, err := lockListsOfUser(tx, userID)
		if err != nil {
			return err
		}
		if imageNames, err = s.images.ListUploads(tx, userID); err != nil {
			return err
		}
		for _, list := range lists {
			names, err := s.removeUserFromList(tx, list, userID)
			if err != nil {
				return err
			}
			imageNames = append(imageNames, names...)
		}
		if err := auth.DeleteUser(tx, userID); err != nil {
			return err
		}
		return live.PublishUserDeleted(tx, userID)
	})
	if err != nil {
		return err
	}
	s.deleteUnreferencedImages(ctx, imageNames)
	return nil
}

// lockListsOfUser locks every list with a row that refers to userID, also where access has ended.
func lockListsOfUser(tx *gorm.DB, userID string) ([]wishList, error) {
	var lists []wishList
	err := tx.Raw(`
		SELECT id, owner_id FROM wish_lists
		WHERE id = ANY (ARRAY(
			SELECT list_id FROM memberships WHERE user_id = @userID
			UNION SELECT list_id FROM items WHERE added_by = @userID
			UNION SELECT list_id FROM reservations WHERE user_id = @userID
			UNION SELECT list_id FROM notices WHERE user_id = @userID
			UNION SELECT list_id FROM cohost_invites WHERE created_by = @userID OR used_by = @userID
		))
		ORDER BY id FOR NO KEY UPDATE`, sql.Named("userID", userID)).Find(&lists).Error
	if err != nil {
		return nil, fmt.Errorf("lock lists of user: %w", err)
	}
	return lists, nil
}

// removeUserFromList does for one locked list what the cascades from users cannot: notices, revoked
// invites and live events. It returns the image names of the items that it deletes.
func (s *Service) removeUserFromList(tx *gorm.DB, list wishList, userID string) ([]string, error) {
	if list.OwnerID == userID {
		return deleteList(tx, list.ID)
	}
	isCohost, err := isHostOfList(tx, list.ID, userID)
	if err != nil {
		return nil, err
	}
	if isCohost {
		err = removeCohost(tx, list.ID, userID)
	} else {
		err = live.PublishReservationsChanged(tx, list.ID)
	}
	if err != nil {
		return nil, err
	}

	var itemIDs []string
	if err := tx.Model(&item{}).Where("list_id = ? AND added_by = ?", list.ID, userID).Pluck("id", &itemIDs).Error; err != nil {
		return nil, fmt.Errorf("read added items: %w", err)
	}
	if len(itemIDs) == 0 {
		return nil, nil
	}
	return s.deleteItems(tx, list.ID, itemIDs)
}
