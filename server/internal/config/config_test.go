package config_test

import (
	"net/netip"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/config"
)

var requiredEnvironment = []string{
	"DATABASE_URL=postgres://db.test/wishbow",
	"HTTP_ADDRESS=127.0.0.1:8080",
	"PUBLIC_URL=https://wishbow.test",
	"IMAGE_DIRECTORY=/var/lib/wishbow/images",
	"SECRET_KEY=AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=",
	"TRUSTED_PROXIES=127.0.0.1/32,::1/128",
	"SMTP_HOST=smtp.test",
	"SMTP_FROM=Wishbow <hello@wishbow.test>",
	"PRIVACY_URL=https://operator.test/privacy",
	"IMPRINT_URL=https://operator.test/imprint",
}

var providerEnvironment = []string{
	"OIDC_0_ID=google",
	"OIDC_0_NAME=Google",
	"OIDC_0_ISSUER_URL=https://issuer.test",
	"OIDC_0_CLIENT_ID=client",
	"OIDC_0_CLIENT_SECRET=secret",
}

// loadWith loads the required variables and one provider; a later entry replaces an earlier one.
func loadWith(entries ...string) (config.Config, error) {
	return config.Load(slices.Concat(requiredEnvironment, providerEnvironment, entries))
}

func TestLoad_AcceptsRequiredVariablesAlone(t *testing.T) {
	settings, err := config.Load(requiredEnvironment)

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
	assert.Equal(t, config.SMTP{Host: "smtp.test", Port: 587, Encryption: "starttls", From: "Wishbow <hello@wishbow.test>"}, settings.SMTP)
	assert.Empty(t, settings.OIDCProviders)
}

func TestLoad_NamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"UNRELATED=1"})

	for _, entry := range requiredEnvironment {
		name, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_RemovesTrailingSlashOfPublicURL(t *testing.T) {
	settings, err := loadWith("PUBLIC_URL=https://wishbow.test/")

	require.NoError(t, err)
	assert.Equal(t, "https://wishbow.test", settings.PublicURL)
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	for _, entry := range []string{
		"PUBLIC_URL=http://wishbow.test",
		"PUBLIC_URL=wishbow.test",
		"PUBLIC_URL=https://wishbow.test/api",
		"SECRET_KEY=changeme",
		"SECRET_KEY=" + strings.Repeat("password", 8),
		"SECRET_KEY=correct horse battery staple and some more words",
		"TRUSTED_PROXIES=0.0.0.0/0",
		"TRUSTED_PROXIES=127.0.0.1",
		"DATABASE_MAX_CONNECTIONS=0",
		"DATABASE_MAX_CONNECTIONS=many",
		"LOG_LEVEL=loud",
		"SMTP_PORT=submission",
		"SMTP_ENCRYPTION=none",
		"SMTP_USERNAME=wishbow",
		"SMTP_FROM=Wishbow",
		"PRIVACY_URL=http://operator.test/privacy",
		"APP_STORE_URL=apps.test",
		"APPLE_TEAM_ID=team",
		"ANDROID_CERTIFICATE_FINGERPRINTS=AB:CD",
		"OIDC_0_ID=Google Login",
		"OIDC_0_ISSUER_URL=http://issuer.test",
		"OIDC_0_CLIENT_ID=",
		"OIDC_0_CLIENT_SECRET=",
	} {
		name, _, _ := strings.Cut(entry, "=")
		_, err := loadWith(entry)
		assert.ErrorContains(t, err, name, entry)
	}
}

func TestLoad_DoesNotPrintWeakSecret(t *testing.T) {
	_, err := loadWith("SECRET_KEY=changeme")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "changeme")
}

func TestLoad_ReadsAppleKeyFromFile(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "AuthKey.p8")
	require.NoError(t, os.WriteFile(keyPath, []byte("key content"), 0o600))

	settings, err := loadWith("OIDC_1_ID=apple", "OIDC_1_NAME=Apple", "OIDC_1_ISSUER_URL=https://apple.test",
		"OIDC_1_CLIENT_ID=app.wishbow.sign-in", "OIDC_1_APPLE_TEAM_ID=TEAM123456", "OIDC_1_APPLE_KEY_ID=KEY1234567",
		"OIDC_1_APPLE_PRIVATE_KEY_FILE="+keyPath)

	require.NoError(t, err)
	require.Len(t, settings.OIDCProviders, 2)
	assert.Equal(t, "key content", settings.OIDCProviders[1].ApplePrivateKeyPEM)
}
