package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/internal/db"
	"oblo/internal/slot"
)

// ensureCurrentBooking gives the tenant a booking in the all-day room whose check-in is
// open now, unless they are in a session there. No slot grid has a start near every
// minute of the day, so this booking alone is written with SQL.
func (s *seeder) ensureCurrentBooking(ctx context.Context) error {
	pool := s.dependencies.Pool
	var membershipID, roomID uuid.UUID
	err := pool.QueryRow(ctx, `
		SELECT m.id, r.id FROM users u
		JOIN memberships m ON m.user_id = u.id AND m.active
		JOIN rooms r ON r.building_id = m.building_id AND r.archived_at IS NULL
		WHERE u.auth_subject = $1 AND r.name = $2 AND NOT EXISTS (
			SELECT FROM bookings b
			WHERE b.membership_id = m.id AND b.room_id = r.id AND b.status = 'checked_in' AND b.ends_at > $3)`,
		tenantEmail, allDayRoomName, s.now).Scan(&membershipID, &roomID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load tenant and room: %w", err)
	}

	interval := s.getCurrentInterval()
	// Bookings from earlier starts that were never used would pile up in the tenant's list.
	_, err = pool.Exec(ctx, `
		DELETE FROM bookings
		WHERE room_id = $1 AND starts_at < $3 AND ends_at > $2 AND status IN ('booked', 'checked_in', 'no_show')`,
		roomID, interval.Start, interval.End)
	if err != nil {
		return fmt.Errorf("delete overlapping bookings: %w", err)
	}
	_, err = pool.Exec(ctx, `
		INSERT INTO bookings (id, room_id, membership_id, starts_at, ends_at, status, source, created_at)
		VALUES ($1, $2, $3, $4, $5, 'booked', 'manual', $6)`,
		uuid.New(), roomID, membershipID, interval.Start, interval.End, s.now)
	if err != nil {
		return fmt.Errorf("insert current booking: %w", err)
	}
	return nil
}

// getCurrentInterval starts at the next quarter of an hour, so check-in is open and stays
// open for 30 minutes or more. It lasts two hours, or until midnight.
func (s *seeder) getCurrentInterval() slot.Interval {
	start := s.now.Truncate(15 * time.Minute).Add(15 * time.Minute)
	end := start.Add(2 * time.Hour)
	if midnight := s.getInstant(slot.GetDate(start, s.location).AddDays(1), 0); midnight.Before(end) {
		end = midnight
	}
	return slot.Interval{Start: start, End: end}
}
