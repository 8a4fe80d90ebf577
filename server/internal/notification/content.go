package notification

import (
	"time"

	"github.com/google/uuid"

	"oblo/api"
)

// Content is what a notification says. Names, timezone and language are read at dispatch.
type Content struct {
	notificationType api.NotificationType
	roomID           uuid.UUID
	bookingID        *uuid.UUID
	start, end       *time.Time
	// expiresAt is when the notification is out of date; zero means defaultLifetime after it is enqueued.
	expiresAt time.Time
	details   details
}

// details is the JSON column of an outbox row. The ClaimNotifications query reads the ids in it.
type details struct {
	Reason      string     `json:"reason,omitempty"`
	FixedTime   *FixedTime `json:"fixedTime,omitempty"`
	Fault       *Fault     `json:"fault,omitempty"`
	MailSubject string     `json:"mailSubject,omitempty"`
	MailText    string     `json:"mailText,omitempty"`
}

// Slot is an interval in a room.
type Slot struct {
	RoomID     uuid.UUID
	Start, End time.Time
}

// FixedTime is a weekly interval. Weekday 1 is Monday; StartMinute counts from local midnight.
type FixedTime struct {
	RequestID   uuid.UUID `json:"requestId"`
	RoomID      uuid.UUID `json:"-"`
	Weekday     int       `json:"weekday"`
	StartMinute int       `json:"startMinute"`
	DurationMin int       `json:"durationMin"`
}

// Fault describes a report. ApplianceName is empty for a report on the room.
type Fault struct {
	ReportID      uuid.UUID         `json:"reportId"`
	RoomID        uuid.UUID         `json:"-"`
	ApplianceName string            `json:"applianceName"`
	Category      api.FaultCategory `json:"category"`
}

// NewReminder announces a booking until its start.
func NewReminder(bookingID uuid.UUID, slot Slot) Content {
	return newSlotContent(api.NotificationTypeReminder, &bookingID, slot, slot.Start)
}

// NewSlotFreed tells a waiter that slot is free, until bookableUntil.
func NewSlotFreed(slot Slot, bookableUntil time.Time) Content {
	return newSlotContent(api.NotificationTypeSlotFreed, nil, slot, bookableUntil)
}

// NewNoShow tells a tenant that their booking was released, until its end.
func NewNoShow(bookingID uuid.UUID, slot Slot) Content {
	return newSlotContent(api.NotificationTypeNoShow, &bookingID, slot, slot.End)
}

// NewBookingCancelled tells a tenant that a manager cancelled their booking. The reason may be empty.
func NewBookingCancelled(bookingID uuid.UUID, slot Slot, reason string) Content {
	content := newSlotContent(api.NotificationTypeBookingCancelled, &bookingID, slot, slot.End)
	content.details.Reason = reason
	return content
}

// NewFixedTimeSkipped tells a tenant that one occurrence of their fixed time was not booked.
func NewFixedTimeSkipped(slot Slot) Content {
	return newSlotContent(api.NotificationTypeFixedTimeSkipped, nil, slot, slot.End)
}

// NewFixedTimeRequested tells a manager of a request.
func NewFixedTimeRequested(fixedTime FixedTime) Content {
	return newFixedTimeContent(api.NotificationTypeFixedTimeRequested, fixedTime)
}

// NewFixedTimeApproved tells a tenant of an approval.
func NewFixedTimeApproved(fixedTime FixedTime) Content {
	return newFixedTimeContent(api.NotificationTypeFixedTimeApproved, fixedTime)
}

// NewFixedTimeRejected tells a tenant of a rejection.
func NewFixedTimeRejected(fixedTime FixedTime) Content {
	return newFixedTimeContent(api.NotificationTypeFixedTimeRejected, fixedTime)
}

// NewFixedTimeEnded tells a tenant that a manager ended their fixed time.
func NewFixedTimeEnded(fixedTime FixedTime) Content {
	return newFixedTimeContent(api.NotificationTypeFixedTimeEnded, fixedTime)
}

// NewFaultReported tells a manager of a new report.
func NewFaultReported(fault Fault) Content {
	return Content{notificationType: api.NotificationTypeFaultReported, roomID: fault.RoomID, details: details{Fault: &fault}}
}

// NewFaultResolved tells a reporter of the resolution.
func NewFaultResolved(fault Fault) Content {
	return Content{notificationType: api.NotificationTypeFaultResolved, roomID: fault.RoomID, details: details{Fault: &fault}}
}

func newSlotContent(notificationType api.NotificationType, bookingID *uuid.UUID, slot Slot, expiresAt time.Time) Content {
	return Content{
		notificationType: notificationType,
		roomID:           slot.RoomID,
		bookingID:        bookingID,
		start:            &slot.Start,
		end:              &slot.End,
		expiresAt:        expiresAt,
	}
}

func newFixedTimeContent(notificationType api.NotificationType, fixedTime FixedTime) Content {
	return Content{notificationType: notificationType, roomID: fixedTime.RoomID, details: details{FixedTime: &fixedTime}}
}
