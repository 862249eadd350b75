package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

// CheckMembership returns model.ErrListNotFound unless userID is a member of listID.
func (s *Store) CheckMembership(ctx context.Context, listID, userID string) error {
	return checkMembership(ctx, s.db, listID, userID)
}

// FindMembers returns the members of a list, owner first, and its pending invites.
func (s *Store) FindMembers(ctx context.Context, listID, userID string) (members []model.Member, invites []model.Invite, err error) {
	err = s.readSnapshot(ctx, func(tx *sqlx.Tx) error {
		if err := checkMembership(ctx, tx, listID, userID); err != nil {
			return err
		}
		if members, err = findMembers(ctx, tx, listID); err != nil {
			return err
		}
		invites, err = findPendingInvites(ctx, tx, listID)
		return err
	})
	return members, invites, err
}

// RemoveMember removes the co-manager memberID on behalf of userID, and revokes the invites that
// memberID sent. A memberID that is not a member is not an error.
func (s *Store) RemoveMember(ctx context.Context, listID, memberID, userID string) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, list model.GiftList) error {
		if memberID == list.OwnerID {
			return model.ErrOwnerNotRemovable
		}
		const query = `DELETE FROM list_members WHERE list_id = ? AND user_id = ? AND role = 'comanager'`
		if _, err := tx.ExecContext(ctx, query, listID, memberID); err != nil {
			return wrapError("delete member", err)
		}
		const revokeQuery = `UPDATE invites SET status = 'revoked' WHERE list_id = ? AND inviter_id = ? AND status = 'pending'`
		_, err := tx.ExecContext(ctx, revokeQuery, listID, memberID)
		return wrapError("revoke invites of member", err)
	})
}

func checkMembership(ctx context.Context, db sqlx.QueryerContext, listID, userID string) error {
	var role model.Role
	err := sqlx.GetContext(ctx, db, &role, `SELECT role FROM list_members WHERE list_id = ? AND user_id = ?`, listID, userID)
	return wrapFindError("check membership", err, model.ErrListNotFound)
}

func findMembers(ctx context.Context, tx *sqlx.Tx, listID string) ([]model.Member, error) {
	const query = `
		SELECT list_members.user_id, users.email, users.display_name, list_members.role, list_members.added_at
		FROM list_members JOIN users ON users.id = list_members.user_id
		WHERE list_members.list_id = ?
		ORDER BY list_members.role <> 'owner', list_members.added_at, users.email`
	var members []model.Member
	err := tx.SelectContext(ctx, &members, query, listID)
	return members, wrapError("find members", err)
}

func insertMember(ctx context.Context, tx *sqlx.Tx, listID, userID string, role model.Role) error {
	const query = `INSERT INTO list_members (list_id, user_id, role, added_at) VALUES (?, ?, ?, UTC_TIMESTAMP(3))`
	_, err := tx.ExecContext(ctx, query, listID, userID, role)
	return wrapError("insert member", err)
}
