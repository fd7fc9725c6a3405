// Package live delivers events to connected devices over WebSockets. Writers publish through
// PostgreSQL's NOTIFY, so an event reaches every instance, and only if its transaction commits.
package live

import (
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"wishbow/server/api"
)

const (
	notifyChannel = "wishbow_live"
	// maxUserIDsPerNotification keeps a payload below PostgreSQL's limit of 8,000 bytes.
	maxUserIDsPerNotification = 150
)

type notificationKind string

const (
	kindListChanged          notificationKind = "list_changed"
	kindReservationsChanged  notificationKind = "reservations_changed"
	kindAccessLost           notificationKind = "access_lost"
	kindSessionEnded         notificationKind = "session_ended"
	kindUserDeleted          notificationKind = "user_deleted"
	kindReminderDue          notificationKind = "reminder_due"
	kindReminderAcknowledged notificationKind = "reminder_acknowledged"
)

// notification is the NOTIFY payload. Kind determines which other fields are set.
type notification struct {
	Kind       notificationKind `json:"kind"`
	ListID     string           `json:"listId,omitempty"`
	UserID     string           `json:"userId,omitempty"`
	UserIDs    []string         `json:"userIds,omitempty"`
	SessionID  string           `json:"sessionId,omitempty"`
	DeliveryID string           `json:"deliveryId,omitempty"`
	Reminder   *api.Reminder    `json:"reminder,omitempty"`
}

// PublishListChanged sends list_changed to every member with access. Hosts receive it before the
// reveal, so whether a caller publishes it must not depend on reservations.
func PublishListChanged(tx *gorm.DB, listID string) error {
	return publish(tx, notification{Kind: kindListChanged, ListID: listID})
}

// PublishReservationsChanged sends reservations_changed to the guests with access, and to the
// hosts if the list is revealed.
func PublishReservationsChanged(tx *gorm.DB, listID string) error {
	return publish(tx, notification{Kind: kindReservationsChanged, ListID: listID})
}

// PublishAccessLost sends access_lost to userIDs, the users whose access to the list tx ends.
func PublishAccessLost(tx *gorm.DB, listID string, userIDs ...string) error {
	for chunk := range slices.Chunk(userIDs, maxUserIDsPerNotification) {
		if err := publish(tx, notification{Kind: kindAccessLost, ListID: listID, UserIDs: chunk}); err != nil {
			return err
		}
	}
	return nil
}

// PublishSessionEnded closes the sockets of one session with CloseSessionEnded.
func PublishSessionEnded(tx *gorm.DB, sessionID string) error {
	return publish(tx, notification{Kind: kindSessionEnded, SessionID: sessionID})
}

// PublishUserDeleted closes the sockets of every session of a user with CloseSessionEnded.
func PublishUserDeleted(tx *gorm.DB, userID string) error {
	return publish(tx, notification{Kind: kindUserDeleted, UserID: userID})
}

func publish(tx *gorm.DB, message notification) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode %s notification: %w", message.Kind, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", notifyChannel, string(payload)).Error; err != nil {
		return fmt.Errorf("publish %s notification: %w", message.Kind, err)
	}
	return nil
}
