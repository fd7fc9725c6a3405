package wishlist

import (
	"regexp"

	gonanoid "github.com/matoous/go-nanoid/v2"
)

// tokenPattern matches the output of generateToken. Tokens arrive in paths, which can hold bytes
// that PostgreSQL refuses as text.
var tokenPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{21}$`)

// generateToken returns a share or invite token with 126 random bits.
func generateToken() string {
	return gonanoid.Must()
}
