package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"oblo/api"
)

const sessionDuration = 100 * time.Minute

// weeklyBooking is a slot that an apartment books in each sample week.
type weeklyBooking struct {
	label   string
	weekday int
	hour    int
}

var (
	// Tuesday 07:00 stays free for the tenant's fixed time, and Thursday morning for the block.
	mainWeeklyBookings = []weeklyBooking{
		{"2.3", 1, 11}, {"4.2", 1, 17},
		{"4.1", 2, 11}, {"3.1", 2, 17},
		{"2.1", 3, 9}, {tenantLabel, 3, 11}, {"5.2", 3, 17},
		{"EG", 4, 15}, {neighbourLabel, 4, 17},
		{"2.1", 5, 11}, {neighbourLabel, 5, 17},
		{"3.1", 6, 7}, {"2.3", 6, 9}, {"1.1", 6, 11}, {"3.2", 6, 13}, {"4.2", 6, 15},
	}
	otherWeeklyBookings = []weeklyBooking{{"1A", 1, 9}, {"1B", 3, 15}, {"1A", 5, 13}}
	sampleFeedback      = []api.CheckOutInput{
		{Rating: 5, RoomClean: true, MachinesEmptied: true},
		{Rating: 4, RoomClean: true, MachinesEmptied: true, Comment: new("Lint filter was full")},
		{Rating: 5, RoomClean: true, MachinesEmptied: true, Comment: new("All clean, thank you")},
		{Rating: 3, RoomClean: true, MachinesEmptied: false, Comment: new("Someone left towels in the dryer")},
		{Rating: 4, RoomClean: true, MachinesEmptied: true},
	}
)

// createWeeklyBookings fills the two past weeks, this week and the next.
func (s *seeder) createWeeklyBookings(ctx context.Context, sample *sampleData) error {
	bookingCount := 0
	for _, building := range append([]*sampleBuilding{sample.main}, sample.others...) {
		pattern := otherWeeklyBookings
		if building == sample.main {
			pattern = mainWeeklyBookings
		}
		for weekOffset := -2; weekOffset <= 1; weekOffset++ {
			for _, entry := range pattern {
				start := s.getInstant(s.today.Week().AddWeeks(weekOffset).GetDate(entry.weekday), entry.hour)
				// The tenant's only running session is the one from ensureCurrentBooking.
				if entry.label == tenantLabel && start.Sub(s.now).Abs() < 3*time.Hour {
					continue
				}
				bookingCount++
				feedback := sampleFeedback[bookingCount%len(sampleFeedback)]
				if err := s.simulateSession(ctx, building.userIDsByLabel[entry.label], building.roomID, start, feedback); err != nil {
					return err
				}
			}
		}
	}
	return nil
}

// simulateSession books a slot, then checks in and out as far as those moments have passed.
func (s *seeder) simulateSession(ctx context.Context, userID, roomID uuid.UUID, start time.Time, feedback api.CheckOutInput) error {
	booking, err := s.bookInAdvance(ctx, userID, roomID, start)
	if err != nil || start.After(s.now) {
		return err
	}
	s.clock.now = start
	if _, err := s.Booking.CheckIn(ctx, userID, booking.ID); err != nil {
		return err
	}
	if s.clock.now = start.Add(sessionDuration); s.clock.now.After(s.now) {
		return nil
	}
	_, err = s.Booking.CheckOut(ctx, userID, booking.ID, feedback)
	return err
}

// bookInAdvance books two days before start, or now if that is earlier.
func (s *seeder) bookInAdvance(ctx context.Context, userID, roomID uuid.UUID, start time.Time) (api.Booking, error) {
	if s.clock.now = start.AddDate(0, 0, -2); s.clock.now.After(s.now) {
		s.clock.now = s.now
	}
	return s.Booking.CreateBooking(ctx, userID, api.SlotInput{RoomID: roomID, Start: start})
}

// createTenantHistory adds a booking that the tenant cancelled, one that the manager cancelled, and a no-show.
func (s *seeder) createTenantHistory(ctx context.Context, sample *sampleData) error {
	tenantID, roomID, lastWeek := sample.main.userIDsByLabel[tenantLabel], sample.main.roomID, s.today.Week().AddWeeks(-1)
	booking, err := s.bookInAdvance(ctx, tenantID, roomID, s.getInstant(lastWeek.GetDate(1), 13))
	if err != nil {
		return err
	}
	if _, err := s.Booking.CancelBooking(ctx, tenantID, booking.ID); err != nil {
		return err
	}
	if booking, err = s.bookInAdvance(ctx, tenantID, roomID, s.getInstant(lastWeek.GetDate(2), 15)); err != nil {
		return err
	}
	cancellation := api.CancellationInput{Reason: "The water is turned off that afternoon."}
	if err := s.Booking.CancelManagedBooking(ctx, sample.managerID, booking.ID, cancellation); err != nil {
		return err
	}
	_, err = s.bookInAdvance(ctx, tenantID, roomID, s.getInstant(lastWeek.GetDate(5), 7))
	return err
}

// createFixedRequests adds an approved fixed time, a rejected request and two pending ones,
// of which the first conflicts with a weekly booking.
func (s *seeder) createFixedRequests(ctx context.Context, sample *sampleData) error {
	requests := []struct {
		building  *sampleBuilding
		label     string
		weekday   int
		startTime string
		note      string
		decide    func(ctx context.Context, managerID, requestID uuid.UUID) (api.FixedRequest, error)
	}{
		{sample.main, tenantLabel, 2, "07:00", "I work late shifts.", s.Booking.ApproveFixedRequest},
		{sample.main, neighbourLabel, 6, "09:00", "", s.Booking.RejectFixedRequest},
		{sample.others[0], "2A", 3, "15:00", "My day off.", nil},
		{sample.others[0], "2B", 4, "09:00", "With a baby there is a lot to wash.", nil},
	}
	for _, entry := range requests {
		request, err := s.Booking.CreateFixedRequest(ctx, entry.building.userIDsByLabel[entry.label], api.FixedRequestInput{
			RoomID: entry.building.roomID, Weekday: entry.weekday, StartTime: entry.startTime, DurationMin: 120, Note: &entry.note,
		})
		if err == nil && entry.decide != nil {
			_, err = entry.decide(ctx, sample.managerID, request.ID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createBlock(ctx context.Context, sample *sampleData) error {
	thursday := s.getNextDate(4)
	_, err := s.Booking.CreateBlock(ctx, sample.managerID, sample.main.roomID, api.BlockInput{
		Start: s.getInstant(thursday, 7), End: s.getInstant(thursday, 11), Reason: "Service technician",
	})
	return err
}

// createWaitAlerts puts the tenant first in line for the neighbour's next Thursday slot,
// and second for a Saturday slot.
func (s *seeder) createWaitAlerts(ctx context.Context, sample *sampleData) error {
	for _, entry := range []weeklyBooking{{tenantLabel, 4, 17}, {"1.2", 6, 13}, {tenantLabel, 6, 13}} {
		s.clock.now = s.clock.now.Add(time.Millisecond)
		input := api.SlotInput{RoomID: sample.main.roomID, Start: s.getInstant(s.getNextDate(entry.weekday), entry.hour)}
		if _, err := s.Booking.CreateWaitAlert(ctx, sample.main.userIDsByLabel[entry.label], input); err != nil {
			return err
		}
	}
	return nil
}
