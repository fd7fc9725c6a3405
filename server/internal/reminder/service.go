package reminder

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/clock"
)

// retentionPeriod is how long a row is kept after it has expired.
const retentionPeriod = 30 * 24 * time.Hour

// Service reads and sends reminders.
type Service struct {
	db     *gorm.DB
	now    clock.Func
	logger *slog.Logger
	sender Sender
}

// NewService returns a Service that delivers through sender.
func NewService(db *gorm.DB, now clock.Func, logger *slog.Logger, sender Sender) *Service {
	return &Service{db: db, now: now, logger: logger, sender: sender}
}

// GetReminders returns the result of FindReminders at the current time.
func (s *Service) GetReminders(ctx context.Context, userID string) ([]api.Reminder, error) {
	return FindReminders(s.db.WithContext(ctx), userID, s.now())
}

// ResetRetryDelay makes the next SendDue retry a user's undelivered reminders. It is called when a
// device connects, because a phone is rarely still connected when a long delay ends.
func (s *Service) ResetRetryDelay(ctx context.Context, userID string) error {
	err := s.db.WithContext(ctx).Exec(`
		UPDATE reminders SET next_attempt_at = @now, attempt_count = 0
		WHERE id IN (
			SELECT id FROM reminders
			WHERE user_id = @userID AND send_at <= @now AND next_attempt_at > @claimedUntil
			FOR UPDATE SKIP LOCKED
		)`,
		// A row with an earlier next attempt may be claimed by a running send.
		map[string]any{"userID": userID, "now": s.now(), "claimedUntil": s.now().Add(claimDuration)}).Error
	if err != nil {
		return fmt.Errorf("reset retry delay of user %s: %w", userID, err)
	}
	return nil
}

// DeleteExpired deletes the rows that expired more than retentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec(`
		DELETE FROM reminders
		WHERE id IN (SELECT id FROM reminders WHERE expires_at < ? FOR UPDATE SKIP LOCKED)`,
		s.now().Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete expired reminders: %w", err)
	}
	return nil
}
