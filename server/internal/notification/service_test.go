package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/internal/notification"
	"oblo/internal/testkit"
	"oblo/internal/transaction"
)

func TestEnqueueWakesTheDispatcherAfterTheCommitAndNotBefore(t *testing.T) {
	server := testkit.NewServer(t)
	service, user := server.App.Notification, server.CreateUser()

	err := server.RunTransaction(func(tx *transaction.Tx) error {
		require.NoError(t, service.Enqueue(t.Context(), tx, user.ID, notification.NewFaultReported(notification.Fault{})))
		require.False(t, service.HasPendingWake())
		return nil
	})

	require.NoError(t, err)
	require.True(t, service.HasPendingWake())
}

func TestRetryDelayStaysAtTenMinutesHoweverOftenASendFails(t *testing.T) {
	for _, failureCount := range []int{7, 64, 1000} {
		require.Equal(t, 10*time.Minute, notification.GetRetryDelay(failureCount))
	}
}
