// Package apierror defines the errors that are safe to return to a client.
package apierror

import (
	"time"

	"wishbow/server/api"
)

// Error is a refusal with a code from the contract. Package httpapi maps Code to an HTTP status.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is the value of the Retry-After header, or zero for no header.
	RetryAfter time.Duration
}

// New returns an Error with code and message.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

func (e *Error) Error() string {
	return e.Message
}
