package wishlist

import (
	"context"
	"fmt"
	"time"

	"github.com/maypok86/otter/v2"
)

const (
	itemCacheMaxBytes    = 16 << 20
	itemCacheIdleTimeout = time.Minute
	itemLoadTimeout      = 15 * time.Second
	// templateFixedBytes estimates an itemTemplate without its title, note and link.
	templateFixedBytes = 640
)

// newItemCache returns a cache from wish_lists.items_version to the items of that list. A trigger
// renews the version with every item write, and each request reads it along with the membership, so
// no entry needs invalidation. Access, names and reservations are never cached.
func newItemCache() *otter.Cache[string, []itemTemplate] {
	return otter.Must(&otter.Options[string, []itemTemplate]{
		MaximumWeight:    itemCacheMaxBytes,
		Weigher:          estimateEntryBytes,
		ExpiryCalculator: otter.ExpiryAccessing[string, []itemTemplate](itemCacheIdleTimeout),
	})
}

func estimateEntryBytes(_ string, templates []itemTemplate) uint32 {
	byteCount := templateFixedBytes
	for _, template := range templates {
		view := template.view
		byteCount += templateFixedBytes + len(view.Title) + len(view.Note) + len(getOrDefault(view.SourceURL, ""))
	}
	return uint32(byteCount)
}

// getItemTemplates returns the items of list by position, at least as new as its ItemsVersion.
// Callers must not modify the result, and must not be in a transaction: a miss takes a connection.
func (s *Service) getItemTemplates(ctx context.Context, list wishList) ([]itemTemplate, error) {
	loadTemplates := func(ctx context.Context, _ string) ([]itemTemplate, error) {
		// Concurrent requests share one load, which must outlive the request that started it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), itemLoadTimeout)
		defer cancel()

		var rows []item
		if err := s.db.WithContext(ctx).Where("list_id = ?", list.ID).Order("position").Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("read items: %w", err)
		}
		templates := make([]itemTemplate, len(rows))
		for index, row := range rows {
			templates[index] = s.buildItemTemplate(row)
		}
		return templates, nil
	}
	return s.itemCache.Get(ctx, list.ItemsVersion, otter.LoaderFunc[string, []itemTemplate](loadTemplates))
}
