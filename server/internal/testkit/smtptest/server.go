// Package smtptest runs an SMTP server on the loopback interface for tests.
package smtptest

import (
	"context"
	"crypto/tls"
	"io"
	"log"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"oblo/internal/mail"
)

const waitTimeout = time.Minute

// Behavior is how the server treats a recipient.
type Behavior int

// The behaviors of a Server.
const (
	Accept Behavior = iota
	RefuseTemporarily
	RefusePermanently
	// RefuseRelaying answers as a server does that expects authentication or another sender.
	RefuseRelaying
	// Hang never answers, even after the behavior has changed.
	Hang
)

// Server records the messages that it accepts.
type Server struct {
	Port int

	t              testing.TB
	mutex          sync.Mutex
	behavior       Behavior
	recipientCount int
	messages       []mail.Message
}

// Start returns an accepting server without encryption that stops with the test.
func Start(t testing.TB) *Server {
	t.Helper()
	return start(t, listenOnLoopback(t), nil)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// start requires authentication, which go-smtp offers only over TLS, unless tlsConfig is nil.
func start(t testing.TB, listener net.Listener, tlsConfig *tls.Config) *Server {
	t.Helper()
	address, _ := listener.Addr().(*net.TCPAddr)
	server := &Server{Port: address.Port, t: t}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server, needsAuthentication: tlsConfig != nil}, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = smtpServer.Serve(listener) }()
	context.AfterFunc(t.Context(), func() { _ = listener.Close() })
	return server
}

// NewMailer returns the production mailer, pointed at the server.
func (s *Server) NewMailer() *mail.SMTPMailer {
	mailer, err := mail.NewSMTPMailer(mail.SMTPOptions{Host: "127.0.0.1", Port: s.Port, From: "Oblo <oblo@example.com>", Security: "none"})
	require.NoError(s.t, err)
	return mailer
}

// SetBehavior applies to the recipients offered from now on.
func (s *Server) SetBehavior(behavior Behavior) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.behavior = behavior
}

// CountRecipients returns how many recipients were offered, accepted or not.
func (s *Server) CountRecipients() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.recipientCount
}

// ListMessages returns the decoded messages whose envelope names recipient, oldest first.
func (s *Server) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message mail.Message) bool { return message.To != recipient })
}

// WaitForMessage returns recipient's message at index as soon as it has arrived.
func (s *Server) WaitForMessage(recipient string, index int) mail.Message {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return len(s.ListMessages(recipient)) > index },
		waitTimeout, 10*time.Millisecond, "no message %d to %s", index, recipient)
	return s.ListMessages(recipient)[index]
}

type session struct {
	server              *Server
	needsAuthentication bool
	recipients          []string
}

func (s *session) Reset()        { s.recipients = nil }
func (s *session) Logout() error { return nil }

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.needsAuthentication {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	s.server.recipientCount++
	behavior := s.server.behavior
	s.server.mutex.Unlock()
	switch behavior {
	case RefuseTemporarily:
		return &smtp.SMTPError{Code: 451, Message: recipient + " is unavailable"}
	case RefusePermanently:
		return &smtp.SMTPError{Code: 550, Message: recipient + " is unknown"}
	case RefuseRelaying:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relaying to " + recipient + " denied"}
	case Hang:
		<-s.server.t.Context().Done()
		return s.server.t.Context().Err()
	case Accept:
		s.recipients = append(s.recipients, recipient)
	}
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := decodeMessage(content)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		message.To = recipient
		s.server.messages = append(s.server.messages, message)
	}
	return nil
}
