package apitest

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// preparedOperation is an operation with its example request and a client that may send it.
type preparedOperation struct {
	contractOperation
	example exampleRequest
	client  *testkit.Client
}

func prepareOperation(server *testkit.Server, operation contractOperation) preparedOperation {
	laundry, example := operation.prepare(server)
	client := laundry.Anna.Client
	if audience := operationCases[operation.OperationID].audience; audience == managers || audience == anyManager {
		client = laundry.Manager.Client
	}
	return preparedOperation{contractOperation: operation, example: example, client: client}
}

func forEachOperation(t *testing.T, test func(server *testkit.Server, operation preparedOperation)) {
	t.Helper()
	server := testkit.NewServer(t)
	for _, operation := range listContractOperations(t) {
		test(server, prepareOperation(server, operation))
	}
}

func (o preparedOperation) sendBody(body any) testkit.Response {
	return o.client.Send(o.method, o.getPath(o.example.id.String(), o.example.query), body)
}

// sendField sends the example body with one field replaced.
func (o preparedOperation) sendField(t *testing.T, field string, value any) testkit.Response {
	t.Helper()
	encoded, err := json.Marshal(o.example.body)
	require.NoError(t, err)
	var body jsonObject
	require.NoError(t, json.Unmarshal(encoded, &body))
	body[field] = value
	return o.sendBody(body)
}

func (o preparedOperation) getJSONFields() openapi3.Schemas {
	if o.example.body == nil {
		return nil
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties
}

func (o preparedOperation) assertRefused(t *testing.T, response testkit.Response, input any) {
	t.Helper()
	var apiError api.Error
	isRefusal := response.Status/100 == 4 && json.Unmarshal(response.Body, &apiError) == nil && apiError.Code.Valid()
	assert.True(t, isRefusal, "%s with %.80q answered %d %s", o.OperationID, input, response.Status, response.Body)
}

func TestEveryOperationRefusesAMalformedOrUnknownID(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(_ *testkit.Server, o preparedOperation) {
		if !strings.Contains(o.path, "{id}") {
			return
		}
		for _, id := range []string{"", "1", "null", "%00", "%ff", "'--", strings.Repeat("a", 5000), uuid.Nil.String(), uuid.NewString()} {
			o.assertRefused(t, o.client.Send(o.method, o.getPath(id, o.example.query), o.example.body), id)
		}
	})
}

func TestEveryOperationRefusesMalformedQueryParameters(t *testing.T) {
	t.Parallel()
	encodeCursor := func(value string) string {
		return base64.RawURLEncoding.EncodeToString([]byte(`{"AfterID":"` + uuid.NewString() + `","AfterValue":` + value + `}`))
	}
	values := []string{
		"x", "\x00", "\xff", "0", "-1", "101", "1e99", "2027-W00", "2027-W53", "2027-W99", "2027-w05", "2027-02-01",
		encodeCursor(`"\u0000"`), encodeCursor("5"), strings.Repeat("A", 2000),
	}
	forEachOperation(t, func(_ *testkit.Server, o preparedOperation) {
		for _, parameter := range o.Parameters {
			for _, value := range values {
				if value == "0" && parameter.Value.Schema.Value.Type.Is(openapi3.TypeBoolean) {
					continue // It means false.
				}
				query, err := url.ParseQuery(o.example.query)
				require.NoError(t, err)
				query.Set(parameter.Value.Name, value)
				o.assertRefused(t, o.client.Send(o.method, o.getPath(o.example.id.String(), query.Encode()), nil), query.Encode())
			}
		}
	})
}

func TestEveryOperationRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(_ *testkit.Server, o preparedOperation) {
		if o.RequestBody == nil {
			return
		}
		for _, body := range []any{nil, "", "{", "null", "[]", `"text"`, "\x00", `{"a":}`, strings.Repeat("[", 60_000)} {
			o.assertRefused(t, o.sendBody(body), body)
		}
	})
}

func listMalformedValues(schema *openapi3.Schema) []any {
	values := []any{nil, jsonObject{}, []any{"x"}, "a\x00b", 1.5, -1, 1e30}
	if schema.Format != "" || schema.Pattern != "" || len(schema.Enum) > 0 {
		values = append(values, "", "x", "25:00", "8:00", "2027-02-30T08:00:00Z", "2027-02-02 08:00", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00")
	}
	return values
}

func TestEveryOperationNamesAMalformedField(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(_ *testkit.Server, o preparedOperation) {
		for field, schema := range o.getJSONFields() {
			for _, value := range listMalformedValues(schema.Value) {
				o.sendField(t, field, value).RequireInvalidField(field)
			}
		}
	})
}

func TestNoOperationFailsOnAFarInstantOrWeek(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(_ *testkit.Server, o preparedOperation) {
		var responses []testkit.Response
		for field, schema := range o.getJSONFields() {
			if schema.Value.Format == "date-time" {
				responses = append(responses, o.sendField(t, field, "1970-01-01T00:00:00+14:00"), o.sendField(t, field, "9998-12-31T23:59:59.999999999-12:00"))
			}
		}
		if o.Parameters.GetByInAndName("query", "week") != nil {
			for _, week := range []string{"0000-W01", "0001-W01", "1850-W10", "9999-W52"} {
				responses = append(responses, o.client.Get(o.getPath(o.example.id.String(), "week="+week)))
			}
		}
		for _, response := range responses {
			assert.Less(t, response.Status, http.StatusInternalServerError, o.OperationID)
		}
	})
}

func TestEveryOperationRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(server *testkit.Server, o preparedOperation) {
		if operationCases[o.OperationID].audience == anyone {
			return
		}
		expiry, secret := jwt.NewNumericDate(server.Clock.Now().AddDate(0, 0, 1)), []byte(server.Settings.JWTSecret)
		validClaims := jwt.RegisteredClaims{ID: server.CreateUser().SessionID.String(), ExpiresAt: expiry}
		sign := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
			token, err := jwt.NewWithClaims(method, claims).SignedString(key)
			require.NoError(t, err)
			return token
		}
		for _, token := range []string{
			" ", "x", "a.b.c", o.client.Token + "x",
			sign(jwt.SigningMethodNone, validClaims, jwt.UnsafeAllowNoneSignatureType),
			sign(jwt.SigningMethodHS256, validClaims, []byte("another-secret-of-at-least-32-bytes")),
			sign(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: validClaims.ID}, secret),
			sign(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: "x", ExpiresAt: expiry}, secret),
			sign(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: expiry}, secret),
		} {
			o.send(server.NewClient(token), o.example).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	})
}
