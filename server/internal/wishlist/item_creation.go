package wishlist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
	"wishbow/server/internal/weblink"
)

// CreateItem appends an item to a list. Repeating the call with its id returns that item.
func (s *Service) CreateItem(ctx context.Context, userID, listID string, creation api.ItemCreation) (api.Item, error) {
	itemID := resolveID(creation.ID)
	var view api.Item
	err := s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) (err error) {
		view, err = s.addItemOnce(tx, access, itemID, func() error { return s.createItem(tx, access, itemID, creation) })
		return err
	})
	return view, err
}

func (s *Service) createItem(tx *gorm.DB, access listAccess, itemID string, creation api.ItemCreation) (err error) {
	row := item{
		ID:          itemID,
		Title:       creation.Title,
		PriceAmount: creation.PriceAmount,
		Currency:    creation.Currency,
		Note:        getOrDefault(creation.Note, ""),
		Quantity:    getOrDefault(creation.Quantity, 1),
		IsTopWish:   getOrDefault(creation.IsTopWish, false),
	}
	isReservedByMe := getOrDefault(creation.IsReservedByMe, false)
	if row.IsTopWish && !access.isHost() {
		return errHostsOnly
	}
	if isReservedByMe && access.isHost() {
		return errGuestsOnly
	}
	if row.SourceURL, err = extractLink(creation.SourceURL); err != nil {
		return err
	}
	if row.ImageName, err = s.lockImage(tx, creation.ImageURL); err != nil {
		return err
	}
	if err := s.appendItem(tx, access, row); err != nil {
		return err
	}
	if !isReservedByMe {
		return nil
	}
	// The id is random: a host could probe for one derived from the item's id through id_conflict.
	_, err = s.insertReservation(tx, access, uuid.NewString(), row.ID, row.Quantity)
	return err
}

// CopyItem appends a copy of an item that userID can see to a list that userID hosts. Repeating the
// call with its id returns that copy.
func (s *Service) CopyItem(ctx context.Context, userID, itemID string, request api.ItemCopy) (api.Item, error) {
	copyID := resolveID(request.ID)
	var view api.Item
	err := s.writeAsHost(ctx, userID, request.ListID, func(tx *gorm.DB, target listAccess) (err error) {
		view, err = s.addItemOnce(tx, target, copyID, func() error { return s.copyItem(tx, itemID, target, copyID) })
		return err
	})
	return view, err
}

func (s *Service) copyItem(tx *gorm.DB, itemID string, target listAccess, copyID string) error {
	sourceListID, err := getListIDOfItem(tx, itemID)
	if err != nil {
		return err
	}
	source, err := s.getAccess(tx, target.UserID, sourceListID)
	if err != nil {
		return err
	}
	original, err := s.getItemView(tx, source, itemID)
	if err != nil {
		return err
	}
	imageName, err := s.lockImage(tx, original.ImageURL)
	if err != nil {
		return err
	}
	return s.appendItem(tx, target, item{
		ID:          copyID,
		Title:       original.Title,
		ImageName:   imageName,
		PriceAmount: original.PriceAmount,
		Currency:    original.Currency,
		SourceURL:   original.SourceURL,
		Note:        original.Note,
		Quantity:    original.Quantity,
	})
}

// addItemOnce calls addItem unless the member in access has already added itemID, and returns that item.
func (s *Service) addItemOnce(tx *gorm.DB, access listAccess, itemID string, addItem func() error) (api.Item, error) {
	isRetry, err := hasRow(tx.Model(&item{}).Where("id = ? AND list_id = ? AND added_by = ?", itemID, access.List.ID, access.UserID))
	if err != nil {
		return api.Item{}, err
	}
	if !isRetry {
		if err := addItem(); err != nil {
			return api.Item{}, err
		}
	}
	return s.getItemView(tx, access, itemID)
}

// appendItem inserts row at the end of a locked list, as added by the member in access.
func (s *Service) appendItem(tx *gorm.DB, access listAccess, row item) error {
	row.ListID, row.AddedBy, row.IsAddedByGuest, row.CreatedAt = access.List.ID, access.UserID, !access.isHost(), s.now()

	if err := itemLimit.checkCapacity(tx.Model(&item{}).Where("list_id = ?", row.ListID)); err != nil {
		return err
	}
	if row.IsAddedByGuest {
		guestItems := tx.Model(&item{}).Where("list_id = ? AND added_by = ? AND is_added_by_guest", row.ListID, row.AddedBy)
		if err := guestItemLimit.checkCapacity(guestItems); err != nil {
			return err
		}
	}
	err := tx.Raw("SELECT coalesce(max(position) + 1, 0) FROM items WHERE list_id = ?", row.ListID).Find(&row.Position).Error
	if err != nil {
		return fmt.Errorf("read last position: %w", err)
	}
	if err := insertRow(tx, &row); err != nil {
		return err
	}
	return live.PublishListChanged(tx, row.ListID)
}

// extractLink returns the link to store for the text of a link field, or nil for an empty field.
func extractLink(text *string) (*string, error) {
	if getOrDefault(text, "") == "" {
		return nil, nil
	}
	link, err := weblink.Extract(*text)
	return &link, err
}

// lockImage returns the image name to store for imageURL, or nil for an empty field.
func (s *Service) lockImage(tx *gorm.DB, imageURL *string) (*string, error) {
	if getOrDefault(imageURL, "") == "" {
		return nil, nil
	}
	name, err := s.images.LockForAttach(tx, *imageURL)
	return &name, err
}
