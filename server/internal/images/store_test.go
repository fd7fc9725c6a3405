package images_test

import (
	"bytes"
	"image/color"
	"net/http"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/images"
)

// The test reads the allocations of the whole process, so it must not be parallel.
func TestSave_DoesNotBufferSourceInMemory(t *testing.T) {
	store, err := images.NewStore(nil, time.Now, images.Config{Directory: t.TempDir()})
	require.NoError(t, err)
	source := bytes.NewReader(make([]byte, images.MaxBytes))
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err = store.Save(t.Context(), "uploader", source)
	runtime.ReadMemStats(&after)

	require.ErrorIs(t, err, images.ErrUnsupported)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(images.MaxBytes/10))
}

func TestSave_ReportsAccountDeletedDuringUploadAsUnauthorized(t *testing.T) {
	server := apptest.NewServer(t)
	anna := server.SignIn("Anna")
	anna.Delete("/me").RequireStatus(http.StatusNoContent)

	_, err := server.Services.Images.Save(t.Context(), anna.User.ID, bytes.NewReader(apptest.EncodePNG(t, 8, 8, color.Black)))

	var refusal *apierror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, api.ErrorCodeUnauthorized, refusal.Code)
}
