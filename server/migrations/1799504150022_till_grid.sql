-- Up Migration

ALTER TABLE businesses ADD categories json NOT NULL DEFAULT '[]';

-- A list of allergens is null until someone has checked.
ALTER TABLE items ADD allergens json;

ALTER TABLE products
	ADD asks_price boolean NOT NULL DEFAULT false,
	ADD weight_unit text,
	ADD default_variant_id record_id,
	ADD position integer,
	ADD sold_out_marks json NOT NULL DEFAULT '[]',
	ADD allergens json,
	ADD contains json;

-- A tile's photo, under its product's id. Its picture is a small JPEG in base 64.
CREATE TABLE product_photos (
	business_id record_id REFERENCES businesses ON DELETE CASCADE,
	id record_id,
	version bigint NOT NULL,
	picture text NOT NULL,
	PRIMARY KEY (business_id, id)
);
CREATE INDEX ON product_photos (business_id, version) WHERE version IS NOT NULL;
