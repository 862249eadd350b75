-- The rows that import-products adds. barcode is the GTIN-14; brand is empty when unknown.
CREATE TABLE products (
  barcode CHAR(14) NOT NULL PRIMARY KEY,
  name VARCHAR(120) NOT NULL,
  brand VARCHAR(80) NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

-- What refresh-ideas read from a product page. The key is the URL's SHA-256, so a row stops
-- applying when a release links its idea to another page.
CREATE TABLE idea_overrides (
  url_hash BINARY(32) NOT NULL PRIMARY KEY,
  url VARCHAR(2048) NOT NULL,
  price_isk INT NULL,
  image_key VARCHAR(64) NULL,
  refreshed_at DATETIME(3) NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
