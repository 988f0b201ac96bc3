-- Up Migration

ALTER TABLE locations ADD skips_queue boolean NOT NULL DEFAULT false;
ALTER TABLE products ADD skips_queue boolean NOT NULL DEFAULT false;
