-- Up Migration

ALTER TABLE businesses
	ADD pay_methods json NOT NULL DEFAULT '[]',
	ADD takes_tips boolean NOT NULL DEFAULT false,
	ADD cash_rounding numeric CHECK (cash_rounding > 0),
	ADD tax_rates json NOT NULL DEFAULT '[]',
	ADD default_tax_rate_id record_id,
	ADD asks_eat_in boolean NOT NULL DEFAULT false;

-- A method's QR code, under the method's id. Its picture is a small JPEG in base 64.
CREATE TABLE payment_qrs (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	picture text NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON payment_qrs (business_id, version) WHERE version IS NOT NULL;

ALTER TABLE products ADD tax_rate_id record_id;

-- An order with null for its payments was paid whole, by its pay_method.
ALTER TABLE orders
	ADD payments json,
	ADD method_at timestamptz,
	ADD balance numeric NOT NULL DEFAULT 0,
	ADD written_off numeric NOT NULL DEFAULT 0 CHECK (written_off >= 0),
	ADD last_day date,
	ADD time_zone text,
	ADD eat_in boolean,
	ADD named_discount json,
	ADD pre_order_id record_id,
	ADD rung_by_id record_id,
	ADD void_seen_at timestamptz;

UPDATE orders SET
	method_at = (
		SELECT to_timestamp(max((entry ->> 'at')::float8) / 1000)
		FROM json_array_elements(log) entry WHERE entry ->> 'type' = 'method'
	),
	last_day = (
		SELECT max((entry ->> 'day')::date) FROM json_array_elements(log) entry
		WHERE entry ->> 'type' = 'refund' AND (entry ->> 'day')::date > day AND NOT EXISTS (
			SELECT FROM json_array_elements(log) undo WHERE undo ->> 'undoes' = entry ->> 'id'
		)
	)
WHERE json_array_length(log) > 0;

-- Earlier zones weren't recorded, so today's is the best that is known.
UPDATE orders SET time_zone = b.time_zone FROM businesses b WHERE b.id = business_id;

CREATE INDEX orders_unsettled ON orders (business_id) WHERE balance <> 0;
CREATE INDEX orders_by_last_day ON orders (business_id, last_day) WHERE last_day IS NOT NULL;

-- With tax and debts, a till's sales and refunds are no longer the sum of its methods'.
UPDATE till_totals SET figures = (figures::jsonb || (
	SELECT jsonb_strip_nulls(jsonb_build_object(
		'sales', trim_scale(nullif(sum((value ->> 'sales')::numeric), 0))::text,
		'refunds', trim_scale(nullif(sum((value ->> 'refunds')::numeric), 0))::text
	)) FROM json_each(figures -> 'methods')
))::json;
