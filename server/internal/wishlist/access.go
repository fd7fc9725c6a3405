package wishlist

import (
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// listAccess is a list together with one member's role on it.
type listAccess struct {
	List       wishList `gorm:"embedded"`
	UserID     string
	Role       api.Role
	OwnerName  string
	IsRevealed bool
}

func (a listAccess) isHost() bool {
	return a.Role != api.RoleGuest
}

// selectAccess selects listAccess rows. Its parameters are the current time and the user id.
const selectAccess = `
	SELECT l.id, l.owner_id, l.name, l.occasion, l.mood, l.message, l.event_date, l.time_zone,
		l.reveal_at, l.share_token, l.items_version, l.created_at, l.updated_at,
		m.user_id, m.role, owner.display_name AS owner_name,
		coalesce(l.reveal_at <= ?, false) AS is_revealed
	FROM memberships m
	JOIN wish_lists l ON l.id = m.list_id
	JOIN users owner ON owner.id = l.owner_id
	WHERE m.user_id = ?`

// getAccess returns errNotFound unless userID is a member of the list.
func (s *Service) getAccess(db *gorm.DB, userID, listID string) (listAccess, error) {
	return takeRow[listAccess](db.Raw(selectAccess+" AND m.list_id = ?", s.now(), userID, listID), errNotFound)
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
	var accesses []listAccess
	if err := db.Raw(selectAccess, now, userID).Find(&accesses).Error; err != nil {
		return nil, fmt.Errorf("read lists: %w", err)
	}
	return accesses, sortByEventDate(accesses, now)
}
