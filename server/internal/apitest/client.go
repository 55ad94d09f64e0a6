package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
)

// Password is the password of every user that RegisterUser creates.
const Password = "correct horse battery"

// Client sends requests, with Token if it is set. It is safe for concurrent use.
type Client struct {
	URL   string
	Token string
	User  contract.User
	// HTTP is never http.DefaultClient, whose connections every httptest.Server.Close interrupts.
	HTTP *http.Client

	t *testing.T
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return &Client{URL: s.URL, HTTP: s.httpClient, t: s.t}
}

// RegisterUser creates an account with a unique address and returns a signed-in client.
func (s *Server) RegisterUser() *Client {
	s.t.Helper()
	client := s.NewClient()
	credentials := contract.Credentials{Email: uuid.NewString() + "@treadle.test", Password: Password}
	session := Decode[contract.AuthSession](client.Send(http.MethodPost, "/auth/register", credentials), http.StatusCreated)
	client.Token, client.User = session.Token, session.User
	return client
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Do(c.NewRequest(method, path, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Do(c.NewRequest(method, path, bytes.NewReader(encoded)))
}

// NewRequest returns a request with the token and, if it has a body, the JSON content type.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, body)
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request. A JSON response that does not match openapi.yaml fails the test.
func (c *Client) Do(request *http.Request) Response {
	c.t.Helper()
	httpResponse, err := c.HTTP.Do(request)
	require.NoError(c.t, err)
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, httpResponse.Body.Close())
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: c.t}
	response.assertMatchesContract(request)
	return response
}

// SendConcurrently calls send requestCount times in parallel and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for i := range responses {
		group.Go(func() { responses[i] = send(i) })
	}
	group.Wait()
	return responses
}
