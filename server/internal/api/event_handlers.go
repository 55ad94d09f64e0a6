package api

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"treadle/server/internal/apperror"
)

// streamEvents handles GET /events. The generated interface cannot express a WebSocket.
func (s *Server) streamEvents(c *echo.Context) error {
	appError := apperror.New(apperror.InvalidRequest, "")
	upgrader := websocket.Upgrader{
		CheckOrigin: s.isOriginAllowed,
		// Recording the failure leaves the response to writeError.
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, _ error) {
			if status == http.StatusForbidden {
				appError.Code = apperror.Forbidden
			}
		},
	}
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		appError.Message = err.Error()
		return appError
	}
	s.Hub.ServeSocket(socket, func(ctx context.Context, token string) (string, error) {
		session, err := s.Accounts.Authenticate(ctx, token)
		return session.User.ID, err
	})
	return nil
}

// isOriginAllowed accepts ALLOWED_ORIGINS and the server's own origin, which React Native sends.
func (s *Server) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get(echo.HeaderOrigin)
	if origin == "" || slices.Contains(s.Config.AllowedOrigins, origin) || strings.HasPrefix(s.Config.PublicURL+"/", origin+"/") {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}
