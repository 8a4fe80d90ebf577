package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/slot"
)

// scope selects the weeks of one room from the week of first to the week of last.
type scope struct {
	roomID uuid.UUID
	first  time.Time
	last   time.Time
}

func newWeekScope(roomID uuid.UUID, instant time.Time) scope {
	return scope{roomID: roomID, first: instant, last: instant}
}

// getRoomScope selects every week that can contain a held booking, a waiting alert or a due occurrence.
func (s *Service) getRoomScope(ctx context.Context, queries *db.Queries, roomID uuid.UUID) (scope, error) {
	now := s.clock.Now()
	span, err := queries.GetHeldSpan(ctx, db.GetHeldSpanParams{
		RoomID: roomID, SpanStart: now, SpanEnd: now.AddDate(0, 0, maxHorizonDays+limitCheckMarginDays),
	})
	if err != nil {
		return scope{}, fmt.Errorf("load held span of room %s: %w", roomID, err)
	}
	return scope{roomID: roomID, first: span.SpanStart, last: span.SpanEnd}, nil
}

// batchSender is a pool or a transaction.
type batchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// queueQuery adds a query to batch. The returned slice holds its rows once the batch has been sent.
func queueQuery[Row any](batch *pgx.Batch, sql string, arguments ...any) *[]Row {
	var collected []Row
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) (err error) {
		collected, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
	return &collected
}

// loadCalendar appends the calendar's queries to batch and sends it in one round trip. The timezone
// arrives with the same batch, so it asks for the scope's weeks in any timezone and drops the excess.
func (s *Service) loadCalendar(ctx context.Context, sender batchSender, batch *pgx.Batch, scope scope) (*calendar, error) {
	enclosing := slot.EncloseWeeks(scope.first, scope.last)
	rooms := queueQuery[db.GetCalendarRoomRow](batch, db.GetCalendarRoom, scope.roomID)
	bookings := queueQuery[db.ListCalendarBookingsRow](batch, db.ListCalendarBookings, scope.roomID, enclosing.Start, enclosing.End)
	blocks := queueQuery[db.Block](batch, db.ListCalendarBlocks, scope.roomID, enclosing.Start, enclosing.End)
	fixedTimes := queueQuery[db.ListCalendarFixedTimesRow](batch, db.ListCalendarFixedTimes, scope.roomID)
	alerts := queueQuery[db.ListCalendarAlertsRow](batch, db.ListCalendarAlerts, scope.roomID, enclosing.Start, enclosing.End)
	if err := sender.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("load calendar of room %s: %w", scope.roomID, err)
	}
	if len(*rooms) == 0 {
		return nil, apperror.NotFound("resource")
	}

	c, err := s.newCalendar((*rooms)[0], scope)
	if err != nil {
		return nil, err
	}
	c.blocks = *blocks
	c.addBookingRows(*bookings)
	c.addFixedTimeRows(*fixedTimes)
	c.addAlertRows(*alerts)
	return c, nil
}

func (s *Service) newCalendar(room db.GetCalendarRoomRow, scope scope) (*calendar, error) {
	location, err := s.locations.Load(room.Timezone)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now().UTC()
	return &calendar{
		room: room,
		grid: slot.Grid{
			Location:     location,
			OpenFromMin:  room.OpenFromMin,
			OpenToMin:    room.OpenToMin,
			SlotMinutes:  room.SlotMinutes,
			OpenWeekdays: room.OpenWeekdays,
		},
		now:        now,
		horizonEnd: now.In(location).AddDate(0, 0, room.HorizonDays),
		span:       slot.ExpandToWeeks(scope.first, scope.last, location),
	}, nil
}

func (c *calendar) addBookingRows(rows []db.ListCalendarBookingsRow) {
	for _, row := range rows {
		if !c.span.Contains(row.StartsAt) {
			continue
		}
		interval := slot.Interval{Start: row.StartsAt, End: row.EndsAt}
		status := getEffectiveStatus(api.BookingStatus(row.Status), interval, c.now)
		c.bookings = append(c.bookings, &reservation{
			Interval:       interval,
			id:             row.ID,
			owner:          member{row.MembershipID, row.UserID, row.ApartmentKey, row.ApartmentLabel},
			status:         status,
			isOverdue:      string(status) != row.Status,
			source:         api.BookingSource(row.Source),
			fixedRequestID: row.FixedRequestID,
			checkedInAt:    row.CheckedInAt,
			checkedOutAt:   row.CheckedOutAt,
		})
	}
}

func (c *calendar) addFixedTimeRows(rows []db.ListCalendarFixedTimesRow) {
	for _, row := range rows {
		c.fixedTimes = append(c.fixedTimes, &fixedTime{
			id:         row.ID,
			owner:      member{row.MembershipID, row.UserID, row.ApartmentKey, row.ApartmentLabel},
			weekday:    row.Weekday,
			clockRange: toClockRange(row.StartMin, row.DurationMin),
			nextDate:   slot.GetDate(row.NextDate.Time, time.UTC),
		})
	}
}

func (c *calendar) addAlertRows(rows []db.ListCalendarAlertsRow) {
	for _, row := range rows {
		if c.span.Contains(row.StartsAt) {
			c.alerts = append(c.alerts, waitAlert{
				id:        row.ID,
				owner:     member{row.MembershipID, row.UserID, row.ApartmentKey, row.ApartmentLabel},
				start:     row.StartsAt,
				advanceAt: row.AdvanceAt,
			})
		}
	}
}
