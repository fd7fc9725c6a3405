//go:build unix

package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// httpClient has the timeout of the app.
var httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// request is one API call. Unlike a call of apptest.Client, it may fail without failing the test.
type request struct {
	client *apptest.Client
	method string
	path   string
	body   apptest.Object
}

func (r request) send(ctx context.Context, process *serverProcess) (status int, err error) {
	var body bytes.Buffer
	if r.body != nil {
		if err := json.NewEncoder(&body).Encode(r.body); err != nil {
			return 0, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, r.method, process.getURL()+r.path, &body)
	if err != nil {
		return 0, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+r.client.Token)
	httpRequest.Header.Set("Content-Type", "application/json")
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	return response.StatusCode, err
}

func buildItemRequest(client *apptest.Client, listID string, quantity int) (creation request, itemID string) {
	itemID = uuid.NewString()
	body := apptest.Object{"id": itemID, "title": "Wine glass", "quantity": quantity}
	return request{client, http.MethodPost, "/lists/" + listID + "/items", body}, itemID
}

func buildReservationRequest(guest *apptest.Client, itemID string, qty int) (creation request, reservationID string) {
	reservationID = uuid.NewString()
	body := apptest.Object{"id": reservationID, "qty": qty}
	return request{guest, http.MethodPost, "/items/" + itemID + "/reservations", body}, reservationID
}

func joinLists(guest *apptest.Client, lists ...api.ListDetail) *apptest.Client {
	for _, list := range lists {
		guest.JoinList(list)
	}
	return guest
}
