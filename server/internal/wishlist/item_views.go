package wishlist

import (
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// itemTemplate is the part of an item's view that is the same for every member.
type itemTemplate struct {
	view           api.Item
	addedBy        string
	isAddedByGuest bool
}

func (s *Service) buildItemTemplate(row item) itemTemplate {
	view := api.Item{
		ID:           row.ID,
		ListID:       row.ListID,
		Title:        row.Title,
		PriceAmount:  row.PriceAmount,
		Currency:     row.Currency,
		SourceURL:    row.SourceURL,
		Note:         row.Note,
		Quantity:     row.Quantity,
		Position:     row.Position,
		IsTopWish:    row.IsTopWish,
		IsArchived:   row.IsArchived,
		CreatedAt:    row.CreatedAt,
		Reservations: []api.ItemReservation{},
	}
	if row.ImageName != nil {
		view.ImageURL = new(s.images.URL(*row.ImageName))
		view.ThumbnailURL = new(s.images.ThumbnailURL(*row.ImageName))
	}
	return itemTemplate{view: view, addedBy: row.AddedBy, isAddedByGuest: row.IsAddedByGuest}
}

// getItemView returns one item as the member in access sees it, or errNotFound if it is hidden from them.
func (s *Service) getItemView(db *gorm.DB, access listAccess, itemID string) (api.Item, error) {
	row, err := getItem(db, access, itemID)
	if err != nil {
		return api.Item{}, err
	}
	reservations, err := s.findItemReservations(db, access, row.ID)
	if err != nil {
		return api.Item{}, err
	}
	views, err := buildItemViews(db, access, []itemTemplate{s.buildItemTemplate(row)}, reservations)
	if err != nil {
		return api.Item{}, err
	}
	if len(views) == 0 {
		return api.Item{}, errNotFound
	}
	return views[0], nil
}

func getItem(db *gorm.DB, access listAccess, itemID string) (item, error) {
	return takeRow[item](db.Where("id = ? AND list_id = ?", itemID, access.List.ID), errNotFound)
}

// buildItemViews completes templates for one member. A guest gets an archived item only if they reserved it.
func buildItemViews(db *gorm.DB, access listAccess, templates []itemTemplate, reservations reservationViews) ([]api.Item, error) {
	var guestNames map[string]*string
	if access.isHost() {
		var err error
		if guestNames, err = findGuestNames(db, templates); err != nil {
			return nil, err
		}
	}

	views := make([]api.Item, 0, len(templates))
	for index := range templates {
		template := &templates[index]
		view := template.view
		reserved := reservations[view.ID]
		if view.IsArchived && !access.isHost() && len(reserved.entries) == 0 {
			continue
		}
		view.IsAddedByMe = template.addedBy == access.UserID
		view.ReservedQty = reserved.totalQty
		view.IsTaken = reserved.totalQty >= view.Quantity
		if len(reserved.entries) > 0 {
			view.Reservations = reserved.entries
		}
		if access.isHost() {
			view.AddedBy = &template.addedBy
			if template.isAddedByGuest {
				view.AddedByGuestName = guestNames[template.addedBy]
			}
		}
		views = append(views, view)
	}
	return views, nil
}

// findGuestNames returns, by user id, the display names of the guests who added any of templates.
func findGuestNames(db *gorm.DB, templates []itemTemplate) (map[string]*string, error) {
	var guestIDs []string
	for index := range templates {
		if templates[index].isAddedByGuest {
			guestIDs = append(guestIDs, templates[index].addedBy)
		}
	}
	var guests []struct{ ID, DisplayName string }
	if err := db.Raw("SELECT id, display_name FROM users WHERE id IN ?", guestIDs).Find(&guests).Error; err != nil {
		return nil, fmt.Errorf("read guest names: %w", err)
	}
	names := make(map[string]*string, len(guests))
	for _, guest := range guests {
		names[guest.ID] = &guest.DisplayName
	}
	return names, nil
}
