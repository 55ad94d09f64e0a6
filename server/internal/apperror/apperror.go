// Package apperror defines the errors that the API reports to its clients.
package apperror

import "time"

// Code is the stable, machine-readable identifier of an Error.
type Code string

// The codes that openapi.yaml lists under ApiError.
const (
	InvalidRequest     Code = "invalid_request"
	BodyTooLarge       Code = "body_too_large"
	Unauthorized       Code = "unauthorized"
	AccountDeleted     Code = "account_deleted"
	InvalidCredentials Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	InvalidResetCode   Code = "invalid_reset_code"
	EmailTaken         Code = "email_taken"
	Forbidden          Code = "forbidden"
	NotFound           Code = "not_found"
	MethodNotAllowed   Code = "method_not_allowed"
	RateLimited        Code = "rate_limited"
	RulesNotAccepted   Code = "rules_not_accepted"
	IDConflict         Code = "id_conflict"
	NotEnoughPoints    Code = "not_enough_points"
	OutOfStock         Code = "out_of_stock"
	UnsupportedImage   Code = "unsupported_image"
	ImageTooLarge      Code = "image_too_large"
	Unavailable        Code = "unavailable"
	Internal           Code = "internal"
)

// Error is an expected failure whose message is safe to show to the client.
type Error struct {
	Code    Code
	Message string
	// Field names the request field at fault, if there is one.
	Field string
	// RetryAfter is set for RateLimited.
	RetryAfter time.Duration
}

// ErrAccountDeleted reports a user ID that has no row.
var ErrAccountDeleted = New(AccountDeleted, "This account has been deleted.")

// New returns an Error that concerns the request as a whole.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalidField returns an InvalidRequest Error for one field.
func NewInvalidField(field, message string) *Error {
	return &Error{Code: InvalidRequest, Message: message, Field: field}
}

func (e *Error) Error() string {
	return e.Message
}
