package store

import (
	"context"
	"encoding/json"
	"time"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

// AttemptPassword calls verify unless clientHash is locked out, and records a failure when it returns false.
// verify runs with the client's row locked, so parallel attempts on any number of servers count one by one.
func (s *Store) AttemptPassword(ctx context.Context, clientHash string, verify func() (bool, error)) (result model.PasswordResult, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		failures, err := lockPasswordFailures(ctx, tx, clientHash)
		if err != nil {
			return err
		}
		result = model.PasswordResult{RetryAfter: failures.GetRetryAfter(getCurrentTime())}
		if result.RetryAfter > 0 {
			return nil
		}
		if result.IsCorrect, err = verify(); err != nil || result.IsCorrect {
			return err
		}
		encoded, err := json.Marshal(failures.Add(getCurrentTime()))
		if err != nil {
			return wrapError("encode password failures", err)
		}
		_, err = tx.ExecContext(ctx, `UPDATE password_attempts SET failure_times = ? WHERE client_hash = ?`, string(encoded), clientHash)
		return wrapError("record password failure", err)
	})
	return result, err
}

// DeleteExpiredPasswordAttempts deletes the clients whose last attempt is an hour old, well past any lockout.
func (s *Store) DeleteExpiredPasswordAttempts(ctx context.Context) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM password_attempts WHERE attempted_at < ?`, getCurrentTime().Add(-time.Hour))
	return wrapError("delete expired password attempts", err)
}

func lockPasswordFailures(ctx context.Context, tx *sqlx.Tx, clientHash string) (model.PasswordFailures, error) {
	const upsert = `
		INSERT INTO password_attempts (client_hash, failure_times, attempted_at) VALUES (?, '[]', UTC_TIMESTAMP(3))
		ON DUPLICATE KEY UPDATE attempted_at = UTC_TIMESTAMP(3)`
	if _, err := tx.ExecContext(ctx, upsert, clientHash); err != nil {
		return nil, wrapError("lock password attempts", err)
	}
	var encoded []byte
	if err := tx.GetContext(ctx, &encoded, `SELECT failure_times FROM password_attempts WHERE client_hash = ?`, clientHash); err != nil {
		return nil, wrapError("find password failures", err)
	}
	var failures model.PasswordFailures
	err := json.Unmarshal(encoded, &failures)
	return failures, wrapError("decode password failures", err)
}
