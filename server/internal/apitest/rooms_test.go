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

func TestNewRoomIsOpenEveryDayAndMayCloseAtMidnight(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	room := testkit.Decode[api.Room](laundry.Manager.Post(laundry.GetBuildingPath("/rooms"), newRoomInput("18:00", "24:00", 180)), http.StatusCreated)

	assert.Equal(t, api.Room{
		ID: room.ID, BuildingID: laundry.Building.ID, Name: "Cellar", OpenFrom: "18:00", OpenTo: "24:00", SlotMinutes: 180,
		MaxPerWeek: 3, HorizonDays: 14, OpenWeekdays: []int{1, 2, 3, 4, 5, 6, 7},
		SlotTimes:  []api.SlotTime{{StartTime: "18:00", EndTime: "21:00"}, {StartTime: "21:00", EndTime: "24:00"}},
		Appliances: []api.Appliance{}, UnresolvedFaults: []api.FaultSummary{},
	}, room)
}

func TestRoomMustCloseAfterItOpens(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Post(laundry.GetBuildingPath("/rooms"), newRoomInput("08:00", "08:00", 60))

	assert.Equal(t, new("openTo"), response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeClosesBeforeOpening).Details.Field)
}

func TestSlotMustFitIntoTheOpeningHours(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Manager.Post(laundry.GetBuildingPath("/rooms"), newRoomInput("08:00", "10:00", 120)).RequireStatus(http.StatusCreated)
	response := laundry.Manager.Post(laundry.GetBuildingPath("/rooms"), newRoomInput("08:00", "10:00", 121))

	assert.Equal(t, new("slotMinutes"), response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotLongerThanDay).Details.Field)
}

func TestRoomPatchChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	expectedRoom := laundry.GetRoom()
	expectedRoom.MaxPerWeek, expectedRoom.OpenWeekdays = 5, []int{1, 3, 6}

	laundry.Manager.Patch(laundry.GetRoomPath(""), api.RoomPatch{MaxPerWeek: new(5), OpenWeekdays: &[]int{6, 1, 3}}).RequireStatus(http.StatusOK)

	assert.Equal(t, expectedRoom, laundry.GetRoom())
}

func TestRoomPatchIsCheckedAgainstTheStoredSettings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Patch(laundry.GetRoomPath(""), api.RoomPatch{Name: new("Cellar"), OpenFrom: new("21:00")})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeClosesBeforeOpening)
	assert.Equal(t, laundry.Room.Name, laundry.GetRoom().Name)
}

func TestChangingTheHoursKeepsBookingsAndShowsOverlappingSlotsAsTaken(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, tuesdayMorning)

	laundry.Manager.Patch(laundry.GetRoomPath(""), api.RoomPatch{OpenFrom: new("07:00")}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SlotStateTaken, laundry.GetSlot(laundry.Manager, "2027-02-02 07:00").State)
	assert.Equal(t, api.SlotStateTaken, laundry.GetSlot(laundry.Manager, "2027-02-02 09:00").State)
}

func TestRoomPreviewListsTheSlotsAndTheRemainder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	input := api.RoomPreviewInput{OpenFrom: "07:00", OpenTo: "12:30", SlotMinutes: 150, OpenWeekdays: []int{1}}

	preview := testkit.Decode[api.RoomPreview](laundry.Manager.Post(laundry.GetBuildingPath("/room-preview"), input), http.StatusOK)

	expectedTimes := []api.SlotTime{{StartTime: "07:00", EndTime: "09:30"}, {StartTime: "09:30", EndTime: "12:00"}}
	assert.Equal(t, api.RoomPreview{SlotTimes: expectedTimes, UnusedMinutes: 30}, preview)
}

func TestRoomPreviewCountsWhatNoLongerFits(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Ben, tuesdayMorning)
	laundry.Book(laundry.Ben, tuesdayNoon)
	preview := func(openFrom string) api.RoomPreview {
		input := api.RoomPreviewInput{RoomID: &laundry.Room.ID, OpenFrom: openFrom, OpenTo: "20:00", SlotMinutes: 120, OpenWeekdays: laundry.Room.OpenWeekdays}
		return testkit.Decode[api.RoomPreview](laundry.Manager.Post(laundry.GetBuildingPath("/room-preview"), input), http.StatusOK)
	}

	assert.Equal(t, 1, preview("10:00").MisfitBookingCount)
	laundry.CreateFixedTime(laundry.Anna, 5, "08:00", 120)
	assert.Equal(t, 1, preview("10:00").MisfitFixedTimeCount)
	assert.Zero(t, preview("08:00").MisfitFixedTimeCount)
}

func TestRoomPreviewRevealsNothingOfAnotherBuildingsRoom(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	input := api.RoomPreviewInput{RoomID: &laundry.CreateLaundry().Room.ID, OpenFrom: "07:00", OpenTo: "20:00", SlotMinutes: 60, OpenWeekdays: []int{1}}

	laundry.Manager.Post(laundry.GetBuildingPath("/room-preview"), input).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRoomsAreListedByName(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for _, name := range []string{"Room 10", "Room 2"} {
		laundry.Building.AddRoom(func(room *db.CreateRoomParams) { room.Name = name })
	}

	assert.Equal(t, []string{"Laundry room", "Room 2", "Room 10"}, collectPagedField(laundry.Anna, laundry.GetBuildingPath("/rooms"), "name"))
}

func TestArchivingARoomWithBookingsNeedsConfirmation(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, tuesdayMorning)

	conflicts := *laundry.Manager.Delete(laundry.GetRoomPath("")).RequireError(http.StatusConflict, api.ErrorCodeBlockConflict).Details.Conflicts
	assert.Equal(t, &booking.ID, conflicts[0].BookingID)
	laundry.Manager.Delete(laundry.GetRoomPath("?cancelBookings=true")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.BookingStatusCancelled, testkit.Decode[api.Booking](laundry.Anna.Get("/bookings/"+booking.ID.String()), http.StatusOK).Status)
}

func TestArchivedRoomIsReadableButNeitherListedNorUsable(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Manager.Delete(laundry.GetRoomPath("")).RequireStatus(http.StatusNoContent)

	assert.True(t, laundry.GetRoom().Archived)
	assert.Empty(t, getMe(laundry.Anna).Memberships[0].Rooms)
	assert.Empty(t, collectPagedField(laundry.Anna, laundry.GetBuildingPath("/rooms"), "name"))
	laundry.SendBooking(laundry.Anna, tuesdayMorning).RequireStatus(http.StatusNotFound)
	laundry.Manager.Patch(laundry.GetRoomPath(""), api.RoomPatch{}).RequireStatus(http.StatusNotFound)
}

func TestArchivingARoomTellsARequesterThatTheFixedTimeWasNotApproved(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.RequestFixedTime(laundry.Anna, 5, "08:00", 120)

	laundry.Manager.Delete(laundry.GetRoomPath("")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeRejected))
	assert.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeEnded))
}
