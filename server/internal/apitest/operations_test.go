package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// audience says who may call an operation. The owner is the tenant to whom a record belongs.
type audience int

const (
	anyone audience = iota
	anyUser
	anyManager
	members
	managers
	owner
	ownerAndManagers
)

// exampleRequest is a request that succeeds for an operation's audience.
type exampleRequest struct {
	id    uuid.UUID
	query string
	body  any
	// form replaces body in the multipart operation.
	form map[string]string
}

// operationCase creates the records that an operation needs and returns a request on them.
type operationCase struct {
	audience audience
	prepare  func(laundry *testkit.Laundry) exampleRequest
}

// contractOperation is an operation of openapi.yaml.
type contractOperation struct {
	*openapi3.Operation
	method string
	path   string
}

func listContractOperations(t *testing.T) []contractOperation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []contractOperation
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations, contractOperation{Operation: operation, method: method, path: path})
		}
	}
	return operations
}

// prepare adds a building to server, ten minutes before Monday's first slot, and builds the example request on it.
func (o contractOperation) prepare(server *testkit.Server) (*testkit.Laundry, exampleRequest) {
	server.Clock.Set(testkit.ParseZurichTime(mondayMorning).Add(-10 * time.Minute))
	laundry := server.CreateLaundry()
	return laundry, operationCases[o.OperationID].prepare(laundry)
}

func (o contractOperation) getPath(id, query string) string {
	return strings.Replace(o.path, "{id}", id, 1) + "?" + query
}

func (o contractOperation) send(client *testkit.Client, request exampleRequest) testkit.Response {
	if request.form != nil {
		return client.PostFaultForm(request.form, nil)
	}
	return client.Send(o.method, o.getPath(request.id.String(), request.query), request.body)
}

// withRecord builds a case on the record that getID returns, with a fixed query and body.
func withRecord(audience audience, getID func(*testkit.Laundry) uuid.UUID, query string, body any) operationCase {
	return operationCase{audience, func(laundry *testkit.Laundry) exampleRequest {
		return exampleRequest{id: getID(laundry), query: query, body: body}
	}}
}

// withBody builds a case without a path id, whose body depends on the building.
func withBody(audience audience, getBody func(*testkit.Laundry) any) operationCase {
	return operationCase{audience, func(laundry *testkit.Laundry) exampleRequest { return exampleRequest{body: getBody(laundry)} }}
}
