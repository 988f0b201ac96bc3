-- Up Migration

ALTER TABLE businesses
	ADD offers_pay_later boolean NOT NULL DEFAULT false,
	ADD takes_pre_orders boolean NOT NULL DEFAULT false;

-- Its day is when it was taken. Once it is started, it has an order with the same id.
CREATE TABLE pre_orders (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	day date NOT NULL,
	last_day date NOT NULL,
	at timestamptz NOT NULL,
	member_id record_id NOT NULL,
	customer text NOT NULL,
	note text NOT NULL,
	pickup_at timestamptz NOT NULL,
	pickup_day date NOT NULL,
	arranged_at timestamptz NOT NULL,
	currency text NOT NULL,
	agreed json NOT NULL,
	total numeric NOT NULL CHECK (total >= 0),
	deposits json NOT NULL,
	status text NOT NULL CHECK (status IN ('open', 'started', 'cancelled')),
	closed json,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);
CREATE INDEX ON pre_orders (business_id, day, at, id) WHERE day IS NOT NULL;
CREATE INDEX ON pre_orders (business_id, last_day) WHERE last_day IS NOT NULL;
CREATE INDEX ON pre_orders (business_id, version) WHERE version IS NOT NULL;
CREATE INDEX ON pre_orders (business_id) WHERE status = 'open';
