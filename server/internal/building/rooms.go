package building

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/booking"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/realtime"
	"oblo/internal/slot"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// CreateRoom adds a room to a building that the user manages.
func (s *Service) CreateRoom(ctx context.Context, userID, buildingID uuid.UUID, input api.RoomInput) (api.Room, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Room, error) {
		if _, err := lockAsManager(ctx, tx, userID, buildingID); err != nil {
			return api.Room{}, err
		}
		name, err := text.RequireLine("name", input.Name)
		if err != nil {
			return api.Room{}, err
		}
		grid, err := parseGrid(input.OpenFrom, input.OpenTo, input.SlotMinutes, getOrDefault(input.OpenWeekdays, []int{1, 2, 3, 4, 5, 6, 7}))
		if err != nil {
			return api.Room{}, err
		}
		room, err := tx.Queries.CreateRoom(ctx, db.CreateRoomParams{
			BuildingID: buildingID, Name: name, MaxPerWeek: input.MaxPerWeek, HorizonDays: input.HorizonDays,
			OpenFromMin: grid.OpenFromMin, OpenToMin: grid.OpenToMin, SlotMinutes: grid.SlotMinutes, OpenWeekdays: grid.OpenWeekdays,
		})
		if err != nil {
			return api.Room{}, fmt.Errorf("create room: %w", err)
		}
		tx.Publish(realtime.NewScheduleChanged(buildingID, room.ID))
		return loadRoomDetails(ctx, tx.Queries, room)
	})
}

// GetRoom returns a room to a member of its building, even if it is archived.
func (s *Service) GetRoom(ctx context.Context, userID, roomID uuid.UUID) (api.Room, error) {
	roomAccess, err := s.queries.GetRoomAccess(ctx, db.GetRoomAccessParams{UserID: userID, RoomID: roomID})
	if err != nil {
		return api.Room{}, access.MapNoRows(err, "room")
	}
	return loadRoomDetails(ctx, s.queries, roomAccess.Room)
}

// ListRooms returns a page of a building's rooms that are not archived, by name.
func (s *Service) ListRooms(ctx context.Context, userID, buildingID uuid.UUID, params api.ListRoomsParams) (api.RoomList, error) {
	if _, err := access.RequireMember(ctx, s.queries, userID, buildingID); err != nil {
		return api.RoomList{}, err
	}
	request, err := page.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.RoomList{}, err
	}
	rows, err := s.queries.ListRooms(ctx, db.ListRoomsParams{
		BuildingID: buildingID, AfterName: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.RoomList{}, fmt.Errorf("list rooms: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.Room) (string, uuid.UUID) { return row.Name, row.ID })
	rooms, err := page.MapWithError(rows, func(row db.Room) (api.Room, error) { return loadRoomDetails(ctx, s.queries, row) })
	return api.RoomList{Items: rooms, NextCursor: nextCursor}, err
}

// UpdateRoom changes a room's settings and keeps its bookings.
func (s *Service) UpdateRoom(ctx context.Context, userID, roomID uuid.UUID, patch api.RoomPatch) (api.Room, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Room, error) {
		room, err := lockRoomForChange(ctx, tx, userID, roomID)
		if err != nil {
			return api.Room{}, err
		}
		params, err := mergeRoomPatch(room, patch)
		if err != nil {
			return api.Room{}, err
		}
		if room, err = tx.Queries.UpdateRoom(ctx, params); err != nil {
			return api.Room{}, fmt.Errorf("update room: %w", err)
		}
		if err := s.bookings.ApplyRoomSettings(ctx, tx, roomID); err != nil {
			return api.Room{}, err
		}
		return loadRoomDetails(ctx, tx.Queries, room)
	})
}

// ArchiveRoom takes a room out of use. With upcoming bookings it fails unless cancelBookings is set.
func (s *Service) ArchiveRoom(ctx context.Context, userID, roomID uuid.UUID, params api.ArchiveRoomParams) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		if _, err := lockRoomForChange(ctx, tx, userID, roomID); err != nil {
			return err
		}
		if err := s.bookings.ClearRoom(ctx, tx, roomID, getOrDefault(params.CancelBookings, false)); err != nil {
			return err
		}
		return tx.Queries.ArchiveRoom(ctx, db.ArchiveRoomParams{ID: roomID, Now: s.clock.Now()})
	})
}

// lockRoomForChange locks a room for one of its managers, and announces the change if tx commits.
func lockRoomForChange(ctx context.Context, tx *transaction.Tx, userID, roomID uuid.UUID) (db.Room, error) {
	if _, err := access.RequireRoomManager(ctx, tx.Queries, userID, roomID); err != nil {
		return db.Room{}, err
	}
	room, err := tx.Queries.LockUnarchivedRoom(ctx, roomID)
	if err != nil {
		return db.Room{}, access.MapNoRows(err, "room")
	}
	tx.Publish(realtime.NewScheduleChanged(room.BuildingID, roomID))
	return room, nil
}

func mergeRoomPatch(room db.Room, patch api.RoomPatch) (db.UpdateRoomParams, error) {
	name, err := text.RequireLine("name", getOrDefault(patch.Name, room.Name))
	if err != nil {
		return db.UpdateRoomParams{}, err
	}
	grid, err := parseGrid(
		getOrDefault(patch.OpenFrom, slot.FormatClockTime(room.OpenFromMin)),
		getOrDefault(patch.OpenTo, slot.FormatClockTime(room.OpenToMin)),
		getOrDefault(patch.SlotMinutes, room.SlotMinutes),
		getOrDefault(patch.OpenWeekdays, room.OpenWeekdays),
	)
	return db.UpdateRoomParams{
		ID: room.ID, Name: name,
		OpenFromMin: grid.OpenFromMin, OpenToMin: grid.OpenToMin, SlotMinutes: grid.SlotMinutes, OpenWeekdays: grid.OpenWeekdays,
		MaxPerWeek:  getOrDefault(patch.MaxPerWeek, room.MaxPerWeek),
		HorizonDays: getOrDefault(patch.HorizonDays, room.HorizonDays),
	}, err
}

func loadRoomDetails(ctx context.Context, queries *db.Queries, room db.Room) (api.Room, error) {
	appliances, err := queries.ListRoomAppliances(ctx, room.ID)
	if err != nil {
		return api.Room{}, fmt.Errorf("list appliances: %w", err)
	}
	faults, err := queries.ListRoomFaultSummaries(ctx, room.ID)
	if err != nil {
		return api.Room{}, fmt.Errorf("list unresolved faults: %w", err)
	}
	return api.Room{
		ID:               room.ID,
		BuildingID:       room.BuildingID,
		Name:             room.Name,
		OpenFrom:         slot.FormatClockTime(room.OpenFromMin),
		OpenTo:           slot.FormatClockTime(room.OpenToMin),
		SlotMinutes:      room.SlotMinutes,
		MaxPerWeek:       room.MaxPerWeek,
		HorizonDays:      room.HorizonDays,
		OpenWeekdays:     room.OpenWeekdays,
		Archived:         room.ArchivedAt != nil,
		SlotTimes:        listSlotTimes(slot.Grid{OpenFromMin: room.OpenFromMin, OpenToMin: room.OpenToMin, SlotMinutes: room.SlotMinutes}),
		Appliances:       page.Map(appliances, booking.ToAppliance),
		UnresolvedFaults: page.Map(faults, booking.ToFaultSummary),
	}, nil
}
