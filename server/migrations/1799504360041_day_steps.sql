-- Up Migration

-- A day's opening or closing. Its lines and fee are what it recorded in the ledger and expenses.
CREATE TABLE day_steps (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	day date NOT NULL,
	at timestamptz NOT NULL,
	member_id record_id NOT NULL,
	step text NOT NULL CHECK (step IN ('open', 'close')),
	lines json NOT NULL,
	fee numeric NOT NULL CHECK (fee >= 0),
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);
CREATE INDEX ON day_steps (business_id, day, at, id) WHERE day IS NOT NULL;
CREATE INDEX ON day_steps (business_id, version) WHERE version IS NOT NULL;
