package wishlist

import (
	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

var (
	errNotFound   = apierror.New(api.ErrorCodeNotFound, "Not found.")
	errIDConflict = apierror.New(api.ErrorCodeIDConflict, "The id is already in use.")

	errHostsOnly         = apierror.New(api.ErrorCodeForbidden, "Only hosts can do this.")
	errOwnerOnly         = apierror.New(api.ErrorCodeForbidden, "Only the owner can delete a list.")
	errGuestsOnly        = apierror.New(api.ErrorCodeForbidden, "Hosts can't reserve items on their own list.")
	errOwnerNotRemovable = apierror.New(api.ErrorCodeForbidden, "The owner can't leave or be removed.")
	errNotOwnItem        = apierror.New(api.ErrorCodeForbidden, "You can delete only items that you added.")

	errLinkInvalid   = apierror.New(api.ErrorCodeLinkInvalid, "This link is no longer valid.")
	errInviteExpired = apierror.New(api.ErrorCodeInviteExpired, "This invite has expired.")
	errInviteUsed    = apierror.New(api.ErrorCodeInviteUsed, "This invite has already been used.")

	errItemTaken    = apierror.New(api.ErrorCodeItemTaken, "Just taken by someone else.")
	errItemArchived = apierror.New(api.ErrorCodeItemTaken, "The hosts already have this.")
	errItemReserved = apierror.New(api.ErrorCodeItemReserved, "This item is reserved, so you can't delete it.")
	errNotRevealed  = apierror.New(api.ErrorCodeNotRevealed, "This list has not been revealed yet.")
)
