package wishlist

import (
	"fmt"

	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

// limit caps a row count. No limit counts reservations, so a refusal tells a host nothing about them.
type limit struct {
	maxRowCount   int64
	code          api.ErrorCode
	messageFormat string
}

var (
	listLimit      = limit{200, api.ErrorCodeListLimitReached, "You can own at most %d lists."}
	itemLimit      = limit{1000, api.ErrorCodeItemLimitReached, "A list can hold at most %d items."}
	guestItemLimit = limit{50, api.ErrorCodeGuestItemLimitReached, "A guest can add at most %d items to a list."}
	memberLimit    = limit{2000, api.ErrorCodeMemberLimitReached, "A list can have at most %d members."}
)

// checkCapacity refuses one more row if query already selects maxRowCount rows. The caller holds
// the lock that serialises inserts of those rows.
func (l limit) checkCapacity(query *gorm.DB) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count rows for %s: %w", l.code, err)
	}
	if rowCount >= l.maxRowCount {
		return apierror.New(l.code, fmt.Sprintf(l.messageFormat, l.maxRowCount))
	}
	return nil
}
