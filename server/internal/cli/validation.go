package cli

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"oblo/api"
)

// flagValue is a flag's value with the name of its schema in openapi.yaml.
type flagValue struct {
	schemaName string
	value      any
}

// validateFlags applies the contract's limits, which the HTTP middleware applies to requests.
func validateFlags(valuesByFlagName map[string]flagValue) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	for _, flagName := range slices.Sorted(maps.Keys(valuesByFlagName)) {
		entry := valuesByFlagName[flagName]
		if entry.value == "" {
			return fmt.Errorf("-%s is required", flagName)
		}
		err := contract.Components.Schemas[entry.schemaName].Value.VisitJSON(entry.value)
		if schemaError, isInvalid := errors.AsType[*openapi3.SchemaError](err); isInvalid {
			return fmt.Errorf("-%s is invalid: %s", flagName, schemaError.Reason)
		}
	}
	return nil
}
