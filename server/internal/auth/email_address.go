package auth

import (
	"regexp"
	"strings"

	"golang.org/x/net/idna"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

const maxEmailLength = 254

var (
	errInvalidEmail = apierror.New(api.ErrorCodeInvalidEmail, "That doesn't look like an e-mail address.")

	// The dot-atom form of RFC 5322. It is ASCII only, so that lower-casing cannot merge two mailboxes.
	localPartPattern = regexp.MustCompile("^[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*$")
	domainPattern    = regexp.MustCompile(`^([a-z0-9-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$`)
)

// NormalizeEmail returns address trimmed and in lower case, with its domain in ASCII.
func NormalizeEmail(address string) (string, error) {
	localPart, domain, _ := strings.Cut(strings.TrimSpace(address), "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	email := strings.ToLower(localPart) + "@" + asciiDomain
	if err != nil || !localPartPattern.MatchString(localPart) || !domainPattern.MatchString(asciiDomain) ||
		len(email) > maxEmailLength {
		return "", errInvalidEmail
	}
	return email, nil
}
