CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE fixed_requests (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    start_min integer NOT NULL CHECK (start_min >= 0),
    duration_min integer NOT NULL CHECK (duration_min >= 60),
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'ended')),
    decided_by uuid REFERENCES memberships ON DELETE SET NULL,
    -- The local date of the first occurrence that has been neither created nor skipped, and the instant
    -- at which it enters the booking horizon. Both are set while the status is 'approved'.
    next_date date,
    next_due_at timestamptz,
    created_at timestamptz NOT NULL,
    -- When the request was rejected or ended.
    closed_at timestamptz,
    CHECK (start_min + duration_min <= 1440),
    CHECK ((status = 'approved') = (next_date IS NOT NULL AND next_due_at IS NOT NULL))
);

CREATE INDEX fixed_requests_by_room ON fixed_requests (room_id, status);
CREATE INDEX fixed_requests_by_membership ON fixed_requests (membership_id, created_at);
CREATE INDEX fixed_requests_by_decider ON fixed_requests (decided_by);
CREATE INDEX fixed_requests_due ON fixed_requests (next_due_at) WHERE next_due_at IS NOT NULL;

-- A booking stores no apartment label, so deleting the membership makes it anonymous.
CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms,
    membership_id uuid REFERENCES memberships ON DELETE SET NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('booked', 'checked_in', 'completed', 'cancelled', 'no_show')),
    source text NOT NULL CHECK (source IN ('manual', 'fixed')),
    fixed_request_id uuid REFERENCES fixed_requests ON DELETE SET NULL,
    checked_in_at timestamptz,
    -- NULL in a completed booking means that it was completed automatically.
    checked_out_at timestamptz,
    cancel_cause text CHECK (cancel_cause IN ('tenant', 'manager', 'block')),
    cancel_reason text,
    -- remind_at is NULL when no reminder is pending.
    remind_at timestamptz,
    is_reminded boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (starts_at < ends_at),
    CONSTRAINT bookings_no_overlap EXCLUDE USING gist (room_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status IN ('booked', 'checked_in'))
);

CREATE INDEX bookings_by_room ON bookings (room_id, starts_at) WHERE status <> 'cancelled';
CREATE INDEX bookings_by_membership ON bookings (membership_id, starts_at);
CREATE UNIQUE INDEX bookings_by_occurrence ON bookings (fixed_request_id, starts_at) WHERE fixed_request_id IS NOT NULL;

-- The jobs read only these partial indexes, so an idle run costs the same whatever the size of the history.
CREATE INDEX bookings_awaiting_check_in ON bookings (starts_at) WHERE status = 'booked';
CREATE INDEX bookings_awaiting_check_out ON bookings (ends_at) WHERE status = 'checked_in';
CREATE INDEX bookings_awaiting_reminder ON bookings (remind_at) WHERE remind_at IS NOT NULL;

CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
    building_id uuid NOT NULL REFERENCES buildings,
    rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    room_clean boolean NOT NULL,
    machines_emptied boolean NOT NULL,
    comment text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX feedback_by_building ON feedback (building_id, created_at, id);

CREATE TABLE blocks (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    reason text NOT NULL,
    CHECK (starts_at < ends_at)
);

CREATE INDEX blocks_by_room ON blocks (room_id, ends_at);

-- The status is derived: notified if notified_at is set, otherwise expired from starts_at on, otherwise active.
CREATE TABLE wait_alerts (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    queue_order bigint GENERATED ALWAYS AS IDENTITY,
    -- Set on the waiting alerts of a free slot: the instant at which the next of them is notified.
    advance_at timestamptz,
    notified_at timestamptz,
    UNIQUE (room_id, starts_at, membership_id)
);

CREATE INDEX wait_alerts_by_membership ON wait_alerts (membership_id);
CREATE INDEX wait_alerts_by_end ON wait_alerts (ends_at);
CREATE INDEX wait_alerts_due ON wait_alerts (advance_at) WHERE advance_at IS NOT NULL;

CREATE VIEW booking_details AS
SELECT b.id, b.room_id, r.name AS room_name, r.building_id, bu.name AS building_name, bu.timezone,
    m.id AS membership_id, m.user_id, m.active AS is_member_active, b.starts_at, b.ends_at, b.status, b.source,
    b.checked_in_at, b.checked_out_at, b.cancel_reason
FROM bookings b
JOIN memberships m ON m.id = b.membership_id
JOIN rooms r ON r.id = b.room_id
JOIN buildings bu ON bu.id = r.building_id;

CREATE VIEW feedback_details AS
SELECT f.id, f.booking_id, f.building_id, bu.name AS building_name, bu.timezone, r.name AS room_name,
    m.apartment_label, b.starts_at, f.rating, f.room_clean, f.machines_emptied, f.comment, f.created_at
FROM feedback f
JOIN bookings b ON b.id = f.booking_id
JOIN rooms r ON r.id = b.room_id
JOIN buildings bu ON bu.id = f.building_id
LEFT JOIN memberships m ON m.id = b.membership_id;

CREATE VIEW fixed_request_details AS
SELECT f.id, f.room_id, r.name AS room_name, r.building_id, bu.timezone, f.membership_id, m.user_id,
    m.active AS is_member_active, m.apartment_label, u.display_name, f.weekday, f.start_min, f.duration_min, f.note,
    f.status, f.decided_by, f.next_date, f.created_at, f.closed_at,
    ARRAY(
        SELECT b.starts_at FROM bookings b WHERE b.fixed_request_id = f.id AND b.status = 'booked' ORDER BY b.starts_at
    )::timestamptz[] AS booked_starts
FROM fixed_requests f
JOIN memberships m ON m.id = f.membership_id
JOIN users u ON u.id = m.user_id
JOIN rooms r ON r.id = f.room_id
JOIN buildings bu ON bu.id = r.building_id;

-- Returns NULL with reminders off, and for a booking that was made inside the lead time.
CREATE FUNCTION get_remind_at(reminder_on boolean, lead_min integer, starts_at timestamptz, created_at timestamptz)
RETURNS timestamptz LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN reminder_on AND starts_at - make_interval(mins => lead_min) >= created_at
        THEN starts_at - make_interval(mins => lead_min) END
$$;
