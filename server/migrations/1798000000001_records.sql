-- Up Migration

-- A business's records. Each row carries the business version at which it last changed.
CREATE DOMAIN record_id AS text COLLATE "C";

CREATE TABLE businesses (
	id record_id PRIMARY KEY,
	version bigint NOT NULL,
	name text NOT NULL,
	currency text NOT NULL,
	plan text NOT NULL,
	time_zone text NOT NULL,
	day_start text NOT NULL,
	daily_goal numeric CHECK (daily_goal >= 0),
	created_at timestamptz NOT NULL
);

-- The stamp tells a version from one of the same number that was made after a restore.
CREATE TABLE business_versions (
	business_id record_id REFERENCES businesses ON DELETE CASCADE INITIALLY DEFERRED,
	version bigint,
	stamp uuid NOT NULL,
	made_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (business_id, version)
);

-- Waits for the business's lock, held until the transaction ends, and then gives its latest stamp.
CREATE FUNCTION lock_business(id text) RETURNS uuid LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_advisory_xact_lock(hashtextextended(id, 0));
	RETURN (SELECT stamp FROM business_versions WHERE business_id = id ORDER BY version DESC LIMIT 1);
END $$;

-- Raises the business's version, unless it has changed since the stamp that the caller saw.
CREATE FUNCTION next_version(id text, seen uuid, fresh uuid, OUT version bigint)
LANGUAGE plpgsql AS $$
BEGIN
	IF lock_business(id) IS DISTINCT FROM seen THEN
		RAISE serialization_failure USING MESSAGE = 'the business changed meanwhile';
	END IF;
	INSERT INTO business_versions AS made (business_id, stamp, version)
	VALUES (id, fresh, 1 + coalesce((SELECT v.version FROM business_versions v
		WHERE business_id = id ORDER BY v.version DESC LIMIT 1), 0))
	RETURNING made.version INTO version;
END $$;

CREATE TABLE locations (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	name text NOT NULL,
	active boolean NOT NULL,
	read_only boolean NOT NULL,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (business_id, id)
);

CREATE TABLE members (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	user_id record_id,
	email text,
	name text NOT NULL,
	role text NOT NULL CHECK (role IN ('owner', 'staff')),
	rights json NOT NULL,
	assignments json NOT NULL,
	status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
	read_only boolean NOT NULL,
	invite_expires_at timestamptz,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE UNIQUE INDEX members_one_business ON members (user_id) WHERE status = 'active';

CREATE TABLE items (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	name text NOT NULL,
	kind text NOT NULL CHECK (kind IN ('ingredient', 'packaging', 'prepared', 'finished')),
	unit text NOT NULL,
	packs json NOT NULL,
	unit_cost numeric NOT NULL CHECK (unit_cost >= 0),
	cost_at timestamptz NOT NULL,
	low_stock_level numeric,
	archived boolean NOT NULL,
	PRIMARY KEY (business_id, id)
);

CREATE TABLE products (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	name text NOT NULL,
	category text NOT NULL,
	base_price numeric NOT NULL CHECK (base_price >= 0),
	item_id record_id,
	available_at json,
	sold_out_at json NOT NULL,
	location_prices json NOT NULL,
	variants json NOT NULL,
	modifier_groups json NOT NULL,
	archived boolean NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, item_id) REFERENCES items ON DELETE CASCADE
);

CREATE TABLE recipes (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	target_type text NOT NULL CHECK (target_type IN ('product', 'variant', 'item')),
	product_id record_id,
	yield numeric NOT NULL CHECK (yield > 0),
	lines json NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);

CREATE TABLE stock_levels (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	item_id record_id NOT NULL,
	location_id record_id NOT NULL,
	qty numeric NOT NULL,
	last_count json,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, item_id) REFERENCES items ON DELETE CASCADE,
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);

CREATE TABLE events (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	name text NOT NULL,
	start_date date NOT NULL,
	end_date date NOT NULL CHECK (end_date >= start_date),
	daily_goal numeric CHECK (daily_goal >= 0),
	shifts json NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);

CREATE TABLE event_plans (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	buffer_percent numeric NOT NULL,
	match_weekdays boolean NOT NULL,
	overrides json NOT NULL,
	products json NOT NULL,
	items json NOT NULL,
	saved_at timestamptz NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, id) REFERENCES events ON DELETE CASCADE
);

CREATE TABLE held_sales (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	member_id record_id NOT NULL,
	reason text NOT NULL,
	sale json,
	change json,
	at timestamptz NOT NULL,
	commands json NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
);

CREATE TABLE cost_changes (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	item_id record_id NOT NULL,
	previous numeric,
	unit_cost numeric NOT NULL CHECK (unit_cost >= 0),
	bought json,
	at timestamptz NOT NULL,
	day date NOT NULL,
	PRIMARY KEY (business_id, id)
);

CREATE TABLE tombstones (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	kind text NOT NULL,
	record_id record_id NOT NULL,
	location_id record_id,
	PRIMARY KEY (business_id, id)
);

-- The tables below all start with these columns: they hold what happened at a location on a day.
CREATE TEMPORARY TABLE dated (
	business_id record_id NOT NULL,
	id record_id NOT NULL,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	day date NOT NULL
) ON COMMIT DROP;

CREATE TABLE day_totals (LIKE dated, figures json NOT NULL);
CREATE TABLE till_totals (LIKE dated, figures json NOT NULL);
CREATE TABLE stock_totals (LIKE dated, figures json NOT NULL);
CREATE TABLE imported_days (LIKE dated, lines json NOT NULL);

CREATE TABLE cash_entries (
	LIKE dated,
	kind text NOT NULL CHECK (kind IN ('float', 'paidIn', 'paidOut', 'count')),
	amount numeric NOT NULL CHECK (amount >= 0),
	note text NOT NULL,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL
);

CREATE TABLE expenses (
	LIKE dated,
	amount numeric NOT NULL CHECK (amount > 0),
	category text NOT NULL,
	note text NOT NULL,
	supplier text NOT NULL,
	receipt_photo_id record_id,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL
);

CREATE TABLE purchases (
	LIKE dated,
	supplier text NOT NULL,
	lines json NOT NULL,
	total numeric NOT NULL CHECK (total >= 0),
	undone boolean NOT NULL,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL
);

CREATE TABLE productions (
	LIKE dated,
	item_id record_id NOT NULL,
	batches numeric NOT NULL CHECK (batches > 0),
	qty_made numeric NOT NULL CHECK (qty_made > 0),
	expected_qty numeric NOT NULL,
	materials json NOT NULL,
	deducted boolean NOT NULL,
	cost numeric NOT NULL,
	waste numeric NOT NULL,
	undone boolean NOT NULL,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL
);

CREATE TABLE stock_counts (
	LIKE dated,
	kind text NOT NULL CHECK (kind IN ('opening', 'closing')),
	lines json NOT NULL,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL
);

-- Every sale adds a row to each of the next two tables. Their keys start with the id, and their
-- other indexes are partial, so that each query fits one index only: for a business that its
-- statistics haven't seen, PostgreSQL would take any index that starts with the business and read
-- its whole history. That leaves no index for a foreign key's cascade, so they have none.
CREATE TABLE orders (
	LIKE dated,
	number text NOT NULL,
	staff_id record_id NOT NULL,
	currency text NOT NULL,
	lines json NOT NULL,
	order_discount numeric NOT NULL CHECK (order_discount >= 0),
	total numeric NOT NULL CHECK (total >= 0),
	est_cost numeric NOT NULL,
	pay_method text NOT NULL CHECK (pay_method IN ('cash', 'wallet', 'bank')),
	tendered numeric NOT NULL,
	change numeric NOT NULL CHECK (change >= 0),
	proof_photo_id record_id,
	customer text NOT NULL,
	note text NOT NULL,
	status text NOT NULL CHECK (status IN ('queued', 'preparing', 'ready', 'claimed')),
	status_at timestamptz NOT NULL,
	sold_at timestamptz NOT NULL,
	hour smallint NOT NULL,
	created_at timestamptz NOT NULL,
	rung_day date NOT NULL,
	backdated boolean NOT NULL,
	voided boolean NOT NULL,
	refunded numeric NOT NULL CHECK (refunded BETWEEN 0 AND total),
	log json NOT NULL,
	search_text text NOT NULL,
	PRIMARY KEY (id, business_id)
);
CREATE INDEX orders_by_day ON orders (business_id, day, sold_at, id) WHERE day IS NOT NULL;

-- The append-only stock ledger. An entry's lines map each item that it moved to the change.
CREATE TABLE stock_entries (
	LIKE dated,
	type text NOT NULL,
	reason text,
	note text NOT NULL,
	ref_id record_id,
	member_id record_id NOT NULL,
	at timestamptz NOT NULL,
	lines jsonb NOT NULL,
	waste numeric,
	PRIMARY KEY (id, business_id)
);
CREATE INDEX stock_entries_by_day ON stock_entries (business_id, day, at, id) WHERE day IS NOT NULL;

-- The answer that each command got, which a repeat gets again.
CREATE TABLE command_results (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	status text NOT NULL CHECK (status IN ('applied', 'held', 'refused')),
	error json,
	PRIMARY KEY (business_id, id)
);

DO $$
DECLARE
	name text;
	dated text[] := '{day_totals, till_totals, stock_totals, imported_days, cash_entries, expenses,
		purchases, productions, stock_counts}';
	others text[] := '{items, products, recipes, events, event_plans, held_sales, cost_changes,
		tombstones, orders, stock_entries}';
BEGIN
	FOREACH name IN ARRAY dated LOOP
		EXECUTE format('ALTER TABLE %I ADD PRIMARY KEY (business_id, id),
			ADD FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE', name);
		EXECUTE format('CREATE INDEX ON %I (business_id, day) WHERE day IS NOT NULL', name);
	END LOOP;
	FOREACH name IN ARRAY dated || others LOOP
		EXECUTE format('CREATE INDEX ON %I (business_id, version) WHERE version IS NOT NULL', name);
	END LOOP;
END $$;
