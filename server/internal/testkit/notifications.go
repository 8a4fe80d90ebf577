package testkit

import (
	"log/slog"
	"slices"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/mail"
	"oblo/internal/notification"
	"oblo/internal/transaction"
)

// RunTransaction runs operation as a service would.
func (s *Server) RunTransaction(operation func(tx *transaction.Tx) error) error {
	return transaction.NewRunner(s.Pool, slog.New(slog.NewTextHandler(s.t.Output(), nil))).Run(s.t.Context(), operation)
}

// Enqueue commits copyCount notifications for the user.
func (s *Server) Enqueue(user *User, content notification.Content, copyCount int) {
	s.t.Helper()
	entries := slices.Repeat([]notification.Entry{{UserID: user.ID, Content: content}}, copyCount)
	require.NoError(s.t, s.RunTransaction(func(tx *transaction.Tx) error { return s.App.Notification.EnqueueBatch(s.t.Context(), tx, entries) }))
}

// DispatchPushes dispatches the due notifications and returns all that the user has received.
func (s *Server) DispatchPushes(user *User) []notification.Push {
	s.t.Helper()
	require.NoError(s.t, s.App.Notification.DispatchDue(s.t.Context()))
	return s.Push.ListPushes(user.ID)
}

// CountPushes counts the notifications of one type in DispatchPushes.
func (s *Server) CountPushes(user *User, notificationType api.NotificationType) int {
	s.t.Helper()
	return len(slices.DeleteFunc(s.DispatchPushes(user), func(push notification.Push) bool { return push.Type != notificationType }))
}

// DispatchSupportMail dispatches the due notifications and returns all mail that support has received.
func (s *Server) DispatchSupportMail() []mail.Message {
	s.t.Helper()
	require.NoError(s.t, s.App.Notification.DispatchDue(s.t.Context()))
	return s.Mailer.ListMessages(SupportEmail)
}
