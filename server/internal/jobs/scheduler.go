// Package jobs runs the periodic work. Every job is idempotent and safe on several instances at once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// jobTimeout keeps a run on a dead connection from suppressing all later runs.
const jobTimeout = 2 * time.Minute

// Job is a function that runs every Interval.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Dispatcher sends the notifications that jobs enqueue.
type Dispatcher interface {
	DispatchDue(ctx context.Context) error
}

// Scheduler runs a list of jobs.
type Scheduler struct {
	jobs       []Job
	dispatcher Dispatcher
	logger     *slog.Logger
}

// NewScheduler returns a Scheduler that runs nothing until Run or RunOnce is called.
func NewScheduler(jobs []Job, dispatcher Dispatcher, logger *slog.Logger) *Scheduler {
	return &Scheduler{jobs: jobs, dispatcher: dispatcher, logger: logger}
}

// ListJobs returns the jobs in the order in which RunOnce runs them.
func (s *Scheduler) ListJobs() []Job {
	return s.jobs
}

// Run runs each job at its interval until ctx ends, and then waits for the runs in progress.
func (s *Scheduler) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper: a panic passing through SkipIfStillRunning would skip the job forever.
	scheduler := cron.New(
		cron.WithLogger(cronLogger),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range s.jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := runJob(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "job failed", "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunOnce runs every job once, in order, and returns when the due notifications are dispatched.
func (s *Scheduler) RunOnce(ctx context.Context) error {
	var errs []error
	for _, job := range s.jobs {
		errs = append(errs, runJob(ctx, job))
	}
	return errors.Join(append(errs, s.dispatcher.DispatchDue(ctx))...)
}

func runJob(ctx context.Context, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	if err := job.Run(ctx); err != nil {
		return fmt.Errorf("job %s: %w", job.Name, err)
	}
	return nil
}
