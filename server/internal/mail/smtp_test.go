package mail_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
	"wishbow/server/internal/mail"
)

const recipient = "anna@example.com"

func withRelay(t *testing.T, relay *relay) apptest.Option {
	t.Helper()
	sender, err := mail.NewSMTPSender(relay.settings, relay.rootCAs)
	require.NoError(t, err)
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.MailSender = sender }
}

func newClient(t *testing.T, relay *relay) *apptest.Client {
	t.Helper()
	return apptest.NewServer(t, withRelay(t, relay)).NewClient()
}

func postCodeRequest(client *apptest.Client) *apptest.Response {
	return client.Post("/auth/code", apptest.Object{"email": recipient, "language": "de"})
}

func receiveMessage(t *testing.T, relay *relay) *gomail.Msg {
	t.Helper()
	require.Len(t, relay.messages, 1)
	message, err := gomail.EMLToMsgFromReader(bytes.NewReader(<-relay.messages))
	require.NoError(t, err)
	return message
}

func TestSMTP_DeliversCodeThatSignsIn(t *testing.T) {
	t.Parallel()
	for _, encryption := range []string{config.SMTPEncryptionSTARTTLS, config.SMTPEncryptionTLS} {
		t.Run(encryption, func(t *testing.T) {
			relay := startRelay(t, encryption, nil)
			client := newClient(t, relay)

			challengeID := client.RequestCode(recipient)

			subject := receiveMessage(t, relay).GetGenHeader(gomail.HeaderSubject)[0]
			client.VerifyCode(challengeID, subject[:6]).RequireStatus(http.StatusOK)
		})
	}
}

func TestSMTP_SendsTextAndHTMLBody(t *testing.T) {
	t.Parallel()
	relay := startRelay(t, config.SMTPEncryptionSTARTTLS, nil)

	postCodeRequest(newClient(t, relay)).RequireStatus(http.StatusOK)

	var contentTypes []gomail.ContentType
	for _, part := range receiveMessage(t, relay).GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		assert.Contains(t, string(content), "für 10 Minuten")
		contentTypes = append(contentTypes, part.GetContentType())
	}
	assert.Equal(t, []gomail.ContentType{gomail.TypeTextPlain, gomail.TypeTextHTML}, contentTypes)
}

func TestSMTP_ReportsUnusableRelayAsUnavailable(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		encryption string
		modify     func(relay *relay)
	}{
		"outage":                {config.SMTPEncryptionSTARTTLS, func(relay *relay) { relay.listener.Close() }},
		"wrong password":        {config.SMTPEncryptionSTARTTLS, func(relay *relay) { relay.settings.Password = "wrong" }},
		"untrusted certificate": {config.SMTPEncryptionSTARTTLS, func(relay *relay) { relay.rootCAs = nil }},
		"no STARTTLS":           {"", func(relay *relay) { relay.settings.Encryption = config.SMTPEncryptionSTARTTLS }},
	} {
		t.Run(name, func(t *testing.T) {
			relay := startRelay(t, testCase.encryption, nil)
			testCase.modify(relay)

			postCodeRequest(newClient(t, relay)).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
			assert.Empty(t, relay.messages)
		})
	}
}

func TestSMTP_OutageDoesNotUseUpLimits(t *testing.T) {
	t.Parallel()
	stoppedRelay := startRelay(t, config.SMTPEncryptionSTARTTLS, nil)
	require.NoError(t, stoppedRelay.listener.Close())
	client := newClient(t, stoppedRelay)
	postCodeRequest(client).RequireStatus(http.StatusServiceUnavailable)

	recovered := client.Server.StartInstance(withRelay(t, startRelay(t, config.SMTPEncryptionSTARTTLS, nil)))

	postCodeRequest(client.WithServer(recovered)).RequireStatus(http.StatusOK)
}

func TestSMTP_ReportsUnknownMailboxAsInvalidAddress(t *testing.T) {
	t.Parallel()
	relay := startRelay(t, config.SMTPEncryptionSTARTTLS,
		&smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"})

	postCodeRequest(newClient(t, relay)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestSMTP_LogsRefusalWithoutRecipient(t *testing.T) {
	t.Parallel()
	client := newClient(t, startRelay(t, config.SMTPEncryptionSTARTTLS,
		&smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: recipient + ": relay access denied"}))

	postCodeRequest(client).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	assert.Contains(t, client.Server.Logs.String(), "554 5.7.1")
	assert.NotContains(t, client.Server.Logs.String(), recipient)
}
