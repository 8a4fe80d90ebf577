package realtime

import (
	"sync"

	"github.com/google/uuid"
)

// subscriberBufferSize is the number of unwritten events at which a client counts as slow and is dropped.
const subscriberBufferSize = 256

// subscriber is the hub's end of one socket. The hub closes events to disconnect it.
type subscriber struct {
	events chan []byte
	topics []uuid.UUID
}

// hub routes events to this instance's subscribers and never blocks on one.
type hub struct {
	mutex sync.Mutex
	// isOpen is false while LISTEN is down, because a subscriber would miss events without knowing.
	isOpen             bool
	subscribersByTopic map[uuid.UUID]map[*subscriber]struct{}
}

func newHub() *hub {
	return &hub{subscribersByTopic: map[uuid.UUID]map[*subscriber]struct{}{}}
}

// subscribe returns a new subscriber to one or more topics, or false if the hub is closed.
func (h *hub) subscribe(topics ...uuid.UUID) (*subscriber, bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isOpen {
		return nil, false
	}
	created := &subscriber{events: make(chan []byte, subscriberBufferSize)}
	h.addTopicsLocked(created, topics)
	return created, true
}

// addTopics does nothing for a subscriber that was removed.
func (h *hub) addTopics(target *subscriber, topics []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if target.topics != nil {
		h.addTopicsLocked(target, topics)
	}
}

func (h *hub) unsubscribe(target *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(target)
}

func (h *hub) broadcast(topic uuid.UUID, event []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for target := range h.subscribersByTopic[topic] {
		select {
		case target.events <- event:
		default:
			h.removeLocked(target)
		}
	}
}

func (h *hub) disconnectTopic(topic uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for target := range h.subscribersByTopic[topic] {
		h.removeLocked(target)
	}
}

func (h *hub) open() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = true
}

// close disconnects every subscriber and refuses new ones until open.
func (h *hub) close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = false
	for _, subscribers := range h.subscribersByTopic {
		for target := range subscribers {
			h.removeLocked(target)
		}
	}
}

func (h *hub) addTopicsLocked(target *subscriber, topics []uuid.UUID) {
	for _, topic := range topics {
		if h.subscribersByTopic[topic] == nil {
			h.subscribersByTopic[topic] = map[*subscriber]struct{}{}
		}
		h.subscribersByTopic[topic][target] = struct{}{}
	}
	target.topics = append(target.topics, topics...)
}

func (h *hub) removeLocked(target *subscriber) {
	if target.topics == nil {
		return
	}
	for _, topic := range target.topics {
		delete(h.subscribersByTopic[topic], target)
		if len(h.subscribersByTopic[topic]) == 0 {
			delete(h.subscribersByTopic, topic)
		}
	}
	target.topics = nil
	close(target.events)
}
