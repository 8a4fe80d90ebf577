-- name: UpsertWaitAlert :exec
-- Replaces the member's notified alert on the slot with one at the end of the queue.
INSERT INTO wait_alerts (id, room_id, membership_id, starts_at, ends_at)
VALUES (@id, @room_id, @membership_id, @starts_at, @ends_at)
ON CONFLICT (room_id, starts_at, membership_id) DO UPDATE
SET id = excluded.id, ends_at = excluded.ends_at, queue_order = DEFAULT, advance_at = NULL, notified_at = NULL;

-- name: MarkWaitAlertNotified :execrows
UPDATE wait_alerts SET notified_at = @now::timestamptz, advance_at = NULL WHERE id = @id;

-- name: SetWaitQueueAdvance :exec
UPDATE wait_alerts SET advance_at = @advance_at
WHERE room_id = @room_id AND starts_at = @starts_at AND notified_at IS NULL;

-- name: DeleteOwnWaitAlert :execrows
DELETE FROM wait_alerts a
USING memberships m
WHERE a.id = @id AND m.id = a.membership_id AND m.user_id = @user_id AND m.active;

-- name: DeleteWaitAlerts :exec
DELETE FROM wait_alerts WHERE id = ANY (@ids::uuid[]);

-- name: DeleteRoomWaitAlerts :exec
-- A NULL membership_id means every member.
DELETE FROM wait_alerts
WHERE room_id = @room_id AND (sqlc.narg(membership_id)::uuid IS NULL OR membership_id = sqlc.narg(membership_id)::uuid);

-- name: DeleteEndedWaitAlerts :exec
DELETE FROM wait_alerts
WHERE id = ANY (ARRAY(SELECT a.id FROM wait_alerts a WHERE a.ends_at <= @now FOR UPDATE SKIP LOCKED));

-- name: ListWaitAlerts :many
SELECT a.id, a.membership_id, a.room_id, r.name AS room_name, r.building_id, bu.timezone, a.starts_at, a.ends_at,
    a.notified_at,
    (
        SELECT count(*) FROM wait_alerts ahead
        WHERE ahead.room_id = a.room_id AND ahead.starts_at = a.starts_at AND ahead.notified_at IS NULL
            AND ahead.queue_order <= a.queue_order
    )::integer AS position
FROM memberships m
JOIN wait_alerts a ON a.membership_id = m.id
JOIN rooms r ON r.id = a.room_id
JOIN buildings bu ON bu.id = r.building_id
WHERE m.user_id = @user_id AND m.active AND a.starts_at > @now
    AND NOT EXISTS (
        SELECT 1 FROM bookings b
        WHERE b.membership_id = m.id AND b.starts_at = a.starts_at AND b.room_id = a.room_id
            AND b.status IN ('booked', 'checked_in')
    )
    AND (sqlc.narg(after_id)::uuid IS NULL OR (a.starts_at, a.id) > (@after_start::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY a.starts_at, a.id
LIMIT @fetch_count;

-- name: ListRoomsWithDueWaitQueues :many
SELECT DISTINCT room_id FROM wait_alerts WHERE advance_at <= @now::timestamptz;
