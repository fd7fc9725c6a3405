package wishlist

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// GetNotices returns the notices of userID on the lists that userID can access, newest first.
func (s *Service) GetNotices(ctx context.Context, userID string) ([]api.Notice, error) {
	notices := []api.Notice{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT n.id, n.kind, n.list_id, l.name AS list_name, n.item_id, n.item_title, n.previous_title, n.created_at
		FROM notices n
		JOIN memberships m ON m.list_id = n.list_id AND m.user_id = n.user_id AND m.role = 'guest'
		JOIN wish_lists l ON l.id = n.list_id
		WHERE n.user_id = ?
		ORDER BY n.created_at DESC, n.kind, n.id`, userID).Find(&notices).Error
	if err != nil {
		return nil, fmt.Errorf("read notices: %w", err)
	}
	return notices, nil
}

// DismissNotice deletes a notice of userID.
func (s *Service) DismissNotice(ctx context.Context, userID, noticeID string) error {
	listID, err := getListID(s.db.WithContext(ctx).Model(&notice{}).Where("id = ? AND user_id = ?", noticeID, userID))
	if err != nil {
		return err
	}
	return s.writeAsMember(ctx, userID, listID, func(tx *gorm.DB, _ listAccess) error {
		if err := tx.Delete(&notice{ID: noticeID}).Error; err != nil {
			return fmt.Errorf("delete notice: %w", err)
		}
		return nil
	})
}

// createChangeNotices tells the guests who reserved an item how a stored edit changed it.
func (s *Service) createChangeNotices(tx *gorm.DB, before, after item) error {
	var reservedQty int
	err := tx.Raw("SELECT coalesce(sum(qty), 0) FROM reservations WHERE list_id = ? AND item_id = ?", after.ListID, after.ID).
		Find(&reservedQty).Error
	if err != nil {
		return fmt.Errorf("sum reservations: %w", err)
	}
	changes := []struct {
		kind          api.NoticeKind
		hasOccurred   bool
		previousTitle *string
	}{
		{api.NoticeKindItemArchived, after.IsArchived && !before.IsArchived, nil},
		{api.NoticeKindTitleChanged, after.Title != before.Title, &before.Title},
		{api.NoticeKindLinkChanged, getOrDefault(after.SourceURL, "") != getOrDefault(before.SourceURL, ""), nil},
		{api.NoticeKindNoteChanged, after.Note != before.Note, nil},
		{api.NoticeKindQuantityReduced, after.Quantity < before.Quantity && after.Quantity < reservedQty, nil},
	}
	for _, change := range changes {
		if !change.hasOccurred {
			continue
		}
		if err := s.createNotices(tx, []string{after.ID}, change.kind, change.previousTitle); err != nil {
			return err
		}
	}

	// A notice about a change that this edit undid would mislead.
	err = tx.Where("item_id = ?", after.ID).
		Where("(kind = 'item_archived' AND NOT ?) OR (kind = 'quantity_reduced' AND ?) OR previous_title = ?",
			after.IsArchived, after.Quantity > before.Quantity && after.Quantity >= reservedQty, after.Title).
		Delete(&notice{}).Error
	if err != nil {
		return fmt.Errorf("delete obsolete notices: %w", err)
	}
	return nil
}

// createNotices gives each guest who reserved one of itemIDs a notice of kind. It replaces an
// undismissed notice of that kind but keeps its previous_title, the title that the guest last knew.
func (s *Service) createNotices(tx *gorm.DB, itemIDs []string, kind api.NoticeKind, previousTitle *string) error {
	err := tx.Exec(`
		INSERT INTO notices (id, user_id, list_id, item_id, item_title, kind, previous_title, created_at)
		SELECT gen_random_uuid(), r.user_id, i.list_id, i.id, i.title, ?, ?, ?
		FROM items i JOIN reservations r ON r.list_id = i.list_id AND r.item_id = i.id
		WHERE i.id IN ? AND r.user_id IS NOT NULL
		GROUP BY i.id, r.user_id
		ON CONFLICT (item_id, user_id, kind) DO UPDATE
		SET id = excluded.id, item_title = excluded.item_title, created_at = excluded.created_at`,
		kind, previousTitle, s.now(), itemIDs).Error
	if err != nil {
		return fmt.Errorf("insert %s notices: %w", kind, err)
	}
	return nil
}
