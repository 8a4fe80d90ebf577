package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/testkit"
)

func newRoomInput(openFrom, openTo string, slotMinutes int) api.RoomInput {
	return api.RoomInput{Name: "Cellar", OpenFrom: openFrom, OpenTo: openTo, SlotMinutes: slotMinutes, MaxPerWeek: 3, HorizonDays: 14}
}

func (f *laundryFixture) getRoom() api.Room {
	return testkit.Decode[api.Room](f.tenant.Get(f.getRoomPath("")), http.StatusOK)
}

func TestNewRoomIsOpenEveryDayAndMayCloseAtMidnight(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	room := testkit.Decode[api.Room](f.manager.Post(f.getBuildingPath("/rooms"), newRoomInput("18:00", "24:00", 180)), http.StatusCreated)

	assert.Equal(t, api.Room{
		ID: room.ID, BuildingID: f.building.ID, Name: "Cellar", OpenFrom: "18:00", OpenTo: "24:00", SlotMinutes: 180,
		MaxPerWeek: 3, HorizonDays: 14, OpenWeekdays: []int{1, 2, 3, 4, 5, 6, 7},
		SlotTimes:  []api.SlotTime{{StartTime: "18:00", EndTime: "21:00"}, {StartTime: "21:00", EndTime: "24:00"}},
		Appliances: []api.Appliance{}, UnresolvedFaults: []api.FaultSummary{},
	}, room)
}

func TestRoomMustCloseAfterItOpens(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Post(f.getBuildingPath("/rooms"), newRoomInput("08:00", "08:00", 60))

	assert.Equal(t, new("openTo"), response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeClosesBeforeOpening).Details.Field)
}

func TestSlotMustFitIntoTheOpeningHours(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.manager.Post(f.getBuildingPath("/rooms"), newRoomInput("08:00", "10:00", 120)).RequireStatus(http.StatusCreated)
	response := f.manager.Post(f.getBuildingPath("/rooms"), newRoomInput("08:00", "10:00", 121))

	assert.Equal(t, new("slotMinutes"), response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotLongerThanDay).Details.Field)
}

func TestRoomPatchChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	expectedRoom := f.getRoom()
	expectedRoom.MaxPerWeek, expectedRoom.OpenWeekdays = 5, []int{1, 3, 6}

	f.manager.Patch(f.getRoomPath(""), api.RoomPatch{MaxPerWeek: new(5), OpenWeekdays: &[]int{6, 1, 3}}).RequireStatus(http.StatusOK)

	assert.Equal(t, expectedRoom, f.getRoom())
}

func TestRoomPatchIsCheckedAgainstTheStoredSettings(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Patch(f.getRoomPath(""), api.RoomPatch{Name: new("Cellar"), OpenFrom: new("21:00")})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeClosesBeforeOpening)
	assert.Equal(t, f.room.Name, f.getRoom().Name)
}

func TestChangingTheHoursKeepsBookingsAndShowsOverlappingSlotsAsTaken(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.createBooking(f.tenant, tuesdayMorning)

	f.manager.Patch(f.getRoomPath(""), api.RoomPatch{OpenFrom: new("07:00")}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SlotStateTaken, f.getSlotState("2027-02-02 07:00"))
	assert.Equal(t, api.SlotStateTaken, f.getSlotState("2027-02-02 09:00"))
}

func TestRoomPreviewListsTheSlotsAndTheRemainder(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	input := api.RoomPreviewInput{OpenFrom: "07:00", OpenTo: "12:30", SlotMinutes: 150, OpenWeekdays: []int{1}}

	preview := testkit.Decode[api.RoomPreview](f.manager.Post(f.getBuildingPath("/room-preview"), input), http.StatusOK)

	expectedTimes := []api.SlotTime{{StartTime: "07:00", EndTime: "09:30"}, {StartTime: "09:30", EndTime: "12:00"}}
	assert.Equal(t, api.RoomPreview{SlotTimes: expectedTimes, UnusedMinutes: 30}, preview)
}

func TestRoomPreviewCountsWhatNoLongerFits(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.createBooking(f.neighbour, tuesdayMorning)
	f.createBooking(f.neighbour, tuesdayNoon)
	preview := func(openFrom string) api.RoomPreview {
		input := api.RoomPreviewInput{RoomID: &f.room.ID, OpenFrom: openFrom, OpenTo: "20:00", SlotMinutes: 120, OpenWeekdays: f.room.OpenWeekdays}
		return testkit.Decode[api.RoomPreview](f.manager.Post(f.getBuildingPath("/room-preview"), input), http.StatusOK)
	}

	assert.Equal(t, 1, preview("10:00").MisfitBookingCount)
	f.createFixedTime(f.tenant)
	assert.Equal(t, 1, preview("10:00").MisfitFixedTimeCount)
	assert.Zero(t, preview("08:00").MisfitFixedTimeCount)
}

func TestRoomPreviewRevealsNothingOfAnotherBuildingsRoom(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	input := api.RoomPreviewInput{RoomID: &addLaundryFixture(t, f.Server).room.ID, OpenFrom: "07:00", OpenTo: "20:00", SlotMinutes: 60, OpenWeekdays: []int{1}}

	f.manager.Post(f.getBuildingPath("/room-preview"), input).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRoomsAreListedByName(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	for _, name := range []string{"Room 10", "Room 2"} {
		f.building.AddRoom(func(room *db.CreateRoomParams) { room.Name = name })
	}

	assert.Equal(t, []string{"Laundry room", "Room 2", "Room 10"}, collectPagedField(f.tenant, f.getBuildingPath("/rooms"), "name"))
}

func TestArchivingARoomWithBookingsNeedsConfirmation(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	booking := f.createBooking(f.tenant, tuesdayMorning)

	conflicts := *f.manager.Delete(f.getRoomPath("")).RequireError(http.StatusConflict, api.ErrorCodeBlockConflict).Details.Conflicts
	assert.Equal(t, &booking.ID, conflicts[0].BookingID)
	f.manager.Delete(f.getRoomPath("?cancelBookings=true")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.BookingStatusCancelled, testkit.Decode[api.Booking](f.tenant.Get("/bookings/"+booking.ID.String()), http.StatusOK).Status)
}

func TestArchivedRoomIsReadableButNeitherListedNorUsable(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.manager.Delete(f.getRoomPath("")).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getRoom().Archived)
	assert.Empty(t, getMe(f.tenant).Memberships[0].Rooms)
	assert.Empty(t, collectPagedField(f.tenant, f.getBuildingPath("/rooms"), "name"))
	f.tenant.Post("/bookings", f.newSlotInput(tuesdayMorning)).RequireStatus(http.StatusNotFound)
	f.manager.Patch(f.getRoomPath(""), api.RoomPatch{}).RequireStatus(http.StatusNotFound)
}
