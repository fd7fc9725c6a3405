package app_test

import (
	"image/color"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth"
)

// requestFixture holds real rows, so that generated requests get past the access checks.
type requestFixture struct {
	owner, guest, nonMember *apptest.Client
	// validValues maps a parameter or field name to a value that the server accepts.
	validValues map[string]any
	// idsByPathPrefix maps the start of a path to the id that its {id} parameter takes.
	idsByPathPrefix map[string]string
}

func newRequestFixture(t *testing.T, server *apptest.Server, shopURL string) requestFixture {
	t.Helper()
	suffix := uuid.NewString()
	owner, guest, nonMember := server.SignIn("owner"+suffix), server.SignIn("guest"+suffix), server.SignIn("other"+suffix)

	list := owner.CreateList(apptest.Object{"eventDate": "2031-06-01"})
	photo := owner.UploadImage(apptest.EncodePNG(t, 8, 8, color.Black))
	item := owner.CreateItem(list.ID, apptest.Object{"title": "Cups", "quantity": 99})
	otherItem := owner.CreateItem(list.ID, apptest.Object{"title": "Teapot", "imageUrl": photo.ImageURL})
	invite := owner.CreateInvite(list.ID)
	guest.JoinList(list)
	reservation := guest.ReserveItem(item, 1)
	owner.Patch("/items/"+item.ID, apptest.Object{"title": "Mugs"}).RequireStatus(http.StatusOK)
	notices := apptest.Decode[[]api.Notice](guest.Get("/me/notices"), http.StatusOK)
	require.NotEmpty(t, notices)

	email := "new" + suffix + "@example.com"
	challengeID := server.NewClient().RequestCode(email)
	authorizationURL, err := url.Parse(owner.StartOAuth(auth.AppRedirectURI).Header.Get("Location"))
	require.NoError(t, err)

	return requestFixture{
		owner:     owner,
		guest:     guest,
		nonMember: nonMember,
		validValues: map[string]any{
			"afterItemId":    otherItem.ID,
			"challengeId":    challengeID,
			"code":           server.Mailbox.GetLastCode(email),
			"codeChallenge":  oauth2.S256ChallengeFromVerifier(apptest.CodeVerifier),
			"codeVerifier":   apptest.CodeVerifier,
			"currency":       "EUR",
			"email":          email,
			"eventDate":      "2031-07-01",
			"imageUrl":       photo.ImageURL,
			"listId":         list.ID,
			"priceAmount":    "12.50",
			"provider":       server.Config.OIDCProviders[0].ID,
			"redirectUri":    auth.AppRedirectURI,
			"reservationIds": []any{reservation.ID},
			"shareToken":     *list.ShareToken,
			"sourceListId":   list.ID,
			"sourceUrl":      shopURL + "/teapot",
			"state":          authorizationURL.Query().Get("state"),
			"timeZone":       "Europe/Berlin",
			"token":          invite.Token,
			"url":            shopURL + "/teapot",
			"userId":         guest.User.ID,
		},
		idsByPathPrefix: map[string]string{
			"/lists/": list.ID, "/items/": item.ID, "/reservations/": reservation.ID, "/me/notices/": notices[0].ID,
		},
	}
}

func (f requestFixture) findPathID(path string) string {
	for prefix, id := range f.idsByPathPrefix {
		if strings.HasPrefix(path, prefix) {
			return id
		}
	}
	return ""
}
