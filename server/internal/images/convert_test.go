package images

import (
	"context"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestConvertImage_TimesOutWithoutRequestDeadline(t *testing.T) {
	file, err := os.Open("testdata/transparent.webp")
	require.NoError(t, err)
	defer file.Close()

	synctest.Test(t, func(t *testing.T) {
		store, err := NewStore(nil, time.Now, Config{Directory: t.TempDir()})
		require.NoError(t, err)
		require.True(t, store.decodedPixels.TryAcquire(MaxPixelCount))

		_, err = store.convertImage(t.Context(), file)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
