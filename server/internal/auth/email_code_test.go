package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

const (
	annaEmail = "anna@example.com"
	// No real code has seven digits.
	incorrectCode = "0000000"
)

// requestAnnasCode returns a new challenge and its code.
func requestAnnasCode(client *apptest.Client) (challengeID, code string) {
	challengeID = client.RequestCode(annaEmail)
	return challengeID, client.Server.Mailbox.GetLastCode(annaEmail)
}

func submitIncorrectCodes(client *apptest.Client, challengeID string, attemptCount int) {
	for range attemptCount {
		client.VerifyCode(challengeID, incorrectCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
	}
}

func TestVerifyCode_CreatesAccountOnFirstSignInOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	first := server.NewClient().SignInWithEmail(annaEmail)
	second := server.NewClient().SignInWithEmail(annaEmail)

	assert.True(t, first.IsNewUser)
	assert.False(t, second.IsNewUser)
	assert.Equal(t, first.User, second.User)
}

func TestVerifyCode_IgnoresCaseAndPaddingOfAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	anna, client := server.SignIn("Anna"), server.NewClient()

	challengeID := client.RequestCode("  Anna@EXAMPLE.com\n")
	session := apptest.Decode[api.Session](client.VerifyCode(challengeID, server.Mailbox.GetLastCode(annaEmail)), http.StatusOK)

	assert.Equal(t, anna.User.ID, session.User.ID)
}

func TestVerifyCode_IgnoresSpacesInCode(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	challengeID, code := requestAnnasCode(client)

	client.VerifyCode(challengeID, " "+code[:2]+" "+code[2:4]+"\u00a0"+code[4:]).RequireStatus(http.StatusOK)
}

func TestVerifyCode_AcceptsUpperCaseChallengeID(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	challengeID, code := requestAnnasCode(client)

	client.VerifyCode(strings.ToUpper(challengeID), code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_AcceptsCodeOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	challengeID, code := requestAnnasCode(client)

	statuses := apptest.CountConcurrentStatuses(10, func(int) *apptest.Response { return client.VerifyCode(challengeID, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, statuses)
}

func TestVerifyCode_RejectsCodeOfAnotherChallenge(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	challengeID, code := requestAnnasCode(client)
	otherCode := code
	for otherCode == code {
		_, otherCode = requestAnnasCode(server.NewClient())
	}

	client.VerifyCode(challengeID, otherCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
}

func TestVerifyCode_RejectsUnknownChallenge(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	client.VerifyCode(uuid.NewString(), "123456").RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestVerifyCode_AcceptsCodeUntilTenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	firstChallengeID, firstCode := requestAnnasCode(client)
	secondChallengeID, secondCode := requestAnnasCode(server.NewClient())

	server.Clock.Advance(10*time.Minute - time.Second)
	client.VerifyCode(firstChallengeID, firstCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	client.VerifyCode(secondChallengeID, secondCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestVerifyCode_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	challengeID, code := requestAnnasCode(client)
	submitIncorrectCodes(client, challengeID, 4)

	client.VerifyCode(challengeID, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_RejectsSixthAttempt(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	challengeID, code := requestAnnasCode(client)
	submitIncorrectCodes(client, challengeID, 5)

	client.VerifyCode(challengeID, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestRequestCode_ByStrangerKeepsEarlierCodeValid(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	anna, stranger := server.NewClient(), server.NewClient()
	challengeID, code := requestAnnasCode(anna)

	submitIncorrectCodes(stranger, stranger.RequestCode(annaEmail), 5)

	anna.VerifyCode(challengeID, code).RequireStatus(http.StatusOK)
}

func TestRequestCode_AnswersAlikeForKnownAndUnknownAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.SignIn("Anna")

	for _, email := range []string{annaEmail, "nobody@example.com"} {
		response := server.NewClient().Post("/auth/code", apptest.Object{"email": email})
		response.RequireStatus(http.StatusOK)
		assert.Regexp(t, `^\{"challengeId":"[0-9a-f-]{36}"\}\s*$`, string(response.Body))
	}
}

func TestRequestCode_StoresNeitherCodeNorIPAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	_, code := requestAnnasCode(client)

	var row string
	require.NoError(t, server.DB.Raw(`
		SELECT concat(c, encode(code_hmac, 'escape'), encode(network_hmac, 'escape')) FROM sign_in_challenges c`).Scan(&row).Error)

	assert.NotRegexp(t, `\b`+code+`\b`, row)
	assert.NotContains(t, row, "2001:db8")
}

func TestRequestCode_RejectsInvalidAddress(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	client.Post("/auth/code", apptest.Object{"email": "anna@example"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestRequestCode_WritesInRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.NewClient().Post("/auth/code", apptest.Object{"email": annaEmail, "language": "de"}).RequireStatus(http.StatusOK)

	code, message := server.Mailbox.GetLastCode(annaEmail), server.Mailbox.GetLastMessage(annaEmail)
	assert.Equal(t, code+" ist dein Wishbow-Code", message.Subject)
	assert.Contains(t, message.TextBody, "10 Minuten")
	assert.Contains(t, message.HTMLBody, code)
}

func TestVerifyCode_GivesNewAccountLanguageOfRequest(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	client.Header.Set("Accept-Language", "de-CH")

	assert.Equal(t, api.LanguageDe, client.SignInWithEmail(annaEmail).User.Language)
}

func TestVerifyCode_PrefillsDisplayNameFromAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for email, expectedName := range map[string]string{
		"anna.schmidt92+shop@example.com":        "Anna Schmidt",
		"jan_k@example.com":                      "Jan K",
		"12345@example.com":                      "Guest",
		strings.Repeat("a", 60) + "@example.com": "A" + strings.Repeat("a", 39),
	} {
		assert.Equal(t, expectedName, server.NewClient().SignInWithEmail(email).User.DisplayName)
	}
}
