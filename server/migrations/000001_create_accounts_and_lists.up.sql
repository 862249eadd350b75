-- Every table uses utf8mb4_bin, because the default collations treat "jon" and "jón" as equal.
-- Every DATETIME is UTC.

CREATE TABLE users (
  id CHAR(36) NOT NULL PRIMARY KEY,
  email VARCHAR(254) NOT NULL,
  display_name VARCHAR(60) NOT NULL DEFAULT '',
  locale VARCHAR(8) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY users_email (email)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE sessions (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY sessions_expires_at (expires_at),
  CONSTRAINT sessions_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE sign_in_codes (
  id CHAR(36) NOT NULL PRIMARY KEY,
  email VARCHAR(254) NOT NULL,
  code_mac VARCHAR(64) NOT NULL,
  locale VARCHAR(8) NOT NULL,
  failure_count INT NOT NULL DEFAULT 0,
  expires_at DATETIME(3) NOT NULL,
  KEY sign_in_codes_email (email),
  KEY sign_in_codes_expires_at (expires_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE lists (
  id CHAR(36) NOT NULL PRIMARY KEY,
  owner_id CHAR(36) NOT NULL,
  title VARCHAR(80) NOT NULL,
  greeting VARCHAR(500),
  occasion VARCHAR(16) NOT NULL,
  event_date DATE,
  theme VARCHAR(16) NOT NULL,
  guest_locale VARCHAR(8) NOT NULL,
  slug CHAR(10) NOT NULL,
  password_hash VARCHAR(255),
  bank_account CHAR(14),
  bank_kennitala CHAR(10),
  bank_note VARCHAR(300),
  status VARCHAR(16) NOT NULL,
  content_version BIGINT NOT NULL DEFAULT 1,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  UNIQUE KEY lists_slug (slug),
  CONSTRAINT lists_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE list_members (
  list_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  role VARCHAR(16) NOT NULL,
  added_at DATETIME(3) NOT NULL,
  PRIMARY KEY (list_id, user_id),
  CONSTRAINT list_members_list FOREIGN KEY (list_id) REFERENCES lists (id) ON DELETE CASCADE,
  CONSTRAINT list_members_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

-- The token is stored as issued, so that the app can list a user's invites. It grants nothing
-- without a session of the invited account. A pending invite past expires_at reads as expired.
CREATE TABLE invites (
  id CHAR(36) NOT NULL PRIMARY KEY,
  list_id CHAR(36) NOT NULL,
  inviter_id CHAR(36) NOT NULL,
  email VARCHAR(254) NOT NULL,
  token VARCHAR(64) NOT NULL,
  status VARCHAR(16) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY invites_token (token),
  KEY invites_email (email),
  KEY invites_expires_at (expires_at),
  CONSTRAINT invites_list FOREIGN KEY (list_id) REFERENCES lists (id) ON DELETE CASCADE,
  CONSTRAINT invites_inviter FOREIGN KEY (inviter_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

-- Clients choose item ids, so an id is unique only within its list.
CREATE TABLE items (
  list_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  name VARCHAR(120) NOT NULL,
  url VARCHAR(2048),
  shop VARCHAR(80),
  price_isk INT,
  is_price_estimated BOOLEAN NOT NULL,
  image_key VARCHAR(128),
  barcode VARCHAR(14),
  quantity INT NOT NULL,
  favourite BOOLEAN NOT NULL,
  note VARCHAR(300),
  sort_index BIGINT NOT NULL,
  source VARCHAR(16) NOT NULL,
  idea_id VARCHAR(64),
  created_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3),
  PRIMARY KEY (list_id, id),
  KEY items_image_key (image_key),
  CONSTRAINT items_list FOREIGN KEY (list_id) REFERENCES lists (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE reservations (
  id CHAR(36) NOT NULL PRIMARY KEY,
  list_id CHAR(36) NOT NULL,
  item_id CHAR(36) NOT NULL,
  guest_name VARCHAR(60) NOT NULL,
  quantity INT NOT NULL,
  message VARCHAR(300),
  guest_token_hash CHAR(64) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  cancelled_at DATETIME(3),
  KEY reservations_item (list_id, item_id, cancelled_at, quantity),
  KEY reservations_guest_token_hash (guest_token_hash),
  CONSTRAINT reservations_item FOREIGN KEY (list_id, item_id) REFERENCES items (list_id, id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
