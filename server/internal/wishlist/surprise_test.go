package wishlist_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"regexp"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

const (
	historyCount     = 4
	stepsPerHistory  = 100
	historyUserCount = 4
)

// randomValuePattern matches what differs between two replays by chance: ids, image names, tokens
// and e-mail addresses.
var randomValuePattern = regexp.MustCompile(`[0-9a-f-]{36}|[A-Z2-7]{26}|(/[li]/|oken":")[\w-]{21}|\w+@example\.com`)

// replay is one of two runs of a history. Only one of them sends the requests that reserve.
type replay struct {
	*fixture
	hasReservations bool
	// users[0] is the owner. The other slices with this length hold what belongs to each user.
	users      []*apptest.Client
	sockets    []*apptest.Socket
	ownListIDs []string
	// These slices only grow, so histories also use ids and tokens that are no longer valid.
	itemIDs        []string
	reservationIDs []string
	inviteTokens   []string

	shareToken   string
	placeholders map[string]string
}

func newReplay(t *testing.T, server *apptest.Server, hasReservations bool) *replay {
	r := &replay{
		fixture:         newFixtureOn(t, server, generateNameSuffix()),
		hasReservations: hasReservations,
		sockets:         make([]*apptest.Socket, historyUserCount),
		ownListIDs:      make([]string, historyUserCount),
		reservationIDs:  []string{uuid.NewString()},
		placeholders:    map[string]string{},
	}
	r.users = []*apptest.Client{r.owner, r.addCohost("Carla" + generateNameSuffix()), r.guest, r.addGuest("Otto" + generateNameSuffix())}
	r.itemIDs, r.inviteTokens, r.shareToken = []string{r.item.ID}, []string{r.createInvite().Token}, *r.list.ShareToken
	for index := range r.users {
		r.setUpUser(index)
	}
	return r
}

var nameSuffixCount atomic.Int32

// generateNameSuffix returns digits of fixed length, which make an address unique but no display name.
func generateNameSuffix() string {
	return fmt.Sprintf("%06d", nameSuffixCount.Add(1))
}

func (r *replay) setUpUser(index int) {
	// A date of its own keeps the order of a user's lists from depending on their random ids.
	r.ownListIDs[index] = r.users[index].CreateList(object{"eventDate": "2029-01-01"}).ID
	r.sockets[index] = r.users[index].OpenSocket()
}

// getHostFlags reports for each user whether they host the list.
func (r *replay) getHostFlags() []bool {
	hosts := apptest.Decode[[]api.Host](r.owner.Get(r.listPath+"/members"), http.StatusOK)
	return mapSlice(r.users, func(user *apptest.Client) bool {
		return slices.ContainsFunc(hosts, func(host api.Host) bool { return host.UserID == user.User.ID })
	})
}

// replaceRandomValues numbers random values by first appearance, so that equal structure gives equal text.
func (r *replay) replaceRandomValues(text string) string {
	return randomValuePattern.ReplaceAllStringFunc(text, func(value string) string {
		if _, isKnown := r.placeholders[value]; !isKnown {
			r.placeholders[value] = fmt.Sprintf("<%d>", len(r.placeholders))
		}
		return r.placeholders[value]
	})
}

// collectObservations returns all that the hosts received in one step, and what they can read after it.
func (r *replay) collectObservations(hostResponse *apptest.Response, isHost []bool) []string {
	responses := []*apptest.Response{r.owner.Get(r.listPath)}
	if hostResponse != nil {
		responses = append(responses, hostResponse)
	}
	var observations []string
	for index, socket := range r.sockets {
		events := socket.DrainEvents()
		if isHost[index] {
			observations = append(observations, fmt.Sprint("events of user ", index, events))
			responses = append(responses, r.users[index].Get("/me/export"))
		}
	}
	for _, response := range responses {
		response.Header.Del("Date")
		observations = append(observations, fmt.Sprint(response.Status, response.Header, string(response.Body)))
	}
	return mapSlice(observations, r.replaceRandomValues)
}

func TestSurprise_HostsReceiveTheSameWithAndWithoutReservations(t *testing.T) {
	for seed := range uint64(historyCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t, apptest.WithoutEventThrottle)
			with, without := newReplay(t, server, true), newReplay(t, server, false)
			random := rand.New(rand.NewPCG(seed, 0))
			isHost := with.getHostFlags()
			stepsWithReservations := 0

			for stepIndex := range stepsPerHistory {
				server.Clock.Advance(time.Hour)
				userIndex, stepSeed := random.IntN(historyUserCount), random.Uint64()
				wasHost := isHost[userIndex]
				action := drawAction(random, wasHost)

				withResponse := action.send(newStep(with, userIndex, stepSeed))
				if action.isSkippedIfRefused && withResponse.Status >= http.StatusBadRequest {
					continue
				}
				withoutResponse := action.send(newStep(without, userIndex, stepSeed))

				isHost = with.getHostFlags()
				if !wasHost && !isHost[userIndex] {
					withResponse, withoutResponse = nil, nil
				}
				require.Equal(t, without.collectObservations(withoutResponse, isHost), with.collectObservations(withResponse, isHost),
					"step %d: user %d: %s", stepIndex, userIndex, action.name)
				if server.CountRows("reservations") > 0 {
					stepsWithReservations++
				}
			}
			assert.Greater(t, stepsWithReservations, stepsPerHistory/2, "the history must hold reservations to prove anything")
		})
	}
}
