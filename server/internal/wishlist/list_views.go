package wishlist

import (
	"context"
	"fmt"

	"wishbow/server/api"
)

const summaryThumbnailCount = 4

// GetList returns a list and its items as the role of userID sees them.
func (s *Service) GetList(ctx context.Context, userID, listID string) (api.ListDetail, error) {
	db := s.db.WithContext(ctx)
	access, reservations, err := s.getAccessAndReservations(db, userID, listID)
	if err != nil {
		return api.ListDetail{}, err
	}
	templates, err := s.getItemTemplates(ctx, access.List)
	if err != nil {
		return api.ListDetail{}, err
	}
	items, err := buildItemViews(db, access, templates, reservations)
	if err != nil {
		return api.ListDetail{}, err
	}
	list := access.List
	detail := api.ListDetail{
		ID:         list.ID,
		Name:       list.Name,
		Occasion:   list.Occasion,
		Mood:       list.Mood,
		Message:    list.Message,
		EventDate:  toAPIDate(list.EventDate),
		TimeZone:   list.TimeZone,
		RevealAt:   list.RevealAt,
		IsRevealed: access.IsRevealed,
		Role:       access.Role,
		OwnerName:  access.OwnerName,
		CreatedAt:  list.CreatedAt,
		UpdatedAt:  list.UpdatedAt,
		Items:      items,
	}
	if access.isHost() {
		detail.OwnerID = new(list.OwnerID)
		detail.ShareToken = new(list.ShareToken)
		detail.ShareURL = new(s.publicURL + "/l/" + list.ShareToken)
	}
	return detail, nil
}

// listTotals holds the aggregates in the summary of one list.
type listTotals struct {
	ListID             string
	ItemCount          int
	CohostCount        int
	MyReservationCount int
	ImageNames         []string `gorm:"serializer:json"`
}

// GetLists returns the summaries of the lists that userID is a member of.
func (s *Service) GetLists(ctx context.Context, userID string) ([]api.ListSummary, error) {
	db := s.db.WithContext(ctx)
	accesses, err := s.findAccesses(db, userID)
	if err != nil {
		return nil, err
	}
	var totalsRows []listTotals
	err = db.Raw(`
		SELECT m.list_id,
			(SELECT count(*) FROM items WHERE list_id = m.list_id AND NOT is_archived) AS item_count,
			(SELECT count(*) FROM memberships WHERE list_id = m.list_id AND role = 'cohost') AS cohost_count,
			(SELECT count(DISTINCT item_id) FROM reservations
				WHERE list_id = m.list_id AND user_id = m.user_id) AS my_reservation_count,
			to_json(ARRAY(SELECT image_name FROM items
				WHERE list_id = m.list_id AND NOT is_archived AND image_name IS NOT NULL
				ORDER BY position LIMIT ?)) AS image_names
		FROM memberships m WHERE m.user_id = ?`, summaryThumbnailCount, userID).Find(&totalsRows).Error
	if err != nil {
		return nil, fmt.Errorf("read list totals: %w", err)
	}
	totalsByListID := make(map[string]listTotals, len(totalsRows))
	for _, totals := range totalsRows {
		totalsByListID[totals.ListID] = totals
	}

	summaries := make([]api.ListSummary, len(accesses))
	for index, access := range accesses {
		summaries[index] = s.buildListSummary(access, totalsByListID[access.List.ID])
	}
	return summaries, nil
}

func (s *Service) buildListSummary(access listAccess, totals listTotals) api.ListSummary {
	thumbnailURLs := make([]string, len(totals.ImageNames))
	for index, name := range totals.ImageNames {
		thumbnailURLs[index] = s.images.ThumbnailURL(name)
	}
	list := access.List
	return api.ListSummary{
		ID:                 list.ID,
		Name:               list.Name,
		Occasion:           list.Occasion,
		Mood:               list.Mood,
		EventDate:          toAPIDate(list.EventDate),
		TimeZone:           list.TimeZone,
		RevealAt:           list.RevealAt,
		IsRevealed:         access.IsRevealed,
		Role:               access.Role,
		OwnerName:          access.OwnerName,
		CreatedAt:          list.CreatedAt,
		ItemCount:          totals.ItemCount,
		CohostCount:        totals.CohostCount,
		MyReservationCount: totals.MyReservationCount,
		ThumbnailUrls:      thumbnailURLs,
	}
}
