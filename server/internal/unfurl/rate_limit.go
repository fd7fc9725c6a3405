package unfurl

import (
	"fmt"
	"maps"
	"sync"
	"time"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

// MaxRequestsPerMinute limits one user's link detections and uploads together, on each instance.
const MaxRequestsPerMinute = 60

// rateLimiter counts each user's requests in a window that starts with their first request.
type rateLimiter struct {
	mutex           sync.Mutex
	windowsByUserID map[string]requestWindow
	nextCleanup     time.Time
}

type requestWindow struct {
	end          time.Time
	requestCount int
}

// countRequest returns a rate_limited error if userID has used up the current window.
func (l *rateLimiter) countRequest(userID string, now time.Time) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if now.After(l.nextCleanup) {
		maps.DeleteFunc(l.windowsByUserID, func(_ string, window requestWindow) bool { return !now.Before(window.end) })
		l.nextCleanup = now.Add(time.Minute)
	}
	window := l.windowsByUserID[userID]
	if !now.Before(window.end) {
		window = requestWindow{end: now.Add(time.Minute)}
	}
	if window.requestCount == MaxRequestsPerMinute {
		return &apierror.Error{
			Code:       api.ErrorCodeRateLimited,
			Message:    fmt.Sprintf("You can add at most %d links and pictures a minute.", MaxRequestsPerMinute),
			RetryAfter: window.end.Sub(now),
		}
	}
	window.requestCount++
	l.windowsByUserID[userID] = window
	return nil
}
