package events

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAFullQueueIsClosedWithoutBlockingOtherConnections(t *testing.T) {
	fullQueue, otherQueue := make(chan Event), make(chan Event, 1)
	hub := &Hub{userIDsByQueue: map[chan Event]string{fullQueue: "slow user", otherQueue: "other user"}}

	hub.dispatchEvent(Event{Type: RewardsChanged})

	_, isOpen := <-fullQueue
	assert.False(t, isOpen)
	assert.Equal(t, Event{Type: RewardsChanged}, <-otherQueue)
}

func TestClosingTheHubEndsAConnectionThatHasNotAuthenticated(t *testing.T) {
	hub := NewHub(&Publisher{Logger: slog.New(slog.DiscardHandler)})
	server := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		if socket, err := new(websocket.Upgrader).Upgrade(response, request, nil); assert.NoError(t, err) {
			hub.ServeSocket(socket, nil)
		}
	}))
	defer server.Close()
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	hub.Close()

	_, _, err = socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
	assert.NoError(t, socket.Close())
}
