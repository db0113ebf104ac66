package openapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

func TestDocumentIsValid(t *testing.T) {
	document, err := LoadDocument()

	require.NoError(t, err)
	require.NoError(t, document.Validate(t.Context()))
}

// The server validates requests by the rules of OpenAPI 3.0, and Schema.Validate applies those by default.
func TestRequestSchemasUseOnlyOpenAPI30Keywords(t *testing.T) {
	document, err := LoadDocument()
	require.NoError(t, err)

	var schemas []*openapi3.SchemaRef
	for _, path := range document.Paths.Map() {
		for _, operation := range path.Operations() {
			for _, parameter := range operation.Parameters {
				schemas = append(schemas, parameter.Value.Schema)
			}
			if operation.RequestBody != nil {
				schemas = append(schemas, operation.RequestBody.Value.Content.Get("application/json").Schema)
			}
		}
	}

	require.Error(t, document.Components.Schemas["Point"].Validate(t.Context()), "Point has 3.1 keywords")
	for _, schema := range schemas {
		require.NoError(t, schema.Validate(t.Context()))
	}
}
