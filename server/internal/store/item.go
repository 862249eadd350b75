package store

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const itemColumns = `items.id, items.list_id, items.name, items.url, items.shop, items.price_isk,
	items.is_price_estimated, items.image_key, items.barcode, items.quantity, items.favourite, items.note,
	items.sort_index, items.source, items.idea_id, items.created_at, items.deleted_at`

const itemContentColumns = `name, url, shop, price_isk, is_price_estimated, image_key, barcode, quantity,
	favourite, note, sort_index, source, idea_id`

// CreateItem appends item to item.ListID. When the list already has an item with this id,
// deleted or not, it returns that item unchanged.
func (s *Store) CreateItem(ctx context.Context, userID string, item model.Item) (stored model.Item, err error) {
	err = s.writeListAsMember(ctx, item.ListID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		if err := item.Normalize(); err != nil {
			return err
		}
		if stored, err = findItemIncludingDeleted(ctx, tx, item.ListID, item.ID); !errors.Is(err, model.ErrItemNotFound) {
			return err
		}
		extent, err := findItemExtent(ctx, tx, item.ListID)
		if err != nil {
			return err
		}
		if extent.ItemCount >= model.MaxItemsPerList {
			return model.ErrItemLimit
		}
		stored = item
		stored.SortIndex, stored.CreatedAt = extent.MaxSortIndex+sortIndexStep, getCurrentTime()
		return insertItem(ctx, tx, stored)
	})
	return stored, err
}

// UpdateItem passes the stored item to change, then validates and stores the result.
// It rejects a quantity below the reserved units.
func (s *Store) UpdateItem(ctx context.Context, listID, itemID, userID string, change func(item *model.Item)) (item model.Item, err error) {
	err = s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		if item, err = findActiveItem(ctx, tx, listID, itemID); err != nil {
			return err
		}
		change(&item)
		if err := item.Normalize(); err != nil {
			return err
		}
		reservedUnits, err := sumReservedUnits(ctx, tx, listID, itemID)
		if err != nil {
			return err
		}
		if item.Quantity < reservedUnits {
			return model.NewAlreadyReservedError(reservedUnits)
		}
		const query = `
			UPDATE items
			SET name = :name, url = :url, shop = :shop, price_isk = :price_isk, is_price_estimated = :is_price_estimated,
				image_key = :image_key, barcode = :barcode, quantity = :quantity, favourite = :favourite, note = :note
			WHERE list_id = :list_id AND id = :id`
		_, err = tx.NamedExecContext(ctx, query, item)
		return wrapError("update item", err)
	})
	return item, err
}

// DeleteItem hides an item and keeps its reservations. A deleted or unknown itemID is not an error.
func (s *Store) DeleteItem(ctx context.Context, listID, itemID, userID string) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		const query = `UPDATE items SET deleted_at = UTC_TIMESTAMP(3) WHERE list_id = ? AND id = ? AND deleted_at IS NULL`
		_, err := tx.ExecContext(ctx, query, listID, itemID)
		return wrapError("delete item", err)
	})
}

// findActiveItem returns model.ErrItemNotFound when itemID is unknown, deleted or not in listID.
func findActiveItem(ctx context.Context, db sqlx.QueryerContext, listID, itemID string) (model.Item, error) {
	item, err := findItemIncludingDeleted(ctx, db, listID, itemID)
	if err == nil && item.DeletedAt != nil {
		return model.Item{}, model.ErrItemNotFound
	}
	return item, err
}

func findItemIncludingDeleted(ctx context.Context, db sqlx.QueryerContext, listID, itemID string) (model.Item, error) {
	var item model.Item
	err := sqlx.GetContext(ctx, db, &item, `SELECT `+itemColumns+` FROM items WHERE list_id = ? AND id = ?`, listID, itemID)
	return item, wrapFindError("find item", err, model.ErrItemNotFound)
}

// sumReservedUnits adds up the quantities of an item's active reservations.
func sumReservedUnits(ctx context.Context, db sqlx.QueryerContext, listID, itemID string) (int, error) {
	const query = `SELECT COALESCE(SUM(quantity), 0) FROM reservations WHERE list_id = ? AND item_id = ? AND cancelled_at IS NULL`
	var reservedUnits int
	err := sqlx.GetContext(ctx, db, &reservedUnits, query, listID, itemID)
	return reservedUnits, wrapError("sum reserved units", err)
}

func insertItem(ctx context.Context, tx *sqlx.Tx, item model.Item) error {
	const query = `
		INSERT INTO items (list_id, id, ` + itemContentColumns + `, created_at)
		VALUES (:list_id, :id, :name, :url, :shop, :price_isk, :is_price_estimated, :image_key, :barcode, :quantity,
			:favourite, :note, :sort_index, :source, :idea_id, :created_at)`
	_, err := tx.NamedExecContext(ctx, query, item)
	return wrapError("insert item", err)
}

// copyItems gives targetListID a copy, with a new id, of each item of sourceListID that is not deleted.
func copyItems(ctx context.Context, tx *sqlx.Tx, sourceListID, targetListID string) error {
	const query = `
		INSERT INTO items (list_id, id, ` + itemContentColumns + `, created_at)
		SELECT ?, UUID(), ` + itemContentColumns + `, UTC_TIMESTAMP(3)
		FROM items WHERE list_id = ? AND deleted_at IS NULL`
	_, err := tx.ExecContext(ctx, query, targetListID, sourceListID)
	return wrapError("copy items", err)
}
