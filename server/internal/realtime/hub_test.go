package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func newOpenHub() *hub {
	created := newHub()
	created.open()
	return created
}

func TestSlowSubscriberIsDroppedWhileOthersKeepReceiving(t *testing.T) {
	hub, topic := newOpenHub(), uuid.New()
	slowSubscriber, _ := hub.subscribe(topic)
	fastSubscriber, _ := hub.subscribe(topic)

	for index := range subscriberBufferSize + 2 {
		hub.broadcast(topic, []byte{byte(index)})
		require.Equal(t, []byte{byte(index)}, <-fastSubscriber.events)
	}

	bufferedCount := 0
	for range slowSubscriber.events {
		bufferedCount++
	}
	require.Equal(t, subscriberBufferSize, bufferedCount)
}

func TestSubscriberDisconnectedDuringAuthorizationGainsNoTopics(t *testing.T) {
	hub, userID := newOpenHub(), uuid.New()
	subscription, _ := hub.subscribe(userID)
	hub.disconnectTopic(userID)

	hub.addTopics(subscription, []uuid.UUID{uuid.New()})

	require.Empty(t, hub.subscribersByTopic)
}

func TestClosedHubRefusesSubscribers(t *testing.T) {
	hub := newOpenHub()
	hub.close()

	_, isSubscribed := hub.subscribe(uuid.New())

	require.False(t, isSubscribed)
}
