package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apperror"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError stops the test unless the response is the expected error, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode apperror.Code) contract.APIError {
	r.t.Helper()
	actual := Decode[contract.APIError](r, expectedStatus)
	require.Equal(r.t, string(expectedCode), actual.Code, "response body: %s", r.Body)
	return actual
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func (r Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil || r.Header.Get("Content-Type") != "application/json" {
		return
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
	}))
}

// CountStatuses maps each HTTP status to the number of responses that have it.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
