package wishlist

import (
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// reservationView is what one member may know about the reservations of one item.
type reservationView struct {
	totalQty int
	// entries are a guest's own reservations, or all of them for a host after the reveal.
	entries []api.ItemReservation
}

// Both queries read the role and the reveal time themselves, so no row that the member may not see
// leaves the database. Their parameters are the list id, the user id and, for hosts, the current time.
const (
	selectReservationsForGuest = `
		SELECT r.item_id, r.qty, CASE WHEN r.user_id = m.user_id THEN r.id END, NULL, NULL, NULL::boolean
		FROM memberships m
		JOIN reservations r ON r.list_id = m.list_id
		WHERE m.list_id = ? AND m.user_id = ? AND m.role = 'guest'`

	selectReservationsForHost = `
		SELECT r.item_id, r.qty, r.id, r.user_id, (SELECT display_name FROM users WHERE id = r.user_id), r.is_thanked
		FROM memberships m
		JOIN wish_lists l ON l.id = m.list_id
		JOIN reservations r ON r.list_id = m.list_id
		WHERE m.list_id = ? AND m.user_id = ? AND m.role <> 'guest' AND l.reveal_at <= ?`
)

// findReservationViews returns, by item id, the reservations on a list that the member in access may
// know about. An itemID other than nil restricts them to that item.
func (s *Service) findReservationViews(db *gorm.DB, access listAccess, itemID *string) (map[string]reservationView, error) {
	query, arguments := selectReservationsForGuest, []any{access.List.ID, access.UserID}
	if access.isHost() {
		query, arguments = selectReservationsForHost, append(arguments, s.now())
	}
	if itemID != nil {
		query, arguments = query+" AND r.item_id = ?", append(arguments, *itemID)
	}
	rows, err := db.Raw(query+" ORDER BY r.created_at, r.id", arguments...).Rows()
	if err != nil {
		return nil, fmt.Errorf("read reservations: %w", err)
	}
	defer rows.Close()

	views := make(map[string]reservationView)
	var reservedItemID string
	var reservationID *string
	var entry api.ItemReservation
	for rows.Next() {
		if err := rows.Scan(&reservedItemID, &entry.Qty, &reservationID, &entry.GuestID, &entry.GuestName, &entry.IsThanked); err != nil {
			return nil, fmt.Errorf("scan reservation: %w", err)
		}
		view := views[reservedItemID]
		view.totalQty += entry.Qty
		if reservationID != nil {
			entry.ID = *reservationID
			view.entries = append(view.entries, entry)
		}
		views[reservedItemID] = view
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("read reservations: %w", err)
	}
	return views, nil
}
