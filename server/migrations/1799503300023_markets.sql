-- Up Migration

-- Events that share a name are one market. Each of its dates keeps the terms that held for it.
ALTER TABLE events
	ADD fee numeric CHECK (fee >= 0),
	ADD commission_percent numeric CHECK (commission_percent BETWEEN 0 AND 100),
	ADD hourly_pay numeric CHECK (hourly_pay >= 0),
	ADD hours numeric CHECK (hours BETWEEN 0 AND 24),
	ADD plan_by text,
	ADD repeat json;

-- The dates that a plan was saved for. Earlier plans didn't say.
ALTER TABLE event_plans ADD start_date date, ADD end_date date;

ALTER TABLE expenses ADD event_id record_id;

ALTER TABLE items ADD perishable boolean;

CREATE TABLE sell_outs (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	product_id record_id NOT NULL,
	day date NOT NULL,
	at timestamptz NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);
CREATE INDEX ON sell_outs (business_id, day) WHERE day IS NOT NULL;
CREATE INDEX ON sell_outs (business_id, version) WHERE version IS NOT NULL;
