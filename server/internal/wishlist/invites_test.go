package wishlist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestCreateInvite_ReturnsLinkValidForSevenDays(t *testing.T) {
	f := newFixture(t)

	invite := f.createInvite()

	assert.Equal(t, apptest.PublicURL+"/i/"+invite.Token, invite.URL)
	assert.Equal(t, apptest.StartTime.Add(7*day), invite.ExpiresAt)
}

func TestGetInvites_OmitsUsedAndExpiredInvites(t *testing.T) {
	f := newFixture(t)
	f.createInvite()
	f.Clock.Advance(7 * day)
	f.addCohost("Carla")
	openInvite := f.createInvite()

	assert.Equal(t, []api.Invite{openInvite}, apptest.Decode[[]api.Invite](f.owner.Get(f.listPath+"/invites"), http.StatusOK))
}

func TestGetInvitePreview_NamesListAndCountsOwnReservations(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	invite := f.createInvite()

	preview := apptest.Decode[api.InvitePreview](f.guest.Get("/invites/"+invite.Token), http.StatusOK)

	assert.Equal(t, api.InvitePreview{
		ListID: f.list.ID, ListName: "Birthday 40", Occasion: "birthday", EventDate: f.list.EventDate,
		OwnerName: "Olivia", ExpiresAt: invite.ExpiresAt, MyReservationCount: 1,
	}, preview)
}

func TestGetInvitePreview_DoesNotUseInvite(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.guest.Get("/invites/" + invite.Token).RequireStatus(http.StatusOK)

	acceptInvite(f.SignIn("Carla"), invite).RequireStatus(http.StatusOK)
}

func TestAcceptInvite_AdmitsOneOfConcurrentUsers(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	users := []*apptest.Client{f.guest, f.SignIn("Carla"), f.SignIn("Carl"), f.SignIn("Cora")}

	statuses := apptest.CountConcurrentStatuses(len(users), func(index int) *apptest.Response { return acceptInvite(users[index], invite) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 3}, statuses)
}

func TestAcceptInvite_RefusesUsedInvite(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	acceptInvite(f.SignIn("Carla"), invite).RequireStatus(http.StatusOK)

	acceptInvite(f.guest, invite).RequireError(http.StatusGone, api.ErrorCodeInviteUsed)
}

func TestAcceptInvite_RefusesInviteOnDayEight(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	f.Clock.Advance(7 * day)
	f.RunJobs()

	acceptInvite(f.guest, invite).RequireError(http.StatusGone, api.ErrorCodeInviteExpired)
}

func TestAcceptInvite_CanBeRepeatedByItsUser(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	acceptInvite(f.guest, invite).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleCohost, apptest.Decode[api.ListDetail](acceptInvite(f.guest, invite), http.StatusOK).Role)
}

func TestAcceptInvite_ByHostLeavesInviteUnused(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	assert.Equal(t, api.RoleOwner, apptest.Decode[api.ListDetail](acceptInvite(f.owner, invite), http.StatusOK).Role)

	acceptInvite(f.guest, invite).RequireStatus(http.StatusOK)
}

func TestAcceptInvite_DeletesReservationsAndNoticesAlsoAfterLinkReset(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.updateItem(object{"title": "Kettle"})
	f.resetShareToken()

	acceptInvite(f.guest, f.createInvite()).RequireStatus(http.StatusOK)

	assert.Zero(t, f.CountRows("reservations"))
	assert.Zero(t, f.CountRows("notices"))
}

func TestRevokeInvite_MakesLinkInvalid(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.owner.Delete("/invites/" + invite.Token).RequireStatus(http.StatusNoContent)

	acceptInvite(f.guest, invite).RequireError(http.StatusNotFound, api.ErrorCodeLinkInvalid)
}

func TestRevokeInvite_RefusesUsedInvite(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	acceptInvite(f.guest, invite).RequireStatus(http.StatusOK)

	f.owner.Delete("/invites/"+invite.Token).RequireError(http.StatusGone, api.ErrorCodeInviteUsed)
}

func TestDeleteExpiredInvites_DeletesInvitesThirtyDaysAfterExpiry(t *testing.T) {
	f := newFixture(t)
	oldInvite := f.createInvite()
	f.Clock.Advance(2 * day)
	recentInvite := f.createInvite()
	f.Clock.Advance(36 * day)

	f.RunJobs()

	acceptInvite(f.guest, oldInvite).RequireError(http.StatusNotFound, api.ErrorCodeLinkInvalid)
	acceptInvite(f.guest, recentInvite).RequireError(http.StatusGone, api.ErrorCodeInviteExpired)
}
