package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// CreateWaitAlert queues the caller for a future slot that someone else holds. If they are queued already,
// it returns that alert.
func (s *Service) CreateWaitAlert(ctx context.Context, userID uuid.UUID, input api.SlotInput) (api.WaitAlert, error) {
	var row db.ListWaitAlertsRow
	err := s.editAsMember(ctx, userID, newWeekScope(input.RoomID, input.Start), func(e *editor) (err error) {
		row, err = e.joinWaitQueue(ctx, input.Start)
		return err
	})
	if err != nil {
		return api.WaitAlert{}, err
	}
	return s.toWaitAlert(row)
}

func (e *editor) joinWaitQueue(ctx context.Context, start time.Time) (db.ListWaitAlertsRow, error) {
	owner, err := e.requireResident()
	if err != nil {
		return db.ListWaitAlertsRow{}, err
	}
	interval, err := e.findSlot(start)
	if err != nil {
		return db.ListWaitAlertsRow{}, err
	}
	if err := e.checkAwaitableBy(owner, interval); err != nil {
		return db.ListWaitAlertsRow{}, err
	}

	row := db.ListWaitAlertsRow{
		MembershipID: owner.membershipID, RoomID: e.room.ID, RoomName: e.room.Name, BuildingID: e.room.BuildingID,
		Timezone: e.room.Timezone, StartsAt: interval.Start, EndsAt: interval.End,
	}
	queue, index := e.findQueuePosition(interval.Start, owner)
	if index >= 0 {
		row.ID, row.Position = queue[index].id, index+1
		return row, nil
	}
	row.ID, row.Position = uuid.New(), len(queue)+1
	err = e.tx.Queries.UpsertWaitAlert(ctx, db.UpsertWaitAlertParams{
		ID: row.ID, RoomID: row.RoomID, MembershipID: row.MembershipID, StartsAt: row.StartsAt, EndsAt: row.EndsAt,
	})
	if err != nil {
		return db.ListWaitAlertsRow{}, fmt.Errorf("insert wait alert in room %s: %w", e.room.ID, err)
	}
	return row, nil
}

func (c *calendar) checkAwaitableBy(owner member, interval slot.Interval) error {
	holders := c.listReservations(c.getWeek(interval.Start)).listHolders(interval)
	otherHolder := holders.findFirst(func(r *reservation) bool { return !r.owner.isSameMember(owner) })
	switch {
	case !c.now.Before(interval.Start):
		return apperror.New(api.ErrorCodeSlotInPast, "slot has started")
	case c.findBlock(interval) != nil:
		return apperror.New(api.ErrorCodeSlotBlocked, "slot is blocked")
	case otherHolder == nil:
		return apperror.New(api.ErrorCodeSlotNotTaken, "no other member holds the slot")
	case interval.Start.After(c.now.AddDate(0, 0, maxHorizonDays+limitCheckMarginDays)):
		// A fixed time holds slots without end, but getRoomScope would miss this alert.
		return newBeyondHorizonError(c.room.HorizonDays)
	default:
		return nil
	}
}

// DeleteWaitAlert removes one of the caller's alerts.
func (s *Service) DeleteWaitAlert(ctx context.Context, userID, alertID uuid.UUID) error {
	rowCount, err := s.queries.DeleteOwnWaitAlert(ctx, db.DeleteOwnWaitAlertParams{ID: alertID, UserID: userID})
	if err != nil {
		return fmt.Errorf("delete wait alert %s: %w", alertID, err)
	}
	if rowCount == 0 {
		return apperror.NotFound("resource")
	}
	return nil
}

// ListWaitAlerts returns the caller's alerts on future slots.
func (s *Service) ListWaitAlerts(ctx context.Context, userID uuid.UUID, params api.ListWaitAlertsParams) (api.WaitAlertList, error) {
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.WaitAlertList{}, err
	}
	rows, err := s.queries.ListWaitAlerts(ctx, db.ListWaitAlertsParams{
		UserID: userID, Now: s.clock.Now(), AfterStart: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.WaitAlertList{}, fmt.Errorf("list wait alerts: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.ListWaitAlertsRow) (time.Time, uuid.UUID) { return row.StartsAt, row.ID })
	items, err := page.MapWithError(rows, s.toWaitAlert)
	return api.WaitAlertList{Items: items, NextCursor: nextCursor}, err
}

// toWaitAlert returns the API model of an alert on a future slot, which is never expired.
func (s *Service) toWaitAlert(row db.ListWaitAlertsRow) (api.WaitAlert, error) {
	local, err := s.localizeRow(row.StartsAt, row.EndsAt, row.Timezone)
	alert := api.WaitAlert{
		Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
		ID:           row.ID,
		MembershipID: row.MembershipID,
		RoomID:       row.RoomID,
		RoomName:     row.RoomName,
		BuildingID:   row.BuildingID,
		Status:       api.WaitAlertStatusNotified,
	}
	if row.NotifiedAt == nil {
		alert.Status, alert.Position = api.WaitAlertStatusActive, &row.Position
	}
	return alert, err
}
