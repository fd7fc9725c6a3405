package httpapi

import (
	"context"

	"wishbow/server/api"
)

// OpenLiveSocket handles GET /live until the socket closes. The response is nil because the hub takes over the connection.
func (h *Handlers) OpenLiveSocket(ctx context.Context, _ api.OpenLiveSocketRequestObject) (api.OpenLiveSocketResponseObject, error) {
	caller := getCaller(ctx)
	if err := h.Reminders.ResetRetryDelay(ctx, caller.UserID); err != nil {
		return nil, err
	}
	return nil, h.Live.ServeSocket(getEchoContext(ctx).Response(), getRequest(ctx), caller.UserID, caller.SessionID)
}
