package model

import "time"

// Reservation is a guest's claim on units of an item. Members never receive one.
type Reservation struct {
	ID        string  `db:"id"`
	ListID    string  `db:"list_id"`
	ItemID    string  `db:"item_id"`
	GuestName string  `db:"guest_name"`
	Quantity  int     `db:"quantity"`
	Message   *string `db:"message"`
	// GuestTokenHash is the hexadecimal SHA-256 of the guest token.
	GuestTokenHash string     `db:"guest_token_hash"`
	CreatedAt      time.Time  `db:"created_at"`
	CancelledAt    *time.Time `db:"cancelled_at"`
}

// Normalize cleans the fields that a guest sends in place and returns their validation error, if any.
func (r *Reservation) Normalize() error {
	problems := FieldErrors{}
	r.ItemID = NormalizeID(r.ItemID)
	r.GuestName = NormalizeLine(r.GuestName)
	r.Message = problems.normalizeOptionalText("message", r.Message, NormalizeText, MaxMessageLength)
	problems.CheckLength("guestName", r.GuestName, 1, MaxGuestNameLength)
	problems.CheckRange("quantity", r.Quantity, 1, MaxQuantity)
	return problems.Err()
}
