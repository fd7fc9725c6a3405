package apptest

import (
	"sync"
	"time"
)

// StartTime is the initial time of every Clock: a Monday at noon.
var StartTime = time.Date(2030, time.March, 4, 12, 0, 0, 0, time.UTC)

// Clock is a time source that moves only when a test moves it.
type Clock struct {
	mutex sync.RWMutex
	now   time.Time
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
