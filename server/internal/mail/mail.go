// Package mail composes Oblo's emails and sends them over SMTP.
package mail

import (
	"context"
	"errors"
)

// ErrRecipientRejected reports a permanent refusal of the recipient address, which no retry can fix.
var ErrRecipientRejected = errors.New("recipient address rejected")

// Message is one email. ReplyTo and HTML are optional.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	Text    string
	HTML    string
}

// Mailer sends email. Its errors contain no address, so that callers can log them.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
