package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"wishbow/server/internal/config"
)

const (
	// The user waits for the send, and the app gives up after 15 seconds.
	sendTimeout = 10 * time.Second
	// RFC 3463 uses this class for permanent problems with an address.
	badAddressStatusPrefix = "5.1."
)

// SMTPSender delivers messages through a relay, always over TLS.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender returns a sender for the relay in settings. A nil rootCAs means the system's certificates.
func NewSMTPSender(settings config.SMTP, rootCAs *x509.CertPool) (*SMTPSender, error) {
	options := []gomail.Option{
		gomail.WithPort(settings.Port),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithTLSConfig(&tls.Config{ServerName: settings.Host, RootCAs: rootCAs}),
	}
	if settings.Encryption == config.SMTPEncryptionTLS {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers message on a connection of its own. Its error never holds the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if email.To(message.To) != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	email.SetBodyString(gomail.TypeTextPlain, message.TextBody)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTMLBody)

	err := s.client.DialAndSendWithContext(ctx, email)
	// An error while closing the connection does not undo the delivery.
	if email.IsDelivered() {
		return nil
	}
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && strings.HasPrefix(sendError.EnhancedStatusCode(), badAddressStatusPrefix) {
		return ErrRecipientRejected
	}
	// The text of a SendError quotes the recipient.
	return fmt.Errorf("SMTP server refused the message: %s: status %d %s",
		sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
}
