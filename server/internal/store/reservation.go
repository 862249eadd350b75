package store

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

// ReserveItem stores reservation unless it exceeds the item's remaining quantity.
// When the same guest already sent reservation.ID, it changes nothing and succeeds.
func (s *Store) ReserveItem(ctx context.Context, reservation model.Reservation) error {
	if err := reservation.Normalize(); err != nil {
		return err
	}
	if !model.IsID(reservation.ItemID) {
		return model.ErrItemNotFound
	}
	return s.writeListAsGuest(ctx, reservation.ListID, func(tx *sqlx.Tx, list model.GiftList) error {
		existing, err := findReservation(ctx, tx, reservation.ID)
		switch {
		case err == nil && existing.GuestTokenHash == reservation.GuestTokenHash:
			return nil
		case err == nil:
			return model.ErrReservationIDInUse
		case !errors.Is(err, model.ErrReservationNotFound):
			return err
		case list.Status == model.ListArchived:
			return model.ErrListArchived
		}
		item, err := findActiveItem(ctx, tx, list.ID, reservation.ItemID)
		if err != nil {
			return err
		}
		reservedUnits, err := sumReservedUnits(ctx, tx, list.ID, item.ID)
		if err != nil {
			return err
		}
		if reservation.Quantity > item.Quantity-reservedUnits {
			return model.ErrInsufficientQuantity
		}
		return insertReservation(ctx, tx, reservation)
	})
}

// FindReservation returns model.ErrReservationNotFound when reservationID is unknown.
func (s *Store) FindReservation(ctx context.Context, reservationID string) (model.Reservation, error) {
	return findReservation(ctx, s.db, reservationID)
}

// CancelReservation returns a reservation's units to its item. A repeated call is not an error.
// It returns model.ErrReservationNotFound unless the reservation is in listID and has guestTokenHash.
func (s *Store) CancelReservation(ctx context.Context, listID, reservationID, guestTokenHash string) error {
	return s.writeListAsGuest(ctx, listID, func(tx *sqlx.Tx, list model.GiftList) error {
		reservation, err := findReservation(ctx, tx, reservationID)
		switch {
		case err != nil:
			return err
		case reservation.ListID != listID || reservation.GuestTokenHash != guestTokenHash:
			return model.ErrReservationNotFound
		case reservation.CancelledAt != nil:
			return nil
		case list.Status == model.ListArchived:
			return model.ErrListArchived
		}
		_, err = tx.ExecContext(ctx, `UPDATE reservations SET cancelled_at = UTC_TIMESTAMP(3) WHERE id = ?`, reservationID)
		return wrapError("cancel reservation", err)
	})
}

// FindGuestReservations returns the active reservations with guestTokenHash, oldest first.
func (s *Store) FindGuestReservations(ctx context.Context, guestTokenHash string) ([]model.GuestReservation, error) {
	const query = `
		SELECT ` + itemColumns + `, reservations.id AS reservation_id, reservations.guest_name,
			reservations.quantity AS reserved_units, lists.status AS list_status
		FROM reservations
		JOIN items ON items.list_id = reservations.list_id AND items.id = reservations.item_id
		JOIN lists ON lists.id = reservations.list_id
		WHERE reservations.guest_token_hash = ? AND reservations.cancelled_at IS NULL
		ORDER BY reservations.created_at, reservations.id`
	var reservations []model.GuestReservation
	err := s.db.SelectContext(ctx, &reservations, query, guestTokenHash)
	return reservations, wrapError("find reservations of guest", err)
}

func findReservation(ctx context.Context, db sqlx.QueryerContext, reservationID string) (model.Reservation, error) {
	const query = `
		SELECT id, list_id, item_id, guest_name, quantity, message, guest_token_hash, created_at, cancelled_at
		FROM reservations WHERE id = ?`
	var reservation model.Reservation
	err := sqlx.GetContext(ctx, db, &reservation, query, reservationID)
	return reservation, wrapFindError("find reservation", err, model.ErrReservationNotFound)
}

func insertReservation(ctx context.Context, tx *sqlx.Tx, reservation model.Reservation) error {
	const query = `
		INSERT INTO reservations (id, list_id, item_id, guest_name, quantity, message, guest_token_hash, created_at)
		VALUES (:id, :list_id, :item_id, :guest_name, :quantity, :message, :guest_token_hash, UTC_TIMESTAMP(3))`
	_, err := tx.NamedExecContext(ctx, query, reservation)
	if hasErrorNumber(err, errorDuplicateKey) {
		return model.ErrReservationIDInUse
	}
	return wrapError("insert reservation", err)
}
