package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetMe handles GET /me.
func (h *Handlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.Auth.GetUser(ctx, getCaller(ctx).UserID)
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe handles PATCH /me.
func (h *Handlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Auth.UpdateUser(ctx, getCaller(ctx).UserID, *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

// SetPushToken handles PUT /me/push-token.
func (h *Handlers) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	var pushToken *string
	if !request.Body.PushToken.IsNull() {
		pushToken = new(request.Body.PushToken.MustGet())
	}
	return api.SetPushToken204Response{}, h.Auth.SetPushToken(ctx, getCaller(ctx).SessionID, pushToken)
}
