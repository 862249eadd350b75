package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const userColumns = `users.id, users.email, users.display_name, users.locale, users.created_at`

// FindOrCreateUser returns the account of email. locale applies only to a new account.
func (s *Store) FindOrCreateUser(ctx context.Context, email string, locale model.Locale) (model.User, error) {
	const query = `
		INSERT INTO users (id, email, locale, created_at) VALUES (?, ?, ?, UTC_TIMESTAMP(3))
		ON DUPLICATE KEY UPDATE id = id`
	if _, err := s.db.ExecContext(ctx, query, model.NewID(), email, locale); err != nil {
		return model.User{}, wrapError("insert user", err)
	}
	return s.FindUserByEmail(ctx, email)
}

// FindUserByEmail returns model.ErrNotFound when email has no account.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (model.User, error) {
	var user model.User
	err := s.db.GetContext(ctx, &user, `SELECT `+userColumns+` FROM users WHERE email = ?`, email)
	return user, wrapFindError("find user", err, model.ErrNotFound)
}

// UpdateUser passes the stored user to change, then validates and stores the result.
func (s *Store) UpdateUser(ctx context.Context, userID string, change func(user *model.User)) (user model.User, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if user, err = lockUser(ctx, tx, userID); err != nil {
			return err
		}
		change(&user)
		if err := user.Normalize(); err != nil {
			return err
		}
		_, err = tx.NamedExecContext(ctx, `UPDATE users SET display_name = :display_name, locale = :locale WHERE id = :id`, user)
		return wrapError("update user", err)
	})
	return user, err
}

// DeleteUser deletes an account with its lists, memberships, sessions, sign-in codes and invites.
// It returns the image keys of the deleted lists; other lists may still reference some of them.
func (s *Store) DeleteUser(ctx context.Context, userID string) (imageKeys []string, err error) {
	var listIDs []string
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		user, err := lockUser(ctx, tx, userID)
		if err != nil {
			return err
		}
		if listIDs, err = lockListsOfUser(ctx, tx, userID); err != nil {
			return err
		}
		const imageKeyQuery = `
			SELECT DISTINCT items.image_key FROM lists JOIN items ON items.list_id = lists.id
			WHERE lists.owner_id = ? AND items.image_key IS NOT NULL`
		if err := tx.SelectContext(ctx, &imageKeys, imageKeyQuery, userID); err != nil {
			return wrapError("find image keys of user", err)
		}
		for _, query := range []string{
			`DELETE FROM invites WHERE email = ?`,
			`DELETE FROM sign_in_codes WHERE email = ?`,
			`DELETE FROM users WHERE email = ?`,
		} {
			if _, err := tx.ExecContext(ctx, query, user.Email); err != nil {
				return wrapError("delete user", err)
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	for _, listID := range listIDs {
		s.notifyListChange(listID)
	}
	return imageKeys, nil
}

// lockUser returns model.ErrUnauthorized when the account was deleted after the request was authenticated.
func lockUser(ctx context.Context, tx *sqlx.Tx, userID string) (model.User, error) {
	var user model.User
	err := tx.GetContext(ctx, &user, `SELECT `+userColumns+` FROM users WHERE id = ? FOR UPDATE`, userID)
	return user, wrapFindError("lock user", err, model.ErrUnauthorized)
}

// lockListsOfUser locks, in id order, every list of which userID is a member.
func lockListsOfUser(ctx context.Context, tx *sqlx.Tx, userID string) ([]string, error) {
	var listIDs []string
	if err := tx.SelectContext(ctx, &listIDs, `SELECT list_id FROM list_members WHERE user_id = ?`, userID); err != nil {
		return nil, wrapError("find list ids of user", err)
	}
	if len(listIDs) == 0 {
		return nil, nil
	}
	return selectIn(ctx, tx, `SELECT id FROM lists WHERE id IN (?) ORDER BY id FOR UPDATE`, listIDs)
}
