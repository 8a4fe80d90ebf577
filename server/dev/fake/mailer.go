// Package fake holds the in-memory stand-ins of the development server and the tests.
package fake

import (
	"context"
	"slices"
	"strings"
	"sync"

	"oblo/internal/mail"
)

// Mailer records messages instead of sending them.
type Mailer struct {
	mutex     sync.Mutex
	messages  []mail.Message
	sendError error
}

// NewMailer returns an empty Mailer.
func NewMailer() *Mailer {
	return &Mailer{}
}

// Send records message, unless SetError has set an error to return.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendError
}

// SetError makes Send fail with err; nil restores it.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMessages returns the messages to recipient, ignoring case, oldest first.
func (m *Mailer) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool {
		return !strings.EqualFold(message.To, recipient)
	})
}
