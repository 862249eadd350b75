package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const selectListAccess = `SELECT id, slug, guest_locale, password_hash, content_version FROM lists`

// FindListAccessBySlug is the only query of a cached page view. It returns model.ErrListNotFound when slug is unknown.
func (s *Store) FindListAccessBySlug(ctx context.Context, slug string) (model.ListAccess, error) {
	var access model.ListAccess
	err := s.db.GetContext(ctx, &access, selectListAccess+` WHERE slug = ?`, slug)
	return access, wrapFindError("find list by slug", err, model.ErrListNotFound)
}

// FindListAccesses returns the lists in listIDs that exist. listIDs must not be empty.
func (s *Store) FindListAccesses(ctx context.Context, listIDs []string) ([]model.ListAccess, error) {
	query, arguments, err := sqlx.In(selectListAccess+` WHERE id IN (?)`, listIDs)
	if err != nil {
		return nil, wrapError("expand list ids", err)
	}
	var accesses []model.ListAccess
	err = s.db.SelectContext(ctx, &accesses, query, arguments...)
	return accesses, wrapError("find list versions", err)
}

// FindGuestList returns a list and its items at one content version, or model.ErrListNotFound.
func (s *Store) FindGuestList(ctx context.Context, listID string) (list model.GuestList, err error) {
	err = s.readSnapshot(ctx, func(tx *sqlx.Tx) error {
		if err := tx.GetContext(ctx, &list.GiftList, `SELECT `+listColumns+` FROM lists WHERE id = ?`, listID); err != nil {
			return wrapFindError("find guest list", err, model.ErrListNotFound)
		}
		const query = `
			SELECT ` + itemColumns + `,
				(SELECT COALESCE(SUM(reservations.quantity), 0) FROM reservations
					WHERE reservations.list_id = items.list_id AND reservations.item_id = items.id
						AND reservations.cancelled_at IS NULL) AS reserved_units
			FROM items
			WHERE items.list_id = ? AND items.deleted_at IS NULL
			ORDER BY items.favourite DESC, items.sort_index`
		return wrapError("find guest items", tx.SelectContext(ctx, &list.Items, query, listID))
	})
	return list, err
}
