package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/testkit"
)

func allowOneBookingAWeek(room *db.CreateRoomParams) {
	room.MaxPerWeek = 1
}

func requireWeeklyLimitReached(response testkit.Response) api.Error {
	return response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWeeklyLimitReached)
}

func TestAcceptanceCheck04ThirdBookingOfAWeekIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.Book(laundry.Anna, "2027-02-03 08:00")

	apiError := requireWeeklyLimitReached(laundry.SendBooking(laundry.Anna, "2027-02-04 08:00"))

	assert.Equal(t, &api.ErrorDetails{Limit: new(2)}, apiError.Details)
}

func TestWeeklyLimitFollowsTheISOWeekAcrossNewYear(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2026-12-27 12:00")
	laundry.Book(laundry.Anna, "2026-12-28 08:00")
	laundry.Book(laundry.Anna, "2026-12-30 08:00")

	requireWeeklyLimitReached(laundry.SendBooking(laundry.Anna, "2027-01-02 08:00"))
	laundry.SendBooking(laundry.Anna, "2027-01-04 08:00").RequireStatus(http.StatusCreated)
}

func TestWeeklyLimitStartsAtLocalMidnight(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek, func(room *db.CreateRoomParams) { room.OpenFromMin, room.OpenToMin = 0, 24*60 })
	laundry.Book(laundry.Anna, "2027-02-07 22:00")

	laundry.SendBooking(laundry.Anna, "2027-02-08 00:00").RequireStatus(http.StatusCreated)
}

func TestWeeklyLimitIsSharedUnderALabelIgnoringCaseAndSpaces(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Book(laundry.Anna, "2027-02-02 08:00")

	requireWeeklyLimitReached(laundry.SendBooking(laundry.Building.AddTenant("1 a"), "2027-02-03 08:00"))
}

func TestWeeklyLimitStaysWithAMemberWhoseLabelChanges(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.Building.AddMember(laundry.Anna, api.RoleTenant, "9Z")

	requireWeeklyLimitReached(laundry.SendBooking(laundry.Anna, "2027-02-03 08:00"))
}

func TestWeeklyLimitIsPerRoom(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.Room = laundry.Building.AddRoom(allowOneBookingAWeek)

	laundry.SendBooking(laundry.Anna, "2027-02-03 08:00").RequireStatus(http.StatusCreated)
}

func TestWeeklyLimitCountsACompletedBooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.SendCheckOut(laundry.Anna, laundry.StartSession(laundry.Anna, "2027-02-01 08:00").ID).RequireStatus(http.StatusOK)

	requireWeeklyLimitReached(laundry.SendBooking(laundry.Anna, "2027-02-03 08:00"))
}

func TestWeeklyLimitIgnoresACancelledBooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Cancel(laundry.Anna, laundry.Book(laundry.Anna, "2027-02-02 08:00").ID)

	laundry.SendBooking(laundry.Anna, "2027-02-03 08:00").RequireStatus(http.StatusCreated)
}

func TestWeeklyLimitIgnoresANoShow(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 08:31")

	laundry.SendBooking(laundry.Anna, "2027-02-03 08:00").RequireStatus(http.StatusCreated)
}

func TestWeeklyLimitHoldsUnderConcurrentRequestsForDifferentSlots(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	flatmates := []*testkit.User{laundry.Anna, laundry.Building.AddTenant("1A")}

	responses := testkit.SendConcurrently(7, func(index int) testkit.Response {
		return laundry.SendBooking(flatmates[index%2], fmt.Sprintf("2027-02-%02d 08:00", index+1))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusUnprocessableEntity: 5}, testkit.CountStatuses(responses))
}
