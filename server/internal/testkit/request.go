package testkit

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
)

// Client sends requests to the router in process. With an empty Token it is anonymous.
type Client struct {
	Token  string
	server *Server
}

// Response is a recorded response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token as its bearer token.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send encodes body as JSON, except that nil is no body and a string is sent as it is.
func (c *Client) Send(method, path string, body any) Response {
	return c.Do(c.NewRequest(method, path, body))
}

// NewRequest builds the request that Send would send.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	var content []byte
	if rawBody, isRaw := body.(string); isRaw {
		content = []byte(rawBody)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, bytes.NewReader(content))
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	return request
}

// Do adds the client's token to request and serves it. It is safe for concurrent use.
func (c *Client) Do(request *http.Request) Response {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.server.App.Handler.ServeHTTP(recorder, request)
	return Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.server.t}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	apiError := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, apiError.Code, "response body: %s", r.Body)
	return apiError
}

// RequireInvalidField fails the test unless the response is an invalid_request that names the field.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	apiError := r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(r.t, &api.ErrorDetails{Field: &expectedField}, apiError.Details, "response body: %s", r.Body)
}

// Decode requires the expected status and returns the JSON body as a T.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "response body: %s", response.Body)
	return value
}

// SendConcurrently calls send from requestCount goroutines that start together, and
// returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses per HTTP status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
