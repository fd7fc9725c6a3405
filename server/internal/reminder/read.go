package reminder

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"wishbow/server/api"
)

// maxUpcomingCount stays below the 64 pending notifications that iOS keeps for an app.
const maxUpcomingCount = 50

// detailedRow is a reminder with the list and user columns that its text needs.
type detailedRow struct {
	ID        string
	ListID    string
	Kind      api.ReminderKind
	SendAt    time.Time
	ListName  string
	EventDate time.Time
	Language  api.Language
}

func (r detailedRow) toReminder(now time.Time) api.Reminder {
	title, body := formatText(r.Language, r.Kind, r.ListName, r.EventDate)
	return api.Reminder{
		ID:     r.ID,
		ListID: r.ListID,
		Kind:   r.Kind,
		SendAt: r.SendAt.UTC(),
		IsDue:  !r.SendAt.After(now),
		Title:  title,
		Body:   body,
	}
}

// FindReminders returns a user's due reminders that have not expired, whether sent or not,
// followed by the soonest upcoming ones.
func FindReminders(db *gorm.DB, userID string, now time.Time) ([]api.Reminder, error) {
	var rows []detailedRow
	err := db.Raw(`
		WITH active AS (
			SELECT * FROM reminders WHERE user_id = @userID AND state <> 'cancelled' AND expires_at > @now
		), selected AS (
			SELECT * FROM active WHERE send_at <= @now
			UNION ALL
			(SELECT * FROM active WHERE send_at > @now ORDER BY send_at, id LIMIT @limit)
		)
		SELECT selected.id, list_id, kind, send_at, wish_lists.name AS list_name, event_date, language
		FROM selected
		JOIN wish_lists ON wish_lists.id = list_id
		JOIN users ON users.id = user_id
		ORDER BY send_at, selected.id`,
		map[string]any{"userID": userID, "now": now, "limit": maxUpcomingCount}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read reminders of user %s: %w", userID, err)
	}

	reminders := make([]api.Reminder, len(rows))
	for index, row := range rows {
		reminders[index] = row.toReminder(now)
	}
	return reminders, nil
}
