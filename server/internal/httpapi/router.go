// Package httpapi serves the contract in api/openapi.yaml. A handler calls one
// service method and wraps its result; the rules live in the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/account"
	"oblo/internal/apperror"
	"oblo/internal/auth"
	"oblo/internal/booking"
	"oblo/internal/building"
	"oblo/internal/clock"
	"oblo/internal/fault"
	"oblo/internal/help"
	"oblo/internal/notification"
	"oblo/internal/realtime"
)

// Services are the services behind the handlers.
type Services struct {
	Account      *account.Service
	Auth         *auth.Service
	Help         *help.Service
	Fault        *fault.Service
	Booking      *booking.Service
	Building     *building.Service
	Notification *notification.Service
	Realtime     *realtime.Service
}

// Dependencies are the arguments of NewRouter.
type Dependencies struct {
	Services
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Logger *slog.Logger
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies []string
}

// handlers implements api.StrictServerInterface, with one file per resource.
type handlers struct {
	Dependencies
	operations operationIndex
}

// NewRouter returns the handler for every operation of the contract.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies, operations: operations}

	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	// Gin's own panic log would dump the request's headers.
	router.Use(gin.CustomRecoveryWithWriter(nil, h.abortWithPanic), h.setResponseHeaders)
	router.NoRoute(func(c *gin.Context) { h.abortWithError(c, apperror.NotFound("route")) })

	routes := router.Group("", h.limitRequest, h.authenticate, h.validateRequest)
	routes.GET("/ws", h.openEventSocket)
	server := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  h.abortWithDecodingError,
		HandlerErrorFunc:         h.abortWithError,
		ResponseErrorHandlerFunc: h.abortWithError,
	})
	api.RegisterHandlersWithOptions(routes, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { h.abortWithDecodingError(c, err) },
	})
	return router, nil
}

// copyContext gives handlers a copy of the Gin context. Gin reuses the original after
// the response, while pgx may still read it from a goroutine that is dialling.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
