package wishlist

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
	"wishbow/server/internal/reminder"
)

// UpdateList applies the fields that update holds. Only a changed date moves the reveal.
func (s *Service) UpdateList(ctx context.Context, userID, listID string, update api.ListUpdate) (api.ListDetail, error) {
	return s.changeList(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		list := access.List
		list.Name = getOrDefault(update.Name, list.Name)
		list.Occasion = getOrDefault(update.Occasion, list.Occasion)
		list.Mood = getOrDefault(update.Mood, list.Mood)
		list.Message = getOrDefault(update.Message, list.Message)
		if eventDate := applyNullable(update.EventDate, toAPIDate(list.EventDate)); !list.hasEventDate(eventDate) {
			if err := list.setEventDate(eventDate, getOrDefault(update.TimeZone, list.TimeZone)); err != nil {
				return err
			}
		}
		return s.saveList(tx, list)
	})
}

// RevealList shows the reservations to the hosts from now on. A revealed list is left as it is.
func (s *Service) RevealList(ctx context.Context, userID, listID string) (api.ListDetail, error) {
	return s.changeList(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if access.IsRevealed {
			return nil
		}
		access.List.RevealAt = new(s.now())
		return s.saveList(tx, access.List)
	})
}

// ResetShareToken replaces the share token and ends the access of all guests. Their reservations stay.
func (s *Service) ResetShareToken(ctx context.Context, userID, listID string) (api.ListDetail, error) {
	return s.changeList(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		var guestIDs []string
		err := tx.Raw("DELETE FROM memberships WHERE list_id = ? AND role = 'guest' RETURNING user_id", listID).Find(&guestIDs).Error
		if err != nil {
			return fmt.Errorf("delete guest memberships: %w", err)
		}
		if err := live.PublishAccessLost(tx, access.List.ID, guestIDs...); err != nil {
			return err
		}
		access.List.ShareToken = generateToken()
		return s.saveList(tx, access.List)
	})
}

// DeleteList deletes a list and everything that belongs to it.
func (s *Service) DeleteList(ctx context.Context, userID, listID string) error {
	var imageNames []string
	err := s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) (err error) {
		if access.Role != api.RoleOwner {
			return errOwnerOnly
		}
		imageNames, err = deleteList(tx, access.List.ID)
		return err
	})
	if err != nil {
		return err
	}
	s.deleteUnreferencedImages(ctx, imageNames)
	return nil
}

// changeList runs change as a host and returns the resulting list.
func (s *Service) changeList(ctx context.Context, userID, listID string, change func(*gorm.DB, listAccess) error) (api.ListDetail, error) {
	if err := s.writeAsHost(ctx, userID, listID, change); err != nil {
		return api.ListDetail{}, err
	}
	return s.GetList(ctx, userID, listID)
}

// saveList stores the editable columns of a locked list, updates its reminders and tells its members.
func (s *Service) saveList(tx *gorm.DB, list wishList) error {
	list.UpdatedAt = s.now()
	if err := tx.Model(&list).Select("*").Omit("id", "owner_id", "created_at").UpdateColumns(list).Error; err != nil {
		return fmt.Errorf("update list: %w", err)
	}
	if err := reminder.SyncList(tx, list.ID, list.UpdatedAt); err != nil {
		return err
	}
	return live.PublishListChanged(tx, list.ID)
}

// deleteList deletes a locked list and returns the names of the images that its items referred to.
func deleteList(tx *gorm.DB, listID string) ([]string, error) {
	imageNames, err := findImageNames(tx.Where("list_id = ?", listID))
	if err != nil {
		return nil, err
	}
	var memberIDs []string
	if err := tx.Model(&membership{}).Where("list_id = ?", listID).Pluck("user_id", &memberIDs).Error; err != nil {
		return nil, fmt.Errorf("read members: %w", err)
	}
	if err := tx.Delete(&wishList{ID: listID}).Error; err != nil {
		return nil, fmt.Errorf("delete list: %w", err)
	}
	return imageNames, live.PublishAccessLost(tx, listID, memberIDs...)
}
