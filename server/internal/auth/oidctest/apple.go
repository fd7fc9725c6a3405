package oidctest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"

	"wishbow/server/internal/config"
)

var formPostPage = template.Must(template.New("form_post").Parse(`<!doctype html>
<body onload="document.forms[0].submit()"><form method="post" action="{{.RedirectURI}}">
{{range $name, $values := .Parameters}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}">{{end}}
</form>`))

// StartApple starts a provider that behaves like Sign in with Apple: it requires form_post and an
// ES256 client secret, sends the name once and outside the ID token, and sends email_verified as a string.
func StartApple(id, name string) (*Provider, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	if err != nil {
		return nil, err
	}
	provider := &Provider{
		Settings: config.OIDCProvider{
			ID:                 id,
			Name:               name,
			AppleTeamID:        "TEAM123456",
			AppleKeyID:         "KEY1234567",
			ApplePrivateKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		},
		appleKey:      &key.PublicKey,
		knownSubjects: map[string]bool{},
	}
	return provider, provider.listen()
}

// translateAppleRequest checks Apple's requirements and rewrites r.Form to what mockoidc expects.
func (p *Provider) translateAppleRequest(r *http.Request) error {
	switch r.URL.Path {
	case mockoidc.AuthorizationEndpoint:
		if r.Form.Get("response_mode") != "form_post" || r.Form.Get("scope") != "openid email name" {
			return errors.New(`expected response_mode "form_post" and scope "openid email name"`)
		}
		r.Form.Set("scope", "openid email")
	case mockoidc.TokenEndpoint:
		if err := p.verifyAppleClientSecret(r.Form.Get("client_secret")); err != nil {
			return fmt.Errorf("invalid client_secret: %w", err)
		}
		r.Form.Set("client_secret", p.mock.ClientSecret)
	}
	return nil
}

func (p *Provider) verifyAppleClientSecret(clientSecret string) error {
	findKey := func(token *jwt.Token) (any, error) {
		if token.Header["kid"] != p.Settings.AppleKeyID {
			return nil, fmt.Errorf("unknown kid %v", token.Header["kid"])
		}
		return p.appleKey, nil
	}
	_, err := jwt.Parse(clientSecret, findKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}),
		jwt.WithIssuer(p.Settings.AppleTeamID),
		jwt.WithSubject(p.Settings.ClientID),
		jwt.WithAudience(p.Settings.IssuerURL),
		jwt.WithExpirationRequired())
	return err
}

func (p *Provider) writeAppleFormPost(w http.ResponseWriter, redirectURI string, parameters url.Values, account account) error {
	if parameters.Has("error") {
		parameters.Set("error", "user_cancelled_authorize")
	} else if !p.knownSubjects[account.subject] {
		p.knownSubjects[account.subject] = true
		firstName, lastName, _ := strings.Cut(account.name, " ")
		user, err := json.Marshal(map[string]any{
			"name":  map[string]string{"firstName": firstName, "lastName": lastName},
			"email": account.email,
		})
		if err != nil {
			return err
		}
		parameters.Set("user", string(user))
	}
	return formPostPage.Execute(w, map[string]any{"RedirectURI": redirectURI, "Parameters": parameters})
}
