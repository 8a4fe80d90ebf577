// Package app wires the services together. The production binary, the dev server and
// the tests all call New, with different arguments.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/account"
	"oblo/internal/auth"
	"oblo/internal/booking"
	"oblo/internal/building"
	"oblo/internal/clock"
	"oblo/internal/config"
	"oblo/internal/fault"
	"oblo/internal/help"
	"oblo/internal/httpapi"
	"oblo/internal/jobs"
	"oblo/internal/mail"
	"oblo/internal/notification"
	"oblo/internal/photo"
	"oblo/internal/realtime"
	"oblo/internal/transaction"
)

// Dependencies are what differs between production, development and tests.
type Dependencies struct {
	Settings    config.Settings
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	Mailer      mail.Mailer
	PushGateway notification.PushGateway
	Logger      *slog.Logger
}

// App is one instance of the server.
type App struct {
	httpapi.Services
	Handler http.Handler
	Jobs    *jobs.Scheduler
}

// New creates the services and the router. It starts nothing.
func New(dependencies Dependencies) (*App, error) {
	settings, pool, clock, logger := dependencies.Settings, dependencies.Pool, dependencies.Clock, dependencies.Logger
	runner := transaction.NewRunner(pool, logger)

	var services httpapi.Services
	services.Realtime = realtime.NewService(pool, logger)
	services.Notification = notification.NewService(notification.Dependencies{
		Pool: pool, Clock: clock, Gateway: dependencies.PushGateway, Mailer: dependencies.Mailer,
		SupportEmail: settings.SupportEmail, Logger: logger,
	})
	services.Auth = auth.NewService(auth.Dependencies{
		Pool: pool, Runner: runner, Clock: clock, Mailer: dependencies.Mailer, Secret: []byte(settings.JWTSecret),
	})
	services.Booking = booking.NewService(pool, runner, clock, services.Notification)
	services.Fault = fault.NewService(pool, runner, clock, services.Notification, photo.NewStore(settings.UploadDirectory))
	services.Help = help.NewService(pool, runner, clock, services.Notification)
	services.Building = building.NewService(building.Dependencies{
		Pool: pool, Runner: runner, Clock: clock, Bookings: services.Booking, Notifications: services.Notification,
		AppDownloadURL: settings.AppDownloadURL,
	})
	services.Account = account.NewService(account.Dependencies{
		Pool: pool, Runner: runner, Auth: services.Auth, Buildings: services.Building, Bookings: services.Booking,
		Faults: services.Fault, Logger: logger,
	})

	handler, err := httpapi.NewRouter(httpapi.Dependencies{
		Services: services, Pool: pool, Clock: clock, Logger: logger, TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	scheduler := jobs.NewScheduler(listJobs(services, pool, clock), services.Notification, logger)
	return &App{Services: services, Handler: handler, Jobs: scheduler}, nil
}

// Run does the background work until ctx ends.
func (a *App) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { a.Realtime.Listen(ctx) })
	group.Go(func() { a.Notification.Dispatch(ctx) })
	group.Go(func() { a.Jobs.Run(ctx) })
	group.Wait()
}

// listJobs is in the order of a single run: a no-show releases its slot before the wait queues advance.
func listJobs(services httpapi.Services, pool *pgxpool.Pool, clock clock.Clock) []jobs.Job {
	return []jobs.Job{
		{Name: "apply booking deadlines", Interval: 10 * time.Second, Run: services.Booking.ApplyDeadlines},
		{Name: "create fixed occurrences", Interval: 10 * time.Second, Run: services.Booking.CreateFixedOccurrences},
		{Name: "advance wait queues", Interval: 10 * time.Second, Run: services.Booking.AdvanceWaitQueues},
		{Name: "enqueue reminders", Interval: 5 * time.Second, Run: services.Booking.EnqueueReminders},
		{Name: "delete orphaned photos", Interval: time.Minute, Run: services.Fault.DeleteOrphanedPhotos},
		jobs.NewRetentionJob(pool, clock),
	}
}
