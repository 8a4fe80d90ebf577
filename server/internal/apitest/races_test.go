package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
	"oblo/internal/transaction"
)

// raceCount repeats each race, so that both orders are likely to occur.
const raceCount = 10

func repeatRace(t *testing.T, race func(laundry *testkit.Laundry)) {
	t.Helper()
	server := testkit.NewServer(t)
	for range raceCount {
		race(server.CreateLaundry())
	}
}

func sendTogether(requests ...func() testkit.Response) []testkit.Response {
	return testkit.SendConcurrently(len(requests), func(index int) testkit.Response { return requests[index]() })
}

func TestOnlyOneOfTwoManagersCanLeaveAtTheSameTime(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(laundry *testkit.Laundry) {
		secondManager := laundry.Building.AddManager("")

		responses := sendTogether(
			func() testkit.Response { return laundry.Manager.Post(laundry.GetBuildingPath("/leave"), nil) },
			func() testkit.Response { return secondManager.Post(laundry.GetBuildingPath("/leave"), nil) },
		)

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, testkit.CountStatuses(responses))
	})
}

func TestOnlyOneOfTwoManagersCanRemoveTheOther(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(laundry *testkit.Laundry) {
		secondManager := laundry.Building.AddManager("")

		responses := sendTogether(
			func() testkit.Response { return laundry.Manager.Delete(getMembershipPath(secondManager.MembershipID)) },
			func() testkit.Response { return secondManager.Delete(getMembershipPath(laundry.Manager.MembershipID)) },
		)

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 1}, testkit.CountStatuses(responses))
	})
}

func TestRemovalRacingABookingLeavesTheSlotFree(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(laundry *testkit.Laundry) {
		responses := sendTogether(
			func() testkit.Response { return laundry.Manager.Delete(getMembershipPath(laundry.Anna.MembershipID)) },
			func() testkit.Response { return laundry.SendBooking(laundry.Anna, tuesdayMorning) },
		)

		responses[0].RequireStatus(http.StatusNoContent)
		assert.Contains(t, []int{http.StatusCreated, http.StatusNotFound}, responses[1].Status)
		assert.Equal(t, api.SlotStateFree, laundry.GetSlot(laundry.Manager, tuesdayMorning).State)
	})
}

func TestAccountDeletionRacingTheUsersWritesCausesNoServerError(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(laundry *testkit.Laundry) {
		code := laundry.CreateLaundry().CreateInvitation(api.RoleTenant, 1).Code
		laundry.Book(laundry.Anna, tuesdayNoon)

		responses := sendTogether(
			func() testkit.Response { return laundry.Anna.Delete("/me") },
			func() testkit.Response { return laundry.SendBooking(laundry.Anna, tuesdayMorning) },
			func() testkit.Response { return redeemCode(laundry.Anna, code, "1A") },
			func() testkit.Response { return laundry.Anna.Patch("/me", api.UserPatch{ReminderLeadMin: new(30)}) },
			func() testkit.Response {
				return laundry.Anna.Post("/support", api.SupportMessageInput{Text: "Goodbye"})
			},
			func() testkit.Response { return laundry.SendFault(laundry.Anna, nil, nil) },
		)

		responses[0].RequireStatus(http.StatusNoContent)
		for index, response := range responses {
			assert.Less(t, response.Status, http.StatusInternalServerError, "request %d", index)
		}
		assert.Equal(t, api.SlotStateFree, laundry.GetSlot(laundry.Manager, tuesdayMorning).State)
	})
}

func TestChangingRemindersDuringAnEditOfTheUsersBookingsDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	earlier, later := laundry.Book(laundry.Anna, tuesdayMorning), laundry.Book(laundry.Anna, fridayMorning)
	response := make(chan testkit.Response, 1)

	// The transaction locks the room and then bookings, as a block does, but in the order opposite to the request's.
	err := laundry.RunTransaction(func(tx *transaction.Tx) error {
		const lockBooking = "SELECT FROM bookings WHERE id = $1 FOR NO KEY UPDATE"
		require.NoError(t, tx.Queries.LockCalendar(t.Context(), laundry.Room.ID))
		_, err := tx.Exec(t.Context(), lockBooking, later.ID)
		require.NoError(t, err)
		go func() { response <- laundry.Anna.Patch("/me", api.UserPatch{ReminderLeadMin: new(30)}) }()
		require.Eventually(t, func() bool {
			return laundry.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
		}, testkit.WaitTimeout, testkit.PollInterval)
		_, err = tx.Exec(t.Context(), lockBooking, earlier.ID)
		return err
	})

	require.NoError(t, err)
	(<-response).RequireStatus(http.StatusOK)
}
