package wishlist

import (
	"fmt"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// reservationView is what one member may know about the reservations of one item.
type reservationView struct {
	totalQty int
	// entries are a guest's own reservations, or all of them for a host after the reveal.
	entries []api.ItemReservation
}

// reservationViews holds the views of one list by item id.
type reservationViews map[string]reservationView

// Both queries check the role, and the one for hosts the reveal time, so no reservation that the
// member may not see leaves the database.
const (
	// guestReservationsSubquery gives the reservations for membership m as one value, so that a guest's
	// read of a list needs no further round trip: "itemID qty" or, for their own, "itemID qty id",
	// separated by commas.
	guestReservationsSubquery = `
		SELECT string_agg(concat_ws(' ', r.item_id, r.qty, CASE WHEN r.user_id = m.user_id THEN r.id END), ',')
		FROM reservations r
		WHERE r.list_id = m.list_id AND m.role = 'guest'`

	selectHostReservations = `
		SELECT r.item_id, r.id, r.qty, r.is_thanked, r.user_id AS guest_id,
			(SELECT display_name FROM users WHERE id = r.user_id) AS guest_name
		FROM memberships m
		JOIN wish_lists l ON l.id = m.list_id
		JOIN reservations r ON r.list_id = m.list_id
		WHERE m.list_id = ? AND m.user_id = ? AND m.role <> 'guest' AND l.reveal_at <= ?`
)

// getAccessAndReservations is getAccess that also returns the reservations on the whole list.
func (s *Service) getAccessAndReservations(db *gorm.DB, userID, listID string) (listAccess, reservationViews, error) {
	const query = "SELECT" + accessColumns + ", coalesce((" + guestReservationsSubquery + "), '')" + accessTables + " AND m.list_id = ?"
	var guestReservations string
	access, err := scanAccess(db.Raw(query, s.now(), userID, listID).Row(), &guestReservations)
	if err != nil {
		return listAccess{}, nil, err
	}
	var views reservationViews
	if access.isHost() {
		views, err = s.findHostReservations(db, access, "")
	} else {
		views, err = parseGuestReservations(guestReservations)
	}
	return access, views, err
}

// findItemReservations returns the reservations of one item.
func (s *Service) findItemReservations(db *gorm.DB, access listAccess, itemID string) (reservationViews, error) {
	if access.isHost() {
		return s.findHostReservations(db, access, " AND r.item_id = ?", itemID)
	}
	const query = "SELECT coalesce((" + guestReservationsSubquery + " AND r.item_id = ?), '') FROM memberships m WHERE list_id = ? AND user_id = ?"
	guestReservations, err := takeRow[string](db.Raw(query, itemID, access.List.ID, access.UserID), errNotFound)
	if err != nil {
		return nil, err
	}
	return parseGuestReservations(guestReservations)
}

// parseGuestReservations reads the value of guestReservationsSubquery.
func parseGuestReservations(value string) (reservationViews, error) {
	views := make(reservationViews, strings.Count(value, ","))
	if value == "" {
		return views, nil
	}
	for record := range strings.SplitSeq(value, ",") {
		itemID, remainder, _ := strings.Cut(record, " ")
		qtyText, reservationID, isOwn := strings.Cut(remainder, " ")
		qty, err := strconv.Atoi(qtyText)
		if err != nil {
			return nil, fmt.Errorf("parse qty of reservation: %w", err)
		}
		view := views[itemID]
		view.totalQty += qty
		if isOwn {
			view.entries = append(view.entries, api.ItemReservation{ID: reservationID, Qty: qty})
		}
		views[itemID] = view
	}
	return views, nil
}

// findHostReservations appends extraCondition, with extraArguments, to selectHostReservations.
func (s *Service) findHostReservations(db *gorm.DB, access listAccess, extraCondition string, extraArguments ...any) (reservationViews, error) {
	var rows []struct {
		ItemID string
		api.ItemReservation
	}
	arguments := append([]any{access.List.ID, access.UserID, s.now()}, extraArguments...)
	if err := db.Raw(selectHostReservations+extraCondition+" ORDER BY r.created_at, r.id", arguments...).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read reservations: %w", err)
	}
	views := make(reservationViews)
	for _, row := range rows {
		view := views[row.ItemID]
		views[row.ItemID] = reservationView{totalQty: view.totalQty + row.Qty, entries: append(view.entries, row.ItemReservation)}
	}
	return views, nil
}
