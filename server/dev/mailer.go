package main

import (
	"context"
	"fmt"
	"io"
	"regexp"

	"oblo/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// printingMailer shows sign-in codes in the terminal.
type printingMailer struct {
	mail.Mailer
	output io.Writer
}

func (m printingMailer) Send(ctx context.Context, message mail.Message) error {
	// Support mail has a Reply-To, and may contain any digits.
	if code := signInCodePattern.FindString(message.Text); code != "" && message.ReplyTo == "" {
		fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", message.To, code)
	}
	return m.Mailer.Send(ctx, message)
}
