package api

import (
	"context"
	"path"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"treadle/server/internal/apperror"
)

const mediaPath = "/media/"

type baseURLContextKey struct{}

// storeBaseURL passes PUBLIC_URL to the handlers or, without it, the address that the client used.
func (s *Server) storeBaseURL(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		baseURL := strings.TrimSuffix(s.Config.PublicURL, "/")
		if baseURL == "" {
			baseURL = c.Scheme() + "://" + request.Host
		}
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), baseURLContextKey{}, baseURL)))
		return next(c)
	}
}

// encodeMediaURL returns the absolute URL of an upload, or nil for the empty ID.
func encodeMediaURL(ctx context.Context, uploadID string) *string {
	if uploadID == "" {
		return nil
	}
	return new(ctx.Value(baseURLContextKey{}).(string) + mediaPath + uploadID)
}

// parseMediaURL returns the upload ID in an optional request field. Nil and the empty string are
// returned unchanged. The host is ignored, because one server can have several addresses.
func parseMediaURL(field string, mediaURL *string) (*string, error) {
	if mediaURL == nil || *mediaURL == "" {
		return mediaURL, nil
	}
	uploadID, err := uuid.Parse(path.Base(*mediaURL))
	if err != nil || !strings.HasSuffix(*mediaURL, mediaPath+uploadID.String()) {
		return nil, apperror.NewInvalidField(field, field+" must be a url that POST /media returned")
	}
	return new(uploadID.String()), nil
}
