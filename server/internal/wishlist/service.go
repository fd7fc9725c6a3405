// Package wishlist implements lists, their members and invites, items, reservations and notices.
//
// Before a list is revealed, nothing that a host receives may depend on its reservations. Every
// reservation that reaches a list or item response comes from the queries in reservation_views.go.
// locks.go states the lock order that all writes follow.
package wishlist

import (
	"context"
	"log/slog"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"wishbow/server/internal/clock"
	"wishbow/server/internal/images"
)

// Service holds the rules of the product. Each method takes the id of the signed-in caller and
// checks that caller's access.
type Service struct {
	db        *gorm.DB
	images    *images.Store
	now       clock.Func
	logger    *slog.Logger
	publicURL string
	itemCache *otter.Cache[string, cachedItems]
	itemLoads singleflight.Group
}

// NewService returns a Service. publicURL, without a trailing slash, prefixes share and invite links.
func NewService(db *gorm.DB, imageStore *images.Store, now clock.Func, logger *slog.Logger, publicURL string) *Service {
	// Rows come back in UTC with microseconds, and the response to a write must equal later reads.
	getStoredTime := func() time.Time { return now().UTC().Truncate(time.Microsecond) }
	return &Service{db: db, images: imageStore, now: getStoredTime, logger: logger, publicURL: publicURL, itemCache: newItemCache()}
}

// deleteUnreferencedImages runs after a commit, so a failure does not fail the request. The image
// sweep deletes what is left.
func (s *Service) deleteUnreferencedImages(ctx context.Context, names []string) {
	if err := s.images.DeleteUnreferenced(ctx, names); err != nil {
		s.logger.ErrorContext(ctx, "delete unreferenced images", "error", err)
	}
}
