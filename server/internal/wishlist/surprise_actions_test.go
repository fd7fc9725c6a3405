package wishlist_test

import (
	"math/rand/v2"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// step is one user's turn in one replay. Both replays draw the same values from random.
type step struct {
	*replay
	userIndex int
	user      *apptest.Client
	random    *rand.Rand
}

func newStep(r *replay, userIndex int, seed uint64) step {
	return step{replay: r, userIndex: userIndex, user: r.users[userIndex], random: rand.New(rand.NewPCG(seed, 0))}
}

// drawRecent returns one of the last few values, which are the likeliest to be still valid.
func drawRecent[T any](random *rand.Rand, values []T) T {
	return values[len(values)-1-random.IntN(min(len(values), 5))]
}

func (s step) drawItemPath() string { return "/items/" + drawRecent(s.random, s.itemIDs) }
func (s step) drawQuantity() int    { return 1 + s.random.IntN(3) }
func (s step) drawBool() bool       { return s.random.IntN(2) == 0 }
func (s step) drawText() string     { return strconv.Itoa(s.random.IntN(3)) }

func (s step) generateItemID() string {
	s.itemIDs = append(s.itemIDs, uuid.NewString())
	return s.itemIDs[len(s.itemIDs)-1]
}

type action struct {
	name   string
	weight int
	send   func(s step) *apptest.Response
	// isSkippedIfRefused marks the one known leak: a guest cannot delete a reserved item.
	isSkippedIfRefused bool
}

func drawAction(random *rand.Rand, isHost bool) action {
	actions := guestActions
	if isHost {
		actions = hostActions
	}
	var weighted []action
	for _, action := range actions {
		for range action.weight {
			weighted = append(weighted, action)
		}
	}
	return weighted[random.IntN(len(weighted))]
}

func sendJoin(s step) *apptest.Response       { return s.user.Get("/join/" + s.shareToken) }
func sendDeleteItem(s step) *apptest.Response { return s.user.Delete(s.drawItemPath()) }

func sendAcceptInvite(s step) *apptest.Response {
	return s.user.Post("/invites/"+s.inviteTokens[len(s.inviteTokens)-1]+"/accept", nil)
}

func sendRelease(s step) *apptest.Response {
	return s.user.Delete("/reservations/" + drawRecent(s.random, s.reservationIDs))
}

func sendMarkBought(s step) *apptest.Response {
	return s.user.Patch("/reservations/"+drawRecent(s.random, s.reservationIDs), object{"isBought": true})
}

var guestActions = []action{
	{name: "join", weight: 3, send: sendJoin},
	{name: "accept invite", weight: 1, send: sendAcceptInvite},
	{name: "release", weight: 2, send: sendRelease},
	{name: "mark bought", weight: 1, send: sendMarkBought},
	{name: "delete item", weight: 3, send: sendDeleteItem, isSkippedIfRefused: true},
	{name: "leave", weight: 1, send: func(s step) *apptest.Response { return s.user.Delete(s.getMemberPath(s.user)) }},
	{name: "open link and reserve", weight: 14, send: func(s step) *apptest.Response {
		sendJoin(s).RequireStatus(http.StatusOK)
		reservationID := uuid.NewString()
		s.reservationIDs = append(s.reservationIDs, reservationID)
		if !s.hasReservations {
			return nil
		}
		return s.user.Post(s.drawItemPath()+"/reservations", object{"id": reservationID, "qty": 1})
	}},
	{name: "add item", weight: 5, send: func(s step) *apptest.Response {
		isReservedByMe := s.drawBool() && s.hasReservations
		return s.user.Post(s.listPath+"/items",
			object{"id": s.generateItemID(), "title": s.drawText(), "quantity": s.drawQuantity(), "isReservedByMe": isReservedByMe})
	}},
	{name: "delete account", weight: 1, send: func(s step) *apptest.Response {
		response := s.user.Delete("/me")
		s.users[s.userIndex] = s.addGuest("Nora" + generateNameSuffix())
		s.setUpUser(s.userIndex)
		return response
	}},
}

// Each step also reads the list and the export, which holds the responses of the other GET routes.
var hostActions = []action{
	{name: "join", weight: 1, send: sendJoin},
	{name: "accept invite", weight: 1, send: sendAcceptInvite},
	{name: "release", weight: 1, send: sendRelease},
	{name: "mark bought", weight: 1, send: sendMarkBought},
	{name: "delete item", weight: 2, send: sendDeleteItem},
	{name: "read", weight: 5, send: func(s step) *apptest.Response {
		paths := []string{
			"/lists", "/me/reservations", "/me/notices", "/me/reminders", s.listPath + "/members",
			s.listPath + "/invites", "/invites/" + drawRecent(s.random, s.inviteTokens),
		}
		return s.user.Get(paths[s.random.IntN(len(paths))])
	}},
	{name: "reserve", weight: 1, send: func(s step) *apptest.Response {
		return s.user.Post(s.drawItemPath()+"/reservations", object{"id": drawRecent(s.random, s.reservationIDs), "qty": 1})
	}},
	{name: "thank", weight: 1, send: func(s step) *apptest.Response {
		return s.user.Put(s.listPath+"/thanks", object{"reservationIds": s.reservationIDs, "isThanked": true})
	}},
	{name: "add item", weight: 4, send: func(s step) *apptest.Response {
		return s.user.Post(s.listPath+"/items",
			object{"id": s.generateItemID(), "title": s.drawText(), "quantity": s.drawQuantity(), "imageUrl": s.uploadImage(s.user)})
	}},
	{name: "add item with a used id", weight: 1, send: func(s step) *apptest.Response {
		return s.user.Post(s.listPath+"/items", object{"id": drawRecent(s.random, s.itemIDs), "title": s.drawText()})
	}},
	{name: "edit item", weight: 5, send: func(s step) *apptest.Response {
		return s.user.Patch(s.drawItemPath(), object{
			"title": s.drawText(), "note": s.drawText(), "quantity": s.drawQuantity(),
			"sourceUrl": "shop.example/" + s.drawText(), "isTopWish": s.drawBool(),
		})
	}},
	{name: "archive or restore item", weight: 3, send: func(s step) *apptest.Response {
		return s.user.Patch(s.drawItemPath(), object{"isArchived": s.drawBool()})
	}},
	{name: "move item", weight: 2, send: func(s step) *apptest.Response {
		return s.user.Put(s.drawItemPath()+"/position", object{"afterItemId": drawRecent(s.random, s.itemIDs)})
	}},
	{name: "copy item", weight: 2, send: func(s step) *apptest.Response {
		return s.user.Post(s.drawItemPath()+"/copies", object{"listId": s.ownListIDs[s.userIndex]})
	}},
	{name: "start list from what is left", weight: 1, send: func(s step) *apptest.Response {
		return s.user.Post("/lists", apptest.BuildListCreation(object{"sourceListId": s.list.ID}))
	}},
	{name: "edit list", weight: 2, send: func(s step) *apptest.Response {
		return s.user.Patch(s.listPath, object{"message": s.drawText(), "eventDate": drawRecent(s.random, []any{nil, eventDate, "2030-06-01"})})
	}},
	{name: "reset link", weight: 1, send: func(s step) *apptest.Response {
		response := s.user.Post(s.listPath+"/share-token", nil)
		s.shareToken = *apptest.Decode[api.ListDetail](response, http.StatusOK).ShareToken
		return response
	}},
	{name: "create invite", weight: 2, send: func(s step) *apptest.Response {
		response := s.user.Post(s.listPath+"/invites", nil)
		s.inviteTokens = append(s.inviteTokens, apptest.Decode[api.Invite](response, http.StatusCreated).Token)
		return response
	}},
	{name: "revoke invite", weight: 1, send: func(s step) *apptest.Response {
		return s.user.Delete("/invites/" + drawRecent(s.random, s.inviteTokens))
	}},
	{name: "remove member", weight: 4, send: func(s step) *apptest.Response {
		return s.user.Delete(s.getMemberPath(drawRecent(s.random, s.users)))
	}},
}
