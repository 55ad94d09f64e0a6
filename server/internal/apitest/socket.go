package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/events"
)

// Socket is a connection to GET /events. It closes when the test ends.
type Socket struct {
	*websocket.Conn

	t *testing.T
}

// DialEvents sends the handshake with header. The socket is nil unless the status is 101.
func (s *Server) DialEvents(header http.Header) (socket *Socket, status int) {
	s.t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+"/events", header)
	require.NotNil(s.t, response, "dial error: %v", err)
	require.NoError(s.t, response.Body.Close())
	if err != nil {
		return nil, response.StatusCode
	}
	s.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: s.t}, response.StatusCode
}

// ConnectEvents returns an authenticated socket whose ready event is already read.
func (s *Server) ConnectEvents(user *Client) *Socket {
	s.t.Helper()
	socket, status := s.DialEvents(nil)
	require.Equal(s.t, http.StatusSwitchingProtocols, status)
	require.NoError(s.t, socket.WriteJSON(map[string]string{"token": user.Token}))
	require.Equal(s.t, events.Event{Type: events.Ready}, socket.ReadEvent())
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() events.Event {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	var event events.Event
	require.NoError(s.t, s.ReadJSON(&event))
	return event
}

// ReadCloseCode requires the next frame to be a close frame, and returns its code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
