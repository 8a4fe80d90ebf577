package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"oblo/internal/db"
	"oblo/internal/mail"
	"oblo/internal/transaction"
)

// SupportMail is a plain-text email to the support address. Its author, if any, becomes Reply-To.
type SupportMail struct {
	AuthorID *uuid.UUID
	Subject  string
	Text     string
}

// EnqueueSupportMail writes supportMail in tx. It is sent right after the commit, with retries.
func (s *Service) EnqueueSupportMail(ctx context.Context, tx *transaction.Tx, supportMail SupportMail) error {
	tx.AfterCommit(s.supportQueue.wake)
	return insertRows(ctx, tx, newRow{
		Queue:     s.supportQueue.name,
		Type:      "support_mail",
		UserID:    supportMail.AuthorID,
		Details:   details{MailSubject: supportMail.Subject, MailText: supportMail.Text},
		ExpiresAt: s.clock.Now().Add(defaultLifetime),
	})
}

// EnqueueManagerlessBuildingMail tells support that a building's only manager deleted their account.
func (s *Service) EnqueueManagerlessBuildingMail(
	ctx context.Context, tx *transaction.Tx, buildingID uuid.UUID, buildingName string,
) error {
	return s.EnqueueSupportMail(ctx, tx, SupportMail{
		Subject: "Oblo: " + buildingName + " has no manager",
		Text: fmt.Sprintf("The only manager of %s deleted their account. Tenants can still book.\n\n"+
			"To restore access, create a manager code with `oblo create-invitation` for building %s.\n",
			buildingName, buildingID),
	})
}

func (s *Service) sendSupportMail(ctx context.Context, row db.ClaimNotificationsRow) error {
	var content details
	if err := json.Unmarshal(row.Details, &content); err != nil {
		return fmt.Errorf("decode details: %w", err)
	}
	return s.mailer.Send(ctx, mail.Message{
		To:      s.supportEmail,
		ReplyTo: row.UserEmail,
		Subject: content.MailSubject,
		Text:    content.MailText,
	})
}
