package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

// selectMemberLists takes the user id. Its reserved_units is the only reservation data that members can read.
const selectMemberLists = `
	SELECT ` + listColumns + `, list_members.role,
		(SELECT COALESCE(SUM(items.quantity), 0) FROM items
			WHERE items.list_id = lists.id AND items.deleted_at IS NULL) AS total_units,
		(SELECT COALESCE(SUM(reservations.quantity), 0) FROM reservations
			JOIN items ON items.list_id = reservations.list_id AND items.id = reservations.item_id
			WHERE reservations.list_id = lists.id AND reservations.cancelled_at IS NULL
				AND items.deleted_at IS NULL) AS reserved_units
	FROM list_members JOIN lists ON lists.id = list_members.list_id
	WHERE list_members.user_id = ?`

// FindMemberLists returns every list of which userID is a member, newest first.
func (s *Store) FindMemberLists(ctx context.Context, userID string) ([]model.MemberList, error) {
	var lists []model.MemberList
	err := s.db.SelectContext(ctx, &lists, selectMemberLists+` ORDER BY lists.created_at DESC, lists.id`, userID)
	return lists, wrapError("find lists of user", err)
}

// FindMemberList returns model.ErrListNotFound when listID is unknown or userID is not a member.
func (s *Store) FindMemberList(ctx context.Context, listID, userID string) (model.MemberList, error) {
	return findMemberList(ctx, s.db, listID, userID)
}

// FindMemberListDetail is FindMemberList with the items.
func (s *Store) FindMemberListDetail(ctx context.Context, listID, userID string) (detail model.MemberListDetail, err error) {
	err = s.readSnapshot(ctx, func(tx *sqlx.Tx) error {
		detail, err = findMemberListDetail(ctx, tx, listID, userID)
		return err
	})
	return detail, err
}

func findMemberList(ctx context.Context, db sqlx.QueryerContext, listID, userID string) (model.MemberList, error) {
	var list model.MemberList
	err := sqlx.GetContext(ctx, db, &list, selectMemberLists+` AND lists.id = ?`, userID, listID)
	return list, wrapFindError("find list", err, model.ErrListNotFound)
}

func findMemberListDetail(ctx context.Context, tx *sqlx.Tx, listID, userID string) (model.MemberListDetail, error) {
	list, err := findMemberList(ctx, tx, listID, userID)
	if err != nil {
		return model.MemberListDetail{}, err
	}
	var items []model.Item
	const query = `SELECT ` + itemColumns + ` FROM items WHERE list_id = ? AND deleted_at IS NULL ORDER BY sort_index`
	err = tx.SelectContext(ctx, &items, query, listID)
	return model.MemberListDetail{MemberList: list, Items: items}, wrapError("find items", err)
}
