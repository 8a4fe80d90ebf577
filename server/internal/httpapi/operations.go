package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"oblo/api"
)

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	route    *routers.Route
	isPublic bool
	isUpload bool
}

type routeKey struct {
	method  string
	ginPath string
}

// operationIndex finds an operation by the route that Gin has already matched, which
// saves the validator a second pass of routing.
type operationIndex map[routeKey]operation

func loadOperations() (operationIndex, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	// The authenticate middleware checks tokens. The validator's own check would buffer uploads.
	contract.Security = nil

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, toGinPath.Replace(path)}] = operation{
				route:    &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic: definition.Security != nil && len(*definition.Security) == 0,
				isUpload: definition.RequestBody != nil && definition.RequestBody.Value.Content[gin.MIMEMultipartPOSTForm] != nil,
			}
		}
	}
	return operations, nil
}

func (index operationIndex) getOperation(c *gin.Context) operation {
	return index[routeKey{c.Request.Method, c.FullPath()}]
}
