package wishlist

import (
	"context"
	"errors"

	"wishbow/server/api"
	"wishbow/server/internal/auth"
	"wishbow/server/internal/reminder"
)

// ExportAccount returns the data of userID. It is made of the views that the other routes return, so
// it shows nothing that they hide.
func (s *Service) ExportAccount(ctx context.Context, userID string) (api.AccountExport, error) {
	user, err := auth.ReadUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return api.AccountExport{}, err
	}
	export := api.AccountExport{
		ExportedAt:  s.now(),
		User:        user,
		HostedLists: []api.ListDetail{},
		JoinedLists: []api.ListSummary{},
		AddedItems:  []api.Item{},
	}
	if err := s.exportLists(ctx, &export); err != nil {
		return api.AccountExport{}, err
	}
	if export.Reservations, err = s.GetMyReservations(ctx, userID); err != nil {
		return api.AccountExport{}, err
	}
	if export.Notices, err = s.GetNotices(ctx, userID); err != nil {
		return api.AccountExport{}, err
	}
	export.Reminders, err = reminder.FindReminders(s.db.WithContext(ctx), userID, export.ExportedAt)
	return export, err
}

func (s *Service) exportLists(ctx context.Context, export *api.AccountExport) error {
	summaries, err := s.GetLists(ctx, export.User.ID)
	if err != nil {
		return err
	}
	for _, summary := range summaries {
		detail, err := s.GetList(ctx, export.User.ID, summary.ID)
		if errors.Is(err, errNotFound) {
			continue // Access ended after the summaries were read.
		}
		if err != nil {
			return err
		}
		if detail.Role != api.RoleGuest {
			export.HostedLists = append(export.HostedLists, detail)
			continue
		}
		export.JoinedLists = append(export.JoinedLists, summary)
		for _, view := range detail.Items {
			if view.IsAddedByMe {
				export.AddedItems = append(export.AddedItems, view)
			}
		}
	}
	return nil
}
