package live_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
	"wishbow/server/internal/live"
)

func TestReservation_ReachesGuestOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.addGuest("Hugo").WithServer(f.server.StartInstance()).OpenSocket()

	f.guest.ReserveItem(f.item, 1)

	assert.Equal(t, f.buildEvents("reservations_changed"), socket.DrainEvents())
}

func TestGuestItem_ReachesEveryDeviceOfHost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phoneSocket, tabletSocket := f.host.OpenSocket(), f.server.SignIn("Anna").OpenSocket()

	f.guest.Post("/lists/"+f.list.ID+"/items", apptest.Object{"title": "Cake"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, f.buildEvents("list_changed"), phoneSocket.DrainEvents())
	assert.Equal(t, f.buildEvents("list_changed"), tabletSocket.DrainEvents())
}

func TestEvents_DoNotReachNonMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.server.SignIn("Nora").OpenSocket()

	f.addItem()
	f.guest.ReserveItem(f.item, 1)

	assert.Empty(t, socket.DrainEvents())
}

func TestEvents_ReachGuestWhoJoinsAfterConnecting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lateGuest := f.server.SignIn("Hugo")
	socket := lateGuest.OpenSocket()
	lateGuest.JoinList(f.list)

	f.addItem()

	assert.Equal(t, f.buildEvents("list_changed"), socket.DrainEvents())
}

func TestEvents_AreNotSentOnRollback(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	require.Error(t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(live.PublishListChanged(tx, f.list.ID), errors.New("roll back"))
	}))

	assert.Empty(t, socket.DrainEvents())
}

func TestReservation_DoesNotReachHostsBeforeReveal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cohostSocket := f.host.AddCohost(f.list.ID, f.server.SignIn("Ben")).OpenSocket()
	ownerSocket := f.host.OpenSocket()
	f.server.Clock.Set(f.list.RevealAt.Add(-time.Second))

	reservation := f.guest.ReserveItem(f.item, 1)
	f.guest.Delete("/reservations/" + reservation.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, ownerSocket.DrainEvents())
	assert.Empty(t, cohostSocket.DrainEvents())
}

func TestReservation_DoesNotReachHostOfUndatedList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.host.Patch("/lists/"+f.list.ID, apptest.Object{"eventDate": nil}).RequireStatus(http.StatusOK)
	socket := f.host.OpenSocket()

	f.guest.ReserveItem(f.item, 1)

	assert.Empty(t, socket.DrainEvents())
}

func TestReservation_StopsReachingGuestWhoBecomesCohost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	futureCohost := f.addGuest("Ben")
	socket := futureCohost.OpenSocket()
	f.host.AddCohost(f.list.ID, futureCohost)
	socket.DrainEvents()

	f.guest.ReserveItem(f.item, 1)

	assert.Empty(t, socket.DrainEvents())
}

func TestReservation_ReachesHostAfterReveal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.host.OpenSocket()
	f.server.Clock.Set(*f.list.RevealAt)

	f.guest.ReserveItem(f.item, 1)

	assert.Equal(t, f.buildEvents("reservations_changed"), socket.DrainEvents())
}

func TestSweep_AnnouncesAutomaticRevealOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.host.OpenSocket()
	f.server.Clock.Set(*f.list.RevealAt)

	f.server.RunJobs()
	f.server.RunJobs()

	assert.Equal(t, f.buildEvents("list_changed"), socket.DrainEvents())
}

func TestBurst_IsCoalescedWithoutDelayingListChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// The interval outlasts the test, so only the first event of each type is delivered.
	instance := f.server.StartInstance(func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.LiveLimits.MinEventInterval = time.Hour
	})
	socket := f.guest.WithServer(instance).OpenSocket()

	for range 20 {
		f.guest.ReserveItem(f.item, 1)
	}
	f.addItem()

	assert.Equal(t, f.buildEvents("reservations_changed", "list_changed"), socket.DrainEvents())
}

func TestResetLink_SendsGuestOneAccessLostAndNothingAfter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	f.host.Post("/lists/"+f.list.ID+"/share-token", nil).RequireStatus(http.StatusOK)
	f.addItem()

	assert.Equal(t, f.buildEvents("access_lost"), socket.DrainEvents())
}

func TestRemoveCohost_SendsOneAccessLostAndNothingAfter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cohost := f.host.AddCohost(f.list.ID, f.server.SignIn("Ben"))
	socket := cohost.OpenSocket()

	f.host.Delete("/lists/" + f.list.ID + "/members/" + cohost.User.ID).RequireStatus(http.StatusNoContent)
	f.addItem()

	assert.Equal(t, f.buildEvents("access_lost"), socket.DrainEvents())
}

func TestDeleteList_SendsAccessLostToEveryMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	hostSocket, guestSocket := f.host.OpenSocket(), f.guest.OpenSocket()

	f.host.Delete("/lists/" + f.list.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.buildEvents("access_lost"), hostSocket.DrainEvents())
	assert.Equal(t, f.buildEvents("access_lost"), guestSocket.DrainEvents())
}

func TestDeleteOwnerAccount_SendsAccessLostToGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	f.host.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.buildEvents("access_lost"), socket.DrainEvents())
}

func TestPublishAccessLost_ReachesLastOf2000Users(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	formerMember := f.server.SignIn("Nora")
	socket := formerMember.OpenSocket()
	var userIDs []string
	for range 1999 {
		userIDs = append(userIDs, uuid.NewString())
	}

	require.NoError(t, live.PublishAccessLost(f.server.DB, f.list.ID, append(userIDs, formerMember.User.ID)...))

	assert.Equal(t, f.buildEvents("access_lost"), socket.DrainEvents())
}

func TestPublishAccessLost_SendsListChangedToUserWhoHasRejoined(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	require.NoError(t, live.PublishAccessLost(f.server.DB, f.list.ID, f.guest.User.ID))

	assert.Equal(t, f.buildEvents("list_changed"), socket.DrainEvents())
}
