package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/clock"
	"oblo/internal/db"
)

// expiredCodeRetention lets sign-in tell a code that has just expired from a wrong one.
const expiredCodeRetention = time.Hour

// NewRetentionJob returns the job that deletes expired sign-in codes, sessions and rate-limit events.
func NewRetentionJob(pool *pgxpool.Pool, clock clock.Clock) Job {
	return Job{Name: "delete expired records", Interval: 10 * time.Minute, Run: func(ctx context.Context) error {
		now := clock.Now()
		params := db.DeleteExpiredRecordsParams{Now: now, CodeCutoff: now.Add(-expiredCodeRetention)}
		if err := db.New(pool).DeleteExpiredRecords(ctx, params); err != nil {
			return fmt.Errorf("delete records expired at %s: %w", now, err)
		}
		return nil
	}}
}
