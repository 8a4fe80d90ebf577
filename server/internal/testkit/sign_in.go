package testkit

import (
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// RequestSignInCode requests a code in English and returns it from the mail.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.Anonymous.Post("/auth/request-code", api.SignInCodeInput{Email: email, Language: api.LanguageEn}).RequireStatus(http.StatusNoContent)
	return s.GetLatestSignInCode(email)
}

// GetLatestSignInCode returns the code in the newest mail to recipient.
func (s *Server) GetLatestSignInCode(recipient string) string {
	s.t.Helper()
	messages := s.Mailer.ListMessages(recipient)
	require.NotEmpty(s.t, messages, "no mail to %s", recipient)
	return FindSignInCode(messages[len(messages)-1])
}

// FindSignInCode returns the code in a sign-in mail.
func FindSignInCode(message mail.Message) string {
	return signInCodePattern.FindString(message.Text)
}

// SignIn opens a session through the API.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	response := s.Anonymous.Post("/auth/verify", api.VerificationInput{Email: email, Code: s.RequestSignInCode(email)})
	session := Decode[api.AuthSession](response, http.StatusOK)
	return &User{Client: s.NewClient(session.Token), ID: session.User.ID, Email: email, DisplayName: session.User.DisplayName}
}
