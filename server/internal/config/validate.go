package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
)

const (
	minSecretKeyBytes = 32
	// 32 random bytes have about 30 distinct values; fewer than 20 means a repeated pattern.
	minDistinctSecretKeyBytes = 20
	minDatabaseConnections    = 2
)

var (
	providerIDPattern  = regexp.MustCompile(`^[a-z0-9-]{1,32}$`)
	appleTeamIDPattern = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

// validate returns one entry for each check; nil entries are checks that passed.
func (c Config) validate() []error {
	problems := []error{validatePublicURL(c.PublicURL), validateSecretKey(c.SecretKey)}
	if c.DatabaseMaxConnections < minDatabaseConnections {
		problems = append(problems, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d, got %d",
			minDatabaseConnections, c.DatabaseMaxConnections))
	}
	if slices.ContainsFunc(c.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Bits() == 0 }) {
		problems = append(problems, errors.New("TRUSTED_PROXIES must not cover every address"))
	}
	return slices.Concat(problems, c.SMTP.validate(), c.Site.validate(), validateProviders(c.OIDCProviders))
}

func (s SMTP) validate() []error {
	var problems []error
	if s.Encryption != SMTPEncryptionSTARTTLS && s.Encryption != SMTPEncryptionTLS {
		problems = append(problems, fmt.Errorf("SMTP_ENCRYPTION must be %q or %q, got %q",
			SMTPEncryptionSTARTTLS, SMTPEncryptionTLS, s.Encryption))
	}
	if (s.Username == "") != (s.Password == "") {
		problems = append(problems, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM must be an e-mail address, got %q", s.From))
	}
	return problems
}

func (s Site) validate() []error {
	problems := []error{validateHTTPSURL("PRIVACY_URL", s.PrivacyURL), validateHTTPSURL("IMPRINT_URL", s.ImprintURL)}
	if s.AppStoreURL != "" {
		problems = append(problems, validateHTTPSURL("APP_STORE_URL", s.AppStoreURL))
	}
	if s.PlayStoreURL != "" {
		problems = append(problems, validateHTTPSURL("PLAY_STORE_URL", s.PlayStoreURL))
	}
	if s.AppleTeamID != "" && !appleTeamIDPattern.MatchString(s.AppleTeamID) {
		problems = append(problems, fmt.Errorf("APPLE_TEAM_ID must be 10 upper-case letters or digits, got %q", s.AppleTeamID))
	}
	for _, fingerprint := range s.AndroidCertificateFingerprints {
		if !fingerprintPattern.MatchString(fingerprint) {
			problems = append(problems, fmt.Errorf(
				"ANDROID_CERTIFICATE_FINGERPRINTS must hold SHA-256 fingerprints such as AB:CD:..., got %q", fingerprint))
		}
	}
	return problems
}

func validateProviders(providers []OIDCProvider) []error {
	var problems []error
	seenIDs := map[string]bool{}
	for index, provider := range providers {
		prefix := fmt.Sprintf("OIDC_%d_", index)
		problems = append(problems, validateHTTPSURL(prefix+"ISSUER_URL", provider.IssuerURL))
		if !providerIDPattern.MatchString(provider.ID) || seenIDs[provider.ID] {
			problems = append(problems, fmt.Errorf("%sID must be unique and match %s, got %q", prefix, providerIDPattern, provider.ID))
		}
		seenIDs[provider.ID] = true
		if provider.IsApple() == (provider.ClientSecret != "") {
			problems = append(problems, fmt.Errorf("set either %[1]sCLIENT_SECRET or %[1]sAPPLE_PRIVATE_KEY_FILE", prefix))
		}
		if provider.IsApple() && (provider.AppleTeamID == "" || provider.AppleKeyID == "") {
			problems = append(problems, fmt.Errorf("%[1]sAPPLE_PRIVATE_KEY_FILE needs %[1]sAPPLE_TEAM_ID and %[1]sAPPLE_KEY_ID", prefix))
		}
	}
	return problems
}

func validateHTTPSURL(name, value string) error {
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Scheme != "https" || parsedURL.Hostname() == "" {
		return fmt.Errorf("%s must be an https:// URL, got %q", name, value)
	}
	return nil
}

func validatePublicURL(value string) error {
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Hostname() == "" || value != "https://"+parsedURL.Host {
		return fmt.Errorf("PUBLIC_URL must be an https:// URL without a path, got %q", value)
	}
	return nil
}

func validateSecretKey(value string) error {
	key, err := base64.StdEncoding.DecodeString(value)
	distinctByteCount := len(slices.Compact(slices.Sorted(slices.Values(key))))
	if err != nil || len(key) < minSecretKeyBytes || distinctByteCount < minDistinctSecretKeyBytes {
		return fmt.Errorf("SECRET_KEY must be at least %[1]d random bytes in base64; create one with `openssl rand -base64 %[1]d`",
			minSecretKeyBytes)
	}
	return nil
}
