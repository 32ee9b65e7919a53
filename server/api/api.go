// Package api holds the OpenAPI contract and the Go types generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractYAML []byte

// Contract is the parsed openapi.yaml.
var Contract = mustLoadContract()

func mustLoadContract() *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return contract
}
