package integration

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

type object = map[string]any

// client calls one instance, as a signed-in user once it has a token.
type client struct {
	t        testing.TB
	instance *instance
	header   http.Header
	token    string
	user     api.User
}

type response struct {
	t      testing.TB
	status int
	header http.Header
	body   string
}

var clientCount atomic.Uint32

// newClient returns a signed-out client with an address of its own.
func (i *instance) newClient(t testing.TB) client {
	address := fmt.Sprintf("2001:db8:%x::1", clientCount.Add(1)%0x10000)
	return client{t: t, instance: i, header: http.Header{"X-Forwarded-For": {address}}}
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withToken(token string) client {
	c.token = token
	return c.withHeader("Authorization", "Bearer "+token)
}

func (c client) withInstance(other *instance) client {
	c.instance = other
	return c
}

func (c client) get(path string) response {
	c.t.Helper()
	return c.send(http.MethodGet, path, nil)
}

func (c client) post(path string, body object) response {
	c.t.Helper()
	return c.send(http.MethodPost, path, body)
}

func (c client) send(method, path string, body object) response {
	c.t.Helper()
	if body == nil {
		return c.sendText(method, path, "")
	}
	return c.sendText(method, path, encodeJSON(c.t, body))
}

// sendText and its callers report failures with assert, not require, so that
// tests can send from several goroutines.
func (c client) sendText(method, path, body string) response {
	c.t.Helper()
	request, err := http.NewRequest(method, "http://"+c.instance.address+path, strings.NewReader(body))
	if !assert.NoError(c.t, err) {
		return response{t: c.t}
	}
	request.Header = c.header
	received, err := c.instance.httpClient.Do(request)
	if !assert.NoError(c.t, err) {
		return response{t: c.t}
	}
	defer received.Body.Close()
	receivedBody, err := io.ReadAll(received.Body)
	assert.NoError(c.t, err)

	result := response{t: c.t, status: received.StatusCode, header: received.Header, body: string(receivedBody)}
	assert.NoError(c.t, validateResponse(request, result), "%s %s breaks openapi.yaml", method, path)
	return result
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := openapi3.NewLoader().LoadFromFile("../api/openapi.yaml")
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

func validateResponse(request *http.Request, result response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return nil // The page, its assets and preflight requests are not in the contract.
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Body:                   io.NopCloser(strings.NewReader(result.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

func (r response) requireStatus(expectedStatus int) response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, r.body)
	return r
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	var refusal api.Error
	require.NoError(r.t, json.Unmarshal([]byte(r.requireStatus(expectedStatus).body), &refusal))
	require.Equal(r.t, expectedCode, refusal.Code, r.body)
	return refusal
}

func (r response) requireFieldErrors(expectedFields ...string) {
	r.t.Helper()
	refusal := r.requireError(422, "validation_failed")
	require.ElementsMatch(r.t, expectedFields, slices.Collect(maps.Keys(refusal.FieldErrors)), r.body)
}

// decodeBody requires status 200 and returns the body.
func decodeBody[Body any](r response) (body Body) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal([]byte(r.requireStatus(200).body), &body))
	return body
}

func encodeJSON(t testing.TB, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	assert.NoError(t, err)
	return string(encoded)
}
