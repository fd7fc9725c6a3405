package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth/oidctest"
)

// runForEachProvider runs test once with a standard provider and once with Apple's variant.
func runForEachProvider(t *testing.T, test func(t *testing.T, server *apptest.Server)) {
	t.Helper()
	for name, startProvider := range map[string]func(testing.TB) *oidctest.Provider{
		"standard": apptest.StartStandardProvider,
		"apple":    apptest.StartAppleProvider,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, newServerWithProvider(t, startProvider(t)))
		})
	}
}

func TestOAuth_CreatesAccountFromProfile(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		session := signInWithProvider(t, server, newAccountForm("Anna@Example.com"))

		assert.True(t, session.IsNewUser)
		assert.Equal(t, "Anna Berg", session.User.DisplayName)
		assert.Equal(t, new(annaEmail), session.User.Email)
	})
}

func TestOAuth_IssuesWorkingSession(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartStandardProvider(t))
	client := server.NewClient()

	client.Token = signInWithProvider(t, server, newAccountForm(annaEmail)).Token

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestOAuth_FindsAccountBySubjectAfterAddressChanged(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		first := signInWithProvider(t, server, newAccountForm(annaEmail))

		second := signInWithProvider(t, server, newAccountForm("new@example.com"))

		assert.False(t, second.IsNewUser)
		assert.Equal(t, first.User, second.User)
	})
}

func TestOAuth_JoinsAccountThroughVerifiedAddress(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		anna := server.SignIn("Anna")

		session := signInWithProvider(t, server, newAccountForm(annaEmail))

		assert.Equal(t, anna.User, session.User)
	})
}

func TestOAuth_NeitherMatchesNorStoresUnverifiedAddress(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		anna := server.SignIn("Anna")
		form := newAccountForm(annaEmail)
		form.Del("is_verified")

		session := signInWithProvider(t, server, form)

		assert.NotEqual(t, anna.User.ID, session.User.ID)
		assert.Nil(t, session.User.Email)
	})
}

func TestOAuth_SeparatesEqualSubjectsOfTwoProviders(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartStandardProvider(t))
	appleServer := server.StartInstance(apptest.WithProviders(apptest.StartAppleProvider(t).Settings))

	first := signInWithProvider(t, server, newAccountForm(annaEmail))
	second := signInWithProvider(t, appleServer, newAccountForm("ben@example.com"))

	assert.NotEqual(t, first.User.ID, second.User.ID)
}

func TestOAuth_CreatesOneAccountForConcurrentFirstSignIns(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	form := newAccountForm(annaEmail)
	form.Del("is_verified")
	codes := []string{obtainGrantCode(t, client, form), obtainGrantCode(t, client, form), obtainGrantCode(t, client, form)}

	statuses := apptest.CountConcurrentStatuses(len(codes), func(index int) *apptest.Response { return exchangeCode(client, codes[index], apptest.CodeVerifier) })

	assert.Equal(t, map[int]int{http.StatusOK: len(codes)}, statuses)
	assert.Equal(t, 1, client.Server.CountRows("users"))
}

func TestOAuth_SelectsDisplayName(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartAppleProvider(t))

	for _, testCase := range []struct{ email, name, expectedName string }{
		{"jan.koch@example.com", "", "Jan Koch"},
		{"x7k2p9@privaterelay.appleid.com", "", "Guest"},
		{"zoe@example.com", "Zoë\x00\n  🎁", "Zoë 🎁"},
	} {
		form := newAccountForm(testCase.email)
		form.Set("subject", testCase.email)
		form.Set("name", testCase.name)
		assert.Equal(t, testCase.expectedName, signInWithProvider(t, server, form).User.DisplayName)
	}
}
