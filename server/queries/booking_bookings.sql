-- name: InsertBooking :one
-- Revives a fixed occurrence that a block displaced, and returns no row for one that a person cancelled.
INSERT INTO bookings (
    id, room_id, membership_id, starts_at, ends_at, status, source, fixed_request_id, checked_in_at, created_at, remind_at
)
VALUES (
    @id, @room_id, @membership_id::uuid, @starts_at, @ends_at, @status, @source, @fixed_request_id, @checked_in_at, @now,
    (SELECT get_remind_at(u.reminder_on, u.reminder_lead_min, @starts_at, @now) FROM users u WHERE u.id = @user_id)
)
ON CONFLICT (fixed_request_id, starts_at) WHERE fixed_request_id IS NOT NULL DO UPDATE
SET status = 'booked', cancel_cause = NULL, cancel_reason = NULL,
    remind_at = CASE WHEN NOT bookings.is_reminded THEN excluded.remind_at END
WHERE bookings.cancel_cause = 'block'
RETURNING id;

-- name: UpdateBookingStatus :exec
UPDATE bookings
SET status = @status, checked_in_at = @checked_in_at, checked_out_at = @checked_out_at,
    cancel_cause = @cancel_cause, cancel_reason = @cancel_reason, remind_at = NULL
WHERE id = @id;

-- name: AttachBookingToFixedRequest :exec
UPDATE bookings SET source = 'fixed', fixed_request_id = @fixed_request_id::uuid WHERE id = @id;

-- name: GetBookingDetail :one
SELECT * FROM booking_details WHERE id = @id;

-- name: ListUpcomingBookings :many
SELECT * FROM booking_details
WHERE user_id = @user_id AND is_member_active AND starts_at > @min_start
    AND (status IN ('booked', 'no_show') AND ends_at >= @min_reclaimable_end
        OR status = 'checked_in' AND ends_at >= @min_checked_in_end)
    AND (sqlc.narg(after_id)::uuid IS NULL OR (starts_at, id) > (@after_start::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY starts_at, id
LIMIT @fetch_count;

-- name: ListPastBookings :many
SELECT * FROM booking_details
WHERE user_id = @user_id AND is_member_active
    AND NOT (status IN ('booked', 'no_show') AND ends_at >= @min_reclaimable_end
        OR status = 'checked_in' AND ends_at >= @min_checked_in_end)
    AND (sqlc.narg(after_id)::uuid IS NULL OR (starts_at, id) < (@after_start::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY starts_at DESC, id DESC
LIMIT @fetch_count;

-- name: ListManagedBookings :many
-- CASE instead of OR keeps PostgreSQL from combining the jobs' indexes, which span all buildings.
SELECT b.id, b.room_id, r.name AS room_name, bu.timezone, b.starts_at, b.ends_at, b.status, b.source,
    m.apartment_label, u.display_name
FROM rooms r
JOIN buildings bu ON bu.id = r.building_id
JOIN bookings b ON b.room_id = r.id
JOIN memberships m ON m.id = b.membership_id
JOIN users u ON u.id = m.user_id
WHERE r.building_id = @building_id AND b.starts_at > @min_start AND b.status <> 'cancelled'
    AND CASE b.status
        WHEN 'booked' THEN b.starts_at >= @min_booked_start::timestamptz
        WHEN 'checked_in' THEN b.ends_at >= @min_checked_in_end::timestamptz
    END
    AND (sqlc.narg(after_id)::uuid IS NULL OR (b.starts_at, b.id) > (@after_start::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY b.starts_at, b.id
LIMIT @fetch_count;

-- name: ListRoomsWithOverdueBookings :many
SELECT b.room_id FROM bookings b WHERE b.status = 'booked' AND b.starts_at < @min_booked_start
UNION
SELECT b.room_id FROM bookings b WHERE b.status = 'checked_in' AND b.ends_at < @min_checked_in_end;

-- name: ClaimDueReminders :many
UPDATE bookings b
SET remind_at = NULL, is_reminded = true
FROM memberships m
WHERE m.id = b.membership_id AND b.id = ANY (ARRAY(
    SELECT due.id FROM bookings due
    WHERE due.remind_at <= @now::timestamptz
    ORDER BY due.remind_at
    LIMIT @batch_size
    FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING b.id, b.room_id, b.starts_at, b.ends_at, m.user_id;

-- name: ShareLockUserRooms :exec
SELECT r.id FROM rooms r
JOIN memberships m ON m.building_id = r.building_id
WHERE m.user_id = @user_id AND m.active
ORDER BY r.building_id, r.id
FOR SHARE OF r;

-- name: RescheduleReminders :exec
UPDATE bookings b
SET remind_at = get_remind_at(u.reminder_on, u.reminder_lead_min, b.starts_at, b.created_at)
FROM memberships m
JOIN users u ON u.id = m.user_id
WHERE m.id = b.membership_id AND u.id = @user_id AND b.starts_at > @now AND b.status = 'booked' AND NOT b.is_reminded;
