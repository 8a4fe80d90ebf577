-- A photo is named here before its file is written, and its report's transaction deletes the row.
-- A row that expires therefore names a file that no report refers to.
CREATE TABLE pending_photos (
    name       text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
