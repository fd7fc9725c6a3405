package apptest

import (
	"maps"
	"net/http"

	"wishbow/server/api"
)

// BuildListCreation returns a valid body for POST /lists, to which fields add or replace values.
func BuildListCreation(fields Object) Object {
	creation := Object{"name": "Birthday 40", "occasion": "birthday"}
	maps.Copy(creation, fields)
	return creation
}

// CreateList creates the list of BuildListCreation(fields).
func (c *Client) CreateList(fields Object) api.ListDetail {
	c.Server.t.Helper()
	return Decode[api.ListDetail](c.Post("/lists", BuildListCreation(fields)), http.StatusCreated)
}

// JoinList opens the share link of list, which must be a host's view.
func (c *Client) JoinList(list api.ListDetail) api.ListDetail {
	c.Server.t.Helper()
	return Decode[api.ListDetail](c.Get("/join/"+*list.ShareToken), http.StatusOK)
}

// CreateInvite creates a co-host invite to a list.
func (c *Client) CreateInvite(listID string) api.Invite {
	c.Server.t.Helper()
	return Decode[api.Invite](c.Post("/lists/"+listID+"/invites", nil), http.StatusCreated)
}

// AddCohost invites cohost to a list and has them accept. It returns cohost.
func (c *Client) AddCohost(listID string, cohost *Client) *Client {
	c.Server.t.Helper()
	cohost.Post("/invites/"+c.CreateInvite(listID).Token+"/accept", nil).RequireStatus(http.StatusOK)
	return cohost
}

// CreateItem adds an item with fields to a list.
func (c *Client) CreateItem(listID string, fields Object) api.Item {
	c.Server.t.Helper()
	return Decode[api.Item](c.Post("/lists/"+listID+"/items", fields), http.StatusCreated)
}

// ReserveItem reserves qty of item.
func (c *Client) ReserveItem(item api.Item, qty int) api.Reservation {
	c.Server.t.Helper()
	return Decode[api.Reservation](c.Post("/items/"+item.ID+"/reservations", Object{"qty": qty}), http.StatusCreated)
}
