CREATE TABLE users (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The trimmed, lower-cased email address.
    auth_subject      text        NOT NULL UNIQUE,
    display_name      text        NOT NULL DEFAULT '',
    language          text        NOT NULL CHECK (language IN ('de', 'fr', 'it', 'en')),
    reminder_on       boolean     NOT NULL DEFAULT true,
    reminder_lead_min integer     NOT NULL DEFAULT 60 CHECK (reminder_lead_min > 0),
    created_at        timestamptz NOT NULL
);

-- Address and code are keyed hashes, so an address that never signs in is not stored.
CREATE TABLE sign_in_codes (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_hash           bytea       NOT NULL,
    code_hash            bytea       NOT NULL,
    language             text        NOT NULL,
    failed_attempt_count integer     NOT NULL DEFAULT 0,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_hash_idx ON sign_in_codes (email_hash);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

-- One row per counted event; it counts against its key until expires_at.
CREATE TABLE rate_limit_events (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    rule_name  text        NOT NULL,
    key_hash   bytea       NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_key_hash_idx ON rate_limit_events (key_hash, expires_at);
CREATE INDEX rate_limit_events_expires_at_idx ON rate_limit_events (expires_at);
