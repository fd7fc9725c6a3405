package images_test

import (
	"bytes"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
