package wishlist

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
)

// CreateReservation reserves part or all of an item for a guest. Repeating the call with its id
// returns that reservation.
func (s *Service) CreateReservation(ctx context.Context, userID, itemID string, creation api.ReservationCreation) (api.Reservation, error) {
	listID, err := getListIDOfItem(s.db.WithContext(ctx), itemID)
	if err != nil {
		return api.Reservation{}, err
	}
	reservationID := resolveID(creation.ID)
	var row reservation
	err = s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if access.isHost() {
			return errGuestsOnly
		}
		row, err = getOwnReservation(tx.Where("item_id = ?", itemID), userID, reservationID)
		if !errors.Is(err, errNotFound) {
			return err
		}

		view, err := s.getItemView(tx, access, itemID)
		switch {
		case err != nil:
			return err
		case view.IsArchived:
			return errItemArchived
		case view.ReservedQty+creation.Qty > view.Quantity:
			return errItemTaken
		}
		if row, err = s.insertReservation(tx, access, reservationID, view.ID, creation.Qty); err != nil {
			return err
		}
		return live.PublishReservationsChanged(tx, listID)
	})
	return row.toAPI(), err
}

// UpdateReservation sets the bought flag, which only the guest who holds the reservation sees.
func (s *Service) UpdateReservation(ctx context.Context, userID, reservationID string, isBought bool) (api.Reservation, error) {
	var updated api.Reservation
	err := s.changeOwnReservation(ctx, userID, reservationID, func(tx *gorm.DB, row reservation) error {
		if err := tx.Model(&row).Update("is_bought", isBought).Error; err != nil {
			return fmt.Errorf("update reservation: %w", err)
		}
		updated = row.toAPI()
		return nil
	})
	return updated, err
}

// DeleteReservation releases a reservation of userID.
func (s *Service) DeleteReservation(ctx context.Context, userID, reservationID string) error {
	return s.changeOwnReservation(ctx, userID, reservationID, func(tx *gorm.DB, row reservation) error {
		if err := tx.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete reservation: %w", err)
		}
		return live.PublishReservationsChanged(tx, row.ListID)
	})
}

// SetThanked sets the thanked flag of reservations on a revealed list. It ignores ids that the list
// does not have, because a guest may have released one since the host loaded it.
func (s *Service) SetThanked(ctx context.Context, userID, listID string, update api.ThanksUpdate) error {
	return s.writeAsHost(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if !access.IsRevealed {
			return errNotRevealed
		}
		err := tx.Model(&reservation{}).Where("list_id = ? AND id IN ?", listID, update.ReservationIds).
			Update("is_thanked", update.IsThanked).Error
		if err != nil {
			return fmt.Errorf("update thanked flags: %w", err)
		}
		return live.PublishReservationsChanged(tx, access.List.ID)
	})
}

// changeOwnReservation runs change with the list locked. Anyone but the holder gets errNotFound,
// whether or not the reservation exists.
func (s *Service) changeOwnReservation(ctx context.Context, userID, reservationID string, change func(*gorm.DB, reservation) error) error {
	unlockedRow, err := getOwnReservation(s.db.WithContext(ctx), userID, reservationID)
	if err != nil {
		return err
	}
	return s.writeAsMember(ctx, userID, unlockedRow.ListID, func(tx *gorm.DB, access listAccess) error {
		row, err := getOwnReservation(tx.Where("list_id = ?", access.List.ID), userID, reservationID)
		if err != nil {
			return err
		}
		return change(tx, row)
	})
}

func getOwnReservation(db *gorm.DB, userID, reservationID string) (reservation, error) {
	return takeRow[reservation](db.Where("id = ? AND user_id = ?", reservationID, userID), errNotFound)
}

func (s *Service) insertReservation(tx *gorm.DB, access listAccess, reservationID, itemID string, qty int) (reservation, error) {
	row := reservation{ID: reservationID, ItemID: itemID, ListID: access.List.ID, UserID: &access.UserID, Qty: qty, CreatedAt: s.now()}
	return row, insertRow(tx, &row)
}

func (r reservation) toAPI() api.Reservation {
	return api.Reservation{ID: r.ID, ItemID: r.ItemID, Qty: r.Qty, IsBought: r.IsBought, CreatedAt: r.CreatedAt}
}
