package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// DeleteExpired deletes expired sessions, and the sign-in rows that no limit counts any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	return errors.Join(
		deleteRowsUntil(db, "sessions", "expires_at", now),
		deleteRowsUntil(db, "sign_in_challenges", "created_at", now.Add(-failedAttemptWindow)),
		deleteRowsUntil(db, "oauth_requests", "created_at", now.Add(-oauthRequestLifetime)),
		deleteRowsUntil(db, "oauth_grants", "expires_at", now),
	)
}

// deleteRowsUntil skips locked rows, so that it cannot deadlock with an account deletion or another instance.
func deleteRowsUntil(db *gorm.DB, table, timeColumn string, cutoff time.Time) error {
	statement := fmt.Sprintf(
		"DELETE FROM %[1]s WHERE ctid = ANY (ARRAY(SELECT ctid FROM %[1]s WHERE %[2]s <= ? FOR UPDATE SKIP LOCKED))",
		table, timeColumn)
	if err := db.Exec(statement, cutoff).Error; err != nil {
		return fmt.Errorf("delete expired %s: %w", table, err)
	}
	return nil
}
