package apptest

import (
	"net/http"
	"strings"

	"wishbow/server/api"
)

// SignIn signs in name@example.com on a new device. The display name of a new account is name,
// capitalized and without digits. The same name gives another session of the same account.
func (s *Server) SignIn(name string) *Client {
	s.t.Helper()
	client := s.NewClient()
	client.SignInWithEmail(strings.ToLower(strings.ReplaceAll(name, " ", ".")) + "@example.com")
	return client
}

// SignInWithEmail signs the client in with the code that is sent to email.
func (c *Client) SignInWithEmail(email string) api.Session {
	c.Server.t.Helper()
	challengeID := c.RequestCode(email)
	session := Decode[api.Session](c.VerifyCode(challengeID, c.Server.Mailbox.GetLastCode(email)), http.StatusOK)
	c.Token, c.User = session.Token, session.User
	return session
}

// RequestCode requests a sign-in code for email and returns the challenge id.
func (c *Client) RequestCode(email string) string {
	c.Server.t.Helper()
	return Decode[api.SignInChallenge](c.Post("/auth/code", Object{"email": email}), http.StatusOK).ChallengeID
}

// VerifyCode submits code for a challenge.
func (c *Client) VerifyCode(challengeID, code string) *Response {
	return c.Post("/auth/verify", Object{"challengeId": challengeID, "code": code})
}
