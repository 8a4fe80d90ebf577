-- Skips the rows of a user whose account is being deleted, instead of violating the foreign key.
-- name: CreateNotifications :exec
INSERT INTO notifications (queue, type, user_id, room_id, booking_id, start_at, end_at, details, expires_at)
SELECT new_row.queue, new_row.type, new_row.user_id, new_row.room_id, new_row.booking_id,
       new_row.start_at, new_row.end_at, new_row.details, new_row.expires_at
FROM jsonb_populate_recordset(NULL::notifications, @encoded_rows::jsonb) AS new_row
WHERE new_row.user_id IS NULL OR EXISTS (SELECT FROM users WHERE users.id = new_row.user_id FOR KEY SHARE);

-- First attempts come before retries. The lease is no product rule, so it uses the clock that all instances share.
-- name: ClaimNotifications :many
WITH claimed AS (
    UPDATE notifications SET claimed_until = now() + make_interval(secs => @lease_seconds::float8)
    WHERE notifications.id = ANY (ARRAY(
        SELECT due.id FROM notifications AS due
        WHERE due.queue = @queue
          AND (due.retry_at IS NULL OR due.retry_at <= @now::timestamptz)
          AND (due.claimed_until IS NULL OR due.claimed_until <= now())
        ORDER BY due.failure_count, due.sequence_number
        LIMIT @row_limit::integer
        FOR UPDATE SKIP LOCKED
    ))
    RETURNING *
)
SELECT claimed.id, claimed.type, claimed.user_id, claimed.room_id, claimed.booking_id,
       claimed.start_at, claimed.end_at, claimed.details, claimed.failure_count, rooms.building_id,
       coalesce(users.auth_subject, '') AS user_email,
       coalesce(users.language, '') AS language,
       coalesce(rooms.name, '') AS room_name,
       coalesce(buildings.name, '') AS building_name,
       coalesce(buildings.timezone, '') AS timezone,
       coalesce(
           claimed.expires_at > @now::timestamptz
           AND (claimed.queue = 'support' OR memberships.active)
           AND CASE claimed.type
               WHEN 'reminder' THEN bookings.status = 'booked' AND users.reminder_on
               WHEN 'no_show' THEN bookings.status = 'no_show'
               WHEN 'booking_cancelled' THEN bookings.status = 'cancelled'
               WHEN 'fixed_time_requested' THEN fixed_requests.status = 'pending'
               WHEN 'fixed_time_approved' THEN fixed_requests.status = 'approved'
               WHEN 'fault_reported' THEN fault_reports.status <> 'resolved'
               WHEN 'fixed_time_skipped' THEN NOT EXISTS (
                   SELECT FROM bookings AS restored
                   WHERE restored.membership_id = memberships.id AND restored.room_id = claimed.room_id
                     AND restored.starts_at = claimed.start_at AND restored.status IN ('booked', 'checked_in')
               )
               WHEN 'slot_freed' THEN rooms.archived_at IS NULL
                   AND NOT EXISTS (
                       SELECT FROM bookings AS holder
                       WHERE holder.room_id = claimed.room_id AND holder.status IN ('booked', 'checked_in')
                         AND tstzrange(holder.starts_at, holder.ends_at) && tstzrange(claimed.start_at, claimed.end_at)
                   )
                   AND NOT EXISTS (
                       SELECT FROM blocks
                       WHERE blocks.room_id = claimed.room_id
                         AND blocks.ends_at > claimed.start_at AND blocks.starts_at < claimed.end_at
                   )
               ELSE true
           END,
           false
       )::boolean AS is_current
FROM claimed
LEFT JOIN users ON users.id = claimed.user_id
LEFT JOIN rooms ON rooms.id = claimed.room_id
LEFT JOIN buildings ON buildings.id = rooms.building_id
LEFT JOIN memberships ON memberships.user_id = claimed.user_id AND memberships.building_id = rooms.building_id
LEFT JOIN bookings ON bookings.id = claimed.booking_id
LEFT JOIN fixed_requests ON fixed_requests.id = (claimed.details #>> '{fixedTime,requestId}')::uuid
LEFT JOIN fault_reports ON fault_reports.id = (claimed.details #>> '{fault,reportId}')::uuid
ORDER BY claimed.sequence_number;

-- name: DeleteNotification :exec
DELETE FROM notifications WHERE id = @id;

-- name: PostponeNotification :exec
UPDATE notifications
SET failure_count = failure_count + 1, retry_at = @retry_at::timestamptz, claimed_until = NULL
WHERE id = @id;

-- name: ListManagerUserIDs :many
SELECT user_id FROM memberships WHERE building_id = @building_id AND active AND role = 'manager';

-- name: GetRecipientEmail :one
SELECT auth_subject FROM users WHERE id = @user_id;
