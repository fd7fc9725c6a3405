package main

import (
	"sync/atomic"
	"time"
)

// offsetClock runs at the speed of the system clock, shifted by an offset.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}
