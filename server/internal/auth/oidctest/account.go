package oidctest

import (
	"cmp"
	"encoding/json"
	"net/url"
	"strconv"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
)

// account is the mockoidc.User that the sign-in form describes.
type account struct {
	subject    string
	email      string
	name       string
	isVerified bool
	isApple    bool
}

type idTokenClaims struct {
	*mockoidc.IDTokenClaims
	Name          string `json:"name,omitempty"`
	Email         string `json:"email"`
	EmailVerified any    `json:"email_verified"`
}

func newAccount(form url.Values, isApple bool) account {
	return account{
		subject:    cmp.Or(form.Get("subject"), form.Get("email")),
		email:      form.Get("email"),
		name:       form.Get("name"),
		isVerified: form.Get("is_verified") == "true",
		isApple:    isApple,
	}
}

func (a account) ID() string {
	return a.subject
}

func (a account) Userinfo([]string) ([]byte, error) {
	return json.Marshal(map[string]string{"sub": a.subject})
}

func (a account) Claims(_ []string, base *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	if a.isApple {
		return idTokenClaims{IDTokenClaims: base, Email: a.email, EmailVerified: strconv.FormatBool(a.isVerified)}, nil
	}
	return idTokenClaims{IDTokenClaims: base, Name: a.name, Email: a.email, EmailVerified: a.isVerified}, nil
}
