-- Up Migration

-- Null for a product that is older than this column.
ALTER TABLE products ADD added_on date;
