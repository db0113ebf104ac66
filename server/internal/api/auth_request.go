package api

import (
	"context"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"

	"kilopost/internal/auth"
)

// authenticateRequest is the validation middleware's AuthenticationFunc. It adds the principal to the request's context.
func (s *Server) authenticateRequest(ctx context.Context, input *openapi3filter.AuthenticationInput) error {
	principal, err := s.authenticateScheme(ctx, input)
	if err != nil {
		return err
	}
	// The middleware passes this same request to the handler, and has no other way to hand a value on.
	request := input.RequestValidationInput.Request
	*request = *request.WithContext(auth.WithPrincipal(request.Context(), principal))
	return nil
}

func (s *Server) authenticateScheme(ctx context.Context, input *openapi3filter.AuthenticationInput) (auth.Principal, error) {
	request := input.RequestValidationInput.Request
	switch input.SecuritySchemeName {
	case "accessToken":
		return s.auth.AuthenticateAccessToken(ctx, getBearerToken(request))
	case "mediaToken":
		// The middleware's router matches the escaped path.
		cameraID, err := url.PathUnescape(input.RequestValidationInput.PathParams["cameraId"])
		if err != nil {
			return auth.Principal{}, auth.ErrInvalidToken
		}
		return s.auth.AuthenticateMediaToken(ctx, request.URL.Query().Get("token"), cameraID)
	default:
		return auth.Principal{}, auth.ErrInvalidToken
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// getPrincipal returns the request's principal. Without one it returns a principal that has no areas, for which
// every staff query is empty.
func getPrincipal(ctx context.Context) auth.Principal {
	principal, _ := auth.GetPrincipal(ctx)
	return principal
}
