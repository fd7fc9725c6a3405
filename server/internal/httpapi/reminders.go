package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetReminders returns the caller's due and upcoming reminders.
func (h *Handlers) GetReminders(ctx context.Context, _ api.GetRemindersRequestObject) (api.GetRemindersResponseObject, error) {
	reminders, err := h.reminders.GetReminders(ctx, getCaller(ctx).UserID)
	return api.GetReminders200JSONResponse(reminders), err
}
