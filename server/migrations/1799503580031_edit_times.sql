-- Up Migration

-- When each field was last changed, so that an edit which arrives late can't undo a later one.
ALTER TABLE products ADD COLUMN edited_at jsonb;
ALTER TABLE items ADD COLUMN edited_at jsonb;
ALTER TABLE events ADD COLUMN edited_at jsonb;
ALTER TABLE expenses ADD COLUMN edited_at jsonb;
