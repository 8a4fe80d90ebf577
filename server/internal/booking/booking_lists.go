package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// GetBooking returns one of the caller's bookings.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (api.Booking, error) {
	detail, err := s.getOwnBookingDetail(ctx, userID, bookingID)
	if err != nil {
		return api.Booking{}, err
	}
	return s.toCurrentBooking(ctx, detail, s.clock.Now())
}

// ListBookings returns the caller's upcoming or past bookings in all their buildings.
func (s *Service) ListBookings(ctx context.Context, userID uuid.UUID, params api.ListBookingsParams) (api.BookingList, error) {
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.BookingList{}, err
	}
	now := s.clock.Now()
	rows, err := s.listBookingDetails(ctx, userID, params.Scope, request, getCutoffs(now))
	if err != nil {
		return api.BookingList{}, fmt.Errorf("list %s bookings: %w", params.Scope, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.BookingDetail) (time.Time, uuid.UUID) { return row.StartsAt, row.ID })
	items, err := page.MapWithError(rows, func(row db.BookingDetail) (api.Booking, error) { return s.toCurrentBooking(ctx, row, now) })
	return api.BookingList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) listBookingDetails(
	ctx context.Context, userID uuid.UUID, listScope api.BookingScope, request page.Request[time.Time], bounds cutoffs,
) ([]db.BookingDetail, error) {
	if listScope == api.BookingScopePast {
		return s.queries.ListPastBookings(ctx, db.ListPastBookingsParams{
			UserID: userID, MinReclaimableEnd: bounds.minReclaimableEnd, MinCheckedInEnd: bounds.minCheckedInEnd,
			AfterStart: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
		})
	}
	return s.queries.ListUpcomingBookings(ctx, db.ListUpcomingBookingsParams{
		UserID: userID, MinStart: bounds.minStart, MinReclaimableEnd: bounds.minReclaimableEnd, MinCheckedInEnd: bounds.minCheckedInEnd,
		AfterStart: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
}

// toCurrentBooking applies the deadlines to a stored booking. Only a no-show whose slot is still
// running costs a further round trip.
func (s *Service) toCurrentBooking(ctx context.Context, detail db.BookingDetail, now time.Time) (api.Booking, error) {
	location, err := s.locations.Load(detail.Timezone)
	if err != nil {
		return api.Booking{}, err
	}
	interval := slot.Interval{Start: detail.StartsAt, End: detail.EndsAt}
	status := getEffectiveStatus(api.BookingStatus(detail.Status), interval, now)
	detail.Status = string(status)
	if status != api.BookingStatusNoShow || now.After(getBookableUntil(interval)) {
		return toBooking(detail, location, false), nil
	}

	c, err := s.loadCalendar(ctx, s.pool, &pgx.Batch{}, newWeekScope(detail.RoomID, detail.StartsAt))
	if err != nil {
		return api.Booking{}, err
	}
	return toBooking(detail, location, c.checkVacant(interval) == nil), nil
}

// ListManagedBookings returns the bookings that hold an interval in any room of a building.
func (s *Service) ListManagedBookings(ctx context.Context, userID, buildingID uuid.UUID, params api.ListManagedBookingsParams) (api.ManagedBookingList, error) {
	request, err := s.parseManagerPage(ctx, userID, buildingID, params.Cursor, params.Limit)
	if err != nil {
		return api.ManagedBookingList{}, err
	}
	bounds := getCutoffs(s.clock.Now())
	rows, err := s.queries.ListManagedBookings(ctx, db.ListManagedBookingsParams{
		BuildingID: buildingID, MinStart: bounds.minStart, MinBookedStart: bounds.minBookedStart, MinCheckedInEnd: bounds.minCheckedInEnd,
		AfterStart: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.ManagedBookingList{}, fmt.Errorf("list bookings of building %s: %w", buildingID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.ListManagedBookingsRow) (time.Time, uuid.UUID) { return row.StartsAt, row.ID })
	items, err := page.MapWithError(rows, s.toManagedBooking)
	return api.ManagedBookingList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) toManagedBooking(row db.ListManagedBookingsRow) (api.ManagedBooking, error) {
	local, err := s.localizeRow(row.StartsAt, row.EndsAt, row.Timezone)
	return api.ManagedBooking{
		Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
		ID:             row.ID,
		RoomID:         row.RoomID,
		RoomName:       row.RoomName,
		Status:         api.BookingStatus(row.Status),
		Source:         api.BookingSource(row.Source),
		ApartmentLabel: row.ApartmentLabel,
		DisplayName:    row.DisplayName,
	}, err
}

// parseManagerPage authorises a manager for a list of their building and decodes its page parameters.
func (s *Service) parseManagerPage(ctx context.Context, userID, buildingID uuid.UUID, cursor *string, limit *int) (page.Request[time.Time], error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return page.Request[time.Time]{}, err
	}
	return page.Parse[time.Time](cursor, limit)
}
