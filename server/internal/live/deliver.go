package live

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"wishbow/server/api"
)

const queryTimeout = 10 * time.Second

// deliverListEvent sends event to the sockets of the users who may see it now, and returns the
// interval before the next one.
func (h *Hub) deliverListEvent(event listEvent) time.Duration {
	if h.sockets.isEmpty() {
		return 0
	}
	h.deliveryMutex.Lock()
	defer h.deliveryMutex.Unlock()

	members := h.db.Table("memberships").Where("list_id = ?", event.listID)
	if event.eventType == api.LiveEventTypeReservationsChanged {
		members = members.Where("role = 'guest' OR (SELECT reveal_at <= ? FROM wish_lists WHERE id = ?)", h.now(), event.listID)
	}
	userIDs, err := readUserIDs(members)
	if err != nil {
		h.handleDeliveryFailure(err)
		return 0
	}

	sockets := h.sockets.getByUsers(userIDs...)
	sendEvent(sockets, api.LiveEvent{Type: event.eventType, ListID: event.listID})
	return h.config.Limits.computeEventInterval(len(sockets))
}

// deliverAccessLost sends access_lost to userIDs, or list_changed to those who have joined again since.
func (h *Hub) deliverAccessLost(listID string, userIDs []string) {
	sockets := h.sockets.getByUsers(userIDs...)
	if len(sockets) == 0 {
		return
	}
	h.deliveryMutex.Lock()
	defer h.deliveryMutex.Unlock()

	rejoinedUserIDs, err := readUserIDs(h.db.Table("memberships").Where("list_id = ? AND user_id IN ?", listID, userIDs))
	if err != nil {
		h.handleDeliveryFailure(err)
		return
	}

	sockets = slices.DeleteFunc(sockets, func(s *socket) bool { return slices.Contains(rejoinedUserIDs, s.userID) })
	sendEvent(sockets, api.LiveEvent{Type: api.LiveEventTypeAccessLost, ListID: listID})
	sendEvent(h.sockets.getByUsers(rejoinedUserIDs...), api.LiveEvent{Type: api.LiveEventTypeListChanged, ListID: listID})
}

func (h *Hub) handleDeliveryFailure(err error) {
	h.logger.Warn("reading the recipients of a live event failed", "error", err)
	h.resynchronizeClients()
}

func readUserIDs(members *gorm.DB) ([]string, error) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	var userIDs []string
	err := members.WithContext(ctx).Pluck("user_id", &userIDs).Error
	return userIDs, err
}

func sendEvent(sockets []*socket, event api.LiveEvent) {
	message := &outgoingMessage{event: event}
	for _, socket := range sockets {
		socket.enqueue(message)
	}
}
