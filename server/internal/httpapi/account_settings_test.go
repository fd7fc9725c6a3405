package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func readPushTokens(t *testing.T, client *apptest.Client) []string {
	t.Helper()
	var pushTokens []string
	require.NoError(t, client.Server.DB.Table("sessions").
		Where("user_id = ? AND push_token IS NOT NULL", client.User.ID).Pluck("push_token", &pushTokens).Error)
	return pushTokens
}

func TestGetMe_ReturnsAccount(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	user := apptest.Decode[api.User](client.Get("/me"), http.StatusOK)

	assert.Equal(t, api.User{
		ID:               client.User.ID,
		Email:            new("anna@example.com"),
		DisplayName:      "Anna",
		Language:         api.LanguageEn,
		RemindersEnabled: true,
		CreatedAt:        apptest.StartTime,
	}, user)
}

func TestUpdateMe_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	expected := client.User
	expected.RemindersEnabled, expected.Language = false, api.LanguageDe

	client.Patch("/me", apptest.Object{"remindersEnabled": false}).RequireStatus(http.StatusOK)
	client.Patch("/me", apptest.Object{"language": "de"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apptest.Decode[api.User](client.Get("/me"), http.StatusOK))
}

func TestUpdateMe_CountsNameLengthInCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	name := strings.Repeat("🎁", 40)

	user := apptest.Decode[api.User](client.Patch("/me", apptest.Object{"displayName": " \u00a0" + name + "\n"}), http.StatusOK)

	assert.Equal(t, name, user.DisplayName)
}

func TestUpdateMe_StoresMarkupAndQuotesAsTyped(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	name := `<b>O'Brien</b> "?" @now \ %s`

	user := apptest.Decode[api.User](client.Patch("/me", apptest.Object{"displayName": name}), http.StatusOK)

	assert.Equal(t, name, user.DisplayName)
}

func TestSetPushToken_KeepsOneTokenForEachDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("Anna"), server.SignIn("Anna")

	phone.Put("/me/push-token", apptest.Object{"pushToken": "phone"}).RequireStatus(http.StatusNoContent)
	tablet.Put("/me/push-token", apptest.Object{"pushToken": "tablet"}).RequireStatus(http.StatusNoContent)

	assert.ElementsMatch(t, []string{"phone", "tablet"}, readPushTokens(t, phone))
}

func TestSetPushToken_NullClearsToken(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	client.Put("/me/push-token", apptest.Object{"pushToken": "phone"}).RequireStatus(http.StatusNoContent)

	client.Put("/me/push-token", apptest.Object{"pushToken": nil}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, readPushTokens(t, client))
}
