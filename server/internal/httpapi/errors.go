package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
)

// abortWithError is the only function that writes an error response.
func (h *handlers) abortWithError(c *gin.Context, err error) {
	appError := toAppError(err)
	status := getHTTPStatus(appError.Code)
	hasClientDisconnected := errors.Is(c.Request.Context().Err(), context.Canceled)
	if status >= http.StatusInternalServerError && !hasClientDisconnected {
		h.Logger.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "status", status, "error", err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.AbortWithStatusJSON(status, api.Error{Code: appError.Code, Message: appError.Message, Details: appError.Details})
}

// abortWithDecodingError handles what passed validation but failed the generated decoders.
func (h *handlers) abortWithDecodingError(c *gin.Context, _ error) {
	h.abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "request parameters or body are malformed"))
}

func (h *handlers) abortWithPanic(c *gin.Context, recovered any) {
	h.abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodeBodyTooLarge, fmt.Sprintf("request body exceeds %d bytes", sizeError.Limit))
	}
	if db.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return apperror.New(api.ErrorCodeServiceUnavailable, "service is temporarily unavailable")
	}
	return apperror.New(api.ErrorCodeInternalError, "internal error")
}

// getHTTPStatus lists every code, so that the exhaustive linter reports a new one.
func getHTTPStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized, api.ErrorCodeSignInCodeInvalid, api.ErrorCodeSignInCodeExpired:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeInvitationNotFound:
		return http.StatusNotFound
	case api.ErrorCodeInvalidState, api.ErrorCodeOnlyManager, api.ErrorCodeSlotTaken, api.ErrorCodeSlotNotTaken,
		api.ErrorCodeSlotBlocked, api.ErrorCodeCancellationClosed, api.ErrorCodeCheckInNotOpen,
		api.ErrorCodeCheckInClosed, api.ErrorCodeNotCheckedIn, api.ErrorCodeCheckOutClosed,
		api.ErrorCodeFixedTimeConflict, api.ErrorCodeBlockConflict:
		return http.StatusConflict
	case api.ErrorCodeInvitationExpired, api.ErrorCodeInvitationExhausted:
		return http.StatusGone
	case api.ErrorCodeBodyTooLarge, api.ErrorCodePhotoTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeInvalidEmail, api.ErrorCodeExpiryInPast, api.ErrorCodeApartmentLabelRequired,
		api.ErrorCodeClosesBeforeOpening, api.ErrorCodeSlotLongerThanDay, api.ErrorCodeSlotNotFound,
		api.ErrorCodeSlotInPast, api.ErrorCodeBeyondHorizon, api.ErrorCodeWeeklyLimitReached,
		api.ErrorCodeOutsideOpeningHours, api.ErrorCodeEndsBeforeStart, api.ErrorCodePhotoInvalid:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeServiceUnavailable, api.ErrorCodeMailUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	}
	return http.StatusInternalServerError
}
