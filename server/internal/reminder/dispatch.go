package reminder

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"wishbow/server/internal/live"
)

const (
	claimBatchSize = 100
	// claimDuration is how long a claimed row is hidden from other instances. If the claiming
	// instance dies, the row is claimed again afterwards.
	claimDuration     = time.Minute
	initialRetryDelay = time.Minute
	maxRetryDelay     = time.Hour
	recordTimeout     = 10 * time.Second
)

// claimedRow is a due reminder that this instance sends.
type claimedRow struct {
	Details      detailedRow `gorm:"embedded"`
	UserID       string
	State        string
	ExpiresAt    time.Time
	AttemptCount int
}

// device is a session with a push token that has not received the reminder yet.
type device struct {
	ReminderID string
	SessionID  string
	PushToken  string
	isSent     bool
}

// SendDue sends every reminder whose next attempt is due, however long ago, and cancels those that
// have expired unsent. Any number of instances can run it at once.
func (s *Service) SendDue(ctx context.Context) error {
	if err := s.cancelExpired(ctx); err != nil {
		return err
	}
	for {
		rows, err := s.claimBatch(ctx)
		if err != nil || len(rows) == 0 {
			return err
		}
		if err := s.sendBatch(ctx, rows); err != nil {
			return err
		}
	}
}

func (s *Service) cancelExpired(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec(`
		UPDATE reminders
		SET state = CASE state WHEN 'scheduled' THEN 'cancelled' ELSE state END, next_attempt_at = NULL
		WHERE id IN (
			SELECT id FROM reminders WHERE next_attempt_at <= @now AND expires_at <= @now FOR UPDATE SKIP LOCKED
		)`, map[string]any{"now": s.now()}).Error
	if err != nil {
		return fmt.Errorf("cancel expired reminders: %w", err)
	}
	return nil
}

// claimBatch commits its claim before anything is sent, so a slow device holds no row lock.
func (s *Service) claimBatch(ctx context.Context) ([]claimedRow, error) {
	now := s.now()
	var rows []claimedRow
	err := s.db.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM reminders WHERE next_attempt_at <= @now AND expires_at > @now
			ORDER BY next_attempt_at LIMIT @limit FOR UPDATE SKIP LOCKED
		)
		UPDATE reminders SET next_attempt_at = @claimedUntil, attempt_count = attempt_count + 1
		FROM due, wish_lists, users
		WHERE reminders.id = due.id AND wish_lists.id = list_id AND users.id = user_id
		RETURNING reminders.id, list_id, user_id, kind, state, send_at, expires_at, attempt_count,
			wish_lists.name AS list_name, event_date, language`,
		map[string]any{"now": now, "limit": claimBatchSize, "claimedUntil": now.Add(claimDuration)}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("claim due reminders: %w", err)
	}
	return rows, nil
}

// sendBatch sends concurrently, because each device that is not connected costs a timeout.
func (s *Service) sendBatch(ctx context.Context, rows []claimedRow) error {
	devicesByReminder, err := s.findDevices(ctx, rows)
	if err != nil {
		return err
	}
	var sends sync.WaitGroup
	for _, row := range rows {
		for _, device := range devicesByReminder[row.Details.ID] {
			sends.Go(func() { device.isSent = s.sendToDevice(ctx, row, device) })
		}
	}
	sends.Wait()

	// A shutdown must not lose the results, or the reminders would be sent again.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	for _, row := range rows {
		if err := s.recordAttempt(ctx, row, devicesByReminder[row.Details.ID]); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) findDevices(ctx context.Context, rows []claimedRow) (map[string][]*device, error) {
	reminderIDs := make([]string, len(rows))
	for index, row := range rows {
		reminderIDs[index] = row.Details.ID
	}
	var devices []*device
	err := s.db.WithContext(ctx).Raw(`
		SELECT reminders.id AS reminder_id, sessions.id AS session_id, push_token
		FROM reminders JOIN sessions USING (user_id)
		WHERE reminders.id IN ? AND push_token IS NOT NULL AND sessions.expires_at > ?
			AND sessions.id <> ALL (sent_session_ids)`,
		reminderIDs, s.now()).Find(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("read devices of due reminders: %w", err)
	}
	devicesByReminder := make(map[string][]*device)
	for _, device := range devices {
		devicesByReminder[device.ReminderID] = append(devicesByReminder[device.ReminderID], device)
	}
	return devicesByReminder, nil
}

func (s *Service) sendToDevice(ctx context.Context, row claimedRow, device *device) (isSent bool) {
	err := s.sender.Send(ctx, Message{
		Token:     device.PushToken,
		SessionID: device.SessionID,
		UserID:    row.UserID,
		Reminder:  row.Details.toReminder(s.now()),
	})
	if err != nil && !errors.Is(err, live.ErrNotConnected) {
		s.logger.Warn("sending a reminder failed", "reminder_id", row.Details.ID, "error", err)
	}
	return err == nil
}

// recordAttempt stores which devices received the reminder. It schedules a retry if a device
// failed, or if none has received it yet, since the user may still register one.
func (s *Service) recordAttempt(ctx context.Context, row claimedRow, devices []*device) error {
	var sentSessionIDs []string
	state := row.State
	for _, device := range devices {
		if device.isSent {
			sentSessionIDs = append(sentSessionIDs, device.SessionID)
			state = stateSent
		}
	}
	var nextAttemptAt *time.Time
	if state != stateSent || len(sentSessionIDs) < len(devices) {
		nextAttemptAt = new(computeRetryTime(s.now(), row.AttemptCount, row.ExpiresAt))
	}

	// A different attempt_count means that the claim has run out and another instance has taken over.
	err := s.db.WithContext(ctx).Exec(`
		UPDATE reminders
		SET state = ?, next_attempt_at = ?, sent_session_ids = sent_session_ids || string_to_array(?, ',')::uuid[]
		WHERE id = ? AND state <> 'cancelled' AND attempt_count = ?`,
		state, nextAttemptAt, strings.Join(sentSessionIDs, ","), row.Details.ID, row.AttemptCount).Error
	if err != nil {
		return fmt.Errorf("record attempt of reminder %s: %w", row.Details.ID, err)
	}
	return nil
}

// computeRetryTime doubles the delay with each attempt. The result is at most expiresAt, when
// cancelExpired takes the row.
func computeRetryTime(now time.Time, attemptCount int, expiresAt time.Time) time.Time {
	delay := initialRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return now.Add(min(delay, expiresAt.Sub(now)))
}
