package httpapi

import (
	"wishbow/server/internal/auth"
	"wishbow/server/internal/images"
	"wishbow/server/internal/live"
	"wishbow/server/internal/reminder"
	"wishbow/server/internal/unfurl"
	"wishbow/server/internal/wishlist"
)

// Services holds what the handlers delegate to.
type Services struct {
	Auth      *auth.Service
	Wishlists *wishlist.Service
	Reminders *reminder.Service
	Live      *live.Hub
	Images    *images.Store
	Unfurler  *unfurl.Service
}

// Handlers implements the operations of the OpenAPI file.
type Handlers struct {
	Services
}
