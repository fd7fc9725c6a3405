package httpapi

import (
	"context"

	"wishbow/server/api"
)

// GetLists handles GET /lists.
func (h *Handlers) GetLists(ctx context.Context, _ api.GetListsRequestObject) (api.GetListsResponseObject, error) {
	lists, err := h.Wishlists.GetLists(ctx, getCaller(ctx).UserID)
	return api.GetLists200JSONResponse(lists), err
}

// CreateList handles POST /lists.
func (h *Handlers) CreateList(ctx context.Context, request api.CreateListRequestObject) (api.CreateListResponseObject, error) {
	list, err := h.Wishlists.CreateList(ctx, getCaller(ctx).UserID, *request.Body)
	return api.CreateList201JSONResponse(list), err
}

// GetList handles GET /lists/{id}.
func (h *Handlers) GetList(ctx context.Context, request api.GetListRequestObject) (api.GetListResponseObject, error) {
	list, err := h.Wishlists.GetList(ctx, getCaller(ctx).UserID, request.ID)
	return listResponse{list: &list}, err
}

// UpdateList handles PATCH /lists/{id}.
func (h *Handlers) UpdateList(ctx context.Context, request api.UpdateListRequestObject) (api.UpdateListResponseObject, error) {
	list, err := h.Wishlists.UpdateList(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
	return api.UpdateList200JSONResponse(list), err
}

// DeleteList handles DELETE /lists/{id}.
func (h *Handlers) DeleteList(ctx context.Context, request api.DeleteListRequestObject) (api.DeleteListResponseObject, error) {
	return api.DeleteList204Response{}, h.Wishlists.DeleteList(ctx, getCaller(ctx).UserID, request.ID)
}

// RevealList handles POST /lists/{id}/reveal.
func (h *Handlers) RevealList(ctx context.Context, request api.RevealListRequestObject) (api.RevealListResponseObject, error) {
	list, err := h.Wishlists.RevealList(ctx, getCaller(ctx).UserID, request.ID)
	return api.RevealList200JSONResponse(list), err
}

// ResetShareToken handles POST /lists/{id}/share-token.
func (h *Handlers) ResetShareToken(ctx context.Context, request api.ResetShareTokenRequestObject) (api.ResetShareTokenResponseObject, error) {
	list, err := h.Wishlists.ResetShareToken(ctx, getCaller(ctx).UserID, request.ID)
	return api.ResetShareToken200JSONResponse(list), err
}
