// Package mail composes the server's e-mails and sends them over SMTP.
package mail

import (
	"context"
	"errors"
)

// ErrRecipientRejected means that the relay permanently refused the recipient's address.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient address")

// Message is an e-mail with a plain-text and an HTML body.
type Message struct {
	To       string
	Subject  string
	TextBody string
	HTMLBody string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
