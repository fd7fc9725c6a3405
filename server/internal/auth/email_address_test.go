package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/internal/auth"
)

func TestNormalizeEmail_ReturnsCanonicalAddress(t *testing.T) {
	for address, expected := range map[string]string{
		"Anna@Example.COM":             "anna@example.com",
		"o'brien+gifts@mail.example":   "o'brien+gifts@mail.example",
		"anna@müller.example":          "anna@xn--mller-kva.example",
		"anna@xn--mller-kva.example":   "anna@xn--mller-kva.example",
		"first.last@a.b-c.example.org": "first.last@a.b-c.example.org",
	} {
		email, err := auth.NormalizeEmail(address)
		assert.NoError(t, err, address)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmail_RejectsInvalidAddress(t *testing.T) {
	for _, address := range []string{
		"", "anna", "anna@", "@example.com", "anna@example", "anna@@example.com", "anna@example,com",
		"anna b@example.com", "anna..b@example.com", "anna@example.com.", "anna@127.0.0.1",
		"anna@example.com, ben@example.com", "Anna <anna@example.com>", "anna@example.com\r\nBcc: ben@example.com",
		// The Kelvin sign lower-cases to the letter k.
		"\u212aate@example.com",
	} {
		_, err := auth.NormalizeEmail(address)
		assert.Error(t, err, address)
	}
}
