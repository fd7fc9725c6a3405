package live

import (
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
)

const testInterval = time.Second

var reservationEvent = listEvent{eventType: api.LiveEventTypeReservationsChanged, listID: "list"}

func newCountingThrottle() (*throttle, *atomic.Int32) {
	var deliveryCount atomic.Int32
	return newThrottle(func(listEvent) time.Duration {
		deliveryCount.Add(1)
		return testInterval
	}), &deliveryCount
}

// advanceTime moves the fake clock of a synctest bubble and runs the timers that are due.
func advanceTime(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestThrottle_DeliversSingleEventAtOnceAndOnlyOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle, deliveryCount := newCountingThrottle()

		throttle.trigger(reservationEvent)

		assert.EqualValues(t, 1, deliveryCount.Load())
		advanceTime(10 * testInterval)
		assert.EqualValues(t, 1, deliveryCount.Load())
	})
}

func TestThrottle_CoalescesBurstIntoOneDeliveryAtIntervalEnd(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle, deliveryCount := newCountingThrottle()

		for range 100 {
			throttle.trigger(reservationEvent)
		}

		advanceTime(testInterval - time.Millisecond)
		assert.EqualValues(t, 1, deliveryCount.Load())
		advanceTime(10 * testInterval)
		assert.EqualValues(t, 2, deliveryCount.Load())
	})
}

func TestThrottle_DeliversAtOnceAfterIdleInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle, deliveryCount := newCountingThrottle()
		throttle.trigger(reservationEvent)
		advanceTime(testInterval)

		throttle.trigger(reservationEvent)

		assert.EqualValues(t, 2, deliveryCount.Load())
	})
}

func TestThrottle_DoesNotDelayListChangeAfterReservation(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle, deliveryCount := newCountingThrottle()
		throttle.trigger(reservationEvent)

		throttle.trigger(listEvent{eventType: api.LiveEventTypeListChanged, listID: reservationEvent.listID})

		assert.EqualValues(t, 2, deliveryCount.Load())
	})
}

func TestComputeEventInterval_GrowsWithSocketCount(t *testing.T) {
	assert.Equal(t, 250*time.Millisecond, DefaultLimits().computeEventInterval(10))
	assert.Equal(t, 2*time.Second, DefaultLimits().computeEventInterval(1000))
}
