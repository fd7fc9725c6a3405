package wishlist_test

import (
	"maps"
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

// accessRoles names the columns of accessTable.
var accessRoles = [...]string{"owner", "co-host", "guest", "guest after a reset", "non-member", "signed out"}

type statusByRole = [len(accessRoles)]int

// accessScenario is a revealed list with one of everything, and a caller in one of accessRoles.
type accessScenario struct {
	*fixture
	caller *apptest.Client
	// The reservation and the notice are those of fixture.guest.
	reservationID, noticeID string
	invitePath              string
	// ownListID is another list of the caller.
	ownListID    string
	secondCohost *apptest.Client
}

type accessRow struct {
	expected statusByRole
	send     func(s accessScenario) *apptest.Response
}

func expectSignedIn(status int) statusByRole {
	return statusByRole{status, status, status, status, status, 401}
}
func expectPublic(status int) statusByRole {
	return statusByRole{status, status, status, status, status, status}
}
func expectMembers(status int) statusByRole {
	return statusByRole{status, status, status, 404, 404, 401}
}
func expectHosts(status int) statusByRole  { return statusByRole{status, status, 403, 404, 404, 401} }
func expectHolder(status int) statusByRole { return statusByRole{404, 404, status, 404, 404, 401} }

// sendTo returns a request whose path needs no id other than {list} and {item}.
func sendTo(method, path string, body any) func(accessScenario) *apptest.Response {
	return func(s accessScenario) *apptest.Response {
		return s.caller.Send(method, strings.NewReplacer("{list}", s.listPath, "{item}", s.itemPath).Replace(path), body)
	}
}

// accessTable has a row for each operation id. Where a valid request needs more than a role, such as
// a sign-in code, the row sends an invalid one: any status but 401 shows that it passed authentication.
var accessTable = map[string]accessRow{
	"RequestSignInCode":     {expectPublic(400), sendTo("POST", "/auth/code", object{"email": "invalid"})},
	"VerifySignInCode":      {expectPublic(400), sendTo("POST", "/auth/verify", object{"challengeId": uuid.NewString(), "code": "000000"})},
	"GetAuthProviders":      {expectPublic(200), sendTo("GET", "/auth/providers", nil)},
	"StartOAuth":            {expectPublic(400), sendTo("GET", "/auth/oauth/unknown/start", nil)},
	"CompleteOAuth":         {expectPublic(400), sendTo("GET", "/auth/oauth/unknown/callback", nil)},
	"CompleteOAuthFormPost": {expectPublic(400), sendTo("POST", "/auth/oauth/unknown/callback", nil)},
	"ExchangeOAuthCode":     {expectPublic(400), sendTo("POST", "/auth/oauth/exchange", object{})},

	"DeleteSession":     {expectSignedIn(204), sendTo("DELETE", "/auth/session", nil)},
	"GetMe":             {expectSignedIn(200), sendTo("GET", "/me", nil)},
	"UpdateMe":          {expectSignedIn(200), sendTo("PATCH", "/me", object{"displayName": "Kim"})},
	"DeleteMe":          {expectSignedIn(204), sendTo("DELETE", "/me", nil)},
	"SetPushToken":      {expectSignedIn(204), sendTo("PUT", "/me/push-token", object{"pushToken": nil})},
	"GetReminders":      {expectSignedIn(200), sendTo("GET", "/me/reminders", nil)},
	"GetMyReservations": {expectSignedIn(200), sendTo("GET", "/me/reservations", nil)},
	"GetNotices":        {expectSignedIn(200), sendTo("GET", "/me/notices", nil)},
	"ExportMe":          {expectSignedIn(200), sendTo("GET", "/me/export", nil)},
	"UnfurlLink":        {expectSignedIn(400), sendTo("POST", "/unfurl", object{"url": "not a link"})},
	"UploadImage":       {expectSignedIn(400), sendTo("POST", "/images", nil)},
	"OpenLiveSocket":    {expectSignedIn(400), sendTo("GET", "/live", nil)},
	"GetLists":          {expectSignedIn(200), sendTo("GET", "/lists", nil)},

	"GetList":           {expectMembers(200), sendTo("GET", "{list}", nil)},
	"CreateItem":        {expectMembers(201), sendTo("POST", "{list}/items", object{"title": "Candle"})},
	"UpdateList":        {expectHosts(200), sendTo("PATCH", "{list}", object{"name": "Party"})},
	"RevealList":        {expectHosts(200), sendTo("POST", "{list}/reveal", nil)},
	"ResetShareToken":   {expectHosts(200), sendTo("POST", "{list}/share-token", nil)},
	"GetHosts":          {expectHosts(200), sendTo("GET", "{list}/members", nil)},
	"GetInvites":        {expectHosts(200), sendTo("GET", "{list}/invites", nil)},
	"CreateInvite":      {expectHosts(201), sendTo("POST", "{list}/invites", nil)},
	"UpdateItem":        {expectHosts(200), sendTo("PATCH", "{item}", object{"title": "Kettle"})},
	"DeleteItem":        {expectHosts(204), sendTo("DELETE", "{item}", nil)},
	"MoveItem":          {expectHosts(204), sendTo("PUT", "{item}/position", object{})},
	"DeleteList":        {statusByRole{204, 403, 403, 404, 404, 401}, sendTo("DELETE", "{list}", nil)},
	"CreateReservation": {statusByRole{403, 403, 201, 404, 404, 401}, sendTo("POST", "{item}/reservations", object{"qty": 1})},

	"CreateList": {expectHosts(201), func(s accessScenario) *apptest.Response {
		return s.caller.Post("/lists", apptest.BuildListCreation(object{"sourceListId": s.list.ID}))
	}},
	"JoinList": {expectSignedIn(200), func(s accessScenario) *apptest.Response {
		return s.caller.Get("/join/" + *s.list.ShareToken)
	}},
	"SetThanked": {expectHosts(204), func(s accessScenario) *apptest.Response {
		return s.caller.Put(s.listPath+"/thanks", object{"reservationIds": []string{s.reservationID}, "isThanked": true})
	}},
	"RemoveMember": {expectHosts(204), func(s accessScenario) *apptest.Response {
		return s.caller.Delete(s.getMemberPath(s.secondCohost))
	}},
	"GetInvitePreview": {expectSignedIn(200), func(s accessScenario) *apptest.Response { return s.caller.Get(s.invitePath) }},
	"AcceptInvite":     {expectSignedIn(200), func(s accessScenario) *apptest.Response { return s.caller.Post(s.invitePath+"/accept", nil) }},
	"RevokeInvite":     {expectHosts(204), func(s accessScenario) *apptest.Response { return s.caller.Delete(s.invitePath) }},
	"CopyItem": {expectMembers(201), func(s accessScenario) *apptest.Response {
		return s.caller.Post(s.itemPath+"/copies", object{"listId": s.ownListID})
	}},
	"UpdateReservation": {expectHolder(200), func(s accessScenario) *apptest.Response {
		return s.caller.Patch("/reservations/"+s.reservationID, object{"isBought": true})
	}},
	"DeleteReservation": {expectHolder(204), func(s accessScenario) *apptest.Response {
		return s.caller.Delete("/reservations/" + s.reservationID)
	}},
	"DismissNotice": {expectHolder(204), func(s accessScenario) *apptest.Response { return s.caller.Delete("/me/notices/" + s.noticeID) }},
}

func newAccessScenario(t testing.TB, server *apptest.Server, role string) accessScenario {
	s := accessScenario{fixture: newFixtureOn(t, server, generateNameSuffix())}
	s.reservationID = s.guest.ReserveItem(s.item, 1).ID
	s.updateItem(object{"quantity": 2, "note": "Blue"})
	s.noticeID = getNotices(s.guest)[0].ID
	s.secondCohost = s.addCohost("Carl" + generateNameSuffix())
	s.invitePath = "/invites/" + s.createInvite().Token
	s.revealList()

	switch role {
	case "owner":
		s.caller = s.owner
	case "co-host":
		s.caller = s.addCohost("Carla" + generateNameSuffix())
	case "guest":
		s.caller = s.guest
	case "guest after a reset":
		s.resetShareToken()
		s.caller, s.list = s.guest, s.getList(s.owner)
	case "non-member":
		s.caller = s.SignIn("Nora" + generateNameSuffix())
	case "signed out":
		s.caller, s.ownListID = s.NewClient(), uuid.NewString()
		return s
	}
	s.ownListID = s.caller.CreateList(nil).ID
	return s
}

func getOperationIDs(t testing.TB) []string {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}
	slices.Sort(operationIDs)
	return operationIDs
}

func TestAccessTable_HasRowForEachOperation(t *testing.T) {
	assert.Equal(t, getOperationIDs(t), slices.Sorted(maps.Keys(accessTable)))
}

func TestAccessTable_MatchesServer(t *testing.T) {
	for roleIndex, role := range accessRoles {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t)
			scenario := newAccessScenario(t, server, role)

			for _, operationID := range getOperationIDs(t) {
				row := accessTable[operationID]
				response := row.send(scenario)

				assert.Equal(t, row.expected[roleIndex], response.Status, "%s answered %s", operationID, response.Body)
				mayHaveWritten := response.Status < http.StatusBadRequest && !strings.HasPrefix(operationID, "Get")
				if mayHaveWritten {
					scenario = newAccessScenario(t, server, role)
				}
			}
		})
	}
}
