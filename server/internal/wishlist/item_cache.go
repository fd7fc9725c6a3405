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

// cachedItems holds the items of one list, at least as new as version. A trigger renews
// wish_lists.items_version with every item write, and each request reads it along with the membership,
// so instances exchange no invalidation messages. Access, names and reservations are never cached.
type cachedItems struct {
	version   string
	templates []itemTemplate
}

// newItemCache returns a cache whose keys are list ids.
func newItemCache() *otter.Cache[string, cachedItems] {
	return otter.Must(&otter.Options[string, cachedItems]{
		MaximumWeight:    itemCacheMaxBytes,
		Weigher:          estimateEntryBytes,
		ExpiryCalculator: otter.ExpiryAccessing[string, cachedItems](itemCacheIdleTimeout),
	})
}

func estimateEntryBytes(_ string, entry cachedItems) uint32 {
	byteCount := templateFixedBytes
	for _, template := range entry.templates {
		view := template.view
		byteCount += templateFixedBytes + len(view.Title) + len(view.Note) + len(getOrDefault(view.SourceURL, ""))
	}
	return uint32(byteCount)
}

// getItemTemplates returns the items of list by position. Callers must not modify the result, and
// must not be in a transaction: a miss takes a connection of its own.
func (s *Service) getItemTemplates(ctx context.Context, list wishList) ([]itemTemplate, error) {
	if entry, isCached := s.itemCache.GetIfPresent(list.ID); isCached && entry.version == list.ItemsVersion {
		return entry.templates, nil
	}
	// After an edit all connected guests refetch at once. They share one load.
	templates, err, _ := s.itemLoads.Do(list.ItemsVersion, func() (any, error) { return s.loadItemTemplates(ctx, list) })
	return templates.([]itemTemplate), err
}

func (s *Service) loadItemTemplates(ctx context.Context, list wishList) ([]itemTemplate, error) {
	// A shared load must outlive the request that started it.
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
	s.itemCache.Set(list.ID, cachedItems{version: list.ItemsVersion, templates: templates})
	return templates, nil
}
