package live

import (
	"sync"
	"time"

	"wishbow/server/api"
)

// listEvent is the unit of throttling. Each type has its own interval, so reservations never
// delay or absorb the list_changed events that hosts receive.
type listEvent struct {
	eventType api.LiveEventType
	listID    string
}

// throttle delivers an event at once, and coalesces its repetitions during the following interval
// into one delivery at the end of that interval.
type throttle struct {
	// deliver sends the event and returns the length of the interval.
	deliver func(listEvent) time.Duration

	mutex sync.Mutex
	// isRepeated has an entry for each event whose interval is running.
	isRepeated map[listEvent]bool
}

func newThrottle(deliver func(listEvent) time.Duration) *throttle {
	return &throttle{deliver: deliver, isRepeated: make(map[listEvent]bool)}
}

func (t *throttle) trigger(event listEvent) {
	t.mutex.Lock()
	_, isIntervalRunning := t.isRepeated[event]
	t.isRepeated[event] = isIntervalRunning
	t.mutex.Unlock()

	if !isIntervalRunning {
		t.startInterval(event)
	}
}

func (t *throttle) startInterval(event listEvent) {
	interval := t.deliver(event)
	if interval == 0 {
		t.endInterval(event)
		return
	}
	time.AfterFunc(interval, func() { t.endInterval(event) })
}

func (t *throttle) endInterval(event listEvent) {
	t.mutex.Lock()
	isRepeated := t.isRepeated[event]
	if isRepeated {
		t.isRepeated[event] = false
	} else {
		delete(t.isRepeated, event)
	}
	t.mutex.Unlock()

	if isRepeated {
		t.startInterval(event)
	}
}
