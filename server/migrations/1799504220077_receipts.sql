-- Up Migration

ALTER TABLE businesses
	ADD receipt_header text NOT NULL DEFAULT '',
	ADD tax_number text NOT NULL DEFAULT '',
	ADD receipt_footer text NOT NULL DEFAULT '';
