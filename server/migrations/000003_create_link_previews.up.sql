-- The key is the URL's SHA-256, because a URL can exceed the index length limit.
CREATE TABLE link_previews (
  url_hash BINARY(32) NOT NULL PRIMARY KEY,
  url VARCHAR(2048) NOT NULL,
  name VARCHAR(120) NULL,
  shop VARCHAR(80) NULL,
  price_isk INT NULL,
  image_key VARCHAR(64) NULL,
  fetched_at DATETIME(3) NOT NULL,
  INDEX link_previews_fetched_at (fetched_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
