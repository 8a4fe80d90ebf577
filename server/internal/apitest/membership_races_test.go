package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

// membershipRaceCount repeats each race, so that both orders are likely to occur.
const membershipRaceCount = 10

func repeatRace(t *testing.T, race func(f *laundryFixture)) {
	t.Helper()
	server := testkit.NewServer(t)
	for range membershipRaceCount {
		race(addLaundryFixture(t, server))
	}
}

func sendTogether(requests ...func() testkit.Response) []testkit.Response {
	return testkit.SendConcurrently(len(requests), func(index int) testkit.Response { return requests[index]() })
}

func TestOnlyOneOfTwoManagersCanLeaveAtTheSameTime(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(f *laundryFixture) {
		secondManager := f.building.AddManager("")

		responses := sendTogether(
			func() testkit.Response { return f.manager.Post(f.getBuildingPath("/leave"), nil) },
			func() testkit.Response { return secondManager.Post(f.getBuildingPath("/leave"), nil) },
		)

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, testkit.CountStatuses(responses))
	})
}

func TestOnlyOneOfTwoManagersCanRemoveTheOther(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(f *laundryFixture) {
		secondManager := f.building.AddManager("")

		responses := sendTogether(
			func() testkit.Response { return f.manager.Delete(getMembershipPath(secondManager.MembershipID)) },
			func() testkit.Response { return secondManager.Delete(getMembershipPath(f.manager.MembershipID)) },
		)

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 1}, testkit.CountStatuses(responses))
	})
}

func TestRemovalRacingABookingLeavesTheSlotFree(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(f *laundryFixture) {
		responses := sendTogether(
			func() testkit.Response { return f.manager.Delete(getMembershipPath(f.tenant.MembershipID)) },
			func() testkit.Response { return f.tenant.Post("/bookings", f.newSlotInput(tuesdayMorning)) },
		)

		responses[0].RequireStatus(http.StatusNoContent)
		assert.Contains(t, []int{http.StatusCreated, http.StatusNotFound}, responses[1].Status)
		assert.Equal(t, api.SlotStateFree, f.getSlotState(tuesdayMorning))
	})
}

func TestAccountDeletionRacingTheUsersWritesCausesNoServerError(t *testing.T) {
	t.Parallel()
	repeatRace(t, func(f *laundryFixture) {
		code := addLaundryFixture(t, f.Server).createInvitation(api.RoleTenant, 1).Code
		f.createBooking(f.tenant, tuesdayNoon)

		responses := sendTogether(
			func() testkit.Response { return f.tenant.Delete("/me") },
			func() testkit.Response { return f.tenant.Post("/bookings", f.newSlotInput(tuesdayMorning)) },
			func() testkit.Response { return redeemCode(f.tenant, code, "1A") },
			func() testkit.Response { return f.tenant.Patch("/me", api.UserPatch{ReminderLeadMin: new(30)}) },
			func() testkit.Response { return f.tenant.Post("/support", api.SupportMessageInput{Text: "Goodbye"}) },
			func() testkit.Response { return f.tenant.PostFaultForm(f.newFaultFields(nil), nil) },
		)

		responses[0].RequireStatus(http.StatusNoContent)
		for index, response := range responses {
			assert.Less(t, response.Status, http.StatusInternalServerError, "request %d", index)
		}
		assert.Equal(t, api.SlotStateFree, f.getSlotState(tuesdayMorning))
	})
}
