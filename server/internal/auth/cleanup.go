package auth

import (
	"context"
	"errors"
)

// DeleteExpired deletes expired sessions, and the sign-in rows that no limit counts any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	return errors.Join(
		db.Exec("DELETE FROM sessions WHERE expires_at <= ?", now).Error,
		db.Exec("DELETE FROM sign_in_challenges WHERE created_at <= ?", now.Add(-failedAttemptWindow)).Error,
		db.Exec("DELETE FROM oauth_requests WHERE created_at <= ?", now.Add(-oauthRequestLifetime)).Error,
		db.Exec("DELETE FROM oauth_grants WHERE expires_at <= ?", now).Error,
	)
}
