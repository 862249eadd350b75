package guest

import (
	"context"
	"fmt"
	"net"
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
		connection, err := startEventStream(w)
		if err != nil {
			s.versions.unsubscribe(request.ID)
			s.logger.Error("starting the event stream failed", "error", err)
			return
		}
		go s.sendVersions(connection, request.ListAccess)
	}
}

// startEventStream sends the response header and takes over the HTTP/1.1 connection. That releases
// the request's buffers and stack, which are most of the memory of an idle stream.
func startEventStream(w http.ResponseWriter) (net.Conn, error) {
	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("X-Accel-Buffering", "no")
	// net/http then sends the body without chunks, to end when the connection closes.
	w.Header().Set("Transfer-Encoding", "identity")
	w.WriteHeader(http.StatusOK)
	connection, _, err := http.NewResponseController(w).Hijack()
	return connection, err
}

// sendVersions owns connection and the subscription to granted.ID.
func (s *Server) sendVersions(connection net.Conn, granted model.ListAccess) {
	defer s.versions.unsubscribe(granted.ID)
	defer connection.Close()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		// The client sends nothing more, so Read returns when either side closes.
		_, _ = connection.Read(make([]byte, 1))
	}()

	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		state := s.versions.getState(granted.ID)
		// The watcher can be one poll behind this request's own read.
		version := max(state.access.ContentVersion, granted.ContentVersion)
		if state.isDeleted || version > granted.ContentVersion && !hasSameCredentials(state.access, granted) {
			version = endedVersion
		}
		if err := writeEvent(connection, version); err != nil || version == endedVersion {
			return
		}
		select {
		case <-state.superseded:
		case <-heartbeat.C:
		case <-s.versions.stopped:
			return
		case <-disconnected:
			return
		}
	}
}

func hasSameCredentials(a, b model.ListAccess) bool {
	return a.Slug == b.Slug && getValueOrZero(a.PasswordHash) == getValueOrZero(b.PasswordHash)
}

func writeEvent(connection net.Conn, version int64) error {
	if err := connection.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return err
	}
	_, err := fmt.Fprintf(connection, "data: %d\n\n", version)
	return err
}
