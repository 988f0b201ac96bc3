-- Up Migration

-- A count keeps the cash that later sales took. Earlier counts have none, and are judged against
-- their whole day, as they were when they were made.
ALTER TABLE cash_entries
	ADD sales_after numeric,
	ADD backdated boolean NOT NULL DEFAULT false,
	ADD log json NOT NULL DEFAULT '[]';

-- A till's total says when each cash refund left the box.
UPDATE till_totals t SET figures = (t.figures::jsonb || jsonb_build_object('cashAt', timed.cash_at))::json
FROM (
	SELECT business_id, location_id, day, jsonb_object_agg(at, trim_scale(-amount)::text) AS cash_at
	FROM (
		SELECT business_id, location_id, (entry->>'day')::date AS day, entry->>'at' AS at,
			sum((entry->>'amount')::numeric) AS amount
		FROM orders, json_array_elements(log) entry
		WHERE entry->>'type' = 'refund' AND entry->>'method' = 'cash' AND NOT EXISTS (
			SELECT FROM json_array_elements(log) undo WHERE undo->>'undoes' = entry->>'id')
		GROUP BY 1, 2, 3, 4
	) refunds
	WHERE amount > 0
	GROUP BY 1, 2, 3
) timed
WHERE (t.business_id, t.location_id, t.day) = (timed.business_id, timed.location_id, timed.day);

-- What became of held commands, for the phones that sent them.
CREATE TABLE held_verdicts (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	day date NOT NULL,
	accepted_ids json NOT NULL,
	dismissed_ids json NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON held_verdicts (business_id, day) WHERE day IS NOT NULL;
CREATE INDEX ON held_verdicts (business_id, version) WHERE version IS NOT NULL;

CREATE TABLE audit_entries (
	business_id record_id,
	id record_id,
	version bigint NOT NULL,
	location_id record_id NOT NULL,
	day date NOT NULL,
	at timestamptz NOT NULL,
	member_id record_id NOT NULL,
	topic text NOT NULL,
	action text NOT NULL,
	order_id record_id,
	details json NOT NULL,
	PRIMARY KEY (business_id, id),
	FOREIGN KEY (business_id, location_id) REFERENCES locations ON DELETE CASCADE
);
CREATE INDEX ON audit_entries (business_id, day, at, id) WHERE day IS NOT NULL;
CREATE INDEX ON audit_entries (business_id, version) WHERE version IS NOT NULL;

-- The log starts with what orders already tell: their discounts, and the changes in their own logs.
INSERT INTO audit_entries
SELECT business_id, id, version, location_id, rung_day, created_at, staff_id, 'discount', 'discount', id,
	json_build_object('number', number, 'currency', currency, 'amount', trim_scale(given.amount)::text)
FROM orders, LATERAL (
	SELECT order_discount + sum((line->>'discount')::numeric) AS amount FROM json_array_elements(lines) line
) given
WHERE given.amount > 0;

INSERT INTO audit_entries
SELECT business_id, id || ':log' || place, version, location_id,
	coalesce((entry->>'day')::date, rung_day), to_timestamp((entry->>'at')::float8 / 1000),
	entry->>'memberId', topic, action, id,
	json_strip_nulls(json_build_object(
		'number', number,
		'currency', currency,
		'note', entry->>'reason',
		'amount', coalesce(
			entry->>'amount',
			(SELECT undone->>'amount' FROM json_array_elements(log) undone
				WHERE undone->>'id' = entry->>'undoes' LIMIT 1),
			total::text),
		'before', CASE WHEN action = 'method' THEN json_build_array(json_build_object('kind', entry->>'from')) END,
		'after', CASE WHEN action = 'method' THEN json_build_array(json_build_object('kind', entry->>'to')) END))
FROM orders, json_array_elements(log) WITH ORDINALITY logged (entry, place)
JOIN (VALUES ('void', 'void'), ('undoVoid', 'void'), ('refund', 'refund'), ('undoRefund', 'refund'),
	('method', 'correction')) audited (action, topic) ON action = entry->>'type';
