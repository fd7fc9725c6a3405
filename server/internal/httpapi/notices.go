package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetNotices handles GET /me/notices.
func (h *Handlers) GetNotices(ctx context.Context, _ api.GetNoticesRequestObject) (api.GetNoticesResponseObject, error) {
	notices, err := h.Wishlists.GetNotices(ctx, getCaller(ctx).UserID)
	return api.GetNotices200JSONResponse(notices), err
}

// DismissNotice handles DELETE /me/notices/{id}.
func (h *Handlers) DismissNotice(ctx context.Context, request api.DismissNoticeRequestObject) (api.DismissNoticeResponseObject, error) {
	return api.DismissNotice204Response{}, h.Wishlists.DismissNotice(ctx, getCaller(ctx).UserID, request.ID)
}
