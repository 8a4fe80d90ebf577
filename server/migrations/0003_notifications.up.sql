-- The outbox. A row is written in the transaction that causes it and deleted once it is sent or out of date.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint      GENERATED ALWAYS AS IDENTITY,
    queue           text        NOT NULL CHECK (queue IN ('immediate', 'reminder', 'support')),
    type            text        NOT NULL,
    -- The recipient. In the support queue it is the author, or NULL for a notice from the server.
    user_id         uuid REFERENCES users ON DELETE CASCADE,
    -- No foreign keys: dispatch drops a row whose room or booking is gone.
    room_id         uuid,
    booking_id      uuid,
    start_at        timestamptz,
    end_at          timestamptz,
    details         jsonb       NOT NULL,
    expires_at      timestamptz NOT NULL,
    failure_count   integer     NOT NULL DEFAULT 0,
    retry_at        timestamptz,
    -- The lease of the instance that is sending the row.
    claimed_until   timestamptz
);
CREATE INDEX notifications_dispatch_idx ON notifications (queue, failure_count, sequence_number);
CREATE INDEX notifications_user_id_idx ON notifications (user_id);
