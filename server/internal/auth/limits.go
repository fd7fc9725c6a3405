package auth

import (
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

const (
	networkWindow       = 10 * time.Minute
	failedAttemptWindow = 24 * time.Hour
	// One IPv6 subscriber controls a whole /64.
	ipv6NetworkBits = 64
)

// Limits bounds sign-in traffic. A network is an IPv4 address or an IPv6 /64.
// The counts come from rows in PostgreSQL, so they hold across instances.
type Limits struct {
	// ResendInterval is the minimum time between codes for one e-mail address and network.
	ResendInterval                time.Duration
	HourlyCodesPerEmailAndNetwork int
	HourlyCodesPerEmail           int
	DailyFailedAttemptsPerEmail   int
	// SignInsPerNetwork bounds code requests, and separately OAuth starts, in 10 minutes.
	SignInsPerNetwork int
}

// DefaultLimits returns the production limits.
func DefaultLimits() Limits {
	return Limits{
		ResendInterval:                time.Minute,
		HourlyCodesPerEmailAndNetwork: 5,
		HourlyCodesPerEmail:           20,
		DailyFailedAttemptsPerEmail:   50,
		// 300 guests on the Wi-Fi of one venue, each with a typo and a resend.
		SignInsPerNetwork: 900,
	}
}

// rateLimit allows maxCount rows of one query within window. A zero window allows any number.
type rateLimit struct {
	maxCount int
	window   time.Duration
	code     api.ErrorCode
	message  string
}

// check returns the limit's refusal when rows, a query on a table with created_at, has reached it.
func (l rateLimit) check(rows *gorm.DB, now time.Time) error {
	if l.window == 0 {
		return nil
	}
	// The limit is reached while the maxCount-th newest row is inside the window.
	var creationTimes []time.Time
	err := rows.Where("created_at > ?", now.Add(-l.window)).
		Order("created_at DESC").Offset(l.maxCount-1).Limit(1).
		Pluck("created_at", &creationTimes).Error
	if err != nil {
		return fmt.Errorf("check limit %s: %w", l.code, err)
	}
	if len(creationTimes) == 0 {
		return nil
	}
	return &apierror.Error{Code: l.code, Message: l.message, RetryAfter: creationTimes[0].Add(l.window).Sub(now)}
}

func (l Limits) checkNetwork(rows *gorm.DB, networkHMAC []byte, now time.Time) error {
	limit := rateLimit{l.SignInsPerNetwork, networkWindow, api.ErrorCodeRateLimited,
		fmt.Sprintf("This network has reached its limit of %d sign-ins in 10 minutes.", l.SignInsPerNetwork)}
	return limit.check(rows.Where("network_hmac = ?", networkHMAC), now)
}

// checkCodeRequest returns a refusal when creating challenge would exceed a limit.
func (l Limits) checkCodeRequest(tx *gorm.DB, challenge signInChallenge) error {
	now := challenge.CreatedAt
	emailRows := tx.Model(&signInChallenge{}).Where("email = ?", challenge.Email).Session(&gorm.Session{})
	emailAndNetworkRows := emailRows.Where("network_hmac = ?", challenge.NetworkHMAC).Session(&gorm.Session{})

	if err := l.checkFailedAttempts(tx, challenge.Email, now); err != nil {
		return err
	}
	if err := newHourlyCodeLimit(l.HourlyCodesPerEmail).check(emailRows, now); err != nil {
		return err
	}
	if err := newHourlyCodeLimit(l.HourlyCodesPerEmailAndNetwork).check(emailAndNetworkRows, now); err != nil {
		return err
	}
	resendLimit := rateLimit{1, l.ResendInterval, api.ErrorCodeCodeRequestedTooSoon,
		fmt.Sprintf("Wait %.0f seconds between codes.", l.ResendInterval.Seconds())}
	if err := resendLimit.check(emailAndNetworkRows, now); err != nil {
		return err
	}
	return l.checkNetwork(tx.Model(&signInChallenge{}), challenge.NetworkHMAC, now)
}

func newHourlyCodeLimit(maxCount int) rateLimit {
	return rateLimit{maxCount, time.Hour, api.ErrorCodeTooManyCodes,
		fmt.Sprintf("This address has reached its limit of %d codes an hour.", maxCount)}
}

func (l Limits) checkFailedAttempts(tx *gorm.DB, email string, now time.Time) error {
	limit := rateLimit{l.DailyFailedAttemptsPerEmail, failedAttemptWindow, api.ErrorCodeTooManyAttempts,
		fmt.Sprintf("This address has reached its limit of %d wrong codes a day.", l.DailyFailedAttemptsPerEmail)}
	// One row for each failed attempt, dated by its challenge.
	attemptRows := tx.Table("sign_in_challenges, generate_series(1, failed_attempt_count)").Where("email = ?", email)
	return limit.check(attemptRows, now)
}

// hashNetwork returns the HMAC that stands for the network of clientAddress in the database.
func (s *Service) hashNetwork(clientAddress netip.Addr) []byte {
	network := clientAddress.Unmap()
	if network.Is6() {
		network = netip.PrefixFrom(network, ipv6NetworkBits).Masked().Addr()
	}
	return computeHMAC(s.storageKey, "network:"+network.String())
}

// acquireLock serializes the transactions that pass the same name, until tx ends.
func acquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

func lockEmail(tx *gorm.DB, email string) error {
	return acquireLock(tx, "email:"+email)
}

func lockNetwork(tx *gorm.DB, networkHMAC []byte) error {
	return acquireLock(tx, fmt.Sprintf("network:%x", networkHMAC))
}
