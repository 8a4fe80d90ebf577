package testkit

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/slot"
)

// GetSchedule returns the user's view of the week that contains localTime.
func (l *Laundry) GetSchedule(user *User, localTime string) api.Schedule {
	l.t.Helper()
	location, err := (&slot.LocationCache{}).Load(l.Building.Timezone)
	require.NoError(l.t, err)
	week := slot.GetWeek(ParseZurichTime(localTime), location)
	return Decode[api.Schedule](user.Get(l.GetRoomPath("/schedule?week="+week.String())), http.StatusOK)
}

// GetSlot returns the user's view of the slot that begins at start.
func (l *Laundry) GetSlot(user *User, start string) api.Slot {
	l.t.Helper()
	for _, candidate := range l.GetSchedule(user, start).Slots {
		if candidate.Start.Equal(ParseZurichTime(start)) {
			return candidate
		}
	}
	require.FailNow(l.t, "no slot begins at "+start)
	return api.Slot{}
}

// NewSlotInput names the slot that begins at start.
func (l *Laundry) NewSlotInput(start string) api.SlotInput {
	return api.SlotInput{RoomID: l.Room.ID, Start: ParseZurichTime(start)}
}

// SendBooking requests the slot that begins at start.
func (l *Laundry) SendBooking(user *User, start string) Response {
	return user.Post("/bookings", l.NewSlotInput(start))
}

// Book books the slot that begins at start.
func (l *Laundry) Book(user *User, start string) api.Booking {
	l.t.Helper()
	return Decode[api.Booking](l.SendBooking(user, start), http.StatusCreated)
}

// GetBooking returns one of the user's bookings.
func (l *Laundry) GetBooking(user *User, bookingID uuid.UUID) api.Booking {
	l.t.Helper()
	return Decode[api.Booking](user.Get("/bookings/"+bookingID.String()), http.StatusOK)
}

// ListBookings returns the first page of the user's bookings.
func (l *Laundry) ListBookings(user *User, scope api.BookingScope) []api.Booking {
	l.t.Helper()
	return Decode[api.BookingList](user.Get("/bookings?scope="+string(scope)), http.StatusOK).Items
}

// SendCancellation asks to cancel one of the user's bookings.
func (l *Laundry) SendCancellation(user *User, bookingID uuid.UUID) Response {
	return user.Delete("/bookings/" + bookingID.String())
}

// Cancel cancels one of the user's bookings.
func (l *Laundry) Cancel(user *User, bookingID uuid.UUID) api.Booking {
	l.t.Helper()
	return Decode[api.Booking](l.SendCancellation(user, bookingID), http.StatusOK)
}

// SendManagerCancellation asks, as the manager, to cancel a booking.
func (l *Laundry) SendManagerCancellation(bookingID uuid.UUID, reason string) Response {
	return l.Manager.Post("/bookings/"+bookingID.String()+"/cancel", api.CancellationInput{Reason: reason})
}

// SendCheckIn asks to check in.
func (l *Laundry) SendCheckIn(user *User, bookingID uuid.UUID) Response {
	return user.Post("/bookings/"+bookingID.String()+"/checkin", nil)
}

// SendReclaim asks to take a no-show back.
func (l *Laundry) SendReclaim(user *User, bookingID uuid.UUID) Response {
	return user.Post("/bookings/"+bookingID.String()+"/reclaim", nil)
}

// SendCheckOut asks to check out with rating 4 and the comment "Lint filter was full".
func (l *Laundry) SendCheckOut(user *User, bookingID uuid.UUID) Response {
	input := api.CheckOutInput{Rating: 4, RoomClean: true, MachinesEmptied: true, Comment: new("Lint filter was full")}
	return user.Post("/bookings/"+bookingID.String()+"/checkout", input)
}

// StartSession moves the clock to start and books that slot, which checks the user in.
func (l *Laundry) StartSession(user *User, start string) api.Booking {
	l.t.Helper()
	l.SetTime(start)
	return l.Book(user, start)
}

// SendWaitAlert requests an alert on the slot that begins at start.
func (l *Laundry) SendWaitAlert(user *User, start string) Response {
	return user.Post("/wait-alerts", l.NewSlotInput(start))
}

// CreateWaitAlert sets an alert on the slot that begins at start.
func (l *Laundry) CreateWaitAlert(user *User, start string) api.WaitAlert {
	l.t.Helper()
	return Decode[api.WaitAlert](l.SendWaitAlert(user, start), http.StatusCreated)
}

// ListWaitAlerts returns the first page of the user's alerts.
func (l *Laundry) ListWaitAlerts(user *User) []api.WaitAlert {
	l.t.Helper()
	return Decode[api.WaitAlertList](user.Get("/wait-alerts"), http.StatusOK).Items
}

// SendFixedRequest requests a fixed time.
func (l *Laundry) SendFixedRequest(user *User, weekday int, startTime string, durationMin int) Response {
	return user.Post("/fixed-requests", api.FixedRequestInput{RoomID: l.Room.ID, Weekday: weekday, StartTime: startTime, DurationMin: durationMin})
}

// RequestFixedTime returns a pending request.
func (l *Laundry) RequestFixedTime(user *User, weekday int, startTime string, durationMin int) api.FixedRequest {
	l.t.Helper()
	return Decode[api.FixedRequest](l.SendFixedRequest(user, weekday, startTime, durationMin), http.StatusCreated)
}

// SendFixedAction sends "approve", "reject" or "end" for a request.
func (l *Laundry) SendFixedAction(user *User, requestID uuid.UUID, action string) Response {
	return user.Post("/fixed-requests/"+requestID.String()+"/"+action, nil)
}

// CreateFixedTime returns a request that the manager has approved.
func (l *Laundry) CreateFixedTime(user *User, weekday int, startTime string, durationMin int) api.FixedRequest {
	l.t.Helper()
	request := l.RequestFixedTime(user, weekday, startTime, durationMin)
	return Decode[api.FixedRequest](l.SendFixedAction(l.Manager, request.ID, "approve"), http.StatusOK)
}

// SendBlock asks, as the manager, to block an interval with the reason "Maintenance".
func (l *Laundry) SendBlock(start, end string, cancelBookings bool) Response {
	return l.Manager.Post(l.GetRoomPath("/blocks"), api.BlockInput{
		Start: ParseZurichTime(start), End: ParseZurichTime(end), Reason: "Maintenance", CancelBookings: &cancelBookings,
	})
}

// CreateBlock blocks an interval and cancels the bookings in it.
func (l *Laundry) CreateBlock(start, end string) api.Block {
	l.t.Helper()
	return Decode[api.Block](l.SendBlock(start, end, true), http.StatusCreated)
}

// DeleteBlock removes a block as the manager.
func (l *Laundry) DeleteBlock(blockID uuid.UUID) {
	l.t.Helper()
	l.Manager.Delete("/blocks/" + blockID.String()).RequireStatus(http.StatusNoContent)
}
