package live

import "time"

// Limits holds the timing of a Hub.
type Limits struct {
	// After an event, the next one of the same type and list waits for MinEventInterval or for
	// EventIntervalPerSocket times the number of sockets that received it, whichever is longer.
	// The second term bounds the rate of refetches, however many guests are connected.
	MinEventInterval       time.Duration
	EventIntervalPerSocket time.Duration

	PingInterval time.Duration
	// PongTimeout is the longest time between two pongs. It must exceed PingInterval.
	PongTimeout  time.Duration
	WriteTimeout time.Duration
	// AcknowledgeTimeout is how long SendReminder waits for the device.
	AcknowledgeTimeout time.Duration
}

// DefaultLimits returns the production values.
func DefaultLimits() Limits {
	return Limits{
		MinEventInterval:       250 * time.Millisecond,
		EventIntervalPerSocket: 2 * time.Millisecond,
		PingInterval:           25 * time.Second,
		PongTimeout:            60 * time.Second,
		WriteTimeout:           10 * time.Second,
		AcknowledgeTimeout:     3 * time.Second,
	}
}

func (l Limits) computeEventInterval(socketCount int) time.Duration {
	return max(l.MinEventInterval, time.Duration(socketCount)*l.EventIntervalPerSocket)
}
