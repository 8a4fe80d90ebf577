package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"oblo/internal/apperror"
	"oblo/internal/auth"
	"oblo/internal/photo"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxUploadBodyBytes is the largest photo and the other form fields.
	maxUploadBodyBytes = photo.MaxByteCount + maxJSONBodyBytes
	requestTimeout     = 15 * time.Second
	// UploadTimeout allows for a photo over a weak mobile connection.
	UploadTimeout    = 2 * time.Minute
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

type callerKey struct{}

func (h *handlers) setResponseHeaders(c *gin.Context) {
	c.Header("Server-Time", h.Clock.Now().UTC().Format(serverTimeLayout))
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// limitRequest bounds the body's size and the time for which a request may wait on PostgreSQL.
func (h *handlers) limitRequest(c *gin.Context) {
	maxBodyBytes, timeout := int64(maxJSONBodyBytes), requestTimeout
	if h.operations.getOperation(c).isUpload {
		maxBodyBytes, timeout = maxUploadBodyBytes, UploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

// authenticate stores the caller for getCaller, unless the contract marks the operation as public.
func (h *handlers) authenticate(c *gin.Context) {
	if h.operations.getOperation(c).isPublic {
		return
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		h.abortWithError(c, apperror.Unauthorized())
		return
	}
	ctx := c.Request.Context()
	caller, err := h.Auth.Authenticate(ctx, token)
	if err != nil {
		h.abortWithError(c, err)
		return
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, callerKey{}, caller))
}

// getCaller returns the authenticated caller. In a public operation its ids are nil UUIDs.
func getCaller(ctx context.Context) auth.Caller {
	caller, _ := ctx.Value(callerKey{}).(auth.Caller)
	return caller
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).UserID
}

func getClientIP(ctx context.Context) string {
	c, _ := ctx.Value(gin.ContextKey).(*gin.Context)
	return c.ClientIP()
}
