package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
)

func TestStatusByErrorCode_CoversContract(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, api.ErrorCode(code.(string)))
	}
}
