package model

import "errors"

// Reasons for which a guest's write is refused.
var (
	ErrListArchived         = errors.New("the list is archived")
	ErrInsufficientQuantity = errors.New("quantity exceeds the item's remaining quantity")
	ErrReservationIDInUse   = errors.New("reservationId belongs to another guest")
	ErrReservationNotFound  = errors.New("the reservation does not exist or belongs to another guest")
)

// ListAccess is the part of a list that decides who may see it and whether a rendered page is current.
type ListAccess struct {
	ID             string  `db:"id"`
	Slug           string  `db:"slug"`
	GuestLocale    Locale  `db:"guest_locale"`
	PasswordHash   *string `db:"password_hash"`
	ContentVersion int64   `db:"content_version"`
}

// GuestItem is an item with the sum of its active reservations.
type GuestItem struct {
	Item
	ReservedUnits int `db:"reserved_units"`
}

// GuestList is a list as guests see it: favourites first, and then the members' order.
type GuestList struct {
	GiftList
	Items []GuestItem
}

// GuestReservation is one of a guest's own active reservations. Its item may be deleted.
type GuestReservation struct {
	Item
	ReservationID string     `db:"reservation_id"`
	GuestName     string     `db:"guest_name"`
	ReservedUnits int        `db:"reserved_units"`
	ListStatus    ListStatus `db:"list_status"`
}
