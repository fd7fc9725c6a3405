package httpapi

import (
	"context"

	"wishbow/server/api"
)

// ExportMe handles GET /me/export.
func (h *Handlers) ExportMe(ctx context.Context, _ api.ExportMeRequestObject) (api.ExportMeResponseObject, error) {
	export, err := h.Wishlists.ExportAccount(ctx, getCaller(ctx).UserID)
	return api.ExportMe200JSONResponse(export), err
}

// DeleteMe handles DELETE /me.
func (h *Handlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.Wishlists.DeleteAccount(ctx, getCaller(ctx).UserID)
}
