-- Up Migration

-- A deal with null for available_at applies at every location.
CREATE TABLE deals (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	name text NOT NULL,
	price numeric NOT NULL CHECK (price > 0),
	parts json NOT NULL,
	has_tile boolean NOT NULL,
	available_at json,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON deals (business_id, version) WHERE version IS NOT NULL;

CREATE TABLE saved_discounts (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	name text NOT NULL,
	type text NOT NULL CHECK (type IN ('percent', 'amount')),
	value numeric NOT NULL CHECK (value >= 0),
	asks_id boolean NOT NULL,
	tax_exempt boolean NOT NULL,
	stays_on boolean NOT NULL,
	on_at json NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON saved_discounts (business_id, version) WHERE version IS NOT NULL;
