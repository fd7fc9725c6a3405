package httpapi

import (
	"context"

	"wishbow/server/api"
)

// OpenLiveSocket serves a WebSocket until it closes. The response is nil because the hub takes over the connection.
func (h *Handlers) OpenLiveSocket(ctx context.Context, _ api.OpenLiveSocketRequestObject) (api.OpenLiveSocketResponseObject, error) {
	caller := getCaller(ctx)
	if err := h.reminders.ResetRetryDelay(ctx, caller.UserID); err != nil {
		return nil, err
	}
	return nil, h.live.ServeSocket(getEchoContext(ctx).Response(), getRequest(ctx), caller.UserID, caller.SessionID)
}
