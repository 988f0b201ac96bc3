-- Up Migration

-- Proof and receipt photos. Each names the one record that it was uploaded for, so that record is
-- found by its key, and orders need no index on their photo. The record may arrive later, or be
-- held, so it is no foreign key.
CREATE TABLE photos (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	member_id record_id NOT NULL,
	kind text NOT NULL CHECK (kind IN ('order', 'expense')),
	record_id record_id NOT NULL,
	jpeg bytea NOT NULL,
	-- When pruning last looked for its record, and whether it found none that refers to it.
	checked_at timestamptz NOT NULL DEFAULT now(),
	unused boolean NOT NULL DEFAULT false,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON photos (checked_at);

-- A JPEG doesn't compress further.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
