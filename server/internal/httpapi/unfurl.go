package httpapi

import (
	"context"

	"wishbow/server/api"
)

// UnfurlLink handles POST /unfurl.
func (h *Handlers) UnfurlLink(ctx context.Context, request api.UnfurlLinkRequestObject) (api.UnfurlLinkResponseObject, error) {
	details, err := h.Unfurler.DetectLink(ctx, getCaller(ctx).UserID, request.Body.URL)
	if err != nil {
		return nil, err
	}
	return api.UnfurlLink200JSONResponse(details), nil
}
