package store

import (
	"context"
	"crypto/hmac"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

type signInCode struct {
	CodeMAC string       `db:"code_mac"`
	Locale  model.Locale `db:"locale"`
}

// CreateSignInCode stores the MAC of a code. Earlier codes of email stay valid, because mails can arrive out of order.
func (s *Store) CreateSignInCode(ctx context.Context, email, codeMAC string, locale model.Locale) error {
	const query = `INSERT INTO sign_in_codes (id, email, code_mac, locale, expires_at) VALUES (?, ?, ?, ?, ?)`
	_, err := s.db.ExecContext(ctx, query, model.NewID(), email, codeMAC, locale, getCurrentTime().Add(model.SignInCodeLifetime))
	return wrapError("insert sign-in code", err)
}

// ConsumeSignInCode deletes every code of email when one matches codeMAC, and returns the locale in
// which that one was requested. Otherwise it counts a failure against each and returns model.ErrInvalidCode.
func (s *Store) ConsumeSignInCode(ctx context.Context, email, codeMAC string) (model.Locale, error) {
	var codes []signInCode
	var matchIndex int
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		const query = `
			SELECT code_mac, locale FROM sign_in_codes
			WHERE email = ? AND failure_count < ? AND expires_at > UTC_TIMESTAMP(3) FOR UPDATE`
		if err := tx.SelectContext(ctx, &codes, query, email, model.MaxSignInCodeFailures); err != nil {
			return wrapError("lock sign-in codes", err)
		}
		matchIndex = slices.IndexFunc(codes, func(code signInCode) bool { return hmac.Equal([]byte(code.CodeMAC), []byte(codeMAC)) })
		statement := `DELETE FROM sign_in_codes WHERE email = ?`
		if matchIndex < 0 {
			statement = `UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = ?`
		}
		_, err := tx.ExecContext(ctx, statement, email)
		return wrapError("record sign-in attempt", err)
	})
	if err != nil {
		return "", err
	}
	if matchIndex < 0 {
		return "", model.ErrInvalidCode
	}
	return codes[matchIndex].Locale, nil
}

// DeleteExpiredSignInCodes deletes the codes that can no longer be used.
func (s *Store) DeleteExpiredSignInCodes(ctx context.Context, now time.Time) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= ?`, now)
	return wrapError("delete expired sign-in codes", err)
}
