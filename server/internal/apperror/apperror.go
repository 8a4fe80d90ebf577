// Package apperror defines the errors that a client may see. httpapi maps their
// codes to HTTP statuses and answers any other error with internal_error.
package apperror

import (
	"errors"

	"oblo/api"
)

// Error is a refusal with a code from the contract. Message is technical English
// and is sent to the client, so it never contains internal error text.
type Error struct {
	Code    api.ErrorCode
	Message string
	Details *api.ErrorDetails
	// Cause is logged and never sent.
	Cause error
}

// New creates an error without details.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NotFound covers a missing resource and one that the caller may not know of.
func NotFound(resourceName string) *Error {
	return New(api.ErrorCodeNotFound, resourceName+" not found")
}

// Unauthorized answers a request without a valid session.
func Unauthorized() *Error {
	return New(api.ErrorCodeUnauthorized, "bearer token is missing, invalid, expired or revoked")
}

// Forbidden answers a tenant on a manager operation.
func Forbidden() *Error {
	return New(api.ErrorCodeForbidden, "operation requires the manager role")
}

// Invalid is an invalid_request that names the offending request field.
func Invalid(field, message string) *Error {
	return New(api.ErrorCodeInvalidRequest, message).WithField(field)
}

// WithDetails sets the details and returns e.
func (e *Error) WithDetails(details api.ErrorDetails) *Error {
	e.Details = &details
	return e
}

// WithField sets the details to the offending request field and returns e.
func (e *Error) WithField(field string) *Error {
	return e.WithDetails(api.ErrorDetails{Field: &field})
}

// WithCause sets the underlying error and returns e.
func (e *Error) WithCause(cause error) *Error {
	e.Cause = cause
	return e
}

func (e *Error) Error() string {
	description := string(e.Code) + ": " + e.Message
	if e.Cause != nil {
		description += ": " + e.Cause.Error()
	}
	return description
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
