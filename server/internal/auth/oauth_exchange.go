package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/oauth2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

var errGrantInvalid = apierror.New(api.ErrorCodeOauthFailed, "Sign-in didn't complete. Try again.")

type oauthGrant struct {
	CodeHMAC         []byte `gorm:"column:code_hmac"`
	AppCodeChallenge string
	ProviderID       string
	Subject          string
	Email            *string
	DisplayName      string
	Language         api.Language
	ExpiresAt        time.Time
}

type identity struct {
	ProviderID string
	Subject    string
	UserID     string
}

// ExchangeOAuthCode exchanges a grant code and its PKCE verifier for a session.
func (s *Service) ExchangeOAuthCode(ctx context.Context, code, codeVerifier string) (api.Session, error) {
	var result api.Session
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var grant oauthGrant
		claim := tx.Clauses(clause.Returning{}).Delete(&grant, "code_hmac = ? AND app_code_challenge = ? AND expires_at > ?",
			s.hashGrantCode(code), oauth2.S256ChallengeFromVerifier(codeVerifier), s.now())
		if claim.Error != nil {
			return fmt.Errorf("claim OAuth grant: %w", claim.Error)
		}
		if claim.RowsAffected == 0 {
			return errGrantInvalid
		}
		account, isNewUser, err := s.resolveIdentity(tx, grant)
		if err != nil {
			return err
		}
		result, err = s.createSession(tx, account, isNewUser)
		return err
	})
	return result, err
}

// resolveIdentity returns the account of the grant's identity. An unknown identity joins the
// account with its verified e-mail address, or gets a new one.
func (s *Service) resolveIdentity(tx *gorm.DB, grant oauthGrant) (account user, isNew bool, err error) {
	if err := acquireLock(tx, "identity:"+grant.ProviderID+":"+grant.Subject); err != nil {
		return user{}, false, err
	}
	err = tx.Clauses(keyShareLock).Take(&account,
		"id = (SELECT user_id FROM identities WHERE provider_id = ? AND subject = ?)", grant.ProviderID, grant.Subject).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return account, false, err
	}

	if grant.Email != nil {
		if err := lockEmail(tx, *grant.Email); err != nil {
			return user{}, false, err
		}
	}
	if account, isNew, err = s.findOrCreateUser(tx, grant.Email, grant.DisplayName, grant.Language); err != nil {
		return user{}, false, err
	}
	return account, isNew, tx.Create(&identity{ProviderID: grant.ProviderID, Subject: grant.Subject, UserID: account.ID}).Error
}

func (s *Service) hashGrantCode(code string) []byte {
	return computeHMAC(s.storageKey, "grant:"+code)
}
