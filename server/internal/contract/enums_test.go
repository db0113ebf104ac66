package contract

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	openapi "kilopost/api"
)

func TestSystemTypesEqualTheDocumentsEnum(t *testing.T) {
	document, err := openapi.LoadDocument()
	require.NoError(t, err)

	require.Equal(t, fmt.Sprint(document.Components.Schemas["SystemType"].Value.Enum), fmt.Sprint(SystemTypes))
}
