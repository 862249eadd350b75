package store

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

// sortIndexStep is the gap between appended items. A move takes the middle of a gap, so it writes
// one row, except after 16 moves into the same gap.
const sortIndexStep = 1 << 16

// itemExtent describes the items of a list that are not deleted. It is zero for an empty list.
type itemExtent struct {
	ItemCount    int `db:"item_count"`
	MinSortIndex int `db:"min_sort_index"`
	MaxSortIndex int `db:"max_sort_index"`
}

// MoveItem moves itemID directly after afterItemID: to the start when afterItemID is nil,
// and to the end when that item is deleted or unknown.
func (s *Store) MoveItem(ctx context.Context, listID, itemID, userID string, afterItemID *string) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		if _, err := findActiveItem(ctx, tx, listID, itemID); err != nil {
			return err
		}
		if afterItemID != nil && *afterItemID == itemID {
			return nil
		}
		sortIndex, err := allocateSortIndex(ctx, tx, listID, afterItemID)
		if err != nil {
			return err
		}
		_, err = tx.ExecContext(ctx, `UPDATE items SET sort_index = ? WHERE list_id = ? AND id = ?`, sortIndex, listID, itemID)
		return wrapError("move item", err)
	})
}

func allocateSortIndex(ctx context.Context, tx *sqlx.Tx, listID string, afterItemID *string) (int, error) {
	if afterItemID == nil {
		extent, err := findItemExtent(ctx, tx, listID)
		return extent.MinSortIndex - sortIndexStep, err
	}
	previous, err := findActiveItem(ctx, tx, listID, *afterItemID)
	if errors.Is(err, model.ErrItemNotFound) {
		extent, err := findItemExtent(ctx, tx, listID)
		return extent.MaxSortIndex + sortIndexStep, err
	}
	if err != nil {
		return 0, err
	}
	return allocateSortIndexAfter(ctx, tx, previous)
}

// allocateSortIndexAfter returns an unused index between previous and its successor.
func allocateSortIndexAfter(ctx context.Context, tx *sqlx.Tx, previous model.Item) (int, error) {
	const successors = ` WHERE list_id = ? AND sort_index > ? AND deleted_at IS NULL`
	var nextSortIndex *int
	if err := tx.GetContext(ctx, &nextSortIndex, `SELECT MIN(sort_index) FROM items`+successors, previous.ListID, previous.SortIndex); err != nil {
		return 0, wrapError("find next sort index", err)
	}
	if nextSortIndex == nil {
		return previous.SortIndex + sortIndexStep, nil
	}
	if gap := *nextSortIndex - previous.SortIndex; gap > 1 {
		return previous.SortIndex + gap/2, nil
	}
	_, err := tx.ExecContext(ctx, `UPDATE items SET sort_index = sort_index + ?`+successors, 2*sortIndexStep, previous.ListID, previous.SortIndex)
	return previous.SortIndex + sortIndexStep, wrapError("shift sort indexes", err)
}

func findItemExtent(ctx context.Context, tx *sqlx.Tx, listID string) (itemExtent, error) {
	const query = `
		SELECT COUNT(*) AS item_count, COALESCE(MIN(sort_index), 0) AS min_sort_index, COALESCE(MAX(sort_index), 0) AS max_sort_index
		FROM items WHERE list_id = ? AND deleted_at IS NULL`
	var extent itemExtent
	err := tx.GetContext(ctx, &extent, query, listID)
	return extent, wrapError("find item extent", err)
}
