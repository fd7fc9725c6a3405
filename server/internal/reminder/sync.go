package reminder

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wishbow/server/api"
)

const (
	stateScheduled = "scheduled"
	stateSent      = "sent"

	insertBatchSize = 500
)

// reminderRow holds the columns of the reminders table that scheduling writes.
type reminderRow struct {
	ID            string
	ListID        string
	UserID        string
	Kind          api.ReminderKind
	State         string
	SendAt        time.Time
	ExpiresAt     time.Time
	NextAttemptAt time.Time
}

// rowKey identifies a reminder. A row whose key is no longer expected is cancelled, never edited,
// because a device shows each reminder id only once.
type rowKey struct {
	listID     string
	userID     string
	kind       api.ReminderKind
	sendAtUnix int64
}

func (r reminderRow) getKey() rowKey {
	return rowKey{listID: r.ListID, userID: r.UserID, kind: r.Kind, sendAtUnix: r.SendAt.Unix()}
}

// SyncList updates the reminders of a list after tx has changed its date, its reveal time or added a
// host. tx must hold the lock on the list's row.
func SyncList(tx *gorm.DB, listID string, now time.Time) error {
	return syncRows(tx, "list_id = ?", listID, now)
}

// SyncUser updates the reminders of a user after tx has changed users.reminders_enabled.
func SyncUser(tx *gorm.DB, userID string, now time.Time) error {
	// The list locks order this call with a concurrent SyncList, so the later one reads what the earlier one committed.
	err := tx.Exec(`
		SELECT FROM wish_lists
		WHERE id IN (SELECT list_id FROM memberships WHERE user_id = ? AND role <> 'guest')
		ORDER BY id FOR NO KEY UPDATE`, userID).Error
	if err != nil {
		return fmt.Errorf("lock lists of user %s: %w", userID, err)
	}
	return syncRows(tx, "user_id = ?", userID, now)
}

// syncRows cancels the obsolete rows and inserts the missing ones among those that condition selects.
func syncRows(tx *gorm.DB, condition, id string, now time.Time) error {
	expectedRows, err := computeExpectedRows(tx, condition, id)
	if err != nil {
		return err
	}
	var activeRows []reminderRow
	err = tx.Table("reminders").Select("id, list_id, user_id, kind, send_at").
		Where(condition, id).Where("state <> 'cancelled'").Find(&activeRows).Error
	if err != nil {
		return fmt.Errorf("read reminders: %w", err)
	}

	var obsoleteIDs []string
	for _, activeRow := range activeRows {
		if _, isExpected := expectedRows[activeRow.getKey()]; !isExpected {
			obsoleteIDs = append(obsoleteIDs, activeRow.ID)
		}
		delete(expectedRows, activeRow.getKey())
	}
	missingRows := slices.DeleteFunc(slices.Collect(maps.Values(expectedRows)), func(r reminderRow) bool {
		return !r.SendAt.After(now)
	})

	if len(obsoleteIDs) > 0 {
		err := tx.Exec("UPDATE reminders SET state = 'cancelled', next_attempt_at = NULL WHERE id IN ?", obsoleteIDs).Error
		if err != nil {
			return fmt.Errorf("cancel reminders: %w", err)
		}
	}
	for batch := range slices.Chunk(missingRows, insertBatchSize) {
		if err := tx.Table("reminders").Create(batch).Error; err != nil {
			return fmt.Errorf("insert reminders: %w", err)
		}
	}
	return nil
}

// computeExpectedRows returns the rows of the hosts that condition selects, past ones included.
func computeExpectedRows(tx *gorm.DB, condition, id string) (map[rowKey]reminderRow, error) {
	var hosts []struct {
		ListID    string
		UserID    string
		EventDate time.Time
		TimeZone  string
		RevealAt  time.Time
	}
	err := tx.Raw(`
		SELECT list_id, user_id, event_date, time_zone, reveal_at
		FROM memberships
		JOIN wish_lists ON wish_lists.id = list_id
		JOIN users ON users.id = user_id
		WHERE `+condition+` AND role <> 'guest' AND reminders_enabled AND event_date IS NOT NULL`,
		id).Find(&hosts).Error
	if err != nil {
		return nil, fmt.Errorf("read hosts: %w", err)
	}

	rows := make(map[rowKey]reminderRow)
	for _, host := range hosts {
		schedule, err := computeSchedule(host.EventDate, host.TimeZone, host.RevealAt)
		if err != nil {
			return nil, err
		}
		for _, entry := range schedule {
			expectedRow := reminderRow{
				ID:            uuid.NewString(),
				ListID:        host.ListID,
				UserID:        host.UserID,
				Kind:          entry.Kind,
				State:         stateScheduled,
				SendAt:        entry.SendAt,
				ExpiresAt:     entry.ExpiresAt,
				NextAttemptAt: entry.SendAt,
			}
			rows[expectedRow.getKey()] = expectedRow
		}
	}
	return rows, nil
}
