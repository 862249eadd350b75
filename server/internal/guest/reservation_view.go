package guest

import (
	"net/url"

	"oskastund/server/internal/model"
)

// reservationView is one of the guest's own reservations.
type reservationView struct {
	ID             string
	GuestName      string
	Quantity       int
	Item           itemView
	IsItemDeleted  bool
	IsListArchived bool
}

// Summary returns the unit price and, when the list asks for several, the reserved quantity.
func (v reservationView) Summary() string {
	if v.Item.quantity == 1 {
		return v.Item.Price()
	}
	return joinSummary(translateQuantity(v.Item.language, "card.quantity", v.Quantity), v.Item.Price())
}

// ownReservations is the data of "Your reservations".
type ownReservations struct {
	Reservations []reservationView
	PrivateURL   string
}

// newOwnReservations returns nil when reservations is empty.
func (s *Server) newOwnReservations(language model.Locale, guestToken string, reservations []model.GuestReservation) *ownReservations {
	if len(reservations) == 0 {
		return nil
	}
	own := &ownReservations{PrivateURL: s.publicURL + getPrivatePath(guestToken) + "&lang=" + string(language)}
	for _, reservation := range reservations {
		own.Reservations = append(own.Reservations, reservationView{
			ID:             reservation.ReservationID,
			GuestName:      reservation.GuestName,
			Quantity:       reservation.ReservedUnits,
			Item:           newItemView(language, reservation.Item),
			IsItemDeleted:  reservation.DeletedAt != nil,
			IsListArchived: reservation.ListStatus == model.ListArchived,
		})
	}
	return own
}

// confirmation is the dialog that follows a reservation.
type confirmation struct {
	reservationView
	PrivateURL string
}

// findConfirmation returns nil unless reservationID is one of the guest's own. own may be nil.
func (own *ownReservations) findConfirmation(reservationID string) *confirmation {
	if own == nil {
		return nil
	}
	for _, reservation := range own.Reservations {
		if reservation.ID == reservationID {
			return &confirmation{reservationView: reservation, PrivateURL: own.PrivateURL}
		}
	}
	return nil
}

// groupByItemID accepts a nil own.
func (own *ownReservations) groupByItemID() map[string][]reservationView {
	if own == nil {
		return nil
	}
	groups := map[string][]reservationView{}
	for _, reservation := range own.Reservations {
		groups[reservation.Item.ID] = append(groups[reservation.Item.ID], reservation)
	}
	return groups
}

func getPrivatePath(guestToken string) string {
	return "/reservations?token=" + url.QueryEscape(guestToken)
}
