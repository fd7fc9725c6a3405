package app_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"mime/multipart"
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

func encodePNG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, 8, 8))))
	return encoded.Bytes()
}

func encodeMultipart(t *testing.T, fieldName string, content []byte) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	part, err := writer.CreateFormFile(fieldName, "photo.png")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

func newRequestFixture(t *testing.T, server *apptest.Server, shopURL string) requestFixture {
	t.Helper()
	suffix := uuid.NewString()
	owner, guest, nonMember := server.SignIn("owner"+suffix), server.SignIn("guest"+suffix), server.SignIn("other"+suffix)

	list := apptest.Decode[api.ListDetail](
		owner.Post("/lists", apptest.Object{"name": "Wedding", "occasion": "wedding", "eventDate": "2031-06-01"}), http.StatusCreated)
	listPath := "/lists/" + list.ID
	contentType, body := encodeMultipart(t, "file", encodePNG(t))
	photo := apptest.Decode[api.Image](owner.SendRaw(http.MethodPost, "/images", contentType, body), http.StatusCreated)
	item := apptest.Decode[api.Item](owner.Post(listPath+"/items", apptest.Object{"title": "Cups", "quantity": 99}), http.StatusCreated)
	otherItem := apptest.Decode[api.Item](
		owner.Post(listPath+"/items", apptest.Object{"title": "Teapot", "imageUrl": photo.ImageURL}), http.StatusCreated)
	invite := apptest.Decode[api.Invite](owner.Post(listPath+"/invites", nil), http.StatusCreated)

	guest.Get("/join/" + *list.ShareToken).RequireStatus(http.StatusOK)
	reservation := apptest.Decode[api.Reservation](guest.Post("/items/"+item.ID+"/reservations", apptest.Object{"qty": 1}), http.StatusCreated)
	owner.Patch("/items/"+item.ID, apptest.Object{"title": "Mugs"}).RequireStatus(http.StatusOK)
	notices := apptest.Decode[[]api.Notice](guest.Get("/me/notices"), http.StatusOK)
	require.NotEmpty(t, notices)

	email := "new" + suffix + "@example.com"
	challengeID := server.NewClient().RequestCode(email)
	codeVerifier := oauth2.GenerateVerifier()
	providerID := server.Config.OIDCProviders[0].ID
	startQuery := url.Values{"codeChallenge": {oauth2.S256ChallengeFromVerifier(codeVerifier)}, "redirectUri": {auth.AppRedirectURI}}
	authorizationURL, err := url.Parse(
		owner.Get(fmt.Sprintf("/auth/oauth/%s/start?%s", providerID, startQuery.Encode())).Header.Get("Location"))
	require.NoError(t, err)

	return requestFixture{
		owner:     owner,
		guest:     guest,
		nonMember: nonMember,
		validValues: map[string]any{
			"afterItemId":    otherItem.ID,
			"challengeId":    challengeID,
			"code":           server.Mailbox.GetLastCode(email),
			"codeChallenge":  startQuery.Get("codeChallenge"),
			"codeVerifier":   codeVerifier,
			"currency":       "EUR",
			"email":          email,
			"eventDate":      "2031-07-01",
			"imageUrl":       photo.ImageURL,
			"listId":         list.ID,
			"priceAmount":    "12.50",
			"provider":       providerID,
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
