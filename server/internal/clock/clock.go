// Package clock defines the injected source of the current time.
package clock

import "time"

// Func returns the current time. Production passes time.Now.
type Func func() time.Time
