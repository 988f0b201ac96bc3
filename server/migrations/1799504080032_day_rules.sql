-- Up Migration

-- A business's earlier day starts and time zones, so that a change never moves today back.
ALTER TABLE businesses ADD COLUMN earlier_day_rules jsonb;
