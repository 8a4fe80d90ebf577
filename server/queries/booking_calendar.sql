-- The queries that booking.calendar is loaded with, in one batch.

-- name: ShareLockRoomMembership :one
SELECT m.* FROM memberships m
JOIN rooms r ON r.building_id = m.building_id
WHERE r.id = @room_id AND m.user_id = @user_id AND m.active
FOR SHARE OF m;

-- name: GetRoomMembership :one
SELECT m.* FROM memberships m
JOIN rooms r ON r.building_id = m.building_id
WHERE r.id = @room_id AND m.user_id = @user_id AND m.active;

-- name: LockCalendar :exec
SELECT id FROM rooms WHERE id = @room_id FOR NO KEY UPDATE;

-- name: ClaimCalendar :one
SELECT id FROM rooms WHERE id = @room_id FOR NO KEY UPDATE SKIP LOCKED;

-- name: GetCalendarRoom :one
SELECT r.id, r.name, r.building_id, bu.name AS building_name, bu.timezone, r.open_from_min, r.open_to_min,
    r.slot_minutes, r.max_per_week, r.horizon_days, r.open_weekdays, r.archived_at
FROM rooms r
JOIN buildings bu ON bu.id = r.building_id
WHERE r.id = @room_id;

-- name: ListCalendarBookings :many
SELECT b.id, b.starts_at, b.ends_at, b.status, b.source, b.fixed_request_id, b.checked_in_at, b.checked_out_at,
    m.id AS membership_id, m.user_id, m.apartment_key, m.apartment_label
FROM bookings b
JOIN memberships m ON m.id = b.membership_id
WHERE b.room_id = @room_id AND b.starts_at >= @span_start AND b.starts_at < @span_end AND b.status <> 'cancelled'
ORDER BY b.starts_at;

-- name: ListCalendarBlocks :many
SELECT * FROM blocks
WHERE room_id = @room_id AND ends_at > @span_start AND starts_at < @span_end
ORDER BY starts_at;

-- name: ListCalendarFixedTimes :many
SELECT f.id, f.weekday, f.start_min, f.duration_min, f.next_date,
    m.id AS membership_id, m.user_id, m.apartment_key, m.apartment_label
FROM fixed_requests f
JOIN memberships m ON m.id = f.membership_id
WHERE f.room_id = @room_id AND f.status = 'approved'
ORDER BY f.weekday, f.start_min;

-- name: ListCalendarAlerts :many
SELECT a.id, a.starts_at, a.advance_at, m.id AS membership_id, m.user_id, m.apartment_key, m.apartment_label
FROM wait_alerts a
JOIN memberships m ON m.id = a.membership_id
WHERE a.room_id = @room_id AND a.starts_at >= @span_start AND a.starts_at < @span_end AND a.notified_at IS NULL
ORDER BY a.starts_at, a.queue_order;

-- name: ListRoomAppliances :many
SELECT * FROM appliances
WHERE room_id = @room_id AND archived_at IS NULL
ORDER BY array_position(ARRAY['washer', 'dryer', 'other'], type), name, id;

-- name: ListRoomFaultSummaries :many
SELECT appliance_id, category, max(created_at)::timestamptz AS created_at
FROM fault_reports
WHERE room_id = @room_id AND status <> 'resolved'
GROUP BY appliance_id, category
ORDER BY 3 DESC;

-- name: GetHeldSpan :one
-- Widens the given span to include every booking of the room that is stored as holding its interval.
-- With a plain min(starts_at), PostgreSQL would walk the room's history instead of the exclusion index.
SELECT least(min(lower(tstzrange(starts_at, ends_at))), @span_start::timestamptz)::timestamptz AS span_start,
    greatest(max(starts_at), @span_end::timestamptz)::timestamptz AS span_end
FROM bookings
WHERE room_id = @room_id AND status IN ('booked', 'checked_in');

-- name: ListRoomIDsInLockOrder :many
SELECT id FROM rooms WHERE building_id = @building_id ORDER BY id;
