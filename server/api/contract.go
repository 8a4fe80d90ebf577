// Package api holds the OpenAPI contract with the models and the strict Gin server
// that oapi-codegen generates from it.
package api

import (
	_ "embed" // for the go:embed directive
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses the embedded openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return contract, nil
}
