-- name: LockRateLimitKey :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@key_hash::bytea, 'hex'), 0));

-- name: CountRateLimitEvents :one
SELECT count(*)::integer FROM rate_limit_events
WHERE key_hash = @key_hash AND expires_at > @now;

-- name: CreateRateLimitEvent :one
INSERT INTO rate_limit_events (rule_name, key_hash, expires_at)
VALUES (@rule_name, @key_hash, @expires_at)
RETURNING id;

-- name: DeleteRateLimitEvents :exec
DELETE FROM rate_limit_events WHERE id = ANY (@ids::uuid[]);
