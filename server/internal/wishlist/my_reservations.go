package wishlist

import (
	"context"
	"fmt"

	"wishbow/server/api"
)

// GetMyReservations returns the reservations of userID on the lists that userID can access, in the
// order of those lists and then of their items.
func (s *Service) GetMyReservations(ctx context.Context, userID string) ([]api.MyReservation, error) {
	db := s.db.WithContext(ctx)
	var rows []struct {
		Reservation reservation `gorm:"embedded"`
		Item        item        `gorm:"embedded;embeddedPrefix:reserved_"`
	}
	err := db.Raw(`
		SELECT r.id, r.item_id, r.list_id, r.qty, r.is_bought, r.created_at,
			i.title AS reserved_title, i.image_name AS reserved_image_name,
			i.price_amount AS reserved_price_amount, i.currency AS reserved_currency,
			i.source_url AS reserved_source_url, i.is_archived AS reserved_is_archived
		FROM reservations r JOIN items i ON i.id = r.item_id
		WHERE r.user_id = ?
		ORDER BY i.position, r.created_at, r.id`, userID).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read own reservations: %w", err)
	}
	reservationsByListID := make(map[string][]api.MyReservation)
	for _, row := range rows {
		view := s.buildItemTemplate(row.Item).view
		listID := row.Reservation.ListID
		reservationsByListID[listID] = append(reservationsByListID[listID], api.MyReservation{
			ID:        row.Reservation.ID,
			Qty:       row.Reservation.Qty,
			IsBought:  row.Reservation.IsBought,
			CreatedAt: row.Reservation.CreatedAt,
			Item: api.ReservedItem{
				ID:           row.Reservation.ItemID,
				Title:        view.Title,
				ThumbnailURL: view.ThumbnailURL,
				PriceAmount:  view.PriceAmount,
				Currency:     view.Currency,
				SourceURL:    view.SourceURL,
				IsArchived:   view.IsArchived,
			},
		})
	}

	accesses, err := s.findAccesses(db, userID)
	if err != nil {
		return nil, err
	}
	reservations := make([]api.MyReservation, 0, len(rows))
	for _, access := range accesses {
		for _, entry := range reservationsByListID[access.List.ID] {
			entry.List = api.ReservedItemList{
				ID:        access.List.ID,
				Name:      access.List.Name,
				Occasion:  access.List.Occasion,
				EventDate: toAPIDate(access.List.EventDate),
				TimeZone:  access.List.TimeZone,
				OwnerName: access.OwnerName,
			}
			reservations = append(reservations, entry)
		}
	}
	return reservations, nil
}
