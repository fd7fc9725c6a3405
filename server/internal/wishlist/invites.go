package wishlist

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/live"
	"wishbow/server/internal/reminder"
)

const (
	inviteLifetime = 7 * 24 * time.Hour
	// expiredInviteRetention is how long an invite still answers "expired" or "used" rather than "invalid".
	expiredInviteRetention = 30 * 24 * time.Hour
)

// CreateInvite creates a single-use co-host invite. Repeating the call with its id returns that invite.
func (s *Service) CreateInvite(ctx context.Context, userID, listID string, clientID *string) (api.Invite, error) {
	inviteID := resolveID(clientID)
	var invite cohostInvite
	err := s.writeAsHost(ctx, userID, listID, func(tx *gorm.DB, access listAccess) (err error) {
		invite, err = takeRow[cohostInvite](tx.Where("id = ? AND list_id = ? AND created_by = ?", inviteID, listID, userID), errNotFound)
		if !errors.Is(err, errNotFound) {
			return err
		}
		invite = cohostInvite{ID: inviteID, ListID: access.List.ID, Token: generateToken(), CreatedBy: userID, ExpiresAt: s.now().Add(inviteLifetime)}
		return insertRow(tx, &invite)
	})
	return s.buildInvite(invite), err
}

// GetInvites returns the invites of a list that can still be accepted, oldest first.
func (s *Service) GetInvites(ctx context.Context, userID, listID string) ([]api.Invite, error) {
	db := s.db.WithContext(ctx)
	if _, err := s.getHostAccess(db, userID, listID); err != nil {
		return nil, err
	}
	var rows []cohostInvite
	err := db.Where("list_id = ? AND used_at IS NULL AND expires_at > ?", listID, s.now()).Order("expires_at, id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read invites: %w", err)
	}
	invites := make([]api.Invite, len(rows))
	for index, row := range rows {
		invites[index] = s.buildInvite(row)
	}
	return invites, nil
}

// GetInvitePreview describes an invite without using it.
func (s *Service) GetInvitePreview(ctx context.Context, userID, token string) (api.InvitePreview, error) {
	db := s.db.WithContext(ctx)
	invite, isHost, err := s.getAcceptableInvite(db, userID, token)
	if err != nil {
		return api.InvitePreview{}, err
	}
	type previewRow struct {
		Name               string
		Occasion           api.Occasion
		EventDate          *time.Time
		OwnerName          string
		MyReservationCount int
	}
	row, err := takeRow[previewRow](db.Raw(`
		SELECT l.name, l.occasion, l.event_date, owner.display_name AS owner_name,
			(SELECT count(DISTINCT item_id) FROM reservations WHERE list_id = l.id AND user_id = ?) AS my_reservation_count
		FROM wish_lists l JOIN users owner ON owner.id = l.owner_id
		WHERE l.id = ?`, userID, invite.ListID), errLinkInvalid)
	return api.InvitePreview{
		ListID:             invite.ListID,
		ListName:           row.Name,
		Occasion:           row.Occasion,
		EventDate:          toAPIDate(row.EventDate),
		OwnerName:          row.OwnerName,
		ExpiresAt:          invite.ExpiresAt,
		IsHost:             isHost,
		MyReservationCount: row.MyReservationCount,
	}, err
}

// AcceptInvite makes userID a co-host. An existing host does not use the invite up.
func (s *Service) AcceptInvite(ctx context.Context, userID, token string) (api.ListDetail, error) {
	unlockedInvite, err := getInvite(s.db.WithContext(ctx), token)
	if err != nil {
		return api.ListDetail{}, err
	}
	listID := unlockedInvite.ListID
	err = s.writeAsUser(ctx, userID, func(tx *gorm.DB) error {
		if err := lockList(tx, listID); err != nil {
			return err
		}
		invite, isHost, err := s.getAcceptableInvite(tx, userID, token)
		if err != nil || isHost {
			return err
		}
		now := s.now()
		if err := tx.Model(&invite).Updates(cohostInvite{UsedAt: &now, UsedBy: &userID}).Error; err != nil {
			return fmt.Errorf("mark invite as used: %w", err)
		}
		// A host holds no reservations, and no notices either: those would tell of reservations.
		if err := deleteMemberRows(tx, listID, userID); err != nil {
			return err
		}
		if err := insertMembership(tx, membership{ListID: listID, UserID: userID, Role: api.RoleCohost, JoinedAt: now}); err != nil {
			return err
		}
		if err := reminder.SyncList(tx, listID, now); err != nil {
			return err
		}
		return live.PublishListChanged(tx, listID)
	})
	if err != nil {
		return api.ListDetail{}, err
	}
	return s.GetList(ctx, userID, listID)
}

// RevokeInvite deletes an unused invite.
func (s *Service) RevokeInvite(ctx context.Context, userID, token string) error {
	unlockedInvite, err := getInvite(s.db.WithContext(ctx), token)
	if err != nil {
		return err
	}
	return s.writeAsHost(ctx, userID, unlockedInvite.ListID, func(tx *gorm.DB, _ listAccess) error {
		invite, err := getInvite(tx, token)
		if err != nil {
			return err
		}
		if invite.UsedAt != nil {
			return errInviteUsed
		}
		if err := tx.Delete(&invite).Error; err != nil {
			return fmt.Errorf("delete invite: %w", err)
		}
		return nil
	})
}

// DeleteExpiredInvites deletes the invites that expired more than expiredInviteRetention ago.
func (s *Service) DeleteExpiredInvites(ctx context.Context) error {
	// It holds no list lock, so it skips locked rows rather than waiting for them.
	err := s.db.WithContext(ctx).Exec(`
		DELETE FROM cohost_invites
		WHERE id IN (SELECT id FROM cohost_invites WHERE expires_at < ? FOR UPDATE SKIP LOCKED)`,
		s.now().Add(-expiredInviteRetention)).Error
	if err != nil {
		return fmt.Errorf("delete expired invites: %w", err)
	}
	return nil
}

func getInvite(db *gorm.DB, token string) (cohostInvite, error) {
	if !tokenPattern.MatchString(token) {
		return cohostInvite{}, errLinkInvalid
	}
	return takeRow[cohostInvite](db.Where("token = ?", token), errLinkInvalid)
}

// getAcceptableInvite refuses a used or expired invite, except to a host of its list, for whom
// accepting changes nothing. That lets a co-host repeat an accept whose response was lost.
func (s *Service) getAcceptableInvite(db *gorm.DB, userID, token string) (invite cohostInvite, isHost bool, err error) {
	if invite, err = getInvite(db, token); err != nil {
		return invite, false, err
	}
	isHost, err = isHostOfList(db, invite.ListID, userID)
	switch {
	case err != nil || isHost:
		return invite, isHost, err
	case invite.UsedAt != nil:
		return invite, false, errInviteUsed
	case !s.now().Before(invite.ExpiresAt):
		return invite, false, errInviteExpired
	default:
		return invite, false, nil
	}
}

func (s *Service) buildInvite(row cohostInvite) api.Invite {
	return api.Invite{ID: row.ID, Token: row.Token, URL: s.publicURL + "/i/" + row.Token, ExpiresAt: row.ExpiresAt}
}
