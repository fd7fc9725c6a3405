package wishlist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func getNoticeKinds(client *apptest.Client) []api.NoticeKind {
	return mapSlice(getNotices(client), func(notice api.Notice) api.NoticeKind { return notice.Kind })
}

func TestUpdateItem_NotifiesHolderOfRelevantChanges(t *testing.T) {
	for name, testCase := range map[string]struct {
		update        object
		expectedKinds []api.NoticeKind
	}{
		"archived":                {object{"isArchived": true}, []api.NoticeKind{api.NoticeKindItemArchived}},
		"title":                   {object{"title": "Kettle"}, []api.NoticeKind{api.NoticeKindTitleChanged}},
		"link and note":           {object{"sourceUrl": "shop.example/p", "note": "Blue"}, []api.NoticeKind{api.NoticeKindLinkChanged, api.NoticeKindNoteChanged}},
		"quantity below reserved": {object{"quantity": 1}, []api.NoticeKind{api.NoticeKindQuantityReduced}},
		"anything else":           {object{"quantity": 2, "priceAmount": "5", "isTopWish": true, "title": "Teapot"}, []api.NoticeKind{}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.updateItem(object{"quantity": 3})
			f.guest.ReserveItem(f.item, 1)
			f.guest.ReserveItem(f.item, 1)

			f.updateItem(testCase.update)

			assert.Equal(t, testCase.expectedKinds, getNoticeKinds(f.guest))
		})
	}
}

func TestUpdateItem_DoesNotNotifyGuestWithoutReservation(t *testing.T) {
	f := newFixture(t)
	f.addGuest("Otto").ReserveItem(f.item, 1)

	f.updateItem(object{"title": "Kettle"})

	assert.Empty(t, getNotices(f.guest))
}

func TestUpdateItem_MergesRepeatedTitleChanges(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	f.updateItem(object{"title": "Kettle"})
	f.updateItem(object{"title": "Samovar"})

	notices := getNotices(f.guest)
	require.Len(t, notices, 1)
	assert.Equal(t, "Samovar", notices[0].ItemTitle)
	assert.Equal(t, new("Teapot"), notices[0].PreviousTitle)
}

func TestUpdateItem_DeletesNoticesOfUndoneChanges(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.updateItem(object{"quantity": 2}), 2)
	f.updateItem(object{"title": "Kettle", "quantity": 1, "isArchived": true, "note": "Blue"})

	f.updateItem(object{"title": "Teapot", "quantity": 2, "isArchived": false})

	assert.Equal(t, []api.NoticeKind{api.NoticeKindNoteChanged}, getNoticeKinds(f.guest))
}

func TestDeleteItem_TellsHolderWhichItem(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	f.owner.Delete(f.itemPath).RequireStatus(http.StatusNoContent)

	notices := getNotices(f.guest)
	require.Len(t, notices, 1)
	assert.Equal(t, api.Notice{
		ID: notices[0].ID, Kind: api.NoticeKindItemDeleted, ListID: f.list.ID, ListName: "Birthday 40",
		ItemTitle: "Teapot", CreatedAt: apptest.StartTime,
	}, notices[0])
}

func TestGetNotices_IncludesChangesMadeWhileAccessWasLost(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.resetShareToken()
	f.updateItem(object{"note": "Blue"})

	f.joinList(f.guest)

	assert.Equal(t, []api.NoticeKind{api.NoticeKindNoteChanged}, getNoticeKinds(f.guest))
}

func TestDismissNotice_DeletesOnlyThatNotice(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.updateItem(object{"note": "Blue"})
	f.Clock.Advance(time.Minute)
	f.updateItem(object{"title": "Kettle"})
	newestNotice := getNotices(f.guest)[0]

	f.guest.Delete("/me/notices/" + newestNotice.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.NoticeKind{api.NoticeKindNoteChanged}, getNoticeKinds(f.guest))
}
