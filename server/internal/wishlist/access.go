package wishlist

import (
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// listAccess is a list together with one member's role on it.
type listAccess struct {
	List       wishList
	UserID     string
	Role       api.Role
	OwnerName  string
	IsRevealed bool
}

func (a listAccess) isHost() bool {
	return a.Role != api.RoleGuest
}

// A query for listAccess rows has two parameters, the current time and the user id.
const (
	accessColumns = `
		l.id, l.owner_id, l.name, l.occasion, l.mood, l.message, l.event_date, l.time_zone,
		l.reveal_at, l.share_token, l.items_version, l.created_at, l.updated_at,
		m.user_id, m.role, owner.display_name, coalesce(l.reveal_at <= ?, false)`
	accessTables = `
		FROM memberships m
		JOIN wish_lists l ON l.id = m.list_id
		JOIN users owner ON owner.id = l.owner_id
		WHERE m.user_id = ?`
)

// scanAccess reads accessColumns, and any further columns into extraTargets. Without a row it
// returns errNotFound.
func scanAccess(row interface{ Scan(...any) error }, extraTargets ...any) (listAccess, error) {
	var access listAccess
	list := &access.List
	err := row.Scan(append([]any{
		&list.ID, &list.OwnerID, &list.Name, &list.Occasion, &list.Mood, &list.Message, &list.EventDate, &list.TimeZone,
		&list.RevealAt, &list.ShareToken, &list.ItemsVersion, &list.CreatedAt, &list.UpdatedAt,
		&access.UserID, &access.Role, &access.OwnerName, &access.IsRevealed,
	}, extraTargets...)...)
	if errors.Is(err, sql.ErrNoRows) {
		return listAccess{}, errNotFound
	}
	if err != nil {
		return listAccess{}, fmt.Errorf("read list: %w", err)
	}
	return access, nil
}

// getAccess returns errNotFound unless userID is a member of the list.
func (s *Service) getAccess(db *gorm.DB, userID, listID string) (listAccess, error) {
	return scanAccess(db.Raw("SELECT"+accessColumns+accessTables+" AND m.list_id = ?", s.now(), userID, listID).Row())
}

// getHostAccess is getAccess that also refuses guests.
func (s *Service) getHostAccess(db *gorm.DB, userID, listID string) (listAccess, error) {
	access, err := s.getAccess(db, userID, listID)
	if err == nil && !access.isHost() {
		return listAccess{}, errHostsOnly
	}
	return access, err
}

// findAccesses returns every list that userID is a member of, in the order of the home screen.
func (s *Service) findAccesses(db *gorm.DB, userID string) ([]listAccess, error) {
	now := s.now()
	rows, err := db.Raw("SELECT"+accessColumns+accessTables, now, userID).Rows()
	if err != nil {
		return nil, fmt.Errorf("read lists: %w", err)
	}
	defer rows.Close()

	var accesses []listAccess
	for rows.Next() {
		access, err := scanAccess(rows)
		if err != nil {
			return nil, err
		}
		accesses = append(accesses, access)
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("read lists: %w", err)
	}
	return accesses, sortByEventDate(accesses, now)
}
