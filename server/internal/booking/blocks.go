package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
	"oblo/internal/text"
)

// maxBlockDistanceYears bounds how far from now a block may start or end.
const maxBlockDistanceYears = 10

// CreateBlock blocks an interval of a room. Over booked bookings it fails with those bookings, unless
// input.CancelBookings is true. Repeating a block returns the stored one.
func (s *Service) CreateBlock(ctx context.Context, userID, roomID uuid.UUID, input api.BlockInput) (api.Block, error) {
	reason, err := text.RequireParagraphs("reason", input.Reason)
	if err != nil {
		return api.Block{}, err
	}
	row := db.ListBuildingBlocksRow{Block: db.Block{
		ID:       uuid.New(),
		RoomID:   roomID,
		StartsAt: input.Start.UTC().Truncate(time.Microsecond),
		EndsAt:   input.End.UTC().Truncate(time.Microsecond),
		Reason:   reason,
	}}
	err = s.editRoomAsMember(ctx, userID, roomID, func(e *editor) (err error) {
		row.RoomName, row.Timezone = e.room.Name, e.room.Timezone
		row.Block.ID, err = e.insertBlock(ctx, row.Block, input.CancelBookings != nil && *input.CancelBookings)
		return err
	})
	if err != nil {
		return api.Block{}, err
	}
	return s.toBlock(row)
}

func (e *editor) insertBlock(ctx context.Context, block db.Block, cancelBookings bool) (uuid.UUID, error) {
	if err := e.checkBlockAllowed(block); err != nil {
		return uuid.Nil, err
	}
	for _, stored := range e.blocks {
		if getBlockInterval(stored).Equal(getBlockInterval(block)) && stored.Reason == block.Reason {
			return stored.ID, nil
		}
	}

	if err := e.tx.Queries.InsertBlock(ctx, db.InsertBlockParams(block)); err != nil {
		return uuid.Nil, fmt.Errorf("insert block in room %s: %w", e.room.ID, err)
	}
	e.blocks = append(e.blocks, block)
	e.publishScheduleChanged()
	return block.ID, e.displaceBookings(ctx, getBlockInterval(block), block.Reason, cancelBookings)
}

func (e *editor) checkBlockAllowed(block db.Block) error {
	if err := e.requireUnarchivedRoom(); err != nil {
		return err
	}
	if err := e.requireManager(); err != nil {
		return err
	}
	switch {
	case getBlockInterval(block).IsEmpty():
		return apperror.New(api.ErrorCodeEndsBeforeStart, "end must be after start").WithField("end")
	case !block.EndsAt.After(e.now):
		return apperror.New(api.ErrorCodeSlotInPast, "end has passed").WithField("end")
	case block.StartsAt.Before(e.now.AddDate(-maxBlockDistanceYears, 0, 0)):
		return apperror.Invalid("start", fmt.Sprintf("start is more than %d years ago", maxBlockDistanceYears))
	case block.EndsAt.After(e.now.AddDate(maxBlockDistanceYears, 0, 0)):
		return apperror.Invalid("end", fmt.Sprintf("end is more than %d years ahead", maxBlockDistanceYears))
	default:
		return nil
	}
}

// displaceBookings cancels the booked bookings in interval if isConfirmed, and otherwise fails with their list.
// A checked-in booking stays.
func (e *editor) displaceBookings(ctx context.Context, interval slot.Interval, reason string, isConfirmed bool) error {
	displaced := e.bookings.listHolders(interval).filter(func(r *reservation) bool { return r.status == api.BookingStatusBooked })
	if len(displaced) > 0 && !isConfirmed {
		conflicts := page.Map(displaced, func(r *reservation) api.Conflict { return e.toConflict(api.ConflictTypeBooking, r) })
		return apperror.New(api.ErrorCodeBlockConflict, "bookings are in the way; repeat with cancelBookings to cancel them").
			WithDetails(api.ErrorDetails{Conflicts: &conflicts})
	}
	for _, booking := range displaced {
		if err := e.revokeBooking(ctx, booking, cancelledByBlock, reason); err != nil {
			return err
		}
	}
	return nil
}

// DeleteBlock removes a block and restores the fixed occurrences that it displaced.
func (s *Service) DeleteBlock(ctx context.Context, userID, blockID uuid.UUID) error {
	block, err := s.queries.GetBlock(ctx, blockID)
	if err != nil {
		return access.MapNoRows(err, "resource")
	}
	return s.editRoomAsMember(ctx, userID, block.RoomID, func(e *editor) error {
		if err := e.requireManager(); err != nil {
			return err
		}
		if err := e.tx.Queries.DeleteBlock(ctx, blockID); err != nil {
			return fmt.Errorf("delete block %s: %w", blockID, err)
		}
		e.blocks = slices.DeleteFunc(e.blocks, func(other db.Block) bool { return other.ID == blockID })
		e.publishScheduleChanged()
		return e.restoreOccurrences(ctx, getBlockInterval(block))
	})
}

// ListBlocks returns a building's current and future blocks to its manager.
func (s *Service) ListBlocks(ctx context.Context, userID, buildingID uuid.UUID, params api.ListBlocksParams) (api.BlockList, error) {
	request, err := s.parseManagerPage(ctx, userID, buildingID, params.Cursor, params.Limit)
	if err != nil {
		return api.BlockList{}, err
	}
	rows, err := s.queries.ListBuildingBlocks(ctx, db.ListBuildingBlocksParams{
		BuildingID: buildingID, Now: s.clock.Now(),
		AfterStart: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.BlockList{}, fmt.Errorf("list blocks of building %s: %w", buildingID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.ListBuildingBlocksRow) (time.Time, uuid.UUID) {
		return row.Block.StartsAt, row.Block.ID
	})
	items, err := page.MapWithError(rows, s.toBlock)
	return api.BlockList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) toBlock(row db.ListBuildingBlocksRow) (api.Block, error) {
	location, err := s.locations.Load(row.Timezone)
	if err != nil {
		return api.Block{}, err
	}
	local := toLocalInterval(getBlockInterval(row.Block), location)
	// An end at midnight is 24:00 of the day before.
	endDate := slot.GetDate(row.Block.EndsAt.Add(-time.Minute), location)
	return api.Block{
		Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
		EndDate:  endDate.String(),
		ID:       row.Block.ID,
		RoomID:   row.Block.RoomID,
		RoomName: row.RoomName,
		Reason:   row.Block.Reason,
	}, nil
}

func getBlockInterval(block db.Block) slot.Interval {
	return slot.Interval{Start: block.StartsAt, End: block.EndsAt}
}
