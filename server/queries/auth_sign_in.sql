-- name: CreateSignInCode :one
INSERT INTO sign_in_codes (email_hash, code_hash, language, expires_at)
VALUES (@email_hash, @code_hash, @language, @expires_at)
RETURNING id;

-- name: DeleteSignInCode :exec
DELETE FROM sign_in_codes WHERE id = @id;

-- name: LockSignInCodes :many
SELECT * FROM sign_in_codes WHERE email_hash = @email_hash ORDER BY id FOR UPDATE;

-- name: ExpireSignInCodes :exec
UPDATE sign_in_codes SET expires_at = @now WHERE id = ANY (@ids::uuid[]);

-- name: IncrementSignInFailures :exec
UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = ANY (@ids::uuid[]);

-- name: UpsertUser :one
-- The no-op update makes RETURNING yield an existing user.
INSERT INTO users (auth_subject, language, created_at)
VALUES (@auth_subject, @language, @created_at)
ON CONFLICT (auth_subject) DO UPDATE SET language = users.language
RETURNING id;

-- name: CreateSession :one
INSERT INTO sessions (user_id, expires_at) VALUES (@user_id, @expires_at) RETURNING id;

-- name: GetSessionUserID :one
SELECT user_id FROM sessions WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;
