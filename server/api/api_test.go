package api

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	require.NoError(t, Contract.Validate(t.Context()))
}
