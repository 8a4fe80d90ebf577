package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestBlockedSlotShowsTheReasonAndCannotBeBooked(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 09:30")

	blocked := laundry.GetSlot(laundry.Anna, "2027-02-02 08:00")
	assert.Equal(t, api.SlotStateBlocked, blocked.State)
	assert.Equal(t, new("Maintenance"), blocked.BlockReason)
	laundry.SendBooking(laundry.Anna, "2027-02-02 08:00").RequireError(http.StatusConflict, api.ErrorCodeSlotBlocked)
}

func TestBlockThatStartsAtABookingsEndIsNoConflict(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.Book(laundry.Ben, "2027-02-02 10:00")

	laundry.SendBlock("2027-02-02 12:00", "2027-02-02 14:00", false).RequireStatus(http.StatusCreated)
}

func TestUnconfirmedBlockListsTheBookingsAndStoresNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 10:00")

	apiError := laundry.SendBlock("2027-02-02 09:00", "2027-02-02 13:00", false).RequireError(http.StatusConflict, api.ErrorCodeBlockConflict)

	require.Len(t, *apiError.Details.Conflicts, 1)
	assert.Equal(t, &booking.ID, (*apiError.Details.Conflicts)[0].BookingID)
	assert.Zero(t, laundry.CountRows("blocks"))
}

func TestConfirmedBlockCancelsTheBookingAndNotifiesItsTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 10:00")

	laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 13:00")

	assert.Equal(t, api.BookingStatusCancelled, laundry.GetBooking(laundry.Anna, booking.ID).Status)
	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeBookingCancelled))
}

func TestConfirmedBlockLowersTheUsage(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 10:00")

	laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 13:00")

	assert.Zero(t, laundry.GetSchedule(laundry.Anna, "2027-02-02 10:00").Usage.BookingCount)
}

func TestConfirmedBlockNotifiesNoWaiter(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 13:00")

	requireSlotFreedCounts(t, laundry, 0, 0)
	assert.Equal(t, api.WaitAlertStatusActive, laundry.ListWaitAlerts(laundry.Ben)[0].Status)
}

func TestBlockLeavesACheckedInBooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.StartSession(laundry.Anna, "2027-02-01 08:00")

	laundry.SendBlock("2027-02-01 08:00", "2027-02-01 12:00", false).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.SlotStateMine, laundry.GetSlot(laundry.Anna, "2027-02-01 08:00").State)
}

func TestRepeatedBlockIsStoredOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	block := laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 13:00")

	assert.Equal(t, block, laundry.CreateBlock("2027-02-02 09:00", "2027-02-02 13:00"))
}

func TestBlockUntilMidnightEndsAt2400OfTheDayBefore(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	block := laundry.CreateBlock("2027-02-02 00:00", "2027-02-05 00:00")

	assert.Equal(t, "2027-02-04 24:00", block.EndDate+" "+block.EndTime)
}

func TestBlockMustEndAfterItsStart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendBlock("2027-02-02 09:00", "2027-02-02 09:00", false).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeEndsBeforeStart)
}

func TestBlockMustNotBeOver(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendBlock("2027-01-31 09:00", "2027-02-01 06:00", false).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotInPast)
}

func TestRemovedBlockFreesItsSlots(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	block := laundry.CreateBlock("2027-02-02 08:00", "2027-02-02 10:00")

	laundry.DeleteBlock(block.ID)

	assert.True(t, laundry.GetSlot(laundry.Anna, "2027-02-02 08:00").Bookable)
}

func TestBlockListLeavesOutBlocksThatAreOver(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.CreateBlock("2027-02-01 08:00", "2027-02-01 10:00")
	current := laundry.CreateBlock("2027-02-01 09:00", "2027-02-01 12:00")
	laundry.SetTime("2027-02-01 10:00")

	list := testkit.Decode[api.BlockList](laundry.Manager.Get("/buildings/"+laundry.Building.ID.String()+"/blocks"), http.StatusOK)

	assert.Equal(t, []api.Block{current}, list.Items)
}
