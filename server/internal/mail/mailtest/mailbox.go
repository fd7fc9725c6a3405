// Package mailtest provides a mail.Sender for development and tests.
package mailtest

import (
	"context"
	"regexp"
	"sync"

	"wishbow/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox keeps the last message to each recipient in place of sending it. The zero value is ready to use.
type Mailbox struct {
	lastMessages sync.Map
}

// Send records message.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.lastMessages.Store(message.To, message)
	return nil
}

// GetLastMessage returns the last message to recipient, or the zero Message.
func (m *Mailbox) GetLastMessage(recipient string) mail.Message {
	value, _ := m.lastMessages.Load(recipient)
	message, _ := value.(mail.Message)
	return message
}

// GetLastCode returns the sign-in code in the last message to recipient, or "".
func (m *Mailbox) GetLastCode(recipient string) string {
	return codePattern.FindString(m.GetLastMessage(recipient).TextBody)
}
