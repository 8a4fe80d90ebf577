package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/internal/jobs"
)

type dispatcherFunc func(ctx context.Context) error

func (f dispatcherFunc) DispatchDue(ctx context.Context) error { return f(ctx) }

// countRuns schedules run every 10 seconds for 35 seconds of synctest's virtual time.
func countRuns(t *testing.T, run func(ctx context.Context) error) int {
	t.Helper()
	var runCount atomic.Int32
	job := jobs.Job{Name: "test", Interval: 10 * time.Second, Run: func(ctx context.Context) error {
		runCount.Add(1)
		return run(ctx)
	}}
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 35*time.Second)
		defer cancel()
		jobs.NewScheduler([]jobs.Job{job}, nil, slog.New(slog.DiscardHandler)).Run(ctx)
	})
	return int(runCount.Load())
}

func TestJobRunsAtItsInterval(t *testing.T) {
	require.Equal(t, 3, countRuns(t, func(context.Context) error { return nil }))
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	require.Equal(t, 3, countRuns(t, func(context.Context) error { panic("job defect") }))
}

func TestJobIsSkippedWhileItsLastRunContinues(t *testing.T) {
	runCount := countRuns(t, func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	})

	require.Equal(t, 1, runCount)
}

func TestRunOnceContinuesAfterAFailureAndDispatchesLast(t *testing.T) {
	var calls []string
	recordCall := func(name string, err error) func(context.Context) error {
		return func(context.Context) error {
			calls = append(calls, name)
			return err
		}
	}
	jobError := errors.New("job failure")
	scheduler := jobs.NewScheduler(
		[]jobs.Job{{Run: recordCall("first", jobError)}, {Run: recordCall("second", nil)}},
		dispatcherFunc(recordCall("dispatch", nil)), slog.New(slog.DiscardHandler),
	)

	err := scheduler.RunOnce(t.Context())

	require.ErrorIs(t, err, jobError)
	require.Equal(t, []string{"first", "second", "dispatch"}, calls)
}
