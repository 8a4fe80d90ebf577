package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"oblo/api"
	"oblo/internal/notification"
)

func (h *handlers) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	caller := getCaller(ctx)
	return api.RegisterPushToken204Response{}, h.Notification.RegisterDevice(ctx, notification.Device{
		UserID:    caller.UserID,
		SessionID: caller.SessionID,
		Token:     request.Body.Token,
		Platform:  request.Body.Platform,
	})
}

// openEventSocket is a plain Gin handler, because an upgrade needs the raw connection.
func (h *handlers) openEventSocket(c *gin.Context) {
	caller := getCaller(c.Request.Context())
	if err := h.Realtime.OpenSocket(c.Writer, c.Request, caller.UserID, caller.SessionID); err != nil {
		h.abortWithError(c, err)
	}
}
