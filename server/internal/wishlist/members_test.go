package wishlist_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestJoinList_IsIdempotent(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, f.getList(f.guest), f.joinList(f.guest))
	assert.Equal(t, 2, f.CountRows("memberships"))
}

func TestJoinList_KeepsHostRole(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, api.RoleOwner, f.joinList(f.owner).Role)
}

func TestJoinList_RejectsWrongAndResetTokens(t *testing.T) {
	f := newFixture(t)
	f.resetShareToken()

	for _, token := range []string{*f.list.ShareToken, strings.Repeat("a", 21), "short"} {
		refusal := f.guest.Get("/join/"+token).RequireError(http.StatusNotFound, api.ErrorCodeLinkInvalid)
		assert.Equal(t, "This link is no longer valid.", refusal.Message)
	}
}

func TestResetShareToken_RemovesListFromEverythingGuestReads(t *testing.T) {
	f := newFixture(t)
	f.addItem(f.guest, object{"title": "Candle"})
	f.guest.ReserveItem(f.item, 1)
	f.updateItem(object{"title": "Kettle"})

	f.resetShareToken()

	for _, path := range []string{"/lists", "/me/reservations", "/me/notices", "/me/export"} {
		response := f.guest.Get(path)
		response.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(response.Body), f.list.ID, path)
	}
}

func TestResetShareToken_KeepsReservationsForGuestWhoJoinsAgain(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)
	f.resetShareToken()

	list := f.joinList(f.guest)

	assert.Equal(t, []api.ItemReservation{{ID: reservation.ID, Qty: 1}}, list.Items[0].Reservations)
}

func TestGetHosts_ReturnsOwnerThenCohostsAndNoGuests(t *testing.T) {
	f := newFixture(t)
	cohost := f.addCohost("Carla")

	assert.Equal(t, []api.Host{
		{UserID: f.owner.User.ID, DisplayName: "Olivia", Role: api.RoleOwner, JoinedAt: apptest.StartTime},
		{UserID: cohost.User.ID, DisplayName: "Carla", Role: api.RoleCohost, JoinedAt: apptest.StartTime},
	}, apptest.Decode[[]api.Host](cohost.Get(f.listPath+"/members"), http.StatusOK))
}

func TestRemoveMember_EndsAccessOfCohost(t *testing.T) {
	f := newFixture(t)
	cohost := f.addCohost("Carla")

	f.owner.Delete(f.getMemberPath(cohost)).RequireStatus(http.StatusNoContent)

	cohost.Get(f.listPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemoveMember_RevokesUnusedInvitesWhenCohostLeaves(t *testing.T) {
	f := newFixture(t)
	cohost := f.addCohost("Carla")
	invite := f.createInvite()

	cohost.Delete(f.getMemberPath(cohost)).RequireStatus(http.StatusNoContent)

	acceptInvite(cohost, invite).RequireError(http.StatusNotFound, api.ErrorCodeLinkInvalid)
}

func TestRemoveMember_RefusesOwner(t *testing.T) {
	f := newFixture(t)

	for _, host := range []*apptest.Client{f.owner, f.addCohost("Carla")} {
		host.Delete(f.getMemberPath(f.owner)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestRemoveMember_AnswersForGuestAsForUnknownUser(t *testing.T) {
	f := newFixture(t)

	f.owner.Delete(f.getMemberPath(f.guest)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemoveMember_ReleasesReservationsOfLeavingGuest(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	f.guest.Delete(f.listPath + "/members/" + strings.ToUpper(f.guest.User.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getSummaries(f.guest))
	assert.False(t, f.getFirstItem(f.addGuest("Otto")).IsTaken)
}
