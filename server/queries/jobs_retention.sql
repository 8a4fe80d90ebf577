-- Locked rows are left to the next run, so that the job cannot deadlock with a request or another instance.
-- name: DeleteExpiredRecords :exec
WITH deleted_codes AS (
    DELETE FROM sign_in_codes WHERE id = ANY (ARRAY(
        SELECT code.id FROM sign_in_codes AS code WHERE code.expires_at <= @code_cutoff FOR UPDATE SKIP LOCKED
    ))
), deleted_sessions AS (
    DELETE FROM sessions WHERE id = ANY (ARRAY(
        SELECT session.id FROM sessions AS session WHERE session.expires_at <= @now FOR UPDATE SKIP LOCKED
    ))
)
DELETE FROM rate_limit_events WHERE id = ANY (ARRAY(
    SELECT event.id FROM rate_limit_events AS event WHERE event.expires_at <= @now FOR UPDATE SKIP LOCKED
));
