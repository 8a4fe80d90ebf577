DROP TABLE rate_limit_events, sessions, sign_in_codes, users;
