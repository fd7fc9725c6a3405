// Package remindertest provides a reminder.Sender for tests and the dev entry point.
package remindertest

import (
	"context"
	"errors"
	"slices"
	"sync"

	"wishbow/server/internal/reminder"
)

// ErrSimulatedFailure is the result of Send while SetFailing(true) is in effect.
var ErrSimulatedFailure = errors.New("simulated send failure")

// Recorder records the messages that it accepts. It is safe for concurrent use.
type Recorder struct {
	next reminder.Sender

	mutex     sync.Mutex
	isFailing bool
	messages  []reminder.Message
}

// NewRecorder returns a Recorder that passes each recorded message to next, unless next is nil.
func NewRecorder(next reminder.Sender) *Recorder {
	return &Recorder{next: next}
}

// Send records message and returns the result of the next Sender.
func (r *Recorder) Send(ctx context.Context, message reminder.Message) error {
	if err := r.record(message); err != nil || r.next == nil {
		return err
	}
	return r.next.Send(ctx, message)
}

func (r *Recorder) record(message reminder.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isFailing {
		return ErrSimulatedFailure
	}
	r.messages = append(r.messages, message)
	return nil
}

// SetFailing sets whether Send fails without recording.
func (r *Recorder) SetFailing(isFailing bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isFailing = isFailing
}

// GetMessages returns the recorded messages, oldest first.
func (r *Recorder) GetMessages() []reminder.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}
