package wishlist

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
)

// JoinList makes userID a guest of the list that shareToken opens. A member keeps their role.
func (s *Service) JoinList(ctx context.Context, userID, shareToken string) (api.ListDetail, error) {
	if !tokenPattern.MatchString(shareToken) {
		return api.ListDetail{}, errLinkInvalid
	}
	var listID string
	err := s.writeAsUser(ctx, userID, func(tx *gorm.DB) (err error) {
		// PostgreSQL rechecks share_token after it waits for the lock, so a concurrent reset wins.
		lockQuery := tx.Raw("SELECT id FROM wish_lists WHERE share_token = ? FOR NO KEY UPDATE", shareToken)
		if listID, err = takeRow[string](lockQuery, errLinkInvalid); err != nil {
			return err
		}
		isMember, err := hasRow(selectMembership(tx, listID, userID))
		if err != nil || isMember {
			return err
		}
		return insertMembership(tx, membership{ListID: listID, UserID: userID, Role: api.RoleGuest, JoinedAt: s.now()})
	})
	if err != nil {
		return api.ListDetail{}, err
	}
	return s.GetList(ctx, userID, listID)
}

// GetHosts returns the owner of a list, then its co-hosts. Guests are never listed.
func (s *Service) GetHosts(ctx context.Context, userID, listID string) ([]api.Host, error) {
	db := s.db.WithContext(ctx)
	if _, err := s.getHostAccess(db, userID, listID); err != nil {
		return nil, err
	}
	hosts := []api.Host{}
	err := db.Raw(`
		SELECT m.user_id, u.display_name, m.role, m.joined_at
		FROM memberships m JOIN users u ON u.id = m.user_id
		WHERE m.list_id = ? AND m.role <> 'guest'
		ORDER BY m.role = 'owner' DESC, m.joined_at, u.display_name, m.user_id`, listID).Find(&hosts).Error
	if err != nil {
		return nil, fmt.Errorf("read hosts: %w", err)
	}
	return hosts, nil
}

// RemoveMember removes the co-host memberID from a list, or lets userID leave it if both are the same.
func (s *Service) RemoveMember(ctx context.Context, userID, listID, memberID string) error {
	return s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, access listAccess) error {
		if !access.isHost() {
			if !strings.EqualFold(memberID, userID) {
				return errHostsOnly
			}
			return removeGuest(tx, access.List.ID, userID)
		}
		// A guest's id answers like an unknown one, so hosts cannot probe who has joined.
		host, err := takeRow[membership](selectMembership(tx, listID, memberID).Where("role <> 'guest'"), errNotFound)
		if err != nil {
			return err
		}
		if host.Role == api.RoleOwner {
			return errOwnerNotRemovable
		}
		return removeCohost(tx, host.ListID, host.UserID)
	})
}

func selectMembership(db *gorm.DB, listID, userID string) *gorm.DB {
	return db.Model(&membership{}).Where("list_id = ? AND user_id = ?", listID, userID)
}

// isHostOfList reports whether userID is the owner or a co-host of the list.
func isHostOfList(db *gorm.DB, listID, userID string) (bool, error) {
	return hasRow(selectMembership(db, listID, userID).Where("role <> 'guest'"))
}

func insertMembership(tx *gorm.DB, row membership) error {
	if err := memberLimit.checkCapacity(tx.Model(&membership{}).Where("list_id = ?", row.ListID)); err != nil {
		return err
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert membership: %w", err)
	}
	return nil
}

func removeGuest(tx *gorm.DB, listID, userID string) error {
	if err := deleteMemberRows(tx, listID, userID); err != nil {
		return err
	}
	if err := live.PublishAccessLost(tx, listID, userID); err != nil {
		return err
	}
	return live.PublishReservationsChanged(tx, listID)
}

// removeCohost also revokes the unused invites of the list, since the co-host could read their tokens.
func removeCohost(tx *gorm.DB, listID, userID string) error {
	if err := deleteMemberRows(tx, listID, userID); err != nil {
		return err
	}
	if err := tx.Where("list_id = ? AND used_at IS NULL", listID).Delete(&cohostInvite{}).Error; err != nil {
		return fmt.Errorf("revoke unused invites: %w", err)
	}
	if err := live.PublishAccessLost(tx, listID, userID); err != nil {
		return err
	}
	return live.PublishListChanged(tx, listID)
}

// deleteMemberRows deletes the reservations, notices and membership of a user on a locked list.
// The user's reminders go with the membership.
func deleteMemberRows(tx *gorm.DB, listID, userID string) error {
	for _, model := range []any{&reservation{}, &notice{}, &membership{}} {
		if err := tx.Where("list_id = ? AND user_id = ?", listID, userID).Delete(model).Error; err != nil {
			return fmt.Errorf("delete %T of member: %w", model, err)
		}
	}
	return nil
}
