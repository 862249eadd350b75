package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"runtime/debug"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
	"oskastund/server/internal/ratelimit"
	"oskastund/server/internal/store"
)

var statusByErrorCode = map[model.ErrorCode]int{
	model.CodeInvalidRequest:        http.StatusBadRequest,
	model.CodeValidationFailed:      http.StatusBadRequest,
	model.CodeInvalidImage:          http.StatusBadRequest,
	model.CodeUnauthorized:          http.StatusUnauthorized,
	model.CodeInvalidCode:           http.StatusUnauthorized,
	model.CodeForbidden:             http.StatusForbidden,
	model.CodeInviteWrongAccount:    http.StatusForbidden,
	model.CodeNotFound:              http.StatusNotFound,
	model.CodeListNotFound:          http.StatusNotFound,
	model.CodeItemNotFound:          http.StatusNotFound,
	model.CodeInviteNotFound:        http.StatusNotFound,
	model.CodeRequestTimeout:        http.StatusRequestTimeout,
	model.CodeAlreadyReserved:       http.StatusConflict,
	model.CodeAlreadyMember:         http.StatusConflict,
	model.CodeInviteAlreadyAccepted: http.StatusConflict,
	model.CodeItemLimit:             http.StatusConflict,
	model.CodeListLimit:             http.StatusConflict,
	model.CodeMemberLimit:           http.StatusConflict,
	model.CodeInviteExpired:         http.StatusGone,
	model.CodeInviteRevoked:         http.StatusGone,
	model.CodeTooLarge:              http.StatusRequestEntityTooLarge,
	model.CodeRateLimited:           http.StatusTooManyRequests,
	model.CodeInternal:              http.StatusInternalServerError,
	model.CodeMailFailed:            http.StatusBadGateway,
	model.CodeUnavailable:           http.StatusServiceUnavailable,
}

// writeError sends the error body for err. The cause of a 5xx is logged and never sent.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	clientError := toClientError(r, err)
	status := statusByErrorCode[clientError.Code]
	if status >= http.StatusInternalServerError {
		s.Logger.Error("request failed", "method", r.Method, "route", r.Pattern, "error", err)
	}
	if limitError, isRateLimited := errors.AsType[rateLimitError](err); isRateLimited {
		ratelimit.SetRetryAfter(w, limitError.retryAfter)
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(toErrorBody(clientError)); err != nil {
		s.Logger.Debug("error response not delivered", "error", err)
	}
}

// writeRequestError sends the error body for a parameter or body that could not be decoded.
func (s *Server) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, wrapDecodeError(err))
}

func wrapDecodeError(err error) error {
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return model.NewFieldError(typeError.Field, model.FieldInvalid)
	}
	return model.NewError(model.CodeInvalidRequest, "%v", err)
}

func toClientError(r *http.Request, err error) *model.Error {
	if domainError, isDomainError := errors.AsType[*model.Error](err); isDomainError {
		return domainError
	}
	_, isFileError := errors.AsType[*fs.PathError](err)
	switch {
	case errors.Is(err, media.ErrTooManyBytes), errors.Is(err, media.ErrTooManyPixels):
		return model.NewError(model.CodeTooLarge, "%v", err)
	case errors.Is(err, media.ErrUnsupportedFormat):
		return model.NewError(model.CodeInvalidImage, "%v", err)
	case errors.Is(err, media.ErrNotFound):
		return model.ErrNotFound
	case store.IsUnavailable(err), isFileError, r.Context().Err() != nil:
		return model.NewError(model.CodeUnavailable, "the request timed out, or the database or media directory is unavailable; retry later")
	}
	return model.NewError(model.CodeInternal, "the server failed to handle the request")
}

func toErrorBody(clientError *model.Error) openapi.ErrorBody {
	body := openapi.ErrorBody{Code: string(clientError.Code), Message: clientError.Message}
	if len(clientError.Fields) > 0 {
		fields := map[string]string{}
		for field, problem := range clientError.Fields {
			fields[field] = string(problem)
		}
		body.Fields = &fields
	}
	if clientError.Code == model.CodeAlreadyReserved {
		body.ReservedUnits = &clientError.ReservedUnits
	}
	return body
}

func (s *Server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch cause := recover(); cause {
			case nil:
			case http.ErrAbortHandler:
				panic(cause)
			default:
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
