package guest

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"oskastund/server/internal/model"
)

const (
	heartbeatInterval = 25 * time.Second
	eventWriteTimeout = 10 * time.Second
	// endedVersion is the last event of a stream whose list was deleted or got a new slug or password.
	endedVersion = 0
)

// streamEvents sends the list's content version: at once, after each change and as a heartbeat.
// The script loads the page when it differs, so an update and catching up are the same operation.
func (s *Server) streamEvents(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	request, err := s.readListRequest(w, r.WithContext(ctx))
	cancel()
	w.Header().Set("Cache-Control", "private, no-store")
	switch {
	case err != nil:
		s.writeError(w, r, err)
	case request.isLocked:
		w.WriteHeader(http.StatusUnauthorized)
	case request.isMember:
		w.WriteHeader(http.StatusForbidden)
	case r.Method == http.MethodHead:
		w.Header().Set("Content-Type", "text/event-stream")
	case !s.versions.subscribe(request.ListAccess):
		w.WriteHeader(http.StatusServiceUnavailable)
	default:
		defer s.versions.unsubscribe(request.ID)
		w.Header().Set("Content-Type", "text/event-stream")
		w.Header().Set("X-Accel-Buffering", "no")
		s.sendVersions(r.Context(), w, request.ListAccess)
	}
}

func (s *Server) sendVersions(ctx context.Context, w http.ResponseWriter, granted model.ListAccess) {
	// The server's read timeout would end the stream.
	if err := http.NewResponseController(w).SetReadDeadline(time.Time{}); err != nil {
		s.logger.Error("clearing the stream's read deadline failed", "error", err)
	}
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		state := s.versions.getState(granted.ID)
		// The watcher can be one poll behind this request's own read.
		version := max(state.access.ContentVersion, granted.ContentVersion)
		if state.isDeleted || version > granted.ContentVersion && !hasSameCredentials(state.access, granted) {
			version = endedVersion
		}
		if err := writeEvent(w, version); err != nil || version == endedVersion {
			return
		}
		select {
		case <-state.superseded:
		case <-heartbeat.C:
		case <-s.versions.stopped:
			return
		case <-ctx.Done():
			return
		}
	}
}

func hasSameCredentials(a, b model.ListAccess) bool {
	return a.Slug == b.Slug && getValueOrZero(a.PasswordHash) == getValueOrZero(b.PasswordHash)
}

func writeEvent(w http.ResponseWriter, version int64) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return err
	}
	if _, err := fmt.Fprintf(w, "data: %d\n\n", version); err != nil {
		return err
	}
	if err := controller.Flush(); err != nil {
		return err
	}
	// HTTP/2 resets a stream when its write deadline passes, even while it is idle.
	return controller.SetWriteDeadline(time.Time{})
}
