package building

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// PreviewRoom computes the slots of unsaved settings and, for an existing room, counts
// the bookings and fixed times that would no longer fit.
func (s *Service) PreviewRoom(ctx context.Context, userID, buildingID uuid.UUID, input api.RoomPreviewInput) (api.RoomPreview, error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return api.RoomPreview{}, err
	}
	grid, err := parseGrid(input.OpenFrom, input.OpenTo, input.SlotMinutes, input.OpenWeekdays)
	if err != nil {
		return api.RoomPreview{}, err
	}
	preview := api.RoomPreview{
		SlotTimes:     listSlotTimes(grid),
		UnusedMinutes: (grid.OpenToMin - grid.OpenFromMin) % grid.SlotMinutes,
	}
	if input.RoomID == nil {
		return preview, nil
	}

	roomAccess, err := access.RequireRoomManager(ctx, s.queries, userID, *input.RoomID)
	if err != nil {
		return api.RoomPreview{}, err
	}
	if grid.Location, err = s.locations.Load(roomAccess.Timezone); err != nil {
		return api.RoomPreview{}, err
	}
	misfits, err := s.bookings.CountMisfits(ctx, *input.RoomID, grid)
	if err != nil {
		return api.RoomPreview{}, err
	}
	preview.MisfitBookingCount, preview.MisfitFixedTimeCount = misfits.BookingCount, misfits.FixedTimeCount
	return preview, nil
}

// parseGrid checks that the opening hours hold at least one slot. The grid has no location.
func parseGrid(openFrom, openTo api.TimeOfDay, slotMinutes int, openWeekdays []int) (slot.Grid, error) {
	openFromMin, err := slot.ParseClockTime(openFrom)
	if err != nil {
		return slot.Grid{}, apperror.Invalid("openFrom", err.Error())
	}
	openToMin, err := slot.ParseClockTime(openTo)
	if err != nil {
		return slot.Grid{}, apperror.Invalid("openTo", err.Error())
	}
	if openToMin <= openFromMin {
		message := fmt.Sprintf("openTo %s is not after openFrom %s", openTo, openFrom)
		return slot.Grid{}, apperror.New(api.ErrorCodeClosesBeforeOpening, message).WithField("openTo")
	}
	if slotMinutes > openToMin-openFromMin {
		message := fmt.Sprintf("slotMinutes %d exceeds the opening hours %s to %s", slotMinutes, openFrom, openTo)
		return slot.Grid{}, apperror.New(api.ErrorCodeSlotLongerThanDay, message).WithField("slotMinutes")
	}
	return slot.Grid{
		OpenFromMin:  openFromMin,
		OpenToMin:    openToMin,
		SlotMinutes:  slotMinutes,
		OpenWeekdays: slices.Sorted(slices.Values(openWeekdays)),
	}, nil
}

func listSlotTimes(grid slot.Grid) []api.SlotTime {
	return page.Map(grid.ListRanges(), func(clockRange slot.ClockRange) api.SlotTime {
		return api.SlotTime{StartTime: slot.FormatClockTime(clockRange.StartMin), EndTime: slot.FormatClockTime(clockRange.EndMin)}
	})
}
