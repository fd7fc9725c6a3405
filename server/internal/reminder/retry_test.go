package reminder

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestComputeRetryTime_DoublesDelayUpToOneHour(t *testing.T) {
	now := time.Date(2027, time.March, 6, 9, 0, 0, 0, time.UTC)
	expectedDelays := map[int]time.Duration{1: time.Minute, 2: 2 * time.Minute, 6: 32 * time.Minute, 7: time.Hour, 500: time.Hour}

	for attemptCount, expectedDelay := range expectedDelays {
		assert.Equal(t, expectedDelay, computeRetryTime(now, attemptCount, now.AddDate(0, 0, 7)).Sub(now), "attempt %d", attemptCount)
	}
}

func TestComputeRetryTime_EndsAtExpiry(t *testing.T) {
	now := time.Date(2027, time.March, 6, 9, 0, 0, 0, time.UTC)
	expiresAt := now.Add(10 * time.Minute)

	assert.Equal(t, expiresAt, computeRetryTime(now, 7, expiresAt))
}
