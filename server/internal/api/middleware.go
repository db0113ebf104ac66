package api

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"runtime/debug"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"kilopost/internal/contract"
)

const (
	// requestTimeout is half of the app's timeout, so that the app gets a 503 and not silence.
	requestTimeout = 5 * time.Second
	// maxQueryBytes fits 50 ids of 64 percent-encoded Thai characters.
	maxQueryBytes = 32 << 10
)

// setCrossOriginHeaders admits origins to the JSON routes and the event stream. Media has a policy of its own.
func setCrossOriginHeaders(origins []string, next http.Handler) http.Handler {
	mediaHandler := setMediaHeaders(next)
	dataHandler := next
	// The library reads an empty list as "every origin".
	if len(origins) > 0 {
		dataHandler = cors.Handler(cors.Options{
			AllowedOrigins: origins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost},
			AllowedHeaders: []string{"Accept", "Authorization", "Cache-Control", "Content-Type", "If-None-Match", "Pragma"},
			ExposedHeaders: []string{"Age", "Date", "ETag", "Retry-After"},
			MaxAge:         int(time.Hour.Seconds()),
		})(next)
	}
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, mediaPathPrefix) {
			mediaHandler.ServeHTTP(w, r)
		} else {
			dataHandler.ServeHTTP(w, r)
		}
	})
}

// resolveClientAddress stores the peer's address, and replaces it with the forwarded one when the peer is trusted.
func resolveClientAddress(trustedProxies []string) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		if len(trustedProxies) > 0 {
			next = middleware.ClientIPFromXFF(trustedProxies...)(next)
		}
		return middleware.ClientIPFromRemoteAddr(next)
	}
}

// setRequestDeadline bounds every query of a request. Streams set their own deadlines.
func setRequestDeadline(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path != eventStreamPath && !strings.HasPrefix(r.URL.Path, mediaPathPrefix) {
			ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
			defer cancel()
			r = r.WithContext(ctx)
		}
		next.ServeHTTP(w, r)
	})
}

// recoverPanics replaces chi's Recoverer, which prints unstructured text and sends no problem document.
func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				s.logger.Error("handler panicked", "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
				s.writeError(w, r, newProblem(http.StatusInternalServerError, contract.ProblemCodeInternal, ""))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func (s *Server) checkRequestTarget(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := validateRequestTarget(r.URL); err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// validateRequestTarget refuses a query that url.URL.Query would silently truncate, and text that PostgreSQL rejects.
func validateRequestTarget(target *url.URL) error {
	if size := len(target.RawQuery); size > maxQueryBytes {
		detail := fmt.Sprintf("query must have at most %d bytes, got %d", maxQueryBytes, size)
		return newProblem(http.StatusRequestURITooLong, contract.ProblemCodeRequestTooLarge, detail)
	}
	query, err := url.QueryUnescape(target.RawQuery)
	if err != nil || strings.Contains(target.RawQuery, ";") {
		return newInvalidRequest("query must be percent-encoded")
	}
	if text := target.Path + "?" + query; !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return newInvalidRequest("path and query must be UTF-8 without NUL characters")
	}
	return nil
}
