package api

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

const (
	unmatchedRoute = "unmatched"
	// statusClientClosedRequest is nginx's code for a client that left before the response.
	statusClientClosedRequest = 499
)

// observeRequests logs and measures each request by its route pattern. A path or a query can hold a token, search
// text or a tile, so neither is ever recorded.
func (s *Server) observeRequests(router chi.Routes) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			writer := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(writer, r)
			duration := time.Since(startTime)

			// Find also names the route of a request that was rejected before routing.
			route := cmp.Or(router.Find(chi.NewRouteContext(), r.Method, r.URL.EscapedPath()), unmatchedRoute)
			status := cmp.Or(writer.Status(), http.StatusOK)
			if status >= http.StatusInternalServerError && isRequestCanceled(r) {
				status = statusClientClosedRequest
			}
			s.metrics.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
			s.logger.LogAttrs(r.Context(), getRequestLogLevel(route, status), "request",
				slog.String("requestId", middleware.GetReqID(r.Context())),
				slog.String("method", r.Method),
				slog.String("route", route),
				slog.Int("status", status),
				slog.Int("bytes", writer.BytesWritten()),
				slog.Float64("durationMs", float64(duration.Microseconds())/1000),
			)
		})
	}
}

func getRequestLogLevel(route string, status int) slog.Level {
	isPolled := route == "/healthz" || route == "/readyz" || strings.HasPrefix(route, mediaPathPrefix)
	switch {
	case status >= http.StatusInternalServerError:
		return slog.LevelWarn
	case status < http.StatusBadRequest && isPolled:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

func isRequestCanceled(r *http.Request) bool {
	return errors.Is(r.Context().Err(), context.Canceled)
}
