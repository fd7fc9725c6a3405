// Package oidctest runs OpenID Connect providers on the loopback interface, for development and
// tests. It adds a sign-in page and Apple's deviations to mockoidc.
package oidctest

import (
	"crypto/ecdsa"
	"fmt"
	"html/template"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"

	"github.com/oauth2-proxy/mockoidc"

	"wishbow/server/internal/config"
)

var signInPage = template.Must(template.New("sign_in").Parse(`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}}</title>
<form method="post" style="display: grid; gap: 16px; max-width: 320px; margin: 48px auto; font: 16px system-ui">
  <h1>{{.}}</h1>
  <label>E-mail <input name="email" value="olivia@example.com"></label>
  <label>Name <input name="name" value="Olivia Berg"></label>
  <label><input type="checkbox" name="is_verified" value="true" checked> The address is verified</label>
  <button>Continue</button>
  <button name="cancel" value="true">Cancel</button>
</form>`))

// Provider is a running provider. Its authorization endpoint shows a form with the fields email,
// name, is_verified and cancel. A test can also post subject, which defaults to the address.
type Provider struct {
	// Settings configures the server as this provider's client.
	Settings config.OIDCProvider

	// mutex serializes requests, because mockoidc's stores are not safe for concurrent use.
	mutex sync.Mutex
	mock  *mockoidc.MockOIDC

	appleKey      *ecdsa.PublicKey
	knownSubjects map[string]bool
}

// Start starts a standard provider.
func Start(id, name string) (*Provider, error) {
	provider := &Provider{Settings: config.OIDCProvider{ID: id, Name: name}}
	if err := provider.listen(); err != nil {
		return nil, err
	}
	provider.Settings.ClientSecret = provider.mock.ClientSecret
	return provider, nil
}

// Close stops the provider.
func (p *Provider) Close() error {
	return p.mock.Server.Close()
}

func (p *Provider) listen() (err error) {
	if p.mock, err = mockoidc.NewServer(nil); err != nil {
		return fmt.Errorf("create mockoidc server: %w", err)
	}
	if err := p.mock.AddMiddleware(p.interceptRequests); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	if err := p.mock.Start(listener, nil); err != nil {
		return err
	}
	p.Settings.IssuerURL, p.Settings.ClientID = p.mock.Issuer(), p.mock.ClientID
	return nil
}

func (p *Provider) interceptRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		if err := p.serveRequest(w, r, next); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
		}
	})
}

func (p *Provider) serveRequest(w http.ResponseWriter, r *http.Request, next http.Handler) error {
	if err := r.ParseForm(); err != nil {
		return err
	}
	if p.Settings.IsApple() {
		if err := p.translateAppleRequest(r); err != nil {
			return err
		}
	}
	switch {
	case r.URL.Path != mockoidc.AuthorizationEndpoint:
		next.ServeHTTP(w, r)
		return nil
	case r.Method == http.MethodGet:
		return signInPage.Execute(w, p.Settings.Name)
	default:
		return p.submitSignInForm(w, r, next)
	}
}

func (p *Provider) submitSignInForm(w http.ResponseWriter, r *http.Request, authorize http.Handler) error {
	account := newAccount(r.Form, p.Settings.IsApple())
	parameters := url.Values{"state": {r.Form.Get("state")}}
	if r.Form.Has("cancel") {
		parameters.Set("error", "access_denied")
	} else {
		p.mock.QueueUser(account)
		recorder := httptest.NewRecorder()
		authorize.ServeHTTP(recorder, r)
		location, err := url.Parse(recorder.Header().Get("Location"))
		if err != nil || recorder.Code != http.StatusFound {
			return fmt.Errorf("mockoidc refused the request: %s", recorder.Body)
		}
		maps.Copy(parameters, location.Query())
	}

	if p.Settings.IsApple() {
		return p.writeAppleFormPost(w, r.Form.Get("redirect_uri"), parameters, account)
	}
	http.Redirect(w, r, r.Form.Get("redirect_uri")+"?"+parameters.Encode(), http.StatusSeeOther)
	return nil
}
