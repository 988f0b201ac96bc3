-- Up Migration

ALTER TABLE locations
	ADD shows_page boolean NOT NULL DEFAULT false,
	ADD page_key text UNIQUE;
