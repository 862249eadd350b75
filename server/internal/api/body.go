package api

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

var (
	errBodyTooLarge = model.NewError(model.CodeTooLarge, "the request body exceeds its limit: %d KB of JSON, or an image of %d KB",
		defaultMaxBodyBytes>>10, media.MaxUploadBytes>>10)
	errBodyIncomplete = model.NewError(model.CodeRequestTimeout, "the request body did not arrive completely in time")
)

// bufferBody replaces r.Body with a copy in memory, read before the deadline of r's context.
// That separates a failed connection from malformed content: the app retries an edit after a 408 and drops it after a 400.
func bufferBody(w http.ResponseWriter, r *http.Request, maxBytes int64) error {
	if r.ContentLength == 0 {
		return nil
	}
	deadline, _ := r.Context().Deadline()
	if err := http.NewResponseController(w).SetReadDeadline(deadline); err != nil {
		return fmt.Errorf("set read deadline: %w", err)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if err == nil {
		r.Body = io.NopCloser(bytes.NewReader(body))
		return nil
	}
	w.Header().Set("Connection", "close")
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	return errBodyIncomplete
}
