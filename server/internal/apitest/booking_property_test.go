package apitest

import (
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/testkit"
)

// bookingStateMachine sends random operations to one room.
type bookingStateMachine struct {
	laundry  *testkit.Laundry
	tenants  []*testkit.User
	bookings []ownedBooking
}

type ownedBooking struct {
	owner *testkit.User
	id    uuid.UUID
}

func requireNoServerError(t *rapid.T, response testkit.Response) {
	require.Less(t, response.Status, http.StatusInternalServerError, "response body: %s", response.Body)
}

func (m *bookingStateMachine) book(t *rapid.T) {
	tenant := rapid.SampledFrom(m.tenants).Draw(t, "tenant")
	// Slots near the clock make conflicts, check-ins and no-shows frequent.
	start := m.laundry.Clock.Now().Truncate(time.Hour).Add(time.Duration(rapid.IntRange(0, 3).Draw(t, "hoursAhead")) * time.Hour)
	response := tenant.Post("/bookings", api.SlotInput{RoomID: m.laundry.Room.ID, Start: start})
	requireNoServerError(t, response)
	if response.Status == http.StatusCreated {
		m.bookings = append(m.bookings, ownedBooking{tenant, testkit.Decode[api.Booking](response, http.StatusCreated).ID})
	}
}

func (m *bookingStateMachine) newBookingAction(send func(*testkit.User, uuid.UUID) testkit.Response) func(*rapid.T) {
	return func(t *rapid.T) {
		if len(m.bookings) == 0 {
			m.book(t)
			return
		}
		booking := m.bookings[len(m.bookings)-1-rapid.IntRange(0, len(m.bookings)-1).Draw(t, "bookingAge")]
		requireNoServerError(t, send(booking.owner, booking.id))
	}
}

func (m *bookingStateMachine) advanceClock(t *rapid.T) {
	m.laundry.Clock.Advance(time.Duration(rapid.SampledFrom([]int{1, 15, 30, 31, 60, 121}).Draw(t, "minutes")) * time.Minute)
}

func (m *bookingStateMachine) runJobs(t *rapid.T) {
	require.NoError(t, m.laundry.App.Jobs.RunOnce(t.Context()))
}

// checkInvariants reads the rows and applies the no-show deadline itself, independently of the service.
func (m *bookingStateMachine) checkInvariants(t *rapid.T) {
	const counted = `(
		SELECT b.*, m.apartment_key FROM bookings b JOIN memberships m ON m.id = b.membership_id
		WHERE b.room_id = $1 AND (b.status IN ('checked_in', 'completed')
			OR b.status = 'booked' AND b.starts_at + interval '30 minutes' >= $2))`
	const overlappingHolders = counted + ` x JOIN ` + counted + ` y ON x.id < y.id
		WHERE x.status <> 'completed' AND y.status <> 'completed' AND x.starts_at < y.ends_at AND y.starts_at < x.ends_at`
	const weeksOverLimit = `(SELECT FROM ` + counted + ` c
		GROUP BY apartment_key, date_trunc('week', starts_at, 'Europe/Zurich') HAVING count(*) > $3) weeks`

	room, now := m.laundry.Room, m.laundry.Clock.Now()
	require.Zero(t, m.laundry.CountRows(overlappingHolders, room.ID, now), "pairs of holders of one interval")
	require.Zero(t, m.laundry.CountRows(weeksOverLimit, room.ID, now, room.MaxPerWeek), "apartment weeks over the limit")
}

func TestNoSequenceYieldsTwoHoldersOrAnApartmentOverItsLimit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		laundry := server.CreateLaundry(func(room *db.CreateRoomParams) {
			room.OpenFromMin, room.OpenToMin, room.SlotMinutes, room.HorizonDays = 0, 24*60, 60, 1
		})
		// A Sunday evening, so that sequences cross into the next week and reach the fixed time on its Monday.
		laundry.SetTime("2027-02-07 20:45")
		if rapid.Bool().Draw(t, "hasFixedTime") {
			laundry.CreateFixedTime(laundry.Anna, 1, "01:30", 90)
		}
		machine := &bookingStateMachine{laundry: laundry, tenants: []*testkit.User{laundry.Anna, laundry.Building.AddTenant("1a"), laundry.Ben}}

		t.Repeat(map[string]func(*rapid.T){
			"book":         machine.book,
			"cancel":       machine.newBookingAction(laundry.SendCancellation),
			"checkIn":      machine.newBookingAction(laundry.SendCheckIn),
			"checkOut":     machine.newBookingAction(laundry.SendCheckOut),
			"reclaim":      machine.newBookingAction(laundry.SendReclaim),
			"advanceClock": machine.advanceClock,
			"runJobs":      machine.runJobs,
			"":             machine.checkInvariants,
		})
	})
}

// The property test has a fixed default seed and a case count that suits CI. -rapid.seed and -rapid.checks override them.
func init() {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "40"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
}
