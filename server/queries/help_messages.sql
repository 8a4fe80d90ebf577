-- name: ListFaqEntries :many
SELECT id, question, answer FROM faq_entries WHERE language = @language ORDER BY sort_index;

-- The lock holds off the account's deletion until the message is committed.
-- name: LockSupportAuthor :one
SELECT display_name, language FROM users WHERE id = @id FOR KEY SHARE;

-- name: CreateSupportMessage :execrows
INSERT INTO support_messages (id, user_id, text, created_at)
VALUES (@id, @user_id, @text, @created_at)
ON CONFLICT DO NOTHING;
