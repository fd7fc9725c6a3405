package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"
	gonanoid "github.com/matoous/go-nanoid/v2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/mail"
)

const (
	codeLength         = 6
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

var (
	errCodeIncorrect   = apierror.New(api.ErrorCodeCodeIncorrect, "That code isn't right.")
	errCodeExpired     = apierror.New(api.ErrorCodeCodeExpired, "This code has expired. Ask for a new one.")
	errMailUnavailable = apierror.New(api.ErrorCodeMailUnavailable, "We can't send e-mail right now. Try again in a few minutes.")
	errTooManyAttempts = apierror.New(api.ErrorCodeTooManyAttempts,
		fmt.Sprintf("This code has reached its limit of %d attempts. Ask for a new one.", maxAttemptsPerCode))
)

type signInChallenge struct {
	ID                 string
	Email              string
	Language           api.Language
	NetworkHMAC        []byte `gorm:"column:network_hmac"`
	CodeHMAC           []byte `gorm:"column:code_hmac"`
	FailedAttemptCount int
	IsUsed             bool
	CreatedAt          time.Time
}

// RequestCode e-mails a sign-in code to address and returns the id of the challenge that it is bound to.
func (s *Service) RequestCode(ctx context.Context, address string, language api.Language, clientAddress netip.Addr) (string, error) {
	email, err := NormalizeEmail(address)
	if err != nil {
		return "", err
	}
	code, err := gonanoid.Generate("0123456789", codeLength)
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	challenge := signInChallenge{
		ID:          uuid.NewString(),
		Email:       email,
		Language:    language,
		NetworkHMAC: s.hashNetwork(clientAddress),
		CreatedAt:   s.now(),
	}
	challenge.CodeHMAC = s.hashCode(challenge.ID, code)

	if err := s.createChallenge(ctx, challenge); err != nil {
		return "", err
	}
	// A client that disconnects must not abort the send: the removed challenge would evade the limits.
	if err := s.sendCode(context.WithoutCancel(ctx), challenge, code); err != nil {
		return "", err
	}
	return challenge.ID, nil
}

func (s *Service) createChallenge(ctx context.Context, challenge signInChallenge) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockEmail(tx, challenge.Email); err != nil {
			return err
		}
		if err := lockNetwork(tx, challenge.NetworkHMAC); err != nil {
			return err
		}
		if err := s.limits.checkCodeRequest(tx, challenge); err != nil {
			return err
		}
		return tx.Create(&challenge).Error
	})
}

func (s *Service) sendCode(ctx context.Context, challenge signInChallenge, code string) error {
	message, err := mail.NewSignInCodeMessage(challenge.Email, challenge.Language, code, codeLifetime)
	if err != nil {
		return err
	}
	err = s.mailSender.Send(ctx, message)
	if err == nil {
		return nil
	}
	if errors.Is(err, mail.ErrRecipientRejected) {
		return errInvalidEmail
	}
	s.logger.ErrorContext(ctx, "sending a sign-in code failed", "error", err)
	// An outage of the relay must not use up the user's limits.
	if err := s.db.WithContext(ctx).Delete(&challenge).Error; err != nil {
		return fmt.Errorf("delete unsent challenge: %w", err)
	}
	return errMailUnavailable
}

// VerifyCode exchanges code for a session, and creates the account on its first sign-in.
func (s *Service) VerifyCode(ctx context.Context, challengeID, code string) (api.Session, error) {
	var result api.Session
	// An incorrect code is not an error of the transaction, which must commit the failed attempt.
	var isCorrect bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		challenge, err := s.lockOpenChallenge(tx, challengeID)
		if err != nil {
			return err
		}
		isCorrect = hmac.Equal(challenge.CodeHMAC, s.hashCode(challenge.ID, strings.Join(strings.Fields(code), "")))
		if !isCorrect {
			return tx.Model(&challenge).Update("failed_attempt_count", challenge.FailedAttemptCount+1).Error
		}
		if err := tx.Model(&challenge).Update("is_used", true).Error; err != nil {
			return err
		}
		displayName := selectDisplayName(challenge.Language, deriveNameFromEmail(challenge.Email))
		account, isNewUser, err := s.findOrCreateUser(tx, &challenge.Email, displayName, challenge.Language)
		if err != nil {
			return err
		}
		result, err = s.createSession(tx, account, isNewUser)
		return err
	})
	if err == nil && !isCorrect {
		return api.Session{}, errCodeIncorrect
	}
	return result, err
}

// lockOpenChallenge locks a challenge and its e-mail address, if the challenge accepts another attempt.
func (s *Service) lockOpenChallenge(tx *gorm.DB, challengeID string) (signInChallenge, error) {
	var challenge signInChallenge
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&challenge, "id = ? AND NOT is_used AND created_at > ?", challengeID, s.now().Add(-codeLifetime)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return challenge, errCodeExpired
	}
	if err != nil {
		return challenge, fmt.Errorf("read challenge: %w", err)
	}
	if challenge.FailedAttemptCount >= maxAttemptsPerCode {
		return challenge, errTooManyAttempts
	}
	if err := lockEmail(tx, challenge.Email); err != nil {
		return challenge, err
	}
	return challenge, s.limits.checkFailedAttempts(tx, challenge.Email, s.now())
}

func (s *Service) hashCode(challengeID, code string) []byte {
	return computeHMAC(s.storageKey, "code:"+challengeID+":"+code)
}
