package live

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"wishbow/server/api"
)

// Sweep reacts to the changes that time causes without a write: it closes the sockets of expired
// sessions and sends list_changed for the lists revealed since the last call. Every instance runs it.
func (h *Hub) Sweep(ctx context.Context) error {
	return errors.Join(h.closeEndedSessions(ctx, h.sockets.getAll()...), h.announceReveals(ctx))
}

// closeEndedSessions closes those of sockets whose session is deleted or expired.
func (h *Hub) closeEndedSessions(ctx context.Context, sockets ...*socket) error {
	if len(sockets) == 0 {
		return nil
	}
	sessionIDs := make([]string, len(sockets))
	for index, socket := range sockets {
		sessionIDs[index] = socket.sessionID
	}

	// One string parameter, because a statement takes at most 65,535 parameters.
	var endedSessionIDs []string
	err := h.db.WithContext(ctx).Raw(`
		SELECT connected.id FROM unnest(string_to_array(?, ',')::uuid[]) AS connected (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = connected.id AND expires_at > ?)`,
		strings.Join(sessionIDs, ","), h.now()).Find(&endedSessionIDs).Error
	if err != nil {
		return fmt.Errorf("read ended sessions: %w", err)
	}
	for _, sessionID := range endedSessionIDs {
		closeSockets(h.sockets.getBySession(sessionID), CloseSessionEnded)
	}
	return nil
}

func (h *Hub) announceReveals(ctx context.Context) error {
	h.sweepMutex.Lock()
	defer h.sweepMutex.Unlock()

	now := h.now()
	var listIDs []string
	err := h.db.WithContext(ctx).Table("wish_lists").
		Where("reveal_at > ? AND reveal_at <= ?", h.lastSweepAt, now).Pluck("id", &listIDs).Error
	if err != nil {
		return fmt.Errorf("read revealed lists: %w", err)
	}
	h.lastSweepAt = now
	for _, listID := range listIDs {
		h.throttle.trigger(listEvent{eventType: api.LiveEventTypeListChanged, listID: listID})
	}
	return nil
}
