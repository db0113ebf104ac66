package api

import (
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	openapi "kilopost/api"
	"kilopost/internal/contract"
)

const (
	eventStreamPath = "/staff/events"
	mediaPathPrefix = "/media/"
	maxBodyBytes    = 16 << 10
)

func (s *Server) newRouter(options Options) (http.Handler, error) {
	document, err := openapi.LoadDocument()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(
		middleware.RequestID,
		s.observeRequests(router),
		s.recoverPanics,
		resolveClientAddress(options.TrustedProxies),
		middleware.RequestSize(maxBodyBytes),
		s.checkRequestTarget,
		setRequestDeadline,
		// This also authenticates. It is on the root router, so that no route can be added without a contract.
		s.validateRequests(document),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, errRouteNotFound) })

	router.Get(eventStreamPath, s.streamStaffEvents)
	s.mountMediaRoutes(router)
	handlers := contract.NewStrictHandlerWithOptions(s, nil, contract.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeBindingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	contract.HandlerWithOptions(handlers, contract.ChiServerOptions{
		BaseRouter:       router.With(encodeResponses(listPublicRoutes(document)), s.cacheStaffLists),
		ErrorHandlerFunc: s.writeBindingError,
	})

	// A cache hit is answered before the router, because request validation would halve its throughput.
	return setCrossOriginHeaders(options.CORSOrigins, s.cacheSharedResponses(router)), nil
}

// listPublicRoutes returns the patterns of the routes whose responses may be stored by any cache.
func listPublicRoutes(document *openapi3.T) []string {
	var patterns []string
	for pattern, path := range document.Paths.Map() {
		if path.Get != nil && slices.Contains(path.Get.Tags, "public") {
			patterns = append(patterns, pattern)
		}
	}
	return patterns
}
