package httpapi

import (
	"context"

	"wishbow/server/api"
)

// JoinList handles GET /join/{shareToken}.
func (h *Handlers) JoinList(ctx context.Context, request api.JoinListRequestObject) (api.JoinListResponseObject, error) {
	list, err := h.Wishlists.JoinList(ctx, getCaller(ctx).UserID, request.ShareToken)
	return api.JoinList200JSONResponse(list), err
}

// GetHosts handles GET /lists/{id}/members.
func (h *Handlers) GetHosts(ctx context.Context, request api.GetHostsRequestObject) (api.GetHostsResponseObject, error) {
	hosts, err := h.Wishlists.GetHosts(ctx, getCaller(ctx).UserID, request.ID)
	return api.GetHosts200JSONResponse(hosts), err
}

// RemoveMember handles DELETE /lists/{id}/members/{userId}.
func (h *Handlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Wishlists.RemoveMember(ctx, getCaller(ctx).UserID, request.ID, request.UserID)
}
