-- One row per client address. client_hash is an HMAC, so the table reveals no address.
-- failure_times is an array of RFC 3339 timestamps.
CREATE TABLE password_attempts (
  client_hash VARCHAR(64) NOT NULL PRIMARY KEY,
  failure_times JSON NOT NULL,
  attempted_at DATETIME(3) NOT NULL,
  KEY password_attempts_attempted_at (attempted_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
