package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetReminders handles GET /me/reminders.
func (h *Handlers) GetReminders(ctx context.Context, _ api.GetRemindersRequestObject) (api.GetRemindersResponseObject, error) {
	reminders, err := h.Reminders.GetReminders(ctx, getCaller(ctx).UserID)
	return api.GetReminders200JSONResponse(reminders), err
}
