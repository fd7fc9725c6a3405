package images_test

import (
	"image/color"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/images"
)

// fixture is a host with an empty list and one uploaded image.
type fixture struct {
	server   *apptest.Server
	store    *images.Store
	host     *apptest.Client
	listID   string
	imageURL string
}

func newFixture(t *testing.T) fixture {
	server := apptest.NewServer(t)
	host := server.SignIn("Anna")
	list := host.CreateList(nil)
	imageURL := host.UploadImage(apptest.EncodePNG(t, 8, 8, color.Black)).ImageURL
	return fixture{server, server.Services.Images, host, list.ID, imageURL}
}

func (f fixture) postItem(imageURL string) *apptest.Response {
	return f.host.Post("/lists/"+f.listID+"/items", apptest.Object{"title": "Kettle", "imageUrl": imageURL})
}

// addItem attaches the image to a new item and returns the item's path.
func (f fixture) addItem() string {
	return "/items/" + apptest.Decode[api.Item](f.postItem(f.imageURL), http.StatusCreated).ID
}

func TestLockForAttach_RejectsImageOfOtherServer(t *testing.T) {
	f := newFixture(t)

	response := f.postItem(strings.Replace(f.imageURL, apptest.PublicURL, "https://shop.example", 1))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeImageNotFound)
}

func TestLockForAttach_RejectsUnknownImage(t *testing.T) {
	f := newFixture(t)

	response := f.postItem(f.store.URL(strings.Repeat("A", 26)))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeImageNotFound)
}

func TestDeleteUnreferenced_DeletesFilesWithLastItem(t *testing.T) {
	f := newFixture(t)

	f.host.Delete(f.addItem()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.server.CountImageFiles())
}

func TestDeleteUnreferenced_KeepsImageOfAnotherItem(t *testing.T) {
	f := newFixture(t)
	f.addItem()

	f.host.Delete(f.addItem()).RequireStatus(http.StatusNoContent)

	f.server.GetImage(f.imageURL).RequireStatus(http.StatusOK)
}

func TestDeleteUnreferenced_KeepsImageThatIsBeingAttached(t *testing.T) {
	f := newFixture(t)

	err := f.server.DB.Transaction(func(tx *gorm.DB) error {
		name, err := f.store.LockForAttach(tx, f.imageURL)
		require.NoError(t, err)
		return f.store.DeleteUnreferenced(t.Context(), []string{name})
	})

	require.NoError(t, err)
	f.server.GetImage(f.imageURL).RequireStatus(http.StatusOK)
}

func TestDeleteAccount_DeletesUnattachedUploads(t *testing.T) {
	f := newFixture(t)

	f.host.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.server.CountImageFiles())
}

func TestSweep_DeletesImageThatWasNeverAttached(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(images.AttachTimeout)

	f.server.RunJobs()

	assert.Zero(t, f.server.CountImageFiles())
	assert.Zero(t, f.server.CountRows("images"))
}

func TestSweep_KeepsRecentImage(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(images.AttachTimeout - time.Second)

	f.server.RunJobs()

	f.server.GetImage(f.imageURL).RequireStatus(http.StatusOK)
}

func TestSweep_KeepsAttachedImage(t *testing.T) {
	f := newFixture(t)
	f.addItem()
	f.server.Clock.Advance(images.AttachTimeout)

	f.server.RunJobs()

	f.server.GetImage(f.imageURL).RequireStatus(http.StatusOK)
}
