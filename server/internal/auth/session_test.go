package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

const sessionLifetime = 180 * 24 * time.Hour

func requireSignedOut(client *apptest.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func readClaims(t *testing.T, token string) jwt.RegisteredClaims {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	return claims
}

func TestSession_TokenHasUserAsSubject(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	assert.Equal(t, client.User.ID, readClaims(t, client.Token).Subject)
}

func TestSession_LastsOneHundredEightyDays(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.SignIn("Anna")

	server.Clock.Advance(sessionLifetime - time.Second)
	server.RunJobs()
	client.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	requireSignedOut(client)
}

func TestSession_RejectsMissingMalformedAndUnsignedTokens(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, readClaims(t, client.Token)).
		SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{"", "malformed", unsignedToken} {
		client.Token = token
		requireSignedOut(client)
	}
}

func TestSession_EndsWhenSecretKeyChanges(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.SignIn("Anna")

	rotated := server.StartInstance(func(settings *config.Config, _ *app.Dependencies) { settings.SecretKey = "new key" })

	requireSignedOut(client.WithServer(rotated))
}

func TestDeleteSession_EndsSessionOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.SignIn("Anna")
	clientOfSecondInstance := client.WithServer(server.StartInstance())
	clientOfSecondInstance.Get("/me").RequireStatus(http.StatusOK)

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireSignedOut(clientOfSecondInstance)
}

func TestDeleteSession_KeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("Anna"), server.SignIn("Anna")

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestCleanup_DeletesExpiredSignInData(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartStandardProvider(t))
	server.SignIn("Anna")
	obtainGrantCode(t, server.NewClient(), newAccountForm(annaEmail))

	server.Clock.Advance(sessionLifetime)
	server.RunJobs()

	for _, table := range []string{"sessions", "sign_in_challenges", "oauth_requests", "oauth_grants"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestDeleteAccount_RemovesSignInData(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartStandardProvider(t))
	anna := server.SignIn("Anna")
	signInWithProvider(t, server, newAccountForm(annaEmail))
	obtainGrantCode(t, server.NewClient(), newAccountForm(annaEmail))

	anna.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"users", "sessions", "sign_in_challenges", "identities", "oauth_grants"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}
