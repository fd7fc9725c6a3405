package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/config"
)

const (
	relayUsername = "wishbow"
	relayPassword = "relay password"
)

// relay is an SMTP server on the loopback interface. It accepts mail only after authentication.
type relay struct {
	listener net.Listener
	settings config.SMTP
	rootCAs  *x509.CertPool
	messages chan []byte
	// recipientError is the answer to RCPT TO.
	recipientError error
}

type relaySession struct {
	relay           *relay
	isAuthenticated bool
}

// startRelay starts a relay with encryption, a value of config.SMTP.Encryption or "" for none.
func startRelay(t *testing.T, encryption string, recipientError error) *relay {
	t.Helper()
	// httptest is the standard library's source of a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	result := &relay{
		settings: config.SMTP{
			Host:       "127.0.0.1",
			Port:       listener.Addr().(*net.TCPAddr).Port,
			Encryption: encryption,
			Username:   relayUsername,
			Password:   relayPassword,
			From:       "Wishbow <hello@wishbow.test>",
		},
		rootCAs:        x509.NewCertPool(),
		messages:       make(chan []byte, 1),
		recipientError: recipientError,
	}
	result.rootCAs.AddCert(certificateSource.Certificate())
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &relaySession{relay: result}, nil
	}))
	server.AllowInsecureAuth = true
	switch encryption {
	case config.SMTPEncryptionSTARTTLS:
		server.TLSConfig = tlsConfig
	case config.SMTPEncryptionTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	result.listener = listener
	// Serve returns when the cleanup closes the listener.
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { listener.Close() })
	return result
}

func (s *relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == relayUsername && password == relayPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *relaySession) Rcpt(string, *smtp.RcptOptions) error { return s.relay.recipientError }

func (s *relaySession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.relay.messages <- message
	return err
}

func (s *relaySession) Reset() {}

func (s *relaySession) Logout() error { return nil }
