package store

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const listColumns = `lists.id, lists.owner_id, lists.title, lists.greeting, lists.occasion, lists.event_date,
	lists.theme, lists.guest_locale, lists.slug, lists.password_hash, lists.bank_account, lists.bank_kennitala,
	lists.bank_note, lists.status, lists.content_version, lists.created_at, lists.updated_at`

// CreateList stores list with a new slug and makes list.OwnerID its owner.
// When the owner already has a list with this id, it changes nothing.
func (s *Store) CreateList(ctx context.Context, list model.GiftList) error {
	if err := list.Normalize(); err != nil {
		return err
	}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, list.OwnerID); err != nil {
			return err
		}
		if err := checkMembership(ctx, tx, list.ID, list.OwnerID); !errors.Is(err, model.ErrListNotFound) {
			return err
		}
		return insertList(ctx, tx, list)
	})
}

// DuplicateList copies a list and its items for userID, without date, reservations or co-managers,
// and returns the id of the copy.
func (s *Store) DuplicateList(ctx context.Context, listID, userID string) (string, error) {
	copyID := model.NewID()
	return copyID, s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, userID); err != nil {
			return err
		}
		source, err := findMemberList(ctx, tx, listID, userID)
		if err != nil {
			return err
		}
		list := source.GiftList
		list.ID, list.OwnerID, list.EventDate, list.Status = copyID, userID, nil, model.ListActive
		if err := insertList(ctx, tx, list); err != nil {
			return err
		}
		return copyItems(ctx, tx, listID, copyID)
	})
}

// UpdateList passes the stored list to change, then validates and stores the result.
func (s *Store) UpdateList(ctx context.Context, listID, userID string, change func(list *model.GiftList)) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, list model.GiftList) error {
		change(&list)
		if err := list.Normalize(); err != nil {
			return err
		}
		const query = `
			UPDATE lists
			SET title = :title, greeting = :greeting, occasion = :occasion, event_date = :event_date, theme = :theme,
				guest_locale = :guest_locale, slug = :slug, password_hash = :password_hash, bank_account = :bank_account,
				bank_kennitala = :bank_kennitala, bank_note = :bank_note, status = :status
			WHERE id = :id`
		_, err := tx.NamedExecContext(ctx, query, list)
		return wrapError("update list", err)
	})
}

// DeleteList deletes a list with its items, reservations, members and invites. Only the owner can.
func (s *Store) DeleteList(ctx context.Context, listID, userID string) error {
	return s.writeListAsMember(ctx, listID, userID, func(tx *sqlx.Tx, list model.GiftList) error {
		if list.OwnerID != userID {
			return model.ErrOwnerOnly
		}
		_, err := tx.ExecContext(ctx, `DELETE FROM lists WHERE id = ?`, listID)
		return wrapError("delete list", err)
	})
}

// insertList requires the lock on the owner's user row.
func insertList(ctx context.Context, tx *sqlx.Tx, list model.GiftList) error {
	if err := checkListLimit(ctx, tx, list.OwnerID); err != nil {
		return err
	}
	list.Slug = model.NewSlug()
	const query = `
		INSERT INTO lists (id, owner_id, title, greeting, occasion, event_date, theme, guest_locale, slug, password_hash,
			bank_account, bank_kennitala, bank_note, status, created_at, updated_at)
		VALUES (:id, :owner_id, :title, :greeting, :occasion, :event_date, :theme, :guest_locale, :slug, :password_hash,
			:bank_account, :bank_kennitala, :bank_note, :status, UTC_TIMESTAMP(3), UTC_TIMESTAMP(3))`
	_, err := tx.NamedExecContext(ctx, query, list)
	if hasErrorNumber(err, errorDuplicateKey) {
		return model.NewFieldError("id", model.FieldInvalid)
	}
	if err != nil {
		return wrapError("insert list", err)
	}
	return insertMember(ctx, tx, list.ID, list.OwnerID, model.RoleOwner)
}

func checkListLimit(ctx context.Context, tx *sqlx.Tx, ownerID string) error {
	var listCount int
	if err := tx.GetContext(ctx, &listCount, `SELECT COUNT(*) FROM lists WHERE owner_id = ?`, ownerID); err != nil {
		return wrapError("count lists", err)
	}
	if listCount >= model.MaxListsPerUser {
		return model.ErrListLimit
	}
	return nil
}
