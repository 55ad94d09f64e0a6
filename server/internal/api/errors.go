package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apperror"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:     http.StatusBadRequest,
	apperror.Unauthorized:       http.StatusUnauthorized,
	apperror.AccountDeleted:     http.StatusUnauthorized,
	apperror.InvalidCredentials: http.StatusForbidden,
	apperror.InvalidResetCode:   http.StatusForbidden,
	apperror.Forbidden:          http.StatusForbidden,
	apperror.RulesNotAccepted:   http.StatusForbidden,
	apperror.NotFound:           http.StatusNotFound,
	apperror.MethodNotAllowed:   http.StatusMethodNotAllowed,
	apperror.EmailTaken:         http.StatusConflict,
	apperror.IDConflict:         http.StatusConflict,
	apperror.NotEnoughPoints:    http.StatusConflict,
	apperror.OutOfStock:         http.StatusConflict,
	apperror.BodyTooLarge:       http.StatusRequestEntityTooLarge,
	apperror.ImageTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.UnsupportedImage:   http.StatusUnsupportedMediaType,
	apperror.RateLimited:        http.StatusTooManyRequests,
	apperror.Internal:           http.StatusInternalServerError,
	apperror.Unavailable:        http.StatusServiceUnavailable,
}

// writeError is the only function that turns an error into a response.
func (s *Server) writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	ctx := c.Request().Context()
	appError := classifyError(err)
	if appError.Code == apperror.Internal && ctx.Err() == nil {
		s.Logger.ErrorContext(ctx, "request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
	}
	if appError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if err := c.JSON(statusByCode[appError.Code], encodeError(appError)); err != nil {
		s.Logger.DebugContext(ctx, "error response not written", "error", err)
	}
}

// classifyError returns the client-facing form of err. The text of an unexpected error is never exposed.
func classifyError(err error) *apperror.Error {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	switch status := echo.StatusCode(err); {
	case status == http.StatusNotFound:
		return apperror.New(apperror.NotFound, "no route has this path")
	case status == http.StatusMethodNotAllowed:
		return apperror.New(apperror.MethodNotAllowed, "the route does not accept this method")
	case status == http.StatusRequestEntityTooLarge:
		return apperror.New(apperror.BodyTooLarge, "the request body is too large")
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return apperror.New(apperror.InvalidRequest, describeDecodingError(err))
	default:
		return apperror.New(apperror.Internal, "Something went wrong. Please try again.")
	}
}

// describeDecodingError returns the cause that Echo's binder or the request validator reported.
func describeDecodingError(err error) string {
	if cause := errors.Unwrap(err); cause != nil {
		return cause.Error()
	}
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError {
		return httpError.Message
	}
	return err.Error()
}

func encodeError(appError *apperror.Error) contract.APIError {
	return contract.APIError{Code: string(appError.Code), Message: appError.Message, Field: omitIfEmpty(appError.Field)}
}
