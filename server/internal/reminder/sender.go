package reminder

import (
	"context"

	"wishbow/server/api"
	"wishbow/server/internal/live"
)

// Message is one due reminder for one device.
type Message struct {
	// Token is the device's push token, and SessionID the session that registered it.
	Token     string
	SessionID string
	UserID    string
	// Reminder holds the title, the body and the ids of the reminder and its list.
	api.Reminder
}

// Sender delivers reminders. Send is called concurrently, and again later if it returns an error.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SocketSender is the production Sender. It fails while the device has no open WebSocket.
type SocketSender struct {
	hub *live.Hub
}

// NewSocketSender returns a SocketSender that sends through hub.
func NewSocketSender(hub *live.Hub) *SocketSender {
	return &SocketSender{hub: hub}
}

// Send addresses the session rather than the token, because a client chooses its own token and
// could choose that of another device.
func (s *SocketSender) Send(ctx context.Context, message Message) error {
	return s.hub.SendReminder(ctx, message.SessionID, message.Reminder)
}
