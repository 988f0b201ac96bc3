-- Up Migration

ALTER TABLE items ADD counted_from timestamptz;
