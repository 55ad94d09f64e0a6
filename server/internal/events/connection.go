package events

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"treadle/server/internal/apperror"
)

// CloseUnauthorized is the close code for a missing, expired or revoked token.
const CloseUnauthorized = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 4096
)

// Authenticator returns the ID of the user of token, or an Unauthorized or AccountDeleted error.
type Authenticator func(ctx context.Context, token string) (string, error)

type connection struct {
	hub          *Hub
	socket       *websocket.Conn
	authenticate Authenticator
	token        string
}

// ServeSocket reads the client's token, then sends events until the client leaves, its token is
// revoked or the hub closes. It closes socket.
func (h *Hub) ServeSocket(socket *websocket.Conn, authenticate Authenticator) {
	client := &connection{hub: h, socket: socket, authenticate: authenticate}
	closeSocket := func() { client.closeSocket(websocket.CloseGoingAway, "") }
	if !h.trackConnection() {
		closeSocket()
		return
	}
	defer h.running.Done()
	defer closeSocket()
	ctx, cancel := context.WithCancel(h.ctx)
	defer cancel()
	// Closing the socket interrupts a blocked read or write.
	context.AfterFunc(ctx, closeSocket)

	socket.SetReadLimit(maxMessageBytes)
	if err := client.readToken(); err != nil {
		client.closeSocket(websocket.ClosePolicyViolation, "the first message must be JSON with a token, within 10 s")
		return
	}
	userID, isValid := client.checkToken(ctx)
	if !isValid {
		return
	}
	queue := h.addQueue(userID)
	defer h.removeQueue(queue)
	go func() {
		client.readUntilClosed()
		cancel()
	}()
	client.writeEvents(ctx, queue)
}

func (c *connection) readToken() error {
	if err := c.socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	_, content, err := c.socket.ReadMessage()
	if err != nil {
		return err
	}
	var message struct {
		Token string `json:"token"`
	}
	err = json.Unmarshal(content, &message)
	c.token = message.Token
	return err
}

// checkToken closes the socket unless the token is valid.
func (c *connection) checkToken(ctx context.Context) (userID string, isValid bool) {
	userID, err := c.authenticate(ctx, c.token)
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		c.closeSocket(CloseUnauthorized, appError.Message)
	} else if err != nil && ctx.Err() == nil {
		c.hub.logger.ErrorContext(ctx, "WebSocket token not checked", "error", err)
		c.closeSocket(websocket.CloseInternalServerErr, "the token could not be checked")
	}
	return userID, err == nil
}

// readUntilClosed discards messages. Reading is what processes pong and close frames.
func (c *connection) readUntilClosed() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) writeEvents(ctx context.Context, queue <-chan Event) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			if c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case event, isOpen := <-queue:
			if !isOpen {
				c.closeSocket(websocket.CloseTryAgainLater, "the client reads events too slowly")
				return
			}
			if !c.handleEvent(ctx, event) {
				return
			}
		}
	}
}

// handleEvent reports whether the connection is still usable.
func (c *connection) handleEvent(ctx context.Context, event Event) bool {
	// Ready follows a period in which TokensRevoked may have been missed.
	if event.Type == TokensRevoked || event.Type == Ready {
		if _, isValid := c.checkToken(ctx); !isValid || event.Type == TokensRevoked {
			return isValid
		}
	}
	event.UserID = ""
	return c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil && c.socket.WriteJSON(event) == nil
}

// closeSocket can be called repeatedly and concurrently. The client receives the first code.
func (c *connection) closeSocket(code int, reason string) {
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason), time.Now().Add(time.Second))
	_ = c.socket.Close()
}
