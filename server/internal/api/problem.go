package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"kilopost/internal/auth"
	"kilopost/internal/catalog"
	"kilopost/internal/contract"
)

// problem is an error whose content is fit for a client.
type problem struct {
	status     int
	code       contract.ProblemCode
	detail     string
	retryAfter time.Duration
}

var (
	errRouteNotFound = newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, "no route has this path")
	errNotReady      = newProblem(http.StatusServiceUnavailable, contract.ProblemCodeUnavailable, "server is not ready")
)

func newProblem(status int, code contract.ProblemCode, detail string) *problem {
	return &problem{status: status, code: code, detail: detail}
}

func newInvalidRequest(detail string) *problem {
	return newProblem(http.StatusBadRequest, contract.ProblemCodeInvalidRequest, detail)
}

func (p *problem) Error() string {
	return fmt.Sprintf("%s: %s", p.code, p.detail)
}

// findProblem returns the problem that describes err, or nil when err is a failure of the server or its database.
func findProblem(err error) *problem {
	if described, ok := errors.AsType[*problem](err); ok {
		return described
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		detail := fmt.Sprintf("body must have at most %d bytes", tooLarge.Limit)
		return newProblem(http.StatusRequestEntityTooLarge, contract.ProblemCodeRequestTooLarge, detail)
	}
	switch {
	case errors.Is(err, auth.ErrInvalidToken):
		return newProblem(http.StatusUnauthorized, contract.ProblemCodeUnauthorized, auth.ErrInvalidToken.Error())
	case errors.Is(err, catalog.ErrPointNotFound):
		return newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, catalog.ErrPointNotFound.Error())
	case errors.Is(err, catalog.ErrNoReading):
		return newProblem(http.StatusNotFound, contract.ProblemCodeNoReading, catalog.ErrNoReading.Error())
	default:
		return nil
	}
}

// writeError sends err as a problem document. An error that no problem describes is logged, and sent as a 503
// without its text.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := findProblem(err)
	if failure == nil {
		failure = newProblem(http.StatusServiceUnavailable, contract.ProblemCodeUnavailable, "")
		if !isRequestCanceled(r) {
			s.logger.Error("request failed", "requestId", middleware.GetReqID(r.Context()), "error", err)
		}
	}

	header := w.Header()
	header.Set("Content-Type", "application/problem+json")
	header.Set("Cache-Control", "no-store")
	header.Set("X-Content-Type-Options", "nosniff")
	if failure.code == contract.ProblemCodeUnauthorized {
		header.Set("WWW-Authenticate", "Bearer")
	}
	if failure.retryAfter > 0 {
		header.Set("Retry-After", strconv.Itoa(int(failure.retryAfter.Seconds())))
	}
	body := contract.Problem{Title: http.StatusText(failure.status), Status: failure.status, Code: failure.code}
	if failure.detail != "" {
		body.Detail = &failure.detail
	}
	w.WriteHeader(failure.status)
	_ = json.NewEncoder(w).Encode(body) // A write fails only when the client is gone.
}
