package wishlist_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// requireLastSlotTakenOnce sends concurrent requests when one more row fits, and checks the refusals.
func requireLastSlotTakenOnce(t *testing.T, expected api.Error, send func(index int) *apptest.Response) {
	t.Helper()
	const requestCount = 4
	var refusals []api.Error
	for _, response := range apptest.SendConcurrently(requestCount, send) {
		if response.Status >= http.StatusBadRequest {
			refusals = append(refusals, apptest.Decode[api.Error](response, http.StatusConflict))
		}
	}
	require.Equal(t, slices.Repeat([]api.Error{expected}, requestCount-1), refusals)
}

func TestLimit_ListsPerOwner(t *testing.T) {
	f := newFixture(t)
	f.executeSQL(`
		INSERT INTO wish_lists (id, owner_id, name, occasion, time_zone, share_token, created_at, updated_at)
		SELECT gen_random_uuid(), owner_id, name, occasion, time_zone, lpad(n::text, 21, '0'), created_at, updated_at
		FROM wish_lists, generate_series(1, 198) n`)

	requireLastSlotTakenOnce(t, api.Error{Code: api.ErrorCodeListLimitReached, Message: "You can own at most 200 lists."},
		func(int) *apptest.Response { return f.owner.Post("/lists", apptest.BuildListCreation(nil)) })
}

func TestLimit_ItemsPerListIncludesArchivedItemsAndCopies(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"isArchived": true})
	f.insertItems(f.owner, 998)

	requireLastSlotTakenOnce(t, api.Error{Code: api.ErrorCodeItemLimitReached, Message: "A list can hold at most 1000 items."},
		func(index int) *apptest.Response {
			if index%2 == 0 {
				return f.owner.Post(f.itemPath+"/copies", object{"listId": f.list.ID})
			}
			return f.guest.Post(f.listPath+"/items", object{"title": "Candle"})
		})
}

func TestLimit_ItemsPerGuest(t *testing.T) {
	f := newFixture(t)
	f.insertItems(f.addGuest("Otto"), 50)
	f.insertItems(f.guest, 49)

	requireLastSlotTakenOnce(t, api.Error{Code: api.ErrorCodeGuestItemLimitReached, Message: "A guest can add at most 50 items to a list."},
		func(int) *apptest.Response { return f.guest.Post(f.listPath+"/items", object{"title": "Candle"}) })
}

func TestLimit_MembersPerListIncludesCohosts(t *testing.T) {
	f := newFixture(t)
	f.insertGuests(1997)
	invite := f.createInvite()
	users := []*apptest.Client{f.SignIn("Carla"), f.SignIn("Otto"), f.SignIn("Oskar"), f.SignIn("Olga")}

	requireLastSlotTakenOnce(t, api.Error{Code: api.ErrorCodeMemberLimitReached, Message: "A list can have at most 2000 members."},
		func(index int) *apptest.Response {
			if index == 0 {
				return acceptInvite(users[index], invite)
			}
			return users[index].Get("/join/" + *f.list.ShareToken)
		})
}

func TestLimit_FullListStillAdmitsItsMembers(t *testing.T) {
	f := newFixture(t)
	f.insertGuests(1998)

	assert.Equal(t, api.RoleGuest, f.joinList(f.guest).Role)
	acceptInvite(f.guest, f.createInvite()).RequireStatus(http.StatusOK)
}

func TestLimit_DoesNotRefuseRetryOfLastItem(t *testing.T) {
	f := newFixture(t)
	f.insertItems(f.guest, 49)
	creation := object{"id": uuid.NewString(), "title": "Candle"}
	item := f.addItem(f.guest, creation)

	assert.Equal(t, item, f.addItem(f.guest, creation))
}

func TestLimit_LinkLength(t *testing.T) {
	f := newFixture(t)
	const prefix = "https://shop.example/"
	longestLink := prefix + strings.Repeat("a", 4096-len(prefix))

	assert.Equal(t, &longestLink, f.updateItem(object{"sourceUrl": longestLink}).SourceURL)
	refusal := f.owner.Patch(f.itemPath, object{"sourceUrl": longestLink + "a"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Contains(t, refusal.Message, "4096")
}
