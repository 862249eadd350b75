package store

import (
	"context"
	"database/sql"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const maxDeadlockAttempts = 3

// OnListChange registers a listener that runs after this process commits a write to a list or
// deletes one. It runs on the writer's goroutine and must not block.
func (s *Store) OnListChange(listener func(listID string)) {
	s.listenerMutex.Lock()
	defer s.listenerMutex.Unlock()
	s.listChangeListeners = append(s.listChangeListeners, listener)
}

func (s *Store) notifyListChange(listID string) {
	s.listenerMutex.RLock()
	defer s.listenerMutex.RUnlock()
	for _, listener := range s.listChangeListeners {
		listener(listID)
	}
}

// writeListAsGuest runs write with the list row locked, and advances content_version only, so that
// members cannot observe the write. It returns model.ErrListNotFound when listID is unknown.
func (s *Store) writeListAsGuest(ctx context.Context, listID string, write func(tx *sqlx.Tx, list model.GiftList) error) error {
	return s.writeList(ctx, listID, func(tx *sqlx.Tx, list model.GiftList) error {
		if err := write(tx, list); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `UPDATE lists SET content_version = content_version + 1 WHERE id = ?`, listID)
		return wrapError("advance content version", err)
	})
}

// writeListAsMember runs write with the list row locked, and advances content_version and updated_at.
// It returns model.ErrListNotFound when listID is unknown or userID is not a member.
func (s *Store) writeListAsMember(ctx context.Context, listID, userID string, write func(tx *sqlx.Tx, list model.GiftList) error) error {
	return s.writeList(ctx, listID, func(tx *sqlx.Tx, list model.GiftList) error {
		if err := checkMembership(ctx, tx, listID, userID); err != nil {
			return err
		}
		if err := write(tx, list); err != nil {
			return err
		}
		return markListUpdated(ctx, tx, listID)
	})
}

// writeList locks the list row before any other read. That serialises all writes to one list,
// which rules out overselling and keeps every count-then-insert within its limit.
func (s *Store) writeList(ctx context.Context, listID string, write func(tx *sqlx.Tx, list model.GiftList) error) error {
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		var list model.GiftList
		if err := tx.GetContext(ctx, &list, `SELECT `+listColumns+` FROM lists WHERE id = ? FOR UPDATE`, listID); err != nil {
			return wrapFindError("lock list", err, model.ErrListNotFound)
		}
		return write(tx, list)
	})
	if err == nil {
		s.notifyListChange(listID)
	}
	return err
}

// markListUpdated records a member's write. updated_at increases strictly, even within one
// millisecond or between servers whose clocks differ.
func markListUpdated(ctx context.Context, tx *sqlx.Tx, listID string) error {
	const query = `
		UPDATE lists
		SET content_version = content_version + 1,
			updated_at = GREATEST(UTC_TIMESTAMP(3), updated_at + INTERVAL 1000 MICROSECOND)
		WHERE id = ?`
	_, err := tx.ExecContext(ctx, query, listID)
	return wrapError("mark list updated", err)
}

// runTransaction commits when write returns nil. READ COMMITTED takes no gap locks, so writes to
// different lists do not block each other. After a deadlock, write runs again.
func (s *Store) runTransaction(ctx context.Context, write func(tx *sqlx.Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := s.runWithOptions(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted}, write)
		if attempt == maxDeadlockAttempts || !hasErrorNumber(err, errorDeadlock) {
			return err
		}
	}
}

// readSnapshot runs read in a read-only transaction whose queries all see the same state.
func (s *Store) readSnapshot(ctx context.Context, read func(tx *sqlx.Tx) error) error {
	return s.runWithOptions(ctx, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, read)
}

func (s *Store) runWithOptions(ctx context.Context, options *sql.TxOptions, run func(tx *sqlx.Tx) error) error {
	tx, err := s.db.BeginTxx(ctx, options)
	if err != nil {
		return wrapError("begin transaction", err)
	}
	defer tx.Rollback() //nolint:errcheck // After a commit it does nothing; otherwise the first error is the one to report.
	if err := run(tx); err != nil {
		return err
	}
	return wrapError("commit transaction", tx.Commit())
}
