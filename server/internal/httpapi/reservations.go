package httpapi

import (
	"context"

	"wishbow/server/api"
)

// CreateReservation handles POST /items/{id}/reservations.
func (h *Handlers) CreateReservation(ctx context.Context, request api.CreateReservationRequestObject) (api.CreateReservationResponseObject, error) {
	reservation, err := h.Wishlists.CreateReservation(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
	return api.CreateReservation201JSONResponse(reservation), err
}

// UpdateReservation handles PATCH /reservations/{id}.
func (h *Handlers) UpdateReservation(ctx context.Context, request api.UpdateReservationRequestObject) (api.UpdateReservationResponseObject, error) {
	reservation, err := h.Wishlists.UpdateReservation(ctx, getCaller(ctx).UserID, request.ID, request.Body.IsBought)
	return api.UpdateReservation200JSONResponse(reservation), err
}

// DeleteReservation handles DELETE /reservations/{id}.
func (h *Handlers) DeleteReservation(ctx context.Context, request api.DeleteReservationRequestObject) (api.DeleteReservationResponseObject, error) {
	return api.DeleteReservation204Response{}, h.Wishlists.DeleteReservation(ctx, getCaller(ctx).UserID, request.ID)
}

// GetMyReservations handles GET /me/reservations.
func (h *Handlers) GetMyReservations(ctx context.Context, _ api.GetMyReservationsRequestObject) (api.GetMyReservationsResponseObject, error) {
	reservations, err := h.Wishlists.GetMyReservations(ctx, getCaller(ctx).UserID)
	return api.GetMyReservations200JSONResponse(reservations), err
}

// SetThanked handles PUT /lists/{id}/thanks.
func (h *Handlers) SetThanked(ctx context.Context, request api.SetThankedRequestObject) (api.SetThankedResponseObject, error) {
	return api.SetThanked204Response{}, h.Wishlists.SetThanked(ctx, getCaller(ctx).UserID, request.ID, *request.Body)
}
