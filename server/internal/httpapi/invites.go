package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetInvites handles GET /lists/{id}/invites.
func (h *Handlers) GetInvites(ctx context.Context, request api.GetInvitesRequestObject) (api.GetInvitesResponseObject, error) {
	invites, err := h.Wishlists.GetInvites(ctx, getCaller(ctx).UserID, request.ID)
	return api.GetInvites200JSONResponse(invites), err
}

// CreateInvite handles POST /lists/{id}/invites.
func (h *Handlers) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	var inviteID *string
	if request.Body != nil {
		inviteID = request.Body.ID
	}
	invite, err := h.Wishlists.CreateInvite(ctx, getCaller(ctx).UserID, request.ID, inviteID)
	return api.CreateInvite201JSONResponse(invite), err
}

// GetInvitePreview handles GET /invites/{token}.
func (h *Handlers) GetInvitePreview(ctx context.Context, request api.GetInvitePreviewRequestObject) (api.GetInvitePreviewResponseObject, error) {
	preview, err := h.Wishlists.GetInvitePreview(ctx, getCaller(ctx).UserID, request.Token)
	return api.GetInvitePreview200JSONResponse(preview), err
}

// AcceptInvite handles POST /invites/{token}/accept.
func (h *Handlers) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	list, err := h.Wishlists.AcceptInvite(ctx, getCaller(ctx).UserID, request.Token)
	return api.AcceptInvite200JSONResponse(list), err
}

// RevokeInvite handles DELETE /invites/{token}.
func (h *Handlers) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	return api.RevokeInvite204Response{}, h.Wishlists.RevokeInvite(ctx, getCaller(ctx).UserID, request.Token)
}
