package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"wishbow/server/api"
)

const (
	connectTimeout = 10 * time.Second
	reconnectDelay = 500 * time.Millisecond
)

// Start returns once the hub receives notifications. From then until Close, it reconnects to
// PostgreSQL by itself. ctx bounds only the wait.
func (h *Hub) Start(ctx context.Context) error {
	listening := make(chan struct{})
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			ctx, cancel := context.WithTimeout(ctx, connectTimeout)
			defer cancel()
			return pgx.Connect(ctx, h.config.DatabaseURL)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.Warn("live listener failed", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(notifyChannel, notificationHandler{
		hub:             h,
		reportListening: sync.OnceFunc(func() { close(listening) }),
	})

	listenerContext, stopListener := context.WithCancel(context.WithoutCancel(ctx))
	h.stopListener = stopListener
	h.listenerDone.Go(func() {
		if err := listener.Listen(listenerContext); !errors.Is(err, context.Canceled) {
			h.logger.Error("live listener stopped", "error", err)
		}
	})

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	select {
	case <-listening:
		return nil
	case <-ctx.Done():
		stopListener()
		return fmt.Errorf("listen on channel %s: %w", notifyChannel, ctx.Err())
	}
}

// notificationHandler implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type notificationHandler struct {
	hub             *Hub
	reportListening func()
}

// HandleBacklog runs after each LISTEN. PostgreSQL does not replay the notifications sent before it.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	n.hub.resynchronizeClients()
	n.reportListening()
	return nil
}

// HandleNotification runs once per notification, in commit order.
func (n notificationHandler) HandleNotification(_ context.Context, received *pgconn.Notification, _ *pgx.Conn) error {
	var message notification
	if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	hub := n.hub
	switch message.Kind {
	case kindListChanged:
		hub.throttle.trigger(listEvent{eventType: api.LiveEventTypeListChanged, listID: message.ListID})
	case kindReservationsChanged:
		hub.throttle.trigger(listEvent{eventType: api.LiveEventTypeReservationsChanged, listID: message.ListID})
	case kindAccessLost:
		hub.deliverAccessLost(message.ListID, message.UserIDs)
	case kindSessionEnded:
		closeSockets(hub.sockets.getBySession(message.SessionID), CloseSessionEnded)
	case kindUserDeleted:
		closeSockets(hub.sockets.getByUsers(message.UserID), CloseSessionEnded)
	case kindReminderDue:
		hub.deliverReminder(message)
	case kindReminderAcknowledged:
		hub.completeDelivery(message.DeliveryID)
	default:
		return fmt.Errorf("unknown notification kind %q", message.Kind)
	}
	return nil
}
