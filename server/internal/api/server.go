// Package api implements the members' JSON API, which openapi.yaml defines.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/catalog"
	"oskastund/server/internal/clientip"
	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/mail"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

// Options holds the dependencies of a Server. All are required.
type Options struct {
	Store        *store.Store
	Signer       *auth.Signer
	Mail         *mail.Sender
	Media        *media.Library
	LinkPreviews *linkpreview.Service
	Catalog      *catalog.Catalog
	ClientIP     clientip.Resolver
	Logger       *slog.Logger
	// PublicURL has no trailing slash.
	PublicURL string
}

// Server implements openapi.StrictServerInterface.
type Server struct {
	Options
	limiters limiters
	policies map[string]routePolicy
	compress func(http.Handler) http.HandlerFunc
}

// NewServer returns a Server with full rate limit buckets.
func NewServer(options Options) (*Server, error) {
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	limiters := newLimiters()
	return &Server{Options: options, limiters: limiters, policies: buildRoutePolicies(limiters), compress: compress}, nil
}

// Routes registers every operation of openapi.yaml on router.
func (s *Server) Routes(router chi.Router) {
	handler := openapi.NewStrictHandlerWithOptions(s, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeRequestError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	openapi.HandlerWithOptions(handler, openapi.ChiServerOptions{
		BaseRouter:       router.With(normalizeIDParameters),
		ErrorHandlerFunc: s.writeRequestError,
		// The last middleware runs first.
		Middlewares: []openapi.MiddlewareFunc{s.applyRoutePolicy, s.recoverPanic, s.compressJSON},
	})
}

// IsAPIRequest reports whether a request that matches no route expects a JSON error and not a page.
func IsAPIRequest(r *http.Request) bool {
	firstSegment, _, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, "/"), "/")
	return r.Header.Get("Authorization") != "" ||
		slices.Contains([]string{"auth", "me", "lists", "media", "links", "barcode", "ideas"}, firstSegment)
}

// ServeNotFound responds to a request whose method and path match no operation.
func (s *Server) ServeNotFound(w http.ResponseWriter, r *http.Request) {
	s.writeError(w, r, model.NewError(model.CodeNotFound, "no route matches the method and path"))
}

func (s *Server) compressJSON(next http.Handler) http.Handler { return s.compress(next) }

// normalizeIDParameters rewrites the path parameters listId, itemId, userId and inviteId.
func normalizeIDParameters(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		parameters := chi.RouteContext(r.Context()).URLParams
		for index, name := range parameters.Keys {
			if strings.HasSuffix(name, "Id") {
				parameters.Values[index] = model.NormalizeID(parameters.Values[index])
			}
		}
		next.ServeHTTP(w, r)
	})
}
