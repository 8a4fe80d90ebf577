// Command dev runs the server for development. It passes app.New a settable clock and
// recording stand-ins for mail and push, and adds the /dev routes and seed data.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	_ "time/tzdata" // the same zone data as in production

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"oblo/dev/fake"
	"oblo/dev/seed"
	"oblo/internal/app"
	"oblo/internal/config"
	"oblo/internal/db"
	"oblo/internal/notification"
)

type devConfig struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/oblo_dev"`
	Port        string `env:"PORT" envDefault:"8080"`
}

func main() {
	shouldSeed := flag.Bool("seed", true, "create sample data and the test logins")
	flag.Parse()
	gin.SetMode(gin.ReleaseMode)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *shouldSeed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldSeed bool) error {
	configuration, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, configuration.DatabaseURL); err != nil {
		return err
	}
	pool, err := db.NewPool(ctx, configuration.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	uploadDirectory := filepath.Join("output", "uploads", pool.Config().ConnConfig.Database)
	if err := os.MkdirAll(uploadDirectory, 0o750); err != nil {
		return fmt.Errorf("create upload directory: %w", err)
	}
	routes := devRoutes{pool: pool, clock: &offsetClock{}, mailer: fake.NewMailer()}
	mailer := printingMailer{Mailer: routes.mailer, output: os.Stdout}
	routes.push = fake.NewPushGateway(notification.NewGateway(pool, routes.mailer))
	dependencies := app.Dependencies{
		Settings: config.Settings{
			// A fixed secret keeps tokens valid across restarts.
			JWTSecret:       "development-only-secret-of-32-bytes",
			SupportEmail:    "support@example.com",
			UploadDirectory: uploadDirectory,
		},
		Pool: pool, Clock: routes.clock, Mailer: mailer, PushGateway: routes.push,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, nil)),
	}
	if routes.app, err = app.New(dependencies); err != nil {
		return err
	}
	if shouldSeed {
		if err := seed.Apply(ctx, dependencies, os.Stdout); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
	}

	// It listens on every interface, so that a phone on the same network can connect.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", ":"+configuration.Port)
	if err != nil {
		return fmt.Errorf("%w\nSet PORT to use another port", err)
	}
	fmt.Printf("API: http://localhost:%s\n", configuration.Port)
	return routes.app.Serve(ctx, listener, allowBrowserPreview(routes.newHandler()))
}
