package seed

import (
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/testkit"
)

// newServer returns a server and a function that seeds its database at the clock's time.
func newServer(t *testing.T) (*testkit.Server, func()) {
	t.Helper()
	var dependencies app.Dependencies
	server := testkit.NewServer(t, func(original *app.Dependencies) { dependencies = *original })
	return server, func() { require.NoError(t, Apply(t.Context(), dependencies, io.Discard)) }
}

func requireTenantCanCheckIn(t *testing.T, server *testkit.Server) {
	t.Helper()
	tenant := server.SignIn(tenantEmail)
	bookings := testkit.Decode[api.BookingList](tenant.Get("/bookings?scope=upcoming"), http.StatusOK).Items
	index := slices.IndexFunc(bookings, func(booking api.Booking) bool {
		return booking.RoomName == allDayRoomName && booking.Status == api.BookingStatusBooked
	})
	require.GreaterOrEqual(t, index, 0)
	tenant.Post("/bookings/"+bookings[index].ID.String()+"/checkin", nil).RequireStatus(http.StatusOK)
}

func TestTenantCanCheckInAtAnyHour(t *testing.T) {
	t.Parallel()
	for _, now := range []string{"2027-02-01 00:00", "2027-02-02 07:10", "2027-02-03 11:40", "2027-03-28 01:50", "2027-12-31 23:35", "2027-02-07 23:59"} {
		t.Run(now, func(t *testing.T) {
			t.Parallel()
			server, applySeed := newServer(t)
			server.Clock.Set(testkit.ParseZurichTime(now))

			applySeed()

			requireTenantCanCheckIn(t, server)
		})
	}
}

func TestLaterStartRenewsTheBookingAndDuplicatesNothing(t *testing.T) {
	t.Parallel()
	server, applySeed := newServer(t)
	applySeed()

	for _, pause := range []time.Duration{time.Minute, 50 * time.Minute, 40 * 24 * time.Hour} {
		server.Clock.Advance(pause)
		applySeed()
	}

	requireTenantCanCheckIn(t, server)
	assert.Equal(t, 1+len(otherBuildings), server.CountRows("buildings"))
}
