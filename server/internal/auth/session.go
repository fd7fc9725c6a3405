package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/live"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrUnauthorized is the refusal for a missing, invalid or ended session.
var ErrUnauthorized = apierror.New(api.ErrorCodeUnauthorized, "Sign in to continue.")

// Caller identifies the user and the session of an authenticated request.
type Caller struct {
	UserID    string
	SessionID string
}

type session struct {
	ID        string
	UserID    string
	PushToken *string
	ExpiresAt time.Time
}

// Authenticate verifies token and checks that its session still exists.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Caller{}, ErrUnauthorized
	}

	caller := Caller{SessionID: claims.ID}
	err = s.db.WithContext(ctx).Raw("SELECT user_id FROM sessions WHERE id = ?", claims.ID).Row().Scan(&caller.UserID)
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, ErrUnauthorized
	}
	if err != nil {
		return Caller{}, fmt.Errorf("read session: %w", err)
	}
	return caller, nil
}

// DeleteSession signs a device out.
func (s *Service) DeleteSession(ctx context.Context, sessionID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&session{ID: sessionID}).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return live.PublishSessionEnded(tx, sessionID)
	})
}

// SetPushToken stores pushToken on a session; nil clears it.
func (s *Service) SetPushToken(ctx context.Context, sessionID string, pushToken *string) error {
	return s.db.WithContext(ctx).Model(&session{ID: sessionID}).Update("push_token", pushToken).Error
}

func (s *Service) createSession(tx *gorm.DB, account user, isNewUser bool) (api.Session, error) {
	row := session{ID: uuid.NewString(), UserID: account.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID, Subject: account.ID, ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{Token: token, User: account.toAPI(), IsNewUser: isNewUser}, nil
}
