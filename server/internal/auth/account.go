package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wishbow/server/api"
	"wishbow/server/internal/reminder"
)

// keyShareLock keeps an account from being deleted while a transaction creates a session for it.
var keyShareLock = clause.Locking{Strength: "KEY SHARE"}

type user struct {
	ID               string
	Email            *string
	DisplayName      string
	Language         api.Language
	RemindersEnabled bool
	CreatedAt        time.Time
}

func (u user) toAPI() api.User {
	return api.User{
		ID:               u.ID,
		Email:            u.Email,
		DisplayName:      u.DisplayName,
		Language:         u.Language,
		RemindersEnabled: u.RemindersEnabled,
		CreatedAt:        u.CreatedAt,
	}
}

// GetUser returns the account of userID.
func (s *Service) GetUser(ctx context.Context, userID string) (api.User, error) {
	return ReadUser(s.db.WithContext(ctx), userID)
}

// ReadUser returns the account of userID as tx sees it.
func ReadUser(tx *gorm.DB, userID string) (api.User, error) {
	var account user
	err := tx.Take(&account, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.User{}, ErrUnauthorized
	}
	if err != nil {
		return api.User{}, fmt.Errorf("read user: %w", err)
	}
	return account.toAPI(), nil
}

// UpdateUser applies the fields that update holds and returns the account.
func (s *Service) UpdateUser(ctx context.Context, userID string, update api.UserUpdate) (api.User, error) {
	var result api.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`
			UPDATE users SET
				display_name = coalesce(?, display_name),
				language = coalesce(?, language),
				reminders_enabled = coalesce(?, reminders_enabled)
			WHERE id = ?`,
			update.DisplayName, update.Language, update.RemindersEnabled, userID).Error
		if err != nil {
			return fmt.Errorf("update user: %w", err)
		}
		if update.RemindersEnabled != nil {
			if err := reminder.SyncUser(tx, userID, s.now()); err != nil {
				return err
			}
		}
		result, err = ReadUser(tx, userID)
		return err
	})
	return result, err
}

// DeleteUser deletes userID with its sessions, identities and sign-in codes.
func DeleteUser(tx *gorm.DB, userID string) error {
	// These tables identify a person by address or provider subject, so no cascade reaches them.
	statements := []string{
		`DELETE FROM sign_in_challenges WHERE email = (SELECT email FROM users WHERE id = @userID)`,
		`DELETE FROM oauth_grants
		 WHERE email = (SELECT email FROM users WHERE id = @userID)
		    OR (provider_id, subject) IN (SELECT provider_id, subject FROM identities WHERE user_id = @userID)`,
		`DELETE FROM users WHERE id = @userID`,
	}
	for _, statement := range statements {
		if err := tx.Exec(statement, map[string]any{"userID": userID}).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
	}
	return nil
}

// findOrCreateUser returns the account with the verified address email, or creates one.
// A nil email always creates one. The caller holds the lock on email.
func (s *Service) findOrCreateUser(tx *gorm.DB, email *string, displayName string, language api.Language) (account user, isNew bool, err error) {
	if email != nil {
		err := tx.Clauses(keyShareLock).Take(&account, "email = ?", *email).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return account, false, err
		}
	}
	account = user{
		ID:               uuid.NewString(),
		Email:            email,
		DisplayName:      displayName,
		Language:         language,
		RemindersEnabled: true,
		// PostgreSQL stores microseconds, and the response must equal later reads.
		CreatedAt: s.now().UTC().Truncate(time.Microsecond),
	}
	return account, true, tx.Create(&account).Error
}
