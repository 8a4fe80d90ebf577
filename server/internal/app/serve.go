package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"oblo/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
	// heapPaddingBytes counts as live heap, of which the server has so little that the garbage collector would
	// take a sixth of its CPU time. A higher GOGC would also multiply the memory of WebSockets and photos.
	heapPaddingBytes = 10 << 20
)

// Serve answers requests on listener with handler and does the background work. When ctx
// ends it stops accepting connections and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	defer runtime.KeepAlive(make([]byte, heapPaddingBytes))
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      2 * httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.Run(ctx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
