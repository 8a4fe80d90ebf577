// Package ratelimit counts events in a sliding window. The events are rows in
// PostgreSQL, so a limit holds across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
)

// Rule allows Limit events per subject within Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Consume is Check followed by Record. The event disappears if the transaction rolls back.
func Consume(ctx context.Context, queries *db.Queries, now time.Time, rule Rule, subject string) error {
	if err := Check(ctx, queries, now, rule, subject); err != nil {
		return err
	}
	_, err := Record(ctx, queries, now, rule, subject)
	return err
}

// Check returns rate_limited if subject has reached the rule's limit. queries must
// belong to a transaction: concurrent checks of the same subject wait until it ends.
func Check(ctx context.Context, queries *db.Queries, now time.Time, rule Rule, subject string) error {
	keyHash := hashKey(rule, subject)
	if err := queries.LockRateLimitKey(ctx, keyHash); err != nil {
		return fmt.Errorf("lock rate limit %s: %w", rule.Name, err)
	}
	eventCount, err := queries.CountRateLimitEvents(ctx, db.CountRateLimitEventsParams{KeyHash: keyHash, Now: now})
	if err != nil {
		return fmt.Errorf("count events of rate limit %s: %w", rule.Name, err)
	}
	if eventCount >= rule.Limit {
		message := fmt.Sprintf("rate limit %s allows %d in %s", rule.Name, rule.Limit, rule.Window)
		return apperror.New(api.ErrorCodeRateLimited, message).WithDetails(api.ErrorDetails{Limit: &rule.Limit})
	}
	return nil
}

// Record counts one event against subject and returns the event's id.
func Record(ctx context.Context, queries *db.Queries, now time.Time, rule Rule, subject string) (uuid.UUID, error) {
	eventID, err := queries.CreateRateLimitEvent(ctx, db.CreateRateLimitEventParams{
		RuleName: rule.Name, KeyHash: hashKey(rule, subject), ExpiresAt: now.Add(rule.Window),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("record event of rate limit %s: %w", rule.Name, err)
	}
	return eventID, nil
}

// hashKey keeps user ids out of the table, whose rows outlive a deleted account.
func hashKey(rule Rule, subject string) []byte {
	digest := sha256.Sum256([]byte(rule.Name + "\x00" + subject))
	return digest[:]
}
