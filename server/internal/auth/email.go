package auth

import (
	"net/mail"
	"strings"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/text"
)

// normalizeEmail returns the trimmed, lower-cased address. It accepts only a bare
// address with a dotted domain, so that one mailbox has one spelling.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(text.CleanLine(text.TrimInvisible(input)))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", newInvalidEmailError()
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", newInvalidEmailError()
	}
	return email, nil
}

func newInvalidEmailError() error {
	return apperror.New(api.ErrorCodeInvalidEmail, "email is not a deliverable address").WithField("email")
}
