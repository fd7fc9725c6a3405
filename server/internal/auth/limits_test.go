package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

func postCodeRequest(client *apptest.Client, email string) *apptest.Response {
	return client.Post("/auth/code", apptest.Object{"email": email})
}

func newClientAt(server *apptest.Server, forwardedFor string) *apptest.Client {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client
}

func withSignInsPerNetwork(maxCount int) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.SignInLimits.SignInsPerNetwork = maxCount
	}
}

// failFiftyAttempts reaches the daily limit of annaEmail from ten networks.
func failFiftyAttempts(server *apptest.Server) {
	for range 10 {
		stranger := server.NewClient()
		submitIncorrectCodes(stranger, stranger.RequestCode(annaEmail), 5)
	}
}

func TestResendLimit_RefusesWithinSixtySeconds(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	client.RequestCode(annaEmail)
	server.Clock.Advance(45 * time.Second)

	response := postCodeRequest(client, annaEmail)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeRequestedTooSoon)
	assert.Equal(t, "15", response.Header.Get("Retry-After"))
}

func TestResendLimit_HoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	clients := []*apptest.Client{client, client.WithServer(server.StartInstance())}

	statuses := apptest.CountConcurrentStatuses(20, func(index int) *apptest.Response { return postCodeRequest(clients[index%2], annaEmail) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 19}, statuses)
}

func TestHourlyLimit_RefusesSixthCodeFromOneNetworkUntilRetryAfter(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient()
	for range 5 {
		client.RequestCode(annaEmail)
		server.Clock.Advance(time.Minute)
	}

	response := postCodeRequest(client, annaEmail)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyCodes)
	assert.Equal(t, "3300", response.Header.Get("Retry-After"))
	server.Clock.Advance(3300 * time.Second)
	postCodeRequest(client, annaEmail).RequireStatus(http.StatusOK)
}

func TestHourlyLimit_AllowsTwentyCodesForOneAddressAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	instances := []*apptest.Server{server, server.StartInstance()}

	statuses := apptest.CountConcurrentStatuses(30, func(index int) *apptest.Response {
		return postCodeRequest(instances[index%2].NewClient(), annaEmail)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 10}, statuses)
}

func TestAttemptLimit_AllowsFiveAttemptsForOneCodeAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	instances := []*apptest.Server{server, server.StartInstance()}
	challengeID := server.NewClient().RequestCode(annaEmail)

	statuses := apptest.CountConcurrentStatuses(20, func(index int) *apptest.Response {
		return instances[index%2].NewClient().VerifyCode(challengeID, incorrectCode)
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, statuses)
}

func TestDailyLimit_AllowsFiftyFailedAttemptsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	instances := []*apptest.Server{server, server.StartInstance()}
	challengeIDs := make([]string, 15)
	for index := range challengeIDs {
		challengeIDs[index] = server.NewClient().RequestCode(annaEmail)
	}

	statuses := apptest.CountConcurrentStatuses(75, func(index int) *apptest.Response {
		return instances[index%2].NewClient().VerifyCode(challengeIDs[index/5], incorrectCode)
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 50, http.StatusTooManyRequests: 25}, statuses)
}

func TestDailyLimit_SurvivesCleanupForOneDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	failFiftyAttempts(server)

	server.Clock.Advance(23 * time.Hour)
	server.RunJobs()

	postCodeRequest(server.NewClient(), annaEmail).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestDailyLimit_EndsAfterOneDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	failFiftyAttempts(server)

	server.Clock.Advance(24 * time.Hour)

	assert.NotEmpty(t, server.NewClient().SignInWithEmail(annaEmail).Token)
}

func TestNetworkLimit_AdmitsThreeHundredGuestsOfOneVenue(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for index := range 300 {
		newClientAt(server, "192.0.2.1").SignInWithEmail(fmt.Sprintf("guest%d@example.com", index))
	}

	assert.Equal(t, 300, server.CountRows("sessions"))
}

func TestNetworkLimit_HoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withSignInsPerNetwork(10))
	instances := []*apptest.Server{server, server.StartInstance()}

	statuses := apptest.CountConcurrentStatuses(30, func(index int) *apptest.Response {
		return postCodeRequest(newClientAt(instances[index%2], "192.0.2.1"), fmt.Sprintf("guest%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusTooManyRequests: 20}, statuses)
}

func TestNetworkLimit_CountsIPv6PrefixAsOneNetwork(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withSignInsPerNetwork(1))
	newClientAt(server, "2001:db8:ffff:1::1").RequestCode(annaEmail)

	response := postCodeRequest(newClientAt(server, "2001:db8:ffff:1::2"), "ben@example.com")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestNetworkLimit_IgnoresAddressesThatClientPrepends(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withSignInsPerNetwork(1))
	newClientAt(server, "198.51.100.1, 192.0.2.1").RequestCode(annaEmail)

	response := postCodeRequest(newClientAt(server, "198.51.100.2, 192.0.2.1"), "ben@example.com")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestNetworkLimit_IgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	trustNoProxy := func(settings *config.Config, _ *app.Dependencies) { settings.TrustedProxies = nil }
	server := apptest.NewServer(t, withSignInsPerNetwork(1), trustNoProxy)
	newClientAt(server, "192.0.2.1").RequestCode(annaEmail)

	response := postCodeRequest(newClientAt(server, "192.0.2.2"), "ben@example.com")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
