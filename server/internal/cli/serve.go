package cli

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"strconv"

	"github.com/gin-gonic/gin"

	"oblo/internal/app"
	"oblo/internal/clock"
	"oblo/internal/config"
	"oblo/internal/db"
	"oblo/internal/mail"
	"oblo/internal/notification"
	"oblo/migrations"
)

func (c command) serve(ctx context.Context) error {
	if err := c.parseFlags(); err != nil {
		return err
	}
	configuration, err := config.LoadServer(c.environment)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(mail.SMTPOptions(configuration.SMTP))
	if err != nil {
		return err
	}
	if err := migrations.Apply(configuration.Database.URL); err != nil {
		return err
	}
	pool, err := db.NewPool(ctx, configuration.Database.URL)
	if err != nil {
		return err
	}
	defer pool.Close()

	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewJSONHandler(c.output, &slog.HandlerOptions{Level: configuration.LogLevel}))
	instance, err := app.New(app.Dependencies{
		Settings: configuration.Settings, Pool: pool, Clock: clock.System{},
		Mailer: mailer, PushGateway: notification.NewGateway(pool, mailer), Logger: logger,
	})
	if err != nil {
		return err
	}

	address := net.JoinHostPort(configuration.Host, strconv.Itoa(int(configuration.Port)))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", address, err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener, instance.Handler)
}
