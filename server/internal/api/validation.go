package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"kilopost/internal/contract"
)

const invalidBodyDetail = "body must be application/json that matches the operation's schema"

// validateRequests enforces the document's security requirements, parameters and request bodies.
func (s *Server) validateRequests(document *openapi3.T) func(http.Handler) http.Handler {
	// For a 3.1 document, the library compiles a JSON Schema for each value of each request, which takes longer than
	// most handlers. Request schemas use only keywords that mean the same in 3.0.
	requestDocument := *document
	requestDocument.OpenAPI = "3.0.3"
	return nethttpmiddleware.OapiRequestValidatorWithOptions(&requestDocument, &nethttpmiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: s.authenticateRequest, SkipSettingDefaults: true},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ nethttpmiddleware.ErrorHandlerOpts) {
			s.writeError(w, r, convertValidationError(err))
		},
	})
}

// writeBindingError answers a request that passed validation, but that the generated code cannot decode.
func (s *Server) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	detail := invalidBodyDetail
	if invalid, ok := errors.AsType[*contract.InvalidParamFormatError](err); ok {
		detail = invalid.ParamName + " must be given once, in its documented format"
	}
	s.writeError(w, r, newInvalidRequest(detail))
}

// convertValidationError keeps the library's text out of responses and logs, because it can quote a password.
// An error of the authentication function passes through, so that a database failure is not mistaken for a 401.
func convertValidationError(err error) error {
	if errors.Is(err, routers.ErrMethodNotAllowed) {
		return newProblem(http.StatusMethodNotAllowed, contract.ProblemCodeMethodNotAllowed, "route does not accept this method")
	}
	if errors.Is(err, routers.ErrPathNotFound) {
		return errRouteNotFound
	}
	if described := findProblem(err); described != nil {
		return described
	}
	invalid, ok := errors.AsType[*openapi3filter.RequestError](err)
	switch {
	case !ok:
		return err
	case invalid.Parameter != nil:
		return newInvalidRequest(fmt.Sprintf("%s must be %s", invalid.Parameter.Name, describeSchema(invalid.Parameter.Schema.Value)))
	default:
		return newInvalidRequest(invalidBodyDetail)
	}
}

// describeSchema covers the kinds of parameter that the document has: enums, strings and lists of them.
func describeSchema(schema *openapi3.Schema) string {
	switch {
	case schema.Items != nil && schema.MaxItems != nil:
		return fmt.Sprintf("a list of %d to %d values, each %s", schema.MinItems, *schema.MaxItems, describeSchema(schema.Items.Value))
	case len(schema.Enum) > 0:
		values := make([]string, len(schema.Enum))
		for index, value := range schema.Enum {
			values[index] = fmt.Sprint(value)
		}
		return "one of " + strings.Join(values, ", ")
	case schema.MaxLength != nil:
		return fmt.Sprintf("%d to %d characters long", schema.MinLength, *schema.MaxLength)
	default:
		return "in its documented format"
	}
}
