// Package realtime delivers events to the WebSockets of all instances through PostgreSQL's LISTEN/NOTIFY.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
)

const channelName = "oblo_realtime"

// Message is the NOTIFY payload.
type Message struct {
	// Topic is the id of the building, user or session whose sockets are addressed.
	Topic uuid.UUID `json:"topic"`
	// Event is written to those sockets. A nil Event closes them.
	Event *api.RealtimeEvent `json:"event,omitempty"`
}

// Slot locates a change in the schedule. Week is the ISO week in the building's timezone, such as 2027-W03.
type Slot struct {
	BuildingID uuid.UUID
	RoomID     uuid.UUID
	Week       string
}

// NewSlotTaken returns a slot.taken event for the building's members.
func NewSlotTaken(slot Slot) Message {
	return Message{Topic: slot.BuildingID, Event: newSlotEvent(api.RealtimeEventTypeSlotTaken, slot)}
}

// NewSlotFreed returns a slot.freed event for the building's members.
func NewSlotFreed(slot Slot) Message {
	return Message{Topic: slot.BuildingID, Event: newSlotEvent(api.RealtimeEventTypeSlotFreed, slot)}
}

// NewBookingChanged returns a booking.changed event for the booking's holder.
func NewBookingChanged(userID, bookingID uuid.UUID, slot Slot) Message {
	event := newSlotEvent(api.RealtimeEventTypeBookingChanged, slot)
	event.BookingID = &bookingID
	return Message{Topic: userID, Event: event}
}

// NewScheduleChanged returns a schedule.changed event for the building's members.
func NewScheduleChanged(buildingID, roomID uuid.UUID) Message {
	return Message{Topic: buildingID, Event: &api.RealtimeEvent{
		Type: api.RealtimeEventTypeScheduleChanged, BuildingID: &buildingID, RoomID: &roomID,
	}}
}

// NewNotificationCreated returns a notification.created event for the recipient.
func NewNotificationCreated(userID uuid.UUID, notification api.Notification) Message {
	return Message{Topic: userID, Event: &api.RealtimeEvent{
		Type: api.RealtimeEventTypeNotificationCreated, Notification: &notification,
	}}
}

// NewSessionRevoked returns a message that closes the session's sockets.
func NewSessionRevoked(sessionID uuid.UUID) Message {
	return Message{Topic: sessionID}
}

// NewAccessChanged returns a message that closes the user's sockets, so that their apps are authorized again.
func NewAccessChanged(userID uuid.UUID) Message {
	return Message{Topic: userID}
}

func newSlotEvent(eventType api.RealtimeEventType, slot Slot) *api.RealtimeEvent {
	return &api.RealtimeEvent{Type: eventType, BuildingID: &slot.BuildingID, RoomID: &slot.RoomID, Week: &slot.Week}
}

// Publish sends messages, in order, in one statement. Inside a transaction, use transaction.Tx.Publish instead.
func Publish(ctx context.Context, queries *db.Queries, messages ...Message) error {
	payloads := make([]string, len(messages))
	for index, message := range messages {
		payload, err := json.Marshal(message)
		if err != nil {
			return fmt.Errorf("encode realtime message: %w", err)
		}
		payloads[index] = string(payload)
	}
	if err := queries.NotifyChannel(ctx, db.NotifyChannelParams{Channel: channelName, Payloads: payloads}); err != nil {
		return fmt.Errorf("notify channel %s: %w", channelName, err)
	}
	return nil
}
