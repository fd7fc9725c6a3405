package wishlist

import (
	"time"

	"wishbow/server/api"
)

// The rows of the tables in migrations/00003_wishlists.sql. GORM derives each table name from the type name.

type wishList struct {
	ID           string
	OwnerID      string
	Name         string
	Occasion     api.Occasion
	Mood         string
	Message      string
	EventDate    *time.Time
	TimeZone     string
	RevealAt     *time.Time
	ShareToken   string
	ItemsVersion string `gorm:"->"`
	CreatedAt    time.Time
	UpdatedAt    time.Time
}

type membership struct {
	ListID   string `gorm:"primaryKey"`
	UserID   string `gorm:"primaryKey"`
	Role     api.Role
	JoinedAt time.Time
}

type cohostInvite struct {
	ID        string
	ListID    string
	Token     string
	CreatedBy string
	ExpiresAt time.Time
	UsedAt    *time.Time
	UsedBy    *string
}

type item struct {
	ID             string
	ListID         string
	AddedBy        string
	IsAddedByGuest bool
	Title          string
	ImageName      *string
	PriceAmount    *string
	Currency       *string
	SourceURL      *string
	Note           string
	Quantity       int
	Position       int
	IsTopWish      bool
	IsArchived     bool
	CreatedAt      time.Time
}

type reservation struct {
	ID        string
	ItemID    string
	ListID    string
	UserID    *string
	Qty       int
	IsBought  bool
	IsThanked bool
	CreatedAt time.Time
}

type notice struct {
	ID            string
	UserID        string
	ListID        string
	ItemID        *string
	Kind          api.NoticeKind
	ItemTitle     string
	PreviousTitle *string
	CreatedAt     time.Time
}
