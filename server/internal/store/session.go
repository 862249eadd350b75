package store

import (
	"context"
	"time"

	"oskastund/server/internal/model"
)

// CreateSession returns the id of a new session of userID.
func (s *Store) CreateSession(ctx context.Context, userID string) (string, error) {
	sessionID := model.NewID()
	const query = `INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)`
	_, err := s.db.ExecContext(ctx, query, sessionID, userID, getCurrentTime().Add(model.SessionLifetime))
	return sessionID, wrapError("insert session", err)
}

// FindSessionUser returns model.ErrUnauthorized when the session has ended.
func (s *Store) FindSessionUser(ctx context.Context, sessionID string) (model.User, error) {
	const query = `
		SELECT ` + userColumns + ` FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.expires_at > UTC_TIMESTAMP(3)`
	var user model.User
	err := s.db.GetContext(ctx, &user, query, sessionID)
	return user, wrapFindError("find session", err, model.ErrUnauthorized)
}

// DeleteSession ends a session.
func (s *Store) DeleteSession(ctx context.Context, sessionID string) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM sessions WHERE id = ?`, sessionID)
	return wrapError("delete session", err)
}

// DeleteExpiredSessions deletes the sessions that can no longer authenticate.
func (s *Store) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM sessions WHERE expires_at <= ?`, now)
	return wrapError("delete expired sessions", err)
}
