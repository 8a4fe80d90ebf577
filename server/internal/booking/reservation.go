package booking

import (
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/slot"
)

// member identifies the owner of a booking, a fixed time or an alert.
type member struct {
	membershipID   uuid.UUID
	userID         uuid.UUID
	apartmentKey   string
	apartmentLabel string
}

func toMember(membership db.Membership) member {
	return member{membership.ID, membership.UserID, membership.ApartmentKey, membership.ApartmentLabel}
}

func (m member) isSameMember(other member) bool {
	return m.membershipID == other.membershipID
}

// sharesLimit reports whether both members' bookings count against one weekly limit.
func (m member) sharesLimit(other member) bool {
	return m.isSameMember(other) || m.apartmentKey != "" && m.apartmentKey == other.apartmentKey
}

// reservation is a booking, or a planned occurrence of a fixed time that has no booking yet.
type reservation struct {
	slot.Interval
	// id is uuid.Nil for a planned occurrence.
	id    uuid.UUID
	owner member
	// status is the effective status. isOverdue is true while the stored one lags behind it.
	status         api.BookingStatus
	isOverdue      bool
	source         api.BookingSource
	fixedRequestID *uuid.UUID
	checkedInAt    *time.Time
	checkedOutAt   *time.Time
}

func (r *reservation) isPlanned() bool {
	return r.id == uuid.Nil
}

func (r *reservation) isHolding() bool {
	return r.status == api.BookingStatusBooked || r.status == api.BookingStatusCheckedIn
}

func (r *reservation) belongsToFixedRequest(requestID uuid.UUID) bool {
	return r.fixedRequestID != nil && *r.fixedRequestID == requestID
}

func compareStarts(a, b *reservation) int {
	return a.Start.Compare(b.Start)
}

// reservations is a list ordered by start.
type reservations []*reservation

func (list reservations) filter(isIncluded func(*reservation) bool) reservations {
	var included reservations
	for _, candidate := range list {
		if isIncluded(candidate) {
			included = append(included, candidate)
		}
	}
	return included
}

// listHolders returns those that hold a part of interval.
func (list reservations) listHolders(interval slot.Interval) reservations {
	return list.filter(func(r *reservation) bool { return r.isHolding() && r.Overlaps(interval) })
}

// listUsage returns those that count against the limit of the member's apartment.
func (list reservations) listUsage(owner member) reservations {
	return list.filter(func(r *reservation) bool {
		return r.owner.sharesLimit(owner) && (r.isHolding() || r.status == api.BookingStatusCompleted)
	})
}

// findFirst returns the first that matches, or nil.
func (list reservations) findFirst(isMatch func(*reservation) bool) *reservation {
	for _, candidate := range list {
		if isMatch(candidate) {
			return candidate
		}
	}
	return nil
}

// fixedTime is a weekly time of one member.
type fixedTime struct {
	id         uuid.UUID
	owner      member
	weekday    int
	clockRange slot.ClockRange
	// nextDate is the first occurrence that has been neither created nor skipped.
	nextDate slot.Date
}

func toClockRange(startMin, durationMin int) slot.ClockRange {
	return slot.ClockRange{StartMin: startMin, EndMin: startMin + durationMin}
}

// planOccurrence returns the reservation that the fixed time makes on date.
func (f *fixedTime) planOccurrence(date slot.Date, location *time.Location) *reservation {
	return &reservation{
		Interval:       f.clockRange.GetInterval(date, location),
		owner:          f.owner,
		status:         api.BookingStatusBooked,
		source:         api.BookingSourceFixed,
		fixedRequestID: &f.id,
	}
}

// getFirstDateAfter returns the date of the first occurrence that starts after instant.
func (f *fixedTime) getFirstDateAfter(instant time.Time, location *time.Location) slot.Date {
	date := slot.GetWeek(instant, location).GetDate(f.weekday)
	if date.GetInstant(f.clockRange.StartMin, location).After(instant) {
		return date
	}
	return date.AddDays(slot.DaysPerWeek)
}

// waitAlert is an alert that has not been notified.
type waitAlert struct {
	id        uuid.UUID
	owner     member
	start     time.Time
	advanceAt *time.Time
}
