package live

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"wishbow/server/api"
)

// ErrNotConnected means that no socket of the session acknowledged a reminder in time.
var ErrNotConnected = errors.New("the device is not connected")

// SendReminder sends reminder_due to the sockets of one session, on whichever instance they are,
// and returns nil once one of them has acknowledged it.
func (h *Hub) SendReminder(ctx context.Context, sessionID string, reminder api.Reminder) error {
	deliveryID := uuid.NewString()
	acknowledged := make(chan struct{})
	h.acknowledgements.Store(deliveryID, acknowledged)
	defer h.acknowledgements.Delete(deliveryID)

	message := notification{Kind: kindReminderDue, SessionID: sessionID, DeliveryID: deliveryID, Reminder: &reminder}
	if err := publish(h.db.WithContext(ctx), message); err != nil {
		return err
	}
	select {
	case <-acknowledged:
		return nil
	case <-time.After(h.config.Limits.AcknowledgeTimeout):
		return ErrNotConnected
	case <-ctx.Done():
		return ctx.Err()
	}
}

// deliverReminder runs on every instance; only one that holds a socket of the session has work to do.
func (h *Hub) deliverReminder(message notification) {
	event := api.LiveEvent{Type: api.LiveEventTypeReminderDue, ListID: message.Reminder.ListID, Reminder: message.Reminder}
	for _, socket := range h.sockets.getBySession(message.SessionID) {
		socket.enqueue(&outgoingMessage{event: event, deliveryID: message.DeliveryID})
	}
}

// publishAcknowledgement tells the sending instance that the device has read a reminder.
func (h *Hub) publishAcknowledgement(deliveryID string) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	if err := publish(h.db.WithContext(ctx), notification{Kind: kindReminderAcknowledged, DeliveryID: deliveryID}); err != nil {
		h.logger.Warn("acknowledging a reminder failed", "error", err)
	}
}

// completeDelivery ends the SendReminder call with deliveryID, if it runs on this instance.
func (h *Hub) completeDelivery(deliveryID string) {
	if acknowledged, isWaiting := h.acknowledgements.LoadAndDelete(deliveryID); isWaiting {
		close(acknowledged.(chan struct{}))
	}
}
