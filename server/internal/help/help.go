// Package help serves the FAQ and forwards support messages.
package help

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/page"
	"oblo/internal/ratelimit"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// Service holds the rules of the FAQ and of support messages.
type Service struct {
	queries       *db.Queries
	runner        *transaction.Runner
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service that mails support through notifications.
func NewService(pool *pgxpool.Pool, runner *transaction.Runner, clock clock.Clock, notifications *notification.Service) *Service {
	return &Service{queries: db.New(pool), runner: runner, clock: clock, notifications: notifications}
}

// ListFaqEntries returns the FAQ in language, in reading order.
func (s *Service) ListFaqEntries(ctx context.Context, language api.Language) (api.FaqEntryList, error) {
	rows, err := s.queries.ListFaqEntries(ctx, string(language))
	if err != nil {
		return api.FaqEntryList{}, fmt.Errorf("list FAQ entries in %s: %w", language, err)
	}
	return api.FaqEntryList{Items: page.Map(rows, func(row db.ListFaqEntriesRow) api.FaqEntry {
		return api.FaqEntry{ID: row.ID, Language: language, Question: row.Question, Answer: row.Answer}
	})}, nil
}

// CreateSupportMessage stores a message and mails it to support. Repeating an id does neither again.
func (s *Service) CreateSupportMessage(ctx context.Context, userID uuid.UUID, input api.SupportMessageInput) error {
	messageText, err := text.RequireParagraphs("text", input.Text)
	if err != nil {
		return err
	}
	messageID := *cmp.Or(input.ID, new(uuid.New()))
	now := s.clock.Now()
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		author, err := tx.Queries.LockSupportAuthor(ctx, userID)
		if err != nil {
			return access.MapNoRows(err, "user")
		}
		rowCount, err := tx.Queries.CreateSupportMessage(ctx, db.CreateSupportMessageParams{
			ID: messageID, UserID: userID, Text: messageText, CreatedAt: now,
		})
		if err != nil {
			return fmt.Errorf("insert support message: %w", err)
		}
		if rowCount == 0 {
			return nil
		}
		dailyLimit := ratelimit.Rule{Name: "support_messages", Limit: 20, Window: 24 * time.Hour}
		if err := ratelimit.Consume(ctx, tx.Queries, now, dailyLimit, userID.String()); err != nil {
			return err
		}
		return s.notifications.EnqueueSupportMail(ctx, tx, notification.SupportMail{
			AuthorID: &userID,
			Subject:  fmt.Sprintf("Oblo support request from %s (%s)", cmp.Or(author.DisplayName, "a new user"), author.Language),
			Text:     messageText + "\n",
		})
	})
}
