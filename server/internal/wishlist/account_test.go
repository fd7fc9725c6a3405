package wishlist_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// findTablesContaining returns the tables that have needle in the text of any row.
func (f *fixture) findTablesContaining(needle string) []string {
	tables, err := f.DB.Migrator().GetTables()
	require.NoError(f.t, err)
	require.Contains(f.t, tables, "items")
	return slices.DeleteFunc(tables, func(table string) bool {
		var rowCount int64
		require.NoError(f.t, f.DB.Table(table+" AS t").Where("t::text ILIKE ?", "%"+needle+"%").Count(&rowCount).Error)
		return rowCount == 0
	})
}

func TestDeleteMe_LeavesNothingOfUserInTablesOrImageDirectory(t *testing.T) {
	f := newFixture(t)
	own := newFixtureOn(t, f.Server, "zorro")
	user := own.owner
	user.Put("/me/push-token", object{"pushToken": "zorro-device"}).RequireStatus(http.StatusNoContent)
	f.uploadImage(user)
	// As an owner.
	own.updateList(object{"name": "List of Oliviazorro"})
	own.addItem(own.guest, object{"title": "For Oliviazorro", "imageUrl": f.uploadImage(own.guest), "isReservedByMe": true})
	// As a guest whose access has ended.
	f.joinList(user)
	f.addItem(user, object{"title": "From Oliviazorro", "imageUrl": f.uploadImage(user), "isReservedByMe": true})
	user.ReserveItem(f.item, 1)
	f.updateItem(object{"note": "Blue"})
	f.resetShareToken()
	// As a co-host.
	cohosted := newFixtureOn(t, f.Server, "2")
	acceptInvite(user, cohosted.createInvite()).RequireStatus(http.StatusOK)
	user.Post(cohosted.listPath+"/invites", nil).RequireStatus(http.StatusCreated)
	cohosted.addItem(user, object{"title": "By Oliviazorro"})
	needles := []string{user.User.ID, "Oliviazorro", "zorro-device", own.list.ID}
	for _, needle := range needles {
		require.NotEmpty(t, f.findTablesContaining(needle), needle)
	}

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, needle := range needles {
		assert.Empty(t, f.findTablesContaining(needle), needle)
	}
	assert.Zero(t, f.CountImageFiles())
}

func TestDeleteMe_KeepsReservationsWithoutName(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)

	f.guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.True(t, f.getFirstItem(f.addGuest("Otto")).IsTaken)
	assert.Equal(t, []api.ItemReservation{{ID: reservation.ID, Qty: 1, IsThanked: new(false)}}, f.revealList().Items[0].Reservations)
}

func TestDeleteMe_NotifiesHoldersOfItemsThatUserAdded(t *testing.T) {
	f := newFixture(t)
	user := f.addGuest("Otto")
	f.guest.ReserveItem(f.addItem(user, object{"title": "Candle"}), 1)

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.NoticeKind{api.NoticeKindItemDeleted}, getNoticeKinds(f.guest))
}

func TestDeleteMe_RevokesUnusedInvitesOfCohostedList(t *testing.T) {
	f := newFixture(t)
	cohost := f.addCohost("Carla")
	invite := f.createInvite()

	cohost.Delete("/me").RequireStatus(http.StatusNoContent)

	acceptInvite(f.guest, invite).RequireError(http.StatusNotFound, api.ErrorCodeLinkInvalid)
}

func TestDeleteMe_KeepsUsedInviteUsed(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	acceptInvite(f.guest, invite).RequireStatus(http.StatusOK)

	f.guest.Delete("/me").RequireStatus(http.StatusNoContent)

	acceptInvite(f.SignIn("Otto"), invite).RequireError(http.StatusGone, api.ErrorCodeInviteUsed)
}

func TestDeleteMe_EndsSession(t *testing.T) {
	f := newFixture(t)

	f.guest.Delete("/me").RequireStatus(http.StatusNoContent)

	f.guest.Get("/lists").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestExportMe_HoldsWhatOtherRoutesShow(t *testing.T) {
	f := newFixture(t)
	hostedList := f.guest.CreateList(object{"eventDate": "2030-05-01"})
	addedItem := f.addItem(f.guest, object{"title": "Candle"})
	f.guest.ReserveItem(f.item, 1)
	f.updateItem(object{"note": "Blue"})

	export := apptest.Decode[api.AccountExport](f.guest.Get("/me/export"), http.StatusOK)

	assert.Equal(t, api.AccountExport{
		ExportedAt:   apptest.StartTime,
		User:         f.guest.User,
		HostedLists:  []api.ListDetail{hostedList},
		JoinedLists:  getSummaries(f.guest)[:1],
		AddedItems:   []api.Item{addedItem},
		Reservations: getMyReservations(f.guest),
		Notices:      getNotices(f.guest),
		Reminders:    apptest.Decode[[]api.Reminder](f.guest.Get("/me/reminders"), http.StatusOK),
	}, export)
}
