package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/i18n"
	"oblo/internal/mail"
	"oblo/internal/realtime"
)

// PushGateway delivers notifications to users. Implementations are safe for concurrent use.
type PushGateway interface {
	// Register offers a device's push token. A gateway that stores it must delete it with its session.
	Register(ctx context.Context, device Device) error
	// Send delivers push to the user. After an error it is called again, later, with IsRetry set.
	Send(ctx context.Context, userID uuid.UUID, push Push) error
}

// Device is a phone with its push token.
type Device struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Token     string
	Platform  api.PushPlatform
}

// Push is a notification with its text in the recipient's language.
type Push struct {
	api.Notification
	Language     api.Language
	BuildingName string
	IsRetry      bool
}

// Gateway is the production PushGateway: an event to the user's open apps, and an email.
type Gateway struct {
	queries *db.Queries
	mailer  mail.Mailer
}

// NewGateway returns a Gateway that publishes through pool and sends through mailer.
func NewGateway(pool *pgxpool.Pool, mailer mail.Mailer) *Gateway {
	return &Gateway{queries: db.New(pool), mailer: mailer}
}

// Register stores nothing, because neither WebSocket nor email needs a token.
func (g *Gateway) Register(context.Context, Device) error {
	return nil
}

// Send publishes the event before the email and on the first attempt only, so that an SMTP outage
// neither withholds it nor repeats it.
func (g *Gateway) Send(ctx context.Context, userID uuid.UUID, push Push) error {
	if !push.IsRetry {
		if err := realtime.Publish(ctx, g.queries, realtime.NewNotificationCreated(userID, push.Notification)); err != nil {
			return err
		}
	}
	recipient, err := g.queries.GetRecipientEmail(ctx, userID)
	if err != nil {
		return fmt.Errorf("get recipient address: %w", err)
	}
	message, err := mail.Compose(recipient, mail.Content{
		Language: push.Language,
		Subject:  push.Title,
		Title:    push.Title,
		Body:     push.Body,
		Footer:   i18n.NewTranslator(push.Language).Translate("notification.footer", i18n.Values{"Building": push.BuildingName}),
	})
	if err != nil {
		return err
	}
	return g.mailer.Send(ctx, message)
}
