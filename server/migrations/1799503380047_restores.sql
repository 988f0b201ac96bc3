-- Up Migration

-- Signs the receipts that phones show after a restore. It is in every backup made from here on.
CREATE TABLE signing_key (secret text NOT NULL);
INSERT INTO signing_key VALUES (gen_random_uuid()::text || gen_random_uuid()::text);

ALTER TABLE command_results ADD receipt text;

-- What phones sent again after the latest restore, and what they couldn't.
CREATE TABLE restores (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	noticed_at timestamptz NOT NULL,
	updated_at timestamptz NOT NULL,
	member_ids json NOT NULL,
	came_back json NOT NULL,
	lost json NOT NULL,
	PRIMARY KEY (business_id, id)
);

-- A repeat with a valid receipt that is held, and is tried again as other phones send their work.
CREATE TABLE waiting_repeats (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	answered_at timestamptz NOT NULL,
	PRIMARY KEY (business_id, id)
);
