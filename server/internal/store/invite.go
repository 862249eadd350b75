package store

import (
	"context"
	"crypto/rand"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const (
	isInvitePending = `invites.status = 'pending' AND invites.expires_at > UTC_TIMESTAMP(3)`
	inviteColumns   = `invites.id, invites.list_id, invites.email, invites.token, invites.expires_at,
		IF(invites.status = 'pending' AND invites.expires_at <= UTC_TIMESTAMP(3), 'expired', invites.status) AS status`
	selectInviteDetails = `
		SELECT ` + inviteColumns + `, lists.title AS list_title, lists.occasion, lists.theme, lists.event_date,
			COALESCE(NULLIF(inviter.display_name, ''), inviter.email) AS inviter_name,
			COALESCE(recipient.locale, inviter.locale) AS locale
		FROM invites
		JOIN lists ON lists.id = invites.list_id
		JOIN users AS inviter ON inviter.id = invites.inviter_id
		LEFT JOIN users AS recipient ON recipient.email = invites.email`

	// inviteRetention is how long after its expiry an invite's link still explains what happened to it.
	inviteRetention = 30 * 24 * time.Hour
)

// CreateInvite invites email to a list on behalf of userID. When that address has a pending invite,
// the invite keeps its token and gets a new expiry, and isNew is false.
func (s *Store) CreateInvite(ctx context.Context, listID, userID, email string) (invite model.InviteDetail, isNew bool, err error) {
	err = s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		if err := checkMemberAddable(ctx, tx, listID, email); err != nil {
			return err
		}
		pendingInvites, err := findPendingInvites(ctx, tx, listID)
		if err != nil {
			return err
		}
		inviteID, token := model.NewID(), rand.Text()
		index := slices.IndexFunc(pendingInvites, func(pending model.Invite) bool { return pending.Email == email })
		if isNew = index < 0; !isNew {
			inviteID, token = pendingInvites[index].ID, pendingInvites[index].Token
		}
		const query = `
			INSERT INTO invites (id, list_id, inviter_id, email, token, status, expires_at) VALUES (?, ?, ?, ?, ?, 'pending', ?)
			ON DUPLICATE KEY UPDATE inviter_id = VALUES(inviter_id), expires_at = VALUES(expires_at)`
		expiresAt := getCurrentTime().Add(model.InviteLifetime)
		if _, err := tx.ExecContext(ctx, query, inviteID, listID, userID, email, token, expiresAt); err != nil {
			return wrapError("save invite", err)
		}
		invite, err = findInviteByToken(ctx, tx, token)
		return err
	})
	return invite, isNew, err
}

// RevokeInvite revokes a pending invite. Any other inviteID is not an error.
func (s *Store) RevokeInvite(ctx context.Context, listID, inviteID, userID string) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, _ model.GiftList) error {
		const query = `UPDATE invites SET status = 'revoked' WHERE list_id = ? AND id = ? AND status = 'pending'`
		_, err := tx.ExecContext(ctx, query, listID, inviteID)
		return wrapError("revoke invite", err)
	})
}

// AcceptInvite makes user a co-manager and returns the id of the list.
func (s *Store) AcceptInvite(ctx context.Context, token string, user model.User) (string, error) {
	unlockedInvite, err := s.FindInviteByToken(ctx, token)
	if err != nil {
		return "", err
	}
	listID := unlockedInvite.ListID
	return listID, s.writeList(ctx, listID, func(tx *sqlx.Tx, _ model.GiftList) error {
		invite, err := findInviteByToken(ctx, tx, token)
		if err != nil {
			return err
		}
		if err := invite.CheckAcceptableBy(user.Email); err != nil {
			return err
		}
		if err := checkMemberAddable(ctx, tx, listID, user.Email); err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, `UPDATE invites SET status = 'accepted' WHERE id = ?`, invite.ID); err != nil {
			return wrapError("accept invite", err)
		}
		if err := insertMember(ctx, tx, listID, user.ID, model.RoleCoManager); err != nil {
			return err
		}
		return markListUpdated(ctx, tx, listID)
	})
}

// FindInviteByToken returns the invite in any status, or model.ErrInviteNotFound. It changes nothing.
func (s *Store) FindInviteByToken(ctx context.Context, token string) (model.InviteDetail, error) {
	return findInviteByToken(ctx, s.db, token)
}

// FindReceivedInvites returns the pending invites to email, newest first.
func (s *Store) FindReceivedInvites(ctx context.Context, email string) ([]model.InviteDetail, error) {
	const query = selectInviteDetails + ` WHERE invites.email = ? AND ` + isInvitePending + ` ORDER BY invites.expires_at DESC`
	var invites []model.InviteDetail
	err := s.db.SelectContext(ctx, &invites, query, email)
	return invites, wrapError("find received invites", err)
}

// DeleteOldInvites deletes the invites whose expiry is more than 30 days ago.
func (s *Store) DeleteOldInvites(ctx context.Context, now time.Time) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM invites WHERE expires_at < ?`, now.Add(-inviteRetention))
	return wrapError("delete old invites", err)
}

func findInviteByToken(ctx context.Context, db sqlx.QueryerContext, token string) (model.InviteDetail, error) {
	var invite model.InviteDetail
	err := sqlx.GetContext(ctx, db, &invite, selectInviteDetails+` WHERE invites.token = ?`, token)
	return invite, wrapFindError("find invite", err, model.ErrInviteNotFound)
}

func findPendingInvites(ctx context.Context, tx *sqlx.Tx, listID string) ([]model.Invite, error) {
	const query = `SELECT ` + inviteColumns + ` FROM invites WHERE list_id = ? AND ` + isInvitePending + ` ORDER BY expires_at, email`
	var invites []model.Invite
	err := tx.SelectContext(ctx, &invites, query, listID)
	return invites, wrapError("find pending invites", err)
}

// checkMemberAddable returns an error when email is a member already or the list is at its member limit.
func checkMemberAddable(ctx context.Context, tx *sqlx.Tx, listID, email string) error {
	members, err := findMembers(ctx, tx, listID)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(members, func(member model.Member) bool { return member.Email == email }) {
		return model.ErrAlreadyMember
	}
	if coManagerCount := len(members) - 1; coManagerCount >= model.MaxCoManagersPerList {
		return model.ErrMemberLimit
	}
	return nil
}
