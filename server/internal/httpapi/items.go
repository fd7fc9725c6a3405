package httpapi

import (
	"context"

	"wishbow/server/api"
)

// CreateItem handles POST /lists/{id}/items.
func (h *Handlers) CreateItem(ctx context.Context, request api.CreateItemRequestObject) (api.CreateItemResponseObject, error) {
	item, err := h.Wishlists.CreateItem(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
	return api.CreateItem201JSONResponse(item), err
}

// UpdateItem handles PATCH /items/{id}.
func (h *Handlers) UpdateItem(ctx context.Context, request api.UpdateItemRequestObject) (api.UpdateItemResponseObject, error) {
	item, err := h.Wishlists.UpdateItem(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
	return api.UpdateItem200JSONResponse(item), err
}

// DeleteItem handles DELETE /items/{id}.
func (h *Handlers) DeleteItem(ctx context.Context, request api.DeleteItemRequestObject) (api.DeleteItemResponseObject, error) {
	return api.DeleteItem204Response{}, h.Wishlists.DeleteItem(ctx, getCaller(ctx).UserID, request.ID)
}

// MoveItem handles PUT /items/{id}/position.
func (h *Handlers) MoveItem(ctx context.Context, request api.MoveItemRequestObject) (api.MoveItemResponseObject, error) {
	return api.MoveItem204Response{}, h.Wishlists.MoveItem(ctx, getCaller(ctx).UserID, request.ID, request.Body.AfterItemID)
}

// CopyItem handles POST /items/{id}/copies.
func (h *Handlers) CopyItem(ctx context.Context, request api.CopyItemRequestObject) (api.CopyItemResponseObject, error) {
	item, err := h.Wishlists.CopyItem(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
	return api.CopyItem201JSONResponse(item), err
}
